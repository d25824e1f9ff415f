import { CHOSEN_SECTOR_M } from "@hgm/map/layers/pins";
import { toPosition, travel } from "@hgm/shared/geo/measure";
import { boundsAround } from "@hgm/shared/geo/rings";
import type { LatLon } from "@hgm/shared/schemas/common";
import type { Ground } from "@hgm/shared/schemas/ground";
import { Fragment, type ReactElement } from "react";
import { ObjectCard } from "./ObjectCard";
import { OutlineBar } from "./OutlineBar";
import { PinBar } from "./PinBar";
import { type Editor, isPin } from "./use-editor";
import type { useLocating } from "./use-locating";

interface EditorDockProps {
  ground: Ground | null;
  editor: Editor;
  locating: ReturnType<typeof useLocating>;
  onCreated(ground: Ground): void;
}

/** What floats at the bottom of the map: the bar of the task in hand, or the tapped object's card. */
export function EditorDock({ ground, editor, locating, onCreated }: EditorDockProps): ReactElement {
  const { outline, pin, selected, extensions } = editor;

  function end(savedId?: string): void {
    outline.end();
    pin.end();
    if (savedId) editor.select(savedId, !(pin.task?.pin ?? outline.task?.area));
  }

  function placeNextStand(): void {
    editor.select(null);
    pin.start("stand");
  }

  function showSectors(stand: LatLon): void {
    const reach = [0, 90, 180, 270].map((degrees) =>
      toPosition(travel(stand, degrees, 1.2 * CHOSEN_SECTOR_M)),
    );
    editor.map.current?.show({ bounds: boundsAround(reach) });
  }

  if (outline.task) {
    return (
      <OutlineBar
        ground={ground}
        task={outline.task}
        extensions={extensions}
        locating={locating}
        onEnd={end}
        onCreated={onCreated}
      />
    );
  }
  if (ground && pin.task) {
    return (
      <PinBar
        ground={ground}
        task={pin.task}
        locating={locating}
        onShowSectors={showSectors}
        onEnd={end}
      />
    );
  }
  if (ground && selected) {
    return (
      <ObjectCard
        ground={ground}
        object={selected}
        ownPosition={locating.position}
        onClose={() => editor.select(null)}
        onNext={editor.isNew && selected.kind === "stand" ? placeNextStand : undefined}
        onRework={() =>
          isPin(selected)
            ? pin.start(selected.kind, selected)
            : outline.start({ target: selected.kind, area: selected })
        }
      />
    );
  }
  return (
    <>
      {extensions.map(({ card }, index) => (
        <Fragment key={index}>{card}</Fragment>
      ))}
    </>
  );
}
