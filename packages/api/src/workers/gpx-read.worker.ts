// Reads a GPX file off the main thread: one with years of tracks takes seconds.
import { isUtf8 } from "node:buffer";
import { readFile } from "node:fs/promises";
import {
  type FileArea,
  type FilePin,
  type HuntingMap,
  huntingMapOf,
} from "@hgm/shared/gpx/hunting-map";
import { type GpxFault, readGpx } from "@hgm/shared/gpx/read";
import type { Outline } from "@hgm/shared/schemas/geometry";
import { decodeBuffer } from "encoding-sniffer";
import { pack, type Packed } from "../lib/long-json";
import { excessIn, type Excess } from "../services/gpx/excess";

interface PackedMap extends Omit<HuntingMap, "pins" | "areas" | "boundary"> {
  counts: { pins: number; areas: number };
  pins: Packed<FilePin>;
  areas: Packed<FileArea>;
  boundary: Packed<Outline | null>;
}

export default async function readUpload(
  path: string,
): Promise<PackedMap | { fault: GpxFault } | { excess: Excess }> {
  const bytes = await readFile(path);
  const text = decodeBuffer(bytes, { defaultEncoding: "utf-8" });
  const excess = excessIn(text);
  if (excess) return { excess };
  const file = readGpx(text);
  if ("fault" in file) return file;
  const map = huntingMapOf(file);
  const garbled = [...map.pins, ...map.areas].find(({ name, note }) =>
    `${name}${note}`.includes("\uFFFD"),
  );
  if (garbled && !isUtf8(bytes)) {
    const message = `The text of "${garbled.name}" is not in the encoding that the file declares. Save the file as UTF-8`;
    return { fault: { code: "gpx_encoding", message } };
  }
  return {
    ...map,
    counts: { pins: map.pins.length, areas: map.areas.length },
    pins: await pack(map.pins),
    areas: await pack(map.areas),
    boundary: await pack([map.boundary]),
  };
}
