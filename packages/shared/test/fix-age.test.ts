import fc from "fast-check";
import { expect, test } from "vitest";
import { isStale, stampCorrectionMs } from "../src/rules/fix-age";

const NOW = Date.parse("2026-10-10T08:00:00Z");

test("a fix is stale once it is older than two minutes", () => {
  expect(isStale(NOW - 120_000, NOW)).toBe(false);
  expect(isStale(NOW - 120_001, NOW)).toBe(true);
});

test("a wrong phone clock leaves the age true, whichever clock stamped the fix", () => {
  const skew = fc.integer({ min: -400, max: 400 }).map((hours) => hours * 3_600_000);
  const age = fc.integer({ min: 0, max: 1_800_000 });
  fc.assert(
    fc.property(skew, age, fc.boolean(), (skewMs, ageMs, bySatellite) => {
      const stamp = NOW - ageMs + (bySatellite ? 0 : skewMs);
      expect(stamp + stampCorrectionMs(stamp, NOW + skewMs, NOW)).toBe(NOW - ageMs);
    }),
    { seed: 3 },
  );
});

test("a stamp from next year is dated now, so that it can go stale", () => {
  const stamp = NOW + 365 * 86_400_000;
  expect(stamp + stampCorrectionMs(stamp, NOW, NOW)).toBe(NOW);
});
