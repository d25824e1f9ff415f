import type { Hunt } from "@hgm/shared/schemas/hunt";
import type { LeadingState } from "@hgm/shared/schemas/leading";
import { eq } from "drizzle-orm";
import { inTransaction, type Context } from "../../context";
import { hunts } from "../../db/schema/hunts";
import { continuations } from "../../db/schema/leading";
import { requireHunt } from "../access/hunt";
import { leadingStates } from "./state";

export async function nextHuntId(ctx: Context, hunt: Hunt): Promise<string | undefined> {
  if (hunt.status !== "finished") return undefined;
  const [row] = await ctx.db.select().from(continuations).where(eq(continuations.huntId, hunt.id));
  return row?.nextId;
}

/** The hunt itself or, for a phone that has not heard, the one that it was continued in. */
export async function latestHunt(ctx: Context, userId: string, huntId: string): Promise<Hunt> {
  const hunt = await requireHunt(ctx, userId, huntId, "party");
  const nextId = await nextHuntId(ctx, hunt);
  return nextId ? latestHunt(ctx, userId, nextId) : hunt;
}

/**
 * Runs `work` in a transaction that holds the latest hunt, so that it is neither ended nor continued
 * meanwhile. Unlike `lockHunt` it takes the party from the cache: a cease-fire waits for each query.
 */
export async function inLatestHunt<Result>(
  ctx: Context,
  userId: string,
  huntId: string,
  work: (ctx: Context, hunt: Hunt) => Promise<Result>,
): Promise<Result> {
  const cached = await latestHunt(ctx, userId, huntId);
  const hold = async (ctx: Context, hunt: Hunt): Promise<Result> => {
    const [row] = await ctx.db
      .select({ status: hunts.status, leaderId: hunts.leaderId })
      .from(hunts)
      .where(eq(hunts.id, hunt.id))
      .for("no key update");
    const unchanged = row?.status === hunt.status && row.leaderId === hunt.leaderId;
    return unchanged ? work(ctx, hunt) : hold(ctx, await latestHunt(ctx, userId, hunt.id));
  };
  return inTransaction(ctx, (ctx) => hold(ctx, cached));
}

/** That of the latest hunt, with what was closed in each one on the way there. */
export async function leadingStateOf(
  ctx: Context,
  userId: string,
  huntId: string,
): Promise<LeadingState> {
  const hunt = await requireHunt(ctx, userId, huntId, "party");
  const state = await leadingStates.get(ctx, huntId);
  const nextId = await nextHuntId(ctx, hunt);
  if (!nextId) return state;
  const next = await leadingStateOf(ctx, userId, nextId);
  return { ...next, closedIds: [...state.closedIds, ...next.closedIds] };
}
