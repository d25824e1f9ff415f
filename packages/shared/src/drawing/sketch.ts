import type { Position } from "geojson";
import { areaM2, holds, METRES_PER_DEGREE, outlineOf, parcelsOf, pointInside } from "../geo/rings";
import type { Parcel, Ring } from "../geo/rings";
import type { Outline } from "../schemas/geometry";

export type LoopRole = "parcel" | "enclave";

/** One line round a piece of land. Its first corner is not repeated. */
export interface Loop {
  role: LoopRole;
  corners: readonly Position[];
}

/** An outline in the making. */
export interface Sketch {
  loops: readonly Loop[];
  /** Whether corners are still being added to the last loop. */
  isOpen: boolean;
}

export interface CornerRef {
  loop: number;
  index: number;
}

export const MIN_CORNERS = 3;

export const BLANK_SKETCH: Sketch = { loops: [{ role: "parcel", corners: [] }], isOpen: true };

export function sketchOf(outline: Outline | null): Sketch {
  if (!outline) return BLANK_SKETCH;
  const loops = parcelsOf(outline).flatMap((parcel) =>
    parcel.map((ring, i): Loop => ({
      role: i === 0 ? "parcel" : "enclave",
      corners: ring.slice(0, -1),
    })),
  );
  return { loops, isOpen: false };
}

export function openLoopOf({ loops, isOpen }: Sketch): Loop | undefined {
  return isOpen ? loops[loops.length - 1] : undefined;
}

export function ringOf({ corners }: Loop): Ring {
  return [...corners, corners[0]!];
}

/**
 * The outline that the sketch stands for, with an open loop closed and one of under three corners
 * left out. It may still have a fault.
 */
export function outlineOfSketch({ loops }: Sketch): Outline | null {
  const ringsOf = (role: LoopRole): Ring[] =>
    loops.filter((loop) => loop.role === role && loop.corners.length >= MIN_CORNERS).map(ringOf);
  const parcels: Parcel[] = ringsOf("parcel").map((ring) => [ring]);
  const enclaves = ringsOf("enclave");
  const bySize = (enclaves.length > 0 ? parcels : [])
    .map((parcel) => ({ parcel, size: areaM2([parcel]) }))
    .sort((a, b) => a.size - b.size);
  for (const enclave of enclaves) {
    const [inside, size] = [pointInside([enclave]), areaM2([[enclave]])];
    // The smallest parcel round it, since a parcel may itself be an island in an enclave.
    const owner = bySize.find((one) => one.size > size && holds([one.parcel.slice(0, 1)], inside));
    (owner ?? bySize[0])?.parcel.push(enclave);
  }
  return outlineOf(parcels);
}

export interface Nearest extends CornerRef {
  gapM: number;
}

/** The corner, and the edge (by the corner it starts from), that lie nearest to a point. */
export function nearestTo(sketch: Sketch, at: Position): { corner?: Nearest; edge?: Nearest } {
  const [lon = 0, lat = 0] = at;
  const lonScale = METRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180);
  const east = (corner: Position): number => (corner[0]! - lon) * lonScale;
  const north = (corner: Position): number => (corner[1]! - lat) * METRES_PER_DEGREE;
  const found: { corner?: Nearest; edge?: Nearest } = {};

  sketch.loops.forEach(({ corners }, loop) => {
    // While a loop is being drawn the others are left alone, so that it can follow their edges.
    if (sketch.isOpen && loop < sketch.loops.length - 1) return;
    corners.forEach((corner, index) => {
      const [x, y] = [east(corner), north(corner)];
      const gapM = Math.hypot(x, y);
      if (gapM < (found.corner?.gapM ?? Infinity)) found.corner = { loop, index, gapM };

      const next = corners[index + 1] ?? (sketch.isOpen ? undefined : corners[0]);
      if (!next) return;
      const [dx, dy] = [east(next) - x, north(next) - y];
      const share = -(x * dx + y * dy) / (dx * dx + dy * dy);
      const edgeGapM =
        share > 0 && share < 1 ? Math.hypot(x + share * dx, y + share * dy) : Infinity;
      if (edgeGapM < (found.edge?.gapM ?? Infinity)) found.edge = { loop, index, gapM: edgeGapM };
    });
  });
  return found;
}
