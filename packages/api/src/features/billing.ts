import { billingRoutes } from "../routes/billing";
import type { Feature } from "./feature";

export const billingFeature: Feature = { routes: billingRoutes };
