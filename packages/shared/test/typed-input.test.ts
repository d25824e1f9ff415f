import fc from "fast-check";
import { expect, test } from "vitest";
import { CODE_ALPHABET, normaliseCode } from "../src/rules/typed-code";
import { nordicCsv } from "../src/rules/csv";
import { typedNumber } from "../src/rules/typed-number";
import { loginSchema } from "../src/schemas/account";
import { zoneName } from "../src/schemas/common";

fc.configureGlobal({ seed: 7, numRuns: 300 });

test("a number is read as each of the app's languages writes it, or refused, and never misread", () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 999_999 }),
      fc.constantFrom("en", "sv", "nb", "da", "fi"),
      fc.constantFrom("", " kg", "KG "),
      (hundredths, language, unit) => {
        const number = hundredths / 100;
        const read = typedNumber(number.toLocaleString(language) + unit, "kg");
        const groupsWithAMark = number >= 1000 && ["en", "da"].includes(language);
        expect(read).toBe(groupsWithAMark ? NaN : number);
      },
    ),
  );
});

test("a code is the same in any case, and with any spaces and dashes", () => {
  const letter = fc.tuple(
    fc.constantFrom(...CODE_ALPHABET),
    fc.boolean(),
    fc.constantFrom("", " ", "-", "–", "\u00a0", "\u200b", "\ufeff", "\n"),
  );
  fc.assert(
    fc.property(fc.array(letter), (letters) => {
      const typed = letters.map(([one, small, gap]) => (small ? one.toLowerCase() : one) + gap);
      expect(normaliseCode(typed.join(""))).toBe(letters.map(([one]) => one).join(""));
    }),
  );
});

test.each([" ÅSA@example.org\n", "a\u030asa@example.org", "\u202aåsa@example.org\u202c"])(
  "the address %j is one account",
  (email) => expect(loginSchema.parse({ email, password: "x" }).email).toBe("åsa@example.org"),
);

test("any text is one cell of a spreadsheet, whole, and no formula", () => {
  const text = fc.string({ unit: fc.constantFrom(...'=+-@;"\r\n\t 1,åa') });
  const CELL = /("(?:[^"]|"")*"|[^;"\r\n]*)(?:;|\r\n$)/gy;
  fc.assert(
    fc.property(fc.array(text, { minLength: 1 }), (row) => {
      const cells = [...nordicCsv([row]).slice(1).matchAll(CELL)].map(([, cell]) =>
        cell.startsWith('"') ? cell.slice(1, -1).replaceAll('""', '"') : cell,
      );
      expect(cells.map((cell) => cell.replace(/^'/, ""))).toEqual(row);
      expect(cells.filter((cell) => /^\s*[=+@-]/.test(cell))).toEqual([]);
    }),
  );
});

test("a time zone is taken in any case, and an unknown one is refused by name", () => {
  expect([" europe/OSLO ", undefined].map((typed) => zoneName.parse(typed))).toEqual([
    "Europe/Oslo",
    "UTC",
  ]);
  for (const typed of ["Mars/Olympus", ""])
    expect(() => zoneName.parse(typed)).toThrow("Must be a time zone");
});
