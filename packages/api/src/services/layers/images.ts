import sharp from "sharp";
import { AgencyFault } from "../../gateways/agencies/fault";

const MAX_TILE_PIXELS = 2048 * 2048;
const PNG_START = Buffer.from([0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a]);
const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);

export function imageTypeOf(bytes: Uint8Array): "image/png" | "image/jpeg" | undefined {
  if (PNG_START.equals(bytes.subarray(0, PNG_START.length))) return "image/png";
  if (JPEG_START.equals(bytes.subarray(0, JPEG_START.length))) return "image/jpeg";
  return undefined;
}

/** Four bytes a pixel: red, green, blue and alpha. */
export interface Pixels {
  data: Buffer;
  width: number;
  height: number;
}

/** Decodes the whole tile, since map servers send errors as XML and links cut pictures short. */
export async function decodeTile(bytes: Uint8Array): Promise<Pixels> {
  if (!imageTypeOf(bytes)) throw new AgencyFault("bad_reply", "its reply is not a PNG or JPEG");
  try {
    const { data, info } = await sharp(bytes, {
      limitInputPixels: MAX_TILE_PIXELS,
      failOn: "error",
    })
      .toColourspace("srgb")
      .ensureAlpha()
      .raw()
      .toBuffer({ resolveWithObject: true });
    return { data, width: info.width, height: info.height };
  } catch {
    throw new AgencyFault("bad_reply", "its picture is damaged or too large");
  }
}

/** The tile with its pure white made clear, or undefined if it has none. */
export async function withoutWhite({ data, width, height }: Pixels): Promise<Buffer | undefined> {
  let found = false;
  for (let at = 0; at < data.length; at += 4) {
    if (data.readUInt32BE(at) !== 0xffffffff) continue;
    data[at + 3] = 0;
    found = true;
  }
  return found
    ? sharp(data, { raw: { width, height, channels: 4 } })
        .png()
        .toBuffer()
    : undefined;
}

export function isBlank({ data }: Pixels): boolean {
  // Equal to itself shifted by one pixel, so all pixels are alike.
  return data.subarray(4).equals(data.subarray(0, -4));
}
