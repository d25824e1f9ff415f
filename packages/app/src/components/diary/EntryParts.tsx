import { formatDistance, formatHectares } from "@hgm/shared/geo/measure";
import type { DiaryEntry } from "@hgm/shared/schemas/diary";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { currentLocale, formatDuration, formatSpan, formatTime } from "../../i18n/format";
import type { ShownReport } from "../../services/reports/use-shown-reports";
import { animalsText } from "../../services/reports/wording";
import { useUser } from "../../stores/session";
import { radius } from "../../theme/tokens";
import { MediaImage } from "../media/MediaImage";
import { ReportRow } from "../reports/ReportRow";
import { RowGroup } from "../ui/Card";
import { Column, Inline } from "../ui/Layout";
import { Row } from "../ui/Row";
import { Section } from "../ui/Section";
import { StatTile } from "../ui/StatTile";
import { Tappable } from "../ui/Tappable";
import { Text } from "../ui/Text";
import { windText } from "../weather/wind-text";

interface EventsProps {
  events: ShownReport[];
  onOpen: (id: string) => void;
}

export function EntryFigures({ entry }: { entry: DiaryEntry }): ReactElement {
  const { t } = useTranslation(["diary", "reports"]);
  const me = useUser();
  const own = entry.tracks.find(({ subjectId }) => subjectId === me.id);
  return (
    <Column gap="md">
      <Column gap="hair">
        <Text variant="heading" testID="entry-times">
          {formatSpan(entry.startedAt, entry.endedAt)}
        </Text>
        <Text variant="small" color="faint">
          {[
            entry.groundName,
            formatHectares(entry.ground.hectares, currentLocale()),
            t("hunters", { count: entry.hunters }),
          ].join(" · ")}
        </Text>
      </Column>
      <Inline wrap align="stretch">
        <StatTile
          value={formatDuration(Date.parse(entry.endedAt) - Date.parse(entry.startedAt))}
          label={t("entry.duration")}
        />
        <StatTile
          value={entry.totals.reduce((sum, { killed }) => sum + killed, 0)}
          label={t("reports:tally.killed")}
        />
        {own && (
          <StatTile
            value={formatDistance(own.distanceM, currentLocale())}
            label={t("entry.walked")}
            testID="entry-walked"
          />
        )}
      </Inline>
    </Column>
  );
}

export function EntryEvents({ events, onOpen }: EventsProps): ReactElement {
  const { t } = useTranslation("diary");
  return (
    <Section title={t("entry.events")} testID="entry-events">
      {events.length === 0 ? (
        <Text color="faint">{t("entry.noEvents")}</Text>
      ) : (
        <RowGroup>
          {events.map((report) => (
            <ReportRow key={report.id} report={report} onPress={() => onOpen(report.id)} />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}

export function EntryPhotos({ events, onOpen }: EventsProps): ReactElement | null {
  const { t } = useTranslation("diary");
  const pictured = events.filter(({ photoKey, queuedPhotoRef }) => photoKey ?? queuedPhotoRef);
  if (pictured.length === 0) return null;
  return (
    <Section title={t("entry.photos")} testID="entry-photos">
      <Inline wrap>
        {pictured.map((report) => (
          <Tappable
            key={report.id}
            role="button"
            aria-label={animalsText(report)}
            onPress={() => onOpen(report.id)}
            style={styles.cell}
          >
            <MediaImage
              mediaKey={report.photoKey}
              queuedRef={report.queuedPhotoRef}
              label={animalsText(report)}
              style={styles.photo}
            />
          </Tappable>
        ))}
      </Inline>
    </Section>
  );
}

export function EntryWind({ winds }: Pick<DiaryEntry, "winds">): ReactElement {
  const { t } = useTranslation("diary");
  return (
    <Section title={t("wind.title")} testID="entry-wind">
      {winds.length === 0 ? (
        <Text color="faint">{t("wind.none")}</Text>
      ) : (
        <RowGroup>
          {winds.map(({ ts, source, speedMs, fromDeg }, index) => (
            <Row
              key={index}
              icon="compass-outline"
              title={windText({ speedMs, fromDeg })}
              subtitle={`${formatTime(ts)} · ${t(`wind.${source}`)}`}
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  cell: { width: "48.5%" },
  photo: { aspectRatio: 4 / 3, borderRadius: radius.card },
});
