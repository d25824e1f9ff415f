import type { BaseStyle } from "@hgm/map/contract";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

/** One of Mapbox's styles, or the national agencies' topographic maps or aerial photos. */
export type MapStyle = BaseStyle | "national" | "aerial";

export interface BaseMapChoice {
  style: MapStyle;
  /** Property borders, over any style. */
  borders: boolean;
}

/** The base map that the user last chose, on every map and after a restart. */
export const useBaseMapChoice = create<BaseMapChoice>()(
  persist((): BaseMapChoice => ({ style: "national", borders: false }), {
    name: "device:base-map",
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
