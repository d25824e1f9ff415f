import { speciesKey } from "@hgm/shared/rules/species";
import type { Marks, Selection } from "@hgm/shared/schemas/camera-media";
import { and, eq, inArray, or, type SQL } from "drizzle-orm";
import { type Context, inTransaction } from "../../context";
import { cameraMedia, cameras } from "../../db/schema/cameras";
import { badField } from "../../lib/refusal";
import { requireGround } from "../access/ground";
import { discardFiles } from "./leftovers";
import { lockCamera, regroup } from "./regroup";

type Change = (ctx: Context, which: SQL | undefined) => Promise<{ burstId: string }[]>;

/** A burst may have a hundred frames, and all those of a step are read in one turn. */
const BURSTS_PER_STEP = 20;
const BURST_ID = { burstId: cameraMedia.burstId };

/** Changes the selected frames camera by camera. Ids from other grounds select nothing. */
function changeSelected(ctx: Context, groundId: string, selection: Selection, change: Change) {
  const selected = or(
    inArray(cameraMedia.burstId, selection.burstIds),
    inArray(cameraMedia.id, selection.mediaIds),
  );
  return inTransaction(ctx, async (ctx) => {
    const owners = await ctx.db
      .selectDistinct({ id: cameras.id })
      .from(cameraMedia)
      .innerJoin(cameras, eq(cameras.id, cameraMedia.cameraId))
      .where(and(selected, eq(cameras.groundId, groundId)))
      .orderBy(cameras.id);
    let count = 0;
    for (const { id } of owners) {
      const camera = await lockCamera(ctx, id);
      const changed = await change(ctx, and(selected, eq(cameraMedia.cameraId, id)));
      const burstIds = [...new Set(changed.map(({ burstId }) => burstId))];
      for (let at = 0; at < burstIds.length; at += BURSTS_PER_STEP) {
        await regroup(ctx, camera, burstIds.slice(at, at + BURSTS_PER_STEP));
      }
      count += changed.length;
    }
    return { count };
  });
}

/** Marks belong to the team: what one member tags, all see. */
export async function markSelected(
  ctx: Context,
  userId: string,
  groundId: string,
  { favourite, species, empty, ...selection }: Selection & Marks,
): Promise<{ count: number }> {
  await requireGround(ctx, userId, groundId, "member");
  if (favourite === undefined && species === undefined && empty === undefined) {
    throw badField("body", "Give favourite, species or empty");
  }
  // Naming an animal in a hidden picture brings it back.
  const marks = {
    favourite,
    species: species && speciesKey(species),
    empty: empty ?? (species ? false : undefined),
  };
  return changeSelected(ctx, groundId, selection, (ctx, which) =>
    ctx.db.update(cameraMedia).set(marks).where(which).returning(BURST_ID),
  );
}

export async function deleteSelected(
  ctx: Context,
  userId: string,
  groundId: string,
  selection: Selection,
): Promise<{ count: number }> {
  await requireGround(ctx, userId, groundId, "admin");
  return changeSelected(ctx, groundId, selection, async (ctx, which) => {
    await discardFiles(ctx, which);
    return ctx.db.delete(cameraMedia).where(which).returning(BURST_ID);
  });
}
