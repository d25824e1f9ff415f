import * as api from "@hgm/shared/api/billing";
import { route } from "../http/route";
import { setTier, subscriptionOf } from "../services/billing/tiers";

export const billingRoutes = [
  route(api.getSubscription, ({ ctx, userId }) => subscriptionOf(ctx, userId)),
  route(api.purchaseTier, ({ ctx, userId, body }) => setTier(ctx, userId, body.tier)),
  route(api.restorePurchases, ({ ctx, userId }) => subscriptionOf(ctx, userId)),
];
