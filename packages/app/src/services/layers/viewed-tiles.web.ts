const CACHE = "viewed-tiles";
/** About 100 MB. The tiles that were fetched longest ago go first. */
const MOST_TILES = 2500;
const TRIM_EVERY = 100;
/** How long a fresh tile is waited for when an older one is at hand. */
const PATIENCE_MS = 1500;

export interface FetchedTile {
  blob: Blob;
  /** How long it is used without asking again. */
  freshMs: number;
  /** How long its terms let it be used when asking fails. */
  keptMs: number;
}

/** A browser on plain HTTP, or in some private modes, has no cache; the map works without. */
const openCache = async () => globalThis.caches?.open(CACHE).catch(() => undefined);

let written = 0;

async function keep(cache: Cache, path: string, { blob, freshMs, keptMs }: FetchedTile) {
  const until = (milliseconds: number) => String(Date.now() + milliseconds);
  const headers = { "fresh-until": until(Math.min(freshMs, keptMs)), "kept-until": until(keptMs) };
  await cache.put(path, new Response(blob, { headers }));
  if (written++ % TRIM_EVERY > 0) return;
  const oldest = (await cache.keys()).slice(0, -MOST_TILES);
  await Promise.all(oldest.map((request) => cache.delete(request)));
}

/** Keeps the last viewed tiles, so that they show again without a connection. */
export async function throughViewedTiles(
  path: string,
  fetchTile: () => Promise<FetchedTile>,
): Promise<Blob> {
  const cache = await openCache();
  const kept = await cache?.match(path);
  const isBefore = (header: string) => Date.now() < Number(kept?.headers.get(header));
  if (kept && isBefore("fresh-until")) return kept.blob();
  if (kept && !isBefore("kept-until")) await cache?.delete(path);

  const fresh = fetchTile().then((tile) => {
    // A full disk costs only the keeping.
    if (cache && tile.keptMs > 0) keep(cache, path, tile).catch(() => {});
    return tile.blob;
  });
  if (!kept || !isBefore("kept-until")) return fresh;
  const late = new Promise<undefined>((resolve) => setTimeout(resolve, PATIENCE_MS));
  return (await Promise.race([fresh.catch(() => undefined), late])) ?? kept.blob();
}

export async function forgetViewedTiles(): Promise<void> {
  await globalThis.caches?.delete(CACHE);
}
