import type { Reading, Spot } from "@hgm/shared/dogs/reading";
import { z } from "zod";
import { badField, parseInput } from "../../lib/refusal";
import {
  decimal,
  isValid,
  lenient,
  number,
  percentage,
  spotOf,
  textOrNumber,
  timeOf,
  wholeBarks,
  type TrackerReport,
} from "./report";

/** OsmAnd's query form, from the URL or from a form-encoded body. */
export function readOsmAndQuery(query: URLSearchParams, now: number): TrackerReport {
  const text = (name: string): string | undefined =>
    [...query].find(([key]) => key.toLowerCase() === name)?.[1].trim() || undefined;
  const serial = text("id") ?? text("deviceid");
  if (!serial) throw badField("id", "The tracker's serial is missing");

  const [lat, lon] = pairOf(text("location")) ?? [text("lat"), text("lon")];
  const timestamp = text("timestamp");
  const reading: Reading = {
    at: timestamp ? timeOf(timestamp, "timestamp", now) : now,
    spot: isValid(text("valid"))
      ? spotOf(decimal(lat), decimal(lon), decimal(text("accuracy")))
      : null,
    batteryPct: percentage(decimal(text("batt"))),
    barks: wholeBarks(decimal(text("barks") ?? text("barkcount"))),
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

const jsonForm = z.object({
  device_id: textOrNumber,
  location: z.object({
    timestamp: textOrNumber.optional(),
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
    at: timestamp === undefined ? now : timeOf(timestamp, "location.timestamp", now),
    spot,
    batteryPct: percentage(battery?.level === undefined ? undefined : battery.level * 100),
    barks: wholeBarks(extras?.barks ?? extras?.barkCount),
  };
  return { serial, readings: [reading], form: "osmand" };
}
