import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../time";
import { offsetMs } from "./wall-clock";

export const BURST_GAP_MS = MINUTE_MS;
/** A branch in the wind can trigger a camera all night; that must not become one endless card. */
export const MAX_BURST_FRAMES = 100;
/** The usual gap between independent events in camera-trap studies. */
const VISIT_GAP_MS = 30 * MINUTE_MS;

export interface Frame {
  takenAt: number;
  receivedAt: number;
  /** Its clock was wrong: the gaps between its frames hold, but their date does not. */
  doubtful: boolean;
  /** A time-lapse shot, or a file with no time: nothing ties it to its neighbours. */
  alone: boolean;
}

/** A clock that is reset twice shows the same times twice, so those frames go by day of receipt. */
function laneOf(frame: Frame): number {
  if (frame.alone) return -1;
  return frame.doubtful ? 1 + Math.floor(frame.receivedAt / DAY_MS) : 0;
}

/** Groups one camera's frames. Frames of the same second keep the order that they came in. */
export function groupBursts<F extends Frame>(frames: readonly F[]): F[][] {
  const ordered = [...frames].sort((a, b) => laneOf(a) - laneOf(b) || a.takenAt - b.takenAt);
  const bursts: F[][] = [];
  for (const frame of ordered) {
    const burst = bursts[bursts.length - 1];
    const last = burst?.[burst.length - 1];
    const joins =
      last &&
      !frame.alone &&
      laneOf(last) === laneOf(frame) &&
      frame.takenAt - last.takenAt <= BURST_GAP_MS;
    if (burst && joins && burst.length < MAX_BURST_FRAMES) burst.push(frame);
    else bursts.push([frame]);
  }
  return bursts;
}

export type Span = readonly [startAt: number, endAt: number];

/** When each visit began, from one camera's bursts of one species. */
export function visitStarts(bursts: readonly Span[]): number[] {
  const starts: number[] = [];
  let leftAt = -Infinity;
  for (const [startAt, endAt] of [...bursts].sort((a, b) => a[0] - b[0])) {
    if (startAt - leftAt > VISIT_GAP_MS) starts.push(startAt);
    leftAt = Math.max(leftAt, endAt);
  }
  return starts;
}

/** How many of the moments fall in each of the 24 hours of the zone's day. */
export function countByHour(moments: readonly number[], timeZone: string): number[] {
  // Asking for an offset is slow, and it changes twice a year: ask once a week, and look closer
  // only in a week that ends on another offset than it began with.
  const week = 7 * DAY_MS;
  const offsets = new Map<number, number>();
  const offsetAtWeek = (index: number) => {
    const offset = offsets.get(index) ?? offsetMs(timeZone, index * week);
    offsets.set(index, offset);
    return offset;
  };
  const hours = new Array<number>(24).fill(0);
  for (const at of moments) {
    const index = Math.floor(at / week);
    const steady = offsetAtWeek(index) === offsetAtWeek(index + 1);
    const local = at + (steady ? offsetAtWeek(index) : offsetMs(timeZone, at));
    const hour = ((Math.floor(local / HOUR_MS) % 24) + 24) % 24;
    hours[hour] = (hours[hour] ?? 0) + 1;
  }
  return hours;
}
