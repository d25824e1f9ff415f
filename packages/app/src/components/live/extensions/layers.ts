import { LiveParcel, useLiveParcelLayers } from "../../layers/LiveParcel";
import { MapReadiness } from "../../layers/MapReadiness";
import type { LiveExtension } from "../extension";

export const layersExtension: LiveExtension = {
  Readiness: MapReadiness,
  CardDetail: LiveParcel,
  useLayers: useLiveParcelLayers,
};
