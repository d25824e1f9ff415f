import fc from "fast-check";
import { expect, test } from "vitest";
import { daysLeft, expiryState, reminderOn } from "../src/rules/documents";
import { seasonFinder } from "../src/rules/seasons";

fc.configureGlobal({ seed: 7, numRuns: 200 });

const dayOf = (year: number, dayOfYear: number) =>
  new Date(Date.UTC(year, 0, dayOfYear)).toISOString().slice(0, 10);

test("a document is reminded of at 30 and 7 days and valid through its last, in any season", () => {
  fc.assert(
    fc.property(fc.integer({ min: 2020, max: 2104 }), fc.nat(366), (year, last) => {
      const expiresAt = dayOf(year, last);
      const story = [31, 30, 8, 7, 0, -1].map((left) => {
        const today = dayOf(year, last - left);
        expect(daysLeft(expiresAt, today)).toBe(left);
        return [expiryState(expiresAt, today), reminderOn(expiresAt, today)];
      });
      expect(story).toEqual([
        ["valid", undefined],
        ["expiring", 30],
        ["expiring", 30],
        ["expiring", 7],
        ["expiring", 7],
        ["expired", 7],
      ]);
    }),
  );
});

test("a season turns at the local midnight before its month, in summer and winter time", () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 2000, max: 2060 }),
      fc.integer({ min: 1, max: 12 }),
      fc.constantFrom<[string, number]>(["Europe/Oslo", 1], ["Europe/Helsinki", 2]),
      (year, month, [zone, winterHours]) => {
        const hoursAhead = winterHours + Number(month >= 4 && month <= 10);
        const midnight = Date.UTC(year, month - 1, 1, -hoursAhead);
        const seasons = [new Date(midnight - 1), new Date(midnight)].map(seasonFinder(month, zone));
        expect(seasons).toEqual([year - 1, year]);
      },
    ),
  );
});
