import type { Tile } from "@hgm/shared/geo/tiles";

/** Longer than the server waits for an agency, and far shorter than other files may take. */
export const TILE_TIMEOUT_MS = 30_000;

export function tileParams(
  layerId: string,
  { z, x, y }: Tile,
): Record<"layerId" | keyof Tile, string> {
  return { layerId, z: String(z), x: String(x), y: String(y) };
}
