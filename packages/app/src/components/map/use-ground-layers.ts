import type { MapLayer } from "@hgm/map/contract";
import { type AreaOnMap, areasLayer, boundaryLayer } from "@hgm/map/layers/ground";
import {
  OWN_POSITION_LAYER,
  type OwnPosition,
  ownPositionContent,
  ownPositionStyles,
} from "@hgm/map/layers/own-position";
import { type PinOnMap, pinsLayer } from "@hgm/map/layers/pins";
import type { Outline } from "@hgm/shared/schemas/geometry";
import { useMemo } from "react";
import { useScheme } from "./use-scheme";

export interface GroundOnMap {
  id?: string;
  boundary: Outline;
  areas?: readonly AreaOnMap[];
  pins?: readonly PinOnMap[];
}

export interface GroundContent {
  ground: GroundOnMap | null;
  /** Above the ground. Keep the same array while nothing in it changes. */
  layers?: readonly MapLayer[];
  /** A pin or an area to highlight. */
  selectedId?: string | null;
  /** A pin, an area or `boundary` to leave out, while it is being edited. */
  hiddenId?: string | null;
  ownPosition?: OwnPosition | null;
}

/** The boundary, areas and pins, then the user, then whatever the screen adds. */
export function useGroundLayers({
  ground,
  selectedId,
  hiddenId,
  ownPosition,
  layers,
}: GroundContent): MapLayer[] {
  const scheme = useScheme();
  const { boundary, areas, pins } = ground ?? {};
  const edge = useMemo(() => boundary && boundaryLayer(boundary, scheme), [boundary, scheme]);
  const objects = useMemo(() => {
    const isShown = ({ id }: { id: string }): boolean => id !== hiddenId;
    return [
      areasLayer(areas?.filter(isShown) ?? [], scheme, selectedId),
      pinsLayer(pins?.filter(isShown) ?? [], scheme, { selectedId }),
    ];
  }, [areas, pins, scheme, selectedId, hiddenId]);
  return useMemo(() => {
    const own = ownPosition && {
      id: OWN_POSITION_LAYER,
      passive: true,
      styles: ownPositionStyles(scheme),
      content: ownPositionContent(ownPosition, scheme),
    };
    return [
      ...(edge && hiddenId !== "boundary" ? [edge] : []),
      ...objects,
      ...(own ? [own] : []),
      ...(layers ?? []),
    ];
  }, [edge, hiddenId, objects, ownPosition, scheme, layers]);
}
