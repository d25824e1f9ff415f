import * as Location from "expo-location";
import { Accelerometer } from "expo-sensors";
import { type CompassQuality, type CompassReading, MAX_TILT_DEG } from "./compass-reading";

/** By expo-location's level of calibration, from 0 to 3. */
const QUALITIES: CompassQuality[] = ["poor", "poor", "fair", "good"];
const TILT_INTERVAL_MS = 250;

/**
 * Reports the magnetic heading until the returned function is called. expo-location's true heading
 * is not used: on Android it is negative both when unknown and just west of north.
 */
export function watchCompass(onReading: (reading: CompassReading) => void): () => void {
  let heading: Location.LocationHeadingObject | undefined;
  let tilted = false;
  const report = (): void => {
    if (!heading) return;
    const quality = tilted ? "tilted" : (QUALITIES[heading.accuracy] ?? "poor");
    onReading({ magneticDeg: heading.magHeading, quality });
  };

  Accelerometer.setUpdateInterval(TILT_INTERVAL_MS);
  const gravity = Accelerometer.addListener(({ x, y, z }) => {
    const wasTilted = tilted;
    tilted = (Math.atan2(Math.hypot(x, y), Math.abs(z)) * 180) / Math.PI > MAX_TILT_DEG;
    if (tilted !== wasTilted) report();
  });
  // Without a compass no reading comes, and the bearing is set on the map.
  const watching = Location.watchHeadingAsync((next) => {
    heading = next;
    report();
  }).catch(() => undefined);

  return () => {
    gravity.remove();
    void watching.then((subscription) => subscription?.remove());
  };
}
