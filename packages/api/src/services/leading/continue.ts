import { AUTO_END_AFTER_MS, isInParty, partyIdsOf } from "@hgm/shared/rules/hunt-state";
import type { Hunt } from "@hgm/shared/schemas/hunt";
import { eq, sql } from "drizzle-orm";
import { afterCommit, nowDate, type Context } from "../../context";
import { hunts, invites, participants } from "../../db/schema/hunts";
import { alarms, continuations, rollEntries } from "../../db/schema/leading";
import { participantIn, requireHunt, requireLive } from "../access/hunt";
import { announceHunt } from "../hunts/announce";
import { editHunt } from "../hunts/edit";
import { changeParticipation } from "../hunts/participation";
import { findHunt, lockHunt } from "../hunts/read";
import { takeStep } from "../hunts/steps";
import { moveNotices } from "../notices/notices";
import { flushFixes } from "../positions/fix-store";
import { newestFixes, publishFixes } from "../positions/positions";
import { standingIn } from "./close";
import { latestHunt, nextHuntId } from "./latest-hunt";
import { tellDuring } from "./orders";
import { announceAlarm } from "./raise";
import { leadingStates } from "./state";

/** Ends a live hunt and starts its like, in one step. A repeat returns the same new hunt. */
export async function continueInNewHunt(
  ctx: Context,
  userId: string,
  huntId: string,
): Promise<Hunt> {
  await requireHunt(ctx, userId, huntId, "leader");
  await flushFixes(ctx);
  const lastSeen = await newestFixes(ctx, huntId);
  await editHunt(ctx, userId, huntId, "leader", async (ctx, old) => {
    if (await nextHuntId(ctx, old)) return;
    const next = await startLike(ctx, requireLive(old));
    await ctx.db.insert(continuations).values({ huntId, nextId: next.id });
    for (const feature of ctx.features) await feature.huntContinued?.(ctx, old, next);
    await carryOver(ctx, old, next);
    // Announced before the old one's end, so that no phone is without a hunt and stops sharing.
    await announceHunt(ctx, next.id);
    await takeStep(ctx, old, "end");
    await tellDuring(ctx, next, partyIdsOf(next, userId), {
      kind: "hunt_continued",
      body: "The hunt goes on, with the same party, stands and sharing.",
      urgency: "normal",
    });
    // No one vanishes from the map while their next fix is on its way. Each keeps its age.
    afterCommit(ctx, (ctx) => publishFixes(ctx, next.id, lastSeen));
  });
  return latestHunt(ctx, userId, huntId);
}

async function startLike(ctx: Context, old: Hunt): Promise<Hunt> {
  const { groundId, title, leaderId } = old;
  const endAt = new Date(ctx.clock.now() + AUTO_END_AFTER_MS);
  const [row] = await ctx.db
    .insert(hunts)
    .values({ groundId, title, leaderId, startAt: nowDate(ctx), endAt })
    .returning();
  const huntId = row!.id;
  const before = await ctx.db.select().from(participants).where(eq(participants.huntId, old.id));
  await ctx.db
    .insert(participants)
    .values(before.filter(isInParty).map((one) => ({ ...one, huntId })));
  return takeStep(ctx, await lockHunt(ctx, huntId), "start");
}

/** An alarm keeps its id, and with it its age, its answers and its waiting notices. */
async function carryOver(ctx: Context, old: Hunt, next: Hunt): Promise<void> {
  const { db } = ctx;
  const huntId = next.id;
  const moved = await db
    .update(alarms)
    .set({ huntId, revision: sql`${alarms.revision} + 1` })
    .where(standingIn(old.id))
    .returning();
  await db.update(rollEntries).set({ huntId }).where(eq(rollEntries.huntId, old.id));
  await db.update(invites).set({ huntId }).where(eq(invites.huntId, old.id));
  await moveNotices(ctx, partyIdsOf(old), ["stand_changed", "lead_taken"], {
    from: old.id,
    to: huntId,
  });
  for (const { id } of [old, next]) leadingStates.forget(ctx, id);
  for (const row of moved) announceAlarm(ctx, next, row);
}

/** Sharing was carried over, so a choice to stop that was still on its way must be too. */
export async function stopSharingInNext(ctx: Context, old: Hunt, userId: string): Promise<void> {
  const nextId = await nextHuntId(ctx, old);
  const next = nextId && (await findHunt(ctx, nextId));
  if (next && participantIn(next, userId))
    await changeParticipation(ctx, userId, next.id, { sharing: false });
}
