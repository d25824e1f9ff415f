import { HOUR_MS } from "@hgm/shared/time";
import { and, eq, inArray, isNull, lt, notExists, or } from "drizzle-orm";
import { inTransaction, type Context } from "../../context";
import { media } from "../../db/schema/media";
import type { Job } from "../../jobs/job-runner";
import { fileKeyOf } from "./records";

/** An outbox that comes back later than this uploads its file again. */
export const UNATTACHED_KEPT_MS = 23 * HOUR_MS;
/** Time enough for the row that attached a file to be written. */
const ATTACHING_MS = 10 * 60_000;
const BATCH = 50;

/** Deletes the uploads that nothing refers to: never attached, or left by a deleted owner. */
async function sweepMedia(ctx: Context): Promise<void> {
  const before = (ms: number) => lt(media.touchedAt, new Date(ctx.clock.now() - ms));
  const owners = ctx.features.flatMap((feature) => feature.mediaOwners ?? []);
  const unused = and(
    before(ATTACHING_MS),
    or(eq(media.attached, true), isNull(media.uploaderId), before(UNATTACHED_KEPT_MS)),
    ...owners.map(({ column }) =>
      notExists(ctx.db.select({ column }).from(column.table).where(eq(column, media.key))),
    ),
  );
  const keys = (await ctx.db.select({ key: media.key }).from(media).where(unused)).map(
    (row) => row.key,
  );

  for (let at = 0; at < keys.length; at += BATCH) {
    // A file goes only once its row is claimed, and the row stays if the file could not go.
    await inTransaction(ctx, async (ctx) => {
      const claimed = await ctx.db
        .delete(media)
        .where(and(inArray(media.key, keys.slice(at, at + BATCH)), unused))
        .returning({ key: media.key });
      await Promise.all(claimed.map(({ key }) => ctx.files.remove(fileKeyOf(key))));
    });
  }
}

export const mediaSweep: Job = { name: "media-sweep", cron: "17 * * * *", run: sweepMedia };
