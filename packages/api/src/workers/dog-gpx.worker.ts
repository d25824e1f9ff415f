import { writeGpx, type GpxTrack } from "@hgm/shared/gpx/write";

export default function writeDogGpx(track: GpxTrack): string {
  return writeGpx({ tracks: [track] });
}
