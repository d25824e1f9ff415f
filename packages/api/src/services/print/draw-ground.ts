import { toLatLon } from "@hgm/shared/geo/measure";
import { boundsOf, centreOf, contains } from "@hgm/shared/geo/outline";
import { parcelsOf } from "@hgm/shared/geo/rings";
import type { LatLon } from "@hgm/shared/schemas/common";
import type { Outline } from "@hgm/shared/schemas/geometry";
import RBush, { type BBox } from "rbush";
import { onPaper, type PrintedGround, type Rectangle, type Sheet } from "./sheet";
import { AREA_SYMBOLS, VIOLET, INK, oneLine, PAPER_WHITE, POINT_RADIUS } from "./symbols";
import { POINT_SYMBOLS, RED, type Pdf } from "./symbols";

const NAME_SIZE = 7.5;
const NAME_HEIGHT = 9;
/** Where a name may go beside its symbol, best first: -1 is left or above, 1 right or below. */
const BESIDE = [
  [1, 0],
  [-1, 0],
  [0, -1],
  [0, 1],
  [1, -1],
  [1, 1],
  [-1, -1],
  [-1, 1],
] as const;

function drawOutline(pdf: Pdf, sheet: Sheet, outline: Outline, kind: keyof typeof AREA_SYMBOLS) {
  const rings = parcelsOf(outline).flat();
  const path = rings
    .map((ring) => `M${ring.map((corner) => onPaper(sheet, toLatLon(corner))).join("L")}Z`)
    .join("");
  const [west, south, east, north] = boundsOf(outline);
  const [x, y] = onPaper(sheet, { lat: north, lon: west });
  const [right, bottom] = onPaper(sheet, { lat: south, lon: east });
  AREA_SYMBOLS[kind](pdf, () => pdf.path(path), { x, y, width: right - x, height: bottom - y });
}

function within({ x, y, width, height }: Rectangle, box: BBox): boolean {
  return box.minX >= x && box.maxX <= x + width && box.minY >= y && box.maxY <= y + height;
}

/** A bent area's middle may lie on a neighbour's land, where its name would mislead. */
function placeOfName(outline: Outline): LatLon {
  const middle = centreOf(outline);
  return contains(outline, middle) ? middle : toLatLon(parcelsOf(outline)[0]![0]![0]!);
}

/** Writes names where they cover no symbol and no other name. */
function nameWriter(pdf: Pdf, frame: Rectangle, taken: RBush<BBox>) {
  function roomFor(width: number, [x, y]: [number, number], centred: boolean): BBox | undefined {
    for (const [across, down] of centred ? [[0, 0] as const, ...BESIDE] : BESIDE) {
      const minX = x - width / 2 + across * (width / 2 + POINT_RADIUS + 1);
      const minY = y - NAME_HEIGHT / 2 + down * (NAME_HEIGHT / 2 + POINT_RADIUS + 1);
      const box = { minX, minY, maxX: minX + width, maxY: minY + NAME_HEIGHT };
      if (within(frame, box) && !taken.collides(box)) return box;
    }
  }
  return (name: string, at: [number, number], colour: string, centred = false): boolean => {
    // Measuring text is slow, and in a crowd most names have no room at all.
    if (!roomFor(0, at, centred)) return false;
    const text = oneLine(name);
    const width = pdf.widthOfString(text);
    const box = roomFor(width, at, centred);
    if (!box) return false;
    taken.insert(box);
    pdf.save().fillOpacity(0.8);
    pdf.roundedRect(box.minX - 1, box.minY, width + 2, NAME_HEIGHT, 2).fill(PAPER_WHITE);
    pdf.restore().fillColor(colour).text(text, box.minX, box.minY, { lineBreak: false });
    return true;
  };
}

/** Draws the ground inside the frame, and counts what the sheet must own up to leaving out. */
export function drawGround(
  pdf: Pdf,
  sheet: Sheet,
  ground: PrintedGround,
): { unnamed: number; offSheet: number } {
  const areas = ground.areas.flatMap(({ geometry, ...area }) =>
    geometry ? [{ ...area, geometry }] : [],
  );
  for (const { geometry, kind } of areas) drawOutline(pdf, sheet, geometry, kind);
  drawOutline(pdf, sheet, ground.boundary, "boundary");

  const points = ground.pins
    .map((pin) => {
      const [x, y] = onPaper(sheet, pin);
      const [minX, minY] = [x - POINT_RADIUS, y - POINT_RADIUS];
      return {
        kind: pin.kind,
        name: pin.name,
        x,
        y,
        minX,
        minY,
        maxX: x + POINT_RADIUS,
        maxY: y + POINT_RADIUS,
      };
    })
    .filter((point) => within(sheet.frame, point));
  const [stands, pins] = [
    points.filter(({ kind }) => kind === "stand"),
    points.filter(({ kind }) => kind === "pin"),
  ];
  for (const { kind, x, y } of [...pins, ...stands]) POINT_SYMBOLS[kind](pdf, x, y);

  pdf.font("bold").fontSize(NAME_SIZE);
  const write = nameWriter(pdf, sheet.frame, new RBush<BBox>().load(points));
  // Stands come first, since the leader hands them out by name.
  const written = [
    ...stands.map(({ name, x, y }) => write(name, [x, y], INK)),
    ...areas.map(({ name, kind, geometry }) =>
      write(name, onPaper(sheet, placeOfName(geometry)), kind === "subarea" ? VIOLET : RED, true),
    ),
    ...pins.map(({ name, x, y }) => write(name, [x, y], INK)),
  ];
  return {
    unnamed: written.filter((fitted) => !fitted).length,
    offSheet: ground.pins.length - points.length,
  };
}
