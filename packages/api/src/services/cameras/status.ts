import type { CameraReport } from "@hgm/shared/rules/cameras/status-report";
import { and, eq, isNull, lte, or } from "drizzle-orm";
import { type Context, nowDate } from "../../context";
import { cameras } from "../../db/schema/cameras";

export async function noteContact(ctx: Context, cameraId: string): Promise<void> {
  await ctx.db
    .update(cameras)
    .set({ lastContactAt: nowDate(ctx), silenceWarned: false })
    .where(eq(cameras.id, cameraId));
}

/** An old picture from a card must not replace what the camera has reported since. */
export async function noteReport(
  ctx: Context,
  cameraId: string,
  report: CameraReport,
  at: Date,
): Promise<void> {
  if (Object.keys(report).length === 0) return;
  await ctx.db
    .update(cameras)
    .set({ ...report, reportedAt: at })
    .where(
      and(eq(cameras.id, cameraId), or(isNull(cameras.reportedAt), lte(cameras.reportedAt, at))),
    );
}
