import {
  CAMERA_LIMITS,
  type Camera,
  type CameraChange,
  type CameraInput,
  type CameraList,
  cameraSchema,
  type CameraSecrets,
  type CameraSetup,
} from "@hgm/shared/schemas/cameras";
import { eq, inArray } from "drizzle-orm";
import { type Context, inTransaction, nowDate } from "../../context";
import { cameraFollowers, cameraMedia, type CameraRow, cameras } from "../../db/schema/cameras";
import { overLimit } from "../../lib/refusal";
import { idFor } from "../../lib/request-key";
import { requireCamera, requireCameras } from "../access/camera";
import { byName } from "../grounds/ground-map";
import { holdingGround } from "../grounds/lock";
import { announceCamera } from "./announce";
import { newLogin, newSecrets } from "./credentials";
import { discardFiles } from "./leftovers";
import { listeningPorts } from "./listeners";
import { newsOf } from "./news";
import { followerIs } from "./notices";
import { lockCamera } from "./regroup";
import { allowanceBytes, cameraHost, cameraSettings } from "./settings";

async function describe(ctx: Context, userId: string, rows: CameraRow[]): Promise<Camera[]> {
  const news = await newsOf(ctx, userId, rows);
  // Parsing drops every column that the schema does not name, such as the hashes.
  return rows.map((row) =>
    cameraSchema.parse({
      ...row,
      ...news.get(row.id),
      lastContactAt: row.lastContactAt?.toISOString() ?? null,
      reportedAt: row.reportedAt?.toISOString() ?? null,
    }),
  );
}

async function saved(ctx: Context, userId: string, rows: CameraRow[]): Promise<Camera> {
  const [camera] = (await describe(ctx, userId, rows)) as [Camera];
  announceCamera(ctx, camera);
  return camera;
}

export async function camerasOf(
  ctx: Context,
  userId: string,
  groundId: string,
): Promise<CameraList> {
  const rows = await requireCameras(ctx, userId, groundId);
  return {
    items: (await describe(ctx, userId, rows)).sort(byName),
    total: rows.length,
    storedBytes: rows.reduce((sum, row) => sum + row.storedBytes, 0),
    allowanceBytes: allowanceBytes(ctx),
    notify: (await ctx.db.$count(cameraFollowers, followerIs(groundId, userId))) > 0,
  };
}

export function createCamera(
  ctx: Context,
  userId: string,
  groundId: string,
  { requestKey, ...input }: CameraInput,
): Promise<Camera & CameraSecrets> {
  const id = idFor(requestKey, userId, groundId);
  return holdingGround(ctx, userId, groundId, "admin", async (ctx) => {
    // The secrets were lost with the first reply, and only their hashes are kept.
    if (await ctx.db.$count(cameras, eq(cameras.id, id)))
      return {
        ...(await updateCamera(ctx, userId, id, input)),
        ...(await renewSecrets(ctx, userId, id)),
      };
    const limit = CAMERA_LIMITS.camerasPerGround;
    if ((await ctx.db.$count(cameras, eq(cameras.groundId, groundId))) >= limit) {
      throw overLimit(limit, "cameras on a ground");
    }
    const { secrets, hashes } = newSecrets(ctx);
    const rows = await ctx.db
      .insert(cameras)
      .values({ ...input, ...hashes, id, groundId, login: newLogin(), createdAt: nowDate(ctx) })
      .returning();
    return { ...(await saved(ctx, userId, rows)), ...secrets };
  });
}

export function updateCamera(
  ctx: Context,
  userId: string,
  id: string,
  change: CameraChange,
): Promise<Camera> {
  return inTransaction(ctx, async (ctx) => {
    await requireCamera(ctx, userId, id, "admin");
    const { name } = await lockCamera(ctx, id);
    const update = ctx.db.update(cameras).set({ name, ...change });
    return saved(ctx, userId, await update.where(eq(cameras.id, id)).returning());
  });
}

export function deleteCamera(ctx: Context, userId: string, id: string): Promise<void> {
  return inTransaction(ctx, async (ctx) => {
    await requireCamera(ctx, userId, id, "admin");
    announceCamera(ctx, await lockCamera(ctx, id));
    await discardFiles(ctx, eq(cameraMedia.cameraId, id));
    await ctx.db.delete(cameras).where(eq(cameras.id, id));
  });
}

/** The rows go with the ground, but the files need telling. */
export async function discardFilesOfGround(ctx: Context, groundId: string): Promise<void> {
  const rows = await ctx.db
    .select({ id: cameras.id })
    .from(cameras)
    .where(eq(cameras.groundId, groundId))
    .orderBy(cameras.id)
    .for("no key update");
  const ids = rows.map(({ id }) => id);
  if (ids.length > 0) await discardFiles(ctx, inArray(cameraMedia.cameraId, ids));
}

export async function renewSecrets(
  ctx: Context,
  userId: string,
  id: string,
): Promise<CameraSecrets> {
  await requireCamera(ctx, userId, id, "admin");
  const { secrets, hashes } = newSecrets(ctx);
  await ctx.db.update(cameras).set(hashes).where(eq(cameras.id, id));
  return secrets;
}

export async function setupOf(ctx: Context, userId: string, id: string): Promise<CameraSetup> {
  const { camera } = await requireCamera(ctx, userId, id, "admin");
  const ports = listeningPorts(ctx);
  return {
    ingestUrl: `${ctx.publicUrl}/cameras/${id}/ingest`,
    host: cameraHost(ctx),
    login: camera.login,
    tls: cameraSettings(ctx).CAMERA_TLS_CERT !== undefined,
    smtp: { port: ports.SMTP_PORT ?? null, tlsPort: ports.SMTPS_PORT ?? null },
    ftp: { port: ports.FTP_PORT ?? null, tlsPort: ports.FTPS_PORT ?? null },
  };
}
