import type { MapLayer, Marker, Scheme } from "../contract";
import { PALETTES } from "../palette";

export const SHARED_POINTS_LAYER = "shared-points";

export type SharedPoint = Pick<Marker, "id" | "lat" | "lon" | "label" | "detail">;

const SPEECH_BUBBLE = "M4 5h16v11h-9l-4 4v-4H4z";

/** Places that hunters have pointed out in the chat. */
export function sharedPointsLayer(points: readonly SharedPoint[], scheme: Scheme): MapLayer {
  const badge = {
    shape: "square",
    size: 28,
    fill: PALETTES[scheme].pin,
    icon: SPEECH_BUBBLE,
  } as const;
  return {
    id: SHARED_POINTS_LAYER,
    content: { markers: points.map((point) => ({ ...point, badge, quiet: true })) },
  };
}
