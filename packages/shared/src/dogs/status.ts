import type { DogStatus } from "../schemas/dogs";
import { isoOf } from "../time";
import { speedOf } from "./motion";
import type { DogMemory } from "./state";
import { barksPerMinute } from "./voice";

/** A speed is worth showing only beside a fix about as new as the reading. */
const SPEED_KNOWN_MS = 60_000;

export function statusOf(memory: DogMemory, heardAt: number): DogStatus {
  const { at, motion, gate } = memory;
  const fix = gate.newest;
  const speedKnown = motion && fix && at - fix.at <= SPEED_KNOWN_MS;
  return {
    state: memory.state,
    stateSince: isoOf(memory.stateSince),
    readAt: isoOf(at),
    heardAt: isoOf(heardAt),
    fix: fix ? { lat: fix.lat, lon: fix.lon, accuracyM: fix.accuracyM, ts: isoOf(fix.at) } : null,
    speedMps: speedKnown ? Math.round(speedOf(motion) * 10) / 10 : null,
    barksPerMinute: memory.hasBarkSensor ? barksPerMinute(memory.voice, at) : null,
    batteryPct: memory.batteryPct,
  };
}

/**
 * A memory rebuilt from the last minutes of readings, completed with what a stored status knows
 * from before them: the last fix and battery level, the bark sensor, and how long the state has held.
 */
export function recall(rebuilt: DogMemory, status: DogStatus | null): DogMemory {
  if (!status) return rebuilt;
  const known = status.fix && { ...status.fix, at: Date.parse(status.fix.ts) };
  const unchanged =
    rebuilt.state === status.state && rebuilt.stateSince <= Date.parse(status.readAt);
  return {
    ...rebuilt,
    stateSince: Math.min(rebuilt.stateSince, unchanged ? Date.parse(status.stateSince) : Infinity),
    gate: rebuilt.gate.newest || !known ? rebuilt.gate : { newest: known },
    batteryPct: rebuilt.batteryPct ?? status.batteryPct,
    hasBarkSensor: rebuilt.hasBarkSensor || status.barksPerMinute !== null,
  };
}
