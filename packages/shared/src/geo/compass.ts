import { normalBearing } from "./measure";

/** The smaller angle between two bearings, from 0 to 180. */
export function angleBetween(aDeg: number, bDeg: number): number {
  const turn = normalBearing(aDeg - bDeg);
  return Math.min(turn, 360 - turn);
}

/** The width of the clockwise arc from one bearing to another. From 0 to 360 is all the way round. */
export function arcDeg(fromDeg: number, toDeg: number): number {
  return toDeg - fromDeg === 360 ? 360 : normalBearing(toDeg - fromDeg);
}

export function isOnArc(bearingDeg: number, fromDeg: number, toDeg: number): boolean {
  return normalBearing(bearingDeg - fromDeg) <= arcDeg(fromDeg, toDeg);
}

export const COMPASS_POINTS = ["N", "NE", "E", "SE", "S", "SW", "W", "NW"] as const;
export type CompassPoint = (typeof COMPASS_POINTS)[number];

export function compassPoint(bearingDeg: number): CompassPoint {
  return COMPASS_POINTS[Math.round(normalBearing(bearingDeg) / 45) % 8] ?? "N";
}
