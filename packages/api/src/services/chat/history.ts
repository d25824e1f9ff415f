import type { ChatPlace } from "@hgm/shared/chat/thread-id";
import type { HistoryPage, historyQuery, Message } from "@hgm/shared/schemas/chat";
import type { Page, PageQuery } from "@hgm/shared/schemas/common";
import { and, asc, desc, eq, gt, inArray, lt } from "drizzle-orm";
import type { z } from "zod";
import type { Context } from "../../context";
import { messages, threadMarks, threads } from "../../db/schema/chat";
import { badField } from "../../lib/refusal";
import { requireChatPlace, requireThread } from "../access/chat";
import { readMessages, toMessage } from "./read-messages";
import { inPlace, openTo } from "./threads";

/** Reads from the end of an index and counts nothing, so a thread's length does not matter. */
export async function threadHistory(
  ctx: Context,
  userId: string,
  threadId: string,
  { limit, cursor, after }: z.output<typeof historyQuery>,
): Promise<HistoryPage> {
  const readers = await requireThread(ctx, userId, threadId);
  const [thread] = await ctx.db.select().from(threads).where(eq(threads.id, threadId));
  const { lastSeq = 0, messageCount = 0 } = thread ?? {};
  // Only deletions leave gaps in the numbers, so the page lies above this. Without it, a planner
  // whose statistics are behind would sort the whole thread.
  const floor = Math.min(lastSeq, cursor ?? lastSeq) - (lastSeq - messageCount) - limit - 2;
  const [rows, marks] = await Promise.all([
    readMessages(ctx, {
      where: and(
        eq(messages.threadId, threadId),
        gt(messages.seq, Math.max(after, floor)),
        cursor === undefined ? undefined : lt(messages.seq, cursor),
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
    receipts: marks.filter((mark) => mark.userId !== userId && readers.includes(mark.userId)),
  };
}

/** The team's thread and the caller's own one-to-one threads, as one list. */
export async function messagesIn(
  ctx: Context,
  userId: string,
  place: ChatPlace,
  { limit, cursor = "0" }: PageQuery,
): Promise<Page<Message>> {
  await requireChatPlace(ctx, userId, place);
  if (!/^\d{0,15}$/.test(cursor)) throw badField("cursor", "Must be a nextCursor of this list");
  const own = await ctx.db
    .select({ id: threads.id, count: threads.messageCount })
    .from(threads)
    .where(and(inPlace(place), openTo(userId)));
  const rows = await readMessages(ctx, {
    where: and(
      inArray(
        messages.threadId,
        own.map((thread) => thread.id),
      ),
      gt(messages.position, Number(cursor)),
    ),
    orderBy: asc(messages.position),
    limit: limit + 1,
  });
  return {
    items: rows.slice(0, limit).map(toMessage),
    total: own.reduce((sum, thread) => sum + thread.count, 0),
    nextCursor: rows.length > limit ? String(rows[limit - 1]?.message.position) : undefined,
  };
}
