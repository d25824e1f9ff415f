import { readEvent, receiptEvent } from "@hgm/shared/realtime/chat";
import type { MarkInput } from "@hgm/shared/schemas/chat";
import { sql } from "drizzle-orm";
import type { Context } from "../../context";
import { messages, threadMarks, threads } from "../../db/schema/chat";
import { notices } from "../../db/schema/notices";
import { emit } from "../../realtime/audience";
import { requireThread } from "../access/chat";
import { retractNotices } from "../notices/notices";
import { missedKeyPrefix } from "./missed";

/** Senders further back than this learn of a receipt when they next open the thread. */
const RECEIPTS_TOLD_FOR = 500;

type Moved = MarkInput & { readBefore: number; senderIds: string[]; missedKey: string | null };

/**
 * Every reader marks every message, which makes this the chat's busiest call. So it is one
 * statement, and only the senders of the newly received messages are told.
 */
export async function moveMark(
  ctx: Context,
  userId: string,
  threadId: string,
  { receivedSeq, readSeq }: MarkInput,
): Promise<void> {
  const { userIds: readers } = await requireThread(ctx, userId, threadId);
  const { rows } = await ctx.db.execute<Moved>(sql`
    with before as (
      select received_seq, read_seq from ${threadMarks}
      where thread_id = ${threadId} and user_id = ${userId}
    ), moved as (
      insert into ${threadMarks} as mark (thread_id, user_id, received_seq, read_seq)
      select id, ${userId}::uuid,
        least(last_seq, ${Math.max(receivedSeq, readSeq)}::int), least(last_seq, ${readSeq}::int)
      from ${threads} where id = ${threadId}
      on conflict (thread_id, user_id) do update set
        received_seq = greatest(mark.received_seq, excluded.received_seq),
        read_seq = greatest(mark.read_seq, excluded.read_seq)
      returning received_seq, read_seq
    )
    select moved.received_seq as "receivedSeq", moved.read_seq as "readSeq",
      coalesce(before.read_seq, 0) as "readBefore",
      array(
        select distinct sender_id::text from ${messages}
        where thread_id = ${threadId} and seq <= moved.received_seq
          and seq > greatest(before.received_seq, moved.received_seq - ${RECEIPTS_TOLD_FOR}::int)
      ) as "senderIds",
      (
        select key from ${notices}
        where user_id = ${userId} and moved.received_seq > coalesce(before.received_seq, 0)
          and key = ${missedKeyPrefix(threadId)}::text || coalesce(before.received_seq, 0)
      ) as "missedKey"
    from moved left join before on true`);
  const [mark] = rows;
  if (!mark) return;
  if (mark.missedKey) await retractNotices(ctx, [userId], mark.missedKey);

  const userIds = mark.senderIds.filter((id) => id !== userId && readers.includes(id));
  if (userIds.length > 0) {
    emit(ctx, { userIds }, receiptEvent, { threadId, userId, receivedSeq: mark.receivedSeq });
  }
  if (mark.readSeq > mark.readBefore) {
    emit(ctx, { userIds: [userId] }, readEvent, { threadId, readSeq: mark.readSeq });
  }
}
