import AsyncStorage from "@react-native-async-storage/async-storage";

const STORAGE_KEY = "device:clock-offset";

let offset = 0;
let measured = false;

/** The server's time in epoch milliseconds. A phone's own clock may be minutes off. */
export function serverNow(): number {
  return Date.now() + offset;
}

/** A time from the device's clock, on the server's. */
export function toServerTime(deviceTime: number): number {
  return deviceTime + offset;
}

/**
 * The server read its clock between `sentAt` and `receivedAt`, which bounds the offset. It moves
 * only as far as needed to fit, so a slow reply cannot spoil what a quick one showed.
 */
export function noteServerTime(serverTime: number, sentAt: number, receivedAt: number): void {
  const fitted = Math.min(Math.max(offset, serverTime - receivedAt), serverTime - sentAt);
  if (measured && fitted === offset) return;
  measured = true;
  offset = fitted;
  // Losing the stored offset costs only a new measurement.
  AsyncStorage.setItem(STORAGE_KEY, String(offset)).catch(() => {});
}

export async function restoreClock(): Promise<void> {
  const stored = Number(await AsyncStorage.getItem(STORAGE_KEY));
  if (!measured && stored) offset = stored;
}
