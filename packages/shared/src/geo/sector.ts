import type { Polygon } from "geojson";
import type { LatLon } from "../schemas/common";
import { arcDeg } from "./compass";
import { toPosition, travel } from "./measure";

const ARC_STEP_DEG = 5;

/** A slice of a circle, clockwise from one bearing to another. */
export function sectorOutline(
  origin: LatLon,
  fromDeg: number,
  toDeg: number,
  metres: number,
): Polygon {
  const sweep = arcDeg(fromDeg, toDeg);
  const steps = Math.max(1, Math.ceil(sweep / ARC_STEP_DEG));
  const arc = Array.from({ length: steps + 1 }, (_, step) =>
    toPosition(travel(origin, fromDeg + (sweep * step) / steps, metres)),
  );
  return { type: "Polygon", coordinates: [[toPosition(origin), ...arc, toPosition(origin)]] };
}
