// Checks and clips outlines off the main thread: an intricate one can take a second.
import {
  clipTo,
  hectaresOf,
  outlineFault,
  type Clipping,
  type OutlineFault,
} from "@hgm/shared/geo/outline";
import type { Outline } from "@hgm/shared/schemas/geometry";

export interface Survey {
  /** The outline that the user has just drawn, which may be faulty. */
  drawn: Outline;
  boundary: Outline;
  /** Each is clipped to the boundary. */
  shapes: Outline[];
}

export default function survey({
  drawn,
  boundary,
  shapes,
}: Survey): { fault: OutlineFault } | { hectares: number; clippings: Clipping[] } {
  const fault = outlineFault(drawn);
  return fault
    ? { fault }
    : { hectares: hectaresOf(drawn), clippings: shapes.map((shape) => clipTo(shape, boundary)) };
}
