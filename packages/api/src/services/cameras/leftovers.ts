import { inArray, lte, type SQL, sql } from "drizzle-orm";
import { type Context, nowDate } from "../../context";
import { cameraLeftovers, cameraMedia, type MediaRow } from "../../db/schema/cameras";
import { type Job, wakeJob } from "../../jobs/job-runner";
import { filesOf } from "./files";

export async function removeFilesOf(
  ctx: Context,
  media: Pick<MediaRow, "id" | "extension">,
): Promise<void> {
  await Promise.all(Object.values(filesOf(media)).map((key) => ctx.files.remove(key)));
}

export const leftoversJob: Job = {
  name: "camera-leftovers",
  cron: "40 * * * *",
  async run(ctx) {
    for (;;) {
      const due = await ctx.db
        .select({ id: cameraLeftovers.mediaId, extension: cameraLeftovers.extension })
        .from(cameraLeftovers)
        .where(lte(cameraLeftovers.removeAt, nowDate(ctx)))
        .limit(200);
      if (due.length === 0) return;
      for (const media of due) await removeFilesOf(ctx, media);
      const ids = due.map(({ id }) => id);
      await ctx.db.delete(cameraLeftovers).where(inArray(cameraLeftovers.mediaId, ids));
    }
  },
};

/** In the transaction that deletes these pictures' rows: their files go once it has committed. */
export async function discardFiles(ctx: Context, which: SQL | undefined): Promise<void> {
  const removeAt = sql<Date>`${nowDate(ctx)}::timestamptz`.as("remove_at");
  await ctx.db
    .insert(cameraLeftovers)
    .select(
      ctx.db
        .select({ mediaId: cameraMedia.id, extension: cameraMedia.extension, removeAt })
        .from(cameraMedia)
        .where(which),
    )
    .onConflictDoNothing();
  wakeJob(ctx, leftoversJob);
}
