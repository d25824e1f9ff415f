import sharp from "sharp";
import { pastSize } from "../../support/limit-trials";

const WIDTH = 10_000;

/** Sends a plain picture of so many megapixels, and then one with a row more, in each encoding. */
export async function pastPixels(megapixels: number, send, encodings) {
  const outcomes = new Set();
  for (const [format, options] of encodings) {
    const sendRows = async (height) => {
      const create = { width: WIDTH, height, channels: 3, background: "darkgreen" } as const;
      return send(await sharp({ create }).toFormat(format, options).toBuffer());
    };
    outcomes.add(await pastSize((megapixels * 1e6) / WIDTH, sendRows));
  }
  return [...outcomes].join();
}

/** Those that are decoded a few rows at a time. */
export const STREAMED = [
  ["jpeg", { optimiseCoding: false }],
  ["png", { compressionLevel: 1 }],
];

/** Those that are decoded whole, in memory. */
export const WHOLE = [
  ["jpeg", { progressive: true, chromaSubsampling: "4:4:4" }],
  ["png", { progressive: true, compressionLevel: 1 }],
  ["webp", { effort: 0 }],
];
