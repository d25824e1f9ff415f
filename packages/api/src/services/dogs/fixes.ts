import type { JudgedReading } from "@hgm/shared/dogs/state";
import type { SubjectFix } from "@hgm/shared/schemas/fix";

/** Those of the readings that have a believable position, as a hunt takes them. */
export function fixesOfDog(dogId: string, judged: JudgedReading[]): SubjectFix[] {
  return judged.flatMap(({ fix, state, reading }): SubjectFix[] => {
    const batteryPct = reading.batteryPct ?? undefined;
    return fix ? [{ ...fix, subjectType: "dog", subjectId: dogId, state, batteryPct }] : [];
  });
}
