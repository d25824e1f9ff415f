import pLimit from "p-limit";
import type { Metadata } from "sharp";

/**
 * Decoding is what takes memory, and it runs on the four threads that also read and write files. So
 * however many photos and camera pictures are arriving, two are decoded at a time.
 */
export const decodeInTurn = pLimit(2);

/** Other pictures are decoded a few rows at a time, so their size costs no memory. */
export function isDecodedWhole({ format, isProgressive }: Metadata): boolean {
  return isProgressive || (format !== "jpeg" && format !== "png");
}
