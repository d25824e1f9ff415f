import { toPosition, travel } from "@hgm/shared/geo/measure";
import type { LatLon } from "@hgm/shared/schemas/common";
import type { Feature } from "geojson";
import type { LayerContent, Scheme, ShapeStyle } from "../contract";
import { PALETTES } from "../palette";

export const OWN_POSITION_LAYER = "own";

export interface OwnPosition extends LatLon {
  accuracyM?: number;
  heading?: number;
  isStale?: boolean;
}

const CIRCLE_CORNERS = 36;

function accuracyCircle(centre: LatLon, metres: number): Feature {
  const ring = Array.from({ length: CIRCLE_CORNERS + 1 }, (_, corner) =>
    toPosition(travel(centre, ((corner % CIRCLE_CORNERS) * 360) / CIRCLE_CORNERS, metres)),
  );
  return { type: "Feature", properties: {}, geometry: { type: "Polygon", coordinates: [ring] } };
}

export function ownPositionStyles(scheme: Scheme): ShapeStyle[] {
  return [{ type: "fill", paint: { "fill-color": PALETTES[scheme].own, "fill-opacity": 0.12 } }];
}

/** The blue dot, within a circle of how far out it may be. */
export function ownPositionContent(position: OwnPosition | null, scheme: Scheme): LayerContent {
  if (!position) return {};
  const { lat, lon, accuracyM, heading, isStale } = position;
  const fill = PALETTES[scheme][isStale ? "stale" : "own"];
  return {
    shapes: accuracyM ? [accuracyCircle(position, accuracyM)] : [],
    markers: [{ id: "own", lat, lon, heading, badge: { shape: "circle", size: 20, fill } }],
  };
}
