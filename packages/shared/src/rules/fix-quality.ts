import { distanceM } from "../geo/measure";
import type { LatLon } from "../schemas/common";

export interface Placed extends LatLon {
  accuracyM: number;
  /** When it was taken, in epoch milliseconds. */
  at: number;
}

/** A clock may run this far ahead; such a fix counts as taken on arrival. */
const FUTURE_TOLERANCE_MS = 30_000;
/** Faster than a car on a forest road, which is how hunters and dogs move at their fastest. */
const TOP_SPEED_MS = 50;
const JUMP_SLACK_M = 500;

/** Receivers without a fix report 0,0, which lies in the Gulf of Guinea. */
export function isNowhere({ lat, lon }: LatLon): boolean {
  return Math.abs(lat) < 0.001 && Math.abs(lon) < 0.001;
}

export function isFuture(at: number, now: number): boolean {
  return at > now + FUTURE_TOLERANCE_MS;
}

/** Whether nothing could have travelled between two fixes in the time between them. */
function isJump(a: Placed, b: Placed): boolean {
  const reach = (TOP_SPEED_MS * Math.abs(b.at - a.at)) / 1000;
  return distanceM(a, b) > JUMP_SLACK_M + reach + a.accuracyM + b.accuracyM;
}

/** One subject's memory: its marker, and a jump that waits for a second fix to confirm it. */
export interface FixGate<Fix extends Placed = Placed> {
  newest?: Fix;
  doubted?: Fix;
}

/** `newest` moves the marker, `late` only fills in the track, and the rest change nothing. */
export type FixVerdict = "newest" | "late" | "repeat" | "jump" | "future" | "nowhere";

/**
 * Judges a subject's next fix and updates its gate. A jump is believed once the following fix
 * agrees with it, so one wild fix moves nothing and a real change of place freezes nothing.
 */
export function admitFix<Fix extends Placed>(
  gate: FixGate<Fix>,
  fix: Fix,
  now: number,
): FixVerdict {
  if (isNowhere(fix)) return "nowhere";
  if (isFuture(fix.at, now)) return "future";
  const { newest, doubted } = gate;
  if (newest) {
    if (fix.at === newest.at || fix.at === doubted?.at) return "repeat";
    const jumps = isJump(newest, fix);
    if (fix.at < newest.at) return jumps ? "jump" : "late";
    if (jumps && (!doubted || isJump(doubted, fix))) {
      gate.doubted = fix;
      return "jump";
    }
  }
  gate.newest = fix;
  gate.doubted = undefined;
  return "newest";
}

/** A track in time order, less each fix that jumps from both neighbours while they agree. */
export function withoutSpikes<Fix extends Placed>(track: readonly Fix[]): Fix[] {
  return track.filter((fix, index) => {
    const before = track[index - 1];
    const after = track[index + 1];
    return !(
      before &&
      after &&
      isJump(before, fix) &&
      isJump(fix, after) &&
      !isJump(before, after)
    );
  });
}
