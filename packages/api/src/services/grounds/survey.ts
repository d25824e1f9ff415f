import type { Clipping } from "@hgm/shared/geo/outline";
import type { Outline } from "@hgm/shared/schemas/geometry";
import type { Context } from "../../context";
import { inWorker } from "../../lib/in-worker";
import { pack, unpack } from "../../lib/long-json";
import { badField } from "../../lib/refusal";
import type survey from "../../workers/geometry.worker";

interface Survey {
  /** The outline that the user has just drawn, which may be faulty. */
  drawn: Outline;
  boundary: Outline;
  /** Each is clipped to the boundary. */
  shapes: Outline[];
}

/** Refuses a faulty drawing in the name of `field`, and otherwise measures it and clips the shapes. */
export async function surveyDrawing(
  ctx: Context,
  field: string,
  { drawn, boundary, shapes }: Survey,
): Promise<{ hectares: number; clippings: Clipping[] }> {
  const outlines = await pack([drawn, boundary, ...shapes]);
  const result = await inWorker<typeof survey>(ctx, "geometry", outlines, outlines.runs);
  if ("fault" in result) throw badField(field, result.fault.message, result.fault.code);
  return { ...result, clippings: await unpack(result.clippings) };
}
