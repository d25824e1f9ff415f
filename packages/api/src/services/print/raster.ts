import type { Tile } from "@hgm/shared/geo/tiles";
import pLimit from "p-limit";
import sharp from "sharp";
import { PIXELS_PER_POINT, tileOnPaper, type Sheet } from "./sheet";

/** sharp works on Node's four helper threads, which file reads and sign-ins need too. */
const TILES_AT_A_TIME = 3;

export interface FetchedTile {
  tile: Tile;
  bytes: Uint8Array;
}

interface Canvas {
  /** Three bytes a pixel. */
  data: Buffer;
  width: number;
  height: number;
}

async function paintTile(canvas: Canvas, sheet: Sheet, { tile, bytes }: FetchedTile) {
  const place = tileOnPaper(sheet, tile);
  const column = (x: number) => Math.round((x - sheet.frame.x) * PIXELS_PER_POINT);
  const row = (y: number) => Math.round((y - sheet.frame.y) * PIXELS_PER_POINT);
  const [left, top] = [column(place.x), row(place.y)];
  const [right, bottom] = [column(place.x + place.width), row(place.y + place.height)];
  const { data: pixels, info } = await sharp(bytes)
    .resize(right - left, bottom - top, { fit: "fill", kernel: "cubic" })
    .toColourspace("srgb")
    .raw()
    .toBuffer({ resolveWithObject: true });

  const { data, width, height } = canvas;
  const [firstX, endX] = [Math.max(0, left), Math.min(width, right)];
  if (firstX >= endX) return;
  for (let y = Math.max(0, top); y < Math.min(height, bottom); y++) {
    let from = ((y - top) * (right - left) + firstX - left) * info.channels;
    if (info.channels === 3) {
      pixels.copy(data, (y * width + firstX) * 3, from, from + (endX - firstX) * 3);
      continue;
    }
    const end = (y * width + endX) * 3;
    for (let to = (y * width + firstX) * 3; to < end; to += 3, from += 4) {
      const alpha = pixels[from + 3]!;
      if (alpha === 0) continue;
      const rest = 255 - alpha;
      data[to] = (pixels[from]! * alpha + data[to]! * rest) / 255;
      data[to + 1] = (pixels[from + 1]! * alpha + data[to + 1]! * rest) / 255;
      data[to + 2] = (pixels[from + 2]! * alpha + data[to + 2]! * rest) / 255;
    }
  }
}

/** The frame's picture as a JPEG. Tiles go onto one canvas, so more layers take no more memory. */
export async function paintBackground(sheet: Sheet, layers: FetchedTile[][]): Promise<Buffer> {
  const width = Math.round(sheet.frame.width * PIXELS_PER_POINT);
  const height = Math.round(sheet.frame.height * PIXELS_PER_POINT);
  const canvas = { data: Buffer.alloc(width * height * 3, 255), width, height };
  const limit = pLimit(TILES_AT_A_TIME);
  for (const tiles of layers) {
    await Promise.all(tiles.map((tile) => limit(paintTile, canvas, sheet, tile)));
  }
  return sharp(canvas.data, { raw: { width, height, channels: 3 } })
    .jpeg({ quality: 85, chromaSubsampling: "4:4:4", optimiseCoding: false })
    .toBuffer();
}
