import type { Context } from "../../context";
import { inWorker } from "../../lib/in-worker";
import { pack } from "../../lib/long-json";
import type writeStands from "../../workers/gpx-write.worker";
import { requireGround } from "../access/ground";
import { readGroundMap } from "../grounds/ground-map";

export async function exportStands(
  ctx: Context,
  userId: string,
  groundId: string,
): Promise<{ name: string; gpx: Uint8Array<ArrayBuffer> }> {
  await requireGround(ctx, userId, groundId, "member");
  const { name, pins } = await readGroundMap(ctx, groundId);
  const stands = await pack(pins.filter(({ kind }) => kind === "stand"));
  const gpx = await inWorker<typeof writeStands>(ctx, "gpx-write", { name, stands }, stands.runs);
  return { name, gpx };
}
