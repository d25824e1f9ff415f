import dayjs from "dayjs";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { formatDay } from "../../i18n/format";
import { pointHref } from "../../services/chat/routes";
import { cachedVoice } from "../../services/chat/voice-cache";
import { textOf } from "../../services/chat/wording";
import { keptFiles } from "../../services/outbox/kept-files";
import { holdUpText } from "../../services/outbox/wording";
import { setCorrection } from "../../stores/chat-drafts";
import { makeStyles } from "../../theme/theme";
import { radius, space } from "../../theme/tokens";
import { QueueActions } from "../outbox/QueueActions";
import { Avatar } from "../ui/Avatar";
import { Inline } from "../ui/Layout";
import { Text } from "../ui/Text";
import { MessageStatus, type MessageStatusProps } from "./MessageStatus";
import { PointLink } from "./PointLink";
import { VoiceNote } from "./VoiceNote";

const AVATAR_PX = 32;

export function MessageLine(props: MessageStatusProps): ReactElement {
  const { line, conversation } = props;
  const { stored, queued, own, opensRun, newDay } = line;
  const { t } = useTranslation("chat");
  const styles = useStyles();
  const words = stored ?? queued.payload;
  const { point } = words;
  const text = textOf(words);
  const sender = !own && !conversation.peerId ? stored?.senderName : undefined;
  const holdUp = queued && holdUpText(queued);

  async function findVoice(): Promise<string> {
    if (stored?.audioKey) return cachedVoice(stored.audioKey);
    const uri = await keptFiles.uriOf(queued?.files.audio?.ref ?? "");
    if (!uri) throw new Error("The recording is gone");
    return uri;
  }

  function dayName(time: string): string {
    const daysAgo = dayjs().startOf("day").diff(dayjs(time).startOf("day"), "day");
    return daysAgo === 0 ? t("today") : daysAgo === 1 ? t("yesterday") : formatDay(time);
  }

  return (
    <View style={[styles.line, opensRun && styles.newRun]}>
      {newDay && (
        <Text variant="label" center style={styles.heading}>
          {dayName(newDay)}
        </Text>
      )}
      {line.firstUnread && (
        <Inline style={styles.heading} testID="new-messages">
          <View style={styles.rule} />
          <Text variant="caption" color="green">
            {t("newMessages")}
          </Text>
          <View style={styles.rule} />
        </Inline>
      )}
      <Inline align="flex-start" justify={own ? "flex-end" : "flex-start"}>
        {sender !== undefined && (
          <View style={styles.avatar}>{opensRun && <Avatar name={sender} size={AVATAR_PX} />}</View>
        )}
        <View
          testID="message"
          style={[
            styles.bubble,
            own && styles.own,
            opensRun && (own ? styles.ownTail : styles.tail),
            queued && (queued.refusal ? styles.refused : styles.pending),
          ]}
        >
          {sender && opensRun ? (
            <Text variant="small" color="green" style={styles.sender}>
              {sender}
            </Text>
          ) : null}
          {words.kind === "voice" && (
            <VoiceNote noteId={line.id} durationS={words.durationS ?? 0} findUri={findVoice} />
          )}
          {point && (
            <PointLink
              point={point}
              onPress={() => router.push(pointHref(conversation.threadId, point))}
            />
          )}
          {text ? (
            <Text selectable testID="message-text">
              {text}
            </Text>
          ) : null}
          <MessageStatus {...props} />
          {holdUp && (
            <Text variant="small" color={queued.refusal ? "red" : "amber"} testID="message-reason">
              {holdUp}
            </Text>
          )}
        </View>
      </Inline>
      {queued?.refusal && (
        <QueueActions
          item={queued}
          onEdit={
            words.kind === "text" ? () => setCorrection({ itemId: queued.id, text }) : undefined
          }
        />
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  line: { gap: space.xs, paddingTop: space.xs },
  newRun: { paddingTop: space.md },
  heading: { paddingBottom: space.sm },
  rule: { flex: 1, height: 1, backgroundColor: colors.green },
  avatar: { width: AVATAR_PX },
  bubble: {
    maxWidth: "82%",
    flexShrink: 1,
    gap: space.hair,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: colors.muted,
    borderRadius: radius.sheet,
    backgroundColor: colors.muted,
  },
  tail: { borderTopLeftRadius: space.xs },
  own: { borderColor: colors.green, backgroundColor: colors.greenSoft },
  ownTail: { borderTopRightRadius: space.xs },
  pending: { borderStyle: "dashed", borderColor: colors.amber, backgroundColor: colors.page },
  refused: { borderColor: colors.red, backgroundColor: colors.redSoft },
  sender: { fontWeight: "700" },
}));
