import { parseThreadId } from "@hgm/shared/chat/thread-id";
import type { Message } from "@hgm/shared/schemas/chat";
import { eq, type SQL } from "drizzle-orm";
import type { Context } from "../../context";
import { users } from "../../db/schema/accounts";
import { messages, threads } from "../../db/schema/chat";

export interface MessageRow {
  message: typeof messages.$inferSelect;
  senderName: string;
  groundId: string;
}

export function toMessage({ message, senderName, groundId }: MessageRow): Message {
  const { position: _position, ts, writtenAt, ...fields } = message;
  const address = parseThreadId(message.threadId);
  return {
    ...fields,
    senderName,
    groundId,
    huntId: address?.place.type === "hunt" ? address.place.id : null,
    recipientId: address?.pair?.find((userId) => userId !== message.senderId) ?? null,
    ts: ts.toISOString(),
    writtenAt: writtenAt.toISOString(),
  };
}

export function readMessages(
  ctx: Context,
  { where, orderBy, limit }: { where: SQL | undefined; orderBy?: SQL; limit?: number },
): Promise<MessageRow[]> {
  const query = ctx.db
    .select({ message: messages, senderName: users.displayName, groundId: threads.groundId })
    .from(messages)
    .innerJoin(users, eq(users.id, messages.senderId))
    .innerJoin(threads, eq(threads.id, messages.threadId))
    .where(where)
    .orderBy(...(orderBy ? [orderBy] : []));
  return limit ? query.limit(limit) : query;
}
