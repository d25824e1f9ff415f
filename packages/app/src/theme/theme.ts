import { StyleSheet, useColorScheme, useWindowDimensions } from "react-native";
import { usePreferences } from "../stores/preferences";
import { type Colors, darkPalette, lightPalette } from "./colors";
import { width } from "./tokens";

export interface Theme {
  dark: boolean;
  colors: Colors;
}

const LIGHT: Theme = { dark: false, colors: lightPalette };
const DARK: Theme = { dark: true, colors: darkPalette };

export function useTheme(): Theme {
  const system = useColorScheme();
  const chosen = usePreferences((preferences) => preferences.theme);
  return (chosen === "system" ? system : chosen) === "dark" ? DARK : LIGHT;
}

/** Builds a style sheet once for each theme, and returns the hook that picks between them. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (colors: Colors) => Styles,
): () => Styles {
  const light = StyleSheet.create(describe(lightPalette));
  const dark = StyleSheet.create(describe(darkPalette));
  return function useStyles() {
    return useTheme().dark ? dark : light;
  };
}

/** Whether there is room for the side rail and a side panel. */
export function useWide(): boolean {
  return useWindowDimensions().width >= width.wideFrom;
}
