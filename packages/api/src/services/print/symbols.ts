import type { Rectangle } from "./sheet";

export type Pdf = PDFKit.PDFDocument;

export const INK = "#0f172a";
export const PAPER_WHITE = "#ffffff";
export const GREY = "#475569";
export const GREEN = "#14532d";
export const VIOLET = "#6d28d9";
export const RED = "#b91c1c";
const BROWN = "#78350f";
export const POINT_RADIUS = 5;

/** Diagonal lines over a rectangle, which tell an area apart in a black and white print too. */
export function hatch(pdf: Pdf, { x, y, width, height }: Rectangle, colour: string): void {
  pdf.save().rect(x, y, width, height).clip();
  for (let offset = -height; offset < width; offset += 5) {
    pdf.moveTo(x + offset, y + height).lineTo(x + offset + height, y);
  }
  pdf.lineWidth(0.5).stroke(colour).restore();
}

/** `trace` adds the shape's path anew each time, and `box` holds all of it that shows. */
type DrawArea = (pdf: Pdf, trace: () => Pdf, box: Rectangle) => void;

/** How each thing looks, on the map and in the legend alike. */
export const AREA_SYMBOLS: Record<"boundary" | "subarea" | "outOfBounds", DrawArea> = {
  boundary(_pdf, trace) {
    trace().lineWidth(4).stroke(PAPER_WHITE);
    trace().lineWidth(2.2).stroke(GREEN);
  },
  subarea(pdf, trace) {
    pdf.save().fillOpacity(0.07);
    trace().fill(VIOLET, "even-odd").dash(5, { space: 3 });
    trace().lineWidth(1.1).stroke(VIOLET).restore();
  },
  outOfBounds(pdf, trace, box) {
    pdf.save();
    trace().clip("even-odd");
    hatch(pdf, box, RED);
    pdf.restore();
    trace().lineWidth(1.3).stroke(RED);
  },
};

export const POINT_SYMBOLS: Record<"stand" | "pin", (pdf: Pdf, x: number, y: number) => void> = {
  stand(pdf, x, y) {
    pdf.polygon([x, y - 5.6], [x + 4.8, y + 2.8], [x - 4.8, y + 2.8]);
    pdf.lineWidth(0.8).fillAndStroke(BROWN, PAPER_WHITE);
  },
  pin(pdf, x, y) {
    pdf.circle(x, y, 3).lineWidth(0.8).fillAndStroke(INK, PAPER_WHITE);
  },
};

/** A name on one line, whatever breaks and control characters were typed in it. */
export function oneLine(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, " ");
}
