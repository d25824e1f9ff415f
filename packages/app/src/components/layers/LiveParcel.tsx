import type { MapLayer } from "@hgm/map/contract";
import { AREAS_LAYER } from "@hgm/map/layers/ground";
import type { LatLon } from "@hgm/shared/schemas/common";
import type { ReactElement } from "react";
import { useParcel } from "../../services/layers/use-parcel";
import { useBaseMapChoice } from "../../stores/base-map";
import { useLiveView } from "../../stores/live-view";
import { ParcelFacts } from "./ParcelFacts";

/** The land that was tapped, while borders are shown. Hunters, dogs and stands keep a short card. */
function useTappedLand(): LatLon | null {
  const bordersOn = useBaseMapChoice((choice) => choice.borders);
  const target = useLiveView((view) => view.selected);
  return bordersOn && target && ["spot", AREAS_LAYER].includes(target.layerId)
    ? target.point
    : null;
}

export function useLiveParcelLayers(): MapLayer[] {
  return useParcel(useTappedLand()).layers;
}

export function LiveParcel(): ReactElement | null {
  const land = useTappedLand();
  const lookup = useParcel(land);
  return land && <ParcelFacts {...lookup} />;
}
