/** Reads docs/limits.md, so that the figures which are tried are those that are stated. */
import { readFileSync } from "node:fs";
import { join } from "node:path";

const PAGE = join(import.meta.dirname, "../../../../docs/limits.md");

export interface StatedLimit {
  what: string;
  /** The limit as it is worded, and the numbers in it. */
  wording: string;
  figures: number[];
  /** The status and code with which "Past it" begins, such as `409 limit_reached`. */
  refusal?: string;
}

function readRow(line: string): StatedLimit {
  const [what, wording, pastIt] = line
    .split("|")
    .slice(1)
    .map((cell) => cell.trim());
  const figures = (wording.match(/\d[\d,]*/g) ?? []).map((text) =>
    Number(text.replaceAll(",", "")),
  );
  return {
    what,
    wording,
    figures,
    refusal: /^\d{3}( `\w+`)?/.exec(pastIt)?.[0].replaceAll("`", ""),
  };
}

/** The rows of each section that has a table, by its heading. */
export function statedLimits(): Map<string, StatedLimit[]> {
  const sections = readFileSync(PAGE, "utf8").split(/^## /m).slice(1);
  return new Map(
    sections.flatMap((section) => {
      const [heading, ...lines] = section.split("\n");
      const rows = lines.filter((line) => line.startsWith("|")).slice(2);
      return rows.length > 0 ? [[heading, rows.map(readRow)]] : [];
    }),
  );
}
