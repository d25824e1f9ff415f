import type { Message } from "@hgm/shared/schemas/chat";
import { and, asc, count, eq, gt, sql } from "drizzle-orm";
import type { Context } from "../../context";
import { messages, threads } from "../../db/schema/chat";
import { readersOf } from "../access/chat";
import { readMessages, toMessage } from "./read-messages";

const BATCH = 2000;

export async function* messagesBy(ctx: Context, userId: string): AsyncGenerator<Message[]> {
  for (let after = 0; ;) {
    const where = and(eq(messages.senderId, userId), gt(messages.position, after));
    const rows = await readMessages(ctx, { where, orderBy: asc(messages.position), limit: BATCH });
    if (rows.length === 0) return;
    yield rows.map(toMessage);
    after = rows.at(-1)!.message.position;
  }
}

/** A deleted account's messages go with its row. This keeps the threads' counts true. */
export async function uncountMessagesBy(ctx: Context, userId: string): Promise<void> {
  const own = ctx.db
    .select({ threadId: messages.threadId, sent: count().as("sent") })
    .from(messages)
    .where(eq(messages.senderId, userId))
    .groupBy(messages.threadId)
    .as("own");
  await ctx.db
    .update(threads)
    .set({ messageCount: sql`${threads.messageCount} - ${own.sent}` })
    .from(own)
    .where(eq(threads.id, own.threadId));
}

export async function mayHear(ctx: Context, userId: string, audioKey: string): Promise<boolean> {
  const sentIn = await ctx.db
    .selectDistinct({ threadId: messages.threadId, ts: messages.ts })
    .from(messages)
    .where(eq(messages.audioKey, audioKey));
  const readers = await Promise.all(sentIn.map(({ threadId, ts }) => readersOf(ctx, threadId, ts)));
  return readers.flat().includes(userId);
}
