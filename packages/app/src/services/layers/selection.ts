import type { BaseStyle, Viewport } from "@hgm/map/contract";
import { countriesIn, layersIn } from "@hgm/shared/rules/layers";
import type { Country, NationalLayer } from "@hgm/shared/schemas/layers";
import type { BaseMapChoice, MapStyle } from "../../stores/base-map";
import type { Catalogue } from "./catalogue";

export type Kind = Exclude<NationalLayer["kind"], "substitute">;
export type View = Pick<Viewport, "bounds" | "zoom">;

/** What Mapbox draws under a national style, and so beyond the four countries. */
export function baseStyleUnder(style: MapStyle): BaseStyle {
  return style === "national" ? "standard" : style === "aerial" ? "satellite" : style;
}

export function kindOf(style: MapStyle): Kind | undefined {
  return style === "national" ? "topo" : style === "aerial" ? "aerial" : undefined;
}

/** In drawing order. */
export function kindsOf({ style, borders }: BaseMapChoice): Kind[] {
  const base = kindOf(style);
  return [...(base ? [base] : []), ...(borders ? ["borders" as const] : [])];
}

/** A map's zoom is one less than that of the 256-pixel tiles which it shows. */
export const tileZoomAt = (mapZoom: number): number => Math.round(mapZoom + 1);
export const mapZoomBeyond = (tileZoom: number): number => tileZoom - 0.5;

/** The layers that have tiles for a view. Beyond its last zoom, a layer is enlarged. */
export function shownLayers(
  catalogue: Catalogue,
  view: View,
  kinds: readonly Kind[],
): NationalLayer[] {
  return layersIn(catalogue.layers, catalogue.coverage, view.bounds, kinds).filter(
    ({ available, minZoom }) => available && tileZoomAt(view.zoom) >= minZoom,
  );
}

export interface Shortfall {
  kind: Kind;
  reason: "notHere" | "notSetUp" | "down" | "zoomIn";
  countries: Country[];
}

/** Why one kind of layer does not show in a view, or in part of it. */
export function shortfallsOf(
  catalogue: Catalogue,
  view: View,
  kind: Kind,
  down: readonly string[] = [],
): Shortfall[] {
  const local = layersIn(catalogue.layers, catalogue.coverage, view.bounds, [kind]);
  if (local.length === 0) return [{ kind, reason: "notHere", countries: [] }];
  const shown = shownLayers(catalogue, view, [kind]);

  function reasonFor(country: Country): Shortfall["reason"] | undefined {
    const ownOf = (layers: NationalLayer[]) => layers.filter((layer) => layer.country === country);
    if (ownOf(local).length === 0) return undefined;
    if (!ownOf(local).some(({ available }) => available)) return "notSetUp";
    if (ownOf(shown).length === 0) return "zoomIn";
    return ownOf(shown).some(({ id }) => down.includes(id)) ? "down" : undefined;
  }
  const countries = countriesIn(catalogue.coverage, view.bounds);
  return (["down", "notSetUp", "zoomIn"] as const)
    .map((reason) => ({
      kind,
      reason,
      countries: countries.filter((it) => reasonFor(it) === reason),
    }))
    .filter((shortfall) => shortfall.countries.length > 0);
}
