import type { Keyed } from "@hgm/shared/schemas/common";
import { GROUND_LIMITS, type Area, type areaInputSchema } from "@hgm/shared/schemas/ground";
import { and, eq, type SQL } from "drizzle-orm";
import type { z } from "zod";
import type { Context } from "../../context";
import { areas, grounds } from "../../db/schema/grounds";
import { badField, notFound, overLimit } from "../../lib/refusal";
import { idFor } from "../../lib/request-key";
import { editGround } from "./edit";
import { surveyDrawing } from "./survey";

type AreaInput = z.output<typeof areaInputSchema>;

const areaAt = (groundId: string, areaId: string): SQL | undefined =>
  and(eq(areas.groundId, groundId), eq(areas.id, areaId));

/** A zone wholly outside is kept: it is the neighbour's farm, and the shot check still needs it. */
async function fitToBoundary(
  ctx: Context,
  groundId: string,
  { kind, geometry }: Pick<AreaInput, "kind" | "geometry">,
): Promise<Pick<Area, "geometry" | "drawnGeometry" | "clipped">> {
  const [ground] = await ctx.db
    .select({ boundary: grounds.boundary })
    .from(grounds)
    .where(eq(grounds.id, groundId));
  const { clippings } = await surveyDrawing(ctx, "geometry", {
    drawn: geometry,
    boundary: ground!.boundary,
    shapes: [geometry],
  });
  const clipping = clippings[0]!;
  if (kind === "subarea" && !clipping.geometry)
    throw badField(
      "geometry",
      "A subarea must lie inside the boundary, at least in part",
      "outside_boundary",
    );
  return { ...clipping, drawnGeometry: geometry };
}

export function addArea(
  ctx: Context,
  userId: string,
  groundId: string,
  { requestKey, ...input }: Keyed<AreaInput>,
): Promise<Area> {
  const id = idFor(requestKey, userId, groundId);
  return editGround(ctx, userId, groundId, async (ctx) => {
    if (await ctx.db.$count(areas, areaAt(groundId, id)))
      return changeArea(ctx, userId, groundId, id, input);
    if ((await ctx.db.$count(areas, eq(areas.groundId, groundId))) >= GROUND_LIMITS.areas)
      throw overLimit(GROUND_LIMITS.areas, "areas on a ground");
    const [area] = await ctx.db
      .insert(areas)
      .values({ ...input, id, groundId, ...(await fitToBoundary(ctx, groundId, input)) })
      .returning();
    return area!;
  });
}

export function changeArea(
  ctx: Context,
  userId: string,
  groundId: string,
  areaId: string,
  change: Partial<AreaInput>,
): Promise<Area> {
  return editGround(ctx, userId, groundId, async (ctx) => {
    const [before] = await ctx.db.select().from(areas).where(areaAt(groundId, areaId));
    if (!before) throw notFound("area");
    const { kind = before.kind, geometry = before.drawnGeometry } = change;
    const shape =
      change.geometry || kind !== before.kind
        ? await fitToBoundary(ctx, groundId, { kind, geometry })
        : {};
    const [area] = await ctx.db
      .update(areas)
      .set({ ...change, kind, ...shape })
      .where(areaAt(groundId, areaId))
      .returning();
    return area!;
  });
}

export function removeArea(
  ctx: Context,
  userId: string,
  groundId: string,
  areaId: string,
): Promise<void> {
  return editGround(ctx, userId, groundId, async (ctx) => {
    const { rowCount } = await ctx.db.delete(areas).where(areaAt(groundId, areaId));
    if (!rowCount) throw notFound("area");
  });
}
