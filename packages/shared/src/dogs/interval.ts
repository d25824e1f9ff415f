export const LIVE_INTERVAL_S = 5;
export const LOW_BATTERY_PCT = 15;
const LAST_RESERVE_PCT = 5;

/** The seconds between a collar's readings. It is `wanted` in a hunt, or while the handler looks. */
export function reportIntervalS(wanted: boolean, batteryPct: number | null): number {
  const battery = batteryPct ?? 100;
  if (battery <= LAST_RESERVE_PCT) return wanted ? 30 : 300;
  if (battery <= LOW_BATTERY_PCT) return wanted ? 15 : 120;
  return wanted ? LIVE_INTERVAL_S : 60;
}

/** Contact is lost after three missed reports, and never sooner than a fix goes stale. */
export function silenceLimitS(intervalS: number): number {
  return Math.max(120, 3 * intervalS);
}
