import type { CameraTarget } from "@hgm/map/contract";
import type { Actor } from "@hgm/map/layers/film";
import { toPosition } from "@hgm/shared/geo/measure";
import { boundsOf } from "@hgm/shared/geo/outline";
import { boundsAround } from "@hgm/shared/geo/rings";
import { boxAround } from "@hgm/shared/geo/tiles";
import type { LatLon } from "@hgm/shared/schemas/common";
import type { DiaryEntry } from "@hgm/shared/schemas/diary";

/** A short hunt is shown with this much around its middle, so that the place can be recognised. */
const LEAST_RADIUS_M = 600;

/** Where the hunt took place: its events, and its tracks but for the drive to and from the ground. */
export function sceneOf({ ground, events }: DiaryEntry, actors: Actor[]): CameraTarget | undefined {
  const [west, south, east, north] = boundsOf(ground.boundary);
  const isOnGround = ({ lat, lon }: LatLon): boolean =>
    lon >= west && lon <= east && lat >= south && lat <= north;
  const tracks = actors.flatMap(({ stretches }) => stretches.flat());
  const onGround = tracks.filter(isOnGround);
  const points: LatLon[] = [...events, ...(onGround.length > 0 ? onGround : tracks)];
  if (points.length === 0) return undefined;
  const bounds = boundsAround(points.map(toPosition));
  const middle = { lon: (bounds[0] + bounds[2]) / 2, lat: (bounds[1] + bounds[3]) / 2 };
  const least = boxAround(middle, LEAST_RADIUS_M);
  return {
    bounds: boundsAround([bounds, least].flatMap((box) => [box.slice(0, 2), box.slice(2)])),
  };
}
