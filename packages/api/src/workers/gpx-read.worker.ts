// Reads a GPX file off the main thread: one with years of tracks takes seconds.
import { isUtf8 } from "node:buffer";
import { type HuntingMap, huntingMapOf } from "@hgm/shared/gpx/hunting-map";
import { type GpxFault, readGpx } from "@hgm/shared/gpx/read";
import { decodeBuffer } from "encoding-sniffer";

export default function readUpload(bytes: Uint8Array): HuntingMap | { fault: GpxFault } {
  const text = decodeBuffer(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length), {
    defaultEncoding: "utf-8",
  });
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
  return map;
}
