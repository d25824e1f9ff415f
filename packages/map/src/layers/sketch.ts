import { canClose, type Drawing } from "@hgm/shared/drawing/machine";
import { type CornerRef, openLoopOf, ringOf, type Sketch } from "@hgm/shared/drawing/sketch";
import { toLatLon } from "@hgm/shared/geo/measure";
import type { LatLon } from "@hgm/shared/schemas/common";
import type { Outline } from "@hgm/shared/schemas/geometry";
import type { Feature, Position } from "geojson";
import type { Badge, MapLayer, Marker, Scheme, Viewport } from "../contract";
import { ICONS } from "../icons";
import { PALETTES } from "../palette";
import { boundsWithMargin, isWithin, projectorOf } from "../viewport";
import { kindIs, shape } from "./kinds";

const CORNERS_LAYER = "corners";

/** A loop with more corners than this shows only as many handles as fit along it. */
const ALWAYS_SHOWN = 60;
const HANDLE_SPACING_PX = 28;
const MAX_HANDLES = 400;

const line = (kind: string, corners: readonly Position[]): Feature =>
  shape(kind, { type: "LineString", coordinates: [...corners] });

export function cornerOfHandle(id: string): CornerRef {
  const [loop = 0, index = 0] = id.split(":").map(Number);
  return { loop, index };
}

/** The outline being drawn: dashed while it is open. It stays as it is while a corner is dragged. */
export function sketchLayer(sketch: Sketch, outline: Outline | null, scheme: Scheme): MapLayer {
  const { draft, casing } = PALETTES[scheme];
  const open = openLoopOf(sketch);
  const lines = sketch.loops
    .filter((loop) => loop.corners.length > 1)
    .map((loop) => (loop === open ? line("open", loop.corners) : line("closed", ringOf(loop))));
  const layout = { "line-join": "round" };
  return {
    id: "sketch",
    passive: true,
    content: { shapes: outline ? [shape("land", outline), ...lines] : lines },
    styles: [
      {
        type: "fill",
        filter: kindIs("land"),
        paint: { "fill-color": draft, "fill-opacity": 0.14 },
      },
      {
        type: "line",
        filter: ["!", kindIs("land")],
        layout,
        paint: { "line-color": casing, "line-width": 5, "line-opacity": 0.8 },
      },
      {
        type: "line",
        filter: kindIs("closed"),
        layout,
        paint: { "line-color": draft, "line-width": 3 },
      },
      {
        type: "line",
        filter: kindIs("open"),
        layout,
        paint: { "line-color": draft, "line-width": 3, "line-dasharray": [2, 1.5] },
      },
    ],
  };
}

/** The corners in view that get a handle. */
export function handledCorners(sketch: Sketch, viewport: Viewport): CornerRef[] {
  const bounds = boundsWithMargin(viewport, viewport.width / 2);
  const project = projectorOf(viewport);
  const shown: CornerRef[] = [];
  sketch.loops.forEach(({ corners }, loop) => {
    if (sketch.isOpen && loop < sketch.loops.length - 1) return;
    let last = { x: Infinity, y: Infinity };
    corners.forEach((corner, index) => {
      if (corners.length > ALWAYS_SHOWN) {
        const point = toLatLon(corner);
        if (!isWithin(bounds, point)) return;
        const pixel = project(point);
        if (Math.hypot(pixel.x - last.x, pixel.y - last.y) < HANDLE_SPACING_PX) return;
        last = pixel;
      }
      shown.push({ loop, index });
    });
  });
  const every = Math.ceil(shown.length / MAX_HANDLES);
  return shown.filter((_, number) => number % every === 0);
}

function rubberBand({ sketch, held }: Drawing): Feature[] {
  if (!held) return [];
  const { corners } = sketch.loops[held.loop]!;
  const neighbour = (step: number): Position | undefined =>
    corners[
      sketch.isOpen ? held.index + step : (held.index + step + corners.length) % corners.length
    ];
  const path = [neighbour(-1), held.at, neighbour(1)].filter((corner) => corner !== undefined);
  return path.length > 1 ? [line("band", path)] : [];
}

/** The handles, the edges of a corner that is being dragged, and a mark where the outline fails. */
export function cornersLayer(
  drawing: Drawing,
  shown: readonly CornerRef[],
  faultAt: LatLon | undefined,
  scheme: Scheme,
): MapLayer {
  const { draft, danger, casing } = PALETTES[scheme];
  const { sketch, selected, held } = drawing;
  const plain: Badge = { shape: "circle", size: 16, fill: casing, rim: draft };
  const chosen: Badge = { shape: "circle", size: 26, fill: draft, ink: casing };
  const handles = new Map<string, Marker>();
  function add(
    { loop, index }: CornerRef,
    badge: Badge,
    at = sketch.loops[loop]!.corners[index]!,
  ): void {
    const id = `${loop}:${index}`;
    handles.set(id, { id, ...toLatLon(at), badge, draggable: true });
  }
  shown.forEach((corner) => add(corner, plain));
  if (canClose(drawing))
    add({ loop: sketch.loops.length - 1, index: 0 }, { ...chosen, icon: ICONS.check });
  if (selected) add(selected, { ...chosen, icon: ICONS.move });
  if (held) add(held, chosen, held.at);

  const alarm: Badge = { shape: "circle", size: 24, fill: danger, ink: casing, icon: ICONS.alert };
  return {
    id: CORNERS_LAYER,
    content: {
      shapes: rubberBand(drawing),
      markers: [
        ...handles.values(),
        ...(faultAt ? [{ id: "fault", ...faultAt, badge: alarm }] : []),
      ],
    },
    styles: [
      { type: "line", paint: { "line-color": draft, "line-width": 2, "line-dasharray": [1, 1.5] } },
    ],
  };
}
