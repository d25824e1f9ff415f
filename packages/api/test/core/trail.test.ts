import { DOG_STATES, TRAIL_MS } from "@hgm/shared/schemas/fix";
import fc from "fast-check";
import { expect, it } from "vitest";
import { Trail } from "../../src/services/positions/trail";

const NOW = Date.parse("2027-10-05T08:00:00Z");
const dogAt = (at, fields = {}) => ({
  subjectType: "dog" as const,
  subjectId: "tass",
  lat: 60.5,
  lon: 15,
  accuracyM: 5,
  at,
  ...fields,
});
const shown = (trail, now) =>
  Array.from(trail.before(dogAt(now + 1), now), (fix: object) => ({ ...fix }));

it("gives back each recent fix once and in time order, however they came", () => {
  const anyFix = fc
    .tuple(
      fc.integer({ min: 0, max: 40 }),
      fc.record({
        lat: fc.double({ min: -90, max: 90, noNaN: true }),
        batteryPct: fc.option(fc.integer({ min: 0, max: 100 }), { nil: undefined }),
        state: fc.option(fc.constantFrom(...DOG_STATES), { nil: undefined }),
      }),
    )
    .map(([steps, fields]) => dogAt(NOW - steps * 30_000, fields));
  fc.assert(
    fc.property(fc.array(anyFix, { maxLength: 60 }), (fixes) => {
      const trail = new Trail();
      const taken = fixes.filter((fix) => trail.add(fix, NOW));
      const firstOfTheirTime = fixes.filter(
        (fix) => fix.at >= NOW - TRAIL_MS && fixes.find(({ at }) => at === fix.at) === fix,
      );
      expect(taken).toEqual(firstOfTheirTime);
      expect(shown(trail, NOW)).toEqual(taken.toSorted((a, b) => a.at - b.at));
    }),
    { seed: 1 },
  );
});

it("lets fixes age out, and keeps the newest 900 of a fast collar", () => {
  const trail = new Trail();
  for (let age = 2000; age >= 0; age--) trail.add(dogAt(NOW - age), NOW);
  expect(shown(trail, NOW)).toHaveLength(900);
  expect(shown(trail, NOW + TRAIL_MS).map(({ at }) => at)).toEqual([NOW]);
});
