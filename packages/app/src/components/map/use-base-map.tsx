import type { MapViewProps, Viewport } from "@hgm/map/contract";
import type { Feed } from "@hgm/map/feed";
import { baseCredits } from "@hgm/map/mapbox";
import type { Outline } from "@hgm/shared/schemas/geometry";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useBaseMapChoice } from "../../stores/base-map";
import { LayerChip } from "./LayerChip";
import { MapCredit } from "./MapCredit";

export interface BaseMapOptions {
  mapboxToken: string | null;
  ground: { id?: string; boundary: Outline } | null;
  /** The view at rest. */
  view: Feed<Viewport | null>;
}

export interface BaseMap {
  map: Pick<MapViewProps, "baseStyle" | "rasters" | "loadBaseTile" | "onTileError">;
  /** At the top right. */
  chip: ReactNode;
  /** At the bottom left, beside the scale bar. */
  credit: ReactNode;
}

/** Everything that lies under the ground, with the controls that choose it. */
export function useBaseMap({ mapboxToken }: BaseMapOptions): BaseMap {
  const { t } = useTranslation("map");
  const style = useBaseMapChoice((choice) => choice.style);
  return {
    map: { baseStyle: style },
    chip: <LayerChip hasToken={mapboxToken !== null} />,
    credit: <MapCredit credits={mapboxToken ? baseCredits(style) : [{ text: t("base.none") }]} />,
  };
}
