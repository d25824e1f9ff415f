import { MINUTE_MS } from "../time";

/** What a dog's bark counts add up to. */
export interface Voice {
  /** The last minute's counts, each over the time from `from` to `at`. */
  counts: { from: number; at: number; barks: number }[];
  /** When the present stretch of barking began, or null in silence. */
  barkingSince: number | null;
  lastBarkAt: number | null;
}

export const SILENT: Voice = { counts: [], barkingSince: null, lastBarkAt: null };

/** Barking begins at four barks within this time, and ends after as long without one. */
const STRETCH_MS = 20_000;
const BARKS_TO_BEGIN = 4;
/** What a count is taken to cover when no count came shortly before it. */
const FIRST_COUNT_MS = 10_000;
const MIN_SPACING_MS = 1_000;

/** `barks` is null when a reading carries no count; time passes all the same. */
export function advanceVoice(voice: Voice, at: number, barks: number | null): Voice {
  const counts = voice.counts.filter((count) => at - count.at < MINUTE_MS);
  if (barks !== null) {
    const previous = voice.counts[voice.counts.length - 1];
    if (previous && at - previous.from < MIN_SPACING_MS) {
      counts[counts.length - 1] = { from: previous.from, at, barks: previous.barks + barks };
    } else counts.push({ from: previous?.at ?? at - FIRST_COUNT_MS, at, barks });
  }

  const lastBarkAt = barks ? at : voice.lastBarkAt;
  const quiet = lastBarkAt === null || at - lastBarkAt >= STRETCH_MS;
  if (quiet) return { counts, barkingSince: null, lastBarkAt };
  // A collar that reports seldom hides the silences, but so few barks must have left one.
  const newest = counts[counts.length - 1];
  const paused = barks && newest && (at - newest.from) / (newest.barks + 1) >= STRETCH_MS;
  if (voice.barkingSince !== null && !paused) return { ...voice, counts, lastBarkAt };
  const begins = barksAfter(counts, at - STRETCH_MS) >= BARKS_TO_BEGIN;
  return { counts, barkingSince: begins ? at : null, lastBarkAt };
}

/** The barks of the minute before `at`. */
export function barksPerMinute({ counts }: Voice, at: number): number {
  return Math.round(barksAfter(counts, at - MINUTE_MS));
}

/** A count that began earlier gives its share. */
function barksAfter(counts: Voice["counts"], start: number): number {
  let total = 0;
  for (const { from, at, barks } of counts) {
    if (at > start) total += barks * Math.min(1, (at - start) / (at - from));
  }
  return total;
}
