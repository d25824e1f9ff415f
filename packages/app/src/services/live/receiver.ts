import { FOREGROUND_INTERVAL_MS } from "@hgm/shared/rules/fix-age";
import * as Location from "expo-location";

/** Reports the device's position until the returned function is called. */
export function watchReceiver(
  onLocation: (location: Location.LocationObject) => void,
  onFailure: () => void = () => {},
): () => void {
  const options = {
    accuracy: Location.Accuracy.Highest,
    timeInterval: FOREGROUND_INTERVAL_MS,
    // With any distance filter, a hunter who sits still would get no fixes and go stale.
    distanceInterval: 0,
  };
  const watching = Location.watchPositionAsync(options, onLocation, onFailure).catch(onFailure);
  return () => void watching.then((subscription) => subscription?.remove());
}
