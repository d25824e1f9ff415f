import type ImageTile from "ol/ImageTile.js";
import TileLayer from "ol/layer/Tile.js";
import { transformExtent } from "ol/proj.js";
import XYZ from "ol/source/XYZ.js";
import type Tile from "ol/Tile.js";
import TileState from "ol/TileState.js";
import type { RasterLayer, TileLoader } from "../contract";
import { olZoom } from "./create-map";

async function loadWith(loader: TileLoader, tile: Tile, url: string): Promise<void> {
  const [z = 0, x = 0, y = 0] = tile.getTileCoord();
  try {
    const blob = await loader(z, x, y, url);
    if (!blob) return tile.setState(TileState.EMPTY);
    const image = (tile as ImageTile).getImage() as HTMLImageElement;
    image.src = URL.createObjectURL(blob);
    image.onload = image.onerror = () => URL.revokeObjectURL(image.src);
  } catch {
    tile.setState(TileState.ERROR);
  }
}

export function createRasterLayer(raster: RasterLayer, onError: () => void): TileLayer<XYZ> {
  const { tiles, tileSize = 256, minzoom = 0, maxzoom = 20, bounds, loadTile } = raster;
  const source = new XYZ({
    url: tiles,
    tileSize,
    minZoom: minzoom,
    maxZoom: maxzoom,
    wrapX: false,
    ...(loadTile && { tileLoadFunction: (tile, url) => void loadWith(loadTile, tile, url) }),
  });
  source.on("tileloaderror", onError);
  return new TileLayer({
    source,
    opacity: raster.opacity,
    extent: bounds && transformExtent(bounds, "EPSG:4326", "EPSG:3857"),
    // Further out, OpenLayers would fill the view with thousands of tiles of the first level.
    // Its limit is exclusive, and a map often rests exactly half-way between two levels.
    minZoom: minzoom + Math.log2(tileSize / 256) - 0.501,
    maxZoom: raster.hiddenFromZoom === undefined ? undefined : olZoom(raster.hiddenFromZoom),
  });
}
