/** What a phone keeps across restarts of the app: AsyncStorage's entries and the queued files. */
export function createDevice() {
  const entries = new Map<string, string>();
  const kept = new Map<string, Uint8Array>();
  return {
    entries,
    kept,
    storage: {
      getAllKeys: async () => [...entries.keys()].reverse(),
      multiGet: async (keys: readonly string[]) =>
        keys.map((key) => [key, entries.get(key) ?? null] as const),
      setItem: async (key: string, value: string) => void entries.set(key, value),
      removeItem: async (key: string) => void entries.delete(key),
    },
    files: {
      read: async (ref: string) => kept.get(ref) ?? null,
      remove: async (ref: string) => void kept.delete(ref),
    },
  };
}
