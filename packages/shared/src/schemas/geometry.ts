import type { MultiPolygon, Polygon } from "geojson";
import { z } from "zod";

/** A piece of land: one or more parcels, each with any enclaves as holes. */
export type Outline = Polygon | MultiPolygon;

export const OUTLINE_LIMITS = { corners: 50_000, rings: 1_000 } as const;

function isPosition(value: unknown): boolean {
  if (!Array.isArray(value) || value.length < 2 || value.length > 4) return false;
  const [lon, lat] = value as unknown[];
  return (
    typeof lon === "number" &&
    typeof lat === "number" &&
    Math.abs(lon) <= 180 &&
    Math.abs(lat) <= 90
  );
}

// One check for a whole ring: a schema for each corner would report 50,000 issues for a bad one.
const ringSchema = z
  .array(z.unknown())
  .max(OUTLINE_LIMITS.corners + 1)
  .refine(
    (ring) => ring.every(isPosition),
    "Each corner must be [longitude, latitude] in degrees, within ±180 and ±90",
  )
  .meta({ items: { type: "array", items: { type: "number" }, minItems: 2 } })
  // GeoJSON allows a height after the two, which nothing here uses.
  .overwrite((ring) =>
    ring.map((corner) =>
      Array.isArray(corner) && corner.length > 2 ? corner.slice(0, 2) : corner,
    ),
  ) as z.ZodArray<z.ZodType<number[], number[]>>;

const parcelSchema = z.array(ringSchema).min(1).max(OUTLINE_LIMITS.rings);

function isWithinLimits(outline: Outline): boolean {
  const rings = outline.type === "Polygon" ? outline.coordinates : outline.coordinates.flat();
  const corners = rings.reduce((sum, ring) => sum + ring.length - 1, 0);
  return rings.length <= OUTLINE_LIMITS.rings && corners <= OUTLINE_LIMITS.corners;
}

/** The form of an outline only. `outlineFault` judges whether it encloses land. */
export const outlineSchema: z.ZodType<Outline, Outline> = z
  .discriminatedUnion("type", [
    z.object({ type: z.literal("Polygon"), coordinates: parcelSchema }),
    z.object({
      type: z.literal("MultiPolygon"),
      coordinates: z.array(parcelSchema).min(1).max(OUTLINE_LIMITS.rings),
    }),
  ])
  .refine(
    isWithinLimits,
    `At most ${OUTLINE_LIMITS.corners} corners in ${OUTLINE_LIMITS.rings} parcels and enclaves`,
  );
