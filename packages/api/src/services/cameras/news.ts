import type { CopyState } from "@hgm/shared/schemas/camera-media";
import { type Camera, CAMERA_LIMITS } from "@hgm/shared/schemas/cameras";
import { sql } from "drizzle-orm";
import type { Context } from "../../context";
import { type CameraRow, cameraViews } from "../../db/schema/cameras";
import { emitChanged } from "../../realtime/audience";
import { requireCameras } from "../access/camera";
import { thumbUrlOf } from "./present";

type News = Pick<Camera, "seenAt" | "unseenCount" | "latest">;

type NewsRow = { id: string; seen_at: string; unseen: number } & (
  | { burst_id: null }
  | { burst_id: string; shown_at: string; cover_id: string; extension: string; state: CopyState }
);

/** Each camera's latest card, and how many came since the user last looked, or else joined. */
export async function newsOf(
  ctx: Context,
  userId: string,
  rows: CameraRow[],
): Promise<Map<string, News>> {
  const found = await ctx.db.execute<NewsRow>(sql`
    select camera.id, to_json(seen.at) as seen_at, latest.id as burst_id, latest.cover_id,
      to_json(latest.shown_at) as shown_at, cover.extension, cover.state,
      (select count(*)::int from (
        select from camera_bursts where camera_id = camera.id and arrived_at > seen.at and not empty
        order by arrived_at desc limit ${CAMERA_LIMITS.unseenCount}) as fresh) as unseen
    from cameras as camera
    join memberships as member on member.ground_id = camera.ground_id and member.user_id = ${userId}
    left join camera_views as views on views.camera_id = camera.id and views.user_id = ${userId}
    cross join lateral (select coalesce(views.seen_at, member.joined_at) as at) as seen
    left join lateral (
      select id, cover_id, shown_at from camera_bursts where camera_id = camera.id and empty = false
      order by shown_at desc, taken_at desc, seq desc limit 1) as latest on true
    left join camera_media as cover on cover.id = latest.cover_id
    where camera.id = any(${sql.param(rows.map(({ id }) => id))}::uuid[])`);

  const iso = (time: string) => new Date(time).toISOString();
  return new Map(
    found.rows.map((row) => {
      const latest =
        row.burst_id === null
          ? null
          : {
              burstId: row.burst_id,
              shownAt: iso(row.shown_at),
              thumbUrl: thumbUrlOf(ctx, { ...row, id: row.cover_id }),
            };
      return [row.id, { seenAt: iso(row.seen_at), unseenCount: row.unseen, latest }];
    }),
  );
}

export async function markSeen(
  ctx: Context,
  userId: string,
  groundId: string,
  { cameraId, upTo }: { cameraId?: string; upTo: string },
): Promise<void> {
  const rows = await requireCameras(ctx, userId, groundId, cameraId);
  if (rows.length === 0) return;
  const seenAt = new Date(Math.min(Date.parse(upTo), ctx.clock.now()));
  await ctx.db
    .insert(cameraViews)
    .values(rows.map(({ id }) => ({ cameraId: id, userId, seenAt })))
    .onConflictDoUpdate({
      target: [cameraViews.cameraId, cameraViews.userId],
      set: { seenAt: sql`greatest(${cameraViews.seenAt}, excluded.seen_at)` },
    });
  emitChanged(ctx, { userIds: [userId] }, [`/grounds/${groundId}/cameras?`]);
}
