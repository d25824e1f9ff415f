/** What the core holds of a user beside their account, for exporting and erasing it. */
import { and, eq, inArray } from "drizzle-orm";
import type { Context } from "../../context";
import { grounds, memberships } from "../../db/schema/grounds";
import { hunts, participants, positionFixes } from "../../db/schema/hunts";
import { notices } from "../../db/schema/notices";
import { jsonArray } from "../../lib/json-pieces";
import { announceHuntsWith } from "../hunts/announce";
import { huntIdsOf } from "../hunts/read";
import { toNotice } from "../notices/inbox";
import { dropNoticesNaming } from "../notices/notices";

const fixesOf = (userId: string, huntIds: string[]) =>
  and(inArray(positionFixes.huntId, huntIds), eq(positionFixes.subjectId, userId));

/** One at a time, since each boundary can be megabytes. */
async function* groundsWithRoles({ db }: Context, userId: string): AsyncGenerator<object> {
  const own = await db.select().from(memberships).where(eq(memberships.userId, userId));
  for (const { groundId, role, joinedAt } of own) {
    const [ground] = await db
      .select({ id: grounds.id, name: grounds.name, boundary: grounds.boundary })
      .from(grounds)
      .where(eq(grounds.id, groundId));
    if (ground) yield { ...ground, role, joinedAt };
  }
}

export async function exportMemberships(
  ctx: Context,
  userId: string,
): Promise<Record<string, unknown>> {
  const { db } = ctx;
  return {
    grounds: jsonArray(groundsWithRoles(ctx, userId)),
    hunts: await db
      .select({
        id: hunts.id,
        groundId: hunts.groundId,
        title: hunts.title,
        startAt: hunts.startAt,
        status: hunts.status,
        rsvp: participants.rsvp,
      })
      .from(participants)
      .innerJoin(hunts, eq(hunts.id, participants.huntId))
      .where(eq(participants.userId, userId)),
    livePositions: await db
      .select()
      .from(positionFixes)
      .where(fixesOf(userId, await huntIdsOf(ctx, userId))),
    notices: (await db.select().from(notices).where(eq(notices.userId, userId))).map(toNotice),
  };
}

export async function forgetHunter(ctx: Context, userId: string): Promise<void> {
  // By subject alone, since they may have left a hunt that still holds their fixes.
  await ctx.db.delete(positionFixes).where(eq(positionFixes.subjectId, userId));
  await dropNoticesNaming(ctx, userId);
  await announceHuntsWith(ctx, userId);
}
