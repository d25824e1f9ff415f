import { createWriteStream } from "node:fs";
import { pipeline } from "node:stream/promises";
import type { CameraMediaKind, CopyState } from "@hgm/shared/schemas/camera-media";
import { MINUTE_MS } from "@hgm/shared/time";
import { and, desc, eq, isNull, lt, or, sql } from "drizzle-orm";
import { type Context, nowDate, perServer } from "../../context";
import { cameraMedia, cameras, type MediaRow } from "../../db/schema/cameras";
import { CONVERSION_TIMEOUT_MS, ffmpegConverter } from "../../gateways/ffmpeg";
import { errorCodeOf } from "../../gateways/file-store/file-store";
import { announceCamera } from "./announce";
import { filesOf } from "./files";
import { thumbnailOf, viewingCopyOf } from "./formats/picture";
import { removeFilesOf } from "./leftovers";

/** A claim outlasts the work, and then lets another run take over from one that was killed. */
const CLAIM_MS = { image: MINUTE_MS / 2, video: 2 * CONVERSION_TIMEOUT_MS };
/** A file that takes the server down with it must not do so for ever. */
const MAX_ATTEMPTS = 3;

const workshopOf = perServer((ctx) => {
  const stop = new AbortController();
  ctx.onStop(() => stop.abort());
  return { stopping: stop.signal, converter: ffmpegConverter(ctx.env.PATH ?? "", stop.signal) };
});

/** The newest first, since that is the one that somebody is waiting to see. */
async function claim(ctx: Context, kind: CameraMediaKind): Promise<MediaRow | undefined> {
  const { id, state, claimedUntil, attempts } = cameraMedia;
  const free = or(isNull(claimedUntil), lt(claimedUntil, nowDate(ctx)));
  const next = ctx.db
    .select({ id })
    .from(cameraMedia)
    .where(and(sql`${state} = 'pending'`, eq(cameraMedia.kind, kind), free))
    .orderBy(desc(cameraMedia.seq))
    .limit(1)
    .for("update", { skipLocked: true });
  const [media] = await ctx.db
    .update(cameraMedia)
    .set({
      claimedUntil: new Date(ctx.clock.now() + CLAIM_MS[kind]),
      attempts: sql`${attempts} + 1`,
    })
    .where(eq(id, next))
    .returning();
  return media;
}

/** Null where the file is at fault. Trouble with the store is thrown, to be tried again. */
function decoded<Result>(ctx: Context, work: Promise<Result>): Promise<Result | null> {
  return work.catch((err: unknown) => {
    if (workshopOf(ctx).stopping.aborted || errorCodeOf(err) === "ENOSPC") throw err;
    ctx.log.warn({ err }, "a camera's file could not be converted");
    return null;
  });
}

async function copyPicture(ctx: Context, media: MediaRow, path: string): Promise<CopyState> {
  const view = await decoded(ctx, viewingCopyOf(path));
  if (!view) return "failed";
  const files = filesOf(media);
  await Promise.all([
    ctx.files.put(files.view, view),
    thumbnailOf(view).then((thumb) => ctx.files.put(files.thumb, thumb)),
  ]);
  return "ready";
}

function copyVideo(ctx: Context, media: MediaRow, path: string): Promise<CopyState> {
  const { converter } = workshopOf(ctx);
  const video = { path, contentType: media.contentType };
  return ctx.files.withScratchFile(async (mp4) => {
    const converted = converter
      .toMp4(video, mp4, !media.playable)
      .then(() => converter.poster({ path: mp4, contentType: "video/mp4" }, media.durationS))
      .then(thumbnailOf);
    const thumb = await decoded(ctx, converted);
    if (!thumb) return "failed";
    await ctx.files.putScratchFile(filesOf(media).view, mp4);
    await ctx.files.put(filesOf(media).thumb, thumb);
    return "ready";
  });
}

async function copy(ctx: Context, media: MediaRow): Promise<CopyState> {
  if (media.attempts > MAX_ATTEMPTS) return "failed";
  const isVideo = media.kind === "video";
  if (isVideo && !(await workshopOf(ctx).converter.isInstalled())) return "needsFfmpeg";
  return ctx.files.withScratchFile(async (path) => {
    const original = await ctx.files.open(filesOf(media).original);
    if (!original) return "failed";
    await pipeline(original, createWriteStream(path));
    return (isVideo ? copyVideo : copyPicture)(ctx, media, path);
  });
}

async function finish(ctx: Context, media: MediaRow, state: CopyState) {
  const [camera] = await ctx.db
    .update(cameraMedia)
    .set({ state, claimedUntil: null, attempts: 0 })
    .from(cameras)
    .where(and(eq(cameraMedia.id, media.id), eq(cameras.id, cameraMedia.cameraId)))
    .returning({ id: cameras.id, groundId: cameras.groundId });
  // It may have been deleted while its copies were being made.
  if (camera) announceCamera(ctx, camera);
  else await removeFilesOf(ctx, media);
}

/** Makes the thumbnails and viewing copies that are missing, one file at a time. */
export async function makeCopies(ctx: Context, kind: CameraMediaKind): Promise<void> {
  const { stopping } = workshopOf(ctx);
  for (let media; !stopping.aborted && (media = await claim(ctx, kind));) {
    try {
      await finish(ctx, media, await copy(ctx, media));
    } catch (error) {
      // A full disk or a shutdown is not the file's fault: it waits for the next run.
      if (!stopping.aborted) ctx.log.error({ err: error }, "a viewing copy could not be stored");
      await ctx.db
        .update(cameraMedia)
        .set({ claimedUntil: null, attempts: media.attempts - 1 })
        .where(eq(cameraMedia.id, media.id));
      return;
    }
  }
}

/** At start, videos that were kept for want of ffmpeg get another try, if it is there now. */
export async function retryUnconverted(ctx: Context): Promise<void> {
  const waiting = sql`${cameraMedia.state} = 'needsFfmpeg'`;
  const isNeeded = (await ctx.db.$count(cameraMedia, waiting)) > 0;
  if (isNeeded && (await workshopOf(ctx).converter.isInstalled())) {
    await ctx.db.update(cameraMedia).set({ state: "pending" }).where(waiting);
  }
}
