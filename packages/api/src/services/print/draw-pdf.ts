import { createRequire } from "node:module";
import { buffer } from "node:stream/consumers";
import { formatHectares } from "@hgm/shared/geo/measure";
import type { Tile } from "@hgm/shared/geo/tiles";
import type { Country, PrintLanguage } from "@hgm/shared/schemas/layers";
import PdfDocument from "pdfkit";
import { drawGround } from "./draw-ground";
import { drawLegend, drawNorthArrow, drawNotes, drawScaleBar } from "./draw-margins";
import { drawTitle, roundDistance } from "./draw-margins";
import { paintBackground, type FetchedTile } from "./raster";
import { roundMetresWithin, tileOnPaper, type PrintedGround, type Sheet } from "./sheet";
import { GREY, hatch, INK, type Pdf } from "./symbols";
import { PRINT_TEXTS } from "./texts";

const WIDEST_GRID = 120;

export interface PrintJob {
  ground: PrintedGround;
  sheet: Sheet;
  language: PrintLanguage;
  /** The day of printing, as `2027-01-06`. */
  date: string;
  /** The tiles of each layer, from the bottom up. */
  layers: FetchedTile[][];
  missing: Tile[];
  unmapped: Country[];
  bordersLeftOut: boolean;
  credits: string[];
}

/** PDF's own fonts lack Sámi letters such as ŧ and ŋ. */
const fontFile = (name: string) =>
  createRequire(import.meta.url).resolve(`dejavu-fonts-ttf/ttf/${name}.ttf`);

/** Returns the side of a square in metres. */
function drawGrid(pdf: Pdf, sheet: Sheet): number {
  const metres = roundMetresWithin(sheet, WIDEST_GRID);
  const step = metres / sheet.metresPerPoint;
  const { x, y, width, height } = sheet.frame;
  for (let at = x + step; at < x + width; at += step) pdf.moveTo(at, y).lineTo(at, y + height);
  for (let at = y + height - step; at > y; at -= step) pdf.moveTo(x, at).lineTo(x + width, at);
  pdf.save().strokeOpacity(0.45).lineWidth(0.3).stroke(GREY).restore();
  return metres;
}

export async function drawPdf(job: PrintJob): Promise<Uint8Array<ArrayBuffer>> {
  const { ground, sheet, language, missing, unmapped } = job;
  const { x, y, width, height } = sheet.frame;
  const texts = PRINT_TEXTS[language];
  const hasMap = job.layers.some((tiles) => tiles.length > 0);
  const picture = hasMap ? paintBackground(sheet, job.layers) : undefined;

  const info = { Title: ground.name, Creator: "Hunting Group Map" };
  const font = fontFile("DejaVuSansCondensed");
  const pdf = new PdfDocument({ size: sheet.size, margin: 0, lang: language, info, font });
  pdf.registerFont("regular", font).registerFont("bold", fontFile("DejaVuSansCondensed-Bold"));

  pdf.lineJoin("round").save().rect(x, y, width, height).clip();
  if (picture) pdf.image(await picture, x, y, { width, height });
  pdf.save().strokeOpacity(0.35);
  for (const tile of missing) hatch(pdf, tileOnPaper(sheet, tile), GREY);
  pdf.restore();
  const needsGrid = !hasMap || missing.length > 0 || unmapped.length > 0;
  const gridMetres = needsGrid ? drawGrid(pdf, sheet) : 0;
  const { unnamed, offSheet } = drawGround(pdf, sheet, ground);
  pdf.restore().rect(x, y, width, height).lineWidth(0.8).stroke(INK);

  const told = (text: string, value: string | number) =>
    value ? text.replace("{value}", String(value)) : "";
  const countryNames = new Intl.DisplayNames(language, { type: "region" });
  const gaps = [
    told(texts.missing, missing.length),
    told(texts.unmapped, unmapped.map((code) => countryNames.of(code.toUpperCase())).join(", ")),
    job.bordersLeftOut ? texts.bordersLeftOut : "",
    told(texts.unnamed, unnamed),
    told(texts.offSheet, offSheet),
  ];
  const smallPrint = [
    told(texts.grid, gridMetres && roundDistance(gridMetres)),
    texts.trueAtMiddle,
    texts.indicative,
    job.credits.join(" · "),
  ];
  const joined = (notes: string[]) => notes.filter(Boolean).join(" ");

  const below = y + height;
  drawTitle(pdf, sheet, ground.name, `${formatHectares(ground.hectares, language)} · ${job.date}`);
  drawScaleBar(pdf, sheet, below + 12, `1:${sheet.scale.toLocaleString(language)}`);
  drawNorthArrow(pdf, sheet, below + 8, texts.north);
  drawLegend(pdf, sheet, below + 38, texts);
  drawNotes(pdf, sheet, below + 58, joined(gaps), joined(smallPrint));
  pdf.end();
  return buffer(pdf);
}
