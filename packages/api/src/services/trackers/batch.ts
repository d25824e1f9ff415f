import type { Reading } from "@hgm/shared/dogs/reading";
import { isFuture } from "@hgm/shared/rules/fix-quality";
import { readingSchema, type ReadingFault } from "@hgm/shared/schemas/trackers";
import { z } from "zod";

export const MAX_BATCH_BYTES = 3 * 1024 * 1024;
const MAX_FAULTS_LISTED = 20;
const reading = z.compile(readingSchema);

/**
 * Reads the own collar's batch. A reading without a usable time is dropped; any other bad field
 * costs only itself, so a broken battery gauge never hides where the dog is.
 */
export function readBatch(
  sent: unknown[],
  now: number,
): { readings: Reading[]; faults: ReadingFault[] } {
  const readings: Reading[] = [];
  const faults: ReadingFault[] = [];
  const fault = (index: number, field: string, message: string): void => {
    if (faults.length < MAX_FAULTS_LISTED) faults.push({ index, field, message });
  };

  sent.forEach((item, index) => {
    let result = reading.safeParse(item);
    if (!result.success) {
      const repaired: Record<string, unknown> = { ...(typeof item === "object" ? item : {}) };
      for (const { path, message } of result.error.issues) {
        const field = String(path[0] ?? "ts");
        fault(index, field, message);
        delete repaired[field];
      }
      if (repaired.ts === undefined) return;
      result = reading.safeParse(repaired);
      if (!result.success) return;
    }

    const { ts, lat, lon, accuracyM, batteryPct, barks } = result.data;
    const at = Date.parse(ts);
    if (isFuture(at, now)) return fault(index, "ts", "The time is in the future");
    readings.push({
      at,
      spot: lat == null || lon == null ? null : { lat, lon, accuracyM: accuracyM ?? null },
      batteryPct: batteryPct == null ? null : Math.round(batteryPct),
      barks: barks ?? null,
    });
  });
  return { readings, faults };
}
