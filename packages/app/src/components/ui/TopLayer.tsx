import { type ReactElement, useContext } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FrameSlotsContext } from "./frame-slots";
import { useTopWindow } from "./open-windows";
import { CurrentToast, toastStyles, useToastPlace } from "./Toasts";

/**
 * Alarms, and toasts that no screen can show. A sheet is a window of its own that would hide
 * them, so the root and each sheet have one of these, and only the topmost draws.
 */
export function TopLayer({ windowId }: { windowId?: string }): ReactElement | null {
  const { top } = useSafeAreaInsets();
  const { overlays } = useContext(FrameSlotsContext);
  const screenShowsToasts = useToastPlace(({ id }) => id !== undefined) && !windowId;
  const topmost = useTopWindow() === windowId;

  if (!topmost) return null;
  return (
    <>
      {!screenShowsToasts && <CurrentToast style={[toastStyles.floating, { marginTop: top }]} />}
      {overlays}
    </>
  );
}
