import type { Bounds } from "../geo/rings";
import { blockOver, boxesMeet, type TileBlock } from "../geo/tiles";
import {
  COUNTRIES,
  type Country,
  type Coverage,
  type NationalLayer,
  type Terms,
} from "../schemas/layers";

function coversAny({ top, rows }: Coverage["countries"][Country], block: TileBlock): boolean {
  return rows
    .slice(Math.max(0, block.top - top), Math.max(0, block.bottom - top + 1))
    .some((runs) => runs.some(([first, last]) => first <= block.right && last >= block.left));
}

/** The countries that reach into a box, in drawing order. Near a frontier there are several. */
export function countriesIn(coverage: Coverage, box: Bounds): Country[] {
  const block = blockOver(box, coverage.zoom);
  return COUNTRIES.filter((country) => coversAny(coverage.countries[country], block));
}

/** The layers of some kinds that have something to show in a box, in drawing order. */
export function layersIn<Layer extends NationalLayer>(
  layers: readonly Layer[],
  coverage: Coverage,
  box: Bounds,
  kinds: readonly NationalLayer["kind"][],
): Layer[] {
  return countriesIn(coverage, box).flatMap((country) =>
    layers.filter(
      (layer) =>
        layer.country === country && kinds.includes(layer.kind) && boxesMeet(layer.bounds, box),
    ),
  );
}

/** The highest zoom that a layer has and its terms allow for a use, if there is any. */
export function highestAllowed(layer: NationalLayer, use: keyof Terms): number | undefined {
  const zoom = Math.min(layer.terms[use] ?? -1, layer.maxZoom);
  return zoom >= layer.minZoom ? zoom : undefined;
}

export function termsAllow(layer: NationalLayer, use: keyof Terms, zoom: number): boolean {
  return zoom <= (layer.terms[use] ?? -1);
}
