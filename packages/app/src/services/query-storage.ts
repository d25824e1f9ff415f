import AsyncStorage from "@react-native-async-storage/async-storage";

export const CACHE_PREFIX = "cache";

/**
 * Browsers and Android allow about 5 MB in all, and unsent messages need their share of it.
 * Android cannot read back one value over 2 MB. Both limits are in characters.
 */
const BUDGET = 3_000_000;
const LARGEST = 1_800_000;

/** The size of each cached reply, the longest unchanged first. */
let sizes: Promise<Map<string, number>> | undefined;

async function measure(): Promise<Map<string, number>> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) =>
    key.startsWith(`${CACHE_PREFIX}-`),
  );
  const entries = await AsyncStorage.multiGet(keys);
  return new Map(entries.map(([key, value]) => [key, value?.length ?? 0]));
}

async function removeItem(key: string): Promise<void> {
  (await sizes)?.delete(key);
  await AsyncStorage.removeItem(key);
}

async function setItem(key: string, value: string): Promise<void> {
  if (value.length > LARGEST) return removeItem(key);
  const known = await (sizes ??= measure());
  known.delete(key);
  let total = [...known.values()].reduce((sum, size) => sum + size, value.length);
  for (const [oldest, size] of known) {
    if (total <= BUDGET) break;
    total -= size;
    await removeItem(oldest);
  }
  known.set(key, value.length);
  await AsyncStorage.setItem(key, value);
}

/** Where replies are kept for offline use, within a budget. */
export const queryStorage = {
  getItem: (key: string): Promise<string | null> => AsyncStorage.getItem(key),
  setItem,
  removeItem,
};
