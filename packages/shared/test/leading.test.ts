import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { travel } from "../src/geo/measure";
import { improvesOn, mergeAlarms, NO_ALARMS, type KnownAlarms } from "../src/rules/alarms";
import { mergeRoll } from "../src/rules/roll-call";
import { stepZones, type ZoneVisits } from "../src/rules/zone-entry";
import type { Area } from "../src/schemas/ground";
import { ROLL_STATUSES, type Alarm } from "../src/schemas/leading";

const SEEDED = { seed: 7, numRuns: 300 };
const at = (ms: number) => new Date(ms).toISOString();
const ids = fc.subarray(["a", "b", "c"]);

const alarms = fc
  .record({ id: fc.constantFrom("a", "b", "c"), revision: fc.nat(2), heard: ids })
  .map(({ id, revision, heard }): Alarm => ({
    ...{ id, revision, huntId: `hunt ${revision}`, kind: "help", ts: at(0), position: null },
    ...{ callerId: null, callerName: "", reachedIds: heard, acknowledgedIds: heard.slice(1) },
  }));

/** A list, and the same in another order with some of it twice. */
function retold<Item>(items: fc.Arbitrary<Item[]>) {
  return items.chain((told) =>
    fc.tuple(
      fc.constant(told),
      fc.shuffledSubarray([...told, ...told], { minLength: told.length * 2 }),
    ),
  );
}

test("alarms come to the same in whatever order news arrives, and only closing removes one", () => {
  const news = fc.record({
    alarms: fc.array(alarms, { maxLength: 3 }),
    closedIds: fc.subarray(["a", "b"], { maxLength: 1 }),
  });
  const standingAfter = (told: KnownAlarms[]) =>
    told.reduce(mergeAlarms, NO_ALARMS).alarms.map((alarm) => ({
      ...alarm,
      reachedIds: new Set(alarm.reachedIds),
      acknowledgedIds: new Set(alarm.acknowledgedIds),
    }));
  fc.assert(
    fc.property(retold(fc.array(news, { maxLength: 5 })), ([told, shuffled]) => {
      expect(standingAfter(shuffled)).toEqual(standingAfter(told));
      const called = told.flatMap((one) => one.alarms.map(({ id }) => id));
      const closed = told.flatMap((one) => one.closedIds);
      expect(new Set(standingAfter(told).map(({ id }) => id))).toEqual(
        new Set(called.filter((id) => !closed.includes(id))),
      );
    }),
    SEEDED,
  );
});

test("the roll call keeps a hunter's latest word", () => {
  const words = fc
    .array(fc.constantFrom(...ROLL_STATUSES), { minLength: 1 })
    .map((all) =>
      all.map((status, ms) => ({ huntId: "h", userId: "u", standId: null, status, ts: at(ms) })),
    );
  fc.assert(
    fc.property(retold(words), ([said, shuffled]) => {
      expect(mergeRoll([], shuffled)).toEqual([said.at(-1)]);
    }),
    SEEDED,
  );
});

const EDGE = { lat: 70, lon: 25 };
const north = (metres: number, accuracyM = 8) => ({
  ...travel(EDGE, 0, metres),
  accuracyM,
  at: 1000,
});

test("a call for help moves for a real step or a much better fix, and not for jitter", () => {
  const sent = { ...EDGE, accuracyM: 40, ts: at(0) };
  expect(improvesOn(null, north(0, 900))).toBe(true);
  expect(improvesOn(sent, north(30, 20))).toBe(true);
  expect(improvesOn(sent, north(0, 5))).toBe(true);
  expect(improvesOn(sent, north(15, 30))).toBe(false);
  expect(improvesOn(sent, north(500, 900))).toBe(false);
  expect(improvesOn({ ...sent, ts: at(2000) }, north(500))).toBe(false);
});

describe("an out-of-bounds zone", () => {
  const ring = [
    [24.9, 70],
    [25.1, 70],
    [25.1, 70.1],
    [24.9, 70.1],
    [24.9, 70],
  ] satisfies [number, number][];
  // Wholly outside the boundary, so that only its drawn shape is left.
  const farm: Area = {
    ...{ id: "farm", groundId: "g", kind: "outOfBounds", name: "Farm", note: null },
    ...{ geometry: null, clipped: true, drawnGeometry: { type: "Polygon", coordinates: [ring] } },
  };

  function warnings(fixes: ReturnType<typeof north>[], area = farm) {
    let visits: ZoneVisits = {};
    return fixes.map((fix) => {
      const step = stepZones([area], visits, fix);
      visits = step.visits;
      return step.entered.length;
    });
  }

  test("warns on each entry, but once while the fix wanders over its edge", () => {
    const walk = [-200, 5, -10, 8, -30, 400, 10, -100, 10].map((metres) => north(metres));
    expect(warnings(walk)).toEqual([0, 1, 0, 0, 0, 0, 0, 0, 1]);
  });

  test("is neither entered nor left by a rough fix", () => {
    expect(warnings([north(50, 800), north(50), north(-300, 800), north(50)])).toEqual([
      0, 1, 0, 0,
    ]);
  });

  test("is not any other area", () => {
    expect(warnings([north(50)], { ...farm, kind: "subarea" })).toEqual([0]);
  });
});
