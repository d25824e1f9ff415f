import { trailShapes } from "@hgm/map/layers/trails";
import type { SubjectFix } from "@hgm/shared/schemas/fix";
import { NO_TRACKS, trimTrails, withFixes } from "../src/services/live/tracks";

const dogAt = (
  seconds: number,
  lat = 60 + seconds / 1e5,
  state?: SubjectFix["state"],
): SubjectFix => ({
  subjectType: "dog",
  subjectId: "tira",
  lat,
  lon: 15,
  accuracyM: 5,
  at: seconds * 1000,
  state,
});
const secondsOf = (trail?: SubjectFix[]) => trail?.map(({ at }) => at / 1000);

test("a backlog fills in the trail in time order, and leaves the marker at the newest", () => {
  const tracks = withFixes(withFixes(NO_TRACKS, [dogAt(30)]), [dogAt(5), dogAt(30), dogAt(10)]);
  expect(tracks.fixes.tira?.at).toBe(30_000);
  expect(secondsOf(tracks.trails.tira)).toEqual([5, 10, 30]);
});

test("one fix 4 km off makes no spike", () => {
  const fixes = [dogAt(0), dogAt(5), dogAt(10), dogAt(15, 60.036), dogAt(20)];
  const oneByOne = fixes.reduce((tracks, fix) => withFixes(tracks, [fix]), NO_TRACKS);
  expect(secondsOf(oneByOne.trails.tira)).toEqual([0, 5, 10, 20]);
  expect(withFixes(NO_TRACKS, fixes)).toEqual(oneByOne);
});

test("a trail is cut to 15 minutes, also when the dog is not heard", () => {
  const { trails } = withFixes(NO_TRACKS, [dogAt(0), dogAt(60)]);
  expect(trimTrails(trails, 900_000)).toBe(trails);
  expect(secondsOf(trimTrails(trails, 900_001).tira)).toEqual([60]);
});

test("barking and silence are stretches of their own", () => {
  const trail = [dogAt(0), dogAt(5), dogAt(10, 60.001, "barking"), dogAt(15), dogAt(400)];
  expect(trailShapes(trail, "#000")).toMatchObject([
    { properties: { stretch: "running" }, geometry: { coordinates: { length: 2 } } },
    { properties: { stretch: "barking" }, geometry: { coordinates: { length: 1 } } },
    { properties: { stretch: "gap" }, geometry: { coordinates: { length: 1 } } },
  ]);
});
