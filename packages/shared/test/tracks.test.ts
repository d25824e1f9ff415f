import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { distanceM, travel } from "../src/geo/measure";
import type { Placed } from "../src/rules/fix-quality";
import { decodeColumns, encodeColumns } from "../src/tracks/columns";
import { distanceOnFoot, FASTEST_ON_FOOT_MS } from "../src/tracks/distance";
import { decodeFilmPath, encodeFilmPath, FILM_TOLERANCE_M } from "../src/tracks/film-path";
import { poseAt, trailOf } from "../src/tracks/playback";
import { stretchesOf } from "../src/tracks/stretches";

fc.configureGlobal({ seed: 4, numRuns: 60 });

const START = Date.parse("2026-10-10T06:00:00Z");
const HOME = { lat: 63.4, lon: 14.6 };

function fixAt(seconds: number, eastM: number, northM = 0, home = HOME): Placed {
  return {
    ...travel(travel(home, 90, eastM), 0, northM),
    at: START + seconds * 1000,
    accuracyM: 10,
  };
}

/** A receiver under trees: an error of about 7 m that drifts, with 3 m of noise on top. */
function wandering(seconds: number, eastAt: (second: number) => number, everyS = 5): Placed[] {
  let state = 7;
  const uniform = () => (state = (state * 48271) % 2147483647) / 2147483647;
  const normal = () => Math.sqrt(-2 * Math.log(uniform())) * Math.cos(2 * Math.PI * uniform());
  let [east, north] = [0, 0];
  return Array.from({ length: seconds / everyS + 1 }, (_, index) => {
    [east, north] = [east * 0.95 + 2.2 * normal(), north * 0.95 + 2.2 * normal()];
    return fixAt(
      index * everyS,
      eastAt(index * everyS) + east + 3 * normal(),
      north + 3 * normal(),
    );
  });
}

const walked = (track: Placed[]) => distanceOnFoot(stretchesOf(track), FASTEST_ON_FOOT_MS.user);
const filmed = (track: Placed[]) => decodeFilmPath(encodeFilmPath(stretchesOf(track)));

describe("columns", () => {
  test("come back exactly, far beyond 32 bits", () => {
    const column = fc.array(fc.integer({ min: -(2 ** 50), max: 2 ** 50 }));
    fc.assert(
      fc.property(fc.array(column, { minLength: 1 }), (columns) => {
        expect(decodeColumns(encodeColumns(columns))).toEqual(columns);
      }),
    );
  });

  test.each(["A B", "Ag", "Aå"])("refuse the damaged text %j", (text) => {
    expect(() => decodeColumns(text)).toThrow(/damaged/);
  });
});

describe("distance on foot", () => {
  test.each([5, 30])("is nothing for six hours at a stand, with a fix every %i s", (everyS) => {
    expect(walked(wandering(6 * 3600, () => 0, everyS))).toBe(0);
  });

  test.each([
    ["a walk", 1.2, 5],
    ["a walk with the phone locked", 1.2, 30],
    ["a slow stalk", 0.2, 5],
  ])("is within 6 %% for %s", (_, speed, everyS) => {
    const metres = walked(wandering(7200, (second) => second * speed, everyS));
    expect(Math.abs(metres / (7200 * speed) - 1)).toBeLessThan(0.06);
  });

  test("leaves out a car ride, a spike and a gap", () => {
    expect(walked(wandering(600, (second) => second * 22))).toBe(0);
    const sitting = wandering(600, () => 0);
    sitting[50] = fixAt(250, 4000);
    expect(walked([...sitting, fixAt(2000, 900), fixAt(2005, 900)])).toBe(0);
  });
});

describe("the film", () => {
  test("has everyone within its tolerance of each fix, at that fix's time", () => {
    const step = fc.tuple(
      fc.integer({ min: 1, max: 200 }),
      fc.integer({ min: -40, max: 40 }),
      fc.integer({ min: -40, max: 40 }),
    );
    fc.assert(
      fc.property(fc.array(step, { maxLength: 300, size: "max" }), (steps) => {
        let [seconds, east, north] = [0, 0, 0];
        const track = steps.map(([s, e, n]) => fixAt((seconds += s), (east += e), (north += n)));
        const path = filmed(track);
        for (const fix of track) {
          const pose = poseAt(path, fix.at);
          expect(pose?.lost).toBe(false);
          expect(distanceM(pose!, fix)).toBeLessThan(FILM_TOLERANCE_M + 1);
        }
      }),
    );
  });

  const broken = filmed([fixAt(0, 0), fixAt(100, 100), fixAt(700, 900), fixAt(800, 1000)]);

  test("moves evenly between fixes, and shows nobody before their first", () => {
    expect(poseAt(broken, START - 1)).toBeUndefined();
    expect(distanceM(poseAt(broken, START + 25_000)!, HOME)).toBeCloseTo(25, -0.4);
  });

  test("holds a subject, marked lost, at the start of a gap and draws no line over it", () => {
    const pose = poseAt(broken, START + 400_000)!;
    expect(pose).toMatchObject({ lost: true, at: START + 100_000 });
    expect(distanceM(pose, HOME)).toBeCloseTo(100, -0.4);
    expect(trailOf(broken, START, START + 750_000).map((line) => line.length)).toEqual([2, 2]);
    expect(trailOf(broken, START + 200_000, START + 600_000)).toEqual([]);
  });

  test("marks a track that ends early as lost once two minutes have passed", () => {
    expect(poseAt(broken, START + 900_000)?.lost).toBe(false);
    expect(poseAt(broken, START + 930_000)?.lost).toBe(true);
  });

  test("drops a spike and a mast position, but not a car", () => {
    const track = [
      fixAt(0, 0),
      fixAt(5, 4000),
      fixAt(10, 10),
      { ...fixAt(15, 90), accuracyM: 900 },
    ];
    expect(stretchesOf(track)).toEqual([[track[0], track[2]]]);
    const car = [fixAt(0, 0), fixAt(30, 800), fixAt(60, 1600)];
    expect(stretchesOf(car)).toEqual([car]);
  });

  test("takes the short way over the date line", () => {
    const home = { lat: 66, lon: 179.999 };
    const path = filmed([fixAt(0, 0, 0, home), { ...fixAt(60, 0, 0, home), lon: -179.999 }]);
    expect(Math.abs(poseAt(path, START + 30_000)!.lon)).toBeCloseTo(180, 4);
  });
});
