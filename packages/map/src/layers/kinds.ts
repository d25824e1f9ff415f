import type { Feature, Geometry } from "geojson";

/** For a layer whose shapes are drawn differently by their kind. */
export function shape(kind: string, geometry: Geometry): Feature {
  return { type: "Feature", properties: { kind }, geometry };
}

/** The filter of a style that draws one kind. */
export function kindIs(kind: string): unknown[] {
  return ["==", ["get", "kind"], kind];
}
