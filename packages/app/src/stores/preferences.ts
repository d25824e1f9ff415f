import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import type { Language } from "../i18n/languages";

export interface Preferences {
  theme: "system" | "light" | "dark";
  language: "system" | Language;
}

/** Choices that belong to the device, and outlast signing out. */
export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ theme: "system", language: "system" }), {
    name: "device:preferences",
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
