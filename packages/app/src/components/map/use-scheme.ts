import type { Scheme } from "@hgm/map/contract";
import { useTheme } from "../../theme/theme";

/** The theme as map layers take it. */
export function useScheme(): Scheme {
  return useTheme().dark ? "dark" : "light";
}
