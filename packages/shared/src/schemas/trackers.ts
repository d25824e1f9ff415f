import { z } from "zod";
import { normaliseCode } from "../rules/typed-code";
import { instant, latitude, longitude } from "./common";
import { trackerTypeSchema } from "./dogs";

export const MAX_READINGS_PER_CALL = 10_000;

/** A pasted serial may bring unseen marks, and a keyboard may turn its hyphens into dashes. */
export const serialText = z
  .string()
  .overwrite((typed) => typed.replace(/\p{Cf}/gu, "").replace(/\p{Pd}/gu, "-"))
  .trim()
  .max(64)
  .regex(/^[\w\s.:-]*[a-z\d][\w\s.:-]*$/i, "A serial has the letters A to Z and digits");

export const typedCode = z.string().max(40).overwrite(normaliseCode).min(1);

export const pairingSchema = z.object({
  trackerSerial: serialText,
  trackerType: trackerTypeSchema,
  pairingCode: z.string().max(40).optional(),
});
export type Pairing = z.infer<typeof pairingSchema>;

export const phoneCollarSchema = z.object({
  trackerSerial: z.string(),
  secret: z.string(),
  /** Typed or scanned on the spare phone, which trades it for a secret of its own. */
  code: z.string(),
  codeExpiresAt: instant,
  link: z.string(),
});
export type PhoneCollar = z.infer<typeof phoneCollarSchema>;

export const claimedCollarSchema = z.object({ secret: z.string() });

export const readingSchema = z.object({
  ts: instant,
  lat: latitude.nullish(),
  lon: longitude.nullish(),
  // A value too small to store would fail the one statement that many collars' readings share.
  accuracyM: z
    .number()
    .min(0)
    .max(1e6)
    .overwrite((metres) => (metres < 1e-9 ? 0 : metres))
    .nullish(),
  batteryPct: z.number().min(0).max(100).nullish(),
  barks: z.number().int().min(0).max(30_000).nullish(),
});
export type SentReading = z.infer<typeof readingSchema>;

/** Readings are checked one by one, later, so that a bad one does not lose its batch. */
export const readingBatchSchema = z.object({
  readings: z.array(z.unknown()).max(MAX_READINGS_PER_CALL).meta({
    description: "Each is {ts, lat?, lon?, accuracyM?, batteryPct?, barks?}, in any order.",
  }),
});

const readingFaultSchema = z.object({
  index: z.number(),
  field: z.string(),
  message: z.string(),
});
export type ReadingFault = z.infer<typeof readingFaultSchema>;

export const readingReceiptSchema = z.object({
  /** Seconds until the next reading. */
  intervalS: z.number(),
  /** The server's time, for a collar to set its clock by. */
  now: instant,
  /** The first faults in the batch, when it had any. Sending those readings again cannot help. */
  faults: z.array(readingFaultSchema).optional(),
});
export type ReadingReceipt = z.infer<typeof readingReceiptSchema>;
