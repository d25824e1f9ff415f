import { DAY_MS, instantOf } from "@hgm/shared/rules/cameras/wall-clock";
import type { Correction, CorrectionInput } from "@hgm/shared/schemas/camera-media";
import { CAMERA_LIMITS } from "@hgm/shared/schemas/cameras";
import type { Page } from "@hgm/shared/schemas/common";
import { and, arrayContains, between, desc, eq, inArray, ne, or, type SQL, sql } from "drizzle-orm";
import { type Context, inTransaction, nowDate } from "../../context";
import {
  cameraCorrections,
  cameraMedia,
  type CameraRow,
  type MediaRow,
} from "../../db/schema/cameras";
import { badField, notFound, overLimit } from "../../lib/refusal";
import { requireCamera } from "../access/camera";
import { shownOn } from "./gallery";
import { lockCamera, OPEN_DOUBT, regroup } from "./regroup";

type CorrectionRow = typeof cameraCorrections.$inferSelect;

/** Regrouping this many at a time keeps each step short. */
const PICTURES_PER_STEP = 500;

const present = (row: CorrectionRow): Correction => ({
  ...row,
  createdAt: row.createdAt.toISOString(),
});

/** The pictures whose clock was wrong in the same way: off by as much, or on the same card. */
function withSameFault(anchor: MediaRow): SQL | undefined {
  if (!anchor.doubt || anchor.doubt === "missing") return eq(cameraMedia.burstId, anchor.burstId);
  const { receivedAt, takenAt } = cameraMedia;
  const lagS = (+anchor.receivedAt - +anchor.takenAt) / 1000;
  const received = +anchor.receivedAt;
  return and(
    OPEN_DOUBT,
    eq(cameraMedia.doubt, anchor.doubt),
    eq(cameraMedia.fromCard, anchor.fromCard),
    anchor.fromCard
      ? between(receivedAt, new Date(received - DAY_MS), new Date(received + DAY_MS))
      : sql`abs(extract(epoch from ${receivedAt} - ${takenAt}) - ${lagS}) < ${DAY_MS / 1000}`,
  );
}

function rangeOf(input: CorrectionInput, anchor: MediaRow, camera: CameraRow): SQL | undefined {
  if (input.scope === "burst") return eq(cameraMedia.burstId, anchor.burstId);
  if (input.scope === "sameFault") return withSameFault(anchor);
  // A picture timed by its receipt owes nothing to the camera's clock, and one with another kind of
  // fault would be moved to a wrong time that no longer looks doubtful.
  const isDoubtful = anchor.doubt !== null && anchor.correctionIds.length === 0;
  return and(
    shownOn(cameraMedia, input, camera.timeZone),
    ne(cameraMedia.timeSource, "receipt"),
    isDoubtful ? withSameFault(anchor) : sql`not ${OPEN_DOUBT}`,
  );
}

const idsWhere = (ctx: Context, camera: CameraRow, which: SQL | undefined) =>
  ctx.db
    .select({ id: cameraMedia.id })
    .from(cameraMedia)
    .where(and(eq(cameraMedia.cameraId, camera.id), which))
    .orderBy(cameraMedia.takenAt);

async function shift(
  ctx: Context,
  camera: CameraRow,
  rows: { id: string }[],
  byS: number,
  correctionIds: SQL,
) {
  for (let at = 0; at < rows.length; at += PICTURES_PER_STEP) {
    const ids = rows.slice(at, at + PICTURES_PER_STEP).map(({ id }) => id);
    const moved = await ctx.db
      .update(cameraMedia)
      .set({ takenAt: sql`${cameraMedia.takenAt} + make_interval(secs => ${byS})`, correctionIds })
      .where(inArray(cameraMedia.id, ids))
      .returning({ burstId: cameraMedia.burstId, takenAt: cameraMedia.takenAt });
    await regroup(
      ctx,
      camera,
      moved.map((row) => row.burstId),
      moved.map((row) => row.takenAt),
    );
  }
}

/** Moves a range by as much as one of its pictures was off. What the camera wrote is kept. */
export function applyCorrection(
  ctx: Context,
  userId: string,
  cameraId: string,
  input: CorrectionInput,
): Promise<Correction> {
  return inTransaction(ctx, async (ctx) => {
    await requireCamera(ctx, userId, cameraId, "admin");
    const camera = await lockCamera(ctx, cameraId);
    const isAnchor = eq(cameraMedia.id, input.mediaId);
    const [anchor] = await ctx.db.select().from(cameraMedia).where(isAnchor);
    if (anchor?.cameraId !== cameraId) throw notFound("picture");

    const actual = instantOf(input.actualTime, { timeZone: camera.timeZone, clockMode: "local" });
    if (actual > +anchor.receivedAt + 60_000) {
      throw badField("actualTime", "Is later than the picture arrived", "after_arrival");
    }
    const limit = CAMERA_LIMITS.picturesPerCorrection;
    const rows = await idsWhere(ctx, camera, or(isAnchor, rangeOf(input, anchor, camera))).limit(
      limit + 1,
    );
    if (rows.length > limit) throw overLimit(limit, "pictures in one correction");

    const shiftS = Math.round((actual - +anchor.takenAt) / 1000);
    const [correction] = (await ctx.db
      .insert(cameraCorrections)
      .values({ cameraId, shiftS, count: rows.length, createdAt: nowDate(ctx) })
      .returning()) as [CorrectionRow];
    await shift(
      ctx,
      camera,
      rows,
      shiftS,
      sql`${cameraMedia.correctionIds} || ${correction.id}::uuid`,
    );
    return present(correction);
  });
}

/** Corrections add up, so any one of them can be taken back, in any order. */
export function revertCorrection(
  ctx: Context,
  userId: string,
  cameraId: string,
  id: string,
): Promise<void> {
  return inTransaction(ctx, async (ctx) => {
    await requireCamera(ctx, userId, cameraId, "admin");
    const camera = await lockCamera(ctx, cameraId);
    const [correction] = await ctx.db
      .delete(cameraCorrections)
      .where(and(eq(cameraCorrections.id, id), eq(cameraCorrections.cameraId, cameraId)))
      .returning();
    if (!correction) throw notFound("correction");
    const rows = await idsWhere(ctx, camera, arrayContains(cameraMedia.correctionIds, [id]));
    const without = sql`array_remove(${cameraMedia.correctionIds}, ${id}::uuid)`;
    await shift(ctx, camera, rows, -correction.shiftS, without);
  });
}

export async function correctionsOf(
  ctx: Context,
  userId: string,
  cameraId: string,
): Promise<Page<Correction>> {
  await requireCamera(ctx, userId, cameraId, "member");
  const rows = await ctx.db
    .select()
    .from(cameraCorrections)
    .where(eq(cameraCorrections.cameraId, cameraId))
    .orderBy(desc(cameraCorrections.createdAt));
  return { items: rows.map(present), total: rows.length };
}
