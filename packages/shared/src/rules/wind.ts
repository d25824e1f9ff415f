import { distanceM, normalBearing } from "../geo/measure";
import type { LatLon } from "../schemas/common";
import type { Conditions, Forecast, WindReport } from "../schemas/weather";
import { HOUR_MS } from "../time";

/** Beaufort 0: scent drifts no particular way. */
const CALM_BELOW_MS = 0.3;

export const SCENT_CONE_WIDTH_DEG = 30;
const SCENT_METRES_PER_MS = 100;
const SCENT_MAX_M = 1000;

/** Wind among trees differs from the forecast, so what a hunter feels wins for this long. */
const REPORT_BEATS_FORECAST_MS = HOUR_MS;
/** Reports this close in time to the newest one compete by distance instead. */
const REPORTS_COMPETE_MS = 15 * 60_000;
export const REPORT_LIFETIME_MS = 3 * HOUR_MS;

export interface Wind {
  fromDeg: number;
  speedMs: number;
  source: "report" | "forecast";
  /** When it was reported or fetched, in epoch milliseconds. */
  knownAt: number;
  reporter: string | null;
}

export function isCalm(wind: Pick<Wind, "speedMs">): boolean {
  return wind.speedMs < CALM_BELOW_MS;
}

/** Where the user's scent goes, or null in a calm. */
export function scentCone(
  wind: Pick<Wind, "fromDeg" | "speedMs">,
): { bearingDeg: number; lengthM: number } | null {
  if (isCalm(wind)) return null;
  return {
    bearingDeg: normalBearing(wind.fromDeg + 180),
    lengthM: Math.min(SCENT_MAX_M, wind.speedMs * SCENT_METRES_PER_MS),
  };
}

/** The forecast's entry for now: a phone that has been offline moves on through the hours. */
export function conditionsAt(forecast: Forecast, now: number): Conditions | null {
  const covers = ({ ts }: Conditions): boolean => now - Date.parse(ts) < HOUR_MS;
  if (covers(forecast.current)) return forecast.current;
  return forecast.hourly.find((hour) => covers(hour) && Date.parse(hour.ts) <= now) ?? null;
}

/** Null where the forecast lacks the speed, or the direction of a wind that blows. */
export function windOf(conditions: Conditions): Pick<Wind, "fromDeg" | "speedMs"> | null {
  const { windSpeedMs: speedMs, windFromDeg } = conditions;
  if (speedMs === null || (windFromDeg === null && !isCalm({ speedMs }))) return null;
  return { fromDeg: windFromDeg ?? 0, speedMs };
}

export function forecastWind(forecast: Forecast, now: number): Wind | null {
  const conditions = conditionsAt(forecast, now);
  const wind = conditions && windOf(conditions);
  const knownAt = Date.parse(forecast.fetchedAt);
  return wind && { ...wind, source: "forecast", knownAt, reporter: null };
}

function reportedWind(reports: WindReport[], here: LatLon | null, now: number): Wind | null {
  const [newest, ...older] = reports
    .map((report) => ({ ...report, knownAt: Date.parse(report.ts) }))
    .filter(({ knownAt }) => now - knownAt <= REPORT_LIFETIME_MS)
    .sort((a, b) => b.knownAt - a.knownAt)
    // A hunter's new report replaces their earlier ones.
    .filter((report, i, all) => all.findIndex(({ userId }) => userId === report.userId) === i);
  if (!newest) return null;

  const away = ({ lat, lon }: WindReport): number =>
    here && lat !== null && lon !== null ? distanceM(here, { lat, lon }) : Infinity;
  const { fromDeg, speedMs, knownAt, displayName } = older
    .filter((report) => newest.knownAt - report.knownAt <= REPORTS_COMPETE_MS)
    .reduce((best, report) => (away(report) < away(best) ? report : best), newest);
  return { fromDeg, speedMs, source: "report", knownAt, reporter: displayName };
}

/** The best-founded wind for someone standing `here`, or null when it is unknown. */
export function chooseWind(
  known: { forecast: Forecast | null; reports: WindReport[] },
  here: LatLon | null,
  now: number,
): Wind | null {
  const reported = reportedWind(known.reports, here, now);
  if (reported && now - reported.knownAt <= REPORT_BEATS_FORECAST_MS) return reported;
  return (known.forecast && forecastWind(known.forecast, now)) ?? reported;
}
