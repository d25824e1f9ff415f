import { isSought, tallyOf } from "@hgm/shared/rules/reports";
import { speciesName } from "@hgm/shared/rules/species";
import type { Report, ReportFields } from "@hgm/shared/schemas/reports";
import { currentLocale } from "../../i18n/format";
import { i18n } from "../../i18n/i18n";

type Worded = ReportFields & Partial<Pick<Report, "searchResult">>;

export function speciesText(species: string): string {
  return speciesName(species, i18n.language);
}

/** "Moose" or "Moose × 3", which needs no plural in five languages. */
export function animalsText({ species, count }: Pick<Report, "species" | "count">): string {
  return count > 1 ? `${speciesText(species)} × ${count}` : speciesText(species);
}

/** "Seen", "Killed" or "Wounded, not found". */
export function verdictText(report: Worded): string {
  if (isSought(report)) return i18n.t("reports:sought");
  return i18n.t(
    report.searchResult
      ? `reports:closed.${report.searchResult}`
      : `reports:tally.${tallyOf(report)}`,
  );
}

export function weightText(kilograms: number): string {
  return `${kilograms.toLocaleString(currentLocale(), { maximumFractionDigits: 2 })} kg`;
}
