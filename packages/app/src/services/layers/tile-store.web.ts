import { tileKey, type Tile } from "@hgm/shared/geo/tiles";
import type { Shelf, TileStore } from "./tile-store-contract";

const PREFIX = "ground-tiles-";
const supported = "caches" in globalThis;

const pathOf = ({ layer }: Shelf, tile: Tile) => `/tiles/${layer}/${tileKey(tile)}`;

async function read(shelf: Shelf, tile: Tile): Promise<Blob | undefined> {
  const found = await caches.match(pathOf(shelf, tile), { cacheName: PREFIX + shelf.groundId });
  return found?.blob();
}

let askedToPersist: Promise<boolean> | undefined;

export const tileStore: TileStore = {
  supported,
  sizeOf: async (shelf, tile) => (await read(shelf, tile))?.size,
  async write(shelf, tile, bytes) {
    // Otherwise the browser may clear the download when its disk runs short.
    askedToPersist ??= navigator.storage.persist();
    const cache = await caches.open(PREFIX + shelf.groundId);
    await cache.put(pathOf(shelf, tile), new Response(bytes));
  },
  sourceOf: (shelf) => ({
    tiles: `/tiles/${shelf.layer}/{z}/{x}/{y}`,
    loadTile: (z, x, y) => read(shelf, { z, x, y }),
  }),
  async remove(groundId) {
    await caches.delete(PREFIX + groundId);
  },
  async removeAll() {
    const names = supported ? await caches.keys() : [];
    await Promise.all(
      names.filter((name) => name.startsWith(PREFIX)).map((it) => caches.delete(it)),
    );
  },
  async freeBytes() {
    const { quota = Infinity, usage = 0 } = supported ? await navigator.storage.estimate() : {};
    return quota - usage;
  },
};
