import { createHash } from "node:crypto";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { boxesMeet, tileBox, type Tile } from "@hgm/shared/geo/tiles";
import { termsAllow } from "@hgm/shared/rules/layers";
import { perServer, type Context } from "../../context";
import { AgencyFault } from "../../gateways/agencies/fault";
import { singleFlight } from "../../gateways/agencies/single-flight";
import { openTileCache, type CachedTile } from "../../gateways/tile-cache";
import { notFound, Refusal } from "../../lib/refusal";
import { gatewayOf, layerSettings, notSetUp, refuseFault } from "./layers";
import type { Layer } from "./setup";
import { fetchTile } from "./tile-sources";

/** How long a hunter waits for a fresh tile when an older one is at hand. */
const PATIENCE_MS = 1500;
/** One user's share of the queue to the agencies. Cached tiles do not count. */
export const MAX_WAITING_PER_USER = 200;

/** It changes with the layer's address, so that another service's tiles are never served. */
function cachePrefix({ id, source }: Layer): string {
  const origin = source.from === "file" ? source.path : source.service.url;
  return `${id}-${createHash("sha256").update(origin).digest("hex").slice(0, 8)}`;
}

const stateOf = perServer((ctx) => ({
  cache: openTileCache(
    join(ctx.settings.DATA_DIR, "tile-cache"),
    layerSettings(ctx).cacheBytes,
    (error) =>
      // Only the code: the message names a file, and a tile's name is a place.
      ctx.log.warn(
        { code: (error as NodeJS.ErrnoException).code },
        "The tile cache cannot be written",
      ),
  ),
  prefixes: new Map(gatewayOf(ctx).layers.map((layer) => [layer, cachePrefix(layer)])),
  once: singleFlight<CachedTile>(),
  waiting: new Map<string, number>(),
}));

async function asWaiting<Result>(ctx: Context, userId: string, task: () => Promise<Result>) {
  const { waiting } = stateOf(ctx);
  const count = waiting.get(userId) ?? 0;
  if (count >= MAX_WAITING_PER_USER) {
    throw new Refusal(
      429,
      "rate_limited",
      `At most ${MAX_WAITING_PER_USER} tiles can be awaited at once.`,
    );
  }
  waiting.set(userId, count + 1);
  try {
    return await task();
  } finally {
    const left = waiting.get(userId)! - 1;
    if (left > 0) waiting.set(userId, left);
    else waiting.delete(userId);
  }
}

/** A tile from the cache or else its agency. Throws an `AgencyFault`. */
export async function obtainTile(
  ctx: Context,
  userId: string,
  layer: Layer,
  tile: Tile,
): Promise<CachedTile> {
  const { cache, prefixes, once } = stateOf(ctx);
  const name = `${prefixes.get(layer)}-${tile.z}-${tile.x}-${tile.y}`;
  const isFresh = ({ expiresAt }: CachedTile) => expiresAt > ctx.clock.now();
  const cached = await cache.get(name);
  if (cached && isFresh(cached)) return cached;

  const mayOutlive = termsAllow(layer, "cache", tile.z);
  async function refresh() {
    // Another caller's fetch may have ended while this one was reading the disk.
    const latest = await cache.get(name);
    if (latest && isFresh(latest)) return latest;
    if (latest && !mayOutlive) cache.drop(name);
    const { bytes, lifetimeMs } = await fetchTile(gatewayOf(ctx), layer, tile);
    const fetched = { bytes, expiresAt: ctx.clock.now() + lifetimeMs };
    if (mayOutlive || lifetimeMs > 0) await cache.put(name, fetched);
    return fetched;
  }
  const fresh = asWaiting(ctx, userId, () => once(name, refresh));
  if (!cached || !mayOutlive) return fresh;
  return Promise.race([fresh.catch(() => cached), sleep(PATIENCE_MS, cached, { ref: false })]);
}

function layerFor(ctx: Context, id: string, tile: Tile): Layer {
  const layer = gatewayOf(ctx).layers.find((each) => each.id === id);
  if (!layer) throw notFound("layer");
  if (!layer.available) throw notSetUp(id);
  if (tile.z < layer.minZoom || tile.z > layer.maxZoom) {
    const message = `${id} has zooms ${layer.minZoom} to ${layer.maxZoom}.`;
    throw new Refusal(404, "outside_zooms", message);
  }
  if (!boxesMeet(layer.bounds, tileBox(tile))) {
    throw new Refusal(404, "not_mapped", `That tile is outside the country of ${id}.`);
  }
  return layer;
}

export async function tileFor(
  ctx: Context,
  userId: string,
  wanted: { layerId: string; tile: Tile; purpose: "view" | "download" },
): Promise<CachedTile> {
  const { layerId, tile, purpose } = wanted;
  const layer = layerFor(ctx, layerId, tile);
  if (purpose === "download" && !termsAllow(layer, "download", tile.z)) {
    const message = `The terms of ${layerId} do not allow downloading it at zoom ${tile.z}.`;
    throw new Refusal(403, "terms_forbid", message);
  }
  return obtainTile(ctx, userId, layer, tile).catch((error) => refuseFault(layerId, error));
}

/** A phone's map does not say why a tile failed, so the app asks this for the one in the middle. */
export async function layerIsUp(
  ctx: Context,
  userId: string,
  layerId: string,
  tile: Tile,
): Promise<boolean> {
  const layer = layerFor(ctx, layerId, tile);
  const delivered = await obtainTile(ctx, userId, layer, tile).then(
    () => true,
    (error: unknown) => {
      if (error instanceof AgencyFault) return error.reason === "absent";
      throw error;
    },
  );
  const { source } = layer;
  return delivered && (source.from === "file" || !gatewayOf(ctx).agencies.failing(source.service));
}
