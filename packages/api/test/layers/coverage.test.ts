import { boxAround } from "@hgm/shared/geo/tiles";
import { countriesIn } from "@hgm/shared/rules/layers";
import { planDownload, MAX_DOWNLOAD_TILES } from "@hgm/shared/rules/map-download";
import { describe, expect, it } from "vitest";
import { workOutCoverage } from "../../src/services/layers/country-outlines";
import { layerSettingsSchema } from "../../src/services/layers/settings";
import { setUpLayers } from "../../src/services/layers/setup";
import { parseEnv } from "../../src/settings";
import { LAYER_KEYS } from "../support/agencies/server";

const coverage = workOutCoverage();

it.each([
  ["Oslo, inside Sweden's bounding box", 59.91, 10.75, "no"],
  ["Kiruna, inside Norway's and Finland's", 67.86, 20.23, "se"],
  ["Helsingborg's hinterland, inside Denmark's", 56.05, 13.0, "se"],
  ["Rovaniemi", 66.5, 25.73, "fi"],
  ["Bornholm", 55.13, 14.92, "dk"],
  ["Christiansø", 55.32, 15.19, "dk"],
  ["Anholt", 56.71, 11.55, "dk"],
  ["Åland", 60.2, 19.93, "fi"],
  ["Utö in the Finnish skerries", 59.78, 21.37, "fi"],
  ["Røst", 67.52, 12.1, "no"],
  ["Gotska Sandön", 58.37, 19.25, "se"],
  ["the bridge at Svinesund", 59.098, 11.27, "se no"],
  ["the river between Haparanda and Tornio", 65.84, 24.145, "se fi"],
  ["the bridge at Karigasniemi", 69.398, 25.84, "fi no"],
  ["the cairn of three countries", 69.06, 20.549, "se fi no"],
  ["the Danish side of the German frontier", 54.845, 9.36, "dk"],
  ["the Pasvik valley, facing Russia", 69.45, 30.05, "no"],
  ["Schleswig", 54.52, 9.56, ""],
  ["Vyborg", 60.71, 28.75, ""],
  ["Kandalaksha", 67.15, 32.4, ""],
  ["Cape Town", -33.9, 18.4, ""],
])("finds the countries of %s", (_place, lat, lon, expected) => {
  expect(countriesIn(coverage, boxAround({ lat, lon }, 0)).join(" ")).toBe(expected);
});

describe("a ground's download", () => {
  function plan(
    lat: number,
    lon: number,
    env: Record<string, string> = LAYER_KEYS,
    radiusM = 2000,
  ) {
    const { layers } = setUpLayers(parseEnv(layerSettingsSchema, env));
    const found = planDownload(layers, coverage, boxAround({ lat, lon }, radiusM), false);
    return {
      ...found,
      zooms: found.parts.map(({ layer, blocks }) => `${layer} ${blocks[0]!.z}-${blocks.at(-1)!.z}`),
      gaps: found.gaps.map(({ country, kind, reason }) => `${country} ${kind} ${reason}`),
    };
  }

  it("holds all of Finland's map and borders", () => {
    expect(plan(63, 26)).toMatchObject({
      zooms: ["fi-topo 8-16", "fi-borders 14-16", "fi-numbers 15-16"],
      gaps: [],
    });
  });

  it("swaps Norway's detail for the map that may be copied, unless the operator has permission", () => {
    expect(plan(61, 10)).toMatchObject({
      zooms: ["no-basic 12-15", "no-topo 8-11", "no-borders 14-16"],
      gaps: ["no topo substituted"],
    });
    expect(plan(61, 10, { LAYER_TERMS_NO_TOPO: "download" })).toMatchObject({
      zooms: ["no-topo 8-16", "no-borders 14-16"],
      gaps: [],
    });
    expect(plan(61, 10, { LAYERS_OFF: "no-basic" }).gaps).toEqual(["no topo detail_forbidden"]);
  });

  it("says what Sweden's contracts forbid, and what lacks a key", () => {
    expect(plan(60.5, 15)).toMatchObject({
      tiles: 0,
      gaps: ["se topo forbidden", "se borders forbidden"],
    });
    expect(plan(60.5, 15, { LAYER_FILE_SE_TOPO: "topo.gpkg" })).toMatchObject({
      zooms: ["se-topo 8-16"],
      gaps: ["se borders not_set_up"],
    });
  });

  it("leaves out the closest zooms of a huge ground, and says when its borders go too", () => {
    const large = plan(63, 26, LAYER_KEYS, 15_000);
    expect(large).toMatchObject({ reduced: true, gaps: [] });
    expect(large.tiles).toBeLessThanOrEqual(MAX_DOWNLOAD_TILES);
    expect(plan(63, 26, LAYER_KEYS, 70_000).gaps).toEqual(["fi borders too_large"]);
  });
});
