import { isCalm, type Wind } from "@hgm/shared/rules/wind";
import { formatDuration, formatNumber } from "../../i18n/format";
import { i18n } from "../../i18n/i18n";
import { directionText } from "../../services/live/wording";

export function speedText(speedMs: number): string {
  return i18n.t("weather:wind.speed", { speed: formatNumber(speedMs, speedMs < 1 ? 1 : 0) });
}

/** "4 m/s from SW", "Calm" or "Wind unknown". */
export function windText(wind: Pick<Wind, "fromDeg" | "speedMs"> | null): string {
  if (!wind) return i18n.t("weather:wind.unknown");
  if (isCalm(wind)) return i18n.t("weather:wind.calm");
  const words = { speed: speedText(wind.speedMs), direction: directionText(wind.fromDeg) };
  return i18n.t("weather:wind.from", words);
}

/** "Forecast · 12 min ago" or "Eva · just now". */
export function sourceText(
  wind: Pick<Wind, "source" | "reporter" | "knownAt">,
  now: number,
): string {
  const source =
    wind.source === "forecast"
      ? i18n.t("weather:wind.forecast")
      : (wind.reporter ?? i18n.t("weather:wind.hunter"));
  const ageMs = now - wind.knownAt;
  return ageMs < 60_000
    ? i18n.t("weather:wind.justNow", { source })
    : i18n.t("weather:wind.source", { source, age: formatDuration(ageMs) });
}

export function temperatureText(celsius: number | null): string {
  // Adding 0 turns the -0 that a slight frost rounds to into 0.
  return celsius === null ? "–" : `${formatNumber(Math.round(celsius) + 0)} °C`;
}

export function precipitationText(millimetres: number | null): string {
  return millimetres === null ? "–" : `${formatNumber(millimetres, millimetres ? 1 : 0)} mm`;
}
