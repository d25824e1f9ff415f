import type { ThreadLogs } from "@hgm/shared/chat/chat-sync";
import { type ChatPlace, parseThreadId } from "@hgm/shared/chat/thread-id";
import { emptyLog, type ThreadLog, unreadCount } from "@hgm/shared/chat/thread-log";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { useMemo } from "react";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { useUser } from "./session";

export const useChat = create<{ logs: ThreadLogs }>(() => ({ logs: {} }));

interface ChatAlerts {
  sound: boolean;
  vibrate: boolean;
}

/** Both are off until the hunter chooses otherwise: a beep can spoil a whole drive. */
export const useChatAlerts = create<ChatAlerts>()(
  persist((): ChatAlerts => ({ sound: false, vibrate: false }), {
    name: "device:chat-alerts",
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function useThreadLog(threadId: string): ThreadLog {
  const log = useChat(({ logs }) => logs[threadId]);
  return useMemo(() => log ?? emptyLog(threadId), [log, threadId]);
}

export function logsIn(logs: ThreadLogs, place: ChatPlace): ThreadLog[] {
  return Object.values(logs).filter((log) => parseThreadId(log.threadId)?.place.id === place.id);
}

/** Over all of a hunt's or a ground's threads. */
export function useUnread(place: ChatPlace, exceptThreadId?: string): number {
  const userId = useUser().id;
  return useChat(({ logs }) =>
    logsIn(logs, place)
      .filter((log) => log.threadId !== exceptThreadId)
      .reduce((sum, log) => sum + unreadCount(log, userId), 0),
  );
}
