import { type ReactElement, useContext } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { space, width } from "../../theme/tokens";
import { Banner } from "./Banner";
import { FrameSlotsContext } from "./frame-slots";
import { useTopWindow } from "./open-windows";
import { dismissToast, useToasts } from "./toast";

/**
 * Toasts and alarms. A sheet is a window of its own that would hide them, so the root and each
 * sheet have one of these, and only the topmost draws.
 */
export function TopLayer({ windowId }: { windowId?: string }): ReactElement | null {
  const { top } = useSafeAreaInsets();
  const { overlays } = useContext(FrameSlotsContext);
  const toasts = useToasts((state) => state.shown);
  const topmost = useTopWindow() === windowId;

  if (!topmost) return null;
  return (
    <>
      <View style={[styles.toasts, { top: top + space.xs }]}>
        {toasts.map((one) => (
          <Banner
            key={one.message}
            {...one}
            floating
            testID="toast"
            style={styles.toast}
            onDismiss={() => dismissToast(one)}
          />
        ))}
      </View>
      {overlays}
    </>
  );
}

const styles = StyleSheet.create({
  // Over the header, clear of a map's warnings and controls.
  toasts: {
    position: "absolute",
    left: space.sm,
    right: space.sm,
    alignItems: "center",
    gap: space.sm,
    pointerEvents: "box-none",
  },
  toast: { width: "100%", maxWidth: width.dialog },
});
