import type { Role } from "@hgm/shared/schemas/ground";
import { eq } from "drizzle-orm";
import type { Context } from "../../context";
import { type CameraRow, cameras } from "../../db/schema/cameras";
import { notFound } from "../../lib/refusal";
import { requireGround, roleIn } from "./ground";

/** Cameras are for the ground's members. A hunt's guests see none of them. */
export async function requireCamera(
  ctx: Context,
  userId: string,
  cameraId: string,
  need: Role,
): Promise<{ camera: CameraRow; isAdmin: boolean }> {
  const [camera] = await ctx.db.select().from(cameras).where(eq(cameras.id, cameraId));
  if (!camera || !(await roleIn(ctx, userId, camera.groundId))) throw notFound("camera");
  return { camera, isAdmin: (await requireGround(ctx, userId, camera.groundId, need)) === "admin" };
}

/** A ground's cameras, oldest first, or just the one that is asked for. */
export async function requireCameras(
  ctx: Context,
  userId: string,
  groundId: string,
  cameraId?: string,
): Promise<CameraRow[]> {
  await requireGround(ctx, userId, groundId, "member");
  const all = await ctx.db
    .select()
    .from(cameras)
    .where(eq(cameras.groundId, groundId))
    .orderBy(cameras.createdAt, cameras.id);
  const chosen = all.filter(({ id }) => !cameraId || id === cameraId);
  if (cameraId && chosen.length === 0) throw notFound("camera");
  return chosen;
}
