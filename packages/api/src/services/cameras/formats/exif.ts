import type { TimeEvidence } from "@hgm/shared/rules/cameras/capture-time";
import { type CameraReport, readReport } from "@hgm/shared/rules/cameras/status-report";
import { type WallTime, wallTimeOf } from "@hgm/shared/rules/cameras/wall-clock";
import { MINUTE_MS } from "@hgm/shared/time";
import { readReconyxNote } from "./reconyx";

export interface ExifFacts {
  embedded?: TimeEvidence["embedded"];
  timeLapse: boolean;
  report: CameraReport;
  /** Also true where the tags cannot be read, since they may then hold anything. */
  mayHoldPosition: boolean;
}

const TAG = {
  dateTime: 0x0132,
  exifDirectory: 0x8769,
  gpsDirectory: 0x8825,
  dateTimeOriginal: 0x9003,
  dateTimeDigitized: 0x9004,
  offsetTimeOriginal: 0x9011,
  makerNote: 0x927c,
  userComment: 0x9286,
  gpsLatitude: 0x0002,
  gpsLongitude: 0x0004,
};
const BYTES_BY_TYPE = [0, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8, 4];
const ENTRY_BYTES = 12;

type Directory = Map<number, Buffer>;

/**
 * The three directories that matter, each tag as a view of its bytes. Nothing is decoded until it
 * is asked for, so a block that claims huge values costs no more than an honest one.
 */
function directoriesOf(block: Buffer): { image: Directory; photo: Directory; gps: Directory } {
  const tiff = block.toString("latin1", 0, 4) === "Exif" ? block.subarray(6) : block;
  const little = tiff.toString("latin1", 0, 2) === "II";
  const short = (at: number) => (little ? tiff.readUInt16LE(at) : tiff.readUInt16BE(at));
  const long = (from: Buffer, at = 0) => (little ? from.readUInt32LE(at) : from.readUInt32BE(at));

  function directoryAt(pointer: Buffer | undefined): Directory {
    const tags: Directory = new Map();
    const start = pointer ? long(pointer) : 0;
    for (let index = 0; start > 0 && index < short(start); index++) {
      const entry = start + 2 + index * ENTRY_BYTES;
      if (entry + ENTRY_BYTES > tiff.length) break;
      const size = (BYTES_BY_TYPE[short(entry + 2)] ?? 0) * long(tiff, entry + 4);
      const at = size <= 4 ? entry + 8 : long(tiff, entry + 8);
      tags.set(short(entry), tiff.subarray(at, at + size));
    }
    return tags;
  }

  const image = directoryAt(tiff.subarray(4, 8));
  // A broken pointer to one directory must not lose the others.
  const orElse = (tag: number, fallback: Directory) => {
    try {
      return directoryAt(image.get(tag));
    } catch {
      return fallback;
    }
  };
  const unreadablePosition = new Map([[TAG.gpsLatitude, tiff]]);
  return {
    image,
    photo: orElse(TAG.exifDirectory, new Map()),
    gps: orElse(TAG.gpsDirectory, unreadablePosition),
  };
}

const textOf = (value: Buffer | undefined) => value?.toString("latin1", 0, 2000) ?? "";

/** Firmware writes `2026:10:03 07:15:20`, and now and then other separators or no padding. */
export function timeInText(text: string): WallTime | null {
  const parts = /^\s*(\d{4})\D(\d\d?)\D(\d\d?)\D+(\d\d?)\D(\d\d?)(?:\D(\d\d?))?/.exec(text);
  return parts && wallTimeOf([...parts.slice(1, 6), parts[6] ?? 0]);
}

function offsetIn(text: string): number | undefined {
  const [, sign, hours, minutes] = /^([+-])(0\d|1[0-4]):([0-5]\d)/.exec(text) ?? [];
  if (!sign) return undefined;
  return (sign === "-" ? -1 : 1) * (Number(hours) * 60 + Number(minutes)) * MINUTE_MS;
}

/** Never throws: a picture whose tags cannot be read is still a picture. */
export function readExif(block: Buffer | undefined): ExifFacts {
  const nothing = { timeLapse: false, report: {}, mayHoldPosition: block !== undefined };
  if (!block) return nothing;
  try {
    const { image, photo, gps } = directoriesOf(block);
    const note = readReconyxNote(photo.get(TAG.makerNote));
    const original = timeInText(textOf(photo.get(TAG.dateTimeOriginal)));
    const other =
      timeInText(textOf(photo.get(TAG.dateTimeDigitized))) ??
      timeInText(textOf(image.get(TAG.dateTime)));
    const offsetMs = offsetIn(textOf(photo.get(TAG.offsetTimeOriginal)));

    let embedded: ExifFacts["embedded"];
    if (original) embedded = { time: original, source: "exif", offsetMs };
    else if (note?.time) embedded = { time: note.time, source: "makerNote" };
    else if (other) embedded = { time: other, source: "exif" };

    return {
      embedded,
      timeLapse: note?.timeLapse ?? false,
      // The comment's first eight bytes name its character set.
      report: { ...readReport(textOf(photo.get(TAG.userComment)).slice(8)), ...note?.report },
      mayHoldPosition: gps.has(TAG.gpsLatitude) || gps.has(TAG.gpsLongitude),
    };
  } catch {
    return nothing;
  }
}
