import { toLatLon } from "@hgm/shared/geo/measure";
import { boundsOf } from "@hgm/shared/geo/outline";
import { parcelsOf } from "@hgm/shared/geo/rings";
import { boxesMeet, tileBox, toGrid, widenBox, type Tile } from "@hgm/shared/geo/tiles";
import type { Outline } from "@hgm/shared/schemas/geometry";
import sharp from "sharp";
import { mapPaced } from "../../lib/paced";

const SIDE = 256;
/** Purple, since red means danger on the live map. */
const LINE = `stroke="#a21caf" stroke-width="1.3"`;
const CASING = `stroke="#ffffff" stroke-opacity="0.6" stroke-width="3"`;

/** Only the edges near the tile: a forest parcel can have thousands of corners elsewhere. */
function pathOver(tile: Tile, outline: Outline): string {
  if (!boxesMeet(boundsOf(outline), widenBox(tileBox(tile), 20))) return "";
  const beyond = (a: number, b: number) => Math.max(a, b) < -2 || Math.min(a, b) > SIDE + 2;
  let path = "";
  for (const ring of parcelsOf(outline).flat()) {
    const corners = ring.map((corner) => {
      const { x, y } = toGrid(toLatLon(corner), tile.z);
      return { x: (x - tile.x) * SIDE, y: (y - tile.y) * SIDE };
    });
    corners.forEach((to, index) => {
      const from = corners[index - 1];
      if (!from || beyond(from.x, to.x) || beyond(from.y, to.y)) return;
      path += `M${from.x.toFixed(1)} ${from.y.toFixed(1)}L${to.x.toFixed(1)} ${to.y.toFixed(1)}`;
    });
  }
  return path;
}

/** A border tile for a country that gives out its parcels but no pictures of them. */
export async function drawBorders(tile: Tile, outlines: Outline[]): Promise<Buffer> {
  const path = (await mapPaced(outlines, (outline) => pathOver(tile, outline))).join("");
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIDE}" height="${SIDE}" fill="none" stroke-linecap="round"><path d="${path}" ${CASING}/><path d="${path}" ${LINE}/></svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
