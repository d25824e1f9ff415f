import { Appearance, Platform, StyleSheet, useWindowDimensions } from "react-native";
import { create } from "zustand";
import { usePreferences } from "../stores/preferences";
import { type Colors, darkPalette, lightPalette } from "./colors";
import { width } from "./tokens";

export interface Theme {
  dark: boolean;
  colors: Colors;
}

const LIGHT: Theme = { dark: false, colors: lightPalette };
const DARK: Theme = { dark: true, colors: darkPalette };

/**
 * One listener for the whole app. The web's `useColorScheme` misses a change that comes between
 * a component's first render and its effects.
 */
const useSystemScheme = create(() => ({ scheme: Appearance.getColorScheme() }));
if (Platform.OS === "web") {
  // A query of our own: the one behind `Appearance` is shared, and reading it can swallow a change.
  window
    .matchMedia("(prefers-color-scheme: dark)")
    .addEventListener("change", ({ matches }) =>
      useSystemScheme.setState({ scheme: matches ? "dark" : "light" }),
    );
} else {
  Appearance.addChangeListener(({ colorScheme }) =>
    useSystemScheme.setState({ scheme: colorScheme }),
  );
}

export function useTheme(): Theme {
  const system = useSystemScheme((state) => state.scheme);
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
