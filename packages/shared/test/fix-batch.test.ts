import fc from "fast-check";
import { expect, it } from "vitest";
import { newRoster, readFixBatch, writeFixBatch } from "../src/realtime/fix-batch";
import { DOG_STATES } from "../src/schemas/fix";

const NOW = 1_800_000_000_000;
const SUBJECTS = fc
  .sample(fc.uuid(), { seed: 1, numRuns: 40 })
  .map((subjectId, index) => ({ subjectId, subjectType: index % 5 ? "user" : "dog" }));

const anyFix = fc
  .record({
    subject: fc.constantFrom(...SUBJECTS),
    lat: fc.double({ min: -90, max: 90, noNaN: true }),
    lon: fc.double({ min: -180, max: 180, noNaN: true }),
    accuracyM: fc.double({ min: 0, max: 1e6, noNaN: true }),
    at: fc.integer({ min: NOW - 86_400_000, max: NOW }),
    batteryPct: fc.option(fc.integer({ min: 0, max: 100 }), { nil: undefined }),
    state: fc.option(fc.constantFrom(...DOG_STATES), { nil: undefined }),
  })
  .map(({ subject, ...fix }) => ({ ...subject, ...fix }));

it("reads every fix back to within a metre, whenever the reader joined", () => {
  const batches = fc.array(fc.array(anyFix, { maxLength: 8 }), { maxLength: 8 });
  fc.assert(
    fc.property(batches, batches, (before, after) => {
      const [writer, reader] = [newRoster(77), newRoster()];
      for (const fixes of before) writeFixBatch(writer, fixes, NOW);
      readFixBatch(reader, writeFixBatch(writer, [], NOW, 0));
      for (const sent of after) {
        const { fixes, sentAt } = readFixBatch(reader, writeFixBatch(writer, sent, NOW));
        expect([sentAt, fixes.length]).toEqual([NOW, sent.length]);
        for (const [index, { lat, lon, accuracyM, ...exact }] of sent.entries()) {
          const { lat: readLat, lon: readLon, accuracyM: readAccuracy, ...rest } = fixes[index];
          expect(rest).toEqual(exact);
          expect(Math.max(Math.abs(readLat - lat), Math.abs(readLon - lon))).toBeLessThan(
            0.0000051,
          );
          // Rounding may make a fix look worse than it is, and never better.
          expect(readAccuracy).toBeGreaterThanOrEqual(accuracyM);
        }
      }
    }),
    { seed: 1 },
  );
});

it("passes over another hunt's batch, and refuses one that it cannot place", () => {
  const [fix] = fc.sample(anyFix, { seed: 1, numRuns: 1 });
  const writer = newRoster(1);
  const first = writeFixBatch(writer, [fix], NOW);
  expect(readFixBatch(newRoster(2), first)).toBeNull();
  expect(() => readFixBatch(newRoster(1), writeFixBatch(writer, [fix], NOW))).toThrow(
    /unknown subject/,
  );
  expect(() => readFixBatch(newRoster(1), first.slice(0, -3))).toThrow(/damaged/);
});
