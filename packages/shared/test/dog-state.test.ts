import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { reportIntervalS } from "../src/dogs/interval";
import { inOrder, type Reading } from "../src/dogs/reading";
import { judgeReadings } from "../src/dogs/state";
import { statusOf } from "../src/dogs/status";
import { buildTrack } from "../src/dogs/track";
import { distanceM, travel } from "../src/geo/measure";
import { KENNEL, START, walk } from "./support/dog-walk";

const SEEDED = { seed: 6, numRuns: 60 };
const seeds = fc.integer({ min: 1, max: 1e9 });

const statesOf = (readings: Reading[]) => judgeReadings(readings).judged.map(({ state }) => state);
const changesOf = (readings: Reading[]) =>
  statesOf(readings).filter((state, index, all) => state !== all[index - 1]);
const statusAfter = (readings: Reading[]) => statusOf(judgeReadings(readings).memory!, START);

function trackOf(readings: Reading[]) {
  const track = buildTrack();
  judgeReadings(readings).judged.forEach(track.add);
  return track.finish();
}

const HUNT = [
  { seconds: 180 },
  { seconds: 300, speedMps: 3 },
  { seconds: 180, speedMps: 4, barksPerMinute: 48 },
  { seconds: 300, barksPerMinute: 60 },
  { seconds: 180 },
];

describe("a dog's state, on generated noisy tracks", () => {
  it("stays still through an hour of jitter", () => {
    fc.assert(
      fc.property(seeds, fc.integer({ min: 0, max: 8 }), (seed, sigmaM) => {
        expect(changesOf(walk([{ seconds: 3600 }], { seed, sigmaM }))).toEqual(["still"]);
      }),
      SEEDED,
    );
  });

  it("stays still under dense trees, where the collar owns up to a large error", () => {
    fc.assert(
      fc.property(seeds, (seed) => {
        const readings = walk([{ seconds: 1800 }], { seed, sigmaM: 15, accuracyM: 25 });
        expect(changesOf(readings)).toEqual(["still"]);
      }),
      SEEDED,
    );
  });

  it("stays moving from a slow walk to a gallop", () => {
    fc.assert(
      fc.property(seeds, fc.integer({ min: 12, max: 120 }), (seed, tenths) => {
        const readings = walk([{ seconds: 1200, speedMps: tenths / 10 }], { seed, sigmaM: 5 });
        expect(changesOf(readings)).toEqual(["still", "moving"]);
      }),
      SEEDED,
    );
  });

  it.each([1, 5, 15, 30, 60])("changes once for each part of a hunt, every %i s", (intervalS) => {
    fc.assert(
      fc.property(seeds, (seed) => {
        const changes = changesOf(walk(HUNT, { seed, sigmaM: 6, intervalS }));
        expect(changes).toEqual(["still", "moving", "barking", "treed", "still"]);
      }),
      { ...SEEDED, numRuns: 25 },
    );
  });

  it.each([
    { lat: 70.5, lon: 25 },
    { lat: -16.8, lon: 179.999 },
  ])("gives the same states at $lat, $lon", (from) => {
    expect(statesOf(walk(HUNT, { from }))).toEqual(statesOf(walk(HUNT)));
  });

  it("is treed after a minute of barking in one place, and not before", () => {
    expect(statesOf(walk([{ seconds: 55, barksPerMinute: 60 }]))).not.toContain("treed");
    expect(statesOf(walk([{ seconds: 70, barksPerMinute: 60 }])).pop()).toBe("treed");
  });

  it("stays treed while the dog draws breath, and takes no stray bark for barking", () => {
    const bay = { seconds: 90, barksPerMinute: 60 };
    expect(changesOf(walk([bay, { seconds: 15 }, bay]))).toEqual(["barking", "treed"]);
    const stray = [{ seconds: 60 }, { seconds: 5, barksPerMinute: 24 }, { seconds: 60 }];
    expect(changesOf(walk(stray))).toEqual(["still"]);
  });

  it("ends a bay when a collar that reports once a minute counts only stray barks", () => {
    const legs = [
      { seconds: 300, barksPerMinute: 60 },
      { seconds: 300, barksPerMinute: 1 },
    ];
    expect(statesOf(walk(legs, { intervalS: 60 })).slice(4, 7)).toEqual([
      "treed",
      "still",
      "still",
    ]);
  });

  it("is never treed without a fix", () => {
    const unplaced = walk([{ seconds: 300, barksPerMinute: 60 }]).map((r) => ({
      ...r,
      spot: null,
    }));
    expect(changesOf(unplaced)).toEqual(["barking"]);
  });

  it("passes over one fix 4 km off, and is not stuck afterwards", () => {
    const readings = walk([{ seconds: 120 }, { seconds: 60, speedMps: 3 }]);
    readings[10]!.spot = { ...travel(KENNEL, 0, 4000), accuracyM: 5 };
    const { judged } = judgeReadings(readings);
    expect(judged.filter(({ fix }) => !fix).map(({ reading }) => reading)).toEqual([readings[10]]);
    expect(changesOf(readings)).toEqual(["still", "moving"]);
  });

  it("is the same in any order and with repeats", () => {
    const readings = walk(HUNT, { sigmaM: 5 });
    const twice = [...readings, ...readings];
    fc.assert(
      fc.property(fc.shuffledSubarray(twice, { minLength: twice.length }), (shuffled) => {
        expect(inOrder(shuffled)).toEqual(readings);
      }),
      { ...SEEDED, numRuns: 10 },
    );
  });
});

