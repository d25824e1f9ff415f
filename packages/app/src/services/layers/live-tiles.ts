import type { TileLoader } from "@hgm/map/contract";
import type { Coverage, NationalLayer } from "@hgm/shared/schemas/layers";
import Mapbox from "@rnmapbox/maps";
import type { HeldSession } from "../../stores/session";

// On a phone, Mapbox's SDK fetches the tiles, and keeps the last viewed in its own store.

export function nationalLoader(_layer: NationalLayer, _coverage: Coverage): TileLoader | undefined {
  return undefined;
}

export const mapboxLoader: TileLoader | undefined = undefined;

/**
 * Has the SDK send our token with our own server's tiles and nothing else: without a pattern it
 * would go to Mapbox too. Android matches the whole address and iOS any part, hence both anchors.
 */
export function signTileRequests({
  server,
  accessToken,
}: Pick<HeldSession, "server" | "accessToken">): void {
  const urlRegexp = `^${server.replace(/[^\w]/g, "\\$&")}/tiles/.*$`;
  Mapbox.addCustomHeader("Authorization", `Bearer ${accessToken}`, { urlRegexp });
}

export async function forgetViewedTiles(): Promise<void> {
  Mapbox.removeCustomHeader("Authorization");
  await Mapbox.clearData();
}
