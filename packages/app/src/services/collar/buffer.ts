import type { SentReading } from "@hgm/shared/schemas/trackers";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { useCollar } from "../../stores/collar";

const PREFIX = "device:collar-reading:";
/** More than a day at the fastest interval, and within what Android and browsers let an app store. */
export const MAX_BUFFERED = 20_000;

/** Oldest first: the keys end in ISO times, which sort as text. */
let keys: string[] = [];

function setKeys(next: string[]): void {
  keys = next;
  useCollar.setState({ waiting: keys.length });
}

export async function openBuffer(): Promise<void> {
  setKeys((await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX)).sort());
}

export async function bufferReading(reading: SentReading): Promise<void> {
  if (keys.length >= MAX_BUFFERED) await dropReadings(keys.slice(0, 100));
  await AsyncStorage.setItem(PREFIX + reading.ts, JSON.stringify(reading));
  setKeys([...keys, PREFIX + reading.ts]);
}

/** Newest first, with the keys by which to drop them once they are acknowledged. */
export async function newestReadings(
  count: number,
): Promise<{ keys: string[]; readings: unknown[] }> {
  const newest = keys.slice(-count).reverse();
  const stored = await AsyncStorage.multiGet(newest);
  return {
    keys: newest,
    readings: stored.flatMap(([, text]): unknown[] => (text ? [JSON.parse(text)] : [])),
  };
}

export async function dropReadings(gone: string[] = keys): Promise<void> {
  if (gone.length === 0) return;
  await AsyncStorage.multiRemove(gone);
  const dropped = new Set(gone);
  setKeys(keys.filter((key) => !dropped.has(key)));
}
