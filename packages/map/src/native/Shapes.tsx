import { CircleLayer, FillLayer, LineLayer, ShapeSource } from "@rnmapbox/maps";
import {
  type ComponentType,
  type ReactElement,
  useCallback,
  useMemo,
  useSyncExternalStore,
} from "react";
import type { MapLayer, ShapeStyle } from "../contract";
import { valueOf, watch } from "../feed";

interface StyleLayerProps {
  id: string;
  style: object;
  filter?: unknown;
  minZoomLevel?: number;
  maxZoomLevel?: number;
}

const COMPONENTS = { fill: FillLayer, line: LineLayer, circle: CircleLayer };

/** `@rnmapbox/maps` takes paint and layout as one object, with `lineColor` for `line-color`. */
function nativeStyle({ paint, layout }: ShapeStyle): object {
  return Object.fromEntries(
    Object.entries({ ...paint, ...layout }).map(([name, value]) => [
      name.replace(/-(\w)/g, (_, letter: string) => letter.toUpperCase()),
      value,
    ]),
  );
}

export function Shapes({ layer: { id, styles, content } }: { layer: MapLayer }): ReactElement {
  const features = useSyncExternalStore(
    useCallback((listener: () => void) => watch([content], listener), [content]),
    () => valueOf(content).shapes,
  );
  // The same element each time keeps a long boundary from being serialised again.
  return useMemo(
    () => (
      <ShapeSource id={`hgm-${id}`} shape={{ type: "FeatureCollection", features: features ?? [] }}>
        {(styles ?? []).map((style, index) => {
          const Layer = COMPONENTS[style.type] as ComponentType<StyleLayerProps>;
          return (
            <Layer
              key={index}
              id={`hgm-${id}-${index}`}
              style={nativeStyle(style)}
              filter={style.filter}
              minZoomLevel={style.minzoom}
              maxZoomLevel={style.maxzoom}
            />
          );
        })}
      </ShapeSource>
    ),
    [id, styles, features],
  );
}
