import { z } from "zod";
import { instant, nameText, pageQuery, requestKeySchema, uuid } from "./common";

export const MAX_PARTY = 300;

export const huntStatusSchema = z.enum(["planned", "live", "finished", "cancelled"]);
export type HuntStatus = z.infer<typeof huntStatusSchema>;

const rsvpSchema = z.enum(["pending", "yes", "no"]);
export type Rsvp = z.infer<typeof rsvpSchema>;

const participantSchema = z.object({
  huntId: uuid,
  userId: uuid,
  displayName: z.string(),
  standId: uuid.nullable(),
  rsvp: rsvpSchema,
  sharing: z.boolean(),
  /** The device on which sharing was last switched, if it named itself. No other of the app's sends. */
  deviceId: uuid.optional(),
  guest: z.boolean(),
  /** When they left the ground. They may read the hunt, its chat up to then, and add nothing. */
  dismissedAt: z.string().optional(),
});
export type Participant = z.infer<typeof participantSchema>;

export const huntSchema = z.object({
  id: uuid,
  groundId: uuid,
  groundName: z.string(),
  title: z.string(),
  startAt: z.string(),
  endAt: z.string(),
  status: huntStatusSchema,
  /** Null once the leader's account is deleted. */
  leaderId: uuid.nullable(),
  startedAt: z.string().nullable(),
  endedAt: z.string().nullable(),
  participants: z.array(participantSchema),
});
export type Hunt = z.infer<typeof huntSchema>;

export const placementSchema = z.object({ standId: uuid.nullish() });
const inviteesSchema = z.array(placementSchema.extend({ userId: uuid })).max(MAX_PARTY);
export type Invitee = z.infer<typeof inviteesSchema>[number];

const planSchema = z.object({ title: nameText, startAt: instant, endAt: instant });

export const END_BEFORE_START = "The end must be after the start";

export const huntInputSchema = planSchema
  .extend({
    groundId: uuid,
    participants: inviteesSchema.default([]),
    requestKey: requestKeySchema,
  })
  .refine((hunt) => !(Date.parse(hunt.endAt) <= Date.parse(hunt.startAt)), {
    path: ["endAt"],
    message: END_BEFORE_START,
  });

/** `participants` replaces the list; those who stay on it keep their answers. */
export const huntChangeSchema = planSchema.extend({ participants: inviteesSchema }).partial();

export const participationSchema = z.object({
  rsvp: rsvpSchema.optional(),
  sharing: z.boolean().optional(),
  /** Where and when `sharing` was chosen. It is passed over if another device has chosen since. */
  device: z.object({ id: uuid, chosenAt: instant }).optional(),
  dogIds: z.array(uuid).max(20).optional(),
});

export const huntQuery = pageQuery.extend({
  groundId: uuid.optional(),
  /** `open` is planned or live. */
  status: z.enum([...huntStatusSchema.options, "open"]).optional(),
  /** Hunts that end at or after `from`, and start before `to`. */
  from: instant.optional(),
  to: instant.optional(),
});
