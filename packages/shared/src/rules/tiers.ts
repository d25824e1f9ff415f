import type { Tier } from "../schemas/account";

/** Each tier includes those before it. */
export const TIER_ORDER = ["free", "pro", "gpsPlus"] as const satisfies readonly Tier[];

/** Everything that is not listed here works on Free. */
export const TIER_NEEDED = {
  watch: "pro",
  thirdPartyTracker: "gpsPlus",
} as const satisfies Record<string, Tier>;

export type PaidFeature = keyof typeof TIER_NEEDED;

export function tierAllows(tier: Tier, feature: PaidFeature): boolean {
  return TIER_ORDER.indexOf(tier) >= TIER_ORDER.indexOf(TIER_NEEDED[feature]);
}
