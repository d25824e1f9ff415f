import { travel } from "@hgm/shared/geo/measure";
import { sectorOutline } from "@hgm/shared/geo/sector";
import type { NoShootSector, Pin, PinKind } from "@hgm/shared/schemas/ground";
import type { Feature } from "geojson";
import type { Badge, MapLayer, Marker, Scheme } from "../contract";
import { ICONS } from "../icons";
import { PALETTES } from "../palette";

export const PINS_LAYER = "pins";

export type PinOnMap = Pick<Pin, "id" | "kind" | "name" | "lat" | "lon"> &
  Partial<Pick<Pin, "noShootSectors">>;

/** How far a no-shoot sector is drawn. The warning itself has no such end. */
const SECTOR_M = 120;
export const CHOSEN_SECTOR_M = 300;
const SECTORS_FROM_ZOOM = 12.5;
/** Each number is an image of its own, so beyond this many pins they share one badge. */
const MAX_NUMBERED = 300;

function pinBadge(kind: PinKind, scheme: Scheme, size = 26): Badge {
  const { stand, pin } = PALETTES[scheme];
  return kind === "stand"
    ? { shape: "square", size, fill: stand, icon: ICONS.stand }
    : { shape: "circle", size: size - 2, fill: pin, icon: ICONS.flag };
}

function sectorShapes(pin: PinOnMap, isChosen: boolean): Feature[] {
  return (pin.kind === "stand" ? (pin.noShootSectors ?? []) : []).map(({ fromDeg, toDeg }) => ({
    type: "Feature",
    properties: { isChosen },
    geometry: sectorOutline(pin, fromDeg, toDeg, isChosen ? CHOSEN_SECTOR_M : SECTOR_M),
  }));
}

interface PinsOptions {
  id?: string;
  selectedId?: string | null;
  /** The selected one can be dragged. */
  movable?: boolean;
}

/** Stands and pins, with the directions in which a stand's hunter must not shoot. */
export function pinsLayer(
  pins: readonly PinOnMap[],
  scheme: Scheme,
  { id = PINS_LAYER, selectedId, movable }: PinsOptions = {},
): MapLayer {
  const badges = { stand: pinBadge("stand", scheme), pin: pinBadge("pin", scheme) };
  const markers = pins.map(({ id, kind, name, lat, lon }): Marker => {
    if (id === selectedId) {
      const badge = pinBadge(kind, scheme, 38);
      return { id, lat, lon, label: name, badge, draggable: movable, priority: -1 };
    }
    // A numbered stand wears its number, which then shows however crowded the map is.
    if (kind === "stand" && name.length <= 3 && pins.length <= MAX_NUMBERED) {
      return { id, lat, lon, badge: { ...badges.stand, text: name }, quiet: true };
    }
    const priority = kind === "stand" ? 2 : 1;
    return {
      id,
      lat,
      lon,
      label: name,
      badge: badges[kind],
      quiet: true,
      labelMinZoom: 10,
      priority,
    };
  });
  const { danger } = PALETTES[scheme];
  return {
    id,
    content: { markers, shapes: pins.flatMap((pin) => sectorShapes(pin, pin.id === selectedId)) },
    styles: [
      {
        type: "fill",
        minzoom: SECTORS_FROM_ZOOM,
        paint: { "fill-color": danger, "fill-opacity": 0.14 },
      },
      {
        type: "line",
        filter: ["get", "isChosen"],
        paint: { "line-color": danger, "line-width": 1.5 },
      },
    ],
  };
}

export const SECTOR_HANDLES_LAYER = "sector-handles";

export function sectorEdgeOf(handleId: string): { index: number; edge: keyof NoShootSector } {
  const [index, edge] = handleId.split(":");
  return { index: Number(index), edge: edge === "fromDeg" ? edge : "toDeg" };
}

/** A handle on each edge of a stand's no-shoot sectors, with its bearing. */
export function sectorHandlesLayer(pin: PinOnMap, scheme: Scheme): MapLayer {
  const { casing, danger } = PALETTES[scheme];
  const markers = (pin.noShootSectors ?? []).flatMap((sector, index) =>
    (["fromDeg", "toDeg"] as const).map((edge): Marker => ({
      id: `${index}:${edge}`,
      ...travel(pin, sector[edge], CHOSEN_SECTOR_M),
      badge: { shape: "circle", size: 20, fill: casing, rim: danger },
      label: `${sector[edge]}°`,
      draggable: true,
    })),
  );
  return { id: SECTOR_HANDLES_LAYER, content: { markers } };
}
