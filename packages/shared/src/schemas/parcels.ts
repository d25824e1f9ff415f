import { z } from "zod";
import { latitude, longitude } from "./common";
import type { Outline } from "./geometry";
import { countrySchema } from "./layers";

export const MAX_PARCEL_RADIUS_M = 100;

export const parcelSchema = z.object({
  id: z.string(),
  country: countrySchema,
  /** As the country's land register writes it. */
  designation: z.string(),
  /** A GeoJSON Polygon or MultiPolygon, as the agency has it: not held to a ground's limits. */
  outline: z.custom<Outline>().meta({ type: "object" }),
  attribution: z.string(),
});
export type Parcel = z.infer<typeof parcelSchema>;

const fromText = z.coerce.number<number>();

export const parcelQuery = z.object({
  lat: fromText.pipe(latitude),
  lon: fromText.pipe(longitude),
  /** With 0, only what holds the point. Otherwise also the parcels whose lines come this near. */
  radiusM: fromText.min(0).max(MAX_PARCEL_RADIUS_M).default(0),
});
export type ParcelQuery = z.output<typeof parcelQuery>;
