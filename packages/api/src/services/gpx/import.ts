import type { FileArea, FilePin, HuntingMap } from "@hgm/shared/gpx/hunting-map";
import type { Outline } from "@hgm/shared/schemas/geometry";
import type { GpxImport, GpxReading } from "@hgm/shared/schemas/gpx";
import { GROUND_LIMITS } from "@hgm/shared/schemas/ground";
import { eq, sql } from "drizzle-orm";
import type { Context } from "../../context";
import { areas, grounds, pins } from "../../db/schema/grounds";
import { jsonRuns } from "../../lib/long-json";
import { mapPaced, paced } from "../../lib/paced";
import { badField, overLimit } from "../../lib/refusal";
import { editGround } from "../grounds/edit";
import { pinsOf } from "../grounds/ground-map";
import { redrawBoundary } from "../grounds/grounds";
import { requireRoomForPins } from "../grounds/pins";
import { surveyDrawing } from "../grounds/survey";

/** Those whose key is neither among the present ones' nor an earlier candidate's. */
async function unseen<Item, Candidate extends Item>(
  present: Item[],
  candidates: Candidate[],
  keyOf: (item: Item) => string,
): Promise<Candidate[]> {
  const seen = new Set<string>();
  for await (const item of paced(present)) seen.add(keyOf(item));
  const isNew = await mapPaced(candidates, (one) => seen.size < seen.add(keyOf(one)).size);
  return candidates.filter((_, at) => isNew[at]);
}

/** A waypoint is on the map already if a pin or stand of its name is there, to about 10 cm. */
async function addPins(ctx: Context, groundId: string, wanted: FilePin[]): Promise<number> {
  const fresh = await unseen<FilePin, FilePin>(
    await pinsOf(ctx.db, groundId),
    wanted,
    ({ name, lat, lon }) => `${Math.round(lat * 1e6)} ${Math.round(lon * 1e6)} ${name}`,
  );
  await requireRoomForPins(ctx, groundId, fresh.length);
  // As one parameter: building a parameter for each value takes several times as long.
  for await (const rows of jsonRuns(fresh)) {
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
  const fresh = await unseen(present, wanted, ({ kind, geometry }) =>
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
      drawnGeometry: area.geometry,
      ...clippings[index]!,
    }))
    .filter(({ kind, geometry }) => geometry || kind === "outOfBounds");
  if (present.length + rows.length > GROUND_LIMITS.areas)
    throw overLimit(GROUND_LIMITS.areas, "areas on a ground");
  for await (const run of jsonRuns(rows)) {
    await ctx.db.execute(sql`
      insert into ${areas} (ground_id, kind, name, note, geometry, drawn_geometry, clipped)
      select ${groundId}::uuid, kind, name, note, geometry, "drawnGeometry", clipped
      from json_to_recordset(${run}::json)
        as file(kind text, name text, note text, geometry json, "drawnGeometry" json, clipped boolean)`);
  }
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
  file: HuntingMap,
  choice: { as: GpxReading; boundary: "keep" | "replace" },
): Promise<GpxImport> {
  const { as } = choice;
  const boundary = choice.boundary === "replace" ? file.boundary : undefined;
  if (boundary === null) throw badField("boundary", "The file holds no valid boundary");

  return editGround(ctx, userId, groundId, async (ctx) => {
    if (boundary) await redrawBoundary(ctx, groundId, boundary);
    const wanted =
      as === "types" ? file.pins : await mapPaced(file.pins, (pin) => ({ ...pin, kind: as }));
    const added = await addPins(ctx, groundId, wanted);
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
