import { bearingDeg, distanceM, travel } from "@hgm/shared/geo/measure";
import type { Placed } from "@hgm/shared/rules/fix-quality";
import type { LatLon } from "@hgm/shared/schemas/common";
import { seededRandom } from "./dogs-day";

export interface HuntersDay {
  /** The hunter walks from each place to the next, and waits there for `waitMinutes`. */
  route: (LatLon & { waitMinutes?: number })[];
  from: number;
  to: number;
  seed: number;
}

const FIX_EVERY_S = 5;
const WALKING_M_PER_S = 1;

/** A phone's fixes under trees: an error of some metres that drifts, with noise on top. */
export function* huntersDay({ route, from, to, seed }: HuntersDay): Generator<Placed> {
  const random = seededRandom(seed);
  const spread = (size: number): number => (random() + random() + random() - 1.5) * 2 * size;
  let place: LatLon = route[0]!;
  let [leg, waitsUntil, detourDeg, eastM, northM] = [0, from, 0, 0, 0];

  for (let at = from; at <= to; at += FIX_EVERY_S * 1000) {
    const goal = route[leg % route.length]!;
    if (at >= waitsUntil && distanceM(place, goal) < 10) {
      waitsUntil = at + (goal.waitMinutes ?? 0) * 60_000;
      leg++;
    } else if (at >= waitsUntil) {
      detourDeg = detourDeg * 0.95 + spread(11);
      place = travel(place, bearingDeg(place, goal) + detourDeg, WALKING_M_PER_S * FIX_EVERY_S);
    }
    [eastM, northM] = [eastM * 0.95 + spread(1.2), northM * 0.95 + spread(1.2)];
    const seen = travel(travel(place, 90, eastM + spread(2)), 0, northM + spread(2));
    yield { ...seen, at: at + Math.floor(random() * 40), accuracyM: 5 + Math.floor(random() * 7) };
  }
}
