import { toGrid } from "@hgm/shared/geo/tiles";
import { COUNTRIES, type Country, type Coverage } from "@hgm/shared/schemas/layers";
import type { MultiPolygon, Polygon, Position } from "geojson";

/** Cells are 2.4 km wide at 60° N. */
const ZOOM = 13;
/** How far out a country's waters reach, in cells: the outlines lack skerries, and even Røst. */
const SEA_REACH = 40;
/** How far countries overlap at a frontier, in cells, so that no error in an outline hides a map. */
const FRONTIER_MARGIN = 3;

const NORTH_WEST = toGrid({ lat: 71.6, lon: 3.5 }, ZOOM);
const SOUTH_EAST = toGrid({ lat: 54.2, lon: 32 }, ZOOM);
const [LEFT, TOP] = [Math.floor(NORTH_WEST.x), Math.floor(NORTH_WEST.y)];
const [WIDTH, HEIGHT] = [Math.ceil(SOUTH_EAST.x) - LEFT, Math.ceil(SOUTH_EAST.y) - TOP];

/** Each cell holds one bit for each of our countries, and one for all others. */
const bitOf = (country?: Country) => 1 << (country ? COUNTRIES.indexOf(country) : COUNTRIES.length);

export interface Land {
  country?: Country;
  outline: Polygon | MultiPolygon;
}

/** Marks the cells whose centre is inside a polygon, and those that hold one of its corners. */
function fill(cells: Uint8Array, rings: Position[][], bit: number) {
  const crossings = new Map<number, number[]>();
  for (const ring of rings) {
    const corners = ring.map(([lon = 0, lat = 0]) => {
      // Russia runs on across the date line.
      const { x, y } = toGrid({ lat, lon: lon < -90 ? lon + 360 : lon }, ZOOM);
      return { x: x - LEFT, y: y - TOP };
    });
    corners.forEach((to, index) => {
      if (to.x >= 0 && to.x < WIDTH && to.y >= 0 && to.y < HEIGHT) {
        cells[Math.floor(to.y) * WIDTH + Math.floor(to.x)]! |= bit;
      }
      const from = corners[index - 1] ?? to;
      const end = Math.min(HEIGHT, Math.round(Math.max(from.y, to.y)));
      for (let row = Math.max(0, Math.round(Math.min(from.y, to.y))); row < end; row++) {
        const x = from.x + ((row + 0.5 - from.y) / (to.y - from.y)) * (to.x - from.x);
        crossings.set(row, [...(crossings.get(row) ?? []), x]);
      }
    });
  }
  for (const [row, xs] of crossings) {
    xs.sort((a, b) => a - b);
    for (let pair = 0; pair + 1 < xs.length; pair += 2) {
      const end = Math.min(WIDTH, Math.round(xs[pair + 1]!));
      for (let column = Math.max(0, Math.round(xs[pair]!)); column < end; column++) {
        cells[row * WIDTH + column]! |= bit;
      }
    }
  }
}

/** Lets cells take on their eight neighbours' countries: all cells, or only those of open sea. */
function spread(cells: Uint8Array, into: "sea" | "all"): Uint8Array {
  const next = cells.slice();
  for (let at = WIDTH + 1; at < cells.length - WIDTH - 1; at++) {
    if (into === "sea" && cells[at] !== 0) continue;
    for (let row = at - WIDTH; row <= at + WIDTH; row += WIDTH) {
      next[at]! |= cells[row - 1]! | cells[row]! | cells[row + 1]!;
    }
  }
  return next;
}

function runsOf(cells: Uint8Array, bit: number): Coverage["countries"][Country] {
  const rows = Array.from({ length: HEIGHT }, (_, row) => {
    const runs: [number, number][] = [];
    for (let column = 0; column < WIDTH; column++) {
      if (!(cells[row * WIDTH + column]! & bit)) continue;
      const last = runs.at(-1);
      if (last?.[1] === LEFT + column - 1) last[1]++;
      else runs.push([LEFT + column, LEFT + column]);
    }
    return runs;
  });
  const first = rows.findIndex((runs) => runs.length > 0);
  const last = rows.findLastIndex((runs) => runs.length > 0);
  return { top: TOP + first, rows: rows.slice(first, last + 1) };
}

/** Turns outlines into cells: a few kilobytes that a phone can keep and search at once. */
export function coverageOf(lands: Land[]): Coverage {
  let cells: Uint8Array = new Uint8Array(WIDTH * HEIGHT);
  for (const { country, outline } of lands) {
    const polygons = outline.type === "Polygon" ? [outline.coordinates] : outline.coordinates;
    for (const rings of polygons) fill(cells, rings, bitOf(country));
  }
  for (let step = 0; step < SEA_REACH; step++) cells = spread(cells, "sea");
  for (let step = 0; step < FRONTIER_MARGIN; step++) cells = spread(cells, "all");
  const of = (country: Country) => runsOf(cells, bitOf(country));
  return { zoom: ZOOM, countries: { se: of("se"), dk: of("dk"), fi: of("fi"), no: of("no") } };
}
