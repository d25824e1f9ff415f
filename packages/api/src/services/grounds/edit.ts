import { inTransaction, type Context } from "../../context";
import { requireGround } from "../access/ground";
import { announceGroundMap, lockGround } from "./ground-map";

/** Runs an admin's change to a ground's map in a transaction, and tells those who see the map. */
export async function editGround<Result>(
  ctx: Context,
  userId: string,
  groundId: string,
  edit: (ctx: Context) => Promise<Result>,
): Promise<Result> {
  await requireGround(ctx, userId, groundId, "admin");
  return inTransaction(ctx, async (ctx) => {
    await lockGround(ctx, groundId);
    const result = await edit(ctx);
    await announceGroundMap(ctx, groundId);
    return result;
  });
}
