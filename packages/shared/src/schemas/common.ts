import { z } from "zod";

export const uuid = z.uuid().toLowerCase();
export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);
export const latLonSchema = z.object({ lat: latitude, lon: longitude });
export type LatLon = z.infer<typeof latLonSchema>;

/** In a URL, the + of a zone that was not escaped arrives as a space. */
const ZONED_TIME =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d)(:\d\d(?:[.,]\d+)?)? ?(?:Z|UTC|([-+ ])(\d\d):?(\d\d)?)$/i;

/** strftime writes +0200, Python a space for the T, and Java no seconds on a whole minute. */
function inStandardSpelling(time: string): string {
  // Every fix comes this way, and nearly all as `toISOString` wrote them.
  if (time[10] === "T" && time[19] === "." && time[23] === "Z") return time;
  const [, day, minute, seconds = ":00", sign, hours, minutes = "00"] =
    ZONED_TIME.exec(time.trim()) ?? [];
  const zone = sign ? `${sign.trim() || "+"}${hours}:${minutes}` : "Z";
  return day ? `${day}T${minute}${seconds.replace(",", ".")}${zone}` : time;
}

/** An ISO 8601 time with its zone, in a year that every store and clock can hold. */
export const instant = z
  .string()
  .overwrite(inStandardSpelling)
  .check(
    z.iso.datetime({
      offset: true,
      abort: true,
      error: "Must be a real time with its zone, such as 2026-10-03T07:15:20Z",
    }),
  )
  .refine((text) => text >= "1970" && text < "3000", "The year must be from 1970 to 2999");

/** Text that a user typed, trimmed. PostgreSQL cannot store the NUL character. */
export function userText(max: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(max)
    .refine((text) => !text.includes("\0"), "Must not contain the NUL character");
}

export const nameText = userText(100).min(1);
export const noteText = userText(2000);

function zoneNamed(timeZone: string): string | undefined {
  // Newer Nodes take an offset too, which PostgreSQL would read with the opposite sign.
  if (!/^[a-z]/i.test(timeZone)) return undefined;
  try {
    return new Intl.DateTimeFormat("en", { timeZone }).resolvedOptions().timeZone;
  } catch {
    return undefined;
  }
}

/** Where a caller's days turn: an IANA zone, in the spelling that the database knows too. */
export const zoneName = userText(64)
  .overwrite((typed) => zoneNamed(typed) ?? "")
  .min(1, "Must be a time zone such as Europe/Stockholm")
  .default("UTC");

export const pageQuery = z.object({
  limit: z.coerce.number<number>().int().min(1).max(500).default(100),
  cursor: userText(200).optional(),
});
export type PageQuery = z.output<typeof pageQuery>;

/** `nextCursor` is there while more pages follow. */
export interface Page<Item> {
  items: Item[];
  total: number;
  nextCursor?: string;
}

export function pageOf<Item extends z.ZodType>(item: Item): z.ZodType<Page<z.output<Item>>> {
  return z.object({ items: z.array(item), total: z.number(), nextCursor: z.string().optional() });
}

export const doneSchema = z.object({ ok: z.literal(true) });
export const DONE = { ok: true } as const;

export const problemSchema = z.object({
  error: z.string(),
  message: z.string(),
  /** For `invalid_input`, and for other refusals that concern one field. */
  details: z.array(z.object({ field: z.string(), message: z.string() })).optional(),
});
export type Problem = z.infer<typeof problemSchema>;

/** Made by the client. Sent again with the same key, a call updates what the first one created. */
export const requestKeySchema = uuid.optional();
export type Keyed<Input> = Input & { requestKey?: string };
