/** Letters and digits that are hard to mistake for each other: no 0/O, 1/I/L, 2/Z, 5/S, 8/B or U. */
export const CODE_ALPHABET = "34679ACDEFGHJKMNPQRTVWXY";
export const INVITE_CODE_LENGTH = 8;

/** A code as it is stored, whatever case, spaces or dashes it was typed with. */
export function normaliseCode(typed: string): string {
  return typed.replace(/[\s\p{Pd}\p{Cf}]/gu, "").toUpperCase();
}
