import { toLatLon } from "@hgm/shared/geo/measure";
import { areaM2, parcelsOf, pointInside } from "@hgm/shared/geo/rings";
import type { Outline } from "@hgm/shared/schemas/geometry";
import type { Area } from "@hgm/shared/schemas/ground";
import type { Feature } from "geojson";
import type { MapLayer, Marker, Scheme, ShapeStyle } from "../contract";
import { PALETTES } from "../palette";
import { kindIs } from "./kinds";

export const AREAS_LAYER = "areas";

export type AreaOnMap = Pick<Area, "id" | "kind" | "name" | "geometry"> &
  Partial<Pick<Area, "drawnGeometry" | "clipped">>;

const ROUND = { "line-join": "round" };

export function boundaryLayer(boundary: Outline, scheme: Scheme): MapLayer {
  const colours = PALETTES[scheme];
  return {
    id: "boundary",
    passive: true,
    content: { shapes: [{ type: "Feature", properties: {}, geometry: boundary }] },
    styles: [
      { type: "fill", paint: { "fill-color": colours.boundary, "fill-opacity": 0.07 } },
      {
        type: "line",
        layout: ROUND,
        paint: { "line-color": colours.casing, "line-width": 6, "line-opacity": 0.8 },
      },
      { type: "line", layout: ROUND, paint: { "line-color": colours.boundary, "line-width": 3 } },
    ],
  };
}

function areaStyles(scheme: Scheme): ShapeStyle[] {
  const { subarea, outOfBounds } = PALETTES[scheme];
  const width = (usual: number): unknown[] => ["case", ["get", "selected"], 4, usual];
  return [
    {
      type: "fill",
      filter: kindIs("subarea"),
      paint: { "fill-color": subarea, "fill-opacity": 0.07 },
    },
    {
      type: "line",
      filter: kindIs("subarea"),
      layout: ROUND,
      paint: { "line-color": subarea, "line-width": width(1.5), "line-dasharray": [4, 2] },
    },
    // What was clipped off a zone still counts for the shot check, so it shows faintly.
    {
      type: "line",
      filter: ["any", kindIs("zoneOutside"), kindIs("subareaOutside")],
      paint: {
        "line-color": ["case", kindIs("zoneOutside"), outOfBounds, subarea],
        "line-width": 1.5,
        "line-dasharray": [1, 2],
        "line-opacity": 0.7,
      },
    },
    {
      type: "fill",
      filter: kindIs("outOfBounds"),
      paint: { "fill-color": outOfBounds, "fill-opacity": 0.22 },
    },
    {
      type: "line",
      filter: kindIs("outOfBounds"),
      layout: ROUND,
      paint: { "line-color": outOfBounds, "line-width": width(2) },
    },
  ];
}

function nameMarker({ id, name }: AreaOnMap, outline: Outline): Marker {
  const largest = parcelsOf(outline).reduce((a, b) => (areaM2([b]) > areaM2([a]) ? b : a));
  return { id, ...toLatLon(pointInside(largest)), label: name, quiet: true, labelMinZoom: 10 };
}

/** Subareas and out-of-bounds zones. Smaller ones lie on top, where they can be tapped. */
export function areasLayer(
  areas: readonly AreaOnMap[],
  scheme: Scheme,
  selectedId?: string | null,
): MapLayer {
  const shapes: { size: number; shape: Feature }[] = [];
  const markers: Marker[] = [];
  for (const area of areas) {
    const add = (kind: string, geometry: Outline): number =>
      shapes.push({
        size: areaM2(parcelsOf(geometry)),
        shape: {
          type: "Feature",
          id: area.id,
          properties: { kind, selected: area.id === selectedId },
          geometry,
        },
      });
    // An area that the boundary has left wholly outside must still be there to tap and delete.
    const showsAsDrawn = !area.geometry || (area.kind === "outOfBounds" && area.clipped);
    if (showsAsDrawn && area.drawnGeometry) {
      add(area.kind === "outOfBounds" ? "zoneOutside" : "subareaOutside", area.drawnGeometry);
    }
    if (area.geometry) add(area.kind, area.geometry);
    const outline = area.geometry ?? area.drawnGeometry;
    if (outline) markers.push(nameMarker(area, outline));
  }
  return {
    id: AREAS_LAYER,
    styles: areaStyles(scheme),
    content: { shapes: shapes.sort((a, b) => b.size - a.size).map(({ shape }) => shape), markers },
  };
}
