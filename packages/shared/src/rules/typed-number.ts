/**
 * A number as a Nordic hunter types it: " 12,5 kg" is 12.5 and "1 200" is 1200. Empty text is null.
 * "1,200" could be either, so it is NaN like all else that is no number.
 */
export function typedNumber(text: string, unit: string = ""): number | null {
  const compact = text.replace(/\s/g, "").toLowerCase();
  if (compact === "") return null;
  const digits = unit && compact.endsWith(unit) ? compact.slice(0, -unit.length) : compact;
  const isAmbiguous = /^[1-9]\d{0,2}[.,]\d{3}$/.test(digits);
  return /^(\d+[.,]?\d*|[.,]\d+)$/.test(digits) && !isAmbiguous
    ? Number(digits.replace(",", "."))
    : NaN;
}
