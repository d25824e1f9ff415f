import { normaliseCode } from "@hgm/shared/rules/typed-code";
import type { TrackerType } from "@hgm/shared/schemas/dogs";
import { eq, inArray } from "drizzle-orm";
import type { Context } from "../../context";
import { dogStatuses, trackers, type TrackerRow } from "../../db/schema/dogs";
import { hashOfSecret } from "../../lib/device-secret";
import { readTogether } from "../../lib/read-together";
import { Refusal } from "../../lib/refusal";
import { sharedCache } from "../../lib/shared-cache";

export function trackerKey(type: TrackerType, serial: string): string {
  return `${type}:${normaliseCode(serial)}`;
}

export const trackersByKey = sharedCache(
  "tracker by key",
  async ({ db }, key): Promise<TrackerRow | undefined> => {
    const [tracker] = await db.select().from(trackers).where(eq(trackers.key, key));
    return tracker;
  },
);

const rowsBySecret = readTogether(
  ({ db }, hashes) => db.select().from(trackers).where(inArray(trackers.secretHash, hashes)),
  ({ secretHash }) => secretHash,
);
const trackersBySecret = sharedCache(
  "tracker by secret",
  async (ctx, hash) => (await rowsBySecret(ctx, hash))[0],
);

export function forgetTracker(ctx: Context, { key, secretHash }: TrackerRow): void {
  trackersByKey.forget(ctx, key);
  if (secretHash) trackersBySecret.forget(ctx, secretHash);
}

export async function collarWithSecret(ctx: Context, secret = ""): Promise<TrackerRow> {
  const collar = await trackersBySecret.get(ctx, hashOfSecret(secret));
  if (!collar) throw new Refusal(401, "unauthorized", "Send the collar's secret as bearer.");
  return collar;
}

/** Frees a dog's collar for anyone to pair. A spare phone's secret ends with it. */
export async function releaseTracker(ctx: Context, dogId: string): Promise<void> {
  const [tracker] = await ctx.db
    .update(trackers)
    .set({ dogId: null })
    .where(eq(trackers.dogId, dogId))
    .returning();
  if (!tracker) return;
  if (tracker.kind === "phone") await ctx.db.delete(trackers).where(eq(trackers.key, tracker.key));
  await ctx.db.update(dogStatuses).set({ lostAt: null }).where(eq(dogStatuses.dogId, dogId));
  forgetTracker(ctx, tracker);
}
