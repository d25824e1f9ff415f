import { readSigned, Writing } from "./varint";

function encodeColumn(values: number[]): string {
  const writing = new Writing();
  values.forEach((value, index) => writing.signed(value - (values[index - 1] ?? 0)));
  return writing.take();
}

function decodeColumn(text: string): number[] {
  const reading = { text, offset: 0 };
  const values: number[] = [];
  for (let value = 0; reading.offset < text.length;) values.push((value += readSigned(reading)));
  return values;
}

/**
 * Columns of whole numbers as text. Each number is the step from the one before, so a slowly
 * changing column takes one letter a value and deflates well.
 */
export function encodeColumns(columns: number[][]): string {
  return columns.map(encodeColumn).join(".");
}

export function decodeColumns(text: string): number[][] {
  return text.split(".").map(decodeColumn);
}
