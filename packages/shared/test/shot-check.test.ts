import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { checkShot, type ShotScene } from "../src/rules/shot-check";
import type { LatLon } from "../src/schemas/common";
import type { Outline } from "../src/schemas/geometry";

const NOW = Date.parse("2026-10-10T08:00:00Z");
const HERE = { lat: 60, lon: 15 };
const RAD = Math.PI / 180;

/** Walks a great circle by rotating unit vectors: it shares no formula with the product. */
function walk({ lat, lon }: LatLon, bearing: number, metres: number): LatLon {
  const [sinLat, cosLat] = [Math.sin(lat * RAD), Math.cos(lat * RAD)];
  const arc = metres / 6_371_008.8;
  const north = Math.sin(arc) * Math.cos(bearing * RAD);
  const east = Math.sin(arc) * Math.sin(bearing * RAD);
  const x = Math.cos(arc) * cosLat - north * sinLat;
  const z = Math.cos(arc) * sinLat + north * cosLat;
  return { lat: Math.atan2(z, Math.hypot(x, east)) / RAD, lon: lon + Math.atan2(east, x) / RAD };
}

const fix = (place: LatLon, accuracyM = 0, ageS = 0) => ({
  ...place,
  accuracyM,
  at: NOW - ageS * 1000,
});
const hunter = (bearing: number, metres: number, accuracyM = 0, ageS = 0) => ({
  type: "user" as const,
  name: "Bo",
  fix: fix(walk(HERE, bearing, metres), accuracyM, ageS),
});
const ring = (centre: LatLon, radiusM: number) =>
  [0, 90, 180, 270, 0].map((bearing) => walk(centre, bearing, radiusM)).map((p) => [p.lon, p.lat]);
const diamond = (centre: LatLon, radiusM: number) =>
  ({ type: "Polygon", coordinates: [ring(centre, radiusM)] }) as Outline;

const check = (scene: Partial<ShotScene>) =>
  checkShot({
    now: NOW,
    online: true,
    ceaseFire: false,
    own: fix(HERE),
    bearingDeg: 90,
    compassUnsure: false,
    subjects: [],
    zones: [],
    boundary: null,
    mannedStands: [],
    noShoot: [],
    ...scene,
  });

describe("red", () => {
  test("names a hunter 800 m due east, and the distance", () => {
    expect(check({ subjects: [hunter(90, 800)] })).toMatchObject({
      level: "danger",
      dangers: [{ reason: "hunter", name: "Bo", distanceM: expect.closeTo(800, 0) }],
    });
  });

  test.each([358, 362, -2])("for a hunter at 5° when aiming at %i°", (bearingDeg) => {
    expect(check({ bearingDeg, subjects: [hunter(5, 500)] }).level).toBe("danger");
  });

  test("for dogs, nearest first", () => {
    const dog = { ...hunter(95, 200), type: "dog" as const };
    const { dangers } = check({ subjects: [hunter(90, 800), dog] });
    expect(dangers.map(({ reason }) => reason)).toEqual(["dog", "hunter"]);
  });

  test("for anyone within the GPS error, even behind", () => {
    const { dangers } = check({ own: fix(HERE, 15), subjects: [hunter(270, 24, 10)] });
    expect(dangers).toMatchObject([{ reason: "tooClose" }]);
  });

  test("for a zone on the line, or underfoot", () => {
    const zone = (centre: LatLon) => ({ zones: [{ name: "Farm", outline: diamond(centre, 100) }] });
    expect(check(zone(walk(HERE, 90, 700))).dangers).toEqual([
      { reason: "zone", name: "Farm", distanceM: expect.closeTo(600, 0) },
    ]);
    expect(check(zone(HERE)).dangers).toMatchObject([{ distanceM: 0 }]);
    expect(check(zone(walk(HERE, 270, 700))).level).toBe("noneKnown");
  });

  test("for a no-shoot sector across north, even without a fix", () => {
    const noShoot = [{ name: "Stand 4", fromDeg: 340, toDeg: 20 }];
    expect(check({ noShoot, bearingDeg: 5, own: null }).level).toBe("danger");
    expect(check({ noShoot, bearingDeg: 21 }).level).toBe("noneKnown");
  });

  test("all round for a no-shoot sector from 0° to 360°", () => {
    expect(check({ noShoot: [{ name: "7", fromDeg: 0, toDeg: 360 }] }).level).toBe("danger");
  });

  test("for a zone across the date line", () => {
    const own = fix({ lat: 65, lon: 179.99 });
    const outline = diamond(walk({ ...own, lon: own.lon - 360 }, 90, 1000), 100);
    expect(check({ own, zones: [{ name: "Farm", outline }] }).dangers).toEqual([
      { reason: "zone", name: "Farm", distanceM: expect.closeTo(900, 0) },
    ]);
  });

  test("in every direction during a cease-fire", () => {
    expect(check({ ceaseFire: true }).dangers).toEqual([{ reason: "ceaseFire" }]);
  });

  test("also while offline", () => {
    expect(check({ online: false, subjects: [hunter(90, 800)] }).level).toBe("danger");
  });
});

