import { raiseAlerts } from "@hgm/shared/dogs/alerts";
import { reportIntervalS, silenceLimitS } from "@hgm/shared/dogs/interval";
import { inOrder, type Reading } from "@hgm/shared/dogs/reading";
import { statusOf } from "@hgm/shared/dogs/status";
import { dogStatusEvent } from "@hgm/shared/realtime/dogs";
import { isFuture, isNowhere } from "@hgm/shared/rules/fix-quality";
import type { ReadingReceipt } from "@hgm/shared/schemas/trackers";
import type { Context } from "../../context";
import type { TrackerRow } from "../../db/schema/dogs";
import { rateLimit } from "../../lib/rate-limit";
import { Refusal } from "../../lib/refusal";
import { emit } from "../../realtime/audience";
import { alertHandler, landOf } from "../dogs/alerts";
import { dogFacts, isFollowed, liveOutingsOf, type DogFacts, type LiveOuting } from "../dogs/facts";
import { fileLateReadings } from "../dogs/late-readings";
import { readBatch } from "./batch";
import { extendLog, inTurn, loadLog, MAX_RECENT, type DogLog } from "./dog-log";
import { storeBacklog, storeReport } from "./reading-store";
import { showBacklog, showParty } from "./show-party";

const NOT_PAIRED = new Refusal(409, "not_paired", "The collar is on no dog. Keep the readings.");
const CONTENDED = new Refusal(503, "busy", "The dog's readings are coming by two ways. Try again.");
const MAX_TRIES = 5;
/** The longest that a third-party tracker is expected to wait between reports. */
const SLOWEST_INTERVAL_S = 600;

const reportsByTracker = rateLimit({ burst: 1000, perSecond: 20 });

interface Source {
  tracker: TrackerRow;
  dog: DogFacts;
  outings: LiveOuting[];
  wanted: boolean;
}

/** The own collar's batch, which a watch may also relay for a radio collar. */
export async function takeBatch(
  ctx: Context,
  tracker: TrackerRow,
  sent: unknown[],
): Promise<ReadingReceipt> {
  const { readings, faults } = readBatch(sent, ctx.clock.now());
  const intervalS = await takeReadings(ctx, tracker, readings);
  const now = new Date(ctx.clock.now()).toISOString();
  return { intervalS, now, faults: faults.length > 0 ? faults : undefined };
}

/** The one way in for every kind of tracker. Resolves, once all is stored, to the next interval. */
export async function takeReadings(
  ctx: Context,
  tracker: TrackerRow,
  sent: Reading[],
): Promise<number> {
  reportsByTracker.take(ctx, tracker.key);
  const dog = tracker.dogId ? await dogFacts.get(ctx, tracker.dogId) : undefined;
  if (!dog) throw NOT_PAIRED;
  const outings = await liveOutingsOf(ctx, dog);
  const source = { tracker, dog, outings, wanted: outings.length > 0 || isFollowed(ctx, dog) };

  const [from, now] = [tracker.countsFrom?.getTime() ?? 0, ctx.clock.now()];
  const readings = inOrder(
    sent
      .filter(({ at }) => at >= from && !isFuture(at, now))
      .map((reading) =>
        reading.spot && isNowhere(reading.spot) ? { ...reading, spot: null } : reading,
      ),
  );

  // The present goes first, so that no backlog delays it.
  const present = readings.slice(-MAX_RECENT);
  const { log, shown } = await inTurn(ctx, dog.id, (slot) =>
    takePresent(ctx, source, slot, present),
  );
  const backlog = readings.slice(0, -MAX_RECENT);
  await storeBacklog(ctx, { dogId: dog.id, serial: tracker.serial, readings: backlog });
  if (outings.length > 0 && shown < readings.length)
    await showBacklog(ctx, dog.id, outings, readings.slice(0, readings.length - shown));
  await fileLateReadings(ctx, dog.id, readings);
  return reportIntervalS(source.wanted, log.memory?.batteryPct ?? null);
}

async function takePresent(
  ctx: Context,
  source: Source,
  slot: { log?: DogLog },
  readings: Reading[],
): Promise<{ log: DogLog; shown: number }> {
  const { tracker, dog, outings, wanted } = source;
  const land = outings[0] ? await landOf(ctx, outings[0].hunt) : null;
  for (let tries = 0; tries < MAX_TRIES; tries++) {
    const log = (slot.log ??= await loadLog(ctx, dog.id, tracker.serial));
    const { recent, memory, judged } = extendLog(log, readings);
    if (!memory) return { log, shown: 0 };

    const now = ctx.clock.now();
    const status = statusOf(memory, now);
    const { told, alerts } = raiseAlerts(log.told, memory, land, now);
    const intervalS =
      tracker.kind === "thirdParty"
        ? usualGapS(recent)
        : reportIntervalS(wanted, memory.batteryPct);
    const write = {
      dogId: dog.id,
      serial: tracker.serial,
      readings,
      revision: log.revision,
      status,
      told,
      lostAt: now + silenceLimitS(intervalS) * 1000,
    };
    // First, so that the party sees the dog at once, and even while nothing can be stored.
    await showParty(ctx, dog.id, outings, judged);
    const stored = await storeReport(ctx, write, alerts.length > 0 || isFollowed(ctx, dog));
    slot.log = stored ? { revision: log.revision + 1, recent, memory, status, told } : undefined;
    if (!slot.log) continue;

    if (isFollowed(ctx, dog))
      emit(ctx, { userIds: [dog.ownerId] }, dogStatusEvent, { dogId: dog.id, status });
    for (const alert of alerts) await alertHandler(ctx, dog, alert, status);
    return { log: slot.log, shown: judged.length };
  }
  throw CONTENDED;
}

/** A third-party tracker keeps its own pace, which only its readings tell. */
function usualGapS(recent: Reading[]): number {
  const gapsS = recent.slice(1).map(({ at }, index) => (at - (recent[index]?.at ?? at)) / 1000);
  return gapsS.length > 0 ? Math.max(...gapsS.slice(-5)) : SLOWEST_INTERVAL_S;
}
