import { GROUND_LIMITS } from "@hgm/shared/schemas/ground";
import { sql } from "drizzle-orm";
import { type Context } from "../../context";
import { overLimit } from "../../lib/refusal";
import { announceGroundMap } from "./ground-map";
import { holdingGround } from "./lock";

/** Each phone downloads the whole map, and the limits on counts alone would allow gigabytes. */
async function requireMapFits({ db }: Context, groundId: string): Promise<void> {
  const { rows } = await db.execute<{ bytes: string }>(sql`
    select coalesce(sum(bytes), 0) as bytes from (
      select octet_length(concat(name, note, geometry, drawn_geometry)) from areas where ground_id = ${groundId}
      union all
      select octet_length(concat(name, note, no_shoot_sectors)) from pins where ground_id = ${groundId}
    ) as parts (bytes)`);
  if (Number(rows[0]?.bytes) > GROUND_LIMITS.mapMegabytes * 1e6) {
    throw overLimit(GROUND_LIMITS.mapMegabytes, "MB of outlines, names and notes on a ground");
  }
}

/** Runs an admin's change to a ground's map in a transaction, and tells those who see the map. */
export function editGround<Result>(
  ctx: Context,
  userId: string,
  groundId: string,
  edit: (ctx: Context) => Promise<Result>,
): Promise<Result> {
  return holdingGround(ctx, userId, groundId, "admin", async (ctx) => {
    const result = await edit(ctx);
    await requireMapFits(ctx, groundId);
    await announceGroundMap(ctx, groundId);
    return result;
  });
}
