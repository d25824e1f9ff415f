import type { MapLayer, MapPress } from "@hgm/map/contract";
import { valueOf } from "@hgm/map/feed";
import type { Ground } from "@hgm/shared/schemas/ground";
import { i18n } from "../../i18n/i18n";
import type { Target } from "../../stores/live-view";

/** The object under the finger, if there is one. An area is not: it lies under most taps. */
export function tappedObject(
  { hits }: MapPress,
  ground: Ground,
  layers: readonly MapLayer[],
): Target | undefined {
  for (const hit of hits) {
    const pin = ground.pins.find(({ id }) => id === hit.id);
    if (pin) return { ...hit, name: pin.name, point: { lat: pin.lat, lon: pin.lon } };
    const content = layers.find(({ id }) => id === hit.layerId)?.content;
    const marker = content && valueOf(content).markers?.find(({ id }) => id === hit.id);
    if (marker) {
      const name = marker.label ?? i18n.t("live:map.spot");
      return { ...hit, name, point: { lat: marker.lat, lon: marker.lon } };
    }
  }
  return undefined;
}

/** The very point that was tapped, named by the area that it lies in. */
export function tappedSpot({ hits, point }: MapPress, ground: Ground): Target {
  const areas = ground.areas.filter((area) => hits.some(({ id }) => id === area.id));
  const area = areas.find(({ kind }) => kind === "outOfBounds") ?? areas[0];
  return area
    ? { layerId: "areas", id: area.id, name: area.name, point }
    : { layerId: "spot", id: "spot", name: i18n.t("live:map.spot"), point };
}
