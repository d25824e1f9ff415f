import { between, stepM, type TimedPoint } from "./stretches";

/** Douglas–Peucker is quadratic on a zigzag, so it only ever sees this many points at once. */
const WINDOW = 128;

/**
 * Leaves out points while the rest still put the subject within `toleranceM` of each one *at its
 * time*. Unlike a simplified shape, this keeps an hour's wait at a stand as a wait.
 */
export function simplify<Point extends TimedPoint>(points: Point[], toleranceM: number): Point[] {
  const kept = points.slice(0, 1);

  function keepThrough(first: number, last: number): void {
    const from = points[first] as Point;
    const to = points[last] as Point;
    let worst = first;
    let worstM = toleranceM;
    for (let index = first + 1; index < last; index++) {
      const point = points[index] as Point;
      const offM = stepM(point, between(from, to, point.at));
      if (offM > worstM) [worst, worstM] = [index, offM];
    }
    if (worst === first) {
      kept.push(to);
    } else {
      keepThrough(first, worst);
      keepThrough(worst, last);
    }
  }

  for (let first = 0; first < points.length - 1; first += WINDOW) {
    keepThrough(first, Math.min(first + WINDOW, points.length - 1));
  }
  return kept;
}