describe("cannot tell", () => {
  const withEnclave = {
    type: "Polygon",
    coordinates: [ring(HERE, 4000), ring(walk(HERE, 95, 900), 50)],
  } as Outline;

  test.each<[string, Partial<ShotScene>]>([
    ["offline", { online: false }],
    ["noOwnFix", { own: null }],
    ["poorOwnFix", { own: fix(HERE, 80) }],
    ["poorOwnFix", { own: fix(HERE, 5, 45) }],
    ["compass", { compassUnsure: true }],
    ["unplaced", { subjects: [{ type: "user", name: "Bo", fix: null }] }],
    ["couldHaveReached", { subjects: [hunter(90, 800, 5, 180)] }],
    ["couldHaveReached", { subjects: [hunter(270, 500, 5, 180)] }],
    ["couldHaveReached", { subjects: [{ ...hunter(270, 1400, 5, 180), type: "dog" }] }],
    ["beyond", { subjects: [hunter(100, 4900)] }],
    ["stand", { mannedStands: [{ name: "Stand 2", ...walk(HERE, 80, 1200) }] }],
    ["zoneBeside", { zones: [{ name: "Farm", outline: diamond(walk(HERE, 102, 1000), 50) }] }],
    ["enclave", { boundary: withEnclave }],
  ])("%s", (reason, scene) => {
    expect(check(scene)).toMatchObject({ level: "cannotTell", doubts: [{ reason }] });
  });

  test("is not said of a stale hunter too far off to have come", () => {
    expect(check({ subjects: [hunter(270, 1400, 5, 180)] }).level).toBe("noneKnown");
  });
});

describe("against an independent calculation", () => {
  const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });
  const place = fc.record({
    lat: fc.oneof(fc.constant(70), between(-72, 72)),
    lon: between(-179, 179),
  });
  const aim = fc.oneof(between(-10, 10), between(350, 370), between(0, 360));
  const runs = { seed: 7, numRuns: 1500 };
  const levelFor = (from: LatLon, bearingDeg: number, other: LatLon, errors = [0, 0]) =>
    check({
      own: fix(from, errors[0]),
      bearingDeg,
      subjects: [{ type: "user", name: "Bo", fix: fix(other, errors[1], 120) }],
    }).level;

  test("everyone within 15° and 1,500 m is red", () => {
    fc.assert(
      fc.property(place, aim, between(-15, 15), between(0, 1500), (from, bearing, off, metres) => {
        expect(levelFor(from, bearing, walk(from, bearing + off, metres))).toBe("danger");
      }),
      runs,
    );
  });

  test("and stays red however both fixes err within their accuracy", () => {
    const error = fc.tuple(between(0, 360), between(0, 60));
    const target = fc.tuple(between(-15, 15), between(0, 1500));
    fc.assert(
      fc.property(
        place,
        aim,
        target,
        error,
        error,
        (from, bearing, [off, metres], mine, theirs) => {
          const other = walk(walk(from, bearing + off, metres), ...theirs);
          expect(levelFor(walk(from, ...mine), bearing, other, [mine[1], theirs[1]])).toBe(
            "danger",
          );
        },
      ),
      runs,
    );
  });

  test("no one well outside the sector raises a warning", () => {
    fc.assert(
      fc.property(place, aim, between(16, 344), between(100, 9000), (from, bearing, off, m) => {
        expect(levelFor(from, bearing, walk(from, bearing + off, m))).toBe("noneKnown");
      }),
      runs,
    );
  });

  test("a zone is red when the line crosses it, and not when it passes 3 m beside", () => {
    fc.assert(
      fc.property(place, aim, between(50, 4900), between(1, 20), (from, bearingDeg, m, radius) => {
        const isRed = (asideM: number) => {
          const centre = walk(from, bearingDeg + Math.asin(asideM / m) / RAD, m);
          const zones = [{ name: "Farm", outline: diamond(centre, radius) }];
          return check({ own: fix(from), bearingDeg, zones }).level === "danger";
        };
        expect([0, radius * 0.7, radius + 3, -radius - 3].map(isRed)).toEqual([
          true,
          true,
          false,
          false,
        ]);
      }),
      runs,
    );
  });
});
