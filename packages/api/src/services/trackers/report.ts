import type { Reading, Spot } from "@hgm/shared/dogs/reading";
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

/** Some senders format numbers in their user's language, with a decimal comma. */
export function decimal(text: string | undefined): number | undefined {
  return text?.trim() ? Number(text.replace(",", ".")) : undefined;
}

/** A number in JSON, which some senders put in quotes. */
export const number = lenient(
  z.preprocess((value) => (typeof value === "string" ? decimal(value) : value), z.number()),
);

/** An ISO 8601 time, or `yyyy-MM-dd HH:mm:ss`. One without a zone is read as UTC. */
export function timeOf(text: string, field: string): number {
  // In a URL, the + of a zone that was not escaped arrives as a space.
  const parts =
    /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d:\d\d(?:\.\d+)?)(?:Z|([-+ ])(\d\d):?(\d\d)?)?$/i.exec(text);
  const [, date, time, sign, hours, minutes = "00"] = parts ?? [];
  const iso = `${date}T${time}${sign ? `${sign.trim() || "+"}${hours}:${minutes}` : "Z"}`;
  if (!instant.safeParse(iso).success) {
    throw badField(field, "Give Unix time, or a time such as 2026-10-03T07:15:20Z");
  }
  return Date.parse(iso);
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
