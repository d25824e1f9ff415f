/** A suspended app has no socket, so a reader whose app has not taken a message gets a notice. */
import type { Message } from "@hgm/shared/schemas/chat";
import { eq } from "drizzle-orm";
import { inBackground, perServer, type Context } from "../../context";
import { threadMarks } from "../../db/schema/chat";
import { readersOf } from "../access/chat";
import { notify } from "../notices/notices";

/** Time for a running app to confirm a message. */
const CONFIRM_WITHIN_MS = 3000;

/** With the reader's last received number after it, this makes one notice of all that they missed. */
export const missedKeyPrefix = (threadId: string): string => `chat:${threadId}:`;

const timersOf = perServer((ctx) => {
  const timers = new Set<NodeJS.Timeout>();
  ctx.onStop(() => timers.forEach(clearTimeout));
  return timers;
});

async function tellThoseWhoMissed(ctx: Context, message: Message): Promise<void> {
  const { threadId, senderId, seq, recipientId } = message;
  const marks = await ctx.db.select().from(threadMarks).where(eq(threadMarks.threadId, threadId));
  const received = new Map(marks.map(({ userId, receivedSeq }) => [userId, receivedSeq]));
  const behind = new Map<number, string[]>();
  for (const userId of await readersOf(ctx, threadId, new Date(message.ts))) {
    const last = received.get(userId) ?? 0;
    if (userId !== senderId && last < seq) behind.set(last, [...(behind.get(last) ?? []), userId]);
  }
  for (const [last, userIds] of behind) {
    // No words and no name: a notice outlives the sender's account, and shows on a locked screen.
    await notify(ctx, userIds, {
      kind: recipientId ? "chat_direct" : "chat_team",
      key: missedKeyPrefix(threadId) + last,
      urgency: "quiet",
      title: "New messages",
      body: recipientId ? "Someone has written to you." : "There is news in the team chat.",
      params: { threadId },
    });
  }
}

/** Each thread's newest message that is still to be checked. */
const uncheckedOf = perServer(() => new Map<string, Message>());

/** Costs the delivery nothing, and of a burst only the first and the last are checked. */
export function noticeIfMissed({ server: ctx }: Context, message: Message): void {
  const [unchecked, timers] = [uncheckedOf(ctx), timersOf(ctx)];
  const { threadId } = message;
  const isWatched = unchecked.has(threadId);
  unchecked.set(threadId, message);
  if (isWatched) return;
  const timer = setTimeout(() => {
    const newest = unchecked.get(threadId) ?? message;
    timers.delete(timer);
    unchecked.delete(threadId);
    inBackground(ctx, "a notice of missed messages", tellThoseWhoMissed(ctx, message));
    if (newest !== message) noticeIfMissed(ctx, newest);
  }, CONFIRM_WITHIN_MS);
  timers.add(timer);
}
