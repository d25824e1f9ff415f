import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../ui/EmptyState";
import { Screen } from "../ui/Screen";
import { type Conversation, useConversation } from "./use-conversation";

/** Draws a screen for the thread in the address, or says why there is none. */
export function ConversationRoute(props: {
  children: (conversation: Conversation) => ReactElement;
}): ReactElement {
  const { t } = useTranslation("chat");
  const { thread } = useLocalSearchParams<{ thread: string }>();
  const conversation = useConversation(thread);
  if (conversation) return props.children(conversation);
  return (
    <Screen title={t("title")}>
      <EmptyState
        testID="chat-closed"
        icon="lock-closed-outline"
        title={t("closed.title")}
        message={t("closed.message")}
      />
    </Screen>
  );
}
