import { admitFix, type FixGate, type Placed } from "../rules/fix-quality";
import type { DogState } from "../schemas/fix";
import { advanceMotion, startMotion, type Motion } from "./motion";
import { fixOf, type Reading } from "./reading";
import { advanceVoice, SILENT, type Voice } from "./voice";

/** All that a dog's readings so far say about it. */
export interface DogMemory {
  /** When the newest reading was taken. */
  at: number;
  state: DogState;
  stateSince: number;
  /** `newest` is where the dog was last located. */
  gate: FixGate;
  motion: Motion | null;
  voice: Voice;
  batteryPct: number | null;
  hasBarkSensor: boolean;
}

/** A reading with its state. Its fix is null too when it jumped. */
export interface JudgedReading {
  reading: Reading;
  fix: Placed | null;
  state: DogState;
  /** Whether the dog stood in one place, barking or not. */
  resting: boolean;
}

/** Readings further back than this say nothing about the present one. */
export const MEMORY_MS = 10 * 60_000;
/** Treed is barking in one place for this long: a standing bay. */
const TREED_AFTER_MS = 60_000;
/** Without a fix this recent, no one can say that the dog is in one place. */
const PLACE_KNOWN_MS = 120_000;
/** A position from a mast or Wi-Fi is too vague to tell moving from still. */
const MAX_MOTION_ACCURACY_M = 100;

/** The one rule for a dog's state: what is known after the next reading, in time order. */
export function advanceDog(before: DogMemory | null, reading: Reading): DogMemory {
  const { at } = reading;
  const recent = before && at - before.at <= MEMORY_MS ? before : null;
  const voice = advanceVoice(recent?.voice ?? SILENT, at, reading.barks);

  const gate = { ...before?.gate };
  const fix = fixOf(reading);
  let motion = recent?.motion ?? null;
  if (fix && admitFix(gate, fix, at) === "newest" && fix.accuracyM <= MAX_MOTION_ACCURACY_M) {
    motion = motion ? advanceMotion(motion, fix) : startMotion(fix);
  }

  const state = stateOf(motion, voice, at);
  return {
    at,
    state,
    stateSince: recent?.state === state ? recent.stateSince : at,
    gate,
    motion,
    voice,
    batteryPct: reading.batteryPct ?? before?.batteryPct ?? null,
    hasBarkSensor: reading.barks !== null || (before?.hasBarkSensor ?? false),
  };
}

function stateOf(motion: Motion | null, { barkingSince }: Voice, at: number): DogState {
  if (barkingSince === null) return motion && !motion.rest ? "moving" : "still";
  const locatedAt = motion?.recent[motion.recent.length - 1]?.at ?? -Infinity;
  if (!motion?.rest || at - locatedAt > PLACE_KNOWN_MS) return "barking";
  return at - Math.max(barkingSince, motion.since) >= TREED_AFTER_MS ? "treed" : "barking";
}

/** Runs `advanceDog` over readings in time order. */
export function judgeReadings(
  readings: Reading[],
  start: DogMemory | null = null,
): { judged: JudgedReading[]; memory: DogMemory | null } {
  let memory = start;
  const judged = readings.map((reading): JudgedReading => {
    memory = advanceDog(memory, reading);
    const { state, gate, motion } = memory;
    const fix = gate.newest?.at === reading.at ? gate.newest : null;
    return { reading, fix, state, resting: !motion || motion.rest !== null };
  });
  return { judged, memory };
}

export function isBarking(state: DogState | undefined): boolean {
  return state === "barking" || state === "treed";
}
