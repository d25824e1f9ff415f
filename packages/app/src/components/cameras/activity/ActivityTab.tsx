import { getCameraActivity } from "@hgm/shared/api/cameras";
import { speciesName } from "@hgm/shared/rules/species";
import type { Activity } from "@hgm/shared/schemas/camera-media";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { useApi } from "../../../services/queries";
import { Card, RowGroup } from "../../ui/Card";
import { Chip } from "../../ui/Chip";
import { EmptyState } from "../../ui/EmptyState";
import { Column, Inline } from "../../ui/Layout";
import { Loaded } from "../../ui/Loaded";
import { Row } from "../../ui/Row";
import { page } from "../../ui/Screen";
import { Section } from "../../ui/Section";
import { StatTile } from "../../ui/StatTile";
import { Text } from "../../ui/Text";
import { CameraChips, type CameraChoice } from "../CameraChips";
import { ChipRail } from "../../ui/ChipRail";
import { HourChart, hourText } from "./HourChart";

const PERIODS = [
  ["week", 7],
  ["month", 30],
  ["year", 365],
  ["all", undefined],
] as const;

const sum = (numbers: number[]) => numbers.reduce((total, one) => total + one, 0);

/** `undefined` stands for every species, and `null` for visits that nobody has tagged. */
function hoursOf({ series }: Activity, species: string | null | undefined): number[] {
  const chosen = series.filter((one) => species === undefined || one.species === species);
  return Array.from({ length: 24 }, (_, hour) => sum(chosen.map(({ hours }) => hours[hour] ?? 0)));
}

function Findings({ activity }: { activity: Activity }): ReactElement {
  const { t, i18n } = useTranslation("cameras");
  const [wanted, setWanted] = useState<string | null>();
  const present = [...new Set(activity.series.map((one) => one.species))];
  const species = present.find((one) => one === wanted);
  const hours = hoursOf(activity, species);
  const peak = hours.indexOf(Math.max(...hours));
  const choices = [undefined, ...present]
    .map((key) => ({ key, count: sum(hoursOf(activity, key)) }))
    .sort((a, b) => b.count - a.count);
  const nameOf = (key: string | null | undefined) =>
    key ? speciesName(key, i18n.language) : t(key === null ? "activity.untagged" : "kinds.all");

  if (present.length === 0) {
    return (
      <EmptyState
        icon="stats-chart-outline"
        title={t("activity.none")}
        message={t("activity.noneHint")}
      />
    );
  }
  return (
    <>
      <Inline wrap align="stretch">
        <StatTile testID="visit-count" value={sum(hours)} label={t("activity.visitsTitle")} />
        <StatTile value={`${hourText(peak)}–${hourText(peak + 1)}`} label={t("activity.peak")} />
      </Inline>
      <Card>
        <Column gap="sm">
          <Text variant="heading">{t("activity.byHour")}</Text>
          <HourChart hours={hours} sun={activity} />
        </Column>
      </Card>
      <Section title={t("marks.species")}>
        <RowGroup role="radiogroup" aria-label={t("marks.species")}>
          {choices.map(({ key, count }) => (
            <Row
              key={String(key)}
              title={nameOf(key)}
              status={<Text color="secondary">{t("activity.visits", { count })}</Text>}
              selected={key === species}
              onPress={() => setWanted(key)}
            />
          ))}
        </RowGroup>
      </Section>
      <Text variant="small" color="faint">
        {t("activity.method")}{" "}
        {activity.doubtful > 0 && t("activity.doubtful", { count: activity.doubtful })}
      </Text>
    </>
  );
}

export function ActivityTab(choice: CameraChoice): ReactElement {
  const { t } = useTranslation("cameras");
  const [days, setDays] = useState<number | undefined>(30);
  const args = { params: { id: choice.groundId }, query: { cameraId: choice.chosen?.id, days } };
  const query = useApi(getCameraActivity, args, { keepPrevious: true });
  return (
    <ScrollView tabIndex={0} contentContainerStyle={page.column}>
      <Column gap="sm">
        <ChipRail>
          {PERIODS.map(([name, length]) => (
            <Chip
              key={name}
              label={t(`activity.periods.${name}`)}
              selected={length === days}
              onPress={() => setDays(length)}
            />
          ))}
        </ChipRail>
        <ChipRail>
          <CameraChips {...choice} />
        </ChipRail>
      </Column>
      <Loaded query={query}>{(activity) => <Findings activity={activity} />}</Loaded>
    </ScrollView>
  );
}
