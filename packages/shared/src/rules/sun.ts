import { getPosition, getTimes } from "suncalc";
import type { LatLon } from "../schemas/common";

export interface SunDay {
  /** Null in the polar night and under the midnight sun. */
  sunrise: Date | null;
  sunset: Date | null;
  /** Civil twilight, which the far north still has at noon in the polar night. */
  dawn: Date | null;
  dusk: Date | null;
  polar: "night" | "day" | null;
}

/** The sun's times on the day, by the place's own solar time, in which `at` falls. */
export function sunDay(place: LatLon, at: Date): SunDay {
  const { sunrise, sunset, dawn, dusk, alwaysUp, alwaysDown } = getTimes(at, place.lat, place.lon);
  return { sunrise, sunset, dawn, dusk, polar: alwaysUp ? "day" : alwaysDown ? "night" : null };
}

export type Light = "day" | "twilight" | "night";

// Apparent altitudes, which suncalc raises by about half a degree at and below the horizon.
const SUNRISE_ALTITUDE_DEG = -0.35;
const CIVIL_TWILIGHT_ALTITUDE_DEG = -5.52;

/** How light it is, from the sun's altitude, so that it also holds where the sun never rises. */
export function lightAt(place: LatLon, at: Date): Light {
  const { altitude } = getPosition(at, place.lat, place.lon);
  if (altitude >= SUNRISE_ALTITUDE_DEG) return "day";
  return altitude >= CIVIL_TWILIGHT_ALTITUDE_DEG ? "twilight" : "night";
}
