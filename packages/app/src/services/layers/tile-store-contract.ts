import type { Tile } from "@hgm/shared/geo/tiles";
import type { RasterLayer } from "@hgm/map/contract";

/** One layer of one ground's download. */
export interface Shelf {
  groundId: string;
  layer: string;
}

/** Where downloaded tiles stay until the user deletes them. */
export interface TileStore {
  /** False in a browser on plain HTTP, which is given no storage for files. */
  supported: boolean;
  /** The size of a tile that is stored already. */
  sizeOf(shelf: Shelf, tile: Tile): Promise<number | undefined>;
  write(shelf: Shelf, tile: Tile, bytes: ArrayBuffer): Promise<void>;
  /** How the map reads a shelf. */
  sourceOf(shelf: Shelf): Pick<RasterLayer, "tiles" | "loadTile">;
  remove(groundId: string): Promise<void>;
  removeAll(): Promise<void>;
  freeBytes(): Promise<number>;
}
