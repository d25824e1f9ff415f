import { expect, test } from "vitest";
import { searchSpecies, speciesKey, speciesName } from "../src/rules/species";
import { SPECIES_TABLE } from "../src/rules/species-table";

test("every name in every language leads back to its key", () => {
  for (const [key] of Object.values(SPECIES_TABLE).flat()) {
    expect(speciesKey(key)).toBe(key);
    for (const language of ["en", "sv", "nb", "da", "fi"]) {
      expect(speciesKey(speciesName(key, language), language)).toBe(key);
    }
  }
});

test.each([" Roe  Deer ", "roe-deer", "roeDeer", "RÅDJUR", "ra\u030adjur"])(
  "%j is roe deer",
  (text) => {
    expect(speciesKey(text)).toBe("roe_deer");
  },
);

test("a name that means two species is never guessed", () => {
  expect(speciesKey("Hare", "nb")).toBe("mountain_hare");
  expect(speciesKey("Hare", "da")).toBe("brown_hare");
  expect(speciesKey("Hare")).toBe("hare");
  expect(speciesKey("elk", "en")).toBe("elk");
});

test("another species keeps the hunter's own word", () => {
  expect(speciesName("hooded Crow", "fi")).toBe("Hooded Crow");
  expect(speciesName("constructor", "en")).toBe("Constructor");
});

test("a search puts names in the hunter's language first", () => {
  expect(searchSpecies("hjort", "nb")[0]).toBe("red_deer");
  expect(searchSpecies("hirvi", "en")).toEqual(["moose", "red_deer"]);
});
