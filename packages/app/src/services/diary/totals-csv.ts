import { nordicCsv } from "@hgm/shared/rules/csv";
import { TALLIES } from "@hgm/shared/rules/reports";
import type { SeasonTotals } from "@hgm/shared/schemas/diary";
import { i18n } from "../../i18n/i18n";
import { speciesText } from "../reports/wording";

const LEADING_COLUMNS = ["season", "ground", "hunts", "hunterHours", "species"] as const;

/** One table with a row for each species. A season without any still has its row of effort. */
export function totalsCsv(
  { hunts, hunterHours, species }: SeasonTotals,
  season: string,
  ground: string,
): string {
  const effort = [season, ground, hunts, hunterHours];
  const rows = species.map((total) => [
    ...effort,
    speciesText(total.species),
    ...TALLIES.map((tally) => total[tally]),
    total.weightKg || null,
    hunterHours > 0 ? total.seen / hunterHours : null,
  ]);
  return nordicCsv([
    [
      ...LEADING_COLUMNS.map((column) => i18n.t(`diary:csv.${column}`)),
      ...TALLIES.map((tally) => i18n.t(`reports:tally.${tally}`)),
      i18n.t("diary:csv.weight"),
      i18n.t("diary:csv.seenPerHour"),
    ],
    ...(rows.length > 0 ? rows : [effort]),
  ]);
}
