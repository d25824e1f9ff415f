import type { Country, Coverage } from "@hgm/shared/schemas/layers";
import type { MultiPolygon, Polygon } from "geojson";
import { feature } from "topojson-client";
import atlas from "world-atlas/countries-10m.json";
import { coverageOf } from "./country-cells";

/** The neighbours are here so that their land is not taken for our countries' waters. */
const LANDS: Record<string, Country | undefined> = {
  Sweden: "se",
  Denmark: "dk",
  Finland: "fi",
  Åland: "fi",
  Norway: "no",
  Germany: undefined,
  Russia: undefined,
  Estonia: undefined,
};

/** Works out the countries' cells from Natural Earth's outlines. It takes a second, so the build does it. */
export function workOutCoverage(): Coverage {
  const countries = atlas.objects.countries;
  const all = countries?.type === "GeometryCollection" ? countries.geometries : [];
  return coverageOf(
    all.flatMap((geometry) => {
      const { name } = geometry.properties as { name: string };
      if (!(name in LANDS)) return [];
      const shape = feature(atlas, geometry) as GeoJSON.Feature<Polygon | MultiPolygon>;
      return [{ country: LANDS[name], outline: shape.geometry }];
    }),
  );
}
