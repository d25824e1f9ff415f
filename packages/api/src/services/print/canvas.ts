import type { Rectangle } from "./sheet";

export interface Canvas {
  /** Three bytes a pixel. */
  data: Buffer;
  width: number;
  height: number;
}

/** Three bytes a pixel, or four with alpha. */
export interface Picture extends Canvas {
  channels: number;
}

/** A pixel is one number, 0xAABBGGRR. With every other byte masked, one product serves two. */
const EVEN_BYTES = 0x00ff00ff;

/** From `a` towards `b`, by so many 256ths. */
function mix(a: number, b: number, share: number): number {
  const rest = 256 - share;
  const redBlue = Math.imul(a & EVEN_BYTES, rest) + Math.imul(b & EVEN_BYTES, share);
  const greenAlpha =
    Math.imul((a >>> 8) & EVEN_BYTES, rest) + Math.imul((b >>> 8) & EVEN_BYTES, share);
  return ((redBlue >>> 8) & EVEN_BYTES) | (greenAlpha & ~EVEN_BYTES);
}

/** Each colour is weighed by its alpha, or that of clear pixels would bleed into a line's edge. */
function pixelsOf({ data, channels }: Picture): Int32Array {
  const pixels = new Int32Array(data.length / channels);
  for (let at = 0, from = 0; at < pixels.length; at++, from += channels) {
    const alpha = channels === 4 ? data[from + 3]! : 255;
    if (alpha === 0) continue;
    const opaque = data[from]! | (data[from + 1]! << 8) | (data[from + 2]! << 16) | (255 << 24);
    pixels[at] = alpha === 255 ? opaque : mix(0, opaque, alpha + 1);
  }
  return pixels;
}

/** The canvas pixels that a picture covers along one axis, and where in it each lies, in 256ths. */
function samplesAlong(start: number, length: number, pictureSize: number, canvasSize: number) {
  const first = Math.max(0, Math.round(start));
  const count = Math.max(0, Math.min(canvasSize, Math.round(start + length)) - first);
  const places = new Int32Array(count).map((_, index) => {
    const place = ((first + index + 0.5 - start) / length) * pictureSize - 0.5;
    return Math.min(pictureSize - 1, Math.max(0, place)) * 256;
  });
  return { first, places };
}

/** Fills `line` from the two rows of the picture between which `down` lies. */
function readLine(line: Int32Array, pixels: Int32Array, width: number, down: number) {
  const above = (down >> 8) * width;
  const below = down & 255 ? above + width : above;
  for (let x = 0; x < width; x++) {
    const upper = pixels[above + x]!;
    const lower = pixels[below + x]!;
    line[x] = upper === lower ? upper : mix(upper, lower, down & 255);
  }
}

function paintLine(data: Uint8Array, start: number, line: Int32Array, places: Int32Array) {
  for (let column = 0, to = start; column < places.length; column++, to += 3) {
    const across = places[column]!;
    const left = line[across >> 8]!;
    const right = line[(across >> 8) + 1]!;
    if ((left | right) === 0) continue;
    let pixel = mix(left, right, across & 255);
    if (pixel >>> 24 !== 255) {
      const beneath = data[to]! | (data[to + 1]! << 8) | (data[to + 2]! << 16);
      pixel = (pixel + mix(0, beneath, 256 - (pixel >>> 24))) | 0;
    }
    data[to] = pixel;
    data[to + 1] = pixel >> 8;
    data[to + 2] = pixel >> 16;
  }
}

/** Stretches a picture over a part of the canvas. libvips takes several times as long to do it. */
export function paint(canvas: Canvas, picture: Picture, place: Rectangle): void {
  const pixels = pixelsOf(picture);
  const columns = samplesAlong(place.x, place.width, picture.width, canvas.width);
  const rows = samplesAlong(place.y, place.height, picture.height, canvas.height);
  const line = new Int32Array(picture.width + 1);
  rows.places.forEach((down, row) => {
    readLine(line, pixels, picture.width, down);
    const start = ((rows.first + row) * canvas.width + columns.first) * 3;
    paintLine(canvas.data, start, line, columns.places);
  });
}
