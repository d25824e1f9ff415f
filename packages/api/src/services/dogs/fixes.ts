import type { JudgedReading } from "@hgm/shared/dogs/state";
import type { SubjectFix } from "@hgm/shared/schemas/fix";

/** Those of the readings that have a believable position, as a hunt takes them. */
export function fixesOfDog(dogId: string, judged: JudgedReading[]): SubjectFix[] {
  const fixes: SubjectFix[] = [];
  for (const { fix, state, reading } of judged) {
    if (!fix) continue;
    const { lat, lon, accuracyM, at } = fix;
    const batteryPct = reading.batteryPct ?? undefined;
    fixes.push({
      subjectType: "dog",
      subjectId: dogId,
      lat,
      lon,
      accuracyM,
      at,
      batteryPct,
      state,
    });
  }
  return fixes;
}
