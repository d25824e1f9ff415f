import type { Tile } from "@hgm/shared/geo/tiles";
import pLimit from "p-limit";
import sharp from "sharp";
import { paint, type Canvas } from "./canvas";
import { PIXELS_PER_POINT, tileOnPaper, type Sheet } from "./sheet";

/** sharp works on Node's four helper threads, which file reads and sign-ins need too. */
const TILES_AT_A_TIME = 3;

export interface FetchedTile {
  tile: Tile;
  bytes: Uint8Array;
}

async function paintTile(canvas: Canvas, sheet: Sheet, { tile, bytes }: FetchedTile) {
  const { x, y, width, height } = tileOnPaper(sheet, tile);
  const { data, info } = await sharp(bytes).raw().toBuffer({ resolveWithObject: true });
  paint(
    canvas,
    { data, ...info },
    {
      x: (x - sheet.frame.x) * PIXELS_PER_POINT,
      y: (y - sheet.frame.y) * PIXELS_PER_POINT,
      width: width * PIXELS_PER_POINT,
      height: height * PIXELS_PER_POINT,
    },
  );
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
