import type { Tile } from "@hgm/shared/geo/tiles";
import { Directory, File, Paths } from "expo-file-system";
import type { Shelf, TileStore } from "./tile-store-contract";

// Mapbox's offline packs hold only the tilesets of a style, and never a source that was added to
// the view. So the tiles are plain files, which its raster sources read through file:// addresses.
const folder = (...names: string[]) => new Directory(Paths.document, "map-tiles", ...names);
const fileOf = ({ groundId, layer }: Shelf, { z, x, y }: Tile, ending = "tile") =>
  new File(folder(groundId, layer), `${z}-${x}-${y}.${ending}`);

async function removeFolder(directory: Directory) {
  if (directory.exists) directory.delete();
}

export const tileStore: TileStore = {
  supported: true,
  async sizeOf(shelf, tile) {
    const file = fileOf(shelf, tile);
    return file.exists ? file.size : undefined;
  },
  async write(shelf, tile, bytes) {
    // Named only when whole, so that a download which resumes never trusts half a tile.
    const draft = fileOf(shelf, tile, "part");
    draft.create({ intermediates: true, overwrite: true });
    draft.write(new Uint8Array(bytes));
    await draft.move(fileOf(shelf, tile), { overwrite: true });
  },
  sourceOf: ({ groundId, layer }) => ({
    tiles: `${folder(groundId, layer).uri.replace(/\/$/, "")}/{z}-{x}-{y}.tile`,
  }),
  remove: (groundId) => removeFolder(folder(groundId)),
  removeAll: () => removeFolder(folder()),
  freeBytes: async () => Paths.availableDiskSpace,
};
