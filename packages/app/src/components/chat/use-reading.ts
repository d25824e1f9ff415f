import { newestSeq, type ThreadLog } from "@hgm/shared/chat/thread-log";
import { useIsFocused } from "expo-router";
import { useEffect, useState, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { useChatSync } from "../../services/chat/sync";

function watchAppState(onChange: () => void): () => void {
  const watch = AppState.addEventListener("change", onChange);
  return () => watch.remove();
}

/**
 * Loads a thread, and marks it read while its end is really before the user's eyes. Returns the
 * `seq` after which to draw the "new messages" line.
 */
export function useReading(log: ThreadLog, atNewest: boolean): number {
  const { threadId, readSeq, syncedSeq } = log;
  const sync = useChatSync((state) => state.sync);
  const focused = useIsFocused();
  const active = useSyncExternalStore(watchAppState, () => AppState.currentState !== "background");
  const [unreadAfter] = useState(readSeq < newestSeq(log) ? readSeq : Infinity);

  useEffect(() => sync?.view(threadId), [sync, threadId]);

  useEffect(() => {
    if (focused && active && atNewest) sync?.markRead(threadId, syncedSeq);
  }, [sync, threadId, syncedSeq, focused, active, atNewest]);

  return unreadAfter;
}
