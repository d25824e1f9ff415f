import { open } from "node:fs/promises";
import { type WallTime, wallTimeOf } from "@hgm/shared/rules/cameras/wall-clock";
import { DeliveryRefusal } from "../refusals";
import { timeInText } from "./exif";
import type { MediaFacts } from "./facts";

const HEAD_BYTES = 64 * 1024;
/** What a writer that could not go back leaves in place of the length. */
const UNKNOWN_LENGTH = 0xffffffff;
const MONTHS = ["jan", "feb", "mar", "apr", "may", "jun", "jul", "aug", "sep", "oct", "nov", "dec"];

function chunkIn(head: Buffer, name: string): Buffer | undefined {
  const at = head.indexOf(name, 0, "latin1");
  if (at < 0 || at + 8 > head.length) return undefined;
  return head.subarray(at + 8, at + 8 + head.readUInt32LE(at + 4));
}

/** `Sat Oct 03 07:15:20 2026`, or digits as in EXIF. */
function timeIn(chunk: Buffer | undefined): WallTime | null {
  const text = chunk?.toString("latin1", 0, 64).toLowerCase() ?? "";
  const [, month = "", day, hour, minute, second, year] =
    /([a-z]{3}) +(\d\d?) (\d\d):(\d\d):(\d\d) (\d{4})/.exec(text) ?? [];
  return (
    wallTimeOf([year, MONTHS.indexOf(month) + 1, day, hour, minute, second]) ?? timeInText(text)
  );
}

export async function inspectAvi(
  path: string,
  contentType: string,
  size: number,
): Promise<MediaFacts> {
  const file = await open(path);
  const read = await file
    .read(Buffer.alloc(HEAD_BYTES), 0, HEAD_BYTES, 0)
    .finally(() => file.close());
  const head = read.buffer.subarray(0, read.bytesRead);

  const length = head.readUInt32LE(4);
  if (length !== UNKNOWN_LENGTH && length + 8 > size) throw new DeliveryRefusal("cut_off");
  const header = chunkIn(head, "avih");
  if (!header || header.length < 40) throw new DeliveryRefusal("damaged");

  const time = timeIn(chunkIn(head, "IDIT")) ?? timeIn(chunkIn(head, "ICRD"));
  return {
    kind: "video",
    contentType,
    width: header.readUInt32LE(32),
    height: header.readUInt32LE(36),
    // Microseconds a frame, times frames.
    durationS: (header.readUInt32LE(0) * header.readUInt32LE(16)) / 1e6 || null,
    embedded: time ? { time, source: "video" } : undefined,
  };
}
