import { tallyOf } from "@hgm/shared/rules/reports";
import type { Report } from "@hgm/shared/schemas/reports";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useStore } from "zustand";
import { formatTime } from "../../i18n/format";
import type { Player } from "../../services/diary/player";
import { animalsText, verdictText } from "../../services/reports/wording";
import { radius, space } from "../../theme/tokens";
import { MediaImage } from "../media/MediaImage";
import { ReportMark } from "../reports/ReportRow";
import { Card } from "../ui/Card";
import { Column, Inline } from "../ui/Layout";
import { Text } from "../ui/Text";

/** How long an event's caption stays once the film has moved on, in the viewer's time. */
const LINGER_MS = 2000;

/** The event that has just happened, with its photo. */
export function FilmCaption({
  player,
  report,
}: {
  player: Player;
  report?: Report;
}): ReactElement | null {
  const happened = report ? Date.parse(report.ts) : -Infinity;
  const isRecent = useStore(
    player.store,
    ({ time, speed }) => time - happened <= LINGER_MS * speed,
  );
  if (!report || !isRecent) return null;
  return (
    <Animated.View key={report.id} entering={FadeIn} aria-live="polite" style={styles.corner}>
      <Card floating testID="film-caption">
        {report.photoKey && (
          <MediaImage
            mediaKey={report.photoKey}
            label={animalsText(report)}
            testID="film-photo"
            style={styles.photo}
          />
        )}
        <Inline>
          <ReportMark tally={tallyOf(report)} size={32} />
          <Column gap="hair" grow>
            <Text variant="strong">{animalsText(report)}</Text>
            <Text variant="small" color="faint">
              {[verdictText(report), formatTime(report.ts), report.userName]
                .filter(Boolean)
                .join(" · ")}
            </Text>
          </Column>
        </Inline>
        {report.note ? (
          <Text variant="small" numberOfLines={3}>
            {report.note}
          </Text>
        ) : null}
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  corner: {
    position: "absolute",
    top: space.md,
    left: space.md,
    width: "56%",
    maxWidth: 320,
    pointerEvents: "none",
  },
  photo: { aspectRatio: 3 / 2, borderRadius: radius.button },
});
