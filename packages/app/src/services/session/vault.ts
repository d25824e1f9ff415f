import * as SecureStore from "expo-secure-store";

/** Readable while the phone is locked in a pocket, and left out of backups. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Secrets, in the keychain or keystore. A key holds letters, digits, `.`, `-` and `_`. */
export const vault = {
  read: (key: string): Promise<string | null> => SecureStore.getItemAsync(key, OPTIONS),
  write: (key: string, value: string): Promise<void> =>
    SecureStore.setItemAsync(key, value, OPTIONS),
  erase: (key: string): Promise<void> => SecureStore.deleteItemAsync(key, OPTIONS),
  /** Hears of changes made by another window. A phone has only one. */
  watch: (_key: string, _onChange: () => void): void => {},
};
