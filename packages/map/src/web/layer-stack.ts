import type BaseLayer from "ol/layer/Base.js";
import type OlMap from "ol/Map.js";
import type { MapLayer, RasterLayer } from "../contract";
import { valueOf } from "../feed";
import { createRasterLayer } from "./raster-layer";
import { createShapeLayer, type ShapeLayer } from "./shape-layer";

interface Entry {
  description: MapLayer | RasterLayer;
  layer: BaseLayer;
  show?: ShapeLayer["show"];
}

export interface LayerStack {
  /** Lowest first. An OpenLayers layer is kept for as long as its description stays the same. */
  set(descriptions: readonly (MapLayer | RasterLayer)[]): void;
  /** Asks again for the tiles of the layers where some have failed. */
  retryTiles(): void;
  /** Reads the layers' shapes again. */
  refresh(): void;
}

export function createLayerStack(map: OlMap, onTileError: (id: string) => void): LayerStack {
  let entries = new Map<string, Entry>();
  const failed = new Set<ReturnType<typeof createRasterLayer>>();

  function create(description: MapLayer | RasterLayer): Entry {
    if ("tiles" in description) {
      const layer = createRasterLayer(description, () => {
        failed.add(layer);
        onTileError(description.id);
      });
      return { description, layer };
    }
    return { description, ...createShapeLayer(description.styles ?? []) };
  }

  function refresh(): void {
    for (const { description, show } of entries.values()) {
      if ("content" in description) show?.(valueOf(description.content).shapes);
    }
  }

  return {
    refresh,
    retryTiles() {
      failed.forEach((layer) => layer.getSource()?.refresh());
      failed.clear();
    },
    set(descriptions) {
      const next = new Map<string, Entry>();
      descriptions.forEach((description, index) => {
        const isRaster = "tiles" in description;
        if (!isRaster && !description.styles) return;
        const key = JSON.stringify(isRaster ? description : [description.id, description.styles]);
        const entry = entries.get(key) ?? create(description);
        if (!entries.has(key)) map.addLayer(entry.layer);
        if (entry.layer.getZIndex() !== index) entry.layer.setZIndex(index);
        next.set(key, { ...entry, description });
      });
      for (const [key, { layer }] of entries) if (!next.has(key)) map.removeLayer(layer)?.dispose();
      entries = next;
      refresh();
    },
  };
}
