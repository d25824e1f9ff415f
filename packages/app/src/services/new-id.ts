import { getRandomValues } from "expo-crypto";

/** A version 4 UUID. Browsers withhold `crypto.randomUUID` from a server on plain HTTP. */
export function newId(): string {
  const nibbles = getRandomValues(new Uint8Array(36));
  return "xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx".replace(/[xy]/g, (slot, at: number) => {
    const nibble = (nibbles[at] ?? 0) & 15;
    return (slot === "x" ? nibble : 8 | (nibble & 3)).toString(16);
  });
}
