import { getSubscription, purchaseTier, restorePurchases } from "@hgm/shared/api/billing";
import type { Tier } from "@hgm/shared/schemas/account";
import { api } from "./api";

/** Where tiers are bought. A build for the app stores puts their billing behind this. */
export interface BillingGateway {
  getTier(): Promise<Tier>;
  purchase(tier: Tier): Promise<Tier>;
  restore(): Promise<Tier>;
}

/** The local version: the server stores the tier, and no payment is taken. */
export const billingGateway: BillingGateway = {
  getTier: async () => (await api.call(getSubscription)).tier,
  purchase: async (tier) => (await api.call(purchaseTier, { body: { tier } })).tier,
  restore: async () => (await api.call(restorePurchases)).tier,
};
