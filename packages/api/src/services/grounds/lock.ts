import type { Role } from "@hgm/shared/schemas/ground";
import { eq } from "drizzle-orm";
import { inTransaction, type Context } from "../../context";
import { grounds } from "../../db/schema/grounds";
import { notFound } from "../../lib/refusal";
import { requireGround } from "../access/ground";

/** Makes changes to one ground take turns, until the transaction ends. */
export async function lockGround(ctx: Context, groundId: string): Promise<void> {
  const locked = await ctx.db
    .select({ id: grounds.id })
    .from(grounds)
    .where(eq(grounds.id, groundId))
    .for("no key update");
  if (locked.length === 0) throw notFound("ground");
}

/** Runs `work` in a transaction that holds the ground, for a caller who is to it what is needed. */
export async function holdingGround<Result>(
  ctx: Context,
  userId: string,
  groundId: string,
  need: "map" | Role,
  work: (ctx: Context) => Promise<Result>,
): Promise<Result> {
  await requireGround(ctx, userId, groundId, need);
  return inTransaction(ctx, async (ctx) => {
    await lockGround(ctx, groundId);
    // The caller may have been removed while this waited for its turn.
    await requireGround(ctx, userId, groundId, need);
    return work(ctx);
  });
}
