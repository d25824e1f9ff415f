import type { ChatPlace } from "@hgm/shared/chat/thread-id";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ownThreadId, threadHref } from "../../services/chat/routes";
import { previewOf } from "../../services/chat/wording";
import { useChat, useUnread } from "../../stores/chat";
import { RowGroup } from "../ui/Card";
import { Row } from "../ui/Row";
import { Text } from "../ui/Text";
import { UnreadCount } from "./UnreadCount";

/** The way into a ground's or a hunt's chat, with the team's last word. */
export function ChatCard({ place }: { place: ChatPlace }): ReactElement {
  const { t } = useTranslation("chat");
  const threadId = ownThreadId(place);
  const last = useChat(({ logs }) => logs[threadId]?.messages.at(-1));
  const unread = useUnread(place);
  return (
    <RowGroup>
      <Row
        icon="chatbubbles-outline"
        title={t("title")}
        testID="open-chat"
        trailing={<UnreadCount count={unread} />}
        onPress={() => router.push(threadHref(threadId))}
      >
        <Text variant="small" color="faint" numberOfLines={1}>
          {last ? `${last.senderName}: ${previewOf(last)}` : t("linkHint")}
        </Text>
      </Row>
    </RowGroup>
  );
}
