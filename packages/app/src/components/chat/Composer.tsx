import { MESSAGE_MAX_CHARS } from "@hgm/shared/schemas/chat";
import { VOICE_NOTE_MAX_S } from "@hgm/shared/schemas/media";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { formatNumber } from "../../i18n/format";
import { stopPlayback } from "../../services/chat/player";
import { pointHref } from "../../services/chat/routes";
import { setCorrection, setVoiceDraft } from "../../stores/chat-drafts";
import { makeStyles } from "../../theme/theme";
import { space, target } from "../../theme/tokens";
import { Banner } from "../ui/Banner";
import { IconButton } from "../ui/IconButton";
import { Column, Inline } from "../ui/Layout";
import { ErrorBanner } from "../ui/Loaded";
import { page } from "../ui/Screen";
import { Text } from "../ui/Text";
import { MessageField } from "./MessageField";
import { PhraseBar } from "./PhraseBar";
import { type Grip, RecordButton } from "./RecordButton";
import { RecordingBar } from "./RecordingBar";
import { SendButton } from "./SendButton";
import { useComposer } from "./use-composer";
import type { Conversation } from "./use-conversation";
import { VoiceNote } from "./VoiceNote";

const COUNT_FROM = MESSAGE_MAX_CHARS - 100;

export function Composer({ conversation }: { conversation: Conversation }): ReactElement {
  const { threadId, place } = conversation;
  const { t } = useTranslation(["chat", "hunts"]);
  const styles = useStyles();
  const [grip, setGrip] = useState<Grip>("free");
  const composing = useComposer(threadId);
  const { text, length, tooLong, correcting, voice, recorder } = composing;
  const recording = recorder.phase !== "idle";
  const counts = { length: formatNumber(length), limit: formatNumber(MESSAGE_MAX_CHARS) };

  if (conversation.readOnly) {
    return (
      <View style={[page.column, styles.column]}>
        <Banner message={t("hunts:errors.read_only")} testID="chat-read-only" />
      </View>
    );
  }
  return (
    <View style={styles.composer}>
      <View style={[page.column, styles.column]}>
        <ErrorBanner error={composing.problem} testID="chat-error" />
        {correcting && (
          <Banner message={t("composer.editing")} onDismiss={() => setCorrection(undefined)} />
        )}
        {voice?.atLimit && (
          <Banner tone="amber" message={t("voice.limit", { limit: VOICE_NOTE_MAX_S })} />
        )}
        {length >= COUNT_FROM && (
          <Text
            variant="small"
            color={tooLong ? "red" : "faint"}
            role={tooLong ? "alert" : undefined}
            testID="chat-length"
          >
            {t(tooLong ? "composer.tooLong" : "composer.length", counts)}
          </Text>
        )}
        {place.type === "hunt" && !text && !voice && <PhraseBar onSay={composing.sendPhrase} />}

        <Inline align="flex-end" gap="xs">
          {recording ? (
            <RecordingBar recorder={recorder} grip={grip} />
          ) : voice ? (
            <Inline grow testID="voice-draft">
              <IconButton
                icon="trash-outline"
                label={t("voice.discard")}
                onPress={() => {
                  stopPlayback();
                  setVoiceDraft(threadId, undefined);
                }}
              />
              <Column grow>
                <VoiceNote
                  noteId={voice.uri}
                  durationS={voice.durationS}
                  findUri={async () => voice.uri}
                />
              </Column>
            </Inline>
          ) : (
            <Inline grow gap="xs" align="flex-end" style={styles.writing}>
              <IconButton
                icon="location-outline"
                label={t("point.share")}
                testID="chat-point"
                style={styles.tall}
                onPress={() => router.push(pointHref(threadId))}
              />
              <MessageField
                value={text}
                wrong={tooLong}
                onChange={composing.write}
                onSend={composing.sendText}
              />
            </Inline>
          )}
          {!recording && (voice || length > 0 || correcting) ? (
            <SendButton
              icon="arrow-up"
              label={t("composer.send")}
              disabled={!voice && (tooLong || length === 0)}
              testID="chat-send"
              onPress={() => (voice ? composing.sendVoice(voice) : composing.sendText())}
            />
          ) : (
            <RecordButton recorder={recorder} grip={grip} onGrip={setGrip} />
          )}
        </Inline>
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  composer: { borderTopWidth: 1, borderTopColor: colors.divider },
  column: { flexGrow: 0, gap: space.sm, padding: space.sm },
  writing: { paddingRight: space.xs },
  tall: { height: target.glove },
}));
