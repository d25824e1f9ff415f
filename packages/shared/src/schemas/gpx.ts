import { z } from "zod";

export const GPX_MEDIA_TYPE = "application/gpx+xml";
export const GPX_MAX_BYTES = 25 * 1024 * 1024;

/** Every waypoint as a stand, every one as a pin, or waypoints and areas by their types. */
export const gpxReadingSchema = z.enum(["stand", "pin", "types"]);
export type GpxReading = z.infer<typeof gpxReadingSchema>;

export const gpxPreviewSchema = z.object({
  waypoints: z.number(),
  skipped: z.number(),
  /** What reading by types would give. Null where the file has no hunting app's types. */
  typed: z
    .object({ stands: z.number(), pins: z.number(), subareas: z.number(), zones: z.number() })
    .nullable(),
  boundaryHectares: z.number().nullable(),
});
export type GpxPreview = z.infer<typeof gpxPreviewSchema>;

export const gpxImportSchema = z.object({
  added: z.number(),
  /** Waypoints without valid coordinates. */
  skipped: z.number(),
  /** Waypoints and areas that the ground had already. */
  duplicates: z.number(),
  areas: z.object({ added: z.number(), clipped: z.number(), skipped: z.number() }),
  boundaryReplaced: z.boolean(),
});
export type GpxImport = z.infer<typeof gpxImportSchema>;
