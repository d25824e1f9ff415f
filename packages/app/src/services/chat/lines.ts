import type { OutboxItem } from "@hgm/shared/outbox/item";
import type { QueuedMessage } from "@hgm/shared/outbox/message-kind";
import type { Message } from "@hgm/shared/schemas/chat";

/** One bubble in a thread: a stored message, or one that still waits in the outbox. */
export type Line = {
  id: string;
  own: boolean;
  /** The time that dates a new day, on its first line. */
  newDay?: string;
  firstUnread?: boolean;
  /** The first of a run by one sender, which carries their name. */
  opensRun: boolean;
} & (
  | { stored: Message; queued?: undefined }
  | { stored?: undefined; queued: OutboxItem<QueuedMessage> }
);

const dayOf = (time: string): string => new Date(time).toDateString();

/** Newest first, as an inverted list wants them. `readSeq` is from when the thread was opened. */
export function linesOf(
  messages: readonly Message[],
  queued: readonly OutboxItem<QueuedMessage>[],
  userId: string,
  readSeq: number,
): Line[] {
  const firstUnread = messages.find(({ seq, senderId }) => seq > readSeq && senderId !== userId);
  const lines = messages.map((stored, at): Line => {
    const before = messages[at - 1];
    const isNewDay = !before || dayOf(before.writtenAt) !== dayOf(stored.writtenAt);
    return {
      id: stored.id,
      stored,
      own: stored.senderId === userId,
      newDay: isNewDay ? stored.writtenAt : undefined,
      firstUnread: stored === firstUnread,
      opensRun: isNewDay || stored === firstUnread || before.senderId !== stored.senderId,
    };
  });
  // The socket may bring a message before the outbox has heard that it was stored.
  const storedIds = new Set(messages.map(({ id }) => id));
  for (const item of queued) {
    if (storedIds.has(item.payload.id)) continue;
    lines.push({ id: item.payload.id, queued: item, own: true, opensRun: !lines.at(-1)?.own });
  }
  return lines.reverse();
}
