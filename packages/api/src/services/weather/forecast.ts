import type { LatLon } from "@hgm/shared/schemas/common";
import type { Weather } from "@hgm/shared/schemas/weather";
import { DAY_MS } from "@hgm/shared/time";
import { LRUCache } from "lru-cache";
import { z } from "zod";
import { type Context, featureSettings, nowDate, perServer } from "../../context";
import { openMeteoSource } from "../../gateways/open-meteo";
import { localWeatherSource } from "../../gateways/weather-source";
import { readLoadedMap } from "../grounds/ground-map";

export const weatherSettings = featureSettings(
  z.object({ WEATHER_URL: z.url({ protocol: /^https?$/ }).optional() }),
);

const FRESH_FOR_MS = 15 * 60_000;
const RETRY_AFTER_MS = 60_000;
/** While the source is down, an earlier forecast is given, with its age, for this long. */
const USABLE_FOR_MS = DAY_MS;

type Answer = Pick<Weather, "forecast" | "problem">;

const forecastsOf = perServer((ctx) => {
  const { WEATHER_URL } = weatherSettings(ctx);
  return {
    source: WEATHER_URL ? openMeteoSource(WEATHER_URL) : localWeatherSource,
    answers: new LRUCache<string, { answer: Promise<Answer>; renewAt: number }>({ max: 2000 }),
  };
});

async function ask(ctx: Context, place: LatLon, earlier?: Promise<Answer>): Promise<Answer> {
  try {
    const outlook = await forecastsOf(ctx).source.outlookFor(place);
    if (!outlook) return { forecast: null, problem: "not_configured" };
    return { forecast: { ...outlook, fetchedAt: nowDate(ctx).toISOString() }, problem: null };
  } catch (error) {
    // The whole error holds the request, and so the ground's position.
    const { name, code } = error as NodeJS.ErrnoException;
    ctx.log.warn({ reason: code ?? name }, "the weather source gave no forecast");
    const forecast = (await earlier)?.forecast;
    const usable = forecast && ctx.clock.now() - Date.parse(forecast.fetchedAt) < USABLE_FOR_MS;
    return { forecast: usable ? forecast : null, problem: "unavailable" };
  }
}

/** The forecast for a ground's centre. Everyone who asks meanwhile shares one call to the source. */
export async function forecastFor(
  ctx: Context,
  groundId: string,
): Promise<Omit<Weather, "reports">> {
  const { centre } = await readLoadedMap(ctx, groundId);
  // Weather models are no finer than about 1 km, and the source need know no more.
  const place = { lat: Number(centre.lat.toFixed(2)), lon: Number(centre.lon.toFixed(2)) };
  const key = `${place.lat},${place.lon}`;
  const { answers } = forecastsOf(ctx);
  const now = ctx.clock.now();

  const known = answers.get(key);
  if (known && now < known.renewAt) return { centre, ...(await known.answer) };
  const entry = { answer: ask(ctx, place, known?.answer), renewAt: now + FRESH_FOR_MS };
  answers.set(key, entry);
  const answer = await entry.answer;
  if (answer.problem) entry.renewAt = now + RETRY_AFTER_MS;
  return { centre, ...answer };
}
