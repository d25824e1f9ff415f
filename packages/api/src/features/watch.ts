import { watchRoutes } from "../routes/watches";
import { watchesOf } from "../services/watch/watches";
import type { Feature } from "./feature";

export const watchFeature: Feature = {
  routes: watchRoutes,
  exportUser: async (ctx, userId) => ({ watches: await watchesOf(ctx, userId) }),
};
