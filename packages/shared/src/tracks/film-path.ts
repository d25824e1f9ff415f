import { decodeColumns, encodeColumns } from "./columns";
import { simplify } from "./simplify";
import type { TimedPoint } from "./stretches";

/** About a metre. */
const UNITS_PER_DEGREE = 1e5;
export const FILM_TOLERANCE_M = 5;
/** A track with more corners than this is drawn more coarsely, which bounds a film's size. */
const MAX_CORNERS = 4000;
const COARSEST_M = 80;

function simplifyToFit(stretches: TimedPoint[][]): TimedPoint[][] {
  for (let toleranceM = FILM_TOLERANCE_M; ; toleranceM *= 2) {
    const simplified = stretches.map((stretch) => simplify(stretch, toleranceM));
    const corners = simplified.reduce((sum, { length }) => sum + length, 0);
    if (corners <= MAX_CORNERS || toleranceM >= COARSEST_M) return simplified;
  }
}

/** A track for the film, in four columns: each stretch's length, then seconds, latitude, longitude. */
export function encodeFilmPath(stretches: TimedPoint[][]): string {
  const simplified = simplifyToFit(stretches);
  const points = simplified.flat();
  return encodeColumns([
    simplified.map((stretch) => stretch.length),
    points.map((point) => Math.round(point.at / 1000)),
    points.map((point) => Math.round(point.lat * UNITS_PER_DEGREE)),
    points.map((point) => Math.round(point.lon * UNITS_PER_DEGREE)),
  ]);
}

export function decodeFilmPath(path: string): TimedPoint[][] {
  const [lengths = [], seconds = [], lats = [], lons = []] = decodeColumns(path);
  const points = seconds.map((second, index) => ({
    at: second * 1000,
    lat: (lats[index] ?? 0) / UNITS_PER_DEGREE,
    lon: (lons[index] ?? 0) / UNITS_PER_DEGREE,
  }));
  let start = 0;
  return lengths.map((length) => points.slice(start, (start += length)));
}