describe("a dog's status", () => {
  it.each([5, 30, 120])("gives barks per minute and speed, every %i s", (intervalS) => {
    const status = statusAfter(
      walk([{ seconds: 360, speedMps: 4, barksPerMinute: 48 }], { intervalS }),
    );
    expect(status).toMatchObject({ state: "barking", barksPerMinute: 48, speedMps: 4 });
  });

  it("keeps the old fix and its time when a reading has none", () => {
    const readings = walk([{ seconds: 10 }]);
    const heartbeat = { at: START + 300_000, spot: null, batteryPct: 40, barks: 0 };
    expect(statusAfter([...readings, heartbeat])).toMatchObject({
      fix: { ts: "2026-10-03T07:00:10.000Z" },
      readAt: "2026-10-03T07:05:00.000Z",
      batteryPct: 40,
      speedMps: null,
    });
  });

  it("tells a collar without a bark sensor from a silent dog", () => {
    const readings = walk([{ seconds: 30 }]);
    expect(statusAfter(readings).barksPerMinute).toBe(0);
    expect(statusAfter(readings.map((r) => ({ ...r, barks: null }))).barksPerMinute).toBeNull();
  });

  it("asks for 5 s when wanted, at most 30 s on any battery, and less often otherwise", () => {
    expect(reportIntervalS(true, null)).toBe(5);
    for (let battery = 0; battery <= 100; battery++) {
      expect(reportIntervalS(true, battery)).toBeLessThanOrEqual(30);
      expect(reportIntervalS(false, battery)).toBeGreaterThan(30);
    }
  });
});

describe("a day's track", () => {
  it("measures the way within 8 %, and the time barking within half a minute", () => {
    fc.assert(
      fc.property(seeds, (seed) => {
        const track = trackOf(walk(HUNT, { seed, sigmaM: 3 }));
        expect(Math.abs(track.distanceM / 1620 - 1)).toBeLessThan(0.08);
        expect(Math.abs(track.barkingS - 480)).toBeLessThanOrEqual(30);
        expect(track.barks).toBe(444);
        expect(track.barkMinutes.reduce((sum, { barks }) => sum + barks, 0)).toBe(444);
      }),
      SEEDED,
    );
  });

  it("adds no distance for a dog that sleeps", () => {
    const track = trackOf(walk([{ seconds: 7200 }], { sigmaM: 7 }));
    expect(track).toMatchObject({ distanceM: 0, movingS: 0 });
    expect(track.points).toHaveLength(1);
  });

  it("draws and counts nothing across the hour that the collar was off", () => {
    const morning = walk([{ seconds: 60 }]);
    const noon = walk([{ seconds: 60 }], { from: travel(KENNEL, 0, 20_000) }).map((reading) => ({
      ...reading,
      at: reading.at + 3_600_000,
    }));
    const { points, distanceM: total } = trackOf([...morning, ...noon]);
    expect(total).toBe(0);
    expect(points.map(({ afterGap }) => afterGap)).toEqual([undefined, true]);
    expect(distanceM(points[0]!, points[1]!)).toBeCloseTo(20_000, -1);
  });
});
