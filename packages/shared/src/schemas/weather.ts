import { z } from "zod";
import { instant, latitude, latLonSchema, longitude, uuid } from "./common";

/** The weather at one time. What the source left out is null, never a guess. */
const conditionsSchema = z.object({
  ts: instant,
  temperatureC: z.number().nullable(),
  /** For an hourly entry, what falls in the hour that starts at `ts`. */
  precipitationMm: z.number().nullable(),
  /** WMO weather code. */
  code: z.number().nullable(),
  windSpeedMs: z.number().nullable(),
  windGustMs: z.number().nullable(),
  /** Where the wind comes from. */
  windFromDeg: z.number().nullable(),
});
export type Conditions = z.infer<typeof conditionsSchema>;

const forecastSchema = z.object({
  fetchedAt: instant,
  current: conditionsSchema,
  hourly: z.array(conditionsSchema),
});
export type Forecast = z.infer<typeof forecastSchema>;

const MAX_REPORTED_WIND_MS = 60;

export const windReportInputSchema = z.object({
  id: uuid,
  fromDeg: z.number().min(0).max(360),
  speedMs: z.number().min(0).max(MAX_REPORTED_WIND_MS),
  lat: latitude.optional(),
  lon: longitude.optional(),
  ts: instant,
});
export type WindReportInput = z.input<typeof windReportInputSchema>;

/** The wind as a hunter felt it. Only the hunt's party is told where they stood. */
export const windReportSchema = z.object({
  id: uuid,
  huntId: uuid,
  userId: uuid.nullable(),
  displayName: z.string().nullable(),
  fromDeg: z.number(),
  speedMs: z.number(),
  lat: latitude.nullable(),
  lon: longitude.nullable(),
  ts: instant,
});
export type WindReport = z.infer<typeof windReportSchema>;

export const weatherSchema = z.object({
  centre: latLonSchema,
  forecast: forecastSchema.nullable(),
  /** Why there is no forecast, or why the one given could not be renewed. */
  problem: z.enum(["not_configured", "unavailable"]).nullable(),
  /** Recent reports, newest first. */
  reports: z.array(windReportSchema),
});
export type Weather = z.infer<typeof weatherSchema>;

/** One entry in the record of a hunt's wind. */
export const huntWindSchema = z.object({
  source: z.enum(["report", "forecast"]),
  fromDeg: z.number(),
  speedMs: z.number(),
  ts: instant,
});
export type HuntWind = z.infer<typeof huntWindSchema>;
