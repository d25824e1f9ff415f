import { type ReactElement, useContext, useEffect, useId } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { create } from "zustand";
import { space, width } from "../../theme/tokens";
import { Banner } from "./Banner";
import { FrameSlotsContext } from "./frame-slots";
import { dismissToast, useToasts } from "./toast";

const useLayers = create<{ ids: string[] }>(() => ({ ids: [] }));

/**
 * Toasts and alarms. A sheet is a window of its own that would hide them, so the root and each
 * sheet have one of these, and only the topmost draws.
 */
export function TopLayer({ root }: { root?: boolean }): ReactElement | null {
  const id = useId();
  const { top } = useSafeAreaInsets();
  const { overlays } = useContext(FrameSlotsContext);
  const toasts = useToasts((state) => state.shown);
  const topmost = useLayers(({ ids }) => (root ? ids.length === 0 : ids[ids.length - 1] === id));

  useEffect(() => {
    if (root) return;
    useLayers.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useLayers.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id, root]);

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
