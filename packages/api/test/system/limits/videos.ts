/** The heads of videos, which are all that one is judged by on arrival. */

export function aviOf({ seconds = 2, width = 320, height = 240 }) {
  const head = Buffer.alloc(128);
  head.write("RIFF____AVI LIST____hdrlavih");
  const fields = { 4: head.length - 8, 28: 56, 32: 1e6, 48: seconds, 64: width, 68: height };
  for (const [at, value] of Object.entries(fields)) head.writeUInt32LE(value, Number(at));
  return head;
}

export function boxOf(type: string, ...content: Buffer[]) {
  const box = Buffer.concat([Buffer.from(`____${type}`), ...content]);
  box.writeUInt32BE(box.length);
  return box;
}

const within = (types: string[], content: Buffer) =>
  types.reduceRight((inner, type) => boxOf(type, inner), content);
/** Its width and height are both 257. */
const FORMAT = within(["minf", "stbl", "stsd"], Buffer.alloc(44, 1));
const HANDLER = boxOf("hdlr", Buffer.from("________vide"));

export const FILE_TYPE = boxOf("ftyp", Buffer.from("isom____isom"));
export const MOVIE = boxOf(
  "moov",
  boxOf("mvhd", Buffer.alloc(32)),
  boxOf("trak", boxOf("mdia", HANDLER, FORMAT)),
);
