import type { ChatPlace } from "@hgm/shared/chat/thread-id";
import type { HistoryPage, historyQuery, Message } from "@hgm/shared/schemas/chat";
import type { Page, PageQuery } from "@hgm/shared/schemas/common";
import { and, asc, desc, eq, gt, count, inArray, lt, lte, max, type SQL } from "drizzle-orm";
import type { z } from "zod";
import type { Context } from "../../context";
import { messages, threadMarks, threads } from "../../db/schema/chat";
import { badField } from "../../lib/refusal";
import { readsUntil, requireChatPlace, requireThread } from "../access/chat";
import { readMessages, toMessage } from "./read-messages";
import { inPlace, openTo } from "./threads";

const sentBy = (until?: Date): SQL | undefined => until && lte(messages.ts, until);

/** A thread's last number and its count of messages, now or as they were at `until`. */
async function extentOf(
  { db }: Context,
  threadId: string,
  until?: Date,
): Promise<{ lastSeq: number; messageCount: number }> {
  const [extent] = await (until
    ? db
        .select({ lastSeq: max(messages.seq), messageCount: count() })
        .from(messages)
        .where(and(eq(messages.threadId, threadId), sentBy(until)))
    : db.select().from(threads).where(eq(threads.id, threadId)));
  return { lastSeq: extent?.lastSeq ?? 0, messageCount: extent?.messageCount ?? 0 };
}

/** Reads from the end of an index and counts nothing, so a thread's length does not matter. */
export async function threadHistory(
  ctx: Context,
  userId: string,
  threadId: string,
  { limit, cursor, after }: z.output<typeof historyQuery>,
): Promise<HistoryPage> {
  const circle = await requireThread(ctx, userId, threadId);
  const until = readsUntil(circle, userId);
  const { lastSeq, messageCount } = await extentOf(ctx, threadId, until);
  // Only deletions leave gaps in the numbers, so the page lies above this. Without it, a planner
  // whose statistics are behind would sort the whole thread.
  const floor = Math.min(lastSeq, cursor ?? lastSeq) - (lastSeq - messageCount) - limit - 2;
  const [rows, marks] = await Promise.all([
    readMessages(ctx, {
      where: and(
        eq(messages.threadId, threadId),
        gt(messages.seq, Math.max(after, floor)),
        cursor === undefined ? undefined : lt(messages.seq, cursor),
        sentBy(until),
      ),
      orderBy: desc(messages.seq),
      limit: limit + 1,
    }),
    ctx.db
      .select({ userId: threadMarks.userId, receivedSeq: threadMarks.receivedSeq })
      .from(threadMarks)
      .where(eq(threadMarks.threadId, threadId)),
  ]);
  const items = rows.slice(0, limit).reverse().map(toMessage);
  return {
    items,
    total: messageCount,
    nextCursor: rows.length > limit ? String(items[0]?.seq) : undefined,
    receipts: marks.filter(
      (mark) => mark.userId !== userId && circle.userIds.includes(mark.userId),
    ),
  };
}

/** The team's thread and the caller's own one-to-one threads, as one list. */
export async function messagesIn(
  ctx: Context,
  userId: string,
  place: ChatPlace,
  { limit, cursor = "0" }: PageQuery,
): Promise<Page<Message>> {
  const until = readsUntil(await requireChatPlace(ctx, userId, place), userId);
  if (!/^\d{0,15}$/.test(cursor)) throw badField("cursor", "Must be a nextCursor of this list");
  const own = await ctx.db
    .select({ id: threads.id, count: threads.messageCount })
    .from(threads)
    .where(and(inPlace(place), openTo(userId)));
  const threadIds = own.map((thread) => thread.id);
  const readable = and(inArray(messages.threadId, threadIds), sentBy(until));
  const rows = await readMessages(ctx, {
    where: and(readable, gt(messages.position, Number(cursor))),
    orderBy: asc(messages.position),
    limit: limit + 1,
  });
  return {
    items: rows.slice(0, limit).map(toMessage),
    total: until
      ? await ctx.db.$count(messages, readable)
      : own.reduce((sum, thread) => sum + thread.count, 0),
    nextCursor: rows.length > limit ? String(rows[limit - 1]?.message.position) : undefined,
  };
}
