import { STALE_AFTER_MS } from "../rules/fix-age";
import { between, type TimedPoint } from "./stretches";

export interface Pose extends TimedPoint {
  /** In a gap: this is where the subject was last heard from, at `time`. */
  lost: boolean;
}

/** The index of the last item that has begun by `time`, or -1. */
function lastBegun<Item>(items: Item[], time: number, startOf: (item: Item) => number): number {
  let low = -1;
  let high = items.length - 1;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (startOf(items[middle] as Item) <= time) low = middle;
    else high = middle - 1;
  }
  return low;
}

const timeOf = (point: TimedPoint): number => point.at;
const startOf = (stretch: TimedPoint[]): number => stretch[0]?.at ?? Infinity;

function pointAt(stretch: TimedPoint[], index: number, time: number): TimedPoint {
  const from = stretch[index] as TimedPoint;
  const to = stretch[index + 1];
  return to ? between(from, to, time) : from;
}

/** Where a subject was at `time`. Nobody glides across a gap, or shows before their first fix. */
export function poseAt(stretches: TimedPoint[][], time: number): Pose | undefined {
  const current = lastBegun(stretches, time, startOf);
  const stretch = stretches[current];
  if (!stretch) return undefined;
  const point = pointAt(stretch, lastBegun(stretch, time, timeOf), time);
  // The last fix of all comes a moment before the hunt's end, which is no gap.
  const graceMs = current === stretches.length - 1 ? STALE_AFTER_MS : 0;
  return { at: point.at, lat: point.lat, lon: point.lon, lost: time - point.at > graceMs };
}

/** The way taken from one time to another, as a line of `[lon, lat]` for each stretch. */
export function trailOf(stretches: TimedPoint[][], from: number, to: number): number[][][] {
  const first = Math.max(0, lastBegun(stretches, from, startOf));
  const lines: number[][][] = [];
  for (const stretch of stretches.slice(first, lastBegun(stretches, to, startOf) + 1)) {
    const start = lastBegun(stretch, from, timeOf);
    const end = lastBegun(stretch, to, timeOf);
    const points = stretch.slice(start + 1, end + 1);
    if (start >= 0 && start < stretch.length - 1) points.unshift(pointAt(stretch, start, from));
    if (end < stretch.length - 1) points.push(pointAt(stretch, end, to));
    if (points.length > 1) lines.push(points.map(({ lon, lat }) => [lon, lat]));
  }
  return lines;
}
