import type { IncomingMessage } from "node:http";
import { hectaresOf } from "@hgm/shared/geo/outline";
import type { HuntingMap } from "@hgm/shared/gpx/hunting-map";
import { GPX_MAX_BYTES, type GpxPreview } from "@hgm/shared/schemas/gpx";
import { GROUND_LIMITS } from "@hgm/shared/schemas/ground";
import pLimit from "p-limit";
import { perServer, type Context } from "../../context";
import { inWorker } from "../../lib/in-worker";
import { unpack } from "../../lib/long-json";
import { badField, overLimit, Refusal } from "../../lib/refusal";
import { spoolBody } from "../../lib/spool";
import type readUpload from "../../workers/gpx-read.worker";
import { requireGround } from "../access/ground";

/** A file takes many times its size in memory once it is read, so the others wait on disk. */
const turnsOf = perServer(() => pLimit(2));

const tooLarge = (maxBytes: number) =>
  new Refusal(413, "too_large", `The file is larger than ${maxBytes / 2 ** 20} MB.`);

async function readMap(ctx: Context, path: string): Promise<HuntingMap> {
  const file = await inWorker<typeof readUpload>(ctx, "gpx-read", path);
  if ("excess" in file) throw overLimit(file.excess.limit, file.excess.what);
  if ("fault" in file) throw badField("file", file.fault.message, file.fault.code);
  const { counts, pins, areas, boundary, ...facts } = file;
  if (counts.pins > GROUND_LIMITS.pins) throw overLimit(GROUND_LIMITS.pins, "waypoints in a file");
  if (counts.areas > GROUND_LIMITS.areas) throw overLimit(GROUND_LIMITS.areas, "areas in a file");
  return {
    ...facts,
    pins: await unpack(pins),
    areas: await unpack(areas),
    boundary: (await unpack(boundary))[0] ?? null,
  };
}

/** Reads the GPX file that a ground's admin sends, and hands it to `use`. */
export async function receiveFile<Result>(
  ctx: Context,
  userId: string,
  groundId: string,
  upload: IncomingMessage,
  use: (file: HuntingMap) => Result | Promise<Result>,
): Promise<Result> {
  await requireGround(ctx, userId, groundId, "admin");
  return ctx.files.withScratchFile(async (path) => {
    await spoolBody(upload, path, GPX_MAX_BYTES, tooLarge);
    return turnsOf(ctx)(async () => use(await readMap(ctx, path)));
  });
}

export function previewOf(file: HuntingMap): GpxPreview {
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
