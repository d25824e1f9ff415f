import { parseThreadId } from "@hgm/shared/chat/thread-id";
import { type ThreadLog, unreadCount } from "@hgm/shared/chat/thread-log";
import dayjs from "dayjs";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { formatDay, formatTime } from "../../i18n/format";
import { ownThreadId } from "../../services/chat/routes";
import { previewOf } from "../../services/chat/wording";
import { logsIn, useChat } from "../../stores/chat";
import { useUser } from "../../stores/session";
import { makeStyles } from "../../theme/theme";
import { radius } from "../../theme/tokens";
import { Avatar } from "../ui/Avatar";
import { RowGroup } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { Column } from "../ui/Layout";
import { Row } from "../ui/Row";
import { Section } from "../ui/Section";
import { Text } from "../ui/Text";
import { UnreadCount } from "./UnreadCount";
import type { Conversation } from "./use-conversation";

interface ThreadListProps {
  conversation: Conversation;
  onChosen?: () => void;
}

/** The team, and then each companion: those last talked with first. */
export function ThreadList({ conversation, onChosen }: ThreadListProps): ReactElement {
  const { place, others = [] } = conversation;
  const { t } = useTranslation("chat");
  const styles = useStyles();
  const logs = useChat((chat) => chat.logs);

  const names = new Map(others.map((one) => [ownThreadId(place, one.userId), one.displayName]));
  // A thread outlives its other half's place in the party.
  for (const { threadId, messages } of logsIn(logs, place)) {
    const isLeftOver = parseThreadId(threadId)?.pair && !names.has(threadId) && messages.length > 0;
    if (isLeftOver) names.set(threadId, t("formerMember"));
  }
  const lastAt = (threadId: string): string => logs[threadId]?.messages.at(-1)?.ts ?? "";
  const direct = [...names].sort(
    ([a, aName], [b, bName]) => lastAt(b).localeCompare(lastAt(a)) || aName.localeCompare(bName),
  );

  const row = (threadId: string, name: string, leading: ReactElement): ReactElement => (
    <View key={threadId} style={threadId === conversation.threadId && styles.current}>
      <ThreadRow
        name={name}
        leading={leading}
        log={logs[threadId]}
        onPress={() => {
          onChosen?.();
          router.setParams({ thread: threadId });
        }}
      />
    </View>
  );

  return (
    <>
      <RowGroup>
        {row(
          ownThreadId(place),
          t("team"),
          <View style={styles.team}>
            <Icon name="people" color="onAccent" />
          </View>,
        )}
      </RowGroup>
      {direct.length > 0 && (
        <Section title={t("direct")}>
          <RowGroup>{direct.map(([id, name]) => row(id, name, <Avatar name={name} />))}</RowGroup>
        </Section>
      )}
    </>
  );
}

interface ThreadRowProps {
  name: string;
  leading: ReactElement;
  log?: ThreadLog;
  onPress: () => void;
}

function ThreadRow({ name, leading, log, onPress }: ThreadRowProps): ReactElement {
  const { t } = useTranslation("chat");
  const userId = useUser().id;
  const last = log?.messages.at(-1);
  const isToday = last && dayjs(last.writtenAt).isSame(dayjs(), "day");
  return (
    <Row
      title={name}
      leading={leading}
      testID="thread"
      onPress={onPress}
      trailing={
        log &&
        last && (
          <Column gap="xs" align="flex-end">
            <Text variant="caption" color="faint">
              {(isToday ? formatTime : formatDay)(last.writtenAt)}
            </Text>
            <UnreadCount count={unreadCount(log, userId)} />
          </Column>
        )
      }
    >
      {last && (
        <Text variant="small" color="faint" numberOfLines={1}>
          {last.senderId === userId ? t("you", { text: previewOf(last) }) : previewOf(last)}
        </Text>
      )}
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  current: { backgroundColor: colors.greenSoft },
  team: {
    width: 40,
    height: 40,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    backgroundColor: colors.green,
  },
}));
