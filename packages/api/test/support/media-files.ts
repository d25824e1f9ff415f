/** Small files of our own, for whatever uploads. */
import sharp from "sharp";

export function jpegOf(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: "darkgreen" } })
    .jpeg()
    .toBuffer();
}

/** A tone, as 8-bit mono at 8 kHz. */
export function wavOf(seconds: number) {
  const rate = 8000;
  const samples = Buffer.alloc(Math.round(seconds * rate)).map(
    (_, n) => 128 + 60 * Math.sin(n / 3),
  );
  const head = Buffer.from("RIFF____WAVEfmt ____________________data____");
  head.writeUInt32LE(36 + samples.length, 4);
  for (const [n, value] of [16, 0x10001, rate, rate, 0x80001].entries())
    head.writeUInt32LE(value, 16 + 4 * n);
  head.writeUInt32LE(samples.length, 40);
  return Buffer.concat([head, samples]);
}

export const TINY_PDF = Buffer.from(
  "%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n",
);
