import { autoEndAt, HUNT_STEPS, type HuntStep } from "@hgm/shared/rules/hunt-state";
import type { Hunt } from "@hgm/shared/schemas/hunt";
import { eq } from "drizzle-orm";
import { nowDate, type Context } from "../../context";
import { hunts, participants } from "../../db/schema/hunts";
import { Refusal } from "../../lib/refusal";
import { HUNT_NOT_LIVE } from "../access/hunt";
import { flushFixes } from "../positions/fix-store";
import { editHunt } from "./edit";
import { retractHuntNews, tellParty } from "./hunt-notices";
import { announceNextHunt } from "./plan";
import { lockHunt } from "./read";

/** Takes a locked hunt one step, and returns it as it became. Checks no rights. */
export async function takeStep(ctx: Context, hunt: Hunt, step: HuntStep): Promise<Hunt> {
  const { from, to } = HUNT_STEPS[step];
  if (hunt.status !== from) {
    throw step === "end"
      ? HUNT_NOT_LIVE
      : new Refusal(409, "hunt_not_planned", `The hunt is ${hunt.status}, not planned.`);
  }
  await ctx.db
    .update(hunts)
    .set({
      status: to,
      startedAt: step === "start" ? nowDate(ctx) : undefined,
      // A server that was down at the twelfth hour still ends the hunt at that hour.
      endedAt:
        step === "end"
          ? new Date(Math.min(ctx.clock.now(), autoEndAt(hunt.startedAt!)))
          : undefined,
    })
    .where(eq(hunts.id, hunt.id));
  if (step !== "start") {
    await ctx.db
      .update(participants)
      .set({ sharing: false, deviceId: null })
      .where(eq(participants.huntId, hunt.id));
    await retractHuntNews(
      ctx,
      hunt.participants.map(({ userId }) => userId),
      hunt.id,
    );
  }
  const stepped = await lockHunt(ctx, hunt.id);
  for (const feature of ctx.features) await feature.huntStepped?.(ctx, stepped);
  await announceNextHunt(ctx, hunt.groundId);
  return stepped;
}

export async function stepHunt(
  ctx: Context,
  userId: string,
  huntId: string,
  step: HuntStep,
): Promise<Hunt> {
  if (step === "end" && !ctx.deferred) await flushFixes(ctx);
  return editHunt(ctx, userId, huntId, "leader", async (ctx, before) => {
    const hunt = await takeStep(ctx, before, step);
    if (step !== "end")
      await tellParty(ctx, hunt, step === "start" ? "hunt_started" : "hunt_cancelled", userId);
  });
}
