// Checks and clips outlines off the main thread: an intricate one can take a second.
import {
  clipTo,
  hectaresOf,
  outlineFault,
  type Clipping,
  type OutlineFault,
} from "@hgm/shared/geo/outline";
import type { Outline } from "@hgm/shared/schemas/geometry";
import { pack, unpack, type Packed } from "../lib/long-json";

/** Takes the outline to check, the boundary, and then the shapes to clip to it. */
export default async function survey(
  outlines: Packed<Outline>,
): Promise<{ fault: OutlineFault } | { hectares: number; clippings: Packed<Clipping> }> {
  const [drawn, boundary, ...shapes] = (await unpack(outlines)) as [Outline, Outline, ...Outline[]];
  const fault = outlineFault(drawn);
  if (fault) return { fault };
  const clippings = await pack(shapes.map((shape) => clipTo(shape, boundary)));
  return { hectares: hectaresOf(drawn), clippings };
}
