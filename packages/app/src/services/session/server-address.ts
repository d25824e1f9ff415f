import AsyncStorage from "@react-native-async-storage/async-storage";
import Constants from "expo-constants";
import { Platform } from "react-native";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

/** The web app talks only to the server that it was loaded from. */
export const SERVER_IS_FIXED = Platform.OS === "web";

export const useChosenServer = create<{ address?: string }>()(
  persist(() => ({}), { name: "device:server", storage: createJSONStorage(() => AsyncStorage) }),
);

/** Where a new sign-in goes. Empty on a phone whose build and user have named no server. */
export function chosenServer(): string {
  if (SERVER_IS_FIXED) return window.location.origin;
  const built: unknown = Constants.expoConfig?.extra?.serverUrl;
  return (
    useChosenServer.getState().address ?? (typeof built === "string" ? originOf(built) : "") ?? ""
  );
}

/** The origin of an address as people type or paste it, with HTTPS unless they say otherwise. */
export function originOf(typed: string): string | undefined {
  const address = /^(?:(https?):\/\/)?([\p{L}\d.-]+|\[[\da-f:]+\])(:\d{1,5})?(?:[/?#]\S*)?$/iu;
  const [, scheme = "https", host, port = ""] = address.exec(typed.trim()) ?? [];
  return host && `${scheme}://${host}${port}`.toLowerCase();
}
