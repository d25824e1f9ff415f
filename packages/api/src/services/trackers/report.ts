import type { Reading, Spot } from "@hgm/shared/dogs/reading";
import { isFuture } from "@hgm/shared/rules/fix-quality";
import { instant, latLonSchema } from "@hgm/shared/schemas/common";
import { readingSchema } from "@hgm/shared/schemas/trackers";
import { z } from "zod";
import { badField } from "../../lib/refusal";

/** What one request from a third-party tracker says. */
export interface TrackerReport {
  serial: string;
  readings: Reading[];
  form: "osmand" | "traccar";
}

/** A value that is missing or garbled is unknown, and costs nothing else in its message. */
export function lenient<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodType<z.output<Schema> | undefined> {
  return schema.optional().catch(undefined);
}

/** Some senders format numbers in their user's language, with a decimal comma and a true minus. */
export function decimal(text: string | undefined): number | undefined {
  return text?.trim() ? Number(text.replace(",", ".").replace("−", "-")) : undefined;
}

/** A number in JSON, which some senders put in quotes. */
export const number = lenient(
  z.preprocess((value) => (typeof value === "string" ? decimal(value) : value), z.number()),
);

/** A serial or a time in JSON, which may be a bare number. */
export const textOrNumber = z.union([z.string().trim(), z.number().transform(String)]);

/** Traccar's rule: a fix is valid unless it says something other than yes. */
export function isValid(flag: unknown): boolean {
  return flag == null || z.stringbool().safeParse(String(flag).trim()).data === true;
}

/** Traccar's rule: a number below this is Unix seconds, and from there on milliseconds. */
const LAST_UNIX_SECOND = 2_147_483_647;

/** Unix time or ISO 8601. One without a zone is read as UTC. */
export function timeOf(text: string, field: string, now: number): number {
  if (/^\d+([.,]\d+)?$/.test(text)) {
    const count = decimal(text)!;
    return Math.round(count < LAST_UNIX_SECOND ? count * 1000 : count);
  }
  const zoned = instant.safeParse(text).data;
  if (zoned) return Date.parse(zoned);
  const inUtc = instant.safeParse(`${text}Z`).data;
  if (!inUtc) throw badField(field, "Give Unix time, or a time such as 2026-10-03T07:15:20Z");
  // A sender on Nordic local time would otherwise have every reading dropped, and be told 200.
  if (isFuture(Date.parse(inUtc), now))
    throw badField(
      field,
      "Has no zone, and as UTC it is in the future. Add the zone, or give Unix time",
    );
  return Date.parse(inUtc);
}

/** An accuracy of 0 or less is how trackers say that they do not know it. */
export function spotOf(lat?: number, lon?: number, accuracy?: number): Spot | null {
  const place = latLonSchema.safeParse({ lat, lon });
  if (!place.success) return null;
  return {
    ...place.data,
    accuracyM: readingSchema.shape.accuracyM.safeParse(accuracy).data || null,
  };
}

export function percentage(value?: number): number | null {
  const known = readingSchema.shape.batteryPct.safeParse(value).data;
  return known == null ? null : Math.round(known);
}

export function wholeBarks(value?: number): number | null {
  return readingSchema.shape.barks.safeParse(value).data ?? null;
}
