import { VOICE_NOTE_MAX_S } from "@hgm/shared/schemas/media";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useNow } from "../../hooks/use-now";
import { clockText } from "../../services/chat/wording";
import { toServerTime } from "../../services/clock";
import { space, target } from "../../theme/tokens";
import { Icon } from "../ui/Icon";
import { IconButton } from "../ui/IconButton";
import { Column, Inline } from "../ui/Layout";
import { ProgressBar } from "../ui/ProgressBar";
import { Text } from "../ui/Text";
import type { Grip } from "./RecordButton";
import type { Recorder } from "./use-recorder";

const WARN_FROM_S = VOICE_NOTE_MAX_S - 10;

/** Takes the text field's place while the microphone is on. */
export function RecordingBar({ recorder, grip }: { recorder: Recorder; grip: Grip }): ReactElement {
  const { t } = useTranslation("chat");
  const now = useNow(250);
  const { phase, startedAt } = recorder;
  const elapsedS = startedAt ? (now - toServerTime(startedAt)) / 1000 : 0;
  const seconds = Math.min(VOICE_NOTE_MAX_S, Math.max(0, elapsedS));
  const hints = { free: "voice.recording", held: "voice.slide", slid: "voice.release" } as const;

  return (
    <Inline grow testID="recording" style={{ minHeight: target.glove, paddingRight: space.sm }}>
      <IconButton
        icon="trash-outline"
        label={t("voice.discard")}
        testID="recording-discard"
        onPress={() => recorder.end("discard")}
      />
      <Column gap="xs" grow>
        <Inline justify="space-between">
          <Text variant="strong" testID="recording-time" style={{ fontVariant: ["tabular-nums"] }}>
            {clockText(Math.floor(seconds))}
          </Text>
          <Inline gap="hair" role="status" style={{ flexShrink: 1 }}>
            {grip === "held" && <Icon name="chevron-back" size={16} color="faint" />}
            <Text
              variant="small"
              color={grip === "slid" ? "red" : "faint"}
              style={{ flexShrink: 1 }}
            >
              {t(phase === "starting" ? "voice.starting" : hints[grip])}
            </Text>
          </Inline>
        </Inline>
        <ProgressBar
          value={seconds / VOICE_NOTE_MAX_S}
          label={t("voice.recording")}
          tone={seconds < WARN_FROM_S ? "green" : "amber"}
        />
      </Column>
    </Inline>
  );
}
