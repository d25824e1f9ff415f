import { MAX_WATCHES, type Watch, type WatchOffer } from "@hgm/shared/schemas/watch";
import { and, eq, gt, isNull, lte } from "drizzle-orm";
import { nowDate, type Context } from "../../context";
import { watches } from "../../db/schema/watches";
import { hashOfSecret, newDeviceSecret } from "../../lib/device-secret";
import { randomCode } from "../../lib/random-code";
import { badField, notFound, overLimit, Refusal } from "../../lib/refusal";
import { requireTier } from "../billing/tiers";

const OFFER_MS = 10 * 60_000;
const CODE_LENGTH = 6;

const lapsedBy = (ctx: Context): Date => new Date(ctx.clock.now() - OFFER_MS);

export async function makeOffer(ctx: Context): Promise<WatchOffer> {
  await ctx.db
    .delete(watches)
    .where(and(isNull(watches.userId), lte(watches.offeredAt, lapsedBy(ctx))));
  const [code, secret] = [randomCode(CODE_LENGTH), newDeviceSecret()];
  const made = await ctx.db
    .insert(watches)
    .values({ code, secretHash: hashOfSecret(secret), offeredAt: nowDate(ctx) })
    .onConflictDoNothing();
  if (!made.rowCount) return makeOffer(ctx);
  return { code, secret, expiresAt: new Date(ctx.clock.now() + OFFER_MS).toISOString() };
}

export async function watchesOf(ctx: Context, userId: string): Promise<Watch[]> {
  const rows = await ctx.db
    .select()
    .from(watches)
    .where(eq(watches.userId, userId))
    .orderBy(watches.pairedAt);
  return rows.map(({ id, pairedAt, offeredAt }) => ({
    id,
    pairedAt: (pairedAt ?? offeredAt).toISOString(),
  }));
}

export async function acceptOffer(ctx: Context, userId: string, code: string): Promise<Watch> {
  await requireTier(ctx, userId, "watch");
  if ((await watchesOf(ctx, userId)).length >= MAX_WATCHES) throw overLimit(MAX_WATCHES, "watches");
  const pairedAt = nowDate(ctx);
  const [watch] = await ctx.db
    .update(watches)
    .set({ userId, pairedAt, code: null })
    .where(and(eq(watches.code, code), gt(watches.offeredAt, lapsedBy(ctx))))
    .returning();
  if (!watch) throw badField("code", "Is wrong, used or expired", "wrong_device_code");
  return { id: watch.id, pairedAt: pairedAt.toISOString() };
}

export async function revoke(ctx: Context, userId: string, id: string): Promise<void> {
  const gone = await ctx.db
    .delete(watches)
    .where(and(eq(watches.id, id), eq(watches.userId, userId)));
  if (!gone.rowCount) throw notFound("watch");
}

/** The wearer of the watch with this secret, who must have Pro. */
export async function wearerOf(ctx: Context, secret = ""): Promise<string> {
  const [watch] = await ctx.db
    .select()
    .from(watches)
    .where(eq(watches.secretHash, hashOfSecret(secret)));
  if (!watch || (!watch.userId && watch.offeredAt <= lapsedBy(ctx))) {
    throw new Refusal(
      401,
      "unauthorized",
      "Send the secret of a watch that is not revoked as bearer.",
    );
  }
  if (!watch.userId) throw new Refusal(409, "not_paired", "Type the watch's code on the phone.");
  await requireTier(ctx, watch.userId, "watch");
  return watch.userId;
}
