import { weatherSchema, windReportInputSchema, windReportSchema } from "../schemas/weather";
import { endpoint } from "./endpoint";

export const getGroundWeather = endpoint({
  method: "get",
  path: "/grounds/:id/weather",
  summary: "The forecast for the ground's centre, and the wind that hunters have reported",
  reply: weatherSchema,
});

export const getHuntWeather = endpoint({
  method: "get",
  path: "/hunts/:id/weather",
  summary: "The forecast for a hunt's ground, and the wind that its party has reported",
  reply: weatherSchema,
});

export const reportWind = endpoint({
  method: "post",
  path: "/hunts/:id/wind",
  summary: "Report the wind where the caller stands. The same id twice is one report",
  body: windReportInputSchema,
  reply: windReportSchema,
  status: 201,
});
