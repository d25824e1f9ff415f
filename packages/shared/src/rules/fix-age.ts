/** How often a sharing hunter's position is published. */
export const FOREGROUND_INTERVAL_MS = 5_000;
export const BACKGROUND_INTERVAL_MS = 30_000;

/** A fix older than this is drawn grey and marked "stale". */
export const STALE_AFTER_MS = 120_000;

/** All times here are epoch milliseconds on the server's clock. */
export function fixAgeMs(takenAt: number, now: number): number {
  return Math.max(0, now - takenAt);
}

export function isStale(takenAt: number, now: number): boolean {
  return fixAgeMs(takenAt, now) > STALE_AFTER_MS;
}

const CLOCK_JITTER_MS = 2_000;

/**
 * What to add to the receiver's timestamps to put them on the server's clock, judged by the
 * newest one. Some receivers stamp by the phone's clock and some by the satellites', and on a
 * phone whose clock is wrong the two differ. The right one dates the fix in the recent past.
 */
export function stampCorrectionMs(newest: number, deviceNow: number, serverNow: number): number {
  const possibleAges = [deviceNow - newest, serverNow - newest].filter(
    (age) => age >= -CLOCK_JITTER_MS,
  );
  const age = possibleAges.length > 0 ? Math.max(0, Math.min(...possibleAges)) : 0;
  return serverNow - age - newest;
}
