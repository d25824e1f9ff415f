import { Clipper, ClipType, EndType, FillRule, JoinType, PolyTree64 } from "clipper2-ts";
import type { Path64, Paths64, PolyPath64 } from "clipper2-ts";
import type { Position } from "geojson";
import type { Outline } from "../schemas/geometry";
import { outlineFault } from "./fault";
import { areaM2, METRES_PER_DEGREE, outlineOf, parcelsOf, SLIVER_M2 } from "./rings";
import type { Parcel, Ring } from "./rings";

/** Neighbouring parcels that were surveyed apart leave gaps and strips narrower than this. */
const SLIVER_WIDTH_MM = 1000;
/** A corner that bends the line by less than this only shows where two parcels met. */
const STRAIGHT_MM = 20;
const KEEP_CORNERS_SHARP = 50;

/** Whole millimetres on a flat map around `origin`: the clipping library counts in integers. */
function millimetreGrid([originLon = 0, originLat = 0]: Position) {
  const up = METRES_PER_DEGREE * 1000;
  const across = up * Math.cos((originLat * Math.PI) / 180);
  const toCentimetre = (degrees: number) => Number(degrees.toFixed(7));
  return {
    pathsOf: (outline: Outline): Paths64 =>
      parcelsOf(outline).flatMap((rings) =>
        rings.map((ring, index) => {
          const path = ring.slice(1).map(([lon = 0, lat = 0]) => ({
            x: Math.round((lon - originLon) * across),
            y: Math.round((lat - originLat) * up),
          }));
          // The direction tells land from enclave, and agencies do not agree on it.
          return Clipper.isPositive(path) === (index === 0) ? path : path.reverse();
        }),
      ),
    ringOf: (path: Path64): Ring =>
      [...path, ...path.slice(0, 1)].map(({ x, y }) => [
        toCentimetre(originLon + x / across),
        toCentimetre(originLat + y / up),
      ]),
  };
}

const grow = (paths: Paths64, millimetres: number) =>
  Clipper.inflatePaths(paths, millimetres, JoinType.Miter, EndType.Polygon, KEEP_CORNERS_SHARP);

const childrenOf = (node: PolyPath64) =>
  Array.from({ length: node.count }, (_, index) => node.child(index));

function outlineFrom(paths: Paths64, ringOf: (path: Path64) => Ring): Outline | null {
  const tree = new PolyTree64();
  const straightened = Clipper.simplifyPaths(paths, STRAIGHT_MM, true);
  Clipper.booleanOpWithPolyTree(ClipType.Union, straightened, null, tree, FillRule.Positive);
  const isLand = (ring: Ring) => ring.length > 3 && areaM2([[ring]]) >= SLIVER_M2;
  const parcelsIn = (node: PolyPath64): Parcel[] =>
    childrenOf(node).flatMap((land) => {
      const enclaves = childrenOf(land);
      const rings = [land, ...enclaves].map(({ polygon }) => ringOf(polygon ?? []));
      return isLand(rings[0]!) ? [rings.filter(isLand), ...enclaves.flatMap(parcelsIn)] : [];
    });
  return outlineOf(parcelsIn(tree));
}

function combine(outline: Outline | null, parcel: Outline, how: ClipType): Outline | null {
  const { pathsOf, ringOf } = millimetreGrid(parcelsOf(parcel)[0]![0]![0]!);
  const subject = outline ? pathsOf(outline) : [];
  const rough = Clipper.booleanOp(how, subject, pathsOf(parcel), FillRule.NonZero);
  // Growing and then shrinking closes narrow gaps; the other way round removes narrow strips.
  const step = (how === ClipType.Union ? SLIVER_WIDTH_MM : -SLIVER_WIDTH_MM) / 2;
  const smooth = grow(grow(rough, step), -step);
  const result = outlineFrom(smooth, ringOf);
  // Where land meets itself at a single corner, a few centimetres less part it cleanly.
  return result && outlineFault(result)
    ? outlineFrom(grow(smooth, -2 * STRAIGHT_MM), ringOf)
    : result;
}

/** The outline with a parcel joined to it, and no sliver left between them. */
export function withParcel(outline: Outline | null, parcel: Outline): Outline | null {
  return combine(outline, parcel, ClipType.Union);
}

/** The outline with a parcel cut out of it, or null if nothing is left. */
export function withoutParcel(outline: Outline, parcel: Outline): Outline | null {
  return combine(outline, parcel, ClipType.Difference);
}
