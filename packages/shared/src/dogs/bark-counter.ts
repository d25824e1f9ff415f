/**
 * Counts barks in a microphone's level alone, so no audio is ever kept or sent.
 *
 * A bark is a level that leaps up, is loud, and falls away again within a second. Wind is loud but
 * swells slowly and stays; a snapping twig leaps but is far quieter than a dog at its own neck.
 */
export interface BarkCounter {
  /** Takes a level in dBFS, about every 50 ms, and says whether a bark has just ended. */
  hear(levelDb: number, atMs: number): boolean;
}

export const BARK_SENSITIVITIES = ["low", "normal", "high"] as const;
export type BarkSensitivity = (typeof BARK_SENSITIVITIES)[number];

export const LEVEL_INTERVAL_MS = 50;

const MIN_PEAK_DB: Record<BarkSensitivity, number> = { low: -12, normal: -20, high: -30 };
const LEAP_DB = 14;
const LEAP_MS = 220;
const FALL_DB = 10;
const MAX_BARK_MS = 1_000;
/** No dog barks faster than five times a second; anything closer is an echo or a rattle. */
const MIN_SPACING_MS = 200;
/** Meters report silence as -160 dB, from which any rustle would be a leap. */
const FLOOR_DB = -60;

export function createBarkCounter(sensitivity: BarkSensitivity = "normal"): BarkCounter {
  let before: { levelDb: number; atMs: number }[] = [];
  let sound: { beganMs: number; peakDb: number } | null = null;
  let lastBarkMs = -Infinity;

  return {
    hear(heardDb, atMs) {
      const levelDb = Math.max(FLOOR_DB, heardDb);
      if (!sound) {
        before = before.filter((old, i) => i === before.length - 1 || atMs - old.atMs <= LEAP_MS);
        const leapt = before.some((old) => levelDb - old.levelDb >= LEAP_DB);
        if (leapt && levelDb >= MIN_PEAK_DB[sensitivity])
          sound = { beganMs: atMs, peakDb: levelDb };
        before.push({ levelDb, atMs });
        return false;
      }

      const { beganMs } = sound;
      sound.peakDb = Math.max(sound.peakDb, levelDb);
      const tooLong = atMs - beganMs > MAX_BARK_MS;
      if (!tooLong && sound.peakDb - levelDb < FALL_DB) return false;

      sound = null;
      before = [{ levelDb, atMs }];
      if (tooLong || beganMs - lastBarkMs < MIN_SPACING_MS) return false;
      lastBarkMs = beganMs;
      return true;
    },
  };
}
