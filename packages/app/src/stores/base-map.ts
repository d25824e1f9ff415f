import type { BaseStyle } from "@hgm/map/contract";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

interface BaseMapChoice {
  style: BaseStyle;
}

/** The base map that the user last chose, on every map and after a restart. */
export const useBaseMapChoice = create<BaseMapChoice>()(
  persist((): BaseMapChoice => ({ style: "standard" }), {
    name: "device:base-map",
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
