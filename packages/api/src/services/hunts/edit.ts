import type { Hunt } from "@hgm/shared/schemas/hunt";
import { inTransaction, type Context } from "../../context";
import { notFound } from "../../lib/refusal";
import { requireHunt, type HuntNeed } from "../access/hunt";
import { announceHunt } from "./announce";
import { findHunt, lockHunt } from "./read";

/** Runs a change to a hunt in a transaction, tells those who see it, and returns it as it became. */
export async function editHunt(
  ctx: Context,
  userId: string,
  huntId: string,
  need: HuntNeed,
  edit: (ctx: Context, hunt: Hunt) => Promise<unknown>,
): Promise<Hunt> {
  const allowed = await requireHunt(ctx, userId, huntId, need);
  await inTransaction(ctx, async (ctx) => {
    const hunt = await lockHunt(ctx, huntId);
    if (hunt.leaderId !== allowed.leaderId) await requireHunt(ctx, userId, huntId, need);
    await edit(ctx, hunt);
    await announceHunt(ctx, huntId);
  });
  const hunt = await findHunt(ctx, huntId);
  if (!hunt) throw notFound("hunt");
  return hunt;
}
