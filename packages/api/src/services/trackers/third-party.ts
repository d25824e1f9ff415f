import type { IncomingMessage } from "node:http";
import type { Context } from "../../context";
import type { TrackerRow } from "../../db/schema/dogs";
import { readBody } from "../../http/read-body";
import { badField, notFound } from "../../lib/refusal";
import { requireTier } from "../billing/tiers";
import { handlerWithSecret } from "./ingest-keys";
import { takeReadings } from "./intake";
import { readOsmAndJson, readOsmAndQuery } from "./osmand";
import { trackerKey, trackersByKey } from "./registry";
import type { TrackerReport } from "./report";
import { readTraccarForwarding } from "./traccar";

const MAX_REPORT_BYTES = 64 * 1024;

export const UNKNOWN_SERIAL = notFound("tracker among this handler's dogs");

/** A serial counts only for the handler on one of whose dogs it is. */
export async function thirdPartyTrackerOf(
  ctx: Context,
  userId: string,
  serial: string,
): Promise<TrackerRow | undefined> {
  if (serial.includes("\0")) return undefined;
  const tracker = await trackersByKey.get(ctx, trackerKey("thirdParty", serial));
  return tracker?.dogId && tracker.lastOwnerId === userId ? tracker : undefined;
}

function readJsonReport(text: string, now: number): TrackerReport {
  let body: unknown;
  try {
    body = JSON.parse(text);
  } catch (error) {
    throw badField("body", (error as SyntaxError).message);
  }
  const isForwarded = typeof body === "object" && body !== null && "position" in body;
  return isForwarded ? readTraccarForwarding(body, now) : readOsmAndJson(body, now);
}

async function readReport(request: IncomingMessage, now: number): Promise<TrackerReport> {
  const query = request.url?.split(/\?(.*)/s)[1];
  const body = String(await readBody(request, MAX_REPORT_BYTES)).trim();
  const saysJson = request.headers["content-type"]?.toLowerCase().startsWith("application/json");
  const isJson = saysJson ? body !== "" : !query && body.startsWith("{");
  return isJson
    ? readJsonReport(body, now)
    : readOsmAndQuery(new URLSearchParams(query || body), now);
}

export async function ingest(
  ctx: Context,
  secret: string,
  request: IncomingMessage,
): Promise<void> {
  const userId = await handlerWithSecret(ctx, secret);
  await requireTier(ctx, userId, "thirdPartyTracker");
  const { serial, readings, form } = await readReport(request, ctx.clock.now());
  const tracker = await thirdPartyTrackerOf(ctx, userId, serial);
  if (tracker) await takeReadings(ctx, tracker, readings);
  // Traccar forwards every device that it has, and would try a refused one again.
  else if (form !== "traccar") throw UNKNOWN_SERIAL;
}
