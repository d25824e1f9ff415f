import { noticeEvent } from "@hgm/shared/realtime/notices";
import type { Notice } from "@hgm/shared/schemas/notice";
import { and, eq, inArray, sql, type SQL } from "drizzle-orm";
import { afterCommit, inBackground, nowDate, type Context } from "../../context";
import { users } from "../../db/schema/accounts";
import { notices } from "../../db/schema/notices";
import { emit } from "../../realtime/audience";
import { isFresh, toNotice, waitingRows } from "./inbox";

export interface NoticeDraft extends Pick<Notice, "kind" | "title" | "body" | "params"> {
  /** A user who already has a notice with this key gets no second one. */
  key?: string;
  urgency?: Notice["urgency"];
  /** When it stops being worth raising on a phone that was offline. */
  staleAt?: Date;
}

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

const about = (huntId: string): SQL => sql`${notices.params} ->> 'huntId' = ${huntId}`;

async function retract(ctx: Context, userIds: string[], which: SQL | undefined): Promise<void> {
  const retracted = await ctx.db
    .update(notices)
    .set({ staleAt: nowDate(ctx) })
    .where(and(inArray(notices.userId, userIds), isFresh(ctx), which))
    .returning({ userId: notices.userId });
  for (const { userId } of retracted) waitingRows.forget(ctx, userId);
}

/** Stops the notices with this key from waiting, since what they tell of is over. */
export function retractNotices(ctx: Context, userIds: string[], key: string): Promise<void> {
  return retract(ctx, userIds, eq(notices.key, key));
}

/** What was said of a hunt that goes on in a new one now concerns that. */
export async function moveNotices(
  ctx: Context,
  userIds: string[],
  kinds: string[],
  { from, to }: { from: string; to: string },
): Promise<void> {
  await ctx.db
    .update(notices)
    .set({
      params: sql`(${notices.params}::jsonb || jsonb_build_object('huntId', ${to}::text))::json`,
    })
    .where(and(inArray(notices.userId, userIds), inArray(notices.kind, kinds), about(from)));
  for (const userId of userIds) waitingRows.forget(ctx, userId);
}

/** A phone that was away must not be told of a stand, a leader or a time that has changed again. */
export function retractOutdated(
  ctx: Context,
  userIds: string[],
  huntId: string,
  kinds: string[],
): Promise<void> {
  return retract(ctx, userIds, and(inArray(notices.kind, kinds), about(huntId)));
}

/** A notice that names a hunter has their id in `params.namedId`, and goes with their account. */
export async function dropNoticesNaming(ctx: Context, userId: string): Promise<void> {
  const dropped = await ctx.db
    .delete(notices)
    .where(sql`${notices.params} ->> 'namedId' = ${userId}`)
    .returning({ readerId: notices.userId });
  for (const { readerId } of dropped) waitingRows.forget(ctx, readerId);
}
