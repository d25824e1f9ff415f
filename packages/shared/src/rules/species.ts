import { SPECIES_TABLE, type SpeciesRow } from "./species-table";

const NAME_COLUMN: Record<string, number> = { en: 1, sv: 2, nb: 3, da: 4, fi: 5 };
const ROWS: SpeciesRow[] = Object.values(SPECIES_TABLE).flat();
const ROW_BY_KEY = new Map(ROWS.map((row) => [row[0], row]));

/** Offered first until a hunter has recent species of their own. */
export const COMMON_SPECIES = ["moose", "roe_deer", "wild_boar", "red_deer", "red_fox", "unknown"];

function fold(text: string): string {
  return text
    .normalize("NFC")
    .replace(/[\s_-]+/g, " ")
    .trim()
    .toLowerCase();
}

function nameIn(row: SpeciesRow, language: string): string {
  return row[NAME_COLUMN[language.slice(0, 2)] ?? 1] ?? row[1];
}

const ROWS_BY_NAME = new Map<string, Set<SpeciesRow>>();
for (const row of ROWS) {
  for (const name of [...row, row[0].replace(/_/g, "")].map(fold)) {
    ROWS_BY_NAME.set(name, (ROWS_BY_NAME.get(name) ?? new Set<SpeciesRow>()).add(row));
  }
}

/**
 * What a species is counted under: the key of a listed one, however it was typed, or else the text
 * in lower case. "Hare" is one species in Norway and another in Denmark, so it needs `language`.
 */
export function speciesKey(text: string, language?: string): string {
  const folded = fold(text);
  const named = [...(ROWS_BY_NAME.get(folded) ?? [])];
  const meant =
    named.length === 1
      ? named[0]
      : named.find((row) => language && nameIn(row, language) === folded);
  return meant?.[0] ?? folded;
}

/** The capitalised name of a listed species, or a hunter's own word for another. */
export function speciesName(species: string, language: string): string {
  const row = ROW_BY_KEY.get(speciesKey(species));
  const name = row ? nameIn(row, language) : species;
  return name.charAt(0).toUpperCase() + name.slice(1);
}

/** The keys whose name in any language holds the text. Matches in `language` come first. */
export function searchSpecies(text: string, language: string): string[] {
  const wanted = fold(text);
  const rank = (row: SpeciesRow): number => {
    const own = fold(nameIn(row, language));
    return own.startsWith(wanted) ? 0 : own.includes(wanted) ? 1 : 2;
  };
  return ROWS.filter((row) => row.some((name) => fold(name).includes(wanted)))
    .sort((a, b) => rank(a) - rank(b))
    .map(([key]) => key);
}
