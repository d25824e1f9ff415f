import type { Bounds } from "@hgm/shared/geo/rings";
import { fromGrid, HALF_WORLD_M, toGrid } from "@hgm/shared/geo/tiles";
import type { LatLon } from "@hgm/shared/schemas/common";
import type { Camera, CameraTarget, Frame, Insets, Viewport } from "./contract";

export interface Pixel {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 19;
const FIT_MAX_ZOOM = 16;
const FIT_MARGIN: Insets = { top: 28, right: 28, bottom: 28, left: 28 };
const LEAST_FIT_PX = 40;

/** The world is 2⁹ px wide at zoom 0, so the tile grid nine levels down counts in pixels. */
const pixelGrid = (zoom: number): number => zoom + 9;

export const clampZoom = (zoom: number): number => Math.max(MIN_ZOOM, Math.min(MAX_ZOOM, zoom));

function moved({ centre, zoom }: Camera, right: number, down: number): LatLon {
  const z = pixelGrid(zoom);
  const { x, y } = toGrid(centre, z);
  const { lat, lon } = fromGrid({ z, x: x + right, y: y + down });
  return { lat, lon: Math.max(-180, Math.min(180, lon)) };
}

export function viewportOf(camera: Camera, { width, height }: Size): Viewport {
  const northWest = moved(camera, -width / 2, -height / 2);
  const southEast = moved(camera, width / 2, height / 2);
  const atEquator = (2 * HALF_WORLD_M) / 2 ** pixelGrid(camera.zoom);
  return {
    centre: camera.centre,
    zoom: camera.zoom,
    width,
    height,
    bounds: [northWest.lon, southEast.lat, southEast.lon, northWest.lat],
    metresPerPixel: atEquator * Math.cos((camera.centre.lat * Math.PI) / 180),
  };
}

export function pointAt(viewport: Viewport, { x, y }: Pixel): LatLon {
  return moved(viewport, x - viewport.width / 2, y - viewport.height / 2);
}

/** Gives the function that finds a point on the screen. */
export function projectorOf(viewport: Viewport): (point: LatLon) => Pixel {
  const z = pixelGrid(viewport.zoom);
  const middle = toGrid(viewport.centre, z);
  const left = middle.x - viewport.width / 2;
  const top = middle.y - viewport.height / 2;
  return (point) => {
    const { x, y } = toGrid(point, z);
    return { x: x - left, y: y - top };
  };
}

/** The bounds of the view with some pixels more on each side. */
export function boundsWithMargin(viewport: Viewport, marginPx: number): Bounds {
  const size = { width: viewport.width + 2 * marginPx, height: viewport.height + 2 * marginPx };
  return viewportOf(viewport, size).bounds;
}

export function isWithin([west, south, east, north]: Bounds, { lat, lon }: LatLon): boolean {
  return lon >= west && lon <= east && lat >= south && lat <= north;
}

/** A length as two margins and the room between them. On a small map they take half at most. */
function divide(length: number, before: number, after: number): [number, number, number] {
  const room = Math.max(length - before - after, length / 2, LEAST_FIT_PX);
  const share = Math.max(0, length - room) / (before + after || 1);
  return [before * share, room, after * share];
}

function fitting({ bounds, maxZoom = FIT_MAX_ZOOM, margin }: Frame, free: Size): Camera {
  const [west, south, east, north] = bounds;
  const wanted = { ...FIT_MARGIN, ...margin };
  const [left, width, right] = divide(free.width, wanted.left, wanted.right);
  const [top, height, bottom] = divide(free.height, wanted.top, wanted.bottom);
  const from = toGrid({ lat: north, lon: west }, pixelGrid(0));
  const to = toGrid({ lat: south, lon: east }, pixelGrid(0));
  const scale = Math.min(width / (to.x - from.x), height / (to.y - from.y));
  const centre = fromGrid({ z: pixelGrid(0), x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 });
  return inside(
    { centre, zoom: Math.min(Math.log2(scale), maxZoom) },
    { top, right, bottom, left },
  );
}

/** Puts the camera's centre in the middle of what the insets leave. */
function inside(camera: Camera, insets: Partial<Insets>): Camera {
  const { top = 0, right = 0, bottom = 0, left = 0 } = insets;
  const zoom = clampZoom(camera.zoom);
  return { zoom, centre: moved({ ...camera, zoom }, (right - left) / 2, (bottom - top) / 2) };
}

/** The camera that puts the target in the middle of what the padding leaves free. */
export function cameraShowing(
  target: CameraTarget,
  size: Size,
  padding: Partial<Insets>,
  presentZoom: number,
): Camera {
  const { top = 0, right = 0, bottom = 0, left = 0 } = padding;
  const free = { width: size.width - left - right, height: size.height - top - bottom };
  const wanted =
    "bounds" in target
      ? fitting(target, free)
      : { centre: target.centre, zoom: target.zoom ?? presentZoom };
  return inside(wanted, padding);
}
