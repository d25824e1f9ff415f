import { getGroundWeather, getHuntWeather, reportWind } from "@hgm/shared/api/weather";
import { route } from "../http/route";
import { groundWeather, huntWeather } from "../services/weather/weather";
import { addWindReport } from "../services/weather/wind-reports";

export const weatherRoutes = [
  route(getGroundWeather, ({ ctx, userId, params }) => groundWeather(ctx, userId, params.id)),
  route(getHuntWeather, ({ ctx, userId, params }) => huntWeather(ctx, userId, params.id)),
  route(reportWind, ({ ctx, userId, params, body }) => addWindReport(ctx, userId, params.id, body)),
];
