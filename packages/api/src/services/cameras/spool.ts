import { open } from "node:fs/promises";
import type { Readable } from "node:stream";
import { DeliveryRefusal } from "./refusals";

/** Leaves the source open when its reader gives up, so that the sender can still be told why. */
async function* chunksOf(source: Readable): AsyncGenerator<Buffer> {
  try {
    yield* source.iterator({ destroyOnReturn: false });
  } catch {
    throw new DeliveryRefusal("cut_off");
  }
}

/** Writes a delivery to a scratch file. `check` sees each chunk first, and may refuse the rest. */
export async function spool(
  source: Readable,
  path: string,
  check: (chunk: Buffer, size: number) => unknown,
): Promise<number> {
  const file = await open(path, "w");
  let size = 0;
  try {
    for await (const chunk of chunksOf(source)) {
      await check(chunk, (size += chunk.length));
      await file.appendFile(chunk);
    }
    return size;
  } finally {
    await file.close();
  }
}
