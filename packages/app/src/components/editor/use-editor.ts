import type { MapDrag, MapHandle, MapLayer, MapPress, Viewport } from "@hgm/map/contract";
import { AREAS_LAYER } from "@hgm/map/layers/ground";
import { PINS_LAYER, SECTOR_HANDLES_LAYER } from "@hgm/map/layers/pins";
import { cornerOfHandle } from "@hgm/map/layers/sketch";
import { toPosition } from "@hgm/shared/geo/measure";
import type { LatLon } from "@hgm/shared/schemas/common";
import type { Area, Ground, Pin } from "@hgm/shared/schemas/ground";
import { type RefObject, useMemo, useRef, useState } from "react";
import { useCamerasExtension } from "./extensions/cameras";
import type { EditorExtension, EditorState } from "./extensions/extension";
import { useLayersExtension } from "./extensions/layers";
import { useOutlineTask } from "./use-outline-task";
import { usePinTask } from "./use-pin-task";

export type MapObject = Pin | Area;

export const isPin = (object: MapObject): object is Pin => "lat" in object;

export interface Editor {
  map: RefObject<MapHandle | null>;
  outline: ReturnType<typeof useOutlineTask>;
  pin: ReturnType<typeof usePinTask>;
  extensions: EditorExtension[];
  layers: MapLayer[];
  selected: MapObject | undefined;
  /** The selected object has just been added. */
  isNew: boolean;
  select(id: string | null, isNew?: boolean): void;
  onViewChange(viewport: Viewport): void;
  onPress(press: MapPress): void;
  onDrag(drag: MapDrag): void;
}

/** What is selected or being drawn on a ground's map, and where taps and drags therefore go. */
export function useEditor(ground: Ground | null): Editor {
  const map = useRef<MapHandle>(null);
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const [selection, setSelection] = useState<{ id: string | null; isNew: boolean }>({
    id: null,
    isNew: false,
  });
  const { id: selectedId, isNew } = selection;
  const select: Editor["select"] = (id, isNew = false) => setSelection({ id, isNew });
  const outline = useOutlineTask(ground, viewport);
  const pin = usePinTask();
  const drawn = outline.task;

  const state: EditorState = {
    ground,
    map,
    viewport,
    draft: drawn && {
      target: drawn.target,
      outline: drawn.outline,
      replace: (whole) => drawn.send({ type: "replace", outline: whole }),
      nudge: (from, to) =>
        drawn.send({ type: "nudge", from: toPosition(from), to: toPosition(to) }),
    },
  };
  const [borders, cameras] = [useLayersExtension(state), useCamerasExtension(state)];
  const extensions = [borders, cameras];
  const taskLayers = (drawn ?? pin.task)?.layers;
  const layers = useMemo(
    () => [borders.layers, cameras.layers, taskLayers].flatMap((some) => some ?? []),
    [borders.layers, cameras.layers, taskLayers],
  );

  function snapped({ point, metresPerPixel }: MapPress | MapDrag): LatLon {
    return extensions.reduce((at, { snap }) => snap?.(at, metresPerPixel) ?? at, point);
  }

  function announceCorner(corner: LatLon, metresPerPixel: number): void {
    for (const extension of extensions) extension.onCornerPlaced?.(corner, metresPerPixel);
  }

  function onPress(press: MapPress): void {
    const { point, metresPerPixel, hit, hits } = press;
    if (pin.task) {
      if (hit?.layerId !== SECTOR_HANDLES_LAYER) pin.task.moveTo(point);
    } else if (extensions.map((extension) => extension.onPress?.(press)).includes(true)) {
      select(null);
    } else if (drawn) {
      const corner = snapped(press);
      drawn.send({
        type: "tap",
        at: toPosition(point),
        snapped: toPosition(corner),
        metresPerPixel,
      });
      announceCorner(corner, metresPerPixel);
    } else {
      select(hits.find(({ layerId }) => [PINS_LAYER, AREAS_LAYER].includes(layerId))?.id ?? null);
    }
  }

  function onDrag(drag: MapDrag): void {
    if (!drawn) return pin.task?.drag(drag);
    const corner = snapped(drag);
    drawn.send({ type: "drag", corner: cornerOfHandle(drag.id), at: toPosition(corner) });
    if (drag.phase !== "end") return;
    drawn.send({ type: "drop" });
    announceCorner(corner, drag.metresPerPixel);
  }

  const isSelected = ({ id }: MapObject): boolean => id === selectedId;
  const selected = selectedId
    ? (ground?.pins.find(isSelected) ?? ground?.areas.find(isSelected))
    : undefined;
  return {
    map,
    outline,
    pin,
    extensions,
    layers,
    selected,
    isNew,
    select,
    onViewChange: setViewport,
    onPress,
    onDrag,
  };
}
