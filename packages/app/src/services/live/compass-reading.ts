import { normalBearing } from "@hgm/shared/geo/measure";
import type { LatLon } from "@hgm/shared/schemas/common";
import { model } from "geomagnetism";

/** `unrated` is a browser's compass, which does not say how well it is calibrated. */
export type CompassQuality = "good" | "fair" | "poor" | "tilted" | "unrated";

export interface CompassReading {
  magneticDeg: number;
  quality: CompassQuality;
}

/** A heading is that of the phone's top edge, which means little once it points at the sky. */
export const MAX_TILT_DEG = 45;

/** How far east of true north a compass points here: 4° in Denmark, over 15° in Finnmark. */
export function declinationDeg({ lat, lon }: LatLon, at: Date): number {
  return model(at, { allowOutOfBoundsModel: true }).point([lat, lon]).decl;
}

export function trueBearing({ magneticDeg }: CompassReading, declination: number): number {
  return normalBearing(Math.round(magneticDeg + declination));
}
