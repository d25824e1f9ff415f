import { sightingsFrom, wearerAt } from "../src/services/watch/sightings";

const NOW = Date.parse("2027-10-05T08:00:00Z");
const fix = (lat, ageS) => ({ lat, lon: 15, ts: new Date(NOW - ageS * 1000).toISOString() });

it("measures from the newer of the watch's and the phone's position, and never from a stale one", () => {
  const onWrist = (ageS) => ({ lat: 61, lon: 15, at: NOW - ageS * 1000 });
  expect(wearerAt({ own: fix(60, 30) }, onWrist(5), NOW).lat).toBe(61);
  expect(wearerAt({ own: fix(60, 30) }, onWrist(60), NOW).lat).toBe(60);
  expect(wearerAt({ own: fix(60, 130) }, onWrist(200), NOW)).toBeUndefined();
});

it("lists the nearest first, marks the stale, and keeps those who cannot be placed", () => {
  const subjects = [
    { name: "Unplaced", fix: null },
    { name: "North", fix: fix(60.01, 5) },
    { name: "South", fix: fix(59.999, 180) },
  ];
  const sightings = sightingsFrom({ lat: 60, lon: 15 }, subjects, NOW);
  expect(
    sightings.map(({ name, stale, way }) => [
      name,
      stale,
      way && Math.round(way.metres),
      way?.bearing,
    ]),
  ).toEqual([
    ["South", true, 111, 180],
    ["North", false, 1112, 0],
    ["Unplaced", false, undefined, undefined],
  ]);
});
