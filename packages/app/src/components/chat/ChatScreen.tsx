import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useChatAlerts, useUnread } from "../../stores/chat";
import { useWide } from "../../theme/theme";
import { space } from "../../theme/tokens";
import { IconButton } from "../ui/IconButton";
import { Screen } from "../ui/Screen";
import { Sheet } from "../ui/Sheet";
import { WithSidePanel } from "../ui/SidePanel";
import { AlertSettings } from "./AlertSettings";
import { Composer } from "./Composer";
import { ConversationRoute } from "./ConversationRoute";
import { MessageList } from "./MessageList";
import { ThreadList } from "./ThreadList";
import { UnreadCount } from "./UnreadCount";
import type { Conversation } from "./use-conversation";

export function ChatScreen(): ReactElement {
  return (
    <ConversationRoute>{(conversation) => <Chat conversation={conversation} />}</ConversationRoute>
  );
}

function Chat({ conversation }: { conversation: Conversation }): ReactElement {
  const { threadId, place, placeName, peerId, others, audience, home } = conversation;
  const { t } = useTranslation("chat");
  const wide = useWide();
  const [sheet, setSheet] = useState<"threads" | "alerts">();
  const { sound, vibrate } = useChatAlerts();
  const unreadElsewhere = useUnread(place, threadId);
  const peerName = audience[0]?.displayName ?? t(others ? "formerMember" : "direct");
  const close = (): void => setSheet(undefined);

  return (
    <Screen
      fill
      banners={place.type === "hunt" ? "warnings" : "all"}
      testID="chat"
      title={peerId ? peerName : t("team")}
      subtitle={placeName}
      back={home}
      actions={
        <>
          <IconButton
            icon={sound || vibrate ? "notifications-outline" : "notifications-off-outline"}
            label={
              sound || vibrate ? t("alerts.title") : `${t("alerts.title")}: ${t("alerts.silent")}`
            }
            testID="chat-alerts"
            onPress={() => setSheet("alerts")}
          />
          {!wide && (
            <View>
              <IconButton
                icon="people-outline"
                label={`${t("threads")}, ${t("unread", { count: unreadElsewhere })}`}
                testID="chat-threads"
                onPress={() => setSheet("threads")}
              />
              <UnreadCount
                count={unreadElsewhere}
                style={{ position: "absolute", top: space.hair, right: 0 }}
              />
            </View>
          )}
        </>
      }
    >
      <WithSidePanel panel={<ThreadList conversation={conversation} />}>
        <View key={threadId} style={{ flex: 1 }}>
          <MessageList conversation={conversation} />
          <Composer conversation={conversation} />
        </View>
      </WithSidePanel>
      <Sheet open={sheet === "threads"} title={t("threads")} onClose={close}>
        <ThreadList conversation={conversation} onChosen={close} />
      </Sheet>
      <Sheet open={sheet === "alerts"} title={t("alerts.title")} onClose={close}>
        <AlertSettings />
      </Sheet>
    </Screen>
  );
}
