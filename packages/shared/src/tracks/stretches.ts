import { degreesEast } from "../geo/measure";
import { METRES_PER_DEGREE } from "../geo/rings";
import { isStale } from "../rules/fix-age";
import { withoutSpikes, type Placed } from "../rules/fix-quality";
import type { LatLon } from "../schemas/common";

export interface TimedPoint extends LatLon {
  /** Milliseconds since 1970. */
  at: number;
}

/** A position from a phone mast rather than from satellites. */
const USELESS_ACCURACY_M = 200;

/** The length of a short step on a flat earth, for loops over every fix of a hunt. */
export function stepM(from: LatLon, to: LatLon): number {
  const north = to.lat - from.lat;
  const east = degreesEast(from.lon, to.lon) * Math.cos((from.lat * Math.PI) / 180);
  return Math.sqrt(north * north + east * east) * METRES_PER_DEGREE;
}

/** Where someone was at `time`, going at an even speed from one point to the next. */
export function between(from: TimedPoint, to: TimedPoint, time: number): TimedPoint {
  const share = to.at === from.at ? 0 : (time - from.at) / (to.at - from.at);
  const lon = from.lon + degreesEast(from.lon, to.lon) * share;
  return { at: time, lat: from.lat + (to.lat - from.lat) * share, lon: degreesEast(0, lon) };
}

/** A track in time order, split wherever its marker went stale. */
export function splitAtGaps<Point extends TimedPoint>(track: Point[]): Point[][] {
  const stretches: Point[][] = [];
  let before = -Infinity;
  for (const point of track) {
    if (isStale(before, point.at)) stretches.push([]);
    stretches[stretches.length - 1]?.push(point);
    before = point.at;
  }
  return stretches;
}

/** The believable fixes of a track, split at its gaps. */
export function stretchesOf(track: Placed[]): Placed[][] {
  return splitAtGaps(withoutSpikes(track.filter((fix) => fix.accuracyM <= USELESS_ACCURACY_M)));
}
