import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { raiseAlerts, type Land, type Told } from "../src/dogs/alerts";
import type { Reading } from "../src/dogs/reading";
import { advanceDog, type DogMemory } from "../src/dogs/state";
import { toPosition, travel } from "../src/geo/measure";
import type { Outline } from "../src/schemas/geometry";
import { KENNEL, walk } from "./support/dog-walk";

/** A band 2 km tall, between two distances east of the kennel. */
function band(westM: number, eastM: number): Outline {
  const corner = (east: number, north: number) =>
    toPosition(travel(travel(KENNEL, 90, east), 0, north));
  const ring = [
    corner(westM, -1000),
    corner(eastM, -1000),
    corner(eastM, 1000),
    corner(westM, 1000),
  ];
  return { type: "Polygon", coordinates: [[...ring, ring[0]!]] };
}

const LAND: Land = {
  huntId: "hunt",
  boundary: band(-600, 600),
  zones: [{ id: "road", name: "Road", outline: band(-320, -280) }],
};

function alertsOf(readings: Reading[], { land = LAND as Land | null, delayMs = 0 } = {}) {
  let memory: DogMemory | null = null;
  let told: Told = {};
  return readings.flatMap((reading) => {
    memory = advanceDog(memory, reading);
    const raised = raiseAlerts(told, memory, land, reading.at + delayMs);
    told = raised.told;
    return raised.alerts.map(({ kind, zone }) => (zone ? `${kind} ${zone.name}` : kind));
  });
}

const BAY = { seconds: 180, barksPerMinute: 60 };

describe("alerts, on generated tracks", () => {
  it("tells of one bay once, through its pauses, and of the next one again", () => {
    expect(alertsOf(walk([BAY, { seconds: 40 }, BAY]))).toEqual(["barking", "treed"]);
    expect(alertsOf(walk([BAY, { seconds: 120 }, BAY]))).toEqual([
      ...["barking", "treed"],
      ...["barking", "treed"],
    ]);
  });

  it("tells of a new bay when the game broke away and stood again", () => {
    const chase = { seconds: 120, speedMps: 3, barksPerMinute: 60 };
    expect(alertsOf(walk([BAY, chase, BAY]))).toEqual(["barking", "treed", "treed"]);
  });

  it("raises nothing from the buffer", () => {
    const day = walk([BAY, { seconds: 400, speedMps: 3 }]).map((r) => ({ ...r, batteryPct: 5 }));
    expect(alertsOf(day)).toEqual(["barking", "lowBattery", "treed", "leftGround"]);
    expect(alertsOf(day, { delayMs: 10 * 60_000 })).toEqual([]);
  });

  it("tells once of a dog that lies down on the boundary", () => {
    fc.assert(
      fc.property(fc.integer(), (seed) => {
        const readings = walk([{ seconds: 200, speedMps: 3 }, { seconds: 900 }], {
          seed,
          sigmaM: 6,
        });
        expect(alertsOf(readings)).toEqual(["leftGround"]);
      }),
      { seed: 6, numRuns: 20 },
    );
  });

  it("tells of each real crossing", () => {
    const east = { seconds: 100, speedMps: 4 };
    const west = { ...east, headingDeg: 270 };
    expect(alertsOf(walk([east, east, west, east]))).toEqual(["leftGround", "leftGround"]);
    expect(alertsOf(walk([west, east]))).toEqual(["outOfBounds Road", "outOfBounds Road"]);
  });

  it("does not say that a dog left a ground that it was never on, or outside a hunt", () => {
    expect(alertsOf(walk([{ seconds: 60 }], { from: travel(KENNEL, 90, 5000) }))).toEqual([]);
    expect(alertsOf(walk([{ seconds: 400, speedMps: 3 }]), { land: null })).toEqual([]);
  });

  it("tells of a low battery once until it has been charged", () => {
    const levels = [17, 15, 16, 14, 18, 9, 60, 15];
    const readings = walk([{ seconds: 40 }]).map((r, i) => ({ ...r, batteryPct: levels[i]! }));
    expect(alertsOf(readings)).toEqual(["lowBattery", "lowBattery"]);
  });
});
