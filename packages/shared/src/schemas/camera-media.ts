import { z } from "zod";
import { DOUBTS, TIME_SOURCES } from "../rules/cameras/capture-time";
import { wallTimeOf } from "../rules/cameras/wall-clock";
import { instant, pageQuery, uuid } from "./common";
import { speciesText } from "./reports";

export const MEDIA_KINDS = ["image", "video"] as const;
export type CameraMediaKind = (typeof MEDIA_KINDS)[number];

/** The last two have no viewing copy, and can only be downloaded. */
const COPY_STATES = ["pending", "ready", "needsFfmpeg", "failed"] as const;
export type CopyState = (typeof COPY_STATES)[number];

const wallTime = z
  .string()
  .trim()
  .regex(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d$/, "Must be a time such as 2026-10-03T07:15:20")
  .refine((text) => wallTimeOf(text.split(/\D/)) !== null, "Is not a real date and time");
const day = z.iso.date().refine((text) => text >= "1970" && text < "2200", "Is out of range");
const flag = z.stringbool().optional();

export const cameraMediaSchema = z.object({
  id: uuid,
  cameraId: uuid,
  burstId: uuid,
  kind: z.enum(MEDIA_KINDS),
  /** The full-size file: the original, or a copy of it without its GPS tags. */
  key: z.string(),
  fileName: z.string().nullable(),
  contentType: z.string(),
  bytes: z.number(),
  width: z.number().nullable(),
  height: z.number().nullable(),
  durationS: z.number().nullable(),
  /** As the camera wrote it, never corrected. */
  cameraTime: z.string().nullable(),
  timeSource: z.enum(TIME_SOURCES),
  takenAt: instant,
  receivedAt: instant,
  /** Where it stands in the gallery, on the ground's clock: when taken or, in doubt, received. */
  localTime: z.string(),
  doubt: z.enum(DOUBTS).nullable(),
  corrected: z.boolean(),
  timeLapse: z.boolean(),
  temperatureC: z.number().nullable(),
  species: z.string().nullable(),
  favourite: z.boolean(),
  empty: z.boolean(),
  state: z.enum(COPY_STATES),
  thumbUrl: z.string().nullable(),
  /** A picture at 1,600 px, or a video as H.264 MP4. */
  viewUrl: z.string().nullable(),
  downloadUrl: z.string(),
  /** For admins, where the original holds GPS tags and so differs from the download. */
  originalUrl: z.string().nullable(),
});
export type CameraMedia = z.infer<typeof cameraMediaSchema>;

/** One card of the gallery: the frames that one camera took within a minute of each other. */
export const burstSchema = z.object({
  id: uuid,
  cameraId: uuid,
  localTime: z.string(),
  arrivedAt: instant,
  count: z.number(),
  hasVideo: z.boolean(),
  doubtful: z.boolean(),
  species: z.array(z.string()),
  favourite: z.boolean(),
  empty: z.boolean(),
  state: z.enum(COPY_STATES),
  thumbUrl: z.string().nullable(),
});
export type Burst = z.infer<typeof burstSchema>;

export const galleryQuery = pageQuery.extend({
  cameraId: uuid.optional(),
  /** Days on the ground's clock, both included. */
  from: day.optional(),
  to: day.optional(),
  species: speciesText.optional(),
  kind: z.enum(MEDIA_KINDS).optional(),
  favourite: flag,
  /** Lists the bursts that are hidden as empty, in place of the others. */
  empty: flag,
  /** Only what came after this moment, whenever it was taken. */
  arrivedAfter: instant.optional(),
});
export type GalleryQuery = z.output<typeof galleryQuery>;

export const MAX_SELECTION = 200;
const ids = z.array(uuid).max(MAX_SELECTION).default([]);

/** Whole bursts, single frames or both. */
export const selectionSchema = z
  .object({ burstIds: ids, mediaIds: ids })
  .refine((chosen) => chosen.burstIds.length + chosen.mediaIds.length > 0, {
    path: ["burstIds"],
    message: "Choose at least one burst or picture",
  });
export type Selection = z.output<typeof selectionSchema>;

export const marksSchema = z.object({
  favourite: z.boolean().optional(),
  species: speciesText.nullable().optional(),
  empty: z.boolean().optional(),
});
export type Marks = z.infer<typeof marksSchema>;

export const CORRECTION_SCOPES = ["burst", "sameFault", "days"] as const;
export type CorrectionScope = (typeof CORRECTION_SCOPES)[number];

export const correctionInputSchema = z
  .object({
    mediaId: uuid,
    /** When that picture was really taken, on the ground's clock. */
    actualTime: wallTime,
    /** Its burst; the doubtful pictures with the same fault; or those shown on `from` to `to`. */
    scope: z.enum(CORRECTION_SCOPES),
    from: day.optional(),
    to: day.optional(),
  })
  .refine(({ scope, from, to }) => scope !== "days" || (from && to && from <= to), {
    path: ["to"],
    message: "Give a first day, and a last day that is not before it",
  });
export type CorrectionInput = z.infer<typeof correctionInputSchema>;

export const correctionSchema = z.object({
  id: uuid,
  cameraId: uuid,
  shiftS: z.number(),
  count: z.number(),
  createdAt: instant,
});
export type Correction = z.infer<typeof correctionSchema>;

export const activityQuery = z.object({
  cameraId: uuid.optional(),
  /** How far back from now. Without it, all time. */
  days: z.coerce.number<number>().int().min(1).max(36_500).optional(),
});
export type ActivityQuery = z.output<typeof activityQuery>;

export const activitySchema = z.object({
  timeZone: z.string(),
  /** Today's, in hours after midnight. Null in polar day or night. */
  sunriseH: z.number().nullable(),
  sunsetH: z.number().nullable(),
  polarNight: z.boolean(),
  /** Visits by the hour in which they began. `species` is null for those not tagged. */
  series: z.array(
    z.object({ cameraId: uuid, species: z.string().nullable(), hours: z.array(z.number()) }),
  ),
  /** Bursts left out because their time is in doubt. */
  doubtful: z.number(),
});
export type Activity = z.infer<typeof activitySchema>;
