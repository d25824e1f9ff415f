import { readFile } from "node:fs/promises";
import { CAMERA_LIMITS } from "@hgm/shared/schemas/cameras";
import sharp, { type Sharp } from "sharp";
import { decodeInTurn, isDecodedWhole } from "../../../lib/decoding";
import { DeliveryRefusal } from "../refusals";
import { readExif } from "./exif";
import type { MediaFacts } from "./facts";
import { hidesPosition } from "./position";

/** Turning a picture upright takes all of it in memory. */
const FULL_SIZE_PX = 6000;
const VIEW_PX = 1600;
const THUMB = { width: 400, height: 300 };

/** Cheap firmware writes JPEGs that raise warnings and show fine, so only a missing end fails. */
function open(source: string | Buffer): Sharp {
  return sharp(source, { failOn: "truncated", limitInputPixels: CAMERA_LIMITS.imagePixels });
}

export async function inspectPicture(path: string, contentType: string): Promise<MediaFacts> {
  const meta = await sharp(path, { failOn: "none", limitInputPixels: false })
    .metadata()
    .catch(refuseUnreadable);
  const limit = isDecodedWhole(meta) ? CAMERA_LIMITS.wholeImagePixels : CAMERA_LIMITS.imagePixels;
  if (meta.width * meta.height > limit) throw new DeliveryRefusal("too_many_pixels");

  const hasHiddenPosition = await decodeInTurn(async () => {
    const file = await readFile(path);
    // FTP cannot tell a dropped link from a finished file. Only decoding to the last row can.
    await open(file).resize(64, 64, { fit: "fill" }).raw().toBuffer().catch(refuseUnreadable);
    return hidesPosition(file);
  });

  const exif = readExif(meta.exif);
  return {
    ...exif,
    kind: "image",
    contentType,
    width: meta.autoOrient.width,
    height: meta.autoOrient.height,
    durationS: null,
    mayHoldPosition:
      exif.mayHoldPosition || hasHiddenPosition || /GPS|Latitude/i.test(meta.xmp?.toString() ?? ""),
  };
}

function refuseUnreadable(error: Error): never {
  const cutOff = /premature|truncat|end of|read error|not enough/i.test(error.message);
  throw new DeliveryRefusal(cutOff ? "cut_off" : "damaged");
}

// sharp writes no metadata unless asked to, so none of these copies has GPS tags.

export async function writeFullSizeCopy(path: string, target: string): Promise<void> {
  const copy = open(path)
    .autoOrient()
    .resize(FULL_SIZE_PX, FULL_SIZE_PX, { fit: "inside", withoutEnlargement: true })
    .jpeg({ quality: 92, optimiseCoding: false });
  await decodeInTurn(() => copy.toFile(target));
}

export function viewingCopyOf(source: string | Buffer): Promise<Buffer> {
  return open(source)
    .autoOrient()
    .resize(VIEW_PX, VIEW_PX, { fit: "inside", withoutEnlargement: true, kernel: "cubic" })
    .jpeg({ quality: 80 })
    .toBuffer();
}

export function thumbnailOf(source: string | Buffer): Promise<Buffer> {
  return open(source)
    .autoOrient()
    .resize({ ...THUMB, fit: "cover", withoutEnlargement: true })
    .webp({ quality: 45, effort: 2 })
    .toBuffer();
}
