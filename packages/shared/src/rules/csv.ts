export type CsvCell = string | number | null;

/** Excel runs a cell that starts with one of these as a formula. */
const FORMULA_START = /^\s*[=+\-@]|^[\t\r]/;
/** And it turns one like `1-2`, `01` or `1E3` into a date or a number. */
const LOOKS_NUMERIC = /^\d[\d\s.,:/eE%-]*$/;

function cellOf(value: CsvCell): string {
  if (value === null) return "";
  if (typeof value === "number") return String(Math.round(value * 1000) / 1000).replace(".", ",");
  const text = FORMULA_START.test(value) || LOOKS_NUMERIC.test(value) ? `'${value}` : value;
  return /[";\r\n]/.test(text) ? `"${text.replace(/"/g, '""')}"` : text;
}

/** CSV as a Nordic Excel opens it: a byte order mark for å, ä and ø, semicolons, decimal commas. */
export function nordicCsv(rows: CsvCell[][]): string {
  return `\uFEFF${rows.map((row) => `${row.map(cellOf).join(";")}\r\n`).join("")}`;
}
