import type { MapLayer, Marker } from "../contract";
import { ICONS } from "../icons";

export const CAMERAS_LAYER = "cameras";

export interface CameraOnMap {
  id: string;
  name: string;
  lat: number | null;
  lon: number | null;
  /** The address of its latest picture. */
  picture?: string;
  /** What needs attention, such as new pictures or silence. */
  detail?: string;
}

const CAMERA_FILL = "#334155";

export function camerasLayer(
  cameras: readonly CameraOnMap[],
  options: { draggable?: boolean } = {},
): MapLayer {
  const markers = cameras.flatMap(({ id, name, lat, lon, picture, detail }): Marker[] => {
    if (lat === null || lon === null) return [];
    const size = picture ? 48 : 32;
    const badge = {
      shape: "square",
      size,
      fill: CAMERA_FILL,
      icon: ICONS.camera,
      picture,
    } as const;
    return [{ id, lat, lon, badge, label: name, detail, quiet: true, ...options }];
  });
  return { id: CAMERAS_LAYER, content: { markers } };
}
