import type { MapDrag, MapLayer } from "@hgm/map/contract";
import {
  pinsLayer,
  SECTOR_HANDLES_LAYER,
  sectorEdgeOf,
  sectorHandlesLayer,
} from "@hgm/map/layers/pins";
import { bearingDeg } from "@hgm/shared/geo/measure";
import type { LatLon } from "@hgm/shared/schemas/common";
import type { NoShootSector, Pin, PinKind } from "@hgm/shared/schemas/ground";
import { useMemo, useState } from "react";
import { useScheme } from "../map/use-scheme";

interface Placement {
  at: LatLon | null;
  sectors: NoShootSector[];
}

interface Placing extends Placement {
  kind: PinKind;
  /** The pin that is being moved. */
  pin?: Pin;
  earlier: Placement[];
}

export interface PinTask extends Placing {
  layers: MapLayer[];
  moveTo(at: LatLon): void;
  drag(drag: MapDrag): void;
  addSector(): void;
  removeSector(index: number): void;
  undo(): void;
}

const DRAFT_ID = "placing";
const NEW_SECTOR_DEG = 60;

const remembered = (now: Placing): Placing => ({
  ...now,
  earlier: [...now.earlier, { at: now.at, sectors: now.sectors }],
});

function dragged(now: Placing, { layerId, id, phase, point }: MapDrag): Placing {
  if (phase === "start") return remembered(now);
  if (layerId !== SECTOR_HANDLES_LAYER || !now.at) return { ...now, at: point };
  const { index, edge } = sectorEdgeOf(id);
  const degrees = Math.round(bearingDeg(now.at, point)) % 360;
  const sectors = now.sectors.map((sector, number) => {
    const turned = { ...sector, [edge]: degrees };
    return number === index && turned.fromDeg !== turned.toDeg ? turned : sector;
  });
  return { ...now, sectors };
}

function withNewSector(now: Placing): Placing {
  const last = now.sectors[now.sectors.length - 1];
  const fromDeg = last ? (last.toDeg + NEW_SECTOR_DEG / 2) % 360 : 360 - NEW_SECTOR_DEG / 2;
  const added = { fromDeg, toDeg: (fromDeg + NEW_SECTOR_DEG) % 360 };
  return { ...remembered(now), sectors: [...now.sectors, added] };
}

/** The pin or stand that is being placed, if one is. */
export function usePinTask(): {
  task: PinTask | null;
  start(kind: PinKind, pin?: Pin): void;
  end(): void;
} {
  const scheme = useScheme();
  const [state, setState] = useState<Placing | null>(null);
  const update = (change: (now: Placing) => Placing): void => setState((now) => now && change(now));

  const layers = useMemo(() => {
    if (!state?.at) return [];
    const { kind, at, sectors, pin } = state;
    const draft = { id: DRAFT_ID, kind, name: pin?.name ?? "", ...at, noShootSectors: sectors };
    return [
      pinsLayer([draft], scheme, { id: DRAFT_ID, selectedId: DRAFT_ID, movable: true }),
      sectorHandlesLayer(draft, scheme),
    ];
  }, [state, scheme]);

  return {
    task: state && {
      ...state,
      layers,
      moveTo: ({ lat, lon }) => update((now) => ({ ...remembered(now), at: { lat, lon } })),
      drag: (drag) => update((now) => dragged(now, drag)),
      addSector: () => update(withNewSector),
      removeSector: (index) =>
        update((now) => ({
          ...remembered(now),
          sectors: now.sectors.filter((_, i) => i !== index),
        })),
      undo: () =>
        update((now) => ({
          ...now,
          ...now.earlier[now.earlier.length - 1],
          earlier: now.earlier.slice(0, -1),
        })),
    },
    start(kind, pin) {
      const at = pin ? { lat: pin.lat, lon: pin.lon } : null;
      const sectors = pin?.kind === "stand" ? pin.noShootSectors : [];
      setState({ kind, pin, at, sectors, earlier: [] });
    },
    end: () => setState(null),
  };
}
