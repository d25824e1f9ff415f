import { type CompassReading, MAX_TILT_DEG } from "./compass-reading";

/** Reports the magnetic heading where the browser has one, until the returned function is called. */
export function watchCompass(onReading: (reading: CompassReading) => void): () => void {
  const listener = ({ alpha, beta, gamma }: DeviceOrientationEvent): void => {
    if (alpha === null) return;
    const tilted = Math.hypot(beta ?? 0, gamma ?? 0) > MAX_TILT_DEG;
    // `alpha` runs anticlockwise, and belongs to the device however its screen is turned.
    const magneticDeg = 360 - alpha + screen.orientation.angle;
    onReading({ magneticDeg, quality: tilted ? "tilted" : "unrated" });
  };
  window.addEventListener("deviceorientationabsolute", listener);
  return () => window.removeEventListener("deviceorientationabsolute", listener);
}
