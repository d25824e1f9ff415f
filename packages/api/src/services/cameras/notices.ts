import { HOUR_MS, MINUTE_MS } from "@hgm/shared/time";
import { and, eq, sql } from "drizzle-orm";
import { type Context, inTransaction, nowDate } from "../../context";
import { cameraFollowers, type CameraRow, cameras } from "../../db/schema/cameras";
import { requireGround, memberIdsOf } from "../access/ground";
import { nowHunting } from "../hunts/read";
import { type NoticeDraft, notify } from "../notices/notices";
import { announceCamera } from "./announce";

/** One animal at the salt lick is one notice. */
const NOTICE_GAP_MS = 30 * MINUTE_MS;

/** A phone must not sound on a stand, so hunters in a live hunt get the notice without a sound. */
async function tell(
  ctx: Context,
  userIds: string[],
  camera: CameraRow,
  draft: Omit<NoticeDraft, "params">,
) {
  if (userIds.length === 0) return;
  const hunting = await nowHunting(ctx, userIds);
  const params = { groundId: camera.groundId, cameraId: camera.id, name: camera.name };
  await notify(ctx, [...hunting], { ...draft, params, urgency: "quiet" });
  await notify(
    ctx,
    userIds.filter((id) => !hunting.has(id)),
    { ...draft, params },
  );
}

/** With the camera locked. */
export async function tellOfNewPictures(ctx: Context, camera: CameraRow): Promise<void> {
  const now = ctx.clock.now();
  if (camera.noticedAt && now - +camera.noticedAt < NOTICE_GAP_MS) return;
  const members = await memberIdsOf(ctx, camera.groundId);
  const followers = await ctx.db
    .select()
    .from(cameraFollowers)
    .where(eq(cameraFollowers.groundId, camera.groundId));
  const userIds = followers.map(({ userId }) => userId).filter((id) => members.includes(id));
  if (userIds.length === 0) return;
  await ctx.db
    .update(cameras)
    .set({ noticedAt: new Date(now) })
    .where(eq(cameras.id, camera.id));
  await tell(ctx, userIds, camera, {
    kind: "camera_pictures",
    title: camera.name,
    body: "New pictures from the camera.",
    staleAt: new Date(now + HOUR_MS),
  });
}

/** Admins are told once, and again only after the camera has been heard in between. */
export function warnOfSilence(ctx: Context): Promise<void> {
  return inTransaction(ctx, async (ctx) => {
    const silentFrom = sql`${cameras.lastContactAt} + ${cameras.silentAfterH} * interval '1 hour'`;
    const silent = await ctx.db
      .update(cameras)
      .set({ silenceWarned: true })
      .where(and(eq(cameras.silenceWarned, false), sql`${silentFrom} < ${nowDate(ctx)}`))
      .returning();
    for (const camera of silent) {
      await tell(ctx, await memberIdsOf(ctx, camera.groundId, "admin"), camera, {
        kind: "camera_silent",
        title: `${camera.name} has gone silent`,
        body: "Check its battery, SIM card and signal.",
      });
      announceCamera(ctx, camera);
    }
  });
}

export function followerIs(groundId: string, userId: string): ReturnType<typeof and> {
  return and(eq(cameraFollowers.groundId, groundId), eq(cameraFollowers.userId, userId));
}

export async function follow(
  ctx: Context,
  userId: string,
  groundId: string,
  wanted: boolean,
): Promise<void> {
  await requireGround(ctx, userId, groundId, "member");
  if (wanted)
    await ctx.db.insert(cameraFollowers).values({ groundId, userId }).onConflictDoNothing();
  else await ctx.db.delete(cameraFollowers).where(followerIs(groundId, userId));
}
