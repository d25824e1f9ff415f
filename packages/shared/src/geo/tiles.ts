import type { LatLon } from "../schemas/common";
import { METRES_PER_DEGREE, type Bounds } from "./rings";

/** A tile of the Web Mercator grid. Rows count from the top. */
export interface Tile {
  z: number;
  x: number;
  y: number;
}

/** A block of tiles, both ends included. */
export interface TileBlock {
  z: number;
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Half the world's width in Web Mercator metres. */
export const HALF_WORLD_M = 20037508.342789244;
const MAX_LATITUDE = 85.0511287;
const RADIANS = Math.PI / 180;

/** A place on the grid of zoom `z`, in tiles and fractions of a tile. */
export function toGrid({ lat, lon }: LatLon, z: number): { x: number; y: number } {
  const onMap = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat));
  return {
    x: (lon / 360 + 0.5) * 2 ** z,
    y: (0.5 - Math.asinh(Math.tan(onMap * RADIANS)) / (2 * Math.PI)) * 2 ** z,
  };
}

export function fromGrid({ z, x, y }: Tile): LatLon {
  return {
    lat: Math.atan(Math.sinh(Math.PI * (1 - (2 * y) / 2 ** z))) / RADIANS,
    lon: (x / 2 ** z - 0.5) * 360,
  };
}

export function tileAt(place: LatLon, z: number): Tile {
  const { x, y } = toGrid(place, z);
  const onGrid = (index: number) => Math.max(0, Math.min(2 ** z - 1, Math.floor(index)));
  return { z, x: onGrid(x), y: onGrid(y) };
}

export function tileKey({ z, x, y }: Tile): string {
  return `${z}/${x}/${y}`;
}

export function tileBox(tile: Tile): Bounds {
  const corner = fromGrid(tile);
  const opposite = fromGrid({ z: tile.z, x: tile.x + 1, y: tile.y + 1 });
  return [corner.lon, opposite.lat, opposite.lon, corner.lat];
}

/** The tile's box in EPSG:3857, as a WMS wants it. */
export function tileMercatorBox({ z, x, y }: Tile): Bounds {
  const side = (2 * HALF_WORLD_M) / 2 ** z;
  return [
    -HALF_WORLD_M + x * side,
    HALF_WORLD_M - (y + 1) * side,
    -HALF_WORLD_M + (x + 1) * side,
    HALF_WORLD_M - y * side,
  ];
}

export function blockOver([west, south, east, north]: Bounds, z: number): TileBlock {
  const first = tileAt({ lat: north, lon: west }, z);
  const last = tileAt({ lat: south, lon: east }, z);
  return { z, left: first.x, top: first.y, right: last.x, bottom: last.y };
}

export function blockSize({ left, top, right, bottom }: TileBlock): number {
  return (right - left + 1) * (bottom - top + 1);
}

export function tilesOf({ z, left, top, right, bottom }: TileBlock): Tile[] {
  const tiles: Tile[] = [];
  for (let y = top; y <= bottom; y++) {
    for (let x = left; x <= right; x++) tiles.push({ z, x, y });
  }
  return tiles;
}

export function boxesMeet(a: Bounds, b: Bounds): boolean {
  return a[0] <= b[2] && b[0] <= a[2] && a[1] <= b[3] && b[1] <= a[3];
}

export function widenBox([west, south, east, north]: Bounds, metres: number): Bounds {
  const up = metres / METRES_PER_DEGREE;
  const across = up / Math.cos(((south + north) / 2) * RADIANS);
  return [west - across, south - up, east + across, north + up];
}

export function boxAround({ lat, lon }: LatLon, metres: number): Bounds {
  return widenBox([lon, lat, lon, lat], metres);
}
