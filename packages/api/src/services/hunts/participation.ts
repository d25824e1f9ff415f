/** A hunter's own choices in a hunt: their answer, their sharing and their dogs. */
import { isOpen } from "@hgm/shared/rules/hunt-state";
import { type Hunt, type Participant, type participationSchema } from "@hgm/shared/schemas/hunt";
import { and, gt, ne } from "drizzle-orm";
import type { z } from "zod";
import type { Context } from "../../context";
import { participants } from "../../db/schema/hunts";
import { Refusal } from "../../lib/refusal";
import { participantIn, requireOpen } from "../access/hunt";
import { editHunt } from "./edit";
import { tellLeaderOfAnswer } from "./hunt-notices";
import { chooseDogs, LEADER_STAYS, participantAt } from "./participants";

type Participation = z.output<typeof participationSchema>;

/** What to store of a choice to share or not: nothing, if it was overtaken while it waited. */
async function sharingChoice(
  ctx: Context,
  { huntId, userId, ...before }: Participant,
  { sharing, device }: Participation,
): Promise<Partial<typeof participants.$inferInsert>> {
  if (sharing === undefined) return {};
  if (!device) return sharing === before.sharing ? {} : { sharing, deviceId: null, chosenAt: null };
  const chosenAt = new Date(Math.min(Date.parse(device.chosenAt), ctx.clock.now()));
  const since = and(ne(participants.deviceId, device.id), gt(participants.chosenAt, chosenAt));
  const isOvertaken = await ctx.db.$count(participants, and(participantAt(huntId, userId), since));
  return isOvertaken ? {} : { sharing, deviceId: device.id, chosenAt };
}

export function changeParticipation(
  ctx: Context,
  userId: string,
  huntId: string,
  change: Participation,
): Promise<Hunt> {
  return editHunt(ctx, userId, huntId, "viewer", async (ctx, hunt) => {
    const before = participantIn(hunt, userId);
    if (!before)
      throw new Refusal(403, "not_invited", "You are not on this hunt. Ask its leader to add you.");
    // A phone may hear of the end late, and switching sharing off must never fail.
    if (!isOpen(hunt.status) && change.sharing === false && !change.rsvp && !change.dogIds) {
      for (const feature of ctx.features) await feature.sharingStoppedLate?.(ctx, hunt, userId);
      return;
    }
    requireOpen(hunt);

    // Sharing a position or bringing a dog is as good as a yes.
    const rsvp = change.rsvp ?? (change.sharing || change.dogIds?.length ? "yes" : before.rsvp);
    if (rsvp === "no" && hunt.leaderId === userId) throw LEADER_STAYS;
    const choice = await sharingChoice(ctx, before, change);
    const sharing = rsvp !== "no" && (choice.sharing ?? before.sharing);
    await ctx.db
      .update(participants)
      .set({ ...choice, rsvp, sharing })
      .where(participantAt(huntId, userId));
    const dogIds = rsvp === "no" ? [] : change.dogIds;
    if (dogIds) await chooseDogs(ctx, hunt, userId, [...new Set(dogIds)]);
    if (rsvp !== before.rsvp && hunt.status === "planned" && hunt.leaderId !== userId)
      await tellLeaderOfAnswer(ctx, hunt, { ...before, rsvp });
  });
}
