import type { Told } from "@hgm/shared/dogs/alerts";
import { inOrder, type Reading } from "@hgm/shared/dogs/reading";
import {
  judgeReadings,
  MEMORY_MS,
  type DogMemory,
  type JudgedReading,
} from "@hgm/shared/dogs/state";
import { recall } from "@hgm/shared/dogs/status";
import type { DogStatus } from "@hgm/shared/schemas/dogs";
import { and, eq, gte, inArray } from "drizzle-orm";
import { LRUCache } from "lru-cache";
import { perServer, type Context } from "../../context";
import { dogStatuses, trackerReadings } from "../../db/schema/dogs";
import { readTogether } from "../../lib/read-together";
import { notFound } from "../../lib/refusal";
import { loadReadings } from "./reading-store";

/** Ten minutes of a collar that reports every second. */
export const MAX_RECENT = 600;

/** A server's working copy of a dog's last minutes, good for as long as `revision` is the stored one. */
export interface DogLog {
  revision: number;
  recent: Reading[];
  memory: DogMemory | null;
  status: DogStatus | null;
  told: Told;
}

interface Slot {
  log?: DogLog;
  turn: Promise<unknown>;
}

const slotsOf = perServer(
  () => new LRUCache<string, Slot>({ max: 10_000, ttl: MEMORY_MS, updateAgeOnGet: true }),
);

/** Runs `work` once the dog's earlier reports are done. It leaves in the slot what it has stored. */
export function inTurn<Result>(
  ctx: Context,
  dogId: string,
  work: (slot: { log?: DogLog }) => Promise<Result>,
): Promise<Result> {
  const slots = slotsOf(ctx);
  const slot = slots.get(dogId) ?? { turn: Promise.resolve() };
  slots.set(dogId, slot);
  const result = slot.turn.then(() => work(slot));
  slot.turn = result.catch(() => {});
  return result;
}

const statusRows = readTogether(
  ({ db }, dogIds) => db.select().from(dogStatuses).where(inArray(dogStatuses.dogId, dogIds)),
  ({ dogId }) => dogId,
);

export async function loadLog(ctx: Context, dogId: string, serial: string): Promise<DogLog> {
  const [row] = await statusRows(ctx, dogId);
  if (!row) throw notFound("dog");
  const { revision, status, told } = row;
  if (!status) return { revision, status, told, recent: [], memory: null };
  const from = new Date(Date.parse(status.readAt) - MEMORY_MS);
  const own = and(gte(trackerReadings.ts, from), eq(trackerReadings.serial, serial));
  const recent = await loadReadings(ctx, dogId, own, { last: MAX_RECENT });
  const { memory } = judgeReadings(recent);
  return { revision, status, told, recent, memory: memory && recall(memory, status) };
}

/** Adds readings in time order. One that is late has the last minutes judged afresh. */
export function extendLog(
  log: DogLog,
  readings: Reading[],
): Pick<DogLog, "recent" | "memory"> & { judged: JudgedReading[] } {
  const follows = (readings[0]?.at ?? Infinity) > (log.memory?.at ?? -Infinity);
  const all = follows ? [...log.recent, ...readings] : inOrder([...log.recent, ...readings]);
  const horizon = (all.at(-1)?.at ?? 0) - MEMORY_MS;
  const recent = all.filter(({ at }) => at >= horizon).slice(-MAX_RECENT);
  if (follows) return { recent, ...judgeReadings(readings, log.memory) };

  const { judged, memory } = judgeReadings(recent);
  const times = new Set(readings.map(({ at }) => at));
  return {
    recent,
    memory: memory && recall(memory, log.status),
    judged: judged.filter(({ reading }) => times.has(reading.at)),
  };
}
