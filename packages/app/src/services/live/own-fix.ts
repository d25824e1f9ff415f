import { stampCorrectionMs } from "@hgm/shared/rules/fix-age";
import { admitFix, type FixGate, type Placed } from "@hgm/shared/rules/fix-quality";
import type { FixInput } from "@hgm/shared/schemas/fix";
import { getBatteryLevelAsync } from "expo-battery";
import type { LocationObject } from "expo-location";
import { useOwnPosition } from "../../stores/own-position";
import { serverNow } from "../clock";

/** A receiver that does not rate its fix is not trusted to be close. */
const UNRATED_ACCURACY_M = 100;

let gate: FixGate = {};

/** Takes in what the receiver gave, in any order, and returns the believable fixes, oldest first. */
export function takeLocations(locations: readonly LocationObject[]): Placed[] {
  const ordered = [...locations].sort((a, b) => a.timestamp - b.timestamp);
  const now = serverNow();
  const correction = stampCorrectionMs(ordered.at(-1)?.timestamp ?? now, Date.now(), now);
  // A clock that has since been put back must not leave the last fix ahead of all new ones.
  if (gate.newest && gate.newest.at > now) gate = {};

  const fixes = ordered
    // iOS marks a fix that has no position by a negative accuracy.
    .filter(({ coords }) => (coords.accuracy ?? 0) >= 0)
    .map(({ coords, timestamp }) => ({
      lat: coords.latitude,
      lon: coords.longitude,
      accuracyM: coords.accuracy ?? UNRATED_ACCURACY_M,
      at: Math.round(timestamp + correction),
    }))
    .filter((fix) => admitFix(gate, fix, now) === "newest");
  const fix = fixes.at(-1);
  if (fix) useOwnPosition.setState({ fix });
  return fixes;
}

export function forgetOwnFix(): void {
  gate = {};
  useOwnPosition.setState({ fix: null });
}

/** Undefined on a device that does not tell. */
export async function batteryPct(): Promise<number | undefined> {
  const level = await getBatteryLevelAsync().catch(() => -1);
  return level < 0 ? undefined : Math.round(level * 100);
}

export function fixInput({ at, ...place }: Placed, battery: number | undefined): FixInput {
  return { ...place, ts: new Date(at).toISOString(), batteryPct: battery };
}
