import { USUAL_ACCURACY_M } from "../dogs/reading";
import { degreesEast } from "../geo/measure";
import type { Placed } from "../rules/fix-quality";
import { stepM } from "./stretches";

const AVERAGE_OVER_MS = 15_000;
/** Whoever has not made a step for this long is waiting, and must go further to count as moving. */
const WAITING_AFTER_MS = 60_000;
const WALKING_STEP_M = 20;
const LEAVING_STEP_M = 60;

/** Anything faster is a car ride between two drives. */
export const FASTEST_ON_FOOT_MS = { user: 5, dog: 15 };

function averageOf(fixes: Placed[]): Placed {
  const mean = (value: (fix: Placed) => number): number =>
    fixes.reduce((sum, fix) => sum + value(fix), 0) / fixes.length;
  const origin = fixes[0]?.lon ?? 0;
  return {
    at: mean((fix) => fix.at),
    lat: mean((fix) => fix.lat),
    lon: origin + mean((fix) => degreesEast(origin, fix.lon)),
    accuracyM: mean((fix) => fix.accuracyM || USUAL_ACCURACY_M),
  };
}

function averagesOf(stretch: Placed[]): Placed[] {
  const groups: Placed[][] = [];
  for (const fix of stretch) {
    const group = groups[groups.length - 1];
    if (group?.[0] && fix.at - group[0].at < AVERAGE_OVER_MS) group.push(fix);
    else groups.push([fix]);
  }
  return groups.map(averageOf);
}

/**
 * Metres covered on foot. Adding up every fix would have a hunter who sits still walk 5 km an hour,
 * so a step counts only once it is clearly longer than the receiver's wander. Gaps add nothing.
 */
export function distanceOnFoot(stretches: Placed[][], fastestMs: number): number {
  let total = 0;
  for (const averages of stretches.map(averagesOf)) {
    let anchor = averages[0] as Placed;
    let previous = anchor;
    for (const point of averages.slice(1)) {
      const waiting = anchor === averages[0] || point.at - anchor.at > WAITING_AFTER_MS;
      const accuracyM = Math.max(point.accuracyM, anchor.accuracyM);
      const neededM = waiting
        ? Math.max(LEAVING_STEP_M, 5 * accuracyM)
        : Math.max(WALKING_STEP_M, 2.5 * accuracyM);
      const metres = stepM(anchor, point);
      if (metres >= neededM) {
        const speed = stepM(previous, point) / ((point.at - previous.at) / 1000);
        if (speed <= fastestMs) total += metres;
        anchor = point;
      }
      previous = point;
    }
  }
  return Math.round(total);
}
