import fc from "fast-check";
import { expect, test } from "vitest";
import { nordicCsv } from "../src/rules/csv";
import { expiryState, reminderOn } from "../src/rules/documents";
import { isSought, TALLIES, tallyOf, timingFault } from "../src/rules/reports";
import { seasonFinder, seasonName } from "../src/rules/seasons";
import { totalsOf } from "../src/rules/totals";
import { typedNumber } from "../src/rules/typed-number";

const at = (time: string) => new Date(`2026-10-${time}Z`);
const finished = { startedAt: at("10T06:00:00"), endedAt: at("10T12:00:00") };

test.each([
  ["10T11:00:00", "12T12:00:00", undefined],
  ["10T11:00:00", "12T12:00:01", "tooLate"],
  ["10T12:00:01", "10T13:00:00", undefined],
  ["10T12:00:02", "10T13:00:00", "afterEnd"],
  ["08T12:00:00", "10T13:00:00", "beforeStart"],
])("a report from %s that arrives %s: %s", (happened, now, fault) => {
  expect(timingFault(finished, at(happened), at(now))).toBe(fault);
});

test("a wounded animal is sought until closed, and is bagged only if found", () => {
  const wounded = { type: "shot", outcome: "wounded" } as const;
  const states = ([null, "found", "notFound"] as const).map((searchResult) => ({
    ...wounded,
    searchResult,
  }));
  expect(states.map(isSought)).toEqual([true, false, false]);
  expect(states.map(tallyOf)).toEqual(["wounded", "killed", "wounded"]);
  expect(tallyOf({ type: "shot" })).toBe("killed");
  expect(tallyOf({ type: "observation", outcome: "killed" })).toBe("seen");
});

test("CSV has a byte order mark, semicolons and decimal commas", () => {
  expect(nordicCsv([["Älg", 12.5, null, 0.1 + 0.2]])).toBe("\uFEFFÄlg;12,5;;0,3\r\n");
});

test("text stays text in a spreadsheet", () => {
  expect(nordicCsv([["=1+1", " @a", "1-2", 'a;"b"', "a\nb"]])).toBe(
    '\uFEFF\'=1+1;\' @a;\'1-2;"a;""b""";"a\nb"\r\n',
  );
});

test.each([
  ["2026-10-01", "valid", undefined],
  ["2026-10-02", "expiring", 30],
  ["2026-10-24", "expiring", 30],
  ["2026-10-25", "expiring", 7],
  ["2026-11-01", "expiring", 7],
  ["2026-11-02", "expired", 7],
])("on %s a document that expires on 1 November is %s", (today, state, reminder) => {
  expect(expiryState("2026-11-01", today)).toBe(state);
  expect(reminderOn("2026-11-01", today)).toBe(reminder);
});

test("a season turns at the hunter's own midnight", () => {
  const turn = new Date("2026-06-30T22:30:00Z");
  expect(seasonFinder(7, "Europe/Stockholm")(turn)).toBe(2026);
  expect(seasonFinder(7, "UTC")(turn)).toBe(2025);
  expect(seasonFinder(4, "Europe/Oslo")(new Date("2027-01-15T09:00:00Z"))).toBe(2026);
  expect([seasonName(2099, 7), seasonName(2026, 1)]).toEqual(["2099/00", "2026"]);
});

test("totals count each animal once, in whatever order the reports come", () => {
  const report = fc.record({
    species: fc.constantFrom("moose", "Älg", " ELG", "roe_deer", "capybara"),
    type: fc.constantFrom("shot", "observation", "tracking"),
    outcome: fc.constantFrom("killed", "missed", "wounded", null),
    searchResult: fc.constantFrom("found", "notFound", null),
    count: fc.integer({ min: 1, max: 9 }),
    weightKg: fc.option(fc.nat(5000).map((tenths) => tenths / 10)),
  });
  const sum = (numbers: number[]) => numbers.reduce((a, b) => a + b, 0);
  fc.assert(
    fc.property(fc.array(report), (reports) => {
      const totals = totalsOf(reports);
      expect(totalsOf(reports.toReversed())).toEqual(totals);
      expect(totals.length).toBeLessThanOrEqual(3);
      expect(sum(totals.flatMap((total) => TALLIES.map((tally) => total[tally])))).toBe(
        sum(reports.map(({ count }) => count)),
      );
    }),
    { seed: 7 },
  );
});

test("totals join spellings, and weigh only what was killed", () => {
  const shot = { type: "shot", species: "moose", count: 1, searchResult: null } as const;
  expect(
    totalsOf([
      { ...shot, type: "observation", species: "Crow", count: 4 },
      { ...shot, weightKg: 180.1 },
      { ...shot, species: "Älg", weightKg: 60.2 },
      { ...shot, outcome: "wounded", weightKg: 200 },
    ]),
  ).toEqual([
    { species: "moose", killed: 2, wounded: 1, missed: 0, seen: 0, tracked: 0, weightKg: 240.3 },
    { species: "crow", killed: 0, wounded: 0, missed: 0, seen: 4, tracked: 0, weightKg: 0 },
  ]);
});

test.each([
  [" 12,5 KG", 12.5],
  ["1\u00a0200", 1200],
  ["0,125", 0.125],
  ["", null],
  ["1,200", NaN],
  ["12 5", NaN],
  ["1 2000", NaN],
  ["12, 5", 12.5],
  ["\u200E12,5", 12.5],
  ["1e3", NaN],
  ["kg", NaN],
])("a weight typed as %j is %s", (text, kilograms) => {
  expect(typedNumber(text, "kg")).toBe(kilograms);
});
