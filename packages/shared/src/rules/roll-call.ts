import type { Participant } from "../schemas/hunt";
import type { RollEntry, RollStatus } from "../schemas/leading";

/** "At the stand" holds only for the stand that it was said of. */
export function rollStatusOf(roll: readonly RollEntry[], hunter: Participant): RollStatus {
  const entry = roll.find((one) => one.huntId === hunter.huntId && one.userId === hunter.userId);
  if (!entry || (entry.status === "atStand" && entry.standId !== hunter.standId)) return "onTheWay";
  return entry.status;
}

/** Keeps each hunter's latest word, in whatever order it is heard. */
export function mergeRoll(known: readonly RollEntry[], news: readonly RollEntry[]): RollEntry[] {
  const latest = new Map<string, RollEntry>();
  for (const entry of [...known, ...news]) {
    const key = `${entry.huntId}/${entry.userId}`;
    if (entry.ts >= (latest.get(key)?.ts ?? "")) latest.set(key, entry);
  }
  return [...latest.values()];
}
