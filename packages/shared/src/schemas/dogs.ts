import { z } from "zod";
import {
  instant,
  latitude,
  longitude,
  nameText,
  pageQuery,
  requestKeySchema,
  userText,
  uuid,
  zoneName,
} from "./common";
import { DOG_STATES } from "./fix";

const dogStateSchema = z.enum(DOG_STATES);

export const DOG_COLOURS = ["teal", "violet", "pink", "brown", "olive", "blue"] as const;
export const dogColourSchema = z.enum(DOG_COLOURS);
export type DogColour = z.infer<typeof dogColourSchema>;

export const MAX_DOGS_PER_HANDLER = 100;

export const trackerTypeSchema = z.enum(["own", "thirdParty"]);
export type TrackerType = z.infer<typeof trackerTypeSchema>;

/** What is known of a dog now. A collar can be heard without knowing where it is. */
const dogStatusSchema = z.object({
  state: dogStateSchema,
  stateSince: instant,
  /** When the newest reading was taken: the moment that `state` and the figures describe. */
  readAt: instant,
  /** When the collar last reached the server. */
  heardAt: instant,
  fix: z.object({ lat: latitude, lon: longitude, accuracyM: z.number(), ts: instant }).nullable(),
  speedMps: z.number().nullable(),
  /** Null for a collar that has no bark sensor. */
  barksPerMinute: z.number().nullable(),
  batteryPct: z.number().nullable(),
});
export type DogStatus = z.infer<typeof dogStatusSchema>;

/** A dog as the party of a hunt sees it. */
export const huntDogSchema = z.object({
  id: uuid,
  ownerId: uuid,
  name: z.string(),
  colour: dogColourSchema,
  photoKey: z.string().nullable(),
  status: dogStatusSchema.nullable(),
});
export type HuntDog = z.infer<typeof huntDogSchema>;

export const dogSchema = huntDogSchema.extend({
  trackerSerial: z.string().nullable(),
  trackerType: trackerTypeSchema.nullable(),
  /** The app's own tracker is a spare phone. */
  phoneCollar: z.boolean(),
  /** Where a third-party tracker reports to. It is a secret. */
  ingestUrl: z.string().optional(),
  /** The live hunt that the dog is in. */
  huntId: uuid.nullable(),
});
export type Dog = z.infer<typeof dogSchema>;

export const newDogSchema = z.object({
  name: nameText,
  colour: dogColourSchema.optional(),
  photoKey: userText(200).min(1).nullable().optional(),
  requestKey: requestKeySchema,
});
export type NewDog = z.infer<typeof newDogSchema>;
export const dogChangeSchema = newDogSchema.omit({ requestKey: true }).partial();
export type DogChange = z.infer<typeof dogChangeSchema>;

export const trackerReadingSchema = z.object({
  trackerSerial: z.string(),
  ts: instant,
  /** Null when the collar had no fix, or one that cannot be true. */
  lat: latitude.nullable(),
  lon: longitude.nullable(),
  accuracyM: z.number().nullable(),
  batteryPct: z.number().nullable(),
  barks: z.number().nullable(),
  state: dogStateSchema,
});
export type TrackerReading = z.infer<typeof trackerReadingSchema>;

export const readingsQuery = pageQuery.extend({ from: instant.optional(), to: instant.optional() });
export type ReadingsQuery = z.output<typeof readingsQuery>;

/** A local day has 25 hours when daylight saving ends. */
export const MAX_TRACK_HOURS = 26;

export const trackQuery = z.object({ from: instant, to: instant });
export type TrackQuery = z.output<typeof trackQuery>;

const trackPointSchema = z.object({
  lat: latitude,
  lon: longitude,
  ts: instant,
  state: dogStateSchema,
  /** The collar was silent or had no fix before this point, so no line leads to it. */
  afterGap: z.literal(true).optional(),
});
export type TrackPoint = z.infer<typeof trackPointSchema>;

export const dogTrackSchema = z.object({
  points: z.array(trackPointSchema),
  distanceM: z.number(),
  movingS: z.number(),
  barkingS: z.number(),
  /** Null for a collar that has no bark sensor. */
  barks: z.number().nullable(),
  /** Each minute in which the dog barked, oldest first. */
  barkMinutes: z.array(z.object({ ts: instant, barks: z.number() })),
  firstAt: instant.nullable(),
  lastAt: instant.nullable(),
});
export type DogTrack = z.infer<typeof dogTrackSchema>;

export const daysQuery = pageQuery.extend({ timeZone: zoneName });
export type DaysQuery = z.output<typeof daysQuery>;

/** A local day on which the dog's collar took readings. `from` and `to` are its midnights. */
export const dogDaySchema = z.object({
  date: z.iso.date(),
  from: instant,
  to: instant,
  firstAt: instant,
  lastAt: instant,
});
export type DogDay = z.infer<typeof dogDaySchema>;

export const DOG_ALERTS = [
  "barking",
  "treed",
  "leftGround",
  "outOfBounds",
  "lowBattery",
  "lostContact",
] as const;
export type DogAlert = (typeof DOG_ALERTS)[number];
