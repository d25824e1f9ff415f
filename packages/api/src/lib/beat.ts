/**
 * A tick ten times a second, on which work that can wait a moment is done together. A hundred fixes
 * in a row cost far less than the same hundred one by one, each waking the process with cold caches.
 */
import { setTimeout } from "node:timers/promises";

const BEAT_MS = 100;
/** Node's timers can fire a millisecond or two early by this clock. */
const SLACK_MS = 5;

/** On the clock of `performance.now()`. */
export function lastBeat(): number {
  return Math.floor((performance.now() + SLACK_MS) / BEAT_MS) * BEAT_MS;
}

/** Until the next beat, or a later one. */
export function msUntilBeat(notBefore: number = 0): number {
  return Math.max(notBefore, lastBeat() + BEAT_MS) - performance.now();
}

let coming: Promise<void> | undefined;

export function nextBeat(): Promise<void> {
  return (coming ??= setTimeout(msUntilBeat()).then(() => (coming = undefined)));
}
