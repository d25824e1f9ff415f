import { FOREGROUND_INTERVAL_MS } from "@hgm/shared/rules/fix-age";
import * as Location from "expo-location";

// expo-location hands these on to the browser. Left alone, it accepts a cached position of any age.
const UNCACHED = { accuracy: Location.Accuracy.Highest, maximumAge: 0, timeout: 20_000 };

/** An uncached answer is the position now, although browsers date it by when it last changed. */
export async function locateNow(): Promise<Location.LocationObject | null> {
  const askedAt = Date.now();
  const location = await Location.getCurrentPositionAsync(UNCACHED).catch(() => null);
  return location && { ...location, timestamp: askedAt };
}

/** A browser's own watch is silent while the device lies still, so this asks anew each time. */
export function watchReceiver(
  onLocation: (location: Location.LocationObject) => void,
  onFailure: () => void = () => {},
): () => void {
  let stopped = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function ask(): Promise<void> {
    const dueAt = Date.now() + FOREGROUND_INTERVAL_MS;
    const location = await locateNow();
    if (stopped) return;
    timer = setTimeout(ask, Math.min(FOREGROUND_INTERVAL_MS, dueAt - Date.now()));
    if (location) onLocation(location);
    else onFailure();
  }

  void ask();
  return () => {
    stopped = true;
    clearTimeout(timer);
  };
}
