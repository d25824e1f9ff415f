import { createReadStream } from "node:fs";
import { buffer } from "node:stream/consumers";
import {
  MEDIA_MAX_BYTES,
  PHOTO_EDGE_PX,
  VOICE_NOTE_MAX_S,
  type MediaKind,
} from "@hgm/shared/schemas/media";
import { fileTypeFromFile } from "file-type";
import { parseFile } from "music-metadata";
import sharp from "sharp";
import { decodeInTurn, isDecodedWhole } from "../../lib/decoding";
import { Refusal } from "../../lib/refusal";

/** What an upload turned out to be. */
export interface Recognised {
  kind: MediaKind;
  extension: string;
  /** What to store in place of the upload. */
  converted?: Buffer;
  width?: number;
  height?: number;
  durationS?: number;
}

const MAX_PHOTO_PIXELS = 120_000_000;
const MAX_WHOLE_PHOTO_PIXELS = 25_000_000;
/** Encoders pad a recording, and a recorder stops a moment after it is told to. */
const VOICE_NOTE_GRACE_S = 1;
const PDF_TAIL_BYTES = 64 * 1024;

const PICTURES = ["jpg", "png", "apng", "webp", "gif", "tif", "avif"];
/** By what the content is: the extension to store it under, and the codecs that play everywhere. */
const SOUNDS: Record<string, { extension: string; codec: RegExp }> = {
  mp3: { extension: "mp3", codec: /Layer 3/ },
  aac: { extension: "aac", codec: /AAC/ },
  m4a: { extension: "m4a", codec: /AAC/ },
  // Android marks its recordings as plain MP4.
  mp4: { extension: "m4a", codec: /AAC/ },
  wav: { extension: "wav", codec: /PCM/ },
};

export function tooLarge(maxBytes: number): Refusal {
  return new Refusal(413, "file_too_large", `The file is larger than ${maxBytes / 2 ** 20} MB.`);
}

function unsupported(found: string): Refusal {
  const wanted = "a JPEG, PNG or WebP photo, an AAC, MP3 or WAV voice note, or a PDF";
  return new Refusal(415, "unsupported_file", `The file is ${found}. Send ${wanted}.`);
}

function damaged(what: string): Refusal {
  const message = `The file begins as ${what}, but is damaged or cut short.`;
  return new Refusal(400, "damaged_file", message);
}

/** Judges a file by its content alone: its name and its declared type count for nothing. */
export async function recognise(path: string, size: number): Promise<Recognised> {
  if (size === 0) throw new Refusal(400, "empty_file", "The file is empty.");
  const type = await fileTypeFromFile(path).catch(() => undefined);
  if (!type) throw unsupported("of no known type");
  if (PICTURES.includes(type.ext)) return decodeInTurn(() => preparePhoto(path));
  if (type.ext === "pdf") return checkPdf(path, size);
  const sound = SOUNDS[type.ext];
  if (!sound) throw unsupported(`of the type ${type.mime}`);

  if (size > MEDIA_MAX_BYTES.audio) throw tooLarge(MEDIA_MAX_BYTES.audio);
  const format = await parseFile(path, { duration: true, skipCovers: true }).then(
    (metadata) => metadata.format,
    () => undefined,
  );
  if (format?.hasVideo) throw unsupported("a video");
  if (!format?.duration || !format.codec) throw damaged("a sound recording");
  if (!sound.codec.test(format.codec)) throw unsupported("sound that not every phone can play");
  if (format.duration > VOICE_NOTE_MAX_S + VOICE_NOTE_GRACE_S) {
    const message = `The recording lasts ${Math.round(format.duration)} s. The limit is ${VOICE_NOTE_MAX_S} s.`;
    throw new Refusal(400, "voice_too_long", message);
  }
  const durationS = Math.min(format.duration, VOICE_NOTE_MAX_S);
  return { kind: "audio", extension: sound.extension, durationS };
}

/** Upright, cut to size, and encoded afresh, which leaves every tag behind, the GPS position too. */
async function preparePhoto(path: string): Promise<Recognised> {
  const refuseUnreadable = (): never => {
    throw damaged("a picture");
  };
  // Many cameras write files that draw a warning and are perfectly good.
  const photo = sharp(path, { failOn: "error", limitInputPixels: false });
  const meta = await photo.metadata().catch(refuseUnreadable);
  const limit = isDecodedWhole(meta) ? MAX_WHOLE_PHOTO_PIXELS : MAX_PHOTO_PIXELS;
  if (meta.width * meta.height > limit) {
    const message = `The picture has more than ${limit / 1e6} megapixels. A plain JPEG or PNG may have ${MAX_PHOTO_PIXELS / 1e6}.`;
    throw new Refusal(413, "file_too_large", message);
  }
  const { data, info } = await photo
    .autoOrient()
    .resize(PHOTO_EDGE_PX, PHOTO_EDGE_PX, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg({ quality: 82 })
    .toBuffer({ resolveWithObject: true })
    .catch(refuseUnreadable);
  return {
    kind: "image",
    extension: "jpg",
    converted: data,
    width: info.width,
    height: info.height,
  };
}

/** A licence that was only half downloaded should fail now, and not at a warden's check. */
async function checkPdf(path: string, size: number): Promise<Recognised> {
  const tail = await buffer(createReadStream(path, { start: Math.max(0, size - PDF_TAIL_BYTES) }));
  if (!tail.includes("%%EOF")) throw damaged("a PDF");
  return { kind: "pdf", extension: "pdf" };
}
