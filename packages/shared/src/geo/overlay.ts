import { featureCollection, multiPolygon } from "@turf/helpers";
import { intersect } from "@turf/intersect";
import type { Position } from "geojson";
import { boundsAround, flatAreaM2, parcelsOf, SLIVER_M2 } from "./rings";
import type { Bounds, Parcel, Ring } from "./rings";

/** One bit for each side of the bounds that the corner lies beyond. */
function sidesBeyond(corner: Position, [west, south, east, north]: Bounds): number {
  const lon = corner[0]!;
  const lat = corner[1]!;
  return (
    (lon < west ? 1 : 0) | (lon > east ? 2 : 0) | (lat < south ? 4 : 0) | (lat > north ? 8 : 0)
  );
}

/** Drops corners that make no difference within the bounds: exact clipping is slow per corner. */
function nearPart(ring: Ring, bounds: Bounds): Ring {
  const kept = ring.slice(0, 1);
  for (let index = 1; index < ring.length; index++) {
    const corner = ring[index]!;
    const next = ring[index + 1];
    const isFarOff =
      next &&
      sidesBeyond(kept[kept.length - 1]!, bounds) &
        sidesBeyond(corner, bounds) &
        sidesBeyond(next, bounds);
    if (!isFarOff) kept.push(corner);
  }
  return kept;
}

function nearParts(parcels: Parcel[], others: Parcel[]): Parcel[] {
  const bounds = boundsAround(others.flat(2));
  return parcels
    .map((parcel) => parcel.map((ring) => nearPart(ring, bounds)))
    .filter(([outer = []]) => outer.length >= 4)
    .map((parcel) => parcel.filter((ring) => ring.length >= 4));
}

/** The land that both hold. Quickest with the smaller shape first. */
export function commonLand(shape: Parcel[], other: Parcel[]): Parcel[] {
  const near = nearParts(other, shape);
  if (near.length === 0) return [];
  const common = intersect(featureCollection([multiPolygon(shape), multiPolygon(near)]));
  return common ? parcelsOf(common.geometry) : [];
}

/** Whether `part`, cut from `whole`, is all of it but for slivers. */
export function isAllOf(whole: Parcel[], part: Parcel[]): boolean {
  const latitude = part[0]?.[0]?.[0]?.[1];
  if (latitude === undefined) return false;
  return flatAreaM2(whole, latitude) - flatAreaM2(part, latitude) <= SLIVER_M2;
}
