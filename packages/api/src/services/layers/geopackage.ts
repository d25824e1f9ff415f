import { accessSync, constants, mkdtempSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { HALF_WORLD_M, type Tile } from "@hgm/shared/geo/tiles";
import sqlite from "node-sqlite3-wasm";
import { z } from "zod";

const levelSchema = z.object({
  table_name: z.string(),
  zoom_level: z.number(),
  min_x: z.number(),
  max_y: z.number(),
  /** A tile's side in metres. */
  side: z.number(),
});

const LEVELS = `
  select table_name, zoom_level, min_x, max_y, pixel_x_size * tile_width as side
  from gpkg_tile_matrix join gpkg_tile_matrix_set using (table_name)
  join gpkg_spatial_ref_sys using (srs_id)
  where organization_coordsys_id = 3857 and tile_width = 256`;

const isWhole = (value: number) => Math.abs(value - Math.round(value)) < 0.002;

/** An extract may number its levels and tiles from its own corner, so each is placed by its size. */
function levelsOf(database: sqlite.Database) {
  const levels = database.all(LEVELS).flatMap((row) => {
    const level = levelSchema.parse(row);
    const zoom = Math.log2((2 * HALF_WORLD_M) / level.side);
    const side = (2 * HALF_WORLD_M) / 2 ** Math.round(zoom);
    const left = (level.min_x + HALF_WORLD_M) / side;
    const top = (HALF_WORLD_M - level.max_y) / side;
    if (![zoom, left, top].every(isWhole)) return [];
    const rows = `"${level.table_name.replaceAll('"', '""')}" where zoom_level = ${level.zoom_level}`;
    return [{ z: Math.round(zoom), left: Math.round(left), top: Math.round(top), rows }];
  });
  if (levels.length === 0) {
    throw new Error("it holds no 256-pixel tiles on the Web Mercator (EPSG:3857) grid");
  }
  return levels.sort((a, b) => b.z - a.z);
}

/** Opening takes a millisecond or two, and a file that was replaced is then read at once. */
function withFile<Result>(path: string, use: (database: sqlite.Database) => Result): Result {
  // The library locks by making a folder beside the name that it opened. Opened through a link,
  // the file can lie on a read-only disk, and neither a crash nor a second server leaves it locked.
  const folder = mkdtempSync(join(tmpdir(), "geopackage-"));
  let database: sqlite.Database | undefined;
  try {
    const link = join(folder, "tiles.gpkg");
    accessSync(path, constants.R_OK);
    symlinkSync(resolve(path), link);
    database = new sqlite.Database(link, { readOnly: true });
    return use(database);
  } finally {
    database?.close();
    rmSync(folder, { recursive: true, force: true });
  }
}

export interface TileInFile {
  path: string;
  tile: Tile;
}

/** Reads one tile from a raster GeoPackage. It blocks, so a server calls it in a worker. */
export function readFileTile({ path, tile }: TileInFile): Uint8Array | undefined {
  return withFile(path, (database) => {
    for (const { left, top, rows } of levelsOf(database).filter(({ z }) => z === tile.z)) {
      const query = `select tile_data from ${rows} and tile_column = ? and tile_row = ?`;
      const data = database.get(query, [tile.x - left, tile.y - top])?.tile_data;
      if (data instanceof Uint8Array) return data;
    }
  });
}

/** One tile that the file has at its closest zoom, since an extract may cover any part of Sweden. */
export function anyFileTile(path: string): Tile {
  return withFile(path, (database) => {
    for (const { z, left, top, rows } of levelsOf(database)) {
      const row = database.get(`select tile_column, tile_row from ${rows} limit 1`);
      if (row) return { z, x: left + Number(row.tile_column), y: top + Number(row.tile_row) };
    }
    throw new Error("it holds no tiles");
  });
}
