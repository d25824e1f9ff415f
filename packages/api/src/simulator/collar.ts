import { setTimeout as sleep } from "node:timers/promises";
import { CallFailure, createClient } from "@hgm/shared/api/client";
import { sendReadings } from "@hgm/shared/api/trackers";
import { MAX_READINGS_PER_CALL, type SentReading } from "@hgm/shared/schemas/trackers";
import type { Moment } from "./dogs-day";

export interface CollarRun {
  url: string;
  secret: string;
  day: Iterable<Moment>;
  /** When the dog was released. What lies in the past is sent at once, as from the buffer. */
  releasedAt: number;
  signal?: AbortSignal;
  onScene?: (scene: Moment["scene"]) => void;
}

/**
 * Plays a day through the real endpoint as firmware should: it keeps to the interval of the last
 * reply, buffers without coverage, and sends the newest readings first.
 */
export async function playCollar(run: CollarRun): Promise<void> {
  const client = createClient({ baseUrl: run.url, token: () => run.secret });
  const buffer: SentReading[] = [];
  let intervalS = 0;
  let takenS = -Infinity;
  let barks = 0;
  let scene: Moment["scene"] | undefined;

  async function flush(): Promise<void> {
    while (buffer.length > 0) {
      const readings = buffer.slice(-MAX_READINGS_PER_CALL).reverse();
      ({ intervalS } = await client.call(sendReadings, { body: { readings } }));
      buffer.length -= readings.length;
    }
  }

  async function tryFlush(): Promise<void> {
    await flush().catch((error: unknown) => {
      if (!(error instanceof CallFailure && error.passing)) throw error;
    });
  }

  for (const moment of run.day) {
    const at = run.releasedAt + moment.offsetS * 1000;
    const isPast = at <= Date.now();
    if (!isPast) {
      if (moment.covered) await tryFlush();
      await sleep(Math.max(0, at - Date.now()), undefined, { signal: run.signal });
    }
    if (moment.scene !== scene) run.onScene?.((scene = moment.scene));

    barks += moment.barks;
    if (moment.offsetS - takenS < intervalS) continue;
    const { lat, lon, accuracyM, batteryPct } = moment;
    buffer.push({ ts: new Date(at).toISOString(), lat, lon, accuracyM, batteryPct, barks });
    takenS = moment.offsetS;
    barks = 0;
  }
  await flush();
}
