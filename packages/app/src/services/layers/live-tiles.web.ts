import type { TileLoader } from "@hgm/map/contract";
import { CallFailure } from "@hgm/shared/api/client";
import { getTile } from "@hgm/shared/api/layers";
import { tileBox, tileKey } from "@hgm/shared/geo/tiles";
import { countriesIn, termsAllow } from "@hgm/shared/rules/layers";
import type { Coverage, NationalLayer } from "@hgm/shared/schemas/layers";
import type { HeldSession } from "../../stores/session";
import { api } from "../api";
import { tileParams, TILE_TIMEOUT_MS } from "./tile-call";
import { throughViewedTiles, type FetchedTile } from "./viewed-tiles.web";

export { forgetViewedTiles } from "./viewed-tiles.web";

/** Mapbox's terms let a device keep what it has fetched for 30 days. */
const MAPBOX_KEPT_MS = 30 * 86_400_000;

const lifetimeIn = (cacheControl?: string | null) =>
  Number(/max-age=(\d+)/.exec(cacheControl ?? "")?.[1] ?? 0) * 1000;

export function nationalLoader(layer: NationalLayer, coverage: Coverage): TileLoader | undefined {
  return async (z, x, y) => {
    const tile = { z, x, y };
    if (!countriesIn(coverage, tileBox(tile)).includes(layer.country)) return undefined;

    async function fetchTile(): Promise<FetchedTile> {
      let freshMs = 0;
      const bytes = await api.call(
        getTile,
        { params: tileParams(layer.id, tile) },
        {
          timeout: TILE_TIMEOUT_MS,
          onHeaders: (headers) => (freshMs = lifetimeIn(headers["cache-control"])),
        },
      );
      return {
        blob: new Blob([bytes]),
        freshMs,
        keptMs: termsAllow(layer, "cache", z) ? Infinity : freshMs,
      };
    }
    return throughViewedTiles(`/tiles/${layer.id}/${tileKey(tile)}`, fetchTile).catch(
      (error: unknown) => {
        if (error instanceof CallFailure && error.status === 404) return undefined;
        throw error;
      },
    );
  };
}

/** A plain request, past the app's client, so that our own token cannot go with it. */
export const mapboxLoader: TileLoader | undefined = (_z, _x, _y, url) =>
  throughViewedTiles(new URL(url).pathname, async () => {
    const reply = await fetch(url, { signal: AbortSignal.timeout(TILE_TIMEOUT_MS) });
    if (!reply.ok) throw new Error(`Mapbox answered ${reply.status}`);
    const freshMs = lifetimeIn(reply.headers.get("cache-control"));
    return { blob: await reply.blob(), freshMs, keptMs: MAPBOX_KEPT_MS };
  });

/** In a browser the loaders above sign their own requests. */
export function signTileRequests(_session: Pick<HeldSession, "server" | "accessToken">): void {}
