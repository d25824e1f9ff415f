import { writeGpx, type GpxPoint } from "@hgm/shared/gpx/write";
import { splitAtGaps } from "@hgm/shared/tracks/stretches";
import { readArchive, type ArchivedFix } from "../services/diary/archive";

const pointOf = ({ lat, lon, at }: ArchivedFix): GpxPoint => ({
  lat,
  lon,
  time: new Date(at).toISOString(),
});

export default function trackGpx({ name, archive }: { name: string; archive: Uint8Array }): string {
  const segments = splitAtGaps(readArchive(archive)).map((stretch) => stretch.map(pointOf));
  return writeGpx({ name, tracks: [{ name, segments }] });
}
