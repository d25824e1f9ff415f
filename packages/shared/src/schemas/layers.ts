import { z } from "zod";

/** In drawing order, from the bottom: Sweden's tiles are white abroad and Norway's are clear. */
export const COUNTRIES = ["se", "dk", "fi", "no"] as const;
export const countrySchema = z.enum(COUNTRIES);
export type Country = z.infer<typeof countrySchema>;

const upToZoom = z.number().int().nullable();

/** For each use, the highest tile zoom at which the terms allow it, or null for none. */
const termsSchema = z.object({
  /** Keeping a tile beyond the lifetime that the agency gave it. */
  cache: upToZoom,
  download: upToZoom,
  print: upToZoom,
});
export type Terms = z.infer<typeof termsSchema>;

export const layerSchema = z.object({
  id: z.string(),
  country: countrySchema,
  /** `substitute` is a plainer map, downloaded or printed where the topographic one may not be. */
  kind: z.enum(["topo", "substitute", "aerial", "borders"]),
  available: z.boolean(),
  attribution: z.string(),
  attributionUrl: z.string(),
  minZoom: z.number(),
  maxZoom: z.number(),
  tileSize: z.number(),
  /** A usual tile's weight, for estimates. */
  tileBytes: z.number(),
  bounds: z.tuple([z.number(), z.number(), z.number(), z.number()]),
  terms: termsSchema,
});
export type NationalLayer = z.infer<typeof layerSchema>;

const cellRowsSchema = z.object({
  top: z.number(),
  /** For each row from `top` down, the first and last column of each run of covered cells. */
  rows: z.array(z.array(z.tuple([z.number(), z.number()]))),
});

/** The countries' polygons as cells of the tile grid, with their waters and a margin. */
export const coverageSchema = z.object({
  zoom: z.number(),
  countries: z.record(countrySchema, cellRowsSchema),
});
export type Coverage = z.infer<typeof coverageSchema>;

const gridIndex = z.coerce.number<number | string>().int().min(0);

export const tileSchema = z
  .object({ z: gridIndex.max(22), x: gridIndex, y: gridIndex })
  .refine((tile) => tile.x < 2 ** tile.z, { path: ["x"], error: "Beyond the grid at this zoom" })
  .refine((tile) => tile.y < 2 ** tile.z, { path: ["y"], error: "Beyond the grid at this zoom" });

export const PAPERS = ["A4", "A3"] as const;
export type Paper = (typeof PAPERS)[number];

export const PRINT_LANGUAGES = ["en", "sv", "nb", "da", "fi"] as const;
export type PrintLanguage = (typeof PRINT_LANGUAGES)[number];

export const printQuery = z.object({
  paper: z.string().trim().toUpperCase().pipe(z.enum(PAPERS)).default("A4"),
  borders: z.stringbool().default(false),
  language: z.enum(PRINT_LANGUAGES).default("en"),
});
export type PrintOptions = z.output<typeof printQuery>;

/** The header of a print's reply that counts the tiles which could not be fetched. */
export const MISSING_TILES_HEADER = "x-missing-tiles";
