import fc from "fast-check";
import { expect, it } from "vitest";
import { distanceM, travel } from "../src/geo/measure";
import { admitFix, withoutSpikes } from "../src/rules/fix-quality";

const START = { lat: 69.6, lon: 23.3 };
const NOW = 1_800_000_000_000;

/** Fixes 5 s apart, at any speed up to a car's. */
const anyWalk = fc
  .array(fc.tuple(fc.integer({ min: 0, max: 359 }), fc.integer({ min: 0, max: 150 })), {
    minLength: 4,
    maxLength: 40,
  })
  .map((steps) => {
    let here = START;
    return steps.map(([bearing, metres], index) => ({
      ...(here = travel(here, bearing, metres)),
      accuracyM: 8,
      at: NOW - (steps.length - index) * 5000,
    }));
  });

const withSpike = (walk, pick) => {
  const index = 1 + (pick % (walk.length - 2));
  return { index, fixes: walk.with(index, { ...walk[index], ...travel(walk[index], pick, 4000) }) };
};

it("ends on the newest fix, in whatever order and however often they come", () => {
  const shuffled = anyWalk.chain((walk) =>
    fc.tuple(
      fc.constant(walk),
      fc.shuffledSubarray([...walk, ...walk], { minLength: walk.length * 2 }),
    ),
  );
  fc.assert(
    fc.property(shuffled, ([walk, arrivals]) => {
      const gate = {};
      for (const fix of arrivals) expect(admitFix(gate, fix, NOW)).not.toBe("jump");
      expect(gate.newest).toBe(walk.at(-1));
    }),
    { seed: 1 },
  );
});

it("never moves to a single wild fix, nor sticks after it", () => {
  fc.assert(
    fc.property(anyWalk, fc.nat(359), (walk, pick) => {
      const { index, fixes } = withSpike(walk, pick);
      const gate = {};
      const verdicts = fixes.map((fix) => admitFix(gate, fix, NOW));
      expect(verdicts).toEqual(walk.map((_, other) => (other === index ? "jump" : "newest")));
      expect(withoutSpikes(fixes)).toEqual(walk.toSpliced(index, 1));
    }),
    { seed: 1 },
  );
});

it("recovers within two fixes when the very first was the wild one", () => {
  fc.assert(
    fc.property(anyWalk, (walk) => {
      const gate = {};
      for (const fix of [{ ...walk[0], lat: 59 }, walk[1], walk[2]]) admitFix(gate, fix, NOW);
      expect(distanceM(gate.newest, walk[2])).toBe(0);
    }),
    { seed: 1 },
  );
});
