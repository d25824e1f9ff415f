import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

interface BackgroundSharing {
  /** Null until the user has been asked. */
  enabled: boolean | null;
  /** They have accepted the battery warning. */
  warned: boolean;
  /** The system refused to start it. */
  failed: boolean;
}

export const UNASKED: BackgroundSharing = { enabled: null, warned: false, failed: false };

export const useBackgroundSharing = create<BackgroundSharing>()(
  persist(() => UNASKED, {
    name: "live:background",
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
