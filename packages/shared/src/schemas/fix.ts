import { z } from "zod";
import { instant, latitude, longitude, uuid } from "./common";
import { huntStatusSchema } from "./hunt";
import { noticeSchema } from "./notice";

export const SUBJECT_TYPES = ["user", "dog"] as const;
export type SubjectType = (typeof SUBJECT_TYPES)[number];

export const DOG_STATES = ["moving", "still", "barking", "treed"] as const;
export type DogState = (typeof DOG_STATES)[number];

/** How far back a dog's trail reaches on the live map. */
export const TRAIL_MS = 15 * 60_000;

export const fixInputSchema = z.object({
  lat: latitude,
  lon: longitude,
  accuracyM: z.number().min(0).max(1_000_000),
  /** When the fix was taken, by the server's clock (see the `X-Server-Time` header). */
  ts: instant,
  batteryPct: z.number().min(0).max(100).nullish(),
});
export type FixInput = z.infer<typeof fixInputSchema>;

export const fixUploadSchema = z.object({
  fixes: z.array(fixInputSchema).max(5000),
  /** With it, the fixes are refused once the hunter shares from another device. */
  deviceId: uuid.optional(),
});

export const fixReceiptSchema = z.object({
  accepted: z.number(),
  /** Repeated, future, 0,0 and jumping fixes. */
  ignored: z.number(),
  status: huntStatusSchema,
  /** Alerts that wait for the caller, until `POST /notices/seen` confirms them. */
  notices: z.array(noticeSchema),
});
export type FixReceipt = z.infer<typeof fixReceiptSchema>;

export const positionFixSchema = z.object({
  huntId: uuid,
  subjectType: z.enum(SUBJECT_TYPES),
  subjectId: uuid,
  lat: z.number(),
  lon: z.number(),
  accuracyM: z.number(),
  ts: z.string(),
  batteryPct: z.number().optional(),
  state: z.enum(DOG_STATES).optional(),
});
export type PositionFix = z.infer<typeof positionFixSchema>;

/** A fix as the server and the app hold it: `at` is `ts` in epoch milliseconds. */
export interface SubjectFix extends Omit<PositionFix, "huntId" | "ts"> {
  at: number;
}
