import { toLatLon, toPosition } from "@hgm/shared/geo/measure";
import { holds, parcelsOf } from "@hgm/shared/geo/rings";
import type { Geometry, Position } from "geojson";
import type { Hit, MapLayer, Marker, Viewport } from "./contract";
import { valueOf } from "./feed";
import { type Pixel, pointAt, projectorOf } from "./viewport";

/** Half of a target that a gloved thumb can hit. */
const REACH_PX = 24;
const LINE_REACH_PX = 12;

export interface MarkerHit extends Hit {
  marker: Marker;
}

/** The markers within reach of a touch, nearest first; of two on one spot, the upper. */
export function markersAt(
  layers: readonly MapLayer[],
  viewport: Viewport,
  touch: Pixel,
): MarkerHit[] {
  const project = projectorOf(viewport);
  const found: { hit: MarkerHit; gap: number }[] = [];
  for (const layer of layers) {
    if (layer.passive) continue;
    for (const marker of valueOf(layer.content).markers ?? []) {
      const { x, y } = project(marker);
      const gap = Math.hypot(x - touch.x, y - touch.y);
      if (gap <= Math.max(REACH_PX, (marker.badge?.size ?? 0) / 2)) {
        found.push({ hit: { layerId: layer.id, id: marker.id, marker }, gap });
      }
    }
  }
  return found
    .reverse()
    .sort((a, b) => Math.round(a.gap) - Math.round(b.gap))
    .map(({ hit }) => hit);
}

function gapToStretch(touch: Pixel, from: Pixel, to: Pixel): number {
  const [dx, dy] = [to.x - from.x, to.y - from.y];
  const along = ((touch.x - from.x) * dx + (touch.y - from.y) * dy) / (dx * dx + dy * dy || 1);
  const share = Math.max(0, Math.min(1, along));
  return Math.hypot(from.x + share * dx - touch.x, from.y + share * dy - touch.y);
}

function isTouched(geometry: Geometry, viewport: Viewport, touch: Pixel): boolean {
  const project = projectorOf(viewport);
  const isNear = (line: Position[]): boolean =>
    line
      .map((corner) => project(toLatLon(corner)))
      .some((from, i, pixels) => gapToStretch(touch, from, pixels[i + 1] ?? from) <= LINE_REACH_PX);
  switch (geometry.type) {
    case "Point":
      return isNear([geometry.coordinates]);
    case "MultiPoint":
      return geometry.coordinates.some((point) => isNear([point]));
    case "LineString":
      return isNear(geometry.coordinates);
    case "MultiLineString":
      return geometry.coordinates.some(isNear);
    case "GeometryCollection":
      return geometry.geometries.some((part) => isTouched(part, viewport, touch));
    default:
      return holds(parcelsOf(geometry), toPosition(pointAt(viewport, touch)));
  }
}

/** Both renderers ask here, so that a tap means the same on a phone and on the web. */
export function hitsAt(layers: readonly MapLayer[], viewport: Viewport, touch: Pixel): Hit[] {
  const shapes = layers.flatMap((layer) =>
    (layer.passive ? [] : (valueOf(layer.content).shapes ?? []))
      .filter(({ id, geometry }) => id !== undefined && isTouched(geometry, viewport, touch))
      .map(({ id }) => ({ layerId: layer.id, id: String(id) })),
  );
  const markers = markersAt(layers, viewport, touch).map(({ layerId, id }) => ({ layerId, id }));
  return [...markers, ...shapes.reverse()];
}
