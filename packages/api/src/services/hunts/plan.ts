import {
  END_BEFORE_START,
  type Hunt,
  type huntChangeSchema,
  type huntInputSchema,
} from "@hgm/shared/schemas/hunt";
import { and, eq } from "drizzle-orm";
import type { z } from "zod";
import { type Context } from "../../context";
import { HUNT_IS_OPEN, hunts, participants } from "../../db/schema/hunts";
import { badField, overLimit } from "../../lib/refusal";
import { idFor } from "../../lib/request-key";
import { emitChanged } from "../../realtime/audience";
import { memberIdsOf } from "../access/ground";
import { requireHunt, requireOpen } from "../access/hunt";
import { holdingGround } from "../grounds/lock";
import { announceHunt } from "./announce";
import { editHunt } from "./edit";
import { tellParty } from "./hunt-notices";
import { dropParticipant, placeInvitees } from "./participants";
import { lockHunt } from "./read";

const MAX_OPEN_HUNTS = 1000;

/** The list of grounds shows each one's next hunt. */
export async function announceNextHunt(ctx: Context, groundId: string): Promise<void> {
  emitChanged(ctx, { userIds: await memberIdsOf(ctx, groundId) }, ["/grounds?"]);
}

export async function planHunt(
  ctx: Context,
  userId: string,
  input: z.output<typeof huntInputSchema>,
): Promise<Hunt> {
  const { groundId, title } = input;
  const id = idFor(input.requestKey, userId, groundId);
  const isNew = await holdingGround(ctx, userId, groundId, "member", async (ctx) => {
    const [row] = await ctx.db
      .insert(hunts)
      .values({
        id,
        groundId,
        title,
        startAt: new Date(input.startAt),
        endAt: new Date(input.endAt),
        leaderId: userId,
      })
      .onConflictDoNothing()
      .returning();
    if (!row) return false;
    const open = and(eq(hunts.groundId, groundId), HUNT_IS_OPEN);
    if ((await ctx.db.$count(hunts, open)) > MAX_OPEN_HUNTS)
      throw overLimit(MAX_OPEN_HUNTS, "planned and live hunts on a ground");
    await ctx.db.insert(participants).values({ huntId: id, userId, rsvp: "yes" });
    await placeInvitees(ctx, await lockHunt(ctx, id), input.participants);
    await announceHunt(ctx, id);
    await announceNextHunt(ctx, groundId);
    return true;
  });
  // The plan may have been edited between the tries.
  return isNew ? requireHunt(ctx, userId, id, "viewer") : changePlan(ctx, userId, id, input);
}

export function changePlan(
  ctx: Context,
  userId: string,
  huntId: string,
  change: z.output<typeof huntChangeSchema>,
): Promise<Hunt> {
  return editHunt(ctx, userId, huntId, "leader", async (ctx, before) => {
    requireOpen(before);
    const startAt = new Date(change.startAt ?? before.startAt);
    const endAt = new Date(change.endAt ?? before.endAt);
    if (endAt <= startAt) throw badField("endAt", END_BEFORE_START);
    await ctx.db
      .update(hunts)
      .set({ title: change.title, startAt, endAt })
      .where(eq(hunts.id, huntId));

    const listed = new Set([
      userId,
      ...(change.participants ?? before.participants).map((invitee) => invitee.userId),
    ]);
    for (const { userId } of before.participants)
      if (!listed.has(userId)) await dropParticipant(ctx, before, userId);
    const hunt = await lockHunt(ctx, huntId);
    if (hunt.startAt !== before.startAt || hunt.endAt !== before.endAt)
      await tellParty(ctx, hunt, "hunt_changed", userId);
    await placeInvitees(ctx, hunt, change.participants ?? []);
    await announceNextHunt(ctx, hunt.groundId);
  });
}
