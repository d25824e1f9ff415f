import { bearing } from "@turf/bearing";
import { destination } from "@turf/destination";
import { distance } from "@turf/distance";
import type { Position } from "geojson";
import type { LatLon } from "../schemas/common";

export function toPosition({ lat, lon }: LatLon): [lon: number, lat: number] {
  return [lon, lat];
}

export function toLatLon([lon = 0, lat = 0]: Position): LatLon {
  return { lat, lon };
}

/** Any angle as a bearing from 0 up to 360. */
export function normalBearing(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** The shorter way east from one longitude to another, also across the date line. */
export function degreesEast(from: number, to: number): number {
  const east = to - from;
  return east > 180 ? east - 360 : east < -180 ? east + 360 : east;
}

/** The great-circle distance. */
export function distanceM(from: LatLon, to: LatLon): number {
  return distance(toPosition(from), toPosition(to), { units: "meters" });
}

/** The bearing at `from`, clockwise from true north. */
export function bearingDeg(from: LatLon, to: LatLon): number {
  return normalBearing(bearing(toPosition(from), toPosition(to)));
}

export function travel(from: LatLon, degrees: number, metres: number): LatLon {
  const end = destination(toPosition(from), metres, degrees, { units: "meters" });
  const { lat, lon } = toLatLon(end.geometry.coordinates);
  return { lat, lon: degreesEast(0, lon) };
}

const numberFormats = new Map<string, Intl.NumberFormat>();

/** Making a format costs fifty times as much as using one, and live labels need many. */
export function formatDecimal(value: number, decimals: number, locale: string): string {
  const key = `${locale} ${decimals}`;
  const format =
    numberFormats.get(key) ??
    new Intl.NumberFormat(locale, {
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
  numberFormats.set(key, format);
  return format.format(value);
}

/** Metres below 1 km, and km with one decimal from there: "850 m", "1.2 km". */
export function formatDistance(metres: number, locale = "en"): string {
  const rounded = Math.round(metres);
  return rounded < 1000 ? `${rounded} m` : `${formatDecimal(metres / 1000, 1, locale)} km`;
}

/** "0.25 ha", "12.5 ha", "1,240 ha". */
export function formatHectares(hectares: number, locale = "en"): string {
  const decimals = hectares < 1 ? 2 : hectares < 100 ? 1 : 0;
  return `${formatDecimal(hectares, decimals, locale)} ha`;
}
