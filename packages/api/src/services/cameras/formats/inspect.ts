import { CAMERA_LIMITS } from "@hgm/shared/schemas/cameras";
import { DeliveryRefusal } from "../refusals";
import { inspectAvi } from "./avi";
import type { MediaFacts } from "./facts";
import { inspectMp4 } from "./mp4";
import { inspectPicture } from "./picture";

export interface Format {
  extension: string;
  contentType: string;
  maxBytes: number;
  inspect(path: string, contentType: string, size: number): Promise<MediaFacts>;
}

const picture = { maxBytes: CAMERA_LIMITS.imageBytes, inspect: inspectPicture };
const video = { maxBytes: CAMERA_LIMITS.videoBytes, inspect: inspectMp4 };
const MP4 = { ...video, extension: "mp4", contentType: "video/mp4" };

/** By the extension that a file's first bytes call for. Its name and label count for nothing. */
export const FORMATS: Record<string, Format | undefined> = {
  jpg: { ...picture, extension: "jpg", contentType: "image/jpeg" },
  png: { ...picture, extension: "png", contentType: "image/png" },
  webp: { ...picture, extension: "webp", contentType: "image/webp" },
  mp4: MP4,
  m4v: MP4,
  "3gp": MP4,
  mov: { ...video, extension: "mov", contentType: "video/quicktime" },
  avi: { ...video, extension: "avi", contentType: "video/x-msvideo", inspect: inspectAvi },
};

export async function inspect(path: string, format: Format, size: number): Promise<MediaFacts> {
  const facts = await format.inspect(path, format.contentType, size).catch((error: unknown) => {
    // A header that points outside itself.
    throw error instanceof RangeError ? new DeliveryRefusal("damaged") : error;
  });
  if (facts.kind === "image") return facts;
  if (!facts.width || !facts.height) throw new DeliveryRefusal("damaged");
  if (facts.width * facts.height > CAMERA_LIMITS.videoPixels) {
    throw new DeliveryRefusal("too_many_pixels");
  }
  if ((facts.durationS ?? 0) > CAMERA_LIMITS.videoSeconds)
    throw new DeliveryRefusal("video_too_long");
  return facts;
}
