/** A user's notices, and which of them each of their devices has yet to raise. */
import type { Page, PageQuery } from "@hgm/shared/schemas/common";
import type { Notice } from "@hgm/shared/schemas/notice";
import { HOUR_MS } from "@hgm/shared/time";
import { and, desc, eq, gt, inArray, isNull, or, sql, type Column, type SQL } from "drizzle-orm";
import { inTransaction, nowDate, type Context } from "../../context";
import { sessions } from "../../db/schema/accounts";
import { notices } from "../../db/schema/notices";
import { offsetOf, pageCounted, pageOfAll } from "../../lib/paging";
import { readTogether } from "../../lib/read-together";
import { sharedCache } from "../../lib/shared-cache";
import type { Caller } from "../accounts/sessions";

type NoticeRow = typeof notices.$inferSelect;

/** Seen on one device, such as a browser at the cabin, an alert is owed to the others for a hunt's length. */
const ALERT_OWED_MS = 12 * HOUR_MS;
const MOST_CACHED = 100;
const MOST_IN_A_REPLY = 20;

export function toNotice({
  userId,
  staleAt,
  seenBy,
  createdAt,
  seenAt,
  ...notice
}: NoticeRow): Notice {
  return { ...notice, createdAt: createdAt.toISOString(), seenAt: seenAt?.toISOString() ?? null };
}

/** To the device that it waits for, it is unseen. */
const toWaiting = (row: NoticeRow): Notice => toNotice({ ...row, seenAt: null });

export function isFresh(ctx: Context): SQL | undefined {
  return or(isNull(notices.staleAt), gt(notices.staleAt, nowDate(ctx)));
}

const owedFrom = (ctx: Context): Date => new Date(ctx.clock.now() - ALERT_OWED_MS);
const IS_ALERT = eq(notices.urgency, "alert");
const notSeenBy = (sessionId: string | Column): SQL => sql`${sessionId} <> all(${notices.seenBy})`;

/** Without a session, what waits for any. */
function isWaiting(ctx: Context, sessionId?: string | Column): SQL | undefined {
  const isOwed = and(
    IS_ALERT,
    gt(notices.createdAt, owedFrom(ctx)),
    sessionId ? notSeenBy(sessionId) : undefined,
  );
  return and(isFresh(ctx), or(isNull(notices.seenAt), isOwed));
}

/** Every background fix asks for these, and the answer is nearly always "none". */
export const waitingRows = sharedCache("waiting notices", (ctx, userId) =>
  ctx.db
    .select()
    .from(notices)
    .where(and(eq(notices.userId, userId), isWaiting(ctx)))
    .orderBy(desc(IS_ALERT), desc(isNull(notices.seenAt)), desc(notices.createdAt))
    .limit(MOST_CACHED)
    .execute(),
);

/** For a phone in a pocket. Alerts come first. */
export async function waitingNotices(
  ctx: Context,
  { userId, sessionId }: Caller,
): Promise<Notice[]> {
  const [now, from] = [nowDate(ctx), owedFrom(ctx)];
  return (await waitingRows.get(ctx, userId))
    .filter(({ staleAt }) => !staleAt || staleAt > now)
    .filter((row) => !row.seenAt || (row.createdAt > from && !row.seenBy.includes(sessionId)))
    .slice(0, MOST_IN_A_REPLY)
    .map(toWaiting);
}

/** Every phone asks at each reconnection, and for nearly all of them nothing waits. */
const sessionsWaitedFor = readTogether(
  (ctx, sessionIds) =>
    ctx.db
      .selectDistinct({ id: sessions.id })
      .from(sessions)
      .innerJoin(notices, eq(notices.userId, sessions.userId))
      .where(and(inArray(sessions.id, sessionIds), isWaiting(ctx, sessions.id))),
  ({ id }) => id,
);

export async function noticesOf(
  ctx: Context,
  { userId, sessionId }: Caller,
  query: PageQuery & { waiting?: string },
): Promise<Page<Notice>> {
  const onlyWaiting = query.waiting === "true";
  if (onlyWaiting && (await sessionsWaitedFor(ctx, sessionId)).length === 0)
    return pageOfAll(query, []);
  const wanted = and(
    eq(notices.userId, userId),
    onlyWaiting ? isWaiting(ctx, sessionId) : undefined,
  );
  const rows = await ctx.db
    .select()
    .from(notices)
    .where(wanted)
    .orderBy(desc(notices.createdAt), notices.id)
    .limit(query.limit)
    .offset(offsetOf(query));
  const items = rows.map(onlyWaiting ? toWaiting : toNotice);
  return pageCounted(query, items, () => ctx.db.$count(notices, wanted));
}

export function confirmNotices(
  ctx: Context,
  { userId, sessionId }: Caller,
  ids: string[],
): Promise<void> {
  return inTransaction(ctx, async (ctx) => {
    const seen = await ctx.db
      .update(notices)
      .set({
        seenAt: sql`coalesce(${notices.seenAt}, ${nowDate(ctx)})`,
        seenBy: sql`array_append(${notices.seenBy}, ${sessionId}::uuid)`,
      })
      .where(and(eq(notices.userId, userId), inArray(notices.id, ids), notSeenBy(sessionId)))
      .returning();
    if (seen.length === 0) return;
    waitingRows.forget(ctx, userId);
    for (const feature of ctx.features)
      await feature.noticesSeen?.(ctx, userId, seen.map(toNotice));
  });
}
