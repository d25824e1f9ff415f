import { z } from "zod";
import { CLOCK_MODES, isTimeZone } from "../rules/cameras/wall-clock";
import { instant, latitude, longitude, nameText, requestKeySchema, uuid } from "./common";

const MB = 1024 * 1024;

export const CAMERA_LIMITS = {
  camerasPerGround: 100,
  imageBytes: 40 * MB,
  imagePixels: 100_000_000,
  /** A progressive JPEG, an interlaced PNG and a WebP are decoded whole, in memory. */
  wholeImagePixels: 25_000_000,
  videoBytes: 500 * MB,
  videoPixels: 4096 * 2304,
  videoSeconds: 600,
  mailBytes: 30 * MB,
  filesPerDelivery: 100,
  picturesPerCorrection: 20_000,
  correctionsPerCamera: 1000,
  logLines: 200,
  unseenCount: 100,
} as const;

/** The four ways in. */
const DOORS = ["http", "smtp", "ftp", "card"] as const;
export type Door = (typeof DOORS)[number];

const settings = {
  name: nameText,
  timeZone: z
    .string()
    .trim()
    .max(64)
    .refine(isTimeZone, "Must be a time zone such as Europe/Oslo, or an offset such as +01:00"),
  clockMode: z.enum(CLOCK_MODES),
  lat: latitude.nullable(),
  lon: longitude.nullable(),
  allowUnencrypted: z.boolean(),
  /** Hours without contact before the camera counts as silent; null for never. */
  silentAfterH: z.number().int().min(1).max(2160).nullable(),
};

const placedWhole = (place: { lat?: number | null; lon?: number | null }) =>
  typeof place.lat === typeof place.lon;
const PLACE_FAULT = { path: ["lat"], message: "Give both lat and lon, or neither" };

export const cameraChangeSchema = z.object(settings).partial().refine(placedWhole, PLACE_FAULT);
export type CameraChange = z.infer<typeof cameraChangeSchema>;

export const cameraInputSchema = z
  .object({ ...settings, requestKey: requestKeySchema })
  .partial()
  .required({ name: true, timeZone: true })
  .refine(placedWhole, PLACE_FAULT);
export type CameraInput = z.infer<typeof cameraInputSchema>;

export const cameraSchema = z.object({
  ...settings,
  id: uuid,
  groundId: uuid,
  /** When it last sent something by itself. Uploading its card is no contact. */
  lastContactAt: instant.nullable(),
  batteryPct: z.number().nullable(),
  batteryV: z.number().nullable(),
  signalPct: z.number().nullable(),
  temperatureC: z.number().nullable(),
  cardFreePct: z.number().nullable(),
  reportedAt: instant.nullable(),
  mediaCount: z.number(),
  /** Bursts that are hidden as empty. */
  hiddenCount: z.number(),
  /** Bursts that came since the caller last looked, counted up to 100. */
  unseenCount: z.number(),
  seenAt: instant,
  latest: z.object({ burstId: uuid, thumbUrl: z.string().nullable(), shownAt: instant }).nullable(),
});
export type Camera = z.infer<typeof cameraSchema>;

export const cameraListSchema = z.object({
  items: z.array(cameraSchema),
  total: z.number(),
  storedBytes: z.number(),
  allowanceBytes: z.number(),
  /** Whether the caller is told of new pictures. */
  notify: z.boolean(),
});
export type CameraList = z.infer<typeof cameraListSchema>;

const listenerSchema = z.object({
  /** Starts unencrypted, and can be upgraded (STARTTLS, AUTH TLS) when `tls` is true. */
  port: z.number().nullable(),
  /** Encrypted from the first byte. */
  tlsPort: z.number().nullable(),
});

/** What to type into the camera, secrets aside. */
export const cameraSetupSchema = z.object({
  ingestUrl: z.string(),
  host: z.string(),
  login: z.string(),
  tls: z.boolean(),
  smtp: listenerSchema,
  ftp: listenerSchema,
});
export type CameraSetup = z.infer<typeof cameraSetupSchema>;

/** Shown once: the server keeps only their hashes. */
export const cameraSecretsSchema = z.object({
  ingestToken: z.string(),
  password: z.string(),
  mailAddress: z.string(),
});
export type CameraSecrets = z.infer<typeof cameraSecretsSchema>;

export const OUTCOMES = ["stored", "repeat", "report", "refused"] as const;

const REFUSAL_REASONS = [
  "cut_off",
  "not_media",
  "damaged",
  "too_many_pixels",
  "video_too_long",
  "media_too_large",
  "mail_too_large",
  "too_many_files",
  "allowance_full",
  "unencrypted",
  "camera_login",
] as const;
export type RefusalReason = (typeof REFUSAL_REASONS)[number];

/** What became of one file. A `report` is a status text, or a mail without a picture. */
export const receiptSchema = z.object({
  fileName: z.string().nullable(),
  outcome: z.enum(OUTCOMES),
  mediaId: uuid.optional(),
  reason: z.enum(REFUSAL_REASONS).optional(),
  message: z.string().optional(),
});
export type Receipt = z.infer<typeof receiptSchema>;

export const deliverySchema = z.object({
  id: z.string(),
  at: instant,
  door: z.enum(DOORS),
  outcome: z.enum(OUTCOMES),
  reason: z.enum(REFUSAL_REASONS).nullable(),
  fileName: z.string().nullable(),
  /** Like deliveries in a row share a line, which names the last file. */
  count: z.number(),
});
export type Delivery = z.infer<typeof deliverySchema>;
