import type { Keyed } from "@hgm/shared/schemas/common";
import type { Outline } from "@hgm/shared/schemas/geometry";
import { GROUND_LIMITS, type Ground } from "@hgm/shared/schemas/ground";
import { and, eq, inArray, sql } from "drizzle-orm";
import { inTransaction, nowDate, type Context } from "../../context";
import { areas, grounds, memberships } from "../../db/schema/grounds";
import { hunts, positionFixes } from "../../db/schema/hunts";
import { overLimit, Refusal } from "../../lib/refusal";
import { idFor } from "../../lib/request-key";
import { cutSockets, groundRoom } from "../../realtime/audience";
import { groundRoles, requireGround } from "../access/ground";
import { announceHunt } from "../hunts/announce";
import { editGround } from "./edit";
import { announceGroundMap, readLoadedMap } from "./ground-map";
import { holdingGround } from "./lock";
import { surveyDrawing } from "./survey";

interface GroundInput {
  name: string;
  boundary: Outline;
}

export async function readGround(ctx: Context, userId: string, groundId: string): Promise<Ground> {
  const role = await requireGround(ctx, userId, groundId, "map");
  const { map, digest } = await readLoadedMap(ctx, groundId);
  return { ...map, role, etag: `"${role}-${digest}"` };
}

export async function requireRoomForGround(ctx: Context, userId: string): Promise<void> {
  if (
    (await ctx.db.$count(memberships, eq(memberships.userId, userId))) >=
    GROUND_LIMITS.groundsPerUser
  ) {
    throw overLimit(GROUND_LIMITS.groundsPerUser, "grounds for each user");
  }
}

export async function addGround(
  ctx: Context,
  userId: string,
  { name, boundary, requestKey }: Keyed<GroundInput>,
): Promise<Ground> {
  const id = idFor(requestKey, userId);
  if (!(await ctx.db.$count(grounds, eq(grounds.id, id)))) await requireRoomForGround(ctx, userId);
  const { hectares } = await surveyDrawing(ctx, "boundary", {
    drawn: boundary,
    boundary,
    shapes: [],
  });
  const isNew = await inTransaction(ctx, async (ctx) => {
    const now = nowDate(ctx);
    const [ground] = await ctx.db
      .insert(grounds)
      .values({ id, name, boundary, hectares, createdBy: userId, createdAt: now })
      .onConflictDoNothing()
      .returning({ id: grounds.id });
    if (!ground) return false;
    await ctx.db.insert(memberships).values({ groundId: id, userId, role: "admin", joinedAt: now });
    await announceGroundMap(ctx, id);
    return true;
  });
  return isNew ? readGround(ctx, userId, id) : changeGround(ctx, userId, id, { name, boundary });
}

/** Areas are clipped from their shapes as drawn, so one that the boundary lost comes back with it. */
export async function redrawBoundary(
  ctx: Context,
  groundId: string,
  boundary: Outline,
): Promise<void> {
  const drawn = await ctx.db.select().from(areas).where(eq(areas.groundId, groundId));
  const { hectares, clippings } = await surveyDrawing(ctx, "boundary", {
    drawn: boundary,
    boundary,
    shapes: drawn.map((area) => area.drawnGeometry),
  });
  await ctx.db.update(grounds).set({ boundary, hectares }).where(eq(grounds.id, groundId));
  for (const [index, area] of drawn.entries()) {
    const clipping = clippings[index]!;
    if (area.clipped || clipping.clipped)
      await ctx.db.update(areas).set(clipping).where(eq(areas.id, area.id));
  }
}

export async function changeGround(
  ctx: Context,
  userId: string,
  groundId: string,
  { name, boundary }: Partial<GroundInput>,
): Promise<Ground> {
  await editGround(ctx, userId, groundId, async (ctx) => {
    if (boundary) await redrawBoundary(ctx, groundId, boundary);
    if (name) {
      const renamed = await ctx.db
        .update(grounds)
        .set({ name })
        .where(and(eq(grounds.id, groundId), sql`${grounds.name} <> ${name}`));
      if (renamed.rowCount) await announceHuntsOf(ctx, groundId);
    }
  });
  return readGround(ctx, userId, groundId);
}

async function announceHuntsOf(ctx: Context, groundId: string): Promise<void> {
  for (const { id } of await ctx.db
    .select({ id: hunts.id })
    .from(hunts)
    .where(eq(hunts.groundId, groundId)))
    await announceHunt(ctx, id);
}

/** The hunts are locked, so that none starts before the transaction ends. */
async function requireNoLiveHunt({ db }: Context, groundId: string): Promise<void> {
  const all = await db
    .select({ status: hunts.status })
    .from(hunts)
    .where(eq(hunts.groundId, groundId))
    .for("no key update");
  if (all.some(({ status }) => status === "live"))
    throw new Refusal(409, "hunt_live", "A hunt is live on this ground. End it first.");
}

export function removeGround(ctx: Context, userId: string, groundId: string): Promise<void> {
  return holdingGround(ctx, userId, groundId, "admin", async (ctx) => {
    await requireNoLiveHunt(ctx, groundId);
    await announceGroundMap(ctx, groundId);
    await announceHuntsOf(ctx, groundId);
    for (const feature of ctx.features) await feature.groundDeleted?.(ctx, groundId);
    const itsHunts = ctx.db
      .select({ id: hunts.id })
      .from(hunts)
      .where(eq(hunts.groundId, groundId));
    await ctx.db.delete(positionFixes).where(inArray(positionFixes.huntId, itsHunts));
    await ctx.db.delete(grounds).where(eq(grounds.id, groundId));
    groundRoles.forget(ctx, groundId);
    cutSockets(ctx, groundRoom(groundId));
  });
}
