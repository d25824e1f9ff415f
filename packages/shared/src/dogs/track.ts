import { distanceM } from "../geo/measure";
import type { Placed } from "../rules/fix-quality";
import type { DogTrack, TrackPoint } from "../schemas/dogs";
import { MINUTE_MS, isoOf } from "../time";
import { isBarking, type JudgedReading } from "./state";

/** Longer than the slowest report interval: the collar was off, or had no fix. */
export const TRACK_GAP_MS = 6 * 60_000;
/** Distance is counted in steps of at least this, or jitter would add kilometres. */
const MIN_STEP_M = 15;

export interface TrackBuilder {
  /** Takes readings in time order. */
  add(reading: JudgedReading): void;
  finish(): DogTrack;
}

/** Sums up a dog's day. The track leaves out the jitter of a dog that stands still. */
export function buildTrack(): TrackBuilder {
  const points: TrackPoint[] = [];
  const minutes = new Map<number, number>();
  const total = { distanceM: 0, movingMs: 0, barkingMs: 0 };
  let barks: number | null = null;
  let firstAt: number | null = null;
  let lastAt: number | null = null;
  let lastFixAt = -Infinity;
  let drawn: Placed | null = null;

  function draw(fix: Placed, { state, resting }: JudgedReading): void {
    const afterGap = drawn !== null && fix.at - lastFixAt > TRACK_GAP_MS;
    lastFixAt = fix.at;
    const stepM = drawn && !afterGap ? distanceM(drawn, fix) : 0;
    const travelled = !resting && stepM >= Math.max(MIN_STEP_M, fix.accuracyM);
    if (drawn && !afterGap && !travelled && state === points[points.length - 1]?.state) return;

    if (!resting) total.distanceM += stepM;
    drawn = fix;
    const point: TrackPoint = { lat: fix.lat, lon: fix.lon, ts: isoOf(fix.at), state };
    points.push(afterGap ? { ...point, afterGap } : point);
  }

  return {
    add(judged) {
      const { at, barks: counted } = judged.reading;
      const spanMs = lastAt !== null && at - lastAt <= TRACK_GAP_MS ? at - lastAt : 0;
      if (isBarking(judged.state)) total.barkingMs += spanMs;
      if (!judged.resting) total.movingMs += spanMs;
      if (counted !== null) barks = (barks ?? 0) + counted;
      if (counted) {
        const minute = at - (at % MINUTE_MS);
        minutes.set(minute, (minutes.get(minute) ?? 0) + counted);
      }
      if (judged.fix) draw(judged.fix, judged);
      firstAt ??= at;
      lastAt = at;
    },
    finish: () => ({
      points,
      distanceM: Math.round(total.distanceM),
      movingS: Math.round(total.movingMs / 1000),
      barkingS: Math.round(total.barkingMs / 1000),
      barks,
      barkMinutes: Array.from(minutes, ([minute, count]) => ({ ts: isoOf(minute), barks: count })),
      firstAt: firstAt === null ? null : isoOf(firstAt),
      lastAt: lastAt === null ? null : isoOf(lastAt),
    }),
  };
}
