import { z } from "zod";
import { tierSchema } from "./account";

export const purchaseSchema = z.object({ tier: tierSchema });

export const subscriptionSchema = z.object({ tier: tierSchema });
export type Subscription = z.infer<typeof subscriptionSchema>;
