import { createClient } from "@hgm/shared/api/client";
import { createDog } from "@hgm/shared/api/dogs";
import { setParticipation } from "@hgm/shared/api/hunts";
import { createPhoneCollar, sendReadings } from "@hgm/shared/api/trackers";
import { travel } from "@hgm/shared/geo/measure";
import { CENTRE, type Person } from "./people";

export function collarOf({ url }: { url: string }, secret: string) {
  const { call } = createClient({ baseUrl: url, token: () => secret });
  return (...readings: unknown[]) => call(sendReadings, { body: { readings } });
}

/** A dog with a spare phone for a collar. `send` reports as that collar. */
export async function newDog(
  server: { url: string },
  handler: Person,
  huntId?: string,
  name = "Tass",
) {
  const { id } = await handler.call(createDog, { body: { name } });
  const collar = await handler.call(createPhoneCollar, { params: { id } });
  if (huntId)
    await handler.call(setParticipation, { params: { id: huntId }, body: { dogIds: [id] } });
  return { id, params: { id }, ...collar, send: collarOf(server, collar.secret) };
}

/** A reading this far east of CENTRE. */
export function readingAt(at: number, eastM = 0, more: object = {}) {
  const ts = new Date(at).toISOString();
  return { ts, ...travel(CENTRE, 90, eastM), accuracyM: 5, batteryPct: 80, barks: 0, ...more };
}

/** Readings 5 s apart that end at `endAt`, oldest first. */
export function readingsUntil(endAt: number, count: number, { speedMps = 0, barks = 0 } = {}) {
  return Array.from({ length: count }, (_, index) =>
    readingAt(endAt - (count - 1 - index) * 5000, (index * 5 * speedMps) % 1500, { barks }),
  );
}
