import type { SpeciesTotal } from "../schemas/diary";
import type { Report } from "../schemas/reports";
import { tallyOf } from "./reports";
import { speciesKey } from "./species";

type Counted = Pick<Report, "species" | "type" | "outcome" | "searchResult" | "count" | "weightKg">;

/** Animals by species, the largest bag first. */
export function totalsOf(reports: Counted[]): SpeciesTotal[] {
  const totals = new Map<string, SpeciesTotal>();
  for (const report of reports) {
    const species = speciesKey(report.species);
    const total = totals.get(species) ?? {
      species,
      killed: 0,
      wounded: 0,
      missed: 0,
      seen: 0,
      tracked: 0,
      weightKg: 0,
    };
    const tally = tallyOf(report);
    total[tally] += report.count;
    if (tally === "killed") {
      total.weightKg = Math.round((total.weightKg + (report.weightKg ?? 0)) * 1000) / 1000;
    }
    totals.set(species, total);
  }
  return [...totals.values()].sort(
    (a, b) => b.killed - a.killed || b.seen - a.seen || (a.species < b.species ? -1 : 1),
  );
}
