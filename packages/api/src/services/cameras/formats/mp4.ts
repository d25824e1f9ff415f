import { copyFile, type FileHandle, open } from "node:fs/promises";
import { DeliveryRefusal } from "../refusals";
import type { MediaFacts } from "./facts";

/** MP4 and MOV are trees of boxes: a length, a four-letter type, then content or more boxes. */
interface Box {
  type: string;
  /** Where the box starts in the file. */
  at: number;
  headerBytes: number;
  content: Buffer;
}

const MAX_BOXES = 5000;
const MAX_INDEX_BYTES = 8 * 1024 * 1024;
const SECONDS_FROM_1904 = 2_082_844_800;
/** Baseline, Main and High. */
const COMMON_H264_PROFILES = [66, 77, 100];
const TAG_BOXES = ["udta", "meta", "uuid"];
const POSITION_MARKS = ["©xyz", "loci", "ISO6709", "GPS", "Exif"];

function headerOf(bytes: Buffer, left: number) {
  const length = bytes.readUInt32BE(0);
  const headerBytes = length === 1 ? 16 : 8;
  const size = length === 1 ? Number(bytes.readBigUInt64BE(8)) : length || left;
  return { type: bytes.toString("latin1", 4, 8), headerBytes, size };
}

function childrenOf(parent: Box | undefined): Box[] {
  const boxes: Box[] = [];
  for (let at = 0; parent && at + 8 <= parent.content.length && boxes.length < 200;) {
    const rest = parent.content.subarray(at);
    const { type, headerBytes, size } = headerOf(rest, rest.length);
    if (size < headerBytes) break;
    const content = rest.subarray(headerBytes, size);
    boxes.push({ type, headerBytes, content, at: parent.at + parent.headerBytes + at });
    at += size;
  }
  return boxes;
}

function descend(box: Box | undefined, ...path: string[]): Box | undefined {
  return path.reduce((at, type) => childrenOf(at).find((child) => child.type === type), box);
}

/** Reads the index and the tags, and steps over the frames. */
async function topBoxesOf(file: FileHandle): Promise<Box[]> {
  const { size: fileSize } = await file.stat();
  const boxes: Box[] = [];
  let budget = MAX_INDEX_BYTES;
  for (let at = 0, seen = 0; at + 8 <= fileSize; seen++) {
    const { buffer } = await file.read(Buffer.alloc(16), 0, 16, at);
    const { type, headerBytes, size } = headerOf(buffer, fileSize - at);
    // Some cameras pad the file to a whole sector of the card.
    if (!/^[\w ©]{4}$/.test(type)) break;
    if (size < headerBytes || seen >= MAX_BOXES) throw new DeliveryRefusal("damaged");
    if (at + size > fileSize) throw new DeliveryRefusal("cut_off");
    if (type === "moov" || TAG_BOXES.includes(type)) {
      if ((budget -= size) < 0) throw new DeliveryRefusal("damaged");
      const content = Buffer.alloc(size - headerBytes);
      await file.read(content, 0, content.length, at + headerBytes);
      boxes.push({ type, at, headerBytes, content });
    }
    at += size;
  }
  return boxes;
}

function positionBoxesIn(top: Box[]): Box[] {
  const inMovie = childrenOf(top.find((box) => box.type === "moov"));
  const inTracks = inMovie.filter((box) => box.type === "trak").flatMap(childrenOf);
  return [...top, ...inMovie, ...inTracks].filter(
    ({ type, content }) =>
      TAG_BOXES.includes(type) && POSITION_MARKS.some((mark) => content.includes(mark, "latin1")),
  );
}

function h264ProfileIn(format: Buffer): number {
  const at = format.indexOf("avcC");
  return at < 0 ? 0 : (format[at + 5] ?? 0);
}

function timesIn({ content }: Box) {
  const wide = content[0] === 1;
  const number = (at: number) =>
    wide ? Number(content.readBigUInt64BE(at)) : content.readUInt32BE(at);
  const perSecond = content.readUInt32BE(wide ? 20 : 12);
  return {
    createdS: number(4) - SECONDS_FROM_1904,
    durationS: perSecond ? number(wide ? 24 : 16) / perSecond : 0,
  };
}

export async function inspectMp4(path: string, contentType: string): Promise<MediaFacts> {
  const file = await open(path);
  const top = await topBoxesOf(file).finally(() => file.close());
  const movie = top.find((box) => box.type === "moov");
  // Cameras write the index last.
  if (!movie) throw new DeliveryRefusal("cut_off");

  const track = childrenOf(movie).find(
    (box) => descend(box, "mdia", "hdlr")?.content.toString("latin1", 8, 12) === "vide",
  );
  if (!track) throw new DeliveryRefusal("not_media");
  const header = descend(movie, "mvhd");
  const format = descend(track, "mdia", "minf", "stbl", "stsd")?.content;
  if (!header || header.content.length < 32 || !format || format.length < 44) {
    throw new DeliveryRefusal("damaged");
  }

  const { createdS, durationS } = timesIn(header);
  // The standard says UTC, but a trail camera knows no zone and writes what its clock shows.
  const dated = createdS > 0 && createdS < 2 ** 32;
  const time = dated && new Date(createdS * 1000).toISOString().slice(0, 19);
  return {
    kind: "video",
    contentType,
    width: format.readUInt16BE(40),
    height: format.readUInt16BE(42),
    durationS: durationS || null,
    embedded: time ? { time, source: "video" } : undefined,
    mayHoldPosition: positionBoxesIn(top).length > 0,
    playable: COMMON_H264_PROFILES.includes(h264ProfileIn(format)),
  };
}

/** Turns the boxes that hold a position into padding, so that every frame stays where it was. */
export async function writeMp4WithoutPosition(path: string, target: string): Promise<void> {
  await copyFile(path, target);
  const file = await open(target, "r+");
  try {
    for (const { at, headerBytes, content } of positionBoxesIn(await topBoxesOf(file))) {
      await file.write("free", at + 4, "latin1");
      await file.write(Buffer.alloc(content.length), 0, content.length, at + headerBytes);
    }
  } finally {
    await file.close();
  }
}
