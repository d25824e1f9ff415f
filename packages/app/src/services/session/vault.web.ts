const nameOf = (key: string): string => `device:vault:${key}`;

/** A browser has no keychain, so secrets stay in the origin's own storage. */
export const vault = {
  read: async (key: string): Promise<string | null> => localStorage.getItem(nameOf(key)),
  write: async (key: string, value: string): Promise<void> =>
    localStorage.setItem(nameOf(key), value),
  erase: async (key: string): Promise<void> => localStorage.removeItem(nameOf(key)),
  watch: (key: string, onChange: () => void): void =>
    window.addEventListener("storage", (event) => event.key === nameOf(key) && onChange()),
};
