import { FOREGROUND_INTERVAL_MS } from "@hgm/shared/rules/fix-age";
import * as Location from "expo-location";

// expo-location hands these on to the browser. Left alone, it accepts a cached position of any age.
const UNCACHED = { accuracy: Location.Accuracy.Highest, maximumAge: 0, timeout: 20_000 };

/**
 * A browser's watch is silent while the device lies still, so this asks anew each time. The
 * answer is the position now, although browsers date it by when it last changed.
 */
export function watchReceiver(
  onLocation: (location: Location.LocationObject) => void,
  onFailure: () => void,
): () => void {
  let stopped = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function ask(): Promise<void> {
    const askedAt = Date.now();
    const location = await Location.getCurrentPositionAsync(UNCACHED).catch(() => null);
    if (stopped) return;
    timer = setTimeout(ask, Math.max(0, askedAt + FOREGROUND_INTERVAL_MS - Date.now()));
    if (location) onLocation({ ...location, timestamp: askedAt });
    else onFailure();
  }

  void ask();
  return () => {
    stopped = true;
    clearTimeout(timer);
  };
}
