import type { Outline } from "@hgm/shared/schemas/geometry";
import type { MapLayer, Scheme, ShapeStyle } from "../contract";
import { PALETTES } from "../palette";

function stylesFor(scheme: Scheme): ShapeStyle[] {
  const { caution, casing } = PALETTES[scheme];
  return [
    { type: "fill", paint: { "fill-color": caution, "fill-opacity": 0.2 } },
    { type: "line", paint: { "line-color": casing, "line-width": 5 } },
    { type: "line", paint: { "line-color": caution, "line-width": 3 } },
  ];
}

const STYLES = { light: stylesFor("light"), dark: stylesFor("dark") };

/** The property that the user has tapped. */
export function parcelLayer(outline: Outline, scheme: Scheme): MapLayer {
  return {
    id: "parcel",
    passive: true,
    styles: STYLES[scheme],
    content: { shapes: [{ type: "Feature", geometry: outline, properties: {} }] },
  };
}
