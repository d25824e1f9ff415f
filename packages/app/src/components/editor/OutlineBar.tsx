import { createArea, createGround, updateArea, updateGround } from "@hgm/shared/api/grounds";
import { canClose } from "@hgm/shared/drawing/machine";
import { openLoopOf } from "@hgm/shared/drawing/sketch";
import { formatHectares, toPosition } from "@hgm/shared/geo/measure";
import { hectaresOf } from "@hgm/shared/geo/outline";
import type { Area, Ground } from "@hgm/shared/schemas/ground";
import { Fragment, type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { currentLocale } from "../../i18n/format";
import { useGroundEdit } from "../../services/map/use-ground-edit";
import { newId } from "../../services/new-id";
import { Banner } from "../ui/Banner";
import { Chip } from "../ui/Chip";
import { ErrorBanner } from "../ui/Loaded";
import { toast } from "../ui/toast";
import { AreaSheet } from "./AreaSheet";
import type { EditorExtension } from "./extensions/extension";
import { GroundNameSheet } from "./GroundNameSheet";
import { type Locating, PositionTools } from "./PositionTools";
import { TaskBar } from "./TaskBar";
import type { OutlineTask } from "./use-outline-task";

interface OutlineBarProps {
  ground: Ground | null;
  task: OutlineTask;
  extensions: EditorExtension[];
  locating: Locating;
  /** With the id of the area that was saved. */
  onEnd(areaId?: string): void;
  onCreated(ground: Ground): void;
}

function hintOf({ drawing }: OutlineTask): "corner" | "closed" | "close" | "enclave" | "start" {
  const open = openLoopOf(drawing.sketch);
  if (drawing.selected) return "corner";
  if (!open) return "closed";
  if (canClose(drawing)) return "close";
  return open.role === "enclave" ? "enclave" : "start";
}

function OutlineTools({ task, extensions, locating }: OutlineBarProps): ReactElement {
  const { t } = useTranslation("map");
  const { drawing, send } = task;
  const { sketch, selected } = drawing;
  return (
    <>
      {selected && (
        <Chip
          icon="trash-outline"
          label={t("task.removeCorner")}
          testID="remove-corner"
          onPress={() => send({ type: "removeCorner" })}
        />
      )}
      {selected && sketch.loops.length > 1 && (
        <Chip
          icon="trash-outline"
          label={t(`task.remove.${sketch.loops[selected.loop]!.role}`)}
          testID="remove-loop"
          onPress={() => send({ type: "removeLoop" })}
        />
      )}
      {canClose(drawing) && (
        <Chip
          icon="checkmark"
          label={t("task.close")}
          testID="close-outline"
          onPress={() => send({ type: "close" })}
        />
      )}
      {!selected &&
        extensions.map((extension, index) => (
          <Fragment key={index}>{extension.drawingTools}</Fragment>
        ))}
      {!sketch.isOpen &&
        !selected &&
        (["parcel", "enclave"] as const).map((role) => (
          <Chip
            key={role}
            icon={role === "parcel" ? "duplicate-outline" : "cut-outline"}
            label={t(`task.add.${role}`)}
            testID={`add-${role}`}
            onPress={() => send({ type: "begin", role })}
          />
        ))}
      {(sketch.isOpen || selected) && (
        <PositionTools
          {...locating}
          onPoint={(point) => send({ type: "place", at: toPosition(point) })}
        />
      )}
    </>
  );
}

export function OutlineBar(props: OutlineBarProps): ReactElement {
  const { ground, task, extensions, onEnd, onCreated } = props;
  const { target, area, drawing, outline, fault, fit, send } = task;
  const { t } = useTranslation("map");
  const [isNaming, setNaming] = useState(false);
  const [requestKey] = useState(newId);
  const addGround = useGroundEdit(createGround);
  const addArea = useGroundEdit(createArea);
  const redraw = useGroundEdit(updateGround);
  const reshape = useGroundEdit(updateArea);
  const hectares = useMemo(
    () => (outline && !fault ? hectaresOf(outline) : null),
    [outline, fault],
  );
  const isRefused = fit === "outside" && target === "subarea";
  const fitWarning =
    fit === "inside" || target === "boundary" ? undefined : t(`fit.${fit}.${target}`);

  function areaSaved(saved: Area): void {
    if (saved.clipped && saved.geometry)
      toast(t("fit.clipped", { name: saved.name }), { tone: "amber" });
    onEnd(saved.id);
  }

  function save(): void {
    send({ type: "close" });
    if (!outline || fault) return;
    if (ground && target === "boundary") {
      redraw.mutate(
        { params: { id: ground.id }, body: { boundary: outline } },
        { onSuccess: () => onEnd() },
      );
    } else if (ground && area) {
      reshape.mutate(
        { params: { id: ground.id, areaId: area.id }, body: { geometry: outline } },
        { onSuccess: areaSaved },
      );
    } else {
      setNaming(true);
    }
  }

  return (
    <>
      <TaskBar
        title={area?.name ?? t(`kind.${target}`)}
        figure={hectares === null ? undefined : formatHectares(hectares, currentLocale())}
        hint={extensions.find((one) => one.drawingHint)?.drawingHint ?? t(`hint.${hintOf(task)}`)}
        notices={
          <>
            {fault && !drawing.sketch.isOpen && (
              <Banner tone="red" message={t(`errors.${fault.code}`)} testID="outline-fault" />
            )}
            {fitWarning && (
              <Banner
                tone={isRefused ? "red" : "amber"}
                message={fitWarning}
                testID="clip-warning"
              />
            )}
            <ErrorBanner error={redraw.error ?? reshape.error} />
          </>
        }
        tools={<OutlineTools {...props} />}
        isChanged={drawing.earlier.length > 0}
        canSave={outline !== null && !isRefused && (!fault || canClose(drawing))}
        isSaving={redraw.isPending || reshape.isPending}
        onUndo={() => send({ type: "undo" })}
        onCancel={ground ? () => onEnd() : undefined}
        onSave={save}
      />
      {isNaming && outline && !ground && (
        <GroundNameSheet
          onClose={() => setNaming(false)}
          onSave={async (name) =>
            onCreated(
              await addGround.mutateAsync({ body: { name, boundary: outline, requestKey } }),
            )
          }
        />
      )}
      {isNaming && outline && ground && target !== "boundary" && (
        <AreaSheet
          kind={target}
          warning={fitWarning}
          onClose={() => setNaming(false)}
          onSave={async (details) =>
            areaSaved(
              await addArea.mutateAsync({
                params: { id: ground.id },
                body: { ...details, geometry: outline, requestKey },
              }),
            )
          }
        />
      )}
    </>
  );
}
