import { CAMERA_LIMITS, type Delivery, type Door, type Receipt } from "@hgm/shared/schemas/cameras";
import type { Page } from "@hgm/shared/schemas/common";
import { MINUTE_MS } from "@hgm/shared/time";
import { and, desc, eq, lte, sql } from "drizzle-orm";
import { type Context, nowDate } from "../../context";
import { cameraDeliveries, type CameraRow } from "../../db/schema/cameras";
import { requireCamera } from "../access/camera";
import { announceCamera } from "./announce";

const SAME_LINE_MS = 10 * MINUTE_MS;

const linesOf = (ctx: Context, cameraId: string) =>
  ctx.db
    .select()
    .from(cameraDeliveries)
    .where(eq(cameraDeliveries.cameraId, cameraId))
    .orderBy(desc(cameraDeliveries.id));

/** A run of stored files shares a line, so that a full card does not push the refusals out. */
export async function logDelivery(
  ctx: Context,
  camera: CameraRow,
  door: Door,
  { outcome, reason, fileName }: Receipt,
): Promise<void> {
  const cameraId = camera.id;
  const at = nowDate(ctx);
  if (reason) ctx.log.info({ cameraId, door, reason }, "a camera's delivery was refused");

  const [last] = await linesOf(ctx, cameraId).limit(1);
  const continues =
    last?.door === door &&
    last.outcome === outcome &&
    +at - +last.at < SAME_LINE_MS &&
    (!reason || (last.reason === reason && last.fileName === fileName));
  if (continues) {
    await ctx.db
      .update(cameraDeliveries)
      .set({ at, fileName, count: sql`${cameraDeliveries.count} + 1` })
      .where(eq(cameraDeliveries.id, last.id));
  } else {
    await ctx.db.insert(cameraDeliveries).values({ cameraId, at, door, outcome, reason, fileName });
    const [oldest] = await linesOf(ctx, cameraId).offset(CAMERA_LIMITS.logLines).limit(1);
    if (oldest) {
      await ctx.db
        .delete(cameraDeliveries)
        .where(and(eq(cameraDeliveries.cameraId, cameraId), lte(cameraDeliveries.id, oldest.id)));
    }
  }
  announceCamera(ctx, camera);
}

export async function deliveriesOf(
  ctx: Context,
  userId: string,
  id: string,
): Promise<Page<Delivery>> {
  await requireCamera(ctx, userId, id, "member");
  const items = (await linesOf(ctx, id)).map(({ cameraId, ...line }) => ({
    ...line,
    id: String(line.id),
    at: line.at.toISOString(),
  }));
  return { items, total: items.length };
}
