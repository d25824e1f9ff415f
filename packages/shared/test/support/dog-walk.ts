import type { Reading } from "../../src/dogs/reading";
import { travel } from "../../src/geo/measure";
import type { LatLon } from "../../src/schemas/common";

export const START = Date.parse("2026-10-03T07:00:00Z");
export const KENNEL = { lat: 61.2, lon: 14.5 };

/** A seeded source of generated noise. */
export function noise(seed: number) {
  let state = seed >>> 0;
  const uniform = () => {
    state = (state + 0x6d2b79f5) >>> 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return (((mixed ^ (mixed >>> 14)) >>> 0) + 0.5) / 2 ** 32;
  };
  const normal = () => Math.sqrt(-2 * Math.log(uniform())) * Math.cos(2 * Math.PI * uniform());
  return { uniform, normal };
}

export interface Leg {
  seconds: number;
  speedMps?: number;
  headingDeg?: number;
  barksPerMinute?: number;
}

/** Generated readings along the legs, with Gaussian GPS error of `sigmaM` on each axis. */
export function walk(
  legs: Leg[],
  { seed = 1, sigmaM = 0, intervalS = 5, from = KENNEL as LatLon, accuracyM = 8 } = {},
): Reading[] {
  const { normal } = noise(seed);
  const readings: Reading[] = [];
  let place = from;
  let at = START;
  for (const { seconds, speedMps = 0, headingDeg = 90, barksPerMinute = 0 } of legs) {
    for (const end = at + seconds * 1000; at < end;) {
      at += intervalS * 1000;
      place = travel(place, headingDeg, speedMps * intervalS);
      const measured = travel(travel(place, 0, normal() * sigmaM), 90, normal() * sigmaM);
      const barks = Math.round((barksPerMinute * intervalS) / 60);
      readings.push({ at, spot: { ...measured, accuracyM }, batteryPct: 80, barks });
    }
  }
  return readings;
}
