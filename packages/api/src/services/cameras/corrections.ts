import { instantOf } from "@hgm/shared/rules/cameras/wall-clock";
import type { Correction, CorrectionInput } from "@hgm/shared/schemas/camera-media";
import { CAMERA_LIMITS } from "@hgm/shared/schemas/cameras";
import type { Page } from "@hgm/shared/schemas/common";
import { DAY_MS, MINUTE_MS } from "@hgm/shared/time";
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
import { announceCamera } from "./announce";
import { shownOn } from "./gallery";
import { lockCamera, OPEN_DOUBT, regroup } from "./regroup";

type CorrectionRow = typeof cameraCorrections.$inferSelect;

/** The embedded database runs one transaction at a time, and a hunt's messages must not wait long. */
const PICTURES_PER_STEP = 200;

const correctedBy = (id: string) => arrayContains(cameraMedia.correctionIds, [id]);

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

/**
 * Adds a correction to some pictures, or takes it off, a step at a time. Each picture lists its own
 * corrections, so one that a crash leaves half done is counted as such, and can be undone.
 */
async function shift(
  ctx: Context,
  correction: CorrectionRow,
  rows: { id: string }[],
  sign: 1 | -1,
) {
  const { id, cameraId, shiftS } = correction;
  const { takenAt, burstId, correctionIds } = cameraMedia;
  const change = {
    takenAt: sql`${takenAt} + make_interval(secs => ${sign * shiftS})`,
    correctionIds: sql`${sql.raw(sign > 0 ? "array_append" : "array_remove")}(${correctionIds}, ${id}::uuid)`,
  };
  for (let at = 0; at < rows.length; at += PICTURES_PER_STEP) {
    const ids = rows.slice(at, at + PICTURES_PER_STEP).map((row) => row.id);
    await inTransaction(ctx, async (ctx) => {
      const camera = await lockCamera(ctx, cameraId);
      const moved = await ctx.db
        .update(cameraMedia)
        .set(change)
        .where(and(inArray(cameraMedia.id, ids), sign < 0 ? correctedBy(id) : undefined))
        .returning({ burstId, takenAt });
      const [standing] = await ctx.db
        .update(cameraCorrections)
        .set({ count: sql`${cameraCorrections.count} + ${sign * moved.length}` })
        .where(eq(cameraCorrections.id, id))
        .returning();
      if (!standing) throw notFound("correction");
      await regroup(
        ctx,
        camera,
        moved.map((row) => row.burstId),
        moved.map((row) => row.takenAt),
      );
    });
  }
}

/** Moves a range by as much as one of its pictures was off. What the camera wrote is kept. */
export async function applyCorrection(
  ctx: Context,
  userId: string,
  cameraId: string,
  input: CorrectionInput,
): Promise<Correction> {
  const { camera } = await requireCamera(ctx, userId, cameraId, "admin");
  const isAnchor = eq(cameraMedia.id, input.mediaId);
  const [anchor] = await ctx.db.select().from(cameraMedia).where(isAnchor);
  if (anchor?.cameraId !== cameraId) throw notFound("picture");

  const actual = instantOf(input.actualTime, { timeZone: camera.timeZone, clockMode: "local" });
  if (actual > +anchor.receivedAt + MINUTE_MS) {
    throw badField("actualTime", "Is later than the picture arrived", "after_arrival");
  }
  const made = await ctx.db.$count(cameraCorrections, eq(cameraCorrections.cameraId, cameraId));
  if (made >= CAMERA_LIMITS.correctionsPerCamera) {
    throw overLimit(CAMERA_LIMITS.correctionsPerCamera, "corrections for a camera");
  }
  const limit = CAMERA_LIMITS.picturesPerCorrection;
  const range = or(isAnchor, rangeOf(input, anchor, camera));
  const rows = await idsWhere(ctx, camera, range).limit(limit + 1);
  if (rows.length > limit) throw overLimit(limit, "pictures in one correction");

  const shiftS = Math.round((actual - +anchor.takenAt) / 1000);
  const [correction] = (await ctx.db
    .insert(cameraCorrections)
    .values({ cameraId, shiftS, count: 0, createdAt: nowDate(ctx) })
    .returning()) as [CorrectionRow];
  await shift(ctx, correction, rows, 1);
  return present({ ...correction, count: rows.length });
}

/** Corrections add up, so any one of them can be taken back, in any order. */
export async function revertCorrection(
  ctx: Context,
  userId: string,
  cameraId: string,
  id: string,
): Promise<void> {
  const { camera } = await requireCamera(ctx, userId, cameraId, "admin");
  const isIt = and(eq(cameraCorrections.id, id), eq(cameraCorrections.cameraId, cameraId));
  const [correction] = await ctx.db.select().from(cameraCorrections).where(isIt);
  if (!correction) throw notFound("correction");

  const takeOff = async (ctx: Context) =>
    shift(ctx, correction, await idsWhere(ctx, camera, correctedBy(id)), -1);
  await takeOff(ctx);
  await inTransaction(ctx, async (ctx) => {
    // Pictures that arrived meanwhile may have been given it too.
    announceCamera(ctx, await lockCamera(ctx, cameraId));
    await takeOff(ctx);
    await ctx.db.delete(cameraCorrections).where(isIt);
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
