import { ChatSync, type ThreadLogs } from "@hgm/shared/chat/chat-sync";
import { trimmed } from "@hgm/shared/chat/thread-log";
import { messageEvent, readEvent, receiptEvent } from "@hgm/shared/realtime/chat";
import { create } from "zustand";
import { useChat } from "../../stores/chat";
import { api } from "../api";
import { link } from "../link/link";
import { CACHE_PREFIX, queryStorage } from "../query-storage";
import { announce } from "./announce";
import { cachedVoice } from "./voice-cache";

/** Kept with the cached replies, so that it stays within their budget and goes at sign-out. */
const STORAGE_KEY = `${CACHE_PREFIX}-chat`;
const KEPT_THREADS = 12;
const KEPT_MESSAGES = 40;
const SAVE_DELAY_MS = 1000;

/** Unset while no one is signed in, in a background task, and while the kept threads are read. */
export const useChatSync = create<{ sync?: ChatSync }>(() => ({}));

function save(logs: ThreadLogs): void {
  const newest = (threadId: string): string => logs[threadId]?.messages.at(-1)?.ts ?? "";
  const kept = Object.values(logs)
    .sort((a, b) => newest(b.threadId).localeCompare(newest(a.threadId)))
    .slice(0, KEPT_THREADS)
    .map((log) => [log.threadId, trimmed(log, KEPT_MESSAGES)]);
  // Losing the copy costs only a fetch.
  queryStorage.setItem(STORAGE_KEY, JSON.stringify(Object.fromEntries(kept))).catch(() => {});
}

async function restore(): Promise<ThreadLogs> {
  return JSON.parse((await queryStorage.getItem(STORAGE_KEY)) ?? "{}") as ThreadLogs;
}

/** Follows the user's threads until the returned function is called. */
export function startChat(userId: string): () => void {
  let saving: ReturnType<typeof setTimeout> | undefined;

  function begin(logs: ThreadLogs): () => void {
    const sync = new ChatSync({
      api,
      userId,
      logs,
      onChange(logs) {
        useChat.setState({ logs });
        saving ??= setTimeout(() => {
          saving = undefined;
          save(sync.logs);
        }, SAVE_DELAY_MS);
      },
      onNews(message) {
        announce();
        // Fetched while there is coverage, since it may be played where there is none.
        if (message.audioKey) cachedVoice(message.audioKey).catch(() => {});
      },
    });
    const listeners = [
      link.on(messageEvent, (message) => sync.takeMessage(message)),
      link.on(receiptEvent, ({ threadId, ...receipt }) => sync.takeReceipt(threadId, receipt)),
      link.on(readEvent, ({ threadId, readSeq }) => sync.markRead(threadId, readSeq)),
    ];
    useChat.setState({ logs });
    useChatSync.setState({ sync });
    return () => {
      for (const stopListening of listeners) stopListening();
      sync.stop();
      clearTimeout(saving);
      useChatSync.setState({ sync: undefined });
      useChat.setState({ logs: {} });
    };
  }

  let end: (() => void) | undefined;
  let ended = false;
  void restore()
    .catch(() => ({}))
    .then((logs) => (end = ended ? undefined : begin(logs)));
  return () => {
    ended = true;
    end?.();
  };
}
