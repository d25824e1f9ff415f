import { AUTO_END_AFTER_MS, AUTO_END_WARNING_MS, autoEndAt } from "@hgm/shared/rules/hunt-state";
import { and, eq, lte } from "drizzle-orm";
import { inTransaction, type Context } from "../context";
import { hunts } from "../db/schema/hunts";
import { announceHunt } from "../services/hunts/announce";
import { tellParty } from "../services/hunts/hunt-notices";
import { lockHunt } from "../services/hunts/read";
import { takeStep } from "../services/hunts/steps";
import type { Job } from "./job-runner";

async function warnOrEnd(ctx: Context, huntId: string): Promise<void> {
  const hunt = await lockHunt(ctx, huntId);
  if (hunt.status !== "live") return;
  if (autoEndAt(hunt.startedAt!) <= ctx.clock.now()) {
    await tellParty(ctx, await takeStep(ctx, hunt, "end"), "hunt_auto_ended");
    return announceHunt(ctx, huntId);
  }
  const claimed = await ctx.db
    .update(hunts)
    .set({ warnedOfEnd: true })
    .where(and(eq(hunts.id, huntId), eq(hunts.warnedOfEnd, false)));
  if (claimed.rowCount) await tellParty(ctx, hunt, "hunt_ending");
}

export const autoEndJob: Job = {
  name: "auto-end",
  cron: "* * * * *",
  async run(ctx) {
    const startedBy = new Date(ctx.clock.now() - AUTO_END_AFTER_MS + AUTO_END_WARNING_MS);
    const due = await ctx.db
      .select({ id: hunts.id })
      .from(hunts)
      .where(and(eq(hunts.status, "live"), lte(hunts.startedAt, startedBy)));
    for (const { id } of due) await inTransaction(ctx, (ctx) => warnOrEnd(ctx, id));
  },
};
