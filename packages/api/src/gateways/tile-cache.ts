import { randomUUID } from "node:crypto";
import { mkdir, opendir, readFile, rename, rm, stat, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { LRUCache } from "lru-cache";
import { paced, sortPaced } from "../lib/paced";

const MEMORY_BYTES = 32 * 1024 * 1024;
/** A file takes whole blocks, and a clear tile is far smaller than one. */
const BLOCK_BYTES = 4096;
/** Each file starts with its expiry, as a double. */
const HEADER_BYTES = 8;

export interface CachedTile {
  bytes: Buffer;
  expiresAt: number;
}

export interface TileCache {
  /** Expired tiles are returned too. `name` must be fit for a file. */
  get(name: string): Promise<CachedTile | undefined>;
  put(name: string, tile: CachedTile): Promise<void>;
  drop(name: string): void;
}

const onDisk = (bytes: number) => Math.max(1, Math.ceil(bytes / BLOCK_BYTES)) * BLOCK_BYTES;

/** A folder of tiles within `maxBytes`, from which the least recently used go first. */
export function openTileCache(
  folder: string,
  maxBytes: number,
  onError: (error: unknown) => void,
): TileCache {
  const remove = (name: string) => rm(join(folder, name), { force: true }).catch(onError);
  const hot = new LRUCache<string, CachedTile>({
    maxSize: Math.min(MEMORY_BYTES, maxBytes),
    sizeCalculation: ({ bytes }) => onDisk(bytes.length),
  });
  const files = new LRUCache<string, number>({
    maxSize: maxBytes,
    sizeCalculation: onDisk,
    noDisposeOnSet: true,
    dispose: (_size, name) => void remove(name),
  });

  /** What this run writes while stock is taken. Counted again, it would push other tiles out. */
  let ownNames: Set<string> | undefined = new Set();

  /** Takes stock of an earlier run's files in the background; they can be read meanwhile. */
  async function takeStock() {
    await mkdir(folder, { recursive: true });
    const found = [];
    for await (const { name } of await opendir(folder)) {
      const file = await stat(join(folder, name)).catch(() => undefined);
      if (file) found.push({ name, size: file.size, writtenAt: file.mtimeMs });
    }
    const oldestFirst = await sortPaced(found, (a, b) => a.writtenAt - b.writtenAt);
    for await (const { name, size } of paced(oldestFirst)) {
      if (!ownNames?.has(name)) files.set(name, size);
    }
  }
  void takeStock()
    .catch(onError)
    .finally(() => (ownNames = undefined));

  return {
    async get(name) {
      files.get(name);
      const inMemory = hot.get(name);
      if (inMemory) return inMemory;
      const file = await readFile(join(folder, name)).catch(() => undefined);
      // A power cut can leave a renamed file empty.
      if (!file || file.length <= HEADER_BYTES) return undefined;
      const tile = { expiresAt: file.readDoubleBE(), bytes: file.subarray(HEADER_BYTES) };
      hot.set(name, tile);
      return tile;
    },

    async put(name, tile) {
      hot.set(name, tile);
      const size = HEADER_BYTES + tile.bytes.length;
      if (onDisk(size) > maxBytes) return;
      const header = Buffer.alloc(HEADER_BYTES);
      header.writeDoubleBE(tile.expiresAt);
      const draft = `${randomUUID()}.part`;
      ownNames?.add(draft).add(name);
      try {
        await mkdir(folder, { recursive: true });
        await writeFile(join(folder, draft), [header, tile.bytes]);
        await rename(join(folder, draft), join(folder, name));
        files.set(name, size);
      } catch (error) {
        // A full disk must not take the map away.
        onError(error);
        await remove(draft);
      }
    },

    drop(name) {
      hot.delete(name);
      files.delete(name);
    },
  };
}
