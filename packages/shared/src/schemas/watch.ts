import { z } from "zod";
import { instant, latitude, longitude, uuid } from "./common";
import { dogColourSchema } from "./dogs";
import { DOG_STATES, SUBJECT_TYPES } from "./fix";
import { readingBatchSchema, serialText } from "./trackers";

export const MAX_WATCHES = 10;
export const WATCH_POLL_MS = 5_000;

export const watchSchema = z.object({ id: uuid, pairedAt: instant });
export type Watch = z.infer<typeof watchSchema>;

/** The watch shows `code`, and its owner types that on the phone: a watch has no good keyboard. */
export const watchOfferSchema = z.object({
  code: z.string(),
  secret: z.string(),
  expiresAt: instant,
});
export type WatchOffer = z.infer<typeof watchOfferSchema>;

const fixSchema = z.object({ lat: latitude, lon: longitude, ts: instant });

const watchSubjectSchema = z.object({
  id: uuid,
  type: z.enum(SUBJECT_TYPES),
  name: z.string(),
  /** Null for someone in the party who cannot be placed. */
  fix: fixSchema.nullable(),
  state: z.enum(DOG_STATES).optional(),
  colour: dogColourSchema.optional(),
});
export type WatchSubject = z.infer<typeof watchSubjectSchema>;

export const watchFeedSchema = z.object({
  now: instant,
  hunt: z.object({ id: uuid, title: z.string() }).nullable(),
  /** Where the wearer's phone last was, for a watch without a fix of its own. */
  own: fixSchema.nullable(),
  /** The rest of the party and its dogs, or outside a hunt the wearer's own dogs. */
  subjects: z.array(watchSubjectSchema),
  ceaseFire: z.object({ since: instant }).nullable(),
});
export type WatchFeed = z.infer<typeof watchFeedSchema>;

export const relaySchema = readingBatchSchema.extend({ trackerSerial: serialText });
