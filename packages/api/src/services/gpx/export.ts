import type { writeGpx } from "@hgm/shared/gpx/write";
import type { Context } from "../../context";
import { inWorker } from "../../lib/in-worker";
import { requireGround } from "../access/ground";
import { readGroundMap } from "../grounds/ground-map";

export async function exportStands(
  ctx: Context,
  userId: string,
  groundId: string,
): Promise<{ name: string; gpx: string }> {
  await requireGround(ctx, userId, groundId, "member");
  const { name, pins } = await readGroundMap(ctx, groundId);
  const waypoints = pins
    .filter(({ kind }) => kind === "stand")
    .map(({ name, lat, lon, note }) => ({ name, lat, lon, note, type: "stand" }));
  return { name, gpx: await inWorker<typeof writeGpx>(ctx, "gpx-write", { name, waypoints }) };
}
