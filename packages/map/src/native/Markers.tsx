import { toPosition } from "@hgm/shared/geo/measure";
import { Images, ShapeSource, SymbolLayer, type SymbolLayerStyle } from "@rnmapbox/maps";
import type { Feature } from "geojson";
import { type ComponentProps, type ReactElement, useEffect, useState } from "react";
import { useWindowDimensions } from "react-native";
import type { MapLayer, Marker } from "../contract";
import { watch } from "../feed";
import { badgeKey, type LabelLine } from "../marker-look";
import type { MapPalette } from "../palette";
import { arrange, type Scene, type Side } from "../scene";
import type { Stage } from "../stage";
import { badgeImage, labelImage } from "./MarkerImages";

/** Markers this far outside the view are ready when the map is panned. */
const MARGIN_PX = 400;

const SYMBOL_STYLE: SymbolLayerStyle = {
  iconImage: ["get", "image"],
  iconAnchor: ["get", "anchor"],
  iconOffset: ["array", "number", 2, ["get", "offset"]],
  iconRotate: ["get", "rotation"],
  iconAllowOverlap: true,
  iconIgnorePlacement: true,
  symbolZOrder: "source",
};

/** An estimate is enough: it only decides on which side a label goes. */
const widthOf = ({ text, size }: LabelLine): number => text.length * size * 0.58;

/** The label's edge or corner that faces its point. */
function anchorOf([right, down]: Side): string {
  const words = [["bottom", "", "top"][down + 1], ["right", "", "left"][right + 1]];
  return words.filter(Boolean).join("-") || "center";
}

function symbol(marker: Marker, image: string, placing?: object): Feature {
  return {
    type: "Feature",
    geometry: { type: "Point", coordinates: toPosition(marker) },
    properties: { image, anchor: "center", offset: [0, 0], rotation: 0, ...placing },
  };
}

function symbolsOf(
  scene: Scene,
  colours: MapPalette,
): { features: Feature[]; images: ReactElement[] } {
  const features: Feature[] = [];
  const images = new Map<string, ReactElement>();
  for (const { marker } of scene.markers) {
    const { badge, heading } = marker;
    if (!badge) continue;
    for (const asPointer of heading === undefined ? [false] : [true, false]) {
      const name = `${asPointer ? "pointer" : "badge"}|${badgeKey(badge)}`;
      if (!images.has(name)) images.set(name, badgeImage(name, badge, asPointer));
      features.push(symbol(marker, name, asPointer ? { rotation: heading } : undefined));
    }
  }
  for (const label of scene.labels) {
    const name = `label|${label.key}`;
    images.set(name, labelImage(name, label, colours));
    const offset = label.side.map((direction) => direction * label.gap);
    features.push(symbol(label.marker, name, { anchor: anchorOf(label.side), offset }));
  }
  return { features, images: [...images.values()] };
}

interface MarkersProps {
  layers: readonly MapLayer[];
  stage: Stage;
  colours: MapPalette;
}

/** The only part of the tree that renders when a feed of markers changes. */
export function Markers({ layers, stage, colours }: MarkersProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const [scene, setScene] = useState<Scene>({ markers: [], labels: [] });
  useEffect(() => {
    const update = (): void =>
      setScene((previous) =>
        arrange(layers, stage.viewport(), { marginPx: MARGIN_PX, fontScale, widthOf, previous }),
      );
    update();
    return watch([stage.rested, ...layers.map((layer) => layer.content)], update);
  }, [layers, stage, fontScale]);

  const { features, images } = symbolsOf(scene, colours);
  return (
    <>
      <Images>{images as ComponentProps<typeof Images>["children"]}</Images>
      <ShapeSource id="hgm-markers" shape={{ type: "FeatureCollection", features }}>
        <SymbolLayer id="hgm-markers" style={SYMBOL_STYLE} />
      </ShapeSource>
    </>
  );
}
