import { postMessage } from "../api/chat";
import type { Message, MessageInput } from "../schemas/chat";
import type { OutboxKind } from "./item";

export type QueuedMessage = MessageInput & { threadId: string; writtenAt: string };

/** `onStored` hears of a message before it leaves the queue, so it is never off the screen. */
export function messageKind(onStored?: (message: Message) => void): OutboxKind<QueuedMessage> {
  return {
    name: "message",
    // Text waits for a voice note said before it in the same thread.
    subject: (message) => message.threadId,
    async send({ threadId: _threadId, ...message }, { api, fileKeys }) {
      const stored = await api.call(postMessage, {
        body: { ...message, audioKey: fileKeys.audio },
      });
      onStored?.(stored);
    },
  };
}
