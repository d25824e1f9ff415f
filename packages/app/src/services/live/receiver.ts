import { FOREGROUND_INTERVAL_MS } from "@hgm/shared/rules/fix-age";
import * as Location from "expo-location";

/** Reports the device's position until the returned function is called. */
export function watchReceiver(onLocation: (location: Location.LocationObject) => void): () => void {
  const options = {
    accuracy: Location.Accuracy.Highest,
    timeInterval: FOREGROUND_INTERVAL_MS,
    // With any distance filter, a hunter who sits still would get no fixes and go stale.
    distanceInterval: 0,
  };
  // A watch that fails gives no fixes, which the map tells the user, and is then started anew.
  const watching = Location.watchPositionAsync(options, onLocation).catch(() => undefined);
  return () => void watching.then((subscription) => subscription?.remove());
}
