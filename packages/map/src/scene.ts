import RBush, { type BBox } from "rbush";
import type { MapLayer, Marker, Viewport } from "./contract";
import { valueOf } from "./feed";
import { LABEL, type LabelLine, labelLines } from "./marker-look";
import { boundsWithMargin, isWithin, type Pixel, projectorOf, type Size } from "./viewport";

export interface PlacedMarker extends Pixel {
  key: string;
  marker: Marker;
}

/** Which way a label lies from its point: -1, 0 or 1 to the right, and likewise down. */
export type Side = readonly [right: number, down: number];

export interface PlacedLabel extends PlacedMarker, Size {
  lines: LabelLine[];
  side: Side;
  /** From the point to the label's nearest edge or corner. */
  gap: number;
  box: BBox;
}

export interface Scene {
  /** Lowest first. */
  markers: PlacedMarker[];
  labels: PlacedLabel[];
}

export interface SceneOptions {
  /** How far beyond the view markers are kept. */
  marginPx: number;
  fontScale: number;
  widthOf: (line: LabelLine) => number;
  /** Labels keep their sides while they can, so that they do not flit about. */
  previous?: Scene | undefined;
}

// prettier-ignore
const SIDES: Side[] = [[0, 1], [0, -1], [1, 0], [-1, 0], [1, 1], [-1, 1], [1, -1], [-1, -1]];
const ON_POINT: Side[] = [[0, 0], ...SIDES.slice(0, 2)];
/** With more quiet markers than this in view, their labels would hide the map. */
const MAX_QUIET_LABELS = 150;
/** Quiet markers on the same few pixels are drawn as one. */
const CROWD_CELL_PX = 10;

function markersInView(
  layers: readonly MapLayer[],
  viewport: Viewport,
  marginPx: number,
): PlacedMarker[] {
  const bounds = boundsWithMargin(viewport, marginPx);
  const project = projectorOf(viewport);
  const placed: PlacedMarker[] = [];
  for (const layer of layers) {
    const markers = valueOf(layer.content).markers ?? [];
    const taken = markers.length > MAX_QUIET_LABELS ? new Set<number>() : null;
    for (const marker of markers) {
      if (!isWithin(bounds, marker)) continue;
      const { x, y } = project(marker);
      if (taken && marker.quiet) {
        const cell = Math.round(x / CROWD_CELL_PX) * 10_000 + Math.round(y / CROWD_CELL_PX);
        if (taken.has(cell)) continue;
        taken.add(cell);
      }
      placed.push({ key: `${layer.id}/${marker.id}`, marker, x, y });
    }
  }
  return placed;
}

function boxAt({ x, y }: Pixel, { width, height }: Size, [right, down]: Side, gap: number): BBox {
  const minX = x + right * gap + ((right - 1) * width) / 2;
  const minY = y + down * gap + ((down - 1) * height) / 2;
  return { minX, minY, maxX: minX + width, maxY: minY + height };
}

function isInView({ minX, minY, maxX, maxY }: BBox, { width, height }: Size): boolean {
  return minX >= 0 && minY >= 0 && maxX <= width && maxY <= height;
}

function badgeBoxes(markers: PlacedMarker[]): BBox[] {
  return markers.flatMap((placed) => {
    // A little smaller than the badge, whose corners are round.
    const side = (placed.marker.badge?.size ?? 0) * 0.7;
    return side > 0 ? [boxAt(placed, { width: side, height: side }, [0, 0], 0)] : [];
  });
}

/** Decides which markers are drawn, and gives each label a place where it hides nobody. */
export function arrange(
  layers: readonly MapLayer[],
  viewport: Viewport,
  { marginPx, fontScale, widthOf, previous }: SceneOptions,
): Scene {
  const markers = markersInView(layers, viewport, marginPx);
  const lastSides = new Map(previous?.labels.map(({ key, side }) => [key, side]));
  const occupied = new RBush<BBox>();
  const labels: PlacedLabel[] = [];
  const quiet = markers.filter(({ marker }) => marker.quiet);
  const fewAreQuiet = quiet.length <= MAX_QUIET_LABELS;
  const quietBadges = new RBush<BBox>().load(fewAreQuiet ? badgeBoxes(quiet) : []);

  function place(placed: PlacedMarker): void {
    const { marker } = placed;
    const lines = labelLines(marker, fontScale);
    if (lines.length === 0 || viewport.zoom < (marker.labelMinZoom ?? 0)) return;
    const size = {
      width: Math.ceil(Math.max(...lines.map(widthOf))) + 2 * LABEL.padX,
      height: lines.reduce((sum, line) => sum + line.size * LABEL.lineHeight, 2 * LABEL.padY),
    };
    const sides = marker.badge ? SIDES : ON_POINT;
    const last = lastSides.get(placed.key);
    let best: Pick<PlacedLabel, "side" | "gap" | "box"> | undefined;
    let leastHarm = Infinity;
    for (const side of last && marker.badge ? [last, ...sides] : sides) {
      const gap = ((marker.badge?.size ?? 24) / 2 + 2) * (side[0] && side[1] ? 0.75 : 1);
      const box = boxAt(placed, size, side, gap);
      if (occupied.collides(box)) continue;
      // A label that the screen's edge cuts is the last resort: the lost word may be "stale".
      const harm = isInView(box, viewport) ? Number(quietBadges.collides(box)) : 2;
      if (harm < leastHarm) [best, leastHarm] = [{ side, gap, box }, harm];
      if (harm === 0) break;
    }
    if (!best) return;
    occupied.insert(best.box);
    labels.push({ ...placed, ...size, lines, ...best });
  }

  function placeAll(group: PlacedMarker[]): void {
    occupied.load(badgeBoxes(group));
    group.sort((a, b) => (b.marker.priority ?? 0) - (a.marker.priority ?? 0)).forEach(place);
  }

  // A hunter's name covers a stand if it must, but never the other way round.
  placeAll(markers.filter(({ marker }) => !marker.quiet));
  if (fewAreQuiet) placeAll(quiet);
  return { markers, labels };
}
