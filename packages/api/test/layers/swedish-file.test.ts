import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { listLayers } from "@hgm/shared/api/layers";
import sqlite from "node-sqlite3-wasm";
import { afterAll, describe, expect, it } from "vitest";
import { readFileTile } from "../../src/services/layers/geopackage";
import { paint, R } from "../support/agencies/world";
import { newPerson } from "../support/people";
import { serverForFile } from "../support/server";

const folder = mkdtempSync(join(tmpdir(), "swedish-file-"));
afterAll(() => rmSync(folder, { recursive: true }));

const FALUN = { z: 14, x: 8903, y: 4700 };
const side = (2 * R) / 2 ** FALUN.z;
const picture = await paint({ box: [0, 0, side, side], pixels: 256, look: "map" }, "", {
  marks: [],
});

/** A GeoPackage with Falun's tile. `left` and `top` are where its own grid starts in the world's. */
function geoPackage(name: string, { level = 14, left = 0, top = 0, epsg = 3857 } = {}) {
  const path = join(folder, name);
  const database = new sqlite.Database(path);
  database.exec(`
    create table gpkg_spatial_ref_sys (srs_id, organization_coordsys_id);
    create table gpkg_tile_matrix_set (table_name, srs_id, min_x, max_y);
    create table gpkg_tile_matrix (table_name, zoom_level, tile_width, pixel_x_size);
    create table topowebb (zoom_level, tile_column, tile_row, tile_data);
    insert into gpkg_spatial_ref_sys values (1, ${epsg});
    insert into gpkg_tile_matrix_set values ('topowebb', 1, ${(-R + left * side).toFixed(2)}, ${(R - top * side).toFixed(2)});
    insert into gpkg_tile_matrix values ('topowebb', ${level}, 256, ${side / 256});`);
  database.run("insert into topowebb values (?, ?, ?, ?)", [
    level,
    FALUN.x - Math.floor(left),
    FALUN.y - top,
    picture,
  ]);
  database.close();
  return path;
}

describe("Sweden's free map file", () => {
  const path = geoPackage("topo webb.gpkg");
  // What a crashed reader would have left behind.
  mkdirSync(`${path}.lock`);
  const server = serverForFile({ LAYER_FILE_SE_TOPO: path });

  it("is served without a key or an agency, and may be downloaded", async () => {
    const hunter = await newPerson(server);
    const { items } = await hunter.call(listLayers);
    expect(items.find(({ id }) => id === "se-topo")).toMatchObject({
      available: true,
      attribution: expect.stringContaining("CC BY 4.0"),
    });
    const reply = await hunter.fetch("GET", "/tiles/se-topo/14/8903/4700?purpose=download");
    expect(Buffer.from(await reply.arrayBuffer()).equals(picture)).toBe(true);
    expect(await (await hunter.fetch("GET", "/tiles/se-topo/14/8903/4701")).json()).toMatchObject({
      error: "not_mapped",
    });
    expect(server.agencies.requests).toEqual([]);

    writeFileSync(path, "overwritten");
    expect(await (await hunter.fetch("GET", "/tiles/se-topo/14/8903/4702")).json()).toMatchObject({
      error: "layer_down",
    });
  });

  it("may be an extract that counts its levels and tiles from its own corner", () => {
    const extract = geoPackage("extract.gpkg", { level: 3, left: 8896, top: 4696 });
    expect(Buffer.from(readFileTile({ path: extract, tile: FALUN })!).equals(picture)).toBe(true);
    expect(readFileTile({ path: extract, tile: { z: 3, x: 7, y: 4 } })).toBeUndefined();
  });

  it.each([
    ["in the national grid", { epsg: 3006 }],
    ["cut off the grid, which would draw in the wrong place", { left: 8896.4 }],
  ])("is refused when it is %s", (name, options) => {
    expect(() => readFileTile({ path: geoPackage(name, options), tile: FALUN })).toThrow(
      "EPSG:3857",
    );
  });
});
