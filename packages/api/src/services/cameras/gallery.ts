import { instantOf, wallTimeAt } from "@hgm/shared/rules/cameras/wall-clock";
import { speciesKey } from "@hgm/shared/rules/species";
import type { Burst, CameraMedia, GalleryQuery } from "@hgm/shared/schemas/camera-media";
import type { Page, PageQuery } from "@hgm/shared/schemas/common";
import { DAY_MS } from "@hgm/shared/time";
import { and, arrayContains, desc, eq, gt, gte, inArray, lt, type SQL, sql } from "drizzle-orm";
import type { Context } from "../../context";
import { cameraBursts, cameraMedia, type CameraRow } from "../../db/schema/cameras";
import { badField, notFound } from "../../lib/refusal";
import { requireCamera, requireCameras } from "../access/camera";
import { requireGround } from "../access/ground";
import { presentMedia, thumbUrlOf } from "./present";

type Ordered = typeof cameraBursts | typeof cameraMedia;

const newestFirst = (table: Ordered) => [desc(table.shownAt), desc(table.takenAt), desc(table.seq)];

/** A cursor is the last item's place, so pictures that arrive between pages shift nothing. */
function olderThan(table: Ordered, cursor: string | undefined): SQL | undefined {
  if (!cursor) return undefined;
  if (!/^-?\d{1,13}_-?\d{1,13}_\d{1,15}$/.test(cursor)) {
    throw badField("cursor", "Must be the nextCursor of the page before");
  }
  const [shownAt = 0, takenAt = 0, seq] = cursor.split("_").map(Number);
  const place = sql`(${new Date(shownAt)}::timestamptz, ${new Date(takenAt)}::timestamptz, ${seq}::bigint)`;
  return sql`(${table.shownAt}, ${table.takenAt}, ${table.seq}) < ${place}`;
}

/** `rows` were read with one more than the limit, which tells whether another page follows. */
function pageFrom<Row extends { shownAt: Date; takenAt: Date; seq: number }, Item>(
  rows: Row[],
  { limit }: PageQuery,
  total: number,
  present: (row: Row) => Item,
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  const nextCursor = last && `${+last.shownAt}_${+last.takenAt}_${last.seq}`;
  return { items: rows.slice(0, limit).map(present), total, nextCursor };
}

/** What the gallery shows on the days `from` to `to` of a zone, both included. */
export function shownOn(
  table: Ordered,
  { from, to }: { from?: string; to?: string },
  timeZone: string,
): SQL | undefined {
  const startOf = (day: string, daysLater = 0) => {
    const wall = new Date(Date.parse(day) + daysLater * DAY_MS).toISOString().slice(0, 19);
    return new Date(instantOf(wall, { timeZone, clockMode: "local" }));
  };
  return and(
    from ? gte(table.shownAt, startOf(from)) : undefined,
    to ? lt(table.shownAt, startOf(to, 1)) : undefined,
  );
}

function filterOf(query: GalleryQuery, timeZone: string): SQL | undefined {
  const { species, kind, favourite, arrivedAfter } = query;
  return and(
    shownOn(cameraBursts, query, timeZone),
    species ? arrayContains(cameraBursts.species, [speciesKey(species)]) : undefined,
    kind && eq(kind === "video" ? cameraBursts.hasVideo : cameraBursts.hasImage, true),
    favourite ? eq(cameraBursts.favourite, true) : undefined,
    arrivedAfter ? gt(cameraBursts.arrivedAt, new Date(arrivedAfter)) : undefined,
  );
}

export async function galleryOf(
  ctx: Context,
  userId: string,
  groundId: string,
  query: GalleryQuery,
): Promise<Page<Burst>> {
  const { cameraId, empty = false } = query;
  const chosen = await requireCameras(ctx, userId, groundId, cameraId);
  const [first] = chosen;
  if (!first) return { items: [], total: 0 };

  const filter = filterOf(query, first.timeZone);
  const wanted = and(
    cameraId ? eq(cameraBursts.cameraId, cameraId) : eq(cameraBursts.groundId, groundId),
    eq(cameraBursts.empty, empty),
    filter,
  );
  const rows = await ctx.db
    .select()
    .from(cameraBursts)
    .where(and(wanted, olderThan(cameraBursts, query.cursor)))
    .orderBy(...newestFirst(cameraBursts))
    .limit(query.limit + 1);
  const covers = await ctx.db
    .select({ id: cameraMedia.id, extension: cameraMedia.extension, state: cameraMedia.state })
    .from(cameraMedia)
    .where(
      inArray(
        cameraMedia.id,
        rows.map((row) => row.coverId),
      ),
    );
  const countOf = (camera: CameraRow) => (empty ? camera.hiddenCount : camera.shownCount);
  const total = filter
    ? await ctx.db.$count(cameraBursts, wanted)
    : chosen.reduce((sum, camera) => sum + countOf(camera), 0);

  const coverById = new Map(covers.map((cover) => [cover.id, cover]));
  const zones = new Map(chosen.map((camera) => [camera.id, camera.timeZone]));
  return pageFrom(rows, query, total, (row) => {
    const { id, cameraId, count, hasVideo, doubtful, species, favourite, empty } = row;
    const cover = coverById.get(row.coverId);
    return {
      ...{ id, cameraId, count, hasVideo, doubtful, species, favourite, empty },
      localTime: wallTimeAt(zones.get(cameraId) ?? first.timeZone, +row.shownAt),
      arrivedAt: row.arrivedAt.toISOString(),
      state: cover?.state ?? "pending",
      thumbUrl: cover ? thumbUrlOf(ctx, cover) : null,
    };
  });
}

export async function framesOfBurst(
  ctx: Context,
  userId: string,
  groundId: string,
  burstId: string,
): Promise<Page<CameraMedia>> {
  await requireGround(ctx, userId, groundId, "member");
  const rows = await ctx.db
    .select()
    .from(cameraMedia)
    .where(eq(cameraMedia.burstId, burstId))
    .orderBy(cameraMedia.takenAt, cameraMedia.fileName, cameraMedia.seq);
  const viewer = rows[0] && (await requireCamera(ctx, userId, rows[0].cameraId, "member"));
  if (viewer?.camera.groundId !== groundId) throw notFound("burst");
  return { items: rows.map((row) => presentMedia(ctx, row, viewer)), total: rows.length };
}

export async function mediaOfCamera(
  ctx: Context,
  userId: string,
  cameraId: string,
  query: PageQuery,
): Promise<Page<CameraMedia>> {
  const viewer = await requireCamera(ctx, userId, cameraId, "member");
  const rows = await ctx.db
    .select()
    .from(cameraMedia)
    .where(and(eq(cameraMedia.cameraId, cameraId), olderThan(cameraMedia, query.cursor)))
    .orderBy(...newestFirst(cameraMedia))
    .limit(query.limit + 1);
  return pageFrom(rows, query, viewer.camera.mediaCount, (row) => presentMedia(ctx, row, viewer));
}
