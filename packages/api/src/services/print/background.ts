import { blockOver, tileBox, tilesOf, type Tile } from "@hgm/shared/geo/tiles";
import { countriesIn, highestAllowed } from "@hgm/shared/rules/layers";
import type { Country, Coverage, NationalLayer } from "@hgm/shared/schemas/layers";
import { boundsOfSheet, PIXELS_PER_POINT, type Sheet } from "./sheet";

/** Enlarged more than eight times, a map is a blur that only hides the grid. */
const MOST_ZOOMS_ENLARGED = 3;

export interface Background<Layer> {
  /** In drawing order. */
  layers: { layer: Layer; tiles: Tile[] }[];
  /** Countries on the sheet whose map is not set up, or may not be printed. */
  unmapped: Country[];
  /** Borders were asked for, but some are not to be had at this scale or on these terms. */
  bordersLeftOut: boolean;
}

/** The zoom at which a layer's pixels come nearest to the paper's, leaning to the coarser one. */
function idealZoom(sheet: Sheet, layer: NationalLayer): number {
  return Math.floor(Math.log2((sheet.pointsPerWorld * PIXELS_PER_POINT) / layer.tileSize) + 0.25);
}

function printable<Layer extends NationalLayer>(sheet: Sheet, layer: Layer) {
  const highest = highestAllowed(layer, "print");
  const ideal = idealZoom(sheet, layer);
  if (!layer.available || highest === undefined || ideal < layer.minZoom) return [];
  // Border lines are one pixel wide, which at 300 dpi is too faint to see.
  const wanted = layer.kind === "borders" ? Math.max(layer.minZoom, ideal - 1) : ideal;
  const zoom = Math.min(wanted, highest);
  return ideal - zoom > MOST_ZOOMS_ENLARGED ? [] : [{ layer, zoom, enlarged: ideal - zoom }];
}

/** For each country on the sheet, the sharpest map that its terms allow in print. */
export function chooseBackground<Layer extends NationalLayer>(
  sheet: Sheet,
  catalogue: readonly Layer[],
  coverage: Coverage,
  withBorders: boolean,
): Background<Layer> {
  const bounds = boundsOfSheet(sheet);
  const countries = countriesIn(coverage, bounds);
  const choices = (country: Country, ...kinds: NationalLayer["kind"][]) =>
    catalogue
      .filter((layer) => layer.country === country && kinds.includes(layer.kind))
      .flatMap((layer) => printable(sheet, layer));

  const maps = countries.flatMap((country) =>
    choices(country, "topo", "substitute")
      .sort((a, b) => a.enlarged - b.enlarged)
      .slice(0, 1),
  );
  const borders = withBorders ? countries.flatMap((country) => choices(country, "borders")) : [];
  const lacking = (chosen: typeof maps) =>
    countries.filter((country) => !chosen.some(({ layer }) => layer.country === country));
  return {
    layers: [...maps, ...borders].map(({ layer, zoom }) => ({
      layer,
      tiles: tilesOf(blockOver(bounds, zoom)).filter((tile) =>
        countriesIn(coverage, tileBox(tile)).includes(layer.country),
      ),
    })),
    unmapped: lacking(maps),
    bordersLeftOut: withBorders && lacking(borders).length > 0,
  };
}
