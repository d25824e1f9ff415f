import { setImmediate } from "node:timers/promises";
import type { Reading } from "@hgm/shared/dogs/reading";
import { judgeReadings, type DogMemory, type JudgedReading } from "@hgm/shared/dogs/state";
import { isStale } from "@hgm/shared/rules/fix-age";
import type { Context } from "../../context";
import type { LiveOuting } from "../dogs/facts";
import { fixesOfDog } from "../dogs/fixes";
import { publishFixes } from "../positions/positions";

/** So many readings are judged in a few milliseconds, after which live positions get their turn. */
const JUDGED_AT_ONCE = 250;

/** The party gets the track from when the dog joined them, and where it is now in any case. */
export async function showParty(
  ctx: Context,
  dogId: string,
  outings: LiveOuting[],
  judged: JudgedReading[],
): Promise<void> {
  if (outings.length === 0) return;
  const fixes = fixesOfDog(dogId, judged);
  const current = fixes.findLast(({ at }) => !isStale(at, ctx.clock.now()));
  for (const { hunt, since } of outings) {
    await publishFixes(
      ctx,
      hunt.id,
      fixes.filter((fix) => fix.at >= since || fix === current),
    );
  }
}

/** Fills in the track with readings from a collar's buffer, which are in time order. */
export async function showBacklog(
  ctx: Context,
  dogId: string,
  outings: LiveOuting[],
  readings: Reading[],
): Promise<void> {
  let before: DogMemory | null = null;
  for (let start = 0; start < readings.length; start += JUDGED_AT_ONCE) {
    const { judged, memory } = judgeReadings(readings.slice(start, start + JUDGED_AT_ONCE), before);
    before = memory;
    await showParty(ctx, dogId, outings, judged);
    await setImmediate();
  }
}
