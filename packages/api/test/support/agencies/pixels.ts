import { toGrid } from "@hgm/shared/geo/tiles";
import type { LatLon } from "@hgm/shared/schemas/common";
import sharp from "sharp";

export async function pixelsOf(image: Uint8Array | ArrayBuffer | string) {
  const { data, info } = await sharp(image)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const at = (x: number, y: number) => {
    const start = (Math.floor(y) * info.width + Math.floor(x)) * 4;
    return [...data.subarray(start, start + 4)] as [number, number, number, number];
  };
  /** The middle of all pixels of some colour, and how many they are. */
  function find(
    matches: (red: number, green: number, blue: number) => boolean,
    bottom = info.height,
  ) {
    let [x, y, count] = [0, 0, 0];
    for (let index = 0; index < info.width * bottom; index++) {
      if (!matches(data[index * 4]!, data[index * 4 + 1]!, data[index * 4 + 2]!)) continue;
      x += (index % info.width) + 0.5;
      y += Math.floor(index / info.width) + 0.5;
      count++;
    }
    return { x: x / count, y: y / count, count };
  }
  return { width: info.width, height: info.height, at, find };
}

export const isMark = (red: number, green: number, blue: number) =>
  red > 220 && green < 60 && blue > 220;

/** Where a place is within its tile. */
export function pixelInTile(place: LatLon, z: number): [number, number] {
  const { x, y } = toGrid(place, z);
  return [(x % 1) * 256, (y % 1) * 256];
}
