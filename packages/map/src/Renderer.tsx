import type { ReactElement } from "react";
import { MapboxMap } from "./native/MapboxMap";
import type { RendererProps } from "./stage";

/** Mapbox's SDK throws if a map is made without a token. */
export function Renderer({ mapboxToken, ...props }: RendererProps): ReactElement | null {
  return mapboxToken ? <MapboxMap {...props} mapboxToken={mapboxToken} /> : null;
}
