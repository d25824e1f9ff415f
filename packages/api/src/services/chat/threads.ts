import { placeOf, type ChatPlace } from "@hgm/shared/chat/thread-id";
import { UNREAD_CAP, type ThreadSummary } from "@hgm/shared/schemas/chat";
import type { Page, PageQuery } from "@hgm/shared/schemas/common";
import { DAY_MS } from "@hgm/shared/time";
import {
  and,
  desc,
  eq,
  gt,
  inArray,
  isNull,
  ne,
  not,
  or,
  sql,
  type SQL,
  type SQLWrapper,
} from "drizzle-orm";
import type { Context } from "../../context";
import { users } from "../../db/schema/accounts";
import { messages, threadMarks, threads } from "../../db/schema/chat";
import { memberships } from "../../db/schema/grounds";
import { HUNT_IS_OPEN, hunts, participants } from "../../db/schema/hunts";
import { pageOfAll } from "../../lib/paging";
import { readTogether } from "../../lib/read-together";
import { requireChatPlace } from "../access/chat";
import { toMessage } from "./read-messages";

/** A hunt that is over stays among the current threads this long after its last message. */
const CURRENT_FOR_MS = 7 * DAY_MS;

export function inPlace({ type, id }: ChatPlace): SQL | undefined {
  if (type === "hunt") return eq(threads.huntId, id);
  return and(eq(threads.groundId, id), isNull(threads.huntId));
}

type Reader = string | SQLWrapper;

/** The team's threads and the user's own, of places that the user is known to be in. */
export function openTo(userId: Reader): SQL | undefined {
  const { firstUserId, secondUserId } = threads;
  return or(isNull(firstUserId), eq(firstUserId, userId), eq(secondUserId, userId));
}

/** Starts from the users' own grounds and hunts, so that others' threads are never scanned. */
function currentThreadsOf(ctx: Context, userIds: string[]): SQLWrapper {
  const ofGrounds = ctx.db
    .select({ userId: memberships.userId, threadId: threads.id })
    .from(memberships)
    .innerJoin(threads, and(eq(threads.groundId, memberships.groundId), isNull(threads.huntId)))
    .where(inArray(memberships.userId, userIds));
  const isRecent = gt(threads.lastAt, new Date(ctx.clock.now() - CURRENT_FOR_MS));
  const ofHunts = ctx.db
    .select({ userId: participants.userId, threadId: threads.id })
    .from(participants)
    .innerJoin(hunts, eq(hunts.id, participants.huntId))
    .innerJoin(threads, eq(threads.huntId, hunts.id))
    .where(
      and(
        inArray(participants.userId, userIds),
        ne(participants.rsvp, "no"),
        or(HUNT_IS_OPEN, isRecent),
      ),
    );
  return ofGrounds.unionAll(ofHunts);
}

/** A summary shows the last message, which someone who has left the ground before it must not see. */
function wentOnWithout(userId: Reader): SQL {
  return sql`exists (select from ${participants} p
    where p.hunt_id = ${threads.huntId} and p.user_id = ${userId} and p.dismissed_at < ${messages.ts}
    and not exists (select from ${memberships} m where m.ground_id = ${threads.groundId} and m.user_id = ${userId}))`;
}

/** `wanted` selects pairs of a user and a thread. The most recently used come first. */
async function summariesOf(
  ctx: Context,
  wanted: SQLWrapper,
): Promise<{ userId: string; summary: ThreadSummary }[]> {
  const userId = sql<string>`wanted.user_id`;
  const readSeq = sql<number>`coalesce(${threadMarks.readSeq}, 0)`;
  // Each scan is given a floor, or a planner whose statistics are behind would read whole threads.
  const inThread = sql`from ${messages} m where m.thread_id = ${threads.id}`;
  const newestSeq = sql`(select max(seq) ${inThread} and m.seq >= ${threads.messageCount})`;
  const recent = sql`greatest(${readSeq}, ${threads.lastSeq} - ${2 * UNREAD_CAP}::int)`;
  const ofOthers = sql`${inThread} and m.sender_id <> ${userId}`;
  const unread = sql<number>`(select count(*)::int from (
    select ${ofOthers} and m.seq > ${recent}
    union all
    select ${ofOthers} and m.seq > ${readSeq} and m.seq <= ${recent}
    limit ${UNREAD_CAP}) as unread)`;
  const rows = await ctx.db
    .select({
      userId,
      message: messages,
      senderName: users.displayName,
      groundId: threads.groundId,
      receivedSeq: sql<number>`coalesce(${threadMarks.receivedSeq}, 0)`,
      readSeq,
      unread,
    })
    .from(threads)
    .innerJoin(sql`${wanted} as wanted (user_id, thread_id)`, sql`wanted.thread_id = ${threads.id}`)
    .innerJoin(messages, and(eq(messages.threadId, threads.id), eq(messages.seq, newestSeq)))
    .innerJoin(users, eq(users.id, messages.senderId))
    .leftJoin(
      threadMarks,
      and(eq(threadMarks.threadId, threads.id), eq(threadMarks.userId, userId)),
    )
    .where(and(openTo(userId), not(wentOnWithout(userId))))
    .orderBy(desc(threads.lastAt), threads.id);

  return rows.map(({ userId, receivedSeq, readSeq, unread, ...row }) => {
    const lastMessage = toMessage(row);
    const { threadId, groundId, huntId, senderId, recipientId } = lastMessage;
    const peerId = recipientId === userId ? senderId : recipientId;
    return {
      userId,
      summary: { threadId, groundId, huntId, peerId, receivedSeq, readSeq, unread, lastMessage },
    };
  });
}

/** Every phone asks at each reconnection. */
const currentSummaries = readTogether(
  (ctx, userIds) => summariesOf(ctx, currentThreadsOf(ctx, userIds)),
  ({ userId }) => userId,
);

async function summariesIn(
  ctx: Context,
  userId: string,
  place: ChatPlace,
): ReturnType<typeof summariesOf> {
  await requireChatPlace(ctx, userId, place);
  const pair = { userId: sql`${userId}::uuid`, threadId: threads.id };
  return summariesOf(ctx, ctx.db.select(pair).from(threads).where(inPlace(place)));
}

export async function threadsOf(
  ctx: Context,
  userId: string,
  query: PageQuery & { huntId?: string; groundId?: string },
): Promise<Page<ThreadSummary>> {
  const rows =
    query.huntId || query.groundId
      ? await summariesIn(ctx, userId, placeOf(query))
      : await currentSummaries(ctx, userId);
  const summaries = rows.map(({ summary }) => summary);
  return pageOfAll(query, summaries);
}
