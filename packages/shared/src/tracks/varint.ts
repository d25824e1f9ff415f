/**
 * Whole numbers as text, five bits to a letter. Plain arithmetic stands in for bit operators, which
 * would cut times and fine coordinates to 32 bits.
 */
const DIGITS = "ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_";
const BASE = 32;
const DIGIT_OF = new Int8Array(128).fill(-1);
for (let digit = 0; digit < DIGITS.length; digit++) DIGIT_OF[DIGITS.charCodeAt(digit)] = digit;

const LETTERS = Uint8Array.from(DIGITS, (letter) => letter.charCodeAt(0));
/** More than the largest whole number takes. */
const MOST_LETTERS = 16;
let decoder: InstanceType<typeof TextDecoder> | undefined;

/** A text that grows by numbers. It is kept as bytes, since joining thousands of short strings is slow. */
export class Writing {
  private bytes = new Uint8Array(128);
  private length = 0;

  unsigned(value: number): void {
    if (this.length + MOST_LETTERS > this.bytes.length) this.grow();
    let rest = value;
    while (rest >= BASE) {
      const higher = Math.floor(rest / BASE);
      this.bytes[this.length++] = LETTERS[BASE + ((rest - higher * BASE) | 0)]!;
      rest = higher;
    }
    this.bytes[this.length++] = LETTERS[rest | 0]!;
  }

  signed(value: number): void {
    this.unsigned(value < 0 ? -2 * value - 1 : 2 * value);
  }

  /** What has been written, after which it starts anew. */
  take(): string {
    const written = this.bytes.subarray(0, this.length);
    this.length = 0;
    return (decoder ??= new TextDecoder()).decode(written);
  }

  private grow(): void {
    const larger = new Uint8Array(this.bytes.length * 2);
    larger.set(this.bytes);
    this.bytes = larger;
  }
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
