import { bearingDeg, distanceM } from "@hgm/shared/geo/measure";
import { isStale } from "@hgm/shared/rules/fix-age";
import type { LatLon } from "@hgm/shared/schemas/common";
import type { WatchFeed, WatchSubject } from "@hgm/shared/schemas/watch";

export interface Sighting extends WatchSubject {
  stale: boolean;
  /** From the wearer. Missing when either of the two cannot be placed. */
  way?: { metres: number; bearing: number };
}

/** The wearer's newer position of the watch's and the phone's. From a stale one, directions would lie. */
export function wearerAt(
  feed: WatchFeed,
  onWrist: (LatLon & { at: number }) | null,
  now: number,
): LatLon | undefined {
  const onPhone = feed.own && { ...feed.own, at: Date.parse(feed.own.ts) };
  return [onWrist, onPhone]
    .flatMap((fix) => (fix && !isStale(fix.at, now) ? fix : []))
    .sort((a, b) => b.at - a.at)[0];
}

/** The nearest first, and those who cannot be placed last. */
export function sightingsFrom(
  wearer: LatLon | undefined,
  subjects: WatchSubject[],
  now: number,
): Sighting[] {
  const sightings = subjects.map((subject): Sighting => {
    const { fix } = subject;
    const way =
      wearer && fix
        ? { metres: distanceM(wearer, fix), bearing: bearingDeg(wearer, fix) }
        : undefined;
    return { ...subject, way, stale: !!fix && isStale(Date.parse(fix.ts), now) };
  });
  return sightings.sort(
    (a, b) => (a.way?.metres ?? Number.MAX_VALUE) - (b.way?.metres ?? Number.MAX_VALUE),
  );
}
