import type { Conditions } from "@hgm/shared/schemas/weather";
import { HOUR_MS } from "@hgm/shared/time";
import axios from "axios";
import { z } from "zod";
import type { Outlook, WeatherSource } from "./weather-source";

const TIMEOUT_MS = 5_000;
const MAX_REPLY_BYTES = 1_000_000;
const VARIABLES =
  "temperature_2m,precipitation,weather_code,wind_speed_10m,wind_direction_10m,wind_gusts_10m";

/** We ask for m/s, °C and mm, but read the units of the reply: km/h taken as m/s is a gale. */
const TO_METRIC: Record<string, (value: number) => number> = {
  "m/s": (value) => value,
  "km/h": (value) => value / 3.6,
  "mp/h": (value) => value * 0.44704,
  kn: (value) => value * 0.514444,
  "°C": (value) => value,
  "°F": (value) => (value - 32) / 1.8,
  mm: (value) => value,
  inch: (value) => value * 25.4,
  "°": (value) => value,
  "wmo code": (value) => value,
};

const time = z.union([z.number().min(0).max(1e10), z.iso.datetime({ local: true })]);
const units = z.record(z.string(), z.string());
const replySchema = z.object({
  utc_offset_seconds: z.number(),
  current_units: units,
  current: z.object({ time }).catchall(z.number().nullable()),
  hourly_units: units,
  hourly: z.object({ time: z.array(time) }).catchall(z.array(z.number().nullable())),
});

/** Throws on anything that is not an Open-Meteo forecast. */
export function readOpenMeteo(body: unknown): Outlook {
  const reply = replySchema.parse(body);
  // Times as text are the place's local time, with no offset of their own.
  const epochMs = (value: number | string): number =>
    typeof value === "number"
      ? value * 1000
      : Date.parse(`${value}Z`) - reply.utc_offset_seconds * 1000;

  const times = reply.hourly.time.map(epochMs);
  const hourly = times.map((at, index) =>
    conditions(at, reply.hourly_units, (variable) => {
      // Rain and gusts are filed under the end of their hour; ours go with its start.
      if (variable !== "precipitation" && variable !== "wind_gusts_10m") {
        return reply.hourly[variable]?.[index];
      }
      return times[index + 1] === at + HOUR_MS ? reply.hourly[variable]?.[index + 1] : null;
    }),
  );
  const current = conditions(
    epochMs(reply.current.time),
    reply.current_units,
    (variable) => reply.current[variable],
  );
  return { current, hourly };
}

function conditions(
  at: number,
  unitOf: Record<string, string>,
  valueOf: (variable: string) => number | null | undefined,
): Conditions {
  const read = (variable: string, min: number, max: number): number | null => {
    const raw = valueOf(variable);
    const value = raw == null ? undefined : TO_METRIC[unitOf[variable] ?? ""]?.(raw);
    return value !== undefined && value >= min && value <= max ? Math.round(value * 10) / 10 : null;
  };
  return {
    ts: new Date(at).toISOString(),
    temperatureC: read("temperature_2m", -95, 65),
    precipitationMm: read("precipitation", 0, 500),
    code: read("weather_code", 0, 99),
    windSpeedMs: read("wind_speed_10m", 0, 120),
    windGustMs: read("wind_gusts_10m", 0, 120),
    windFromDeg: read("wind_direction_10m", 0, 360),
  };
}

export function openMeteoSource(baseUrl: string): WeatherSource {
  return {
    async outlookFor({ lat, lon }) {
      const { data } = await axios.get<unknown>("/v1/forecast", {
        baseURL: baseUrl,
        params: {
          latitude: lat,
          longitude: lon,
          current: VARIABLES,
          hourly: VARIABLES,
          wind_speed_unit: "ms",
          timeformat: "unixtime",
          forecast_days: 3,
        },
        signal: AbortSignal.timeout(TIMEOUT_MS),
        maxContentLength: MAX_REPLY_BYTES,
        maxRedirects: 0,
      });
      return readOpenMeteo(data);
    },
  };
}
