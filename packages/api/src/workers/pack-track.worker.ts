import { isStale } from "@hgm/shared/rules/fix-age";
import type { DogState, SubjectType } from "@hgm/shared/schemas/fix";
import { distanceOnFoot, FASTEST_ON_FOOT_MS } from "@hgm/shared/tracks/distance";
import { encodeFilmPath } from "@hgm/shared/tracks/film-path";
import { stretchesOf } from "@hgm/shared/tracks/stretches";
import { readArchive, writeArchive } from "../services/diary/archive";

type FixRow = [
  at: number,
  lat: number,
  lon: number,
  accuracyM: number,
  batteryPct: number | null,
  state: DogState | null,
];

export interface PackOrder {
  subjectType: SubjectType;
  /** What is packed already. */
  archive?: Uint8Array;
  /** JSON arrays of fix rows, left as text so that the main thread never parses them. */
  slices: string[];
  startedAt: number;
}

export interface PackedTrack {
  archive: Uint8Array;
  filmPath: string;
  fixCount: number;
  distanceM: number;
}

/** Merges rows into a track by their time, so packing the same rows twice changes nothing. */
export default function packTrack({
  subjectType,
  archive,
  slices,
  startedAt,
}: PackOrder): PackedTrack {
  const byTime = new Map((archive ? readArchive(archive) : []).map((fix) => [fix.at, fix]));
  for (const slice of slices) {
    for (const [at, lat, lon, accuracyM, batteryPct, state] of JSON.parse(slice) as FixRow[]) {
      byTime.set(at, {
        at,
        lat,
        lon,
        accuracyM,
        batteryPct: batteryPct ?? undefined,
        state: state ?? undefined,
      });
    }
  }
  const fixes = [...byTime.values()].sort((a, b) => a.at - b.at);
  // A receiver's last known position can be hours old, and is no part of the hunt.
  const stretches = stretchesOf(fixes).filter(
    ([first, second]) => second ?? (first && !isStale(first.at, startedAt)),
  );
  return {
    archive: writeArchive(fixes),
    filmPath: encodeFilmPath(stretches),
    fixCount: fixes.length,
    distanceM: distanceOnFoot(stretches, FASTEST_ON_FOOT_MS[subjectType]),
  };
}
