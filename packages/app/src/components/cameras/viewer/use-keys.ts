import { useEffect } from "react";
import { Platform } from "react-native";

/** Runs an action for each of these keys, in a browser. A focused video keeps its own keys. */
export function useKeys(actions: Record<string, () => unknown>, enabled = true): void {
  useEffect(() => {
    if (Platform.OS !== "web" || !enabled) return;
    function onKey(event: KeyboardEvent): void {
      const isTaken = event.ctrlKey || event.metaKey || event.altKey;
      const action = actions[event.key];
      if (!action || isTaken || (event.target as Element).matches("input, textarea, video")) return;
      event.preventDefault();
      action();
    }
    document.addEventListener("keydown", onKey);
    return () => document.removeEventListener("keydown", onKey);
  }, [actions, enabled]);
}
