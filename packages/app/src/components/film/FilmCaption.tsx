import { tallyOf } from "@hgm/shared/rules/reports";
import type { Report } from "@hgm/shared/schemas/reports";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useStore } from "zustand";
import { formatTime } from "../../i18n/format";
import type { Player } from "../../services/diary/player";
import { animalsText, verdictText } from "../../services/reports/wording";
import { useWide } from "../../theme/theme";
import { radius, space } from "../../theme/tokens";
import { MediaImage } from "../media/MediaImage";
import { ReportMark } from "../reports/ReportRow";
import { Card } from "../ui/Card";
import { Column, Inline } from "../ui/Layout";
import { Text } from "../ui/Text";

/** The map keeps this much room free at its top, so that a caption covers nobody. */
export const CAPTION_ROOM = { top: 130 };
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
  const wide = useWide();
  const happened = report ? Date.parse(report.ts) : -Infinity;
  const isRecent = useStore(
    player.store,
    ({ time, speed }) => time - happened <= LINGER_MS * speed,
  );
  if (!report || !isRecent) return null;
  return (
    <Animated.View key={report.id} entering={FadeIn} aria-live="polite" style={styles.corner}>
      <Card floating testID="film-caption">
        <Inline gap="md">
          {report.photoKey ? (
            <MediaImage
              mediaKey={report.photoKey}
              label={animalsText(report)}
              testID="film-photo"
              style={[styles.photo, wide && styles.widePhoto]}
            />
          ) : (
            <ReportMark tally={tallyOf(report)} />
          )}
          <Column gap="hair" grow>
            <Text variant="heading">{animalsText(report)}</Text>
            <Text variant="small" color="faint">
              {[verdictText(report), formatTime(report.ts), report.userName]
                .filter(Boolean)
                .join(" · ")}
            </Text>
            {report.note ? (
              <Text variant="small" numberOfLines={2}>
                {report.note}
              </Text>
            ) : null}
          </Column>
        </Inline>
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  corner: {
    position: "absolute",
    top: space.md,
    left: space.md,
    right: space.md,
    maxWidth: 460,
    pointerEvents: "none",
  },
  photo: { width: 136, height: 102, borderRadius: radius.button },
  widePhoto: { width: 200, height: 150 },
});
