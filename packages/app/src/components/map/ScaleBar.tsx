import type { Viewport } from "@hgm/map/contract";
import type { Feed } from "@hgm/map/feed";
import { type ReactElement, useSyncExternalStore } from "react";
import { View } from "react-native";
import { makeStyles } from "../../theme/theme";
import { Text } from "../ui/Text";

const LONGEST_PX = 120;

/** The longest of 1, 2 or 5 times a power of ten that is no more than this. */
function roundLength(metres: number): number {
  const power = 10 ** Math.floor(Math.log10(metres));
  return power * ([5, 2].find((step) => step * power <= metres) ?? 1);
}

export function ScaleBar({ view }: { view: Feed<Viewport | null> }): ReactElement | null {
  const styles = useStyles();
  const metresPerPixel = useSyncExternalStore(view.subscribe, view.get)?.metresPerPixel;
  if (!metresPerPixel) return null;
  const metres = roundLength(LONGEST_PX * metresPerPixel);
  return (
    <View testID="map-scale" style={[styles.bar, { width: metres / metresPerPixel }]}>
      <Text
        variant="caption"
        center
        numberOfLines={1}
        allowFontScaling={false}
        style={styles.length}
      >
        {metres < 1000 ? `${metres} m` : `${metres / 1000} km`}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: {
    pointerEvents: "none",
    borderWidth: 1.5,
    borderTopWidth: 0,
    borderColor: colors.secondary,
    backgroundColor: colors.surface,
  },
  length: { fontSize: 11, marginHorizontal: -8 },
}));
