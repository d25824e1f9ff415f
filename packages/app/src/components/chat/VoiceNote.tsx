import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { togglePlayback, usePlayback } from "../../services/chat/player";
import { clockText } from "../../services/chat/wording";
import { makeStyles, useTheme } from "../../theme/theme";
import { radius, space, target } from "../../theme/tokens";
import { Icon } from "../ui/Icon";
import { Column, Inline } from "../ui/Layout";
import { Tappable } from "../ui/Tappable";
import { Text } from "../ui/Text";

interface VoiceNoteProps {
  noteId: string;
  durationS: number;
  findUri: () => Promise<string>;
}

export function VoiceNote({ noteId, durationS, findUri }: VoiceNoteProps): ReactElement {
  const { t } = useTranslation("chat");
  const styles = useStyles();
  const { colors } = useTheme();
  const playback = usePlayback(({ now }) => (now?.noteId === noteId ? now : undefined));
  const { state, atS = 0 } = playback ?? {};
  const isOn = state === "playing" || state === "loading";
  const played = Math.min(1, atS / (durationS || 1));
  const length = clockText(Math.max(1, durationS));

  return (
    <View testID="voice-note" style={styles.note}>
      <Inline gap="md">
        <Tappable
          aria-label={t(isOn ? "voice.pause" : "voice.play")}
          testID="voice-play"
          style={styles.button}
          onPress={() => togglePlayback(noteId, findUri)}
        >
          {state === "loading" ? (
            <ActivityIndicator aria-hidden color={colors.onAccent} />
          ) : (
            <Icon name={isOn ? "pause" : "play"} color="onAccent" />
          )}
        </Tappable>
        <Column gap="xs" grow>
          <View aria-hidden style={styles.track}>
            <View style={[styles.rail, styles.played, { flex: played }]} />
            <View style={styles.knob} />
            <View style={[styles.rail, { flex: 1 - played }]} />
          </View>
          <Text variant="small" color="secondary" testID="voice-time">
            {atS > 0 ? `${clockText(atS)} / ${length}` : length}
          </Text>
        </Column>
      </Inline>
      {state === "failed" && (
        <Text variant="small" color="secondary" role="alert">
          {t("voice.failed")}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  note: { width: 210, maxWidth: "100%", gap: space.xs, paddingTop: space.hair },
  track: { flexDirection: "row", alignItems: "center", paddingTop: space.sm },
  rail: { height: 3, borderRadius: radius.round, backgroundColor: colors.inputBorder },
  played: { backgroundColor: colors.green },
  knob: {
    width: space.md,
    height: space.md,
    borderRadius: radius.round,
    backgroundColor: colors.green,
  },
  button: {
    width: target.normal,
    height: target.normal,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    backgroundColor: colors.green,
  },
}));
