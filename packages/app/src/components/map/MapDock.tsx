import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { space, width } from "../../theme/tokens";

interface MapDockProps {
  /** A floating card. With large text it can be taller than its room, and then it scrolls. */
  card: ReactNode;
  /** Below the card, and always in sight. */
  children?: ReactNode;
  /** The share of the map's height that the dock may take. */
  maxHeight?: `${number}%`;
  /** Tells how much of the map is covered. */
  onHeight?: (height: number) => void;
}

/** The foot of a map. */
export function MapDock(props: MapDockProps): ReactElement {
  const { card, children, maxHeight = "75%", onHeight } = props;
  return (
    <View style={styles.foot}>
      <View
        style={[styles.dock, { maxHeight }]}
        onLayout={(event) => onHeight?.(Math.round(event.nativeEvent.layout.height))}
      >
        {card ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            style={styles.scroll}
            contentContainerStyle={styles.shadowRoom}
          >
            {card}
          </ScrollView>
        ) : null}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  foot: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "flex-end",
    pointerEvents: "box-none",
  },
  dock: { width: "100%", maxWidth: width.dialog, pointerEvents: "box-none" },
  scroll: { flexGrow: 0 },
  shadowRoom: { paddingHorizontal: space.md, paddingVertical: space.sm },
});
