import { unreadCount } from "@hgm/shared/chat/thread-log";
import type { Message } from "@hgm/shared/schemas/chat";
import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useEffect, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { type Line, linesOf } from "../../services/chat/lines";
import { stopPlayback } from "../../services/chat/player";
import { useChatSync } from "../../services/chat/sync";
import { chatMessageKind } from "../../services/outbox/kinds/chat";
import { useThreadLog } from "../../stores/chat";
import { useConnection } from "../../stores/connection";
import { useQueued } from "../../stores/outbox";
import { useUser } from "../../stores/session";
import { space } from "../../theme/tokens";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { Column } from "../ui/Layout";
import { ErrorBanner, LoadingState } from "../ui/Loaded";
import { RoundButton } from "../ui/RoundButton";
import { page } from "../ui/Screen";
import { MessageLine } from "./MessageLine";
import { ReceiptSheet } from "./ReceiptSheet";
import type { Conversation } from "./use-conversation";
import { useReading } from "./use-reading";

/** Scrolled back further than this, new messages wait to be read. */
const NEAR_NEWEST_PX = 120;
const KEEP_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: NEAR_NEWEST_PX };

export function MessageList({ conversation }: { conversation: Conversation }): ReactElement {
  const { threadId, peerId, audience } = conversation;
  const { t } = useTranslation("chat");
  const userId = useUser().id;
  const list = useRef<FlatList<Line>>(null);
  const log = useThreadLog(threadId);
  const offline = useConnection(({ state }) => state === "offline");
  const [atNewest, setAtNewest] = useState(true);
  const [inspected, setInspected] = useState<Message>();
  const unreadAfter = useReading(log, atNewest);
  const older = useMutation({
    mutationFn: async () => useChatSync.getState().sync?.loadOlder(threadId),
  });

  const allQueued = useQueued(chatMessageKind);
  const queued = useMemo(
    () => allQueued.filter((item) => item.payload.threadId === threadId),
    [allQueued, threadId],
  );
  const lines = useMemo(
    () => linesOf(log.messages, queued, userId, unreadAfter),
    [log.messages, queued, userId, unreadAfter],
  );

  const toNewest = (): void => list.current?.scrollToOffset({ offset: 0, animated: false });
  const justWritten = queued.at(-1)?.id;
  useEffect(() => {
    if (justWritten) toNewest();
  }, [justWritten]);
  useEffect(() => stopPlayback, []);

  if (lines.length === 0) {
    if (!log.loaded && !log.failing && !offline) return <LoadingState />;
    const about = peerId
      ? t("empty.direct", { name: audience[0]?.displayName ?? "…" })
      : t("empty.team");
    return (
      <Column grow style={styles.empty}>
        <EmptyState
          testID="chat-empty"
          icon={log.loaded ? "chatbubbles-outline" : "cloud-offline-outline"}
          title={t(log.loaded ? "empty.title" : "empty.offlineTitle")}
          message={log.loaded ? about : t("empty.offline")}
        />
      </Column>
    );
  }

  return (
    <View style={styles.fill}>
      <FlatList
        ref={list}
        inverted
        tabIndex={0}
        testID="messages"
        data={lines}
        extraData={log.receipts}
        keyExtractor={(line) => line.id}
        renderItem={({ item }) => (
          <MessageLine
            line={item}
            conversation={conversation}
            receipts={item.own ? log.receipts : undefined}
            onInspect={setInspected}
          />
        )}
        initialNumToRender={15}
        windowSize={9}
        maintainVisibleContentPosition={KEEP_PLACE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={[page.column, styles.content]}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => setAtNewest(nativeEvent.contentOffset.y < NEAR_NEWEST_PX)}
        onEndReachedThreshold={1}
        onEndReached={() => log.hasOlder && !older.isPending && !older.isError && older.mutate()}
        ListFooterComponent={
          log.hasOlder ? (
            <Column gap="sm">
              <ErrorBanner error={older.error} />
              <Button
                variant="ghost"
                label={t("older")}
                busy={older.isPending}
                testID="chat-older"
                onPress={() => older.mutate()}
              />
            </Column>
          ) : null
        }
      />
      {!atNewest && (
        <RoundButton
          icon="arrow-down"
          label={t("toNewest")}
          count={unreadCount(log, userId)}
          testID="chat-newest"
          style={styles.toNewest}
          onPress={toNewest}
        />
      )}
      {inspected && (
        <ReceiptSheet
          message={inspected}
          audience={audience}
          receipts={log.receipts}
          onClose={() => setInspected(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  empty: { overflow: "hidden" },
  content: { gap: 0, paddingHorizontal: space.md, paddingVertical: space.sm },
  toNewest: { position: "absolute", right: space.lg, bottom: space.md },
});
