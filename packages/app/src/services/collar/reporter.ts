import { createBarkCounter, type BarkSensitivity } from "@hgm/shared/dogs/bark-counter";
import { createLevelMeter } from "@hgm/shared/dogs/sound-level";
import type { Placed } from "@hgm/shared/rules/fix-quality";
import type { LocationObject } from "expo-location";
import { useCollar } from "../../stores/collar";
import { serverNow } from "../clock";
import { batteryPct, fixInput, takeLocations } from "../live/own-fix";
import { bufferReading } from "./buffer";
import { isCollar, reportIntervalMs, sendBuffered } from "./uplink";

/** A fix that comes this much early still counts as on time. */
const EARLY_MS = 1000;
/** How long past its time a reading waits for a fix before it goes without one. */
const FIX_WAIT_MS = 4000;

let takenAt = 0;
/** Null until the microphone has given sound since the last reading, so that deaf is not silent. */
let barks: number | null = null;

async function takeReading(at: number, fix?: Placed): Promise<void> {
  const counted = barks;
  takenAt = at;
  barks = null;
  const battery = await batteryPct();
  const reading = fix
    ? fixInput(fix, battery)
    : { ts: new Date(at).toISOString(), batteryPct: battery };
  await bufferReading({ ...reading, barks: counted });
}

/** A clock that has been put back must not silence the collar until it has caught up. */
function isDue(at: number, lateMs: number): boolean {
  return at - takenAt >= reportIntervalMs() + lateMs || takenAt > serverNow();
}

/** Turns the receiver's fixes into readings. Resolves to false once this phone is no collar. */
export async function reportLocations(locations: LocationObject[]): Promise<boolean> {
  if (!(await isCollar())) return false;
  const before = takenAt;
  for (const fix of takeLocations(locations)) {
    if (isDue(fix.at, -EARLY_MS)) await takeReading(fix.at, fix);
  }
  if (takenAt !== before) await sendBuffered();
  return isCollar();
}

/** Call every second. Without a fix, the handler still gets the barks and the battery. */
export async function reportIfSilent(): Promise<void> {
  if (!(await isCollar()) || !isDue(serverNow(), FIX_WAIT_MS)) return;
  await takeReading(serverNow());
  await sendBuffered();
}

/** Takes the microphone's samples, and keeps nothing of them but a count. */
export function countBarks(
  sensitivity: BarkSensitivity,
): (samples: Float32Array, sampleRate: number) => void {
  const counter = createBarkCounter(sensitivity);
  return createLevelMeter(({ levelDb, atMs }) => {
    // Android gives an app in the background pure zeros.
    if (levelDb > -Infinity) barks ??= 0;
    if (!counter.hear(levelDb, atMs)) return;
    barks = (barks ?? 0) + 1;
    useCollar.setState((collar) => ({ barks: collar.barks + 1 }));
  });
}
