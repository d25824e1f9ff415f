import type { Feature } from "geojson";
import { stylefunction } from "ol-mapbox-style";
import type OlFeature from "ol/Feature.js";
import GeoJSON from "ol/format/GeoJSON.js";
import VectorLayer from "ol/layer/Vector.js";
import VectorSource from "ol/source/Vector.js";
import type { ShapeStyle } from "../contract";

const format = new GeoJSON({ featureProjection: "EPSG:3857" });

export interface ShapeLayer {
  layer: VectorLayer;
  show(shapes: readonly Feature[] | undefined): void;
}

export function createShapeLayer(styles: readonly ShapeStyle[]): ShapeLayer {
  // With no index to keep up, replacing a few features on every fix costs next to nothing.
  const source = new VectorSource({ useSpatialIndex: false, wrapX: false });
  const layer = new VectorLayer({ source, updateWhileAnimating: true });
  const layers = styles.map((style, index) => ({ ...style, id: String(index), source: "shapes" }));
  stylefunction(layer, { version: 8, sources: { shapes: { type: "geojson" } }, layers }, "shapes");

  let shown: readonly Feature[] | undefined;
  const read = new WeakMap<Feature, OlFeature>();
  function toOl(shape: Feature): OlFeature {
    // Without the id, which OpenLayers would demand to be unique.
    const known = read.get(shape) ?? (format.readFeature({ ...shape, id: undefined }) as OlFeature);
    read.set(shape, known);
    return known;
  }

  return {
    layer,
    show(shapes) {
      if (shapes === shown) return;
      shown = shapes;
      source.clear(true);
      source.addFeatures(shapes?.map(toOl) ?? []);
    },
  };
}
