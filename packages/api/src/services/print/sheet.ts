import { toLatLon } from "@hgm/shared/geo/measure";
import { boundsOf } from "@hgm/shared/geo/outline";
import { boundsAround, type Bounds } from "@hgm/shared/geo/rings";
import { boxesMeet, fromGrid, HALF_WORLD_M, toGrid, widenBox } from "@hgm/shared/geo/tiles";
import type { Tile } from "@hgm/shared/geo/tiles";
import type { LatLon } from "@hgm/shared/schemas/common";
import type { Ground, Pin } from "@hgm/shared/schemas/ground";
import type { Paper } from "@hgm/shared/schemas/layers";
import { paced } from "../../lib/paced";

const DPI = 300;
export const PIXELS_PER_POINT = DPI / 72;
const METRES_PER_POINT = 0.0254 / 72;

/** All lengths on paper are in points. These are whole pixels too, so that the picture fits. */
export const MARGIN = 30;
const HEADER = 30;
const FOOTER = 90;
const PAPER: Record<Paper, [short: number, long: number]> = {
  A4: [595.28, 841.89],
  A3: [841.89, 1190.55],
};
const ROUND_SCALES = [1, 1.25, 1.5, 2, 2.5, 3, 3.5, 4, 5, 6, 7.5, 10];
const CLOSEST_SCALE = 5_000;
/** Room around the ground, for names and for the neighbourhood. */
const SPARE = 1.1;
/** A car park just outside the boundary belongs on the sheet; a pin in the next county does not. */
const PIN_REACH_M = 2_000;

export interface Rectangle {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Where the map lies on the paper, and what it shows. */
export interface Sheet {
  size: [width: number, height: number];
  frame: Rectangle;
  /** The 25,000 of 1:25,000, true at the middle of the sheet. */
  scale: number;
  metresPerPoint: number;
  /** The frame's top left corner, with the whole Web Mercator world from 0 to 1. */
  corner: { x: number; y: number };
  pointsPerWorld: number;
}

export interface PrintedGround extends Pick<Ground, "name" | "boundary" | "hectares" | "areas"> {
  pins: Pick<Pin, "kind" | "name" | "lat" | "lon">[];
}

async function boundsToShow({ boundary, pins }: PrintedGround): Promise<Bounds> {
  const bounds = boundsOf(boundary);
  const reach = widenBox(bounds, PIN_REACH_M);
  const shown = [bounds.slice(0, 2), bounds.slice(2)];
  for await (const { lat, lon } of paced(pins)) {
    if (boxesMeet(reach, [lon, lat, lon, lat])) shown.push([lon, lat]);
  }
  return boundsAround(shown);
}

function roundScale(needed: number): number {
  const least = Math.max(needed, CLOSEST_SCALE);
  const power = 10 ** Math.floor(Math.log10(least));
  return ROUND_SCALES.find((step) => step * power >= least)! * power;
}

/** Turns the paper to suit the ground, and takes the closest round scale that holds it. */
export async function layOutSheet(ground: PrintedGround, paper: Paper): Promise<Sheet> {
  const [west, south, east, north] = await boundsToShow(ground);
  const [from, to] = [toGrid(toLatLon([west, north]), 0), toGrid(toLatLon([east, south]), 0)];
  const middle = { x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 };
  // Web Mercator stretches by 1 / cos(latitude): 1.8 times in Denmark and 2.8 in Lapland.
  const stretch = 1 / Math.cos((fromGrid({ z: 0, ...middle }).lat * Math.PI) / 180);
  const metresPerWorld = (2 * HALF_WORLD_M) / stretch;

  const [short, long] = PAPER[paper];
  const wholePixels = (points: number) => Math.floor(points * PIXELS_PER_POINT) / PIXELS_PER_POINT;
  const sheetOf = (size: Sheet["size"]): Sheet => {
    const width = wholePixels(size[0] - 2 * MARGIN);
    const height = wholePixels(size[1] - 2 * MARGIN - HEADER - FOOTER);
    const worldsPerPoint = Math.max((to.x - from.x) / width, (to.y - from.y) / height) * SPARE;
    const scale = roundScale((worldsPerPoint * metresPerWorld) / METRES_PER_POINT);
    const metresPerPoint = scale * METRES_PER_POINT;
    const pointsPerWorld = metresPerWorld / metresPerPoint;
    return {
      size,
      frame: { x: MARGIN, y: MARGIN + HEADER, width, height },
      scale,
      metresPerPoint,
      pointsPerWorld,
      corner: {
        x: middle.x - width / 2 / pointsPerWorld,
        y: middle.y - height / 2 / pointsPerWorld,
      },
    };
  };
  const [upright, sideways] = [sheetOf([short, long]), sheetOf([long, short])];
  return sideways.scale < upright.scale ? sideways : upright;
}

function worldToPaper(sheet: Sheet, { x, y }: { x: number; y: number }): [number, number] {
  return [
    sheet.frame.x + (x - sheet.corner.x) * sheet.pointsPerWorld,
    sheet.frame.y + (y - sheet.corner.y) * sheet.pointsPerWorld,
  ];
}

export function onPaper(sheet: Sheet, place: LatLon): [x: number, y: number] {
  return worldToPaper(sheet, toGrid(place, 0));
}

export function tileOnPaper(sheet: Sheet, tile: Tile): Rectangle {
  const share = 2 ** -tile.z;
  const [x, y] = worldToPaper(sheet, { x: tile.x * share, y: tile.y * share });
  return { x, y, width: share * sheet.pointsPerWorld, height: share * sheet.pointsPerWorld };
}

export function boundsOfSheet({ corner, frame, pointsPerWorld }: Sheet): Bounds {
  const first = fromGrid({ z: 0, ...corner });
  const last = fromGrid({
    z: 0,
    x: corner.x + frame.width / pointsPerWorld,
    y: corner.y + frame.height / pointsPerWorld,
  });
  return [first.lon, last.lat, last.lon, first.lat];
}

/** The longest of 100 m, 200 m, 500 m, 1 km and so on that fits in so many points. */
export function roundMetresWithin(sheet: Sheet, points: number): number {
  const most = points * sheet.metresPerPoint;
  const power = 10 ** Math.floor(Math.log10(most));
  return [5, 2, 1].find((step) => step * power <= most)! * power;
}
