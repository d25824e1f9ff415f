/** What points out from a hunter: the scent cone, aims, and the line to a goal. */
import { toPosition, travel } from "@hgm/shared/geo/measure";
import { sectorOutline } from "@hgm/shared/geo/sector";
import { DANGER_RANGE_M, SECTOR_HALF_ANGLE_DEG } from "@hgm/shared/rules/shot-sector";
import { SCENT_CONE_WIDTH_DEG } from "@hgm/shared/rules/wind";
import type { LatLon } from "@hgm/shared/schemas/common";
import type { Feature, Geometry } from "geojson";
import type { Marker, ShapeStyle } from "../contract";
import { ICONS } from "../icons";
import type { MapPalette } from "../palette";

const SCENT_COLOUR = "#0ea5e9";
const COLOUR = ["get", "colour"];
const is = (part: string): unknown[] => ["==", ["get", "part"], part];

export const BEARING_STYLES: ShapeStyle[] = [
  { type: "fill", filter: is("sector"), paint: { "fill-color": COLOUR, "fill-opacity": 0.2 } },
  { type: "line", filter: is("sector"), paint: { "line-color": COLOUR, "line-width": 1.5 } },
  {
    type: "line",
    filter: is("line"),
    paint: { "line-color": COLOUR, "line-width": 2.5, "line-dasharray": [2, 2] },
  },
];

function shape(part: "sector" | "line", geometry: Geometry, colour: string): Feature {
  return { type: "Feature", properties: { part, colour }, geometry };
}

export function lineShape(from: LatLon, to: LatLon, colour: string): Feature {
  return shape("line", { type: "LineString", coordinates: [from, to].map(toPosition) }, colour);
}

export function scentShape(from: LatLon, cone: { bearingDeg: number; lengthM: number }): Feature {
  const half = SCENT_CONE_WIDTH_DEG / 2;
  const outline = sectorOutline(from, cone.bearingDeg - half, cone.bearingDeg + half, cone.lengthM);
  return shape("sector", outline, SCENT_COLOUR);
}

export function aimShapes(from: LatLon, bearingDeg: number, colour: string): Feature[] {
  const half = SECTOR_HALF_ANGLE_DEG;
  const outline = sectorOutline(from, bearingDeg - half, bearingDeg + half, DANGER_RANGE_M);
  return [
    shape("sector", outline, colour),
    lineShape(from, travel(from, bearingDeg, DANGER_RANGE_M), colour),
  ];
}

/** The grip by which the user turns their aim. */
export function aimHandle(at: LatLon, palette: MapPalette): Marker {
  return {
    id: "handle",
    lat: at.lat,
    lon: at.lon,
    badge: { shape: "circle", size: 44, fill: palette.pin, icon: ICONS.move },
    draggable: true,
  };
}
