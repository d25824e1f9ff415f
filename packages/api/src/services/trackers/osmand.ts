import type { Reading, Spot } from "@hgm/shared/dogs/reading";
import { z } from "zod";
import { badField, parseInput } from "../../lib/refusal";
import {
  decimal,
  lenient,
  number,
  spotOf,
  timeOf,
  wholeBarks,
  percentage,
  type TrackerReport,
} from "./report";

/** Traccar's rule: a number below this is Unix seconds, and from there on milliseconds. */
const LAST_UNIX_SECOND = 2_147_483_647;

/** OsmAnd's query form, from the URL or from a form-encoded body. */
export function readOsmAndQuery(query: URLSearchParams, now: number): TrackerReport {
  const text = (name: string): string | undefined => query.get(name)?.trim() || undefined;
  const serial = text("id") ?? text("deviceid");
  if (!serial) throw badField("id", "The tracker's serial is missing");

  const [lat, lon] = pairOf(text("location")) ?? [text("lat"), text("lon")];
  const valid = ["true", "1"].includes(text("valid")?.toLowerCase() ?? "true");
  const reading: Reading = {
    at: queryTime(text("timestamp"), now),
    spot: valid ? spotOf(decimal(lat), decimal(lon), decimal(text("accuracy"))) : null,
    batteryPct: percentage(decimal(text("batt"))),
    barks: wholeBarks(decimal(text("barks") ?? text("barkCount"))),
  };
  return { serial, readings: [reading], form: "osmand" };
}

/** With decimal commas, `61,5,14,25` has four parts. Three could be read two ways, so are no fix. */
function pairOf(location: string | undefined): string[] | undefined {
  const parts = location?.split(",");
  if (!parts || parts.length === 2) return parts;
  if (parts[0]?.includes(".")) return parts.slice(0, 2);
  return parts.length === 4 ? [parts.slice(0, 2).join(), parts.slice(2).join()] : [];
}

function queryTime(text: string | undefined, now: number): number {
  if (text === undefined) return now;
  if (!/^\d+(\.\d+)?$/.test(text)) return timeOf(text, "timestamp");
  const count = Number(text);
  return Math.round(count < LAST_UNIX_SECOND ? count * 1000 : count);
}

const jsonForm = z.object({
  device_id: z.union([z.string(), z.number()]),
  location: z.object({
    timestamp: z.string().optional(),
    coords: lenient(z.object({ latitude: number, longitude: number, accuracy: number })),
    battery: lenient(z.object({ level: number })),
    extras: lenient(z.object({ barks: number, barkCount: number })),
  }),
});

/** OsmAnd's JSON form, as Traccar Client sends it. What is unknown is -1 there. */
export function readOsmAndJson(body: unknown, now: number): TrackerReport {
  const { device_id: serial, location } = parseInput(jsonForm, body);
  const { timestamp, coords, battery, extras } = location;
  const spot: Spot | null = spotOf(coords?.latitude, coords?.longitude, coords?.accuracy);
  const reading: Reading = {
    at: timestamp === undefined ? now : timeOf(timestamp, "location.timestamp"),
    spot,
    batteryPct: percentage(battery?.level === undefined ? undefined : battery.level * 100),
    barks: wholeBarks(extras?.barks ?? extras?.barkCount),
  };
  return { serial: String(serial), readings: [reading], form: "osmand" };
}
