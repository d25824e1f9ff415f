import { createHmac } from "node:crypto";
import { pathOf } from "@hgm/shared/api/endpoint";
import { ingestByBody } from "@hgm/shared/api/trackers";
import { eq } from "drizzle-orm";
import type { Context } from "../../context";
import { ingestKeys } from "../../db/schema/dogs";
import { hashOfSecret, newDeviceSecret } from "../../lib/device-secret";
import { Refusal } from "../../lib/refusal";
import { sharedCache } from "../../lib/shared-cache";
import { emitChanged } from "../../realtime/audience";

const handlers = sharedCache("ingest key", async (ctx, hash) => {
  const [key] = await ctx.db.select().from(ingestKeys).where(eq(ingestKeys.secretHash, hash));
  return key?.userId;
});

function secretOf(ctx: Context, salt: string): string {
  return createHmac("sha256", ctx.keyFor("tracker ingest")).update(salt).digest("hex").slice(0, 40);
}

/** The same for all of a handler's trackers, since Traccar forwards to one address. */
export async function ingestUrlOf(ctx: Context, userId: string): Promise<string> {
  const [key] = await ctx.db.select().from(ingestKeys).where(eq(ingestKeys.userId, userId));
  if (key) return ctx.publicUrl + pathOf(ingestByBody, { secret: secretOf(ctx, key.salt) });
  const salt = newDeviceSecret();
  await ctx.db
    .insert(ingestKeys)
    .values({ userId, salt, secretHash: hashOfSecret(secretOf(ctx, salt)) })
    .onConflictDoNothing();
  return ingestUrlOf(ctx, userId);
}

export async function replaceIngestUrl(
  ctx: Context,
  userId: string,
): Promise<{ ingestUrl: string }> {
  const [old] = await ctx.db.delete(ingestKeys).where(eq(ingestKeys.userId, userId)).returning();
  if (old) handlers.forget(ctx, old.secretHash);
  const ingestUrl = await ingestUrlOf(ctx, userId);
  emitChanged(ctx, { userIds: [userId] }, ["/dogs"]);
  return { ingestUrl };
}

export async function handlerWithSecret(ctx: Context, secret: string): Promise<string> {
  const userId = await handlers.get(ctx, hashOfSecret(secret));
  if (!userId) throw new Refusal(401, "unauthorized", "This is no handler's tracker address.");
  return userId;
}
