import { z } from "zod";
import { latitude, longitude, nameText, noteText, requestKeySchema, uuid } from "./common";
import { outlineSchema } from "./geometry";

export const GROUND_LIMITS = {
  groundsPerUser: 200,
  members: 1000,
  areas: 1000,
  pins: 50_000,
  mapMegabytes: 16,
};

export const roleSchema = z.enum(["member", "admin"]);
export type Role = z.infer<typeof roleSchema>;

export const areaKindSchema = z.enum(["subarea", "outOfBounds"]);
export type AreaKind = z.infer<typeof areaKindSchema>;

export const areaInputSchema = z.object({
  kind: areaKindSchema,
  name: nameText,
  note: noteText.nullable().optional(),
  geometry: outlineSchema,
});

export const newAreaSchema = areaInputSchema.extend({ requestKey: requestKeySchema });

export const areaSchema = z.object({
  id: uuid,
  groundId: uuid,
  kind: areaKindSchema,
  name: z.string(),
  note: z.string().nullable(),
  /** The part inside the boundary; null when nothing of it is. */
  geometry: outlineSchema.nullable(),
  /** The shape as drawn, which the shot check uses: the neighbour's farm is still there. */
  drawnGeometry: outlineSchema,
  clipped: z.boolean(),
});
export type Area = z.infer<typeof areaSchema>;

export const pinKindSchema = z.enum(["pin", "stand"]);
export type PinKind = z.infer<typeof pinKindSchema>;

const bearing = z.number().min(0).max(360);

/** The directions from `fromDeg` clockwise to `toDeg`, by true north. */
const sectorSchema = z.object({ fromDeg: bearing, toDeg: bearing });
export type NoShootSector = z.infer<typeof sectorSchema>;

export const pinInputSchema = z.object({
  kind: pinKindSchema,
  name: nameText,
  lat: latitude,
  lon: longitude,
  note: noteText.nullable().optional(),
  noShootSectors: z.array(sectorSchema).max(12).optional(),
});

export const newPinSchema = pinInputSchema.extend({ requestKey: requestKeySchema });

export const pinSchema = z.object({
  id: uuid,
  groundId: uuid,
  kind: pinKindSchema,
  name: z.string(),
  lat: z.number(),
  lon: z.number(),
  note: z.string().nullable(),
  noShootSectors: z.array(sectorSchema),
});
export type Pin = z.infer<typeof pinSchema>;

export const groundInputSchema = z.object({ name: nameText, boundary: outlineSchema });
export const newGroundSchema = groundInputSchema.extend({ requestKey: requestKeySchema });

const groundBase = z.object({
  id: uuid,
  name: z.string(),
  boundary: outlineSchema,
  hectares: z.number(),
  createdBy: uuid.nullable(),
  createdAt: z.string(),
});

export const groundSummarySchema = groundBase.extend({
  role: roleSchema,
  memberCount: z.number(),
  /** The live hunt, or else the first planned one that is not over. */
  nextHunt: z
    .object({
      id: uuid,
      title: z.string(),
      startAt: z.string(),
      status: z.enum(["planned", "live"]),
    })
    .nullable(),
});
export type GroundSummary = z.infer<typeof groundSummarySchema>;

export const groundSchema = groundBase.extend({
  /** A guest sees the map while their hunt is planned or live, and nothing else of the ground. */
  role: z.enum([...roleSchema.options, "guest"]),
  areas: z.array(areaSchema),
  pins: z.array(pinSchema),
  /** Sent as `If-None-Match`, it spares the download of a ground that has not changed. */
  etag: z.string().optional(),
});
export type Ground = z.infer<typeof groundSchema>;
