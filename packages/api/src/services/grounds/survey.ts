import type { Clipping } from "@hgm/shared/geo/outline";
import type { Context } from "../../context";
import { inWorker } from "../../lib/in-worker";
import { badField } from "../../lib/refusal";
import type survey from "../../workers/geometry.worker";
import type { Survey } from "../../workers/geometry.worker";

/** Refuses a faulty drawing in the name of `field`, and otherwise measures it and clips the shapes. */
export async function surveyDrawing(
  ctx: Context,
  field: string,
  input: Survey,
): Promise<{ hectares: number; clippings: Clipping[] }> {
  const result = await inWorker<typeof survey>(ctx, "geometry", input);
  if ("fault" in result) throw badField(field, result.fault.message, result.fault.code);
  return result;
}
