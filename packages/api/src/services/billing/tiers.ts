import { TIER_NEEDED, tierAllows, type PaidFeature } from "@hgm/shared/rules/tiers";
import type { Tier } from "@hgm/shared/schemas/account";
import type { Subscription } from "@hgm/shared/schemas/billing";
import { eq } from "drizzle-orm";
import type { Context } from "../../context";
import { users } from "../../db/schema/accounts";
import { Refusal } from "../../lib/refusal";
import { sharedCache } from "../../lib/shared-cache";
import { emitChanged } from "../../realtime/audience";

const TIER_NAMES: Record<Tier, string> = { free: "Free", pro: "Pro", gpsPlus: "GPS Plus" };

const tiers = sharedCache("tier", async (ctx, userId): Promise<Tier> => {
  const [user] = await ctx.db.select({ tier: users.tier }).from(users).where(eq(users.id, userId));
  return user?.tier ?? "free";
});

export async function subscriptionOf(ctx: Context, userId: string): Promise<Subscription> {
  return { tier: await tiers.get(ctx, userId) };
}

/** The local gateway's purchase: it takes no payment and checks no receipt. */
export async function setTier(ctx: Context, userId: string, tier: Tier): Promise<Subscription> {
  await ctx.db.update(users).set({ tier }).where(eq(users.id, userId));
  tiers.forget(ctx, userId);
  emitChanged(ctx, { userIds: [userId] }, ["/me?", "/billing"]);
  return { tier };
}

export async function requireTier(
  ctx: Context,
  userId: string,
  feature: PaidFeature,
): Promise<void> {
  if (tierAllows(await tiers.get(ctx, userId), feature)) return;
  throw new Refusal(403, "tier_required", `This needs ${TIER_NAMES[TIER_NEEDED[feature]]}.`);
}
