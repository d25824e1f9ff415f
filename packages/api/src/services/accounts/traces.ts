/** What the core holds of a user beside their account, for exporting and erasing it. */
import { and, eq, inArray } from "drizzle-orm";
import type { Context } from "../../context";
import { grounds, memberships } from "../../db/schema/grounds";
import { hunts, participants, positionFixes } from "../../db/schema/hunts";
import { notices } from "../../db/schema/notices";
import { announceHunt } from "../hunts/announce";
import { huntIdsOf } from "../hunts/read";
import { toNotice } from "../notices/inbox";
import { dropNoticesNaming } from "../notices/notices";

const fixesOf = (userId: string, huntIds: string[]) =>
  and(inArray(positionFixes.huntId, huntIds), eq(positionFixes.subjectId, userId));

export async function exportMemberships(
  ctx: Context,
  userId: string,
): Promise<Record<string, unknown>> {
  const { db } = ctx;
  return {
    grounds: await db
      .select({
        id: grounds.id,
        name: grounds.name,
        boundary: grounds.boundary,
        role: memberships.role,
        joinedAt: memberships.joinedAt,
      })
      .from(memberships)
      .innerJoin(grounds, eq(grounds.id, memberships.groundId))
      .where(eq(memberships.userId, userId)),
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
  for (const huntId of await huntIdsOf(ctx, userId)) await announceHunt(ctx, huntId);
}
