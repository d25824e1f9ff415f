import { angleBetween } from "../geo/compass";
import { bearingDeg, degreesEast, distanceM } from "../geo/measure";
import { METRES_PER_DEGREE, parcelsOf } from "../geo/rings";
import type { LatLon } from "../schemas/common";
import type { Outline } from "../schemas/geometry";

export const SECTOR_HALF_ANGLE_DEG = 15;
export const DANGER_RANGE_M = 1500;
/** About as far as a hunting rifle's bullet can carry. */
export const BULLET_RANGE_M = 5000;

const RAD = Math.PI / 180;
/** Covers the rounding of positions on the wire, so that the sector's own edge counts as inside. */
const ROUNDING_M = 1;

export interface Located extends LatLon {
  accuracyM: number;
}

export interface Sightline extends Located {
  bearingDeg: number;
}

/** A point as the shooter sees it. */
export interface Sighting {
  distanceM: number;
  offAxisDeg: number;
  /** Both parties' GPS error. */
  errorM: number;
}

export function sight(line: Sightline, target: Located): Sighting {
  return {
    distanceM: distanceM(line, target),
    offAxisDeg: angleBetween(bearingDeg(line, target), line.bearingDeg),
    errorM: line.accuracyM + target.accuracyM + ROUNDING_M,
  };
}

/** How far the target would have to move to be in the widened sector. 0 means that it is. */
export function gapToSectorM(seen: Sighting, rangeM: number): number {
  const pastEdge = Math.min(90, Math.max(0, seen.offAxisDeg - SECTOR_HALF_ANGLE_DEG)) * RAD;
  const pastEnd = Math.max(0, seen.distanceM * Math.cos(pastEdge) - rangeM);
  return Math.max(0, Math.hypot(pastEnd, seen.distanceM * Math.sin(pastEdge)) - seen.errorM);
}

export function isInSector(line: Sightline, target: Located): boolean {
  return gapToSectorM(sight(line, target), DANGER_RANGE_M) === 0;
}

/**
 * How far away an outline first enters a beam along the sightline, or null if it never does
 * within `rangeM`. The beam opens by `halfAngleDeg` (0 for the line alone) and is widened by the
 * shooter's GPS error.
 */
export function distanceToOutlineM(
  line: Sightline,
  outline: Outline,
  halfAngleDeg: number,
  rangeM: number,
): number | null {
  const sinLat = Math.sin(line.lat * RAD);
  const cosLat = Math.cos(line.lat * RAD);
  const sinAim = Math.sin(line.bearingDeg * RAD);
  const cosAim = Math.cos(line.bearingDeg * RAD);
  const beam: Beam = {
    sin: Math.sin(halfAngleDeg * RAD),
    cos: Math.cos(halfAngleDeg * RAD),
    marginM: line.accuracyM + ROUNDING_M,
  };

  let nearestM = Infinity;
  let standsInside = false;
  for (const ring of parcelsOf(outline).flat()) {
    // Across the date line, the shooter's longitude is counted from the ring's side of it.
    const ringLon = ring[0]?.[0] ?? 0;
    const ownLon = ringLon + degreesEast(ringLon, line.lon);
    let along = NaN;
    let across = NaN;
    for (const corner of ring) {
      // A local plane to the second order: true to decimetres at 70° N, with no trigonometry per
      // corner, which matters for a zone of thousands.
      const dLon = (corner[0] ?? 0) - ownLon;
      const dLat = (corner[1] ?? 0) - line.lat;
      const east = dLon * (cosLat - sinLat * dLat * RAD) * METRES_PER_DEGREE;
      const north = dLat * METRES_PER_DEGREE + (east * dLon * RAD * sinLat) / 2;
      const nextAlong = east * sinAim + north * cosAim;
      const nextAcross = east * cosAim - north * sinAim;

      if (!Number.isNaN(along)) {
        nearestM = Math.min(nearestM, nearestInBeamM(along, across, nextAlong, nextAcross, beam));
        const crossesAhead =
          across > 0 !== nextAcross > 0 &&
          along + ((nextAlong - along) * across) / (across - nextAcross) > 0;
        if (crossesAhead) standsInside = !standsInside;
      }
      along = nextAlong;
      across = nextAcross;
    }
  }
  if (standsInside) return 0;
  return nearestM <= rangeM + beam.marginM ? nearestM : null;
}

interface Beam {
  sin: number;
  cos: number;
  marginM: number;
}

/** Cuts an edge to the beam's two sides and its back, and measures to what is left of it. */
function nearestInBeamM(x0: number, y0: number, x1: number, y1: number, beam: Beam): number {
  let from = 0;
  let to = 1;
  for (let side = -1; side <= 1; side++) {
    const outX = side === 0 ? -1 : -beam.sin;
    const outY = side * beam.cos;
    const startOut = x0 * outX + y0 * outY - beam.marginM;
    const endOut = x1 * outX + y1 * outY - beam.marginM;
    if (startOut > 0 && endOut > 0) return Infinity;
    if (startOut > 0) from = Math.max(from, startOut / (startOut - endOut));
    if (endOut > 0) to = Math.min(to, startOut / (startOut - endOut));
  }
  if (from > to) return Infinity;

  const dx = x1 - x0;
  const dy = y1 - y0;
  const closest = -(x0 * dx + y0 * dy) / (dx * dx + dy * dy || 1);
  const t = Math.min(to, Math.max(from, closest));
  return Math.sqrt((x0 + t * dx) ** 2 + (y0 + t * dy) ** 2);
}
