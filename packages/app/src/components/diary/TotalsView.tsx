import { getSeasonTotals } from "@hgm/shared/api/diary";
import { TALLIES, type Tally } from "@hgm/shared/rules/reports";
import type { SeasonTotals, SpeciesTotal } from "@hgm/shared/schemas/diary";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { formatNumber } from "../../i18n/format";
import { totalsCsv } from "../../services/diary/totals-csv";
import { saveFile } from "../../services/files/save-file";
import { useApi } from "../../services/queries";
import { speciesText, weightText } from "../../services/reports/wording";
import { makeStyles, useTheme } from "../../theme/theme";
import { radius, space } from "../../theme/tokens";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Column, Inline } from "../ui/Layout";
import { ErrorBanner, Loaded } from "../ui/Loaded";
import { page } from "../ui/Screen";
import { Section } from "../ui/Section";
import { StatTile } from "../ui/StatTile";
import { Text } from "../ui/Text";
import type { DiaryQuery } from "./DiaryFilters";

const BAR_COLOURS = {
  killed: "green",
  wounded: "amber",
  missed: "inputBorder",
  seen: "secondary",
  tracked: "inputBorder",
} as const;

/** One bar for each species. Each tally has its own scale, or a flock of geese would hide the bag. */
function Chart({ totals, tally }: { totals: SeasonTotals; tally: Tally }): ReactElement | null {
  const { t } = useTranslation(["diary", "reports"]);
  const styles = useStyles();
  const backgroundColor = useTheme().colors[BAR_COLOURS[tally]];
  const bars = totals.species
    .filter((total) => total[tally] > 0)
    .sort((a, b) => b[tally] - a[tally]);
  const most = bars[0]?.[tally];
  if (!most) return null;

  function detailOf({ weightKg, seen }: SpeciesTotal): string | false {
    if (tally === "killed") return weightKg > 0 && weightText(weightKg);
    return (
      tally === "seen" &&
      totals.hunterHours >= 1 &&
      t("totals.perHour", { rate: formatNumber(seen / totals.hunterHours, 2) })
    );
  }

  return (
    <Section title={t(`reports:tally.${tally}`)} testID={`chart-${tally}`}>
      <Card style={styles.chart}>
        {bars.map((total) => (
          <Column key={total.species} gap="xs" testID="bar">
            <Inline align="baseline">
              <Inline wrap grow align="baseline">
                <Text style={styles.name}>{speciesText(total.species)}</Text>
                <Text variant="small" color="faint">
                  {detailOf(total)}
                </Text>
              </Inline>
              <Text variant="heading">{formatNumber(total[tally])}</Text>
            </Inline>
            <View
              style={[styles.bar, { backgroundColor, width: `${(100 * total[tally]) / most}%` }]}
            />
          </Column>
        ))}
      </Card>
    </Section>
  );
}

interface TotalsViewProps {
  query: DiaryQuery;
  header: ReactElement;
  season: string;
  ground: string;
}

export function TotalsView({ query, header, season, ground }: TotalsViewProps): ReactElement {
  const { t } = useTranslation(["diary", "reports"]);
  const totals = useApi(getSeasonTotals, { query }, { offline: true });
  const save = useMutation({
    mutationFn: (shown: SeasonTotals) =>
      saveFile(`${season.replace("/", "-")}.csv`, "text/csv", totalsCsv(shown, season, ground)),
  });
  return (
    <ScrollView contentContainerStyle={page.column}>
      {header}
      <Loaded query={totals}>
        {(shown) => (
          <>
            <Inline wrap align="stretch">
              <StatTile
                value={formatNumber(shown.hunts)}
                label={t("totals.hunts")}
                testID="total-hunts"
              />
              <StatTile
                value={formatNumber(shown.hunterHours, shown.hunterHours < 100 ? 1 : 0)}
                label={t("totals.hunterHours")}
                testID="total-hours"
              />
              <StatTile
                value={formatNumber(shown.species.reduce((sum, { killed }) => sum + killed, 0))}
                label={t("reports:tally.killed")}
                testID="total-killed"
              />
            </Inline>
            {TALLIES.map((tally) => (
              <Chart key={tally} totals={shown} tally={tally} />
            ))}
            {shown.species.length === 0 && <Text color="faint">{t("totals.none")}</Text>}
            <ErrorBanner error={save.error} />
            <Button
              variant="secondary"
              icon="download-outline"
              label={t("totals.export")}
              testID="export-csv"
              onPress={() => save.mutate(shown)}
            />
          </>
        )}
      </Loaded>
    </ScrollView>
  );
}

const useStyles = makeStyles(() => ({
  chart: { gap: space.md },
  name: { flexShrink: 1 },
  bar: { height: space.md, minWidth: space.xs, borderRadius: radius.button / 2 },
}));
