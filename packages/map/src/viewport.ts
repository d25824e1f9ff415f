import type { Bounds } from "@hgm/shared/geo/rings";
import { fromGrid, HALF_WORLD_M, toGrid } from "@hgm/shared/geo/tiles";
import type { LatLon } from "@hgm/shared/schemas/common";
import type { Camera, CameraTarget, Insets, Viewport } from "./contract";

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
const FIT_MARGIN_PX = 28;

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

function fitting([west, south, east, north]: Bounds, free: Size, maxZoom: number): Camera {
  const from = toGrid({ lat: north, lon: west }, pixelGrid(0));
  const to = toGrid({ lat: south, lon: east }, pixelGrid(0));
  const room = (pixels: number): number => Math.max(pixels - 2 * FIT_MARGIN_PX, 40);
  const scale = Math.min(room(free.width) / (to.x - from.x), room(free.height) / (to.y - from.y));
  return {
    centre: fromGrid({ z: pixelGrid(0), x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 }),
    zoom: Math.min(Math.log2(scale), maxZoom),
  };
}

/** The camera that puts the target in the middle of what the padding leaves free. */
export function cameraShowing(
  target: CameraTarget,
  size: Size,
  { top = 0, right = 0, bottom = 0, left = 0 }: Partial<Insets>,
  presentZoom: number,
): Camera {
  const free = { width: size.width - left - right, height: size.height - top - bottom };
  const wanted =
    "bounds" in target
      ? fitting(target.bounds, free, target.maxZoom ?? FIT_MAX_ZOOM)
      : { centre: target.centre, zoom: target.zoom ?? presentZoom };
  const zoom = clampZoom(wanted.zoom);
  return { zoom, centre: moved({ ...wanted, zoom }, (right - left) / 2, (bottom - top) / 2) };
}
