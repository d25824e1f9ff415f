import type { Scheme } from "@hgm/map/contract";
import { create } from "zustand";
import { useTheme } from "../../theme/theme";

/** Whether the latest map has a real base map under it, and not just the bundled outline. */
export const useHasBaseMap = create<boolean>(() => false);

/** The colours for map layers. Base maps are light in either theme, and need the same lines. */
export function useScheme(): Scheme {
  const hasBaseMap = useHasBaseMap();
  return useTheme().dark && !hasBaseMap ? "dark" : "light";
}
