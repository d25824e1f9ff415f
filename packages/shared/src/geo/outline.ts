import type { LatLon } from "../schemas/common";
import type { Outline } from "../schemas/geometry";
import { degreesEast, toPosition } from "./measure";
import { commonLand, isAllOf } from "./overlay";
import { areaM2, boundsAround, holds, outlineOf, parcelsOf, SLIVER_M2 } from "./rings";
import type { Bounds } from "./rings";

export { outlineFault, type OutlineFault } from "./fault";
export type { Bounds };

/** The edge counts as inside, and an enclave as outside. */
export function contains(outline: Outline, point: LatLon): boolean {
  return holds(parcelsOf(outline), toPosition(point));
}

export function boundsOf(outline: Outline): Bounds {
  return boundsAround(parcelsOf(outline).flatMap(([outer = []]) => outer));
}

/** The middle of the bounds, which for a bent or divided outline may lie off its land. */
export function centreOf(outline: Outline): LatLon {
  let [west, south, east, north] = boundsOf(outline);
  if (east - west > 180) {
    // Parcels on both sides of the date line lie side by side, and not a world apart.
    const corners = parcelsOf(outline).flatMap(([outer = []]) => outer);
    [west, south, east, north] = boundsAround(
      corners.map(([lon = 0, lat = 0]) => [lon < 0 ? lon + 360 : lon, lat]),
    );
  }
  return { lat: (south + north) / 2, lon: degreesEast(0, (west + east) / 2) };
}

export function hectaresOf(outline: Outline): number {
  return areaM2(parcelsOf(outline)) / 10_000;
}

export interface Clipping {
  /** Null when nothing of the shape lies inside. */
  geometry: Outline | null;
  clipped: boolean;
}

/** A shape that lies inside the boundary, or only shares its edge, comes back as it was given. */
export function clipTo(shape: Outline, boundary: Outline): Clipping {
  const parcels = parcelsOf(shape);
  const inside = commonLand(parcels, parcelsOf(boundary));
  if (isAllOf(parcels, inside)) return { geometry: shape, clipped: false };
  const land = inside.filter((parcel) => areaM2([parcel]) >= SLIVER_M2);
  return { geometry: outlineOf(land), clipped: true };
}
