import { isStale } from "@hgm/shared/rules/fix-age";
import type { SubjectType } from "@hgm/shared/schemas/fix";
import { distanceOnFoot, FASTEST_ON_FOOT_MS } from "@hgm/shared/tracks/distance";
import { encodeFilmPath } from "@hgm/shared/tracks/film-path";
import { stretchesOf } from "@hgm/shared/tracks/stretches";
import { fixesInColumns, readArchive, writeArchive } from "../services/diary/archive";

export interface PackOrder {
  subjectType: SubjectType;
  /** What is packed already. */
  archive?: Uint8Array;
  /** The `columns` of each new slice. */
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
    for (const fix of fixesInColumns(JSON.parse(slice) as number[][])) byTime.set(fix.at, fix);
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
