import { randomUUID } from "node:crypto";
import { BURST_GAP_MS, groupBursts } from "@hgm/shared/rules/cameras/bursts";
import { eq, sql } from "drizzle-orm";
import type { Context } from "../../context";
import { cameraBursts, cameraMedia, type CameraRow, cameras } from "../../db/schema/cameras";
import { notFound } from "../../lib/refusal";
import { announceCamera } from "./announce";

type BurstRow = typeof cameraBursts.$inferSelect;
type Frame = Awaited<ReturnType<typeof framesOf>>[number];

const BURSTS_PER_INSERT = 500;

/** The doubt that still stands: none, once an admin has corrected the time. */
export const OPEN_DOUBT = sql<boolean>`(${cameraMedia.doubt} is not null and cardinality(${cameraMedia.correctionIds}) = 0)`;
const ALONE = sql<boolean>`(${cameraMedia.timeLapse} or ${cameraMedia.doubt} is not distinct from 'missing')`;

/** Makes changes to one camera's pictures take turns, until the transaction ends. */
export async function lockCamera(ctx: Context, cameraId: string): Promise<CameraRow> {
  const [camera] = await ctx.db
    .select()
    .from(cameras)
    .where(eq(cameras.id, cameraId))
    .for("no key update");
  if (!camera) throw notFound("camera");
  return camera;
}

async function framesOf(ctx: Context, burstIds: string[]) {
  const { id, seq, burstId, kind, bytes, species, favourite, empty, timeLapse } = cameraMedia;
  const { takenAt, receivedAt, shownAt } = cameraMedia;
  const rows = await ctx.db
    .select({
      ...{ id, seq, burstId, kind, bytes, species, favourite, empty, timeLapse },
      ...{ takenAt, receivedAt, shownAt, doubtful: OPEN_DOUBT, alone: ALONE },
    })
    .from(cameraMedia)
    .where(sql`${burstId} = any(${sql.param(burstIds)}::uuid[])`)
    .orderBy(cameraMedia.fileName, seq);
  return rows.map((row) => ({ ...row, takenAt: +row.takenAt, receivedAt: +row.receivedAt }));
}

/** The bursts that a frame taken at one of these moments could join. */
async function burstsNear(ctx: Context, cameraId: string, moments: Date[]): Promise<string[]> {
  if (moments.length === 0) return [];
  const gap = sql`${BURST_GAP_MS} * interval '1 millisecond'`;
  const { rows } = await ctx.db.execute<{ id: string }>(sql`
    select distinct near.id from unnest(${sql.param(moments)}::timestamptz[]) as moment, lateral (
      select ${cameraMedia.burstId} as id from ${cameraMedia}
      where ${cameraMedia.cameraId} = ${cameraId} and not ${ALONE}
        and ${cameraMedia.takenAt} between moment - ${gap} and moment + ${gap}
      order by ${cameraMedia.takenAt} desc, ${cameraMedia.seq} desc limit 300
    ) as near`);
  return rows.map(({ id }) => id);
}

function summaryOf(camera: CameraRow, id: string, frames: Frame[]): BurstRow {
  const [first] = frames as [Frame, ...Frame[]];
  const withGame = frames.filter((frame) => !frame.empty);
  const cover = withGame.find((frame) => frame.favourite) ?? withGame[0] ?? first;
  const latest = (times: number[]) => new Date(Math.max(...times));
  return {
    id,
    seq: first.seq,
    cameraId: camera.id,
    groundId: camera.groundId,
    coverId: cover.id,
    shownAt: first.shownAt,
    takenAt: new Date(first.takenAt),
    endedAt: latest(frames.map((frame) => frame.takenAt)),
    arrivedAt: latest(frames.map((frame) => frame.receivedAt)),
    count: frames.length,
    bytes: frames.reduce((sum, frame) => sum + frame.bytes, 0),
    hasImage: frames.some((frame) => frame.kind === "image"),
    hasVideo: frames.some((frame) => frame.kind === "video"),
    doubtful: first.doubtful,
    timeLapse: first.timeLapse,
    species: [...new Set(frames.flatMap((frame) => frame.species ?? []))],
    favourite: frames.some((frame) => frame.favourite),
    // A burst with an animal in one frame is kept whole.
    empty: withGame.length === 0,
  };
}

async function replaceBursts(ctx: Context, cameraId: string, ids: string[], fresh: BurstRow[]) {
  const { count, bytes, empty } = cameraBursts;
  const stale = await ctx.db
    .delete(cameraBursts)
    .where(sql`${cameraBursts.id} = any(${sql.param(ids)}::uuid[])`)
    .returning({ count, bytes, empty });
  for (let at = 0; at < fresh.length; at += BURSTS_PER_INSERT) {
    await ctx.db.insert(cameraBursts).values(fresh.slice(at, at + BURSTS_PER_INSERT));
  }
  const change = (measure: (burst: (typeof stale)[number]) => number) => {
    const total = (bursts: typeof stale) => bursts.reduce((sum, one) => sum + measure(one), 0);
    return total(fresh) - total(stale);
  };
  await ctx.db
    .update(cameras)
    .set({
      mediaCount: sql`${cameras.mediaCount} + ${change((burst) => burst.count)}`,
      storedBytes: sql`${cameras.storedBytes} + ${change((burst) => burst.bytes)}`,
      shownCount: sql`${cameras.shownCount} + ${change((burst) => Number(!burst.empty))}`,
      hiddenCount: sql`${cameras.hiddenCount} + ${change((burst) => Number(burst.empty))}`,
    })
    .where(eq(cameras.id, cameraId));
}

/**
 * Brings a locked camera's bursts and counters up to date, after frames of `burstIds` were added,
 * marked, moved or deleted. `movedTo` holds the times of those that were added or moved.
 */
export async function regroup(
  ctx: Context,
  camera: CameraRow,
  burstIds: string[],
  movedTo: Date[] = [],
): Promise<void> {
  const touched = [...new Set([...(await burstsNear(ctx, camera.id, movedTo)), ...burstIds])];
  const frames = await framesOf(ctx, touched);

  // A burst keeps the id that its earliest arrival had, so that an open viewer stays on it.
  const free = new Set(touched);
  const moves: { id: string; burstId: string }[] = [];
  const bursts = groupBursts(frames).map((burst) => {
    const heir = [...burst].sort((a, b) => a.seq - b.seq).find(({ burstId }) => free.has(burstId));
    const burstId = heir?.burstId ?? randomUUID();
    free.delete(burstId);
    for (const { id } of burst.filter((frame) => frame.burstId !== burstId)) {
      moves.push({ id, burstId });
    }
    return summaryOf(camera, burstId, burst);
  });

  if (moves.length > 0) {
    const column = (name: "id" | "burstId") => sql.param(moves.map((move) => move[name]));
    await ctx.db.execute(sql`
      update ${cameraMedia} set burst_id = move.burst_id
      from unnest(${column("id")}::uuid[], ${column("burstId")}::uuid[]) as move (id, burst_id)
      where ${cameraMedia.id} = move.id`);
  }
  await replaceBursts(ctx, camera.id, touched, bursts);
  announceCamera(ctx, camera);
}
