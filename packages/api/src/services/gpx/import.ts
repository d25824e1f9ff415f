import type { IncomingMessage } from "node:http";
import { hectaresOf } from "@hgm/shared/geo/outline";
import type { FileArea, FilePin, HuntingMap } from "@hgm/shared/gpx/hunting-map";
import type { Outline } from "@hgm/shared/schemas/geometry";
import {
  GPX_MAX_BYTES,
  type GpxImport,
  type GpxPreview,
  type GpxReading,
} from "@hgm/shared/schemas/gpx";
import { GROUND_LIMITS } from "@hgm/shared/schemas/ground";
import { eq, sql } from "drizzle-orm";
import type { Context } from "../../context";
import { areas, grounds, pins } from "../../db/schema/grounds";
import { readBody } from "../../http/read-body";
import { inWorker } from "../../lib/in-worker";
import { badField, overLimit } from "../../lib/refusal";
import type readUpload from "../../workers/gpx-read.worker";
import { requireGround } from "../access/ground";
import { editGround } from "../grounds/edit";
import { redrawBoundary } from "../grounds/grounds";
import { requireRoomForPins } from "../grounds/pins";
import { surveyDrawing } from "../grounds/survey";

/** The embedded database serves one statement at a time, so none should be long. */
const ROWS_PER_INSERT = 2000;

async function receive(
  ctx: Context,
  userId: string,
  groundId: string,
  upload: IncomingMessage,
): Promise<HuntingMap> {
  await requireGround(ctx, userId, groundId, "admin");
  const file = await inWorker<typeof readUpload>(
    ctx,
    "gpx-read",
    await readBody(upload, GPX_MAX_BYTES),
  );
  if ("fault" in file) throw badField("file", file.fault.message, file.fault.code);
  if (file.pins.length > GROUND_LIMITS.pins)
    throw overLimit(GROUND_LIMITS.pins, "waypoints in a file");
  if (file.areas.length > GROUND_LIMITS.areas)
    throw overLimit(GROUND_LIMITS.areas, "areas in a file");
  return file;
}

export async function previewFile(
  ctx: Context,
  userId: string,
  groundId: string,
  upload: IncomingMessage,
): Promise<GpxPreview> {
  const file = await receive(ctx, userId, groundId, upload);
  const count = (kind: string): number =>
    [...file.pins, ...file.areas].filter((one) => one.kind === kind).length;
  return {
    waypoints: file.pins.length,
    skipped: file.skipped,
    typed: file.hasTypes
      ? {
          stands: count("stand"),
          pins: count("pin"),
          subareas: count("subarea"),
          zones: count("outOfBounds"),
        }
      : null,
    boundaryHectares: file.boundary && hectaresOf(file.boundary),
  };
}

/** Those whose key is neither among the present ones' nor an earlier candidate's. */
function unseen<Item, Candidate extends Item>(
  present: Item[],
  candidates: Candidate[],
  keyOf: (item: Item) => string,
): Candidate[] {
  const seen = new Set(present.map(keyOf));
  return candidates.filter((candidate) => seen.size < seen.add(keyOf(candidate)).size);
}

/** A waypoint is on the map already if a pin or stand of its name is there, to about 10 cm. */
async function addPins(ctx: Context, groundId: string, wanted: FilePin[]): Promise<number> {
  const present = await ctx.db
    .select({ name: pins.name, lat: pins.lat, lon: pins.lon })
    .from(pins)
    .where(eq(pins.groundId, groundId));
  const fresh = unseen(
    present,
    wanted,
    ({ name, lat, lon }) => `${Math.round(lat * 1e6)} ${Math.round(lon * 1e6)} ${name}`,
  );
  await requireRoomForPins(ctx, groundId, fresh.length);
  for (let from = 0; from < fresh.length; from += ROWS_PER_INSERT) {
    // As one parameter: building a parameter for each value takes several times as long.
    const rows = JSON.stringify(fresh.slice(from, from + ROWS_PER_INSERT));
    await ctx.db.execute(sql`
      insert into ${pins} (ground_id, kind, name, lat, lon, note)
      select ${groundId}::uuid, kind, name, lat, lon, note
      from json_to_recordset(${rows}::json) as file(kind text, name text, lat float8, lon float8, note text)`);
  }
  return fresh.length;
}

async function addAreas(
  ctx: Context,
  groundId: string,
  wanted: FileArea[],
): Promise<GpxImport["areas"] & { duplicates: number }> {
  if (wanted.length === 0) return { added: 0, clipped: 0, skipped: 0, duplicates: 0 };
  const present: { geometry: Outline; kind: string }[] = await ctx.db
    .select({ kind: areas.kind, geometry: areas.drawnGeometry })
    .from(areas)
    .where(eq(areas.groundId, groundId));
  const fresh = unseen(present, wanted, ({ kind, geometry }) =>
    JSON.stringify([kind, geometry.coordinates]),
  );
  const [ground] = await ctx.db
    .select({ boundary: grounds.boundary })
    .from(grounds)
    .where(eq(grounds.id, groundId));
  const { boundary } = ground!;
  const { clippings } = await surveyDrawing(ctx, "file", {
    drawn: boundary,
    boundary,
    shapes: fresh.map((area) => area.geometry),
  });
  const rows = fresh
    .map((area, index) => ({
      ...area,
      groundId,
      drawnGeometry: area.geometry,
      ...clippings[index]!,
    }))
    .filter(({ kind, geometry }) => geometry || kind === "outOfBounds");
  if (present.length + rows.length > GROUND_LIMITS.areas)
    throw overLimit(GROUND_LIMITS.areas, "areas on a ground");
  if (rows.length > 0) await ctx.db.insert(areas).values(rows);
  return {
    added: rows.length,
    clipped: rows.filter((row) => row.clipped).length,
    skipped: fresh.length - rows.length,
    duplicates: wanted.length - fresh.length,
  };
}

/** Brings in all of a file or, on any refusal, none of it. */
export async function importFile(
  ctx: Context,
  userId: string,
  groundId: string,
  upload: IncomingMessage,
  choice: { as: GpxReading; boundary: "keep" | "replace" },
): Promise<GpxImport> {
  const file = await receive(ctx, userId, groundId, upload);
  const { as } = choice;
  const boundary = choice.boundary === "replace" ? file.boundary : undefined;
  if (boundary === null) throw badField("boundary", "The file holds no valid boundary");

  return editGround(ctx, userId, groundId, async (ctx) => {
    if (boundary) await redrawBoundary(ctx, groundId, boundary);
    const added = await addPins(
      ctx,
      groundId,
      as === "types" ? file.pins : file.pins.map((pin) => ({ ...pin, kind: as })),
    );
    const { duplicates, ...counts } = await addAreas(
      ctx,
      groundId,
      as === "types" ? file.areas : [],
    );
    return {
      added,
      skipped: file.skipped,
      duplicates: file.pins.length - added + duplicates,
      areas: { ...counts, skipped: counts.skipped + (as === "types" ? file.faultyAreas : 0) },
      boundaryReplaced: boundary !== undefined,
    };
  });
}
