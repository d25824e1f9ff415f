// An invented landscape for the stand-ins, with its own projection code so that it can catch ours.
import sharp from "sharp";

export const R = 20037508.342789244;
/** Parcels form a grid of this size in degrees, in every country. */
export const PARCEL = { width: 0.01, height: 0.005 };
export const MARK_COLOUR = [255, 0, 255];
export const BORDER_COLOUR = [200, 0, 80];

export const lonOf = (x: number) => (x / R) * 180;
export const latOf = (y: number) => (Math.atan(Math.exp((y / R) * Math.PI)) * 360) / Math.PI - 90;

export function gridParcels([west, south, east, north]: number[]) {
  const parcels = [];
  for (let row = Math.floor(south! / PARCEL.height); row * PARCEL.height <= north!; row++) {
    for (let column = Math.floor(west! / PARCEL.width); column * PARCEL.width <= east!; column++) {
      const corner = (right: number, up: number) => [
        Number(((column + right) * PARCEL.width).toFixed(7)),
        Number(((row + up) * PARCEL.height).toFixed(7)),
      ];
      const ring = [corner(0, 0), corner(1, 0), corner(1, 1), corner(0, 1), corner(0, 0)];
      parcels.push({ column, row, ring });
    }
  }
  return parcels;
}

export interface Picture {
  /** In EPSG:3857. */
  box: number[];
  pixels: number;
  look: "map" | "photo" | "borders" | "clear";
}

export interface Scenery {
  /** Each is painted as a square of 17 pixels in `MARK_COLOUR`. */
  marks: { lat: number; lon: number }[];
  /** Where a host's map is blank: opaque white, or clear for Kartverket. */
  abroad?: (host: string, lon: number) => boolean;
}

function terrain(x: number, y: number, metresPerPixel: number): number[] {
  const height = Math.sin(x / 900 + Math.sin(y / 1300)) + Math.cos(y / 700 + Math.sin(x / 1700));
  if (height < -1.6) return [178, 216, 240];
  if (metresPerPixel < 40 && (height + 2) % 0.25 < metresPerPixel / 900) return [196, 160, 120];
  return height > 0.25 ? [214, 232, 196] : [244, 242, 226];
}

export async function paint({ box, pixels, look }: Picture, host: string, scenery: Scenery) {
  const [left, , right, top] = box as [number, number, number, number];
  const step = (right - left) / pixels;
  const data = Buffer.alloc(pixels * pixels * 4);
  const crosses = (from: number, to: number, size: number) =>
    Math.floor(from / size) !== Math.floor(to / size);
  for (let row = 0; row < pixels && look !== "clear"; row++) {
    const y = top - row * step;
    const [upper, lower] = [latOf(y + 8 * step), latOf(y - 9 * step)];
    const marks = scenery.marks.filter(({ lat }) => lat <= upper && lat > lower);
    const onParallel = crosses(latOf(y), latOf(y - step), PARCEL.height);
    for (let column = 0; column < pixels; column++) {
      const x = left + column * step;
      let colour: number[] | undefined;
      if (look === "borders") {
        if (onParallel || crosses(lonOf(x), lonOf(x + step), PARCEL.width)) colour = BORDER_COLOUR;
      } else if (scenery.abroad?.(host, lonOf(x))) {
        if (!host.endsWith(".no")) colour = [255, 255, 255];
      } else if (marks.some(({ lon }) => lon >= lonOf(x - 8 * step) && lon < lonOf(x + 9 * step))) {
        colour = MARK_COLOUR;
      } else {
        colour = terrain(x, y, step);
      }
      if (!colour) continue;
      const at = (row * pixels + column) * 4;
      data[at] = colour[0]!;
      data[at + 1] = colour[1]!;
      data[at + 2] = colour[2]!;
      data[at + 3] = 255;
    }
  }
  const image = sharp(data, { raw: { width: pixels, height: pixels, channels: 4 } });
  return (look === "photo" ? image.jpeg() : image.png()).toBuffer();
}
