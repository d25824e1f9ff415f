import { normalBearing } from "./measure";

/** The smaller angle between two bearings, from 0 to 180. */
export function angleBetween(aDeg: number, bDeg: number): number {
  const turn = normalBearing(aDeg - bDeg);
  return Math.min(turn, 360 - turn);
}

/** Whether a bearing lies on the clockwise arc from one bearing to another. */
export function isOnArc(bearingDeg: number, fromDeg: number, toDeg: number): boolean {
  return normalBearing(bearingDeg - fromDeg) <= normalBearing(toDeg - fromDeg);
}

export const COMPASS_POINTS = ["N", "NE", "E", "SE", "S", "SW", "W", "NW"] as const;
export type CompassPoint = (typeof COMPASS_POINTS)[number];

export function compassPoint(bearingDeg: number): CompassPoint {
  return COMPASS_POINTS[Math.round(normalBearing(bearingDeg) / 45) % 8] ?? "N";
}
