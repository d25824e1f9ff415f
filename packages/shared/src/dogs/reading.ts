import type { Placed } from "../rules/fix-quality";
import type { LatLon } from "../schemas/common";

export interface Spot extends LatLon {
  accuracyM: number | null;
}

/** One report from any kind of collar. */
export interface Reading {
  /** When it was taken, in Unix milliseconds. */
  at: number;
  /** Null when the collar had no fix. */
  spot: Spot | null;
  batteryPct: number | null;
  /** Barks since the reading before, or null when the reading says nothing of barking. */
  barks: number | null;
}

/** What a collar that states no accuracy is taken to have, under trees. */
export const USUAL_ACCURACY_M = 10;

export function fixOf({ at, spot }: Reading): Placed | null {
  return (
    spot && { lat: spot.lat, lon: spot.lon, accuracyM: spot.accuracyM ?? USUAL_ACCURACY_M, at }
  );
}

/**
 * Oldest first, one for each time. Some collars send a position and a bark count of the same second
 * in two messages, so a repeat fills in what the first lacked and changes nothing else.
 */
export function inOrder(readings: Reading[]): Reading[] {
  const merged: Reading[] = [];
  for (const reading of [...readings].sort((a, b) => a.at - b.at)) {
    const first = merged[merged.length - 1];
    if (first?.at !== reading.at) merged.push(reading);
    else {
      merged[merged.length - 1] = {
        at: first.at,
        spot: first.spot ?? reading.spot,
        batteryPct: first.batteryPct ?? reading.batteryPct,
        barks: first.barks ?? reading.barks,
      };
    }
  }
  return merged;
}
