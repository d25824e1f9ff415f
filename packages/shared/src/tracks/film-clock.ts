/** The span that a film covers, and the times of its events in order. */
export interface Reel {
  from: number;
  to: number;
  moments: number[];
}

export interface FilmClock {
  time: number;
  /** How many of the events have appeared. Several may share one time. */
  shown: number;
  /** How much longer the film lingers on the newest event. */
  holdMs: number;
}

export const FILM_SPEEDS = [1, 10, 30, 60, 120, 300, 600];
const WANTED_LENGTH_MS = 120_000;
const HOLD_MS = { most: 2500, least: 300, together: 60_000 };

/** The slowest speed that gets through the hunt in about two minutes. */
export function usualSpeed({ from, to }: Reel): number {
  return FILM_SPEEDS.find((speed) => (to - from) / speed <= WANTED_LENGTH_MS) ?? 600;
}

export function startOf(reel: Reel): FilmClock {
  return { time: reel.from, shown: 0, holdMs: 0 };
}

export function atTime(reel: Reel, wanted: number): FilmClock {
  const time = Math.min(reel.to, Math.max(reel.from, wanted));
  return { time, shown: reel.moments.filter((moment) => moment <= time).length, holdMs: 0 };
}

export function atEvent({ moments, to }: Reel, index: number): FilmClock {
  const share = HOLD_MS.together / moments.length;
  return {
    time: moments[index] ?? to,
    shown: index + 1,
    holdMs: Math.min(HOLD_MS.most, Math.max(HOLD_MS.least, share)),
  };
}

export function isOver(reel: Reel, clock: FilmClock): boolean {
  return clock.time >= reel.to && clock.shown >= reel.moments.length && clock.holdMs === 0;
}

/** One frame on. However fast the film runs, it stops at each event long enough to read it. */
export function advance(reel: Reel, clock: FilmClock, elapsedMs: number, speed: number): FilmClock {
  if (clock.holdMs > 0) return { ...clock, holdMs: Math.max(0, clock.holdMs - elapsedMs) };
  const time = Math.min(reel.to, clock.time + elapsedMs * speed);
  return (reel.moments[clock.shown] ?? Infinity) <= time
    ? atEvent(reel, clock.shown)
    : { ...clock, time };
}
