import { distanceM, toPosition } from "../geo/measure";
import { holds, parcelsOf } from "../geo/rings";
import type { LatLon } from "../schemas/common";
import type { Area } from "../schemas/ground";
import type { Placed } from "./fix-quality";

/** A rougher fix, as from a mast, cannot tell which side of a line someone is on. */
const ZONE_ACCURACY_M = 100;
/** A fix wanders, so someone who sits at a zone's edge has left it only once they are this far off. */
const ZONE_LEFT_M = 50;

/** For each zone that a hunter has been warned of, where they last were inside it. */
export type ZoneVisits = Record<string, LatLon>;

/** The out-of-bounds zones, as they were drawn, that hold a fix. */
export function zonesAround(areas: readonly Area[], fix: Placed): Area[] {
  if (fix.accuracyM > ZONE_ACCURACY_M) return [];
  return areas.filter(
    ({ kind, drawnGeometry }) =>
      kind === "outOfBounds" && holds(parcelsOf(drawnGeometry), toPosition(fix)),
  );
}

export function stepZones(
  areas: readonly Area[],
  before: ZoneVisits,
  fix: Placed,
): { visits: ZoneVisits; entered: Area[] } {
  const inside = zonesAround(areas, fix);
  const lingering = Object.entries(before).filter(
    ([, last]) => distanceM(last, fix) <= ZONE_LEFT_M + fix.accuracyM,
  );
  const here = inside.map(({ id }) => [id, { lat: fix.lat, lon: fix.lon }] as const);
  return {
    visits: Object.fromEntries([...lingering, ...here]),
    entered: inside.filter(({ id }) => !before[id]),
  };
}
