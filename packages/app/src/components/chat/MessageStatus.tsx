import { hasReceived, type ThreadLog } from "@hgm/shared/chat/thread-log";
import type { Message } from "@hgm/shared/schemas/chat";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { formatDuration, formatTime } from "../../i18n/format";
import type { Line } from "../../services/chat/lines";
import type { Colors } from "../../theme/colors";
import { space } from "../../theme/tokens";
import { Icon, type IconName } from "../ui/Icon";
import { Inline } from "../ui/Layout";
import { Tappable } from "../ui/Tappable";
import { Text } from "../ui/Text";
import type { Conversation } from "./use-conversation";

/** "Game coming your way" from longer ago than this must not be read as news. */
const LATE_AFTER_MS = 2 * 60_000;

export interface MessageStatusProps {
  line: Line;
  conversation: Conversation;
  receipts?: ThreadLog["receipts"];
  onInspect: (message: Message) => void;
}

interface Status {
  label: string;
  icon: IconName;
  color: keyof Colors;
}

/** When a message was written, and how far it has got. */
export function MessageStatus(props: MessageStatusProps): ReactElement {
  const { line, conversation, receipts = {}, onInspect } = props;
  const { stored, queued, own } = line;
  const { t } = useTranslation(["chat", "common"]);

  function statusOf(): Status | undefined {
    if (queued?.refusal) return { label: t("outbox.refused"), icon: "alert-circle", color: "red" };
    if (queued) return { label: t("common:pending"), icon: "time-outline", color: "amber" };
    if (!own) {
      const delayMs = Date.parse(stored.ts) - Date.parse(stored.writtenAt);
      if (delayMs < LATE_AFTER_MS) return undefined;
      const label = t("status.late", { delay: formatDuration(delayMs) });
      return { label, icon: "time-outline", color: "secondary" };
    }
    const all = conversation.audience.length;
    const got = conversation.audience.filter((one) =>
      hasReceived(receipts, one.userId, stored),
    ).length;
    if (got === 0) return { label: t("status.sent"), icon: "checkmark", color: "faint" };
    if (got < all) {
      return { label: t("status.receivedBy", { got, all }), icon: "checkmark", color: "faint" };
    }
    const label = t(all === 1 ? "status.received" : "status.receivedByAll");
    return { label, icon: "checkmark-done", color: "green" };
  }

  const status = statusOf();
  const content = (
    <Inline gap="xs" justify="flex-end" wrap testID="message-status">
      <Text variant="caption" color="faint" style={styles.plain}>
        {formatTime((stored ?? queued.payload).writtenAt)}
      </Text>
      {status && <Icon name={status.icon} size={14} color={status.color} />}
      {status && (
        <Text variant="caption" color={status.color} style={styles.label}>
          {status.label}
        </Text>
      )}
    </Inline>
  );
  if (!stored || !own || conversation.audience.length < 2) return content;
  return (
    <Tappable onPress={() => onInspect(stored)} style={styles.reach}>
      {content}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  plain: { fontWeight: "400" },
  label: { flexShrink: 1 },
  // Large enough for a thumb, without making the bubble taller.
  reach: {
    alignSelf: "flex-end",
    maxWidth: "100%",
    paddingVertical: space.lg - space.hair,
    marginVertical: space.hair - space.lg,
  },
});
