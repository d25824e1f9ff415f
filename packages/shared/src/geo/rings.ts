import { area } from "@turf/area";
import { booleanPointInPolygon } from "@turf/boolean-point-in-polygon";
import type { Position } from "geojson";
import type { Outline } from "../schemas/geometry";

/** A closed line of `[lon, lat]` corners: the last repeats the first. */
export type Ring = Position[];
/** An outer ring, then its enclaves. */
export type Parcel = Ring[];
export type Bounds = [west: number, south: number, east: number, north: number];

/** Less land than this is a sliver that rounding left along a shared edge. */
export const SLIVER_M2 = 1;

export const METRES_PER_DEGREE = 111_195;

export function parcelsOf(outline: Outline): Parcel[] {
  return outline.type === "Polygon" ? [outline.coordinates] : outline.coordinates;
}

export function outlineOf(parcels: Parcel[]): Outline | null {
  const [first, second] = parcels;
  if (!first) return null;
  return second
    ? { type: "MultiPolygon", coordinates: parcels }
    : { type: "Polygon", coordinates: first };
}

export function sameCorner(a: Position | undefined, b: Position | undefined): boolean {
  return a?.[0] === b?.[0] && a?.[1] === b?.[1];
}

export function areaM2(parcels: Parcel[]): number {
  return area({ type: "MultiPolygon", coordinates: parcels });
}

/**
 * The area with straight edges on a flat map. Unlike the spherical area it stays the same when an
 * edge is split, so it is the one to compare before and after clipping.
 */
export function flatAreaM2(parcels: Parcel[], atLatitude: number): number {
  let degrees = 0;
  for (const parcel of parcels) {
    parcel.forEach((ring, index) => {
      const [originLon = 0, originLat = 0] = ring[0] ?? [];
      let twice = 0;
      for (let i = 1; i < ring.length; i++) {
        const [from, to] = [ring[i - 1]!, ring[i]!];
        twice +=
          (from[0]! - originLon) * (to[1]! - originLat) -
          (to[0]! - originLon) * (from[1]! - originLat);
      }
      degrees += ((index === 0 ? 1 : -1) * Math.abs(twice)) / 2;
    });
  }
  return degrees * METRES_PER_DEGREE ** 2 * Math.cos((atLatitude * Math.PI) / 180);
}

/** A corner on the edge counts as held. */
export function holds(parcels: Parcel[], corner: Position): boolean {
  return booleanPointInPolygon(corner, { type: "MultiPolygon", coordinates: parcels });
}

export function boundsAround(corners: readonly Position[]): Bounds {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const corner of corners) {
    const lon = corner[0]!;
    const lat = corner[1]!;
    if (lon < west) west = lon;
    if (lon > east) east = lon;
    if (lat < south) south = lat;
    if (lat > north) north = lat;
  }
  return [west, south, east, north];
}

/** A point on the parcel's land, well away from its edges where it can be: for a name, say. */
export function pointInside(parcel: Parcel): Position {
  const [west, south, east, north] = boundsAround(parcel[0] ?? []);
  const lat = (south + north) / 2;
  const crossings: number[] = [];
  for (const ring of parcel) {
    for (let i = 1; i < ring.length; i++) {
      const [[fromLon = 0, fromLat = 0], [toLon = 0, toLat = 0]] = [ring[i - 1]!, ring[i]!];
      if (fromLat > lat === toLat > lat) continue;
      crossings.push(fromLon + ((lat - fromLat) / (toLat - fromLat)) * (toLon - fromLon));
    }
  }
  crossings.sort((a, b) => a - b);
  let widest = { width: -1, lon: (west + east) / 2 };
  for (let i = 1; i < crossings.length; i += 2) {
    const width = crossings[i]! - crossings[i - 1]!;
    if (width > widest.width) widest = { width, lon: crossings[i]! - width / 2 };
  }
  return [widest.lon, lat];
}
