import { mapPaced, paced } from "../../../lib/paced";
import { readExif } from "./exif";

/** What precedes a block of EXIF tags in a JPEG, and in a PNG. */
const BEFORE_EXIF = ["Exif\0\0", "eXIf"];
const MAX_EXIF_BLOCKS = 20;
/** XMP's field names, and the compressed tags that converters leave in a PNG. */
const MARKS = ["GPSLatitude", "Raw profile type"];
const IN_A_COMMENT = /GPS ?[:=] ?[NS-]?\d/i;
const COMMENT_BYTES = 128 * 1024;

/**
 * Looks where a decoder does not: after a PNG's pixels, in a second picture stored behind the
 * first, and in a comment.
 */
export async function hidesPosition(file: Buffer): Promise<boolean> {
  for await (const mark of paced(BEFORE_EXIF)) {
    let blocks = 0;
    for (let at = file.indexOf(mark); at >= 0; at = file.indexOf(mark, at + 1)) {
      const block = file.subarray(at + mark.length);
      if (!/^(II\*\0|MM\0\*)/.test(block.toString("latin1", 0, 4))) continue;
      if (++blocks > MAX_EXIF_BLOCKS || readExif(block).mayHoldPosition) return true;
    }
  }
  return (
    (await mapPaced(MARKS, (mark) => file.includes(mark))).includes(true) ||
    IN_A_COMMENT.test(file.toString("latin1", 0, COMMENT_BYTES))
  );
}
