import { z } from "zod";
import { instant, uuid } from "./common";
import { fixInputSchema } from "./fix";

export const MAX_ALARMS_PER_HUNTER = 100;

const alarmKindSchema = z.enum(["ceaseFire", "help"]);
export type AlarmKind = z.infer<typeof alarmKindSchema>;

const alarmPositionSchema = fixInputSchema.omit({ batteryPct: true });
export type AlarmPosition = z.infer<typeof alarmPositionSchema>;

export const alarmInputSchema = z.object({
  /** Made by the caller. A repeat is the same alarm, and may bring a newer position. */
  id: uuid,
  kind: alarmKindSchema,
  /** When it was called, which without coverage is long before it arrives. By default, now. */
  ts: instant.optional(),
  /** Only a call for help keeps one. */
  position: alarmPositionSchema.nullish(),
});
export type AlarmInput = z.infer<typeof alarmInputSchema>;

/** A call for a cease-fire or for help. */
const alarmSchema = z.object({
  id: uuid,
  huntId: uuid,
  kind: alarmKindSchema,
  /** Null once the caller's account is deleted. */
  callerId: uuid.nullable(),
  callerName: z.string(),
  ts: z.string(),
  position: alarmPositionSchema.nullable(),
  /** Rises when the position or the hunt changes. */
  revision: z.number(),
  /** Those whose device has raised it. */
  reachedIds: z.array(uuid),
  /** Those who have answered it themselves. */
  acknowledgedIds: z.array(uuid),
});
export type Alarm = z.infer<typeof alarmSchema>;

/** Alarms are named, so that one which crosses an answer on its way is not answered unseen. */
export const alarmIdsSchema = z.object({ ids: z.array(uuid).min(1).max(1000) });

export const ROLL_STATUSES = ["onTheWay", "atStand", "done"] as const;
export type RollStatus = (typeof ROLL_STATUSES)[number];

export const rollInputSchema = z.object({
  status: z.enum(ROLL_STATUSES),
  /** The stand that the hunter believes is theirs. By default, the one that is. */
  standId: uuid.nullish(),
  /** When it was said. The latest stands, in whatever order they arrive. By default, now. */
  ts: instant.optional(),
});
export type RollInput = z.infer<typeof rollInputSchema>;

export const rollEntrySchema = z.object({
  huntId: uuid,
  userId: uuid,
  status: z.enum(ROLL_STATUSES),
  standId: uuid.nullable(),
  ts: z.string(),
});
export type RollEntry = z.infer<typeof rollEntrySchema>;

export const leadingStateSchema = z.object({
  /** Those that stand, oldest first. */
  alarms: z.array(alarmSchema),
  closedIds: z.array(uuid),
  /** Someone who is not listed has said nothing, and counts as on the way. */
  roll: z.array(rollEntrySchema),
});
export type LeadingState = z.infer<typeof leadingStateSchema>;
