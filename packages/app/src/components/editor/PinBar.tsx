import { createPin, updatePin } from "@hgm/shared/api/grounds";
import { contains } from "@hgm/shared/geo/outline";
import { formatCoordinates } from "@hgm/shared/rules/coordinates";
import type { LatLon } from "@hgm/shared/schemas/common";
import { type Ground, pinInputSchema } from "@hgm/shared/schemas/ground";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useGroundEdit } from "../../services/map/use-ground-edit";
import { newId } from "../../services/new-id";
import { Banner } from "../ui/Banner";
import { Chip } from "../ui/Chip";
import { ErrorBanner } from "../ui/Loaded";
import { PinSheet } from "./PinSheet";
import { type Locating, PositionTools } from "./PositionTools";
import { TaskBar } from "./TaskBar";
import type { PinTask } from "./use-pin-task";

interface PinBarProps {
  ground: Ground;
  task: PinTask;
  locating: Locating;
  /** Comes close enough to a stand for its sectors to be dragged. */
  onShowSectors(stand: LatLon): void;
  /** With the id of the pin that was saved. */
  onEnd(pinId?: string): void;
}

/** Stands are mostly numbered, as "4" or "4 Myra", so a new one is offered the next number. */
function nextStandName({ pins }: Ground): string {
  const numbered = pins.filter(({ kind, name }) => kind === "stand" && /^\d{1,4}(?!\d)/.test(name));
  return String(numbered.reduce((highest, { name }) => Math.max(highest, parseInt(name)), 0) + 1);
}

export function PinBar({
  ground,
  task,
  locating,
  onShowSectors,
  onEnd,
}: PinBarProps): ReactElement {
  const { kind, pin, at, sectors } = task;
  const { t } = useTranslation("map");
  const [isNaming, setNaming] = useState(false);
  const [requestKey] = useState(newId);
  const add = useGroundEdit(createPin);
  const move = useGroundEdit(updatePin);
  const hasRoomForSector = pinInputSchema.shape.noShootSectors.safeParse([
    ...sectors,
    { fromDeg: 0, toDeg: 1 },
  ]).success;

  function save(): void {
    if (!pin) return setNaming(true);
    const body = { ...at, noShootSectors: sectors };
    move.mutate(
      { params: { id: ground.id, pinId: pin.id }, body },
      { onSuccess: () => onEnd(pin.id) },
    );
  }

  function addSector(stand: LatLon): void {
    task.addSector();
    onShowSectors(stand);
  }

  return (
    <>
      <TaskBar
        title={pin?.name ?? t(`kind.${kind}`)}
        figure={at ? formatCoordinates(at) : undefined}
        hint={t(!at ? "hint.place" : sectors.length > 0 ? "hint.sectors" : "hint.move")}
        notices={
          <>
            {at && !contains(ground.boundary, at) && (
              <Banner tone="amber" message={t("fit.pinOutside")} />
            )}
            <ErrorBanner error={move.error} />
          </>
        }
        tools={
          <>
            {sectors.map(({ fromDeg, toDeg }, index) => (
              <Chip
                key={index}
                icon="trash-outline"
                label={`${fromDeg}°–${toDeg}°`}
                aria-label={t("sectors.remove", { fromDeg, toDeg })}
                testID="remove-sector"
                onPress={() => task.removeSector(index)}
              />
            ))}
            {at && kind === "stand" && hasRoomForSector && (
              <Chip
                icon="add"
                label={t("sectors.add")}
                testID="add-sector"
                onPress={() => addSector(at)}
              />
            )}
            <PositionTools {...locating} onPoint={task.moveTo} />
          </>
        }
        isChanged={task.earlier.length > 0}
        canSave={at !== null}
        isSaving={move.isPending}
        onUndo={task.undo}
        onCancel={() => onEnd()}
        onSave={save}
      />
      {isNaming && at && (
        <PinSheet
          initial={{
            kind,
            name: kind === "stand" ? nextStandName(ground) : "",
            note: null,
            noShootSectors: sectors,
          }}
          onClose={() => setNaming(false)}
          onSave={async (details) =>
            onEnd(
              (
                await add.mutateAsync({
                  params: { id: ground.id },
                  body: { ...details, ...at, requestKey },
                })
              ).id,
            )
          }
        />
      )}
    </>
  );
}
