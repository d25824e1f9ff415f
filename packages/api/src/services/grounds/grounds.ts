import type { Keyed, Page, PageQuery } from "@hgm/shared/schemas/common";
import type { Outline } from "@hgm/shared/schemas/geometry";
import { GROUND_LIMITS, type Ground, type GroundSummary } from "@hgm/shared/schemas/ground";
import { and, desc, eq, gte, inArray, or, sql } from "drizzle-orm";
import { inTransaction, nowDate, type Context } from "../../context";
import { areas, grounds, memberships } from "../../db/schema/grounds";
import { hunts, positionFixes } from "../../db/schema/hunts";
import { pageOfAll } from "../../lib/paging";
import { overLimit, Refusal } from "../../lib/refusal";
import { idFor } from "../../lib/request-key";
import { cutSockets, groundRoom } from "../../realtime/audience";
import { groundRoles, requireGround } from "../access/ground";
import { announceHunt } from "../hunts/announce";
import { editGround } from "./edit";
import { announceGroundMap, byName, lockGround, readGroundMap } from "./ground-map";
import { surveyDrawing } from "./survey";

interface GroundInput {
  name: string;
  boundary: Outline;
}

export async function groundsOf(
  ctx: Context,
  userId: string,
  query: PageQuery,
): Promise<Page<GroundSummary>> {
  const mine = await ctx.db
    .select({ id: grounds.id, name: grounds.name, role: memberships.role })
    .from(memberships)
    .innerJoin(grounds, eq(grounds.id, memberships.groundId))
    .where(eq(memberships.userId, userId));
  const page = pageOfAll(query, mine.sort(byName));
  const nextHunts = await ctx.db
    .selectDistinctOn([hunts.groundId], {
      groundId: hunts.groundId,
      id: hunts.id,
      title: hunts.title,
      startAt: hunts.startAt,
      isLive: sql<boolean>`${hunts.status} = 'live'`,
    })
    .from(hunts)
    .where(
      and(
        inArray(
          hunts.groundId,
          page.items.map(({ id }) => id),
        ),
        or(
          eq(hunts.status, "live"),
          and(eq(hunts.status, "planned"), gte(hunts.endAt, nowDate(ctx))),
        ),
      ),
    )
    .orderBy(hunts.groundId, desc(eq(hunts.status, "live")), hunts.startAt);

  const items = page.items.map(async ({ id, role }): Promise<GroundSummary> => {
    const { areas, pins, ...ground } = await readGroundMap(ctx, id);
    const next = nextHunts.find(({ groundId }) => groundId === id);
    return {
      ...ground,
      role,
      memberCount: (await groundRoles.get(ctx, id)).size,
      nextHunt: next
        ? {
            id: next.id,
            title: next.title,
            startAt: next.startAt.toISOString(),
            status: next.isLive ? "live" : "planned",
          }
        : null,
    };
  });
  return { ...page, items: await Promise.all(items) };
}

export async function readGround(ctx: Context, userId: string, groundId: string): Promise<Ground> {
  const role = await requireGround(ctx, userId, groundId, "map");
  return { ...(await readGroundMap(ctx, groundId)), role };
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

/** Checks no rights. */
function eraseGround(ctx: Context, groundId: string): Promise<void> {
  return inTransaction(ctx, async (ctx) => {
    await lockGround(ctx, groundId);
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

export async function removeGround(ctx: Context, userId: string, groundId: string): Promise<void> {
  await requireGround(ctx, userId, groundId, "admin");
  if (await ctx.db.$count(hunts, and(eq(hunts.groundId, groundId), eq(hunts.status, "live")))) {
    throw new Refusal(409, "hunt_live", "A hunt is live on this ground. End it first.");
  }
  await eraseGround(ctx, groundId);
}
