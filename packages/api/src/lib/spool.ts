import { open } from "node:fs/promises";
import type { IncomingMessage } from "node:http";
import type { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import { Refusal } from "./refusal";

const WRITTEN_AT_ONCE_BYTES = 512 * 1024;

export interface SpoolRules {
  /** Sees each chunk first, with the size so far, and may refuse the rest by throwing. */
  check(chunk: Buffer, size: number): unknown;
  /** What to throw when the source breaks off. */
  cutOff(): Refusal;
}

/** Writes a stream to a scratch file, and resolves to its size. */
export async function spool(source: Readable, path: string, rules: SpoolRules): Promise<number> {
  async function* chunks(): AsyncGenerator<Buffer> {
    try {
      // The source stays open when its reader gives up, so that the sender can still be told why.
      yield* source.iterator({ destroyOnReturn: false });
    } catch {
      throw rules.cutOff();
    }
  }
  let size = 0;
  async function* checked(): AsyncGenerator<Buffer> {
    for await (const chunk of chunks()) {
      await rules.check(chunk, (size += chunk.length));
      yield chunk;
    }
  }
  // Opened first: a stream that failed while still opening would leave its file behind.
  const file = await open(path, "w");
  await pipeline(checked, file.createWriteStream({ highWaterMark: WRITTEN_AT_ONCE_BYTES }));
  return size;
}

/** The same for a request's body, which is refused as soon as it is known to be too long. */
export async function spoolBody(
  request: IncomingMessage,
  path: string,
  maxBytes: number,
  tooLarge: (maxBytes: number) => Refusal,
): Promise<number> {
  if (Number(request.headers["content-length"]) > maxBytes) throw tooLarge(maxBytes);
  return spool(request, path, {
    check(_chunk, size) {
      if (size > maxBytes) throw tooLarge(maxBytes);
    },
    cutOff: () => new Refusal(400, "upload_cut_off", "The upload was cut off."),
  });
}
