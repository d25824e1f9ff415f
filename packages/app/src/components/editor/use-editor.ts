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
  select(id: string | null): void;
  onViewChange(viewport: Viewport): void;
  onPress(press: MapPress): void;
  onDrag(drag: MapDrag): void;
}

/** What is selected or being drawn on a ground's map, and where taps and drags therefore go. */
export function useEditor(ground: Ground | null): Editor {
  const map = useRef<MapHandle>(null);
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const [selectedId, select] = useState<string | null>(null);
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
    },
  };
  const [borders, cameras] = [useLayersExtension(state), useCamerasExtension(state)];
  const extensions = [borders, cameras];
  const taskLayers = (drawn ?? pin.task)?.layers;
  const layers = useMemo(
    () => [borders.layers, cameras.layers, taskLayers].flatMap((some) => some ?? []),
    [borders.layers, cameras.layers, taskLayers],
  );

  function snapped({ point, metresPerPixel }: MapPress | MapDrag): number[] {
    return toPosition(
      extensions.reduce<LatLon>((at, { snap }) => snap?.(at, metresPerPixel) ?? at, point),
    );
  }

  function onPress(press: MapPress): void {
    if (pin.task)
      return press.hit?.layerId === SECTOR_HANDLES_LAYER ? undefined : pin.task.moveTo(press.point);
    if (extensions.map((extension) => extension.onPress?.(press)).includes(true))
      return select(null);
    const { point, metresPerPixel, hits } = press;
    if (drawn)
      return drawn.send({
        type: "tap",
        at: toPosition(point),
        snapped: snapped(press),
        metresPerPixel,
      });
    select(
      hits.find(({ layerId }) => layerId === PINS_LAYER || layerId === AREAS_LAYER)?.id ?? null,
    );
  }

  function onDrag(drag: MapDrag): void {
    pin.task?.drag(drag);
    drawn?.send(
      drag.phase === "end"
        ? { type: "drop" }
        : { type: "drag", corner: cornerOfHandle(drag.id), at: snapped(drag) },
    );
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
    select,
    onViewChange: setViewport,
    onPress,
    onDrag,
  };
}
