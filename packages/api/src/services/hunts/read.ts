import type { Hunt } from "@hgm/shared/schemas/hunt";
import { and, eq, inArray, isNull, ne, or, sql, type Column, type SQL } from "drizzle-orm";
import type { Context } from "../../context";
import { users } from "../../db/schema/accounts";
import { grounds, memberships } from "../../db/schema/grounds";
import { hunts, participants } from "../../db/schema/hunts";
import { notFound } from "../../lib/refusal";
import { sharedCache } from "../../lib/shared-cache";

/** Hunts with their participants, in the order of their start. Checks no rights. */
export async function readHunts(ctx: Context, ids: string[]): Promise<Hunt[]> {
  if (ids.length === 0) return [];
  const rows = await ctx.db
    .select({ hunt: hunts, groundName: grounds.name })
    .from(hunts)
    .innerJoin(grounds, eq(grounds.id, hunts.groundId))
    .where(inArray(hunts.id, ids))
    .orderBy(hunts.startAt, hunts.id);
  const people = await ctx.db
    .select({
      participant: participants,
      displayName: users.displayName,
      guest: sql<boolean>`${isNull(memberships.role)}`,
    })
    .from(participants)
    .innerJoin(users, eq(users.id, participants.userId))
    .innerJoin(hunts, eq(hunts.id, participants.huntId))
    .leftJoin(
      memberships,
      and(eq(memberships.groundId, hunts.groundId), eq(memberships.userId, participants.userId)),
    )
    .where(inArray(participants.huntId, ids))
    .orderBy(users.displayName, users.id);

  // No literal here begins with a spread: V8 would give each object a shape of its own, which slows every fix.
  const found = new Map<string, Hunt>();
  for (const {
    hunt: { warnedOfEnd, ...hunt },
    groundName,
  } of rows) {
    found.set(hunt.id, {
      groundName,
      ...hunt,
      startAt: hunt.startAt.toISOString(),
      endAt: hunt.endAt.toISOString(),
      startedAt: hunt.startedAt?.toISOString() ?? null,
      endedAt: hunt.endedAt?.toISOString() ?? null,
      participants: [],
    });
  }
  for (const { participant, ...person } of people) {
    const { chosenAt, deviceId, dismissedAt, ...fields } = participant;
    found.get(fields.huntId)?.participants.push({
      // The whole hunt goes to every phone at each change, so what says nothing is left out.
      deviceId: deviceId ?? undefined,
      dismissedAt: person.guest ? dismissedAt?.toISOString() : undefined,
      ...fields,
      ...person,
    });
  }
  return [...found.values()];
}

/** About 40 MB: 5,000 usual hunts, or 400 of the largest. A hunt itself weighs as five. */
const CACHED_PARTICIPANTS = 125_000;

/** `announceHunt` keeps it fresh. */
export const huntCache = sharedCache(
  "hunt",
  async (ctx, id) => (await readHunts(ctx, [id]))[0],
  CACHED_PARTICIPANTS,
  (hunt) => 5 + (hunt?.participants.length ?? 0),
);

/** A hunt, shared between callers: do not change it. Checks no rights. */
export const findHunt = huntCache.get;

/** Makes changes to one hunt take turns until the transaction ends, and reads it. */
export async function lockHunt(ctx: Context, huntId: string): Promise<Hunt> {
  await ctx.db
    .select({ id: hunts.id })
    .from(hunts)
    .where(eq(hunts.id, huntId))
    .for("no key update");
  const hunt = await findHunt(ctx, huntId);
  if (!hunt) throw notFound("hunt");
  return hunt;
}

/** The hunts that have this user as a participant. */
export async function huntIdsOf(ctx: Context, userId: string, only?: SQL): Promise<string[]> {
  const rows = await ctx.db
    .select({ id: hunts.id })
    .from(participants)
    .innerJoin(hunts, eq(hunts.id, participants.huntId))
    .where(and(eq(participants.userId, userId), only));
  return rows.map(({ id }) => id);
}

const IN_LIVE_PARTY = and(eq(hunts.status, "live"), ne(participants.rsvp, "no"));

/** The live hunts in whose party the user is. */
export function liveHuntIdsOf(ctx: Context, userId: string): Promise<string[]> {
  return huntIdsOf(ctx, userId, IN_LIVE_PARTY);
}

/** Those of the users who are in the party of a live hunt. */
export async function nowHunting(ctx: Context, userIds: string[]): Promise<Set<string>> {
  const rows = await ctx.db
    .selectDistinct({ userId: participants.userId })
    .from(participants)
    .innerJoin(hunts, eq(hunts.id, participants.huntId))
    .where(and(inArray(participants.userId, userIds), IN_LIVE_PARTY));
  return new Set(rows.map(({ userId }) => userId));
}

/** The condition on `hunts` for those that a user may see: the `viewer` of `requireHunt`. */
export function visibleTo({ db }: Context, userId: string | Column): SQL | undefined {
  const myGrounds = db
    .select({ id: memberships.groundId })
    .from(memberships)
    .where(eq(memberships.userId, userId));
  const myHunts = db
    .select({ id: participants.huntId })
    .from(participants)
    .where(eq(participants.userId, userId));
  // As arrays, the planner can use an index for each side instead of reading every team's hunts.
  return or(
    sql`${hunts.groundId} = any(array(${myGrounds}))`,
    sql`${hunts.id} = any(array(${myHunts}))`,
  );
}
