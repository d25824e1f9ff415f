import { MARGIN, roundMetresWithin, type Sheet } from "./sheet";
import { AREA_SYMBOLS, GREY, INK, oneLine, PAPER_WHITE, POINT_SYMBOLS, RED } from "./symbols";
import type { Pdf } from "./symbols";
import type { PrintTexts } from "./texts";

const LONGEST_BAR = 190;
const BAR_HEIGHT = 5;

export function roundDistance(metres: number): string {
  return metres < 1000 ? `${metres} m` : `${metres / 1000} km`;
}

function centred(pdf: Pdf, text: string, x: number, y: number) {
  pdf.text(text, x - pdf.widthOfString(text) / 2, y, { lineBreak: false });
}

export function drawTitle(pdf: Pdf, { frame }: Sheet, name: string, facts: string): void {
  const factsWidth = pdf.font("regular").fontSize(9).widthOfString(facts);
  const factsAt = frame.x + frame.width - factsWidth;
  pdf.fillColor(GREY).text(facts, factsAt, MARGIN + 10, { lineBreak: false });
  const room = { width: frame.width - factsWidth - 16, height: 24, ellipsis: true };
  pdf
    .font("bold")
    .fontSize(18)
    .fillColor(INK)
    .text(oneLine(name), frame.x, MARGIN + 2, room);
}

/** The bar has no outline around it, so that its black ends are exactly the distance apart. */
export function drawScaleBar(pdf: Pdf, sheet: Sheet, y: number, ratio: string): void {
  const metres = roundMetresWithin(sheet, LONGEST_BAR);
  const length = metres / sheet.metresPerPoint;
  const { x } = sheet.frame;
  const parts = String(metres).startsWith("2") ? 4 : 5;
  pdf.rect(x, y, length, BAR_HEIGHT).fill(INK);
  for (let part = 1; part < parts; part += 2) {
    const width = length / parts - (part === parts - 1 ? 0.8 : 0);
    pdf.rect(x + (part * length) / parts, y + 0.8, width, BAR_HEIGHT - 1.6).fill(PAPER_WHITE);
  }
  pdf.font("regular").fontSize(8).fillColor(INK);
  centred(pdf, "0", x, y + 8);
  centred(pdf, roundDistance(metres), x + length, y + 8);
  pdf.font("bold").fontSize(10);
  pdf.text(ratio, x + LONGEST_BAR + 30, y - 3, { lineBreak: false });
}

/** On Web Mercator, true north is straight up everywhere on the sheet. */
export function drawNorthArrow(pdf: Pdf, { frame }: Sheet, y: number, letter: string): void {
  const x = frame.x + frame.width - 8;
  pdf.font("bold").fontSize(10).fillColor(INK);
  centred(pdf, letter, x, y);
  pdf.lineWidth(0.7);
  pdf.polygon([x, y + 13], [x - 7, y + 38], [x, y + 32]).fillAndStroke(INK, INK);
  pdf.polygon([x, y + 13], [x + 7, y + 38], [x, y + 32]).fillAndStroke(PAPER_WHITE, INK);
}

export function drawLegend(pdf: Pdf, { frame }: Sheet, y: number, texts: PrintTexts): void {
  let { x } = frame;
  function caption(text: string, after: number) {
    pdf.font("regular").fontSize(8).fillColor(INK);
    pdf.text(text, x + after + 5, y, { lineBreak: false });
    x += after + pdf.widthOfString(text) + 18;
  }
  for (const kind of ["boundary", "subarea", "outOfBounds"] as const) {
    const box = { x: x + 1, y, width: 18, height: 9 };
    AREA_SYMBOLS[kind](pdf, () => pdf.rect(box.x, y, box.width, box.height), box);
    caption(texts[kind], 19);
  }
  for (const kind of ["stand", "pin"] as const) {
    POINT_SYMBOLS[kind](pdf, x + 5, y + 5);
    caption(texts[kind], 8);
  }
}

/** What the sheet lacks, and then whose map it is. The type shrinks until all of it fits. */
export function drawNotes(pdf: Pdf, sheet: Sheet, y: number, gaps: string, credit: string): void {
  const { x, width } = sheet.frame;
  const room = sheet.size[1] - MARGIN / 2 - y;
  let size = 7;
  pdf.font("regular");
  while (pdf.fontSize(size).heightOfString(`${gaps}\n${credit}`, { width }) > room) size -= 0.5;
  pdf.fillColor(RED).text(gaps, x, y, { width });
  pdf.fillColor(GREY).text(credit, x, pdf.y, { width });
}
