import { noticeEvent } from "@hgm/shared/realtime/notices";
import type { Page, PageQuery } from "@hgm/shared/schemas/common";
import type { Notice } from "@hgm/shared/schemas/notice";
import { and, desc, eq, gt, inArray, isNull, or, sql, type SQL } from "drizzle-orm";
import { afterCommit, inBackground, inTransaction, nowDate, type Context } from "../../context";
import { users } from "../../db/schema/accounts";
import { notices } from "../../db/schema/notices";
import { offsetOf, pageAt } from "../../lib/paging";
import { sharedCache } from "../../lib/shared-cache";
import { emit } from "../../realtime/audience";

export interface NoticeDraft extends Pick<Notice, "kind" | "title" | "body" | "params"> {
  /** A user who already has a notice with this key gets no second one. */
  key?: string;
  urgency?: Notice["urgency"];
  /** When it stops being worth raising on a phone that was offline. */
  staleAt?: Date;
}

type NoticeRow = typeof notices.$inferSelect;

function toNotice({ userId, staleAt, createdAt, seenAt, ...notice }: NoticeRow): Notice {
  return { ...notice, createdAt: createdAt.toISOString(), seenAt: seenAt?.toISOString() ?? null };
}

/** Seen on one device, such as a browser at the cabin, an alert is still owed to the pocket. */
const ALERT_LINGERS_MS = 3_600_000;

const lingersFrom = (ctx: Context): Date => new Date(ctx.clock.now() - ALERT_LINGERS_MS);

const fresh = (ctx: Context): SQL | undefined =>
  or(isNull(notices.staleAt), gt(notices.staleAt, nowDate(ctx)));

const waiting = (ctx: Context): SQL | undefined => and(isNull(notices.seenAt), fresh(ctx));

const lingering = (ctx: Context): SQL | undefined =>
  and(eq(notices.urgency, "alert"), gt(notices.seenAt, lingersFrom(ctx)), fresh(ctx));

/** Every background fix asks for these, and the answer is nearly always "none". */
const waitingRows = sharedCache("waiting notices", (ctx, userId) =>
  ctx.db
    .select()
    .from(notices)
    .where(and(eq(notices.userId, userId), or(waiting(ctx), lingering(ctx))))
    .orderBy(
      desc(eq(notices.urgency, "alert")),
      desc(isNull(notices.seenAt)),
      desc(notices.createdAt),
    )
    .limit(20)
    .execute(),
);

/** Stores a notice for each user, pushes it, and keeps it waiting until a device has raised it. */
export async function notify(
  ctx: Context,
  userIds: readonly string[],
  { urgency = "normal", ...draft }: NoticeDraft,
): Promise<Notice[]> {
  if (userIds.length === 0) return [];
  // Read first, so that one account that has just been deleted does not cost the others theirs.
  const people = await ctx.db
    .select({ id: users.id, pushToken: users.pushToken })
    .from(users)
    .where(inArray(users.id, [...userIds]));
  if (people.length === 0) return [];
  const pushTokens = new Map(people.map(({ id, pushToken }) => [id, pushToken]));
  const present = [...new Set(userIds)].filter((userId) => pushTokens.has(userId));
  const createdAt = nowDate(ctx);
  const rows = await ctx.db
    .insert(notices)
    .values(present.map((userId) => ({ ...draft, userId, urgency, createdAt })))
    .onConflictDoNothing()
    .returning();
  return rows.map((row) => {
    const { userId } = row;
    const notice = toNotice(row);
    waitingRows.forget(ctx, userId);
    emit(ctx, { userIds: [userId] }, noticeEvent, notice);
    afterCommit(ctx, (ctx) =>
      inBackground(
        ctx,
        "a push",
        ctx.push.send({ userId, pushToken: pushTokens.get(userId) ?? null, notice }),
      ),
    );
    return notice;
  });
}

/** Stops the notices with this key from waiting, since what they tell of is over. */
export async function retractNotices(ctx: Context, userIds: string[], key: string): Promise<void> {
  await ctx.db
    .update(notices)
    .set({ staleAt: nowDate(ctx) })
    .where(and(inArray(notices.userId, userIds), eq(notices.key, key)));
  for (const userId of userIds) waitingRows.forget(ctx, userId);
}

/** A notice that names a hunter has their id in `params.namedId`, and goes with their account. */
export async function dropNoticesNaming(ctx: Context, userId: string): Promise<void> {
  const dropped = await ctx.db
    .delete(notices)
    .where(sql`${notices.params} ->> 'namedId' = ${userId}`)
    .returning({ readerId: notices.userId });
  for (const { readerId } of dropped) waitingRows.forget(ctx, readerId);
}

/** For a phone in a pocket, which skips those it has shown. At most 20, alerts first. */
export async function waitingNotices(ctx: Context, userId: string): Promise<Notice[]> {
  const now = nowDate(ctx);
  return (await waitingRows.get(ctx, userId))
    .filter(({ staleAt }) => !staleAt || staleAt > now)
    .filter(({ seenAt }) => !seenAt || seenAt > lingersFrom(ctx))
    .map(toNotice);
}

export async function noticesOf(
  ctx: Context,
  userId: string,
  query: PageQuery & { waiting?: string },
): Promise<Page<Notice>> {
  const wanted = and(
    eq(notices.userId, userId),
    query.waiting === "true" ? waiting(ctx) : undefined,
  );
  const rows = await ctx.db
    .select()
    .from(notices)
    .where(wanted)
    .orderBy(desc(notices.createdAt), notices.id)
    .limit(query.limit)
    .offset(offsetOf(query));
  const isAll = !query.cursor && rows.length < query.limit;
  return pageAt(
    query,
    rows.map(toNotice),
    isAll ? rows.length : await ctx.db.$count(notices, wanted),
  );
}

export function confirmNotices(ctx: Context, userId: string, ids: string[]): Promise<void> {
  return inTransaction(ctx, async (ctx) => {
    const seen = await ctx.db
      .update(notices)
      .set({ seenAt: nowDate(ctx) })
      .where(and(eq(notices.userId, userId), inArray(notices.id, ids), isNull(notices.seenAt)))
      .returning();
    waitingRows.forget(ctx, userId);
    for (const feature of ctx.features)
      await feature.noticesSeen?.(ctx, userId, seen.map(toNotice));
  });
}
