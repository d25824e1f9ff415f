import { withoutSpikes } from "@hgm/shared/rules/fix-quality";
import { type SubjectFix, TRAIL_MS } from "@hgm/shared/schemas/fix";

/** What is known of where a hunt's hunters and dogs are, by subject id. */
export interface Tracks {
  fixes: Record<string, SubjectFix>;
  /** Each dog's last 15 minutes, in time order. */
  trails: Record<string, SubjectFix[]>;
}

export const NO_TRACKS: Tracks = { fixes: {}, trails: {} };

/** Fixes may come late, twice or in any order: the newest taken is the marker. */
export function withFixes(tracks: Tracks, arrived: readonly SubjectFix[]): Tracks {
  const fixes = { ...tracks.fixes };
  const added = new Map<string, SubjectFix[]>();
  for (const fix of arrived) {
    const id = fix.subjectId;
    if (fix.at >= (fixes[id]?.at ?? -Infinity)) fixes[id] = fix;
    if (fix.subjectType !== "dog") continue;
    if (!added.has(id)) added.set(id, []);
    added.get(id)?.push(fix);
  }

  const trails = { ...tracks.trails };
  for (const [id, more] of added) trails[id] = merged(trails[id] ?? [], more);
  return { fixes, trails };
}

/** Only the part that the new fixes touch is sorted and checked again: most often the last step. */
function merged(trail: SubjectFix[], more: SubjectFix[]): SubjectFix[] {
  const earliest = more.reduce((at, fix) => Math.min(at, fix.at), Infinity);
  const settled = Math.max(0, trail.filter((fix) => fix.at < earliest).length - 2);
  const rest = [...trail.slice(settled), ...more]
    .sort((a, b) => a.at - b.at)
    .filter((fix, index, all) => fix.at !== all[index + 1]?.at);
  return [...trail.slice(0, settled), ...withoutSpikes(rest)];
}

/** Cuts trails to their 15 minutes, and keeps the same objects wherever nothing is cut. */
export function trimTrails(trails: Tracks["trails"], now: number): Tracks["trails"] {
  const isRecent = (fix: SubjectFix): boolean => now - fix.at <= TRAIL_MS;
  let trimmed = trails;
  for (const [id, trail] of Object.entries(trails)) {
    if (trail[0] && !isRecent(trail[0])) trimmed = { ...trimmed, [id]: trail.filter(isRecent) };
  }
  return trimmed;
}

export function withoutSubject({ fixes, trails }: Tracks, subjectId: string): Tracks {
  const { [subjectId]: _fix, ...otherFixes } = fixes;
  const { [subjectId]: _trail, ...otherTrails } = trails;
  return { fixes: otherFixes, trails: otherTrails };
}
