import { normaliseCode } from "@hgm/shared/rules/typed-code";
import type { Dog } from "@hgm/shared/schemas/dogs";
import type { Pairing, PhoneCollar } from "@hgm/shared/schemas/trackers";
import { and, eq, gt, sql } from "drizzle-orm";
import { inTransaction, nowDate, type Context } from "../../context";
import { dogStatuses, trackers, type TrackerRow } from "../../db/schema/dogs";
import { hashOfSecret, newDeviceSecret } from "../../lib/device-secret";
import { randomCode } from "../../lib/random-code";
import { rateLimit } from "../../lib/rate-limit";
import { badField, Refusal } from "../../lib/refusal";
import { requireOwnDog } from "../access/dog";
import { requireTier } from "../billing/tiers";
import { changedDog } from "../dogs/dogs";
import { forgetTracker, releaseTracker, trackerKey } from "./registry";

const PHONE_CODE_MS = 15 * 60_000;
const TAKEN = "This collar is paired with someone else's dog. They must unpair it first.";

const codeGuesses = rateLimit({ burst: 50, perSecond: 1 / 10 });

async function lockTracker(ctx: Context, key: string): Promise<TrackerRow | undefined> {
  const [tracker] = await ctx.db.select().from(trackers).where(eq(trackers.key, key)).for("update");
  return tracker;
}

async function trackerToPair(ctx: Context, userId: string, pairing: Pairing): Promise<TrackerRow> {
  const { trackerSerial: serial, trackerType, pairingCode = "" } = pairing;
  const key = trackerKey(trackerType, serial);
  if (trackerType === "thirdParty") {
    await requireTier(ctx, userId, "thirdPartyTracker");
    await ctx.db.insert(trackers).values({ key, serial, kind: "thirdParty" }).onConflictDoNothing();
  } else codeGuesses.take(ctx, userId);

  const tracker = await lockTracker(ctx, key);
  const codeFits =
    tracker?.kind === "collar" && tracker.codeHash === hashOfSecret(normaliseCode(pairingCode));
  if (tracker && (tracker.kind === "thirdParty" || codeFits)) return tracker;
  throw badField(
    "pairingCode",
    "Does not go with this serial. Check both on the label",
    "wrong_pairing_code",
  );
}

/** Puts a tracker on a dog in place of the one that it had, whose battery and sensors it does not share. */
async function fit(
  ctx: Context,
  userId: string,
  dogId: string,
  tracker: TrackerRow,
): Promise<void> {
  const changesHands = tracker.lastOwnerId !== null && tracker.lastOwnerId !== userId;
  if (tracker.dogId && changesHands) {
    throw new Refusal(409, "collar_taken", TAKEN, [{ field: "trackerSerial", message: TAKEN }]);
  }
  if (tracker.dogId === dogId) return;
  if (tracker.dogId) await releaseTracker(ctx, tracker.dogId);
  await releaseTracker(ctx, dogId);
  await ctx.db
    .update(trackers)
    .set({
      dogId,
      lastOwnerId: userId,
      countsFrom: changesHands ? nowDate(ctx) : tracker.countsFrom,
    })
    .where(eq(trackers.key, tracker.key));
  await ctx.db
    .update(dogStatuses)
    .set({ status: null, told: {}, revision: sql`${dogStatuses.revision} + 1` })
    .where(eq(dogStatuses.dogId, dogId));
  forgetTracker(ctx, tracker);
}

export function pair(ctx: Context, userId: string, dogId: string, pairing: Pairing): Promise<Dog> {
  return inTransaction(ctx, async (ctx) => {
    await requireOwnDog(ctx, userId, dogId);
    await fit(ctx, userId, dogId, await trackerToPair(ctx, userId, pairing));
    return changedDog(ctx, userId, dogId);
  });
}

export function unpair(ctx: Context, userId: string, dogId: string): Promise<Dog> {
  return inTransaction(ctx, async (ctx) => {
    await requireOwnDog(ctx, userId, dogId);
    await releaseTracker(ctx, dogId);
    return changedDog(ctx, userId, dogId);
  });
}

export function fitPhoneCollar(ctx: Context, userId: string, dogId: string): Promise<PhoneCollar> {
  return inTransaction(ctx, async (ctx) => {
    await requireOwnDog(ctx, userId, dogId);
    const [serial, secret, code] = [`PH-${randomCode(10)}`, newDeviceSecret(), randomCode(8)];
    const codeExpiresAt = new Date(ctx.clock.now() + PHONE_CODE_MS);
    const made = await ctx.db
      .insert(trackers)
      .values({
        key: trackerKey("own", serial),
        serial,
        kind: "phone",
        secretHash: hashOfSecret(secret),
        codeHash: hashOfSecret(code),
        codeExpiresAt,
      })
      .returning();
    for (const tracker of made) await fit(ctx, userId, dogId, tracker);
    await changedDog(ctx, userId, dogId);
    const link = `${ctx.publicUrl}/app/collar?code=${code}`;
    return {
      trackerSerial: serial,
      secret,
      code,
      codeExpiresAt: codeExpiresAt.toISOString(),
      link,
    };
  });
}

/** Only a hash of the first secret is kept, so the phone gets a new one. */
export function claimPhone(ctx: Context, code: string): Promise<{ secret: string }> {
  return inTransaction(ctx, async (ctx) => {
    const [tracker] = await ctx.db
      .select()
      .from(trackers)
      .where(
        and(eq(trackers.codeHash, hashOfSecret(code)), gt(trackers.codeExpiresAt, nowDate(ctx))),
      )
      .for("update");
    if (!tracker) throw badField("code", "Is wrong, used or expired", "wrong_device_code");
    const secret = newDeviceSecret();
    await ctx.db
      .update(trackers)
      .set({ secretHash: hashOfSecret(secret), codeHash: null, codeExpiresAt: null })
      .where(eq(trackers.key, tracker.key));
    forgetTracker(ctx, tracker);
    return { secret };
  });
}
