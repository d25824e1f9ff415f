/**
 * Whole numbers as text, five bits to a letter. Plain arithmetic stands in for bit operators, which
 * would cut times and fine coordinates to 32 bits.
 */
const DIGITS = "ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_";
const BASE = 32;
const DIGIT_OF = new Int8Array(128).fill(-1);
for (let digit = 0; digit < DIGITS.length; digit++) DIGIT_OF[DIGITS.charCodeAt(digit)] = digit;

export function unsigned(value: number): string {
  let text = "";
  let rest = value;
  for (; rest >= BASE; rest = Math.floor(rest / BASE)) text += DIGITS.charAt(BASE + (rest % BASE));
  return text + DIGITS.charAt(rest);
}

export function signed(value: number): string {
  return unsigned(value < 0 ? -2 * value - 1 : 2 * value);
}

/** A place in a text, which reading moves on. */
export interface Reading {
  text: string;
  offset: number;
}

export function readUnsigned(reading: Reading): number {
  for (let value = 0, scale = 1; ; scale *= BASE) {
    const digit = DIGIT_OF[reading.text.charCodeAt(reading.offset++)] ?? -1;
    if (digit < 0) throw new Error("The packed positions are damaged");
    value += (digit % BASE) * scale;
    if (digit < BASE) return value;
  }
}

export function readSigned(reading: Reading): number {
  const value = readUnsigned(reading);
  return value % 2 ? -(value + 1) / 2 : value / 2;
}
