import { purchaseSchema, subscriptionSchema } from "../schemas/billing";
import { endpoint } from "./endpoint";

export const getSubscription = endpoint({
  method: "get",
  path: "/billing",
  summary: "Read the caller's tier",
  reply: subscriptionSchema,
});

export const purchaseTier = endpoint({
  method: "post",
  path: "/billing/purchase",
  summary: "Change the caller's tier on the local gateway, which takes no payment",
  body: purchaseSchema,
  reply: subscriptionSchema,
});

export const restorePurchases = endpoint({
  method: "post",
  path: "/billing/restore",
  summary: "Read the tier that the caller last bought, as on a new phone",
  reply: subscriptionSchema,
});
