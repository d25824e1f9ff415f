/**
 * A number as a Nordic hunter types it: " 12,5 kg" is 12.5 and "1 200" is 1200. Empty text is null.
 * "1,200" and "12 5" could each be two things, so they are NaN like all else that is no number.
 */
export function typedNumber(text: string, unit: string = ""): number | null {
  const visible = text.replace(/\p{Cf}/gu, "");
  const compact = visible.replace(/\s/g, "").toLowerCase();
  if (compact === "") return null;
  const digits = unit && compact.endsWith(unit) ? compact.slice(0, -unit.length) : compact;
  const isAmbiguous =
    /^[1-9]\d{0,2}[.,]\d{3}$/.test(digits) || /\d\s+(?!\d{3}(?!\d))\d/.test(visible);
  return /^(\d+[.,]?\d*|[.,]\d+)$/.test(digits) && !isAmbiguous
    ? Number(digits.replace(",", "."))
    : NaN;
}
