import { afterCommit, inBackground } from "../context";
import { weatherRoutes } from "../routes/weather";
import { weatherSettings } from "../services/weather/forecast";
import { keepStartingWind } from "../services/weather/hunt-wind";
import { forgetReportPlaces, reportsBy } from "../services/weather/wind-reports";
import type { Feature } from "./feature";

export const weatherFeature: Feature = {
  routes: weatherRoutes,
  settings: weatherSettings,
  async huntStepped(ctx, hunt) {
    if (hunt.status !== "live") return;
    // A slow weather source must not hold up the start.
    afterCommit(ctx, (ctx) => inBackground(ctx, "keeping the wind", keepStartingWind(ctx, hunt)));
  },
  exportUser: async (ctx, userId) => ({ windReports: await reportsBy(ctx, userId) }),
  eraseUser: forgetReportPlaces,
};
