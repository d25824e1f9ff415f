import { getGround } from "@hgm/shared/api/grounds";
import { formatHectares } from "@hgm/shared/geo/measure";
import { boundsOf } from "@hgm/shared/geo/outline";
import type { Ground } from "@hgm/shared/schemas/ground";
import { router } from "expo-router";
import { Fragment, type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { currentLocale } from "../../i18n/format";
import { setApiData } from "../../services/queries";
import { useWide } from "../../theme/theme";
import { GroundMap } from "../map/GroundMap";
import { MapDock } from "../map/MapDock";
import { useDiscardGuard } from "../ui/discard";
import { IconButton } from "../ui/IconButton";
import { RoundButton } from "../ui/RoundButton";
import { Screen } from "../ui/Screen";
import { Section } from "../ui/Section";
import { Sheet } from "../ui/Sheet";
import { WithSidePanel } from "../ui/SidePanel";
import { CoordinatesSheet } from "./CoordinatesSheet";
import { EditorDock } from "./EditorDock";
import { ActionRows, type Tool, ToolRows } from "./EditorMenus";
import type { EditorAction } from "./extensions/extension";
import { useGpx } from "./gpx/use-gpx";
import { ObjectList } from "./ObjectList";
import { isPin, type MapObject, useEditor } from "./use-editor";
import { useLocating } from "./use-locating";

/** A ground's map, with the drawing tools for its admins. Without a ground it draws a new one. */
export function GroundEditor({ ground }: { ground: Ground | null }): ReactElement {
  const { t } = useTranslation("map");
  const isWide = useWide();
  const editor = useEditor(ground);
  const { map, outline, pin, extensions } = editor;
  const locating = useLocating(map, ground === null);
  const gpx = useGpx(ground, showWhole);
  const [sheet, setSheet] = useState<"tools" | "more" | "coordinates" | null>(null);
  const [dockHeight, setDockHeight] = useState(0);
  const close = (): void => setSheet(null);

  const isBusy = outline.task !== null || pin.task !== null;
  const canEdit = ground?.role === "admin";
  const markSaved = useDiscardGuard(Boolean((outline.task?.drawing ?? pin.task)?.earlier.length));
  const reworkedId =
    outline.task?.target === "boundary" ? "boundary" : (outline.task?.area ?? pin.task?.pin)?.id;

  function startTool(tool: Tool): void {
    close();
    editor.select(null);
    if (tool === "stand" || tool === "pin") pin.start(tool);
    else outline.start({ target: tool });
  }

  function goTo(object: MapObject): void {
    close();
    editor.select(object.id);
    if (isPin(object)) locating.reveal(object);
    else
      map.current?.show({ bounds: boundsOf(object.geometry ?? object.drawnGeometry), maxZoom: 14 });
  }

  function showWhole(): void {
    editor.select(null);
    if (ground) map.current?.show({ bounds: boundsOf(ground.boundary) });
  }

  function openCreated(created: Ground): void {
    markSaved();
    setApiData(getGround, { params: { id: created.id } }, created);
    router.replace(`/grounds/${created.id}/map`);
  }

  const actions: EditorAction[] = [
    {
      title: t("coordinates.goTo"),
      icon: "keypad-outline",
      testID: "go-to-coordinates",
      onPress: () => setSheet("coordinates"),
    },
    ...gpx.actions,
    ...extensions.flatMap((extension) => extension.actions ?? []),
  ];
  const dock = (
    <EditorDock ground={ground} editor={editor} locating={locating} onCreated={openCreated} />
  );
  const hasCard = isBusy ? !isWide : editor.selected || extensions.some(({ card }) => card);
  const more = ground && (
    <>
      <ActionRows actions={actions} onChosen={close} />
      <ObjectList ground={ground} onChoose={goTo} />
    </>
  );
  // On a wide screen the task's bar takes the panel, and so leaves the whole map to draw on.
  const panel = isBusy ? (
    dock
  ) : (
    <>
      {canEdit && (
        <Section title={t("tools.title")}>
          <ToolRows brief onChoose={startTool} />
        </Section>
      )}
      {more}
    </>
  );

  return (
    <Screen
      fill
      testID="ground-editor"
      title={ground?.name ?? t("newGround.title")}
      subtitle={ground ? formatHectares(ground.hectares, currentLocale()) : undefined}
      back={ground ? `/grounds/${ground.id}` : "/"}
      actions={
        ground &&
        !isWide &&
        !isBusy && (
          <IconButton
            icon="ellipsis-horizontal"
            label={t("more")}
            testID="map-more"
            onPress={() => setSheet("more")}
          />
        )
      }
    >
      <WithSidePanel panel={panel}>
        <GroundMap
          ref={map}
          ground={ground}
          layers={editor.layers}
          selectedId={editor.selected?.id}
          hiddenId={reworkedId}
          drawing={isBusy}
          padding={{ bottom: dockHeight }}
          ownPosition={locating.position}
          onLocate={() => void locating.locate().then((found) => found && locating.reveal(found))}
          onViewChange={editor.onViewChange}
          onUserMove={locating.noteUse}
          onDrag={editor.onDrag}
          onPress={(press) => {
            locating.noteUse();
            editor.onPress(press);
          }}
          actions={
            canEdit &&
            !isBusy &&
            !editor.selected &&
            !isWide && (
              <RoundButton
                large
                tone="green"
                icon="pencil"
                label={t("tools.title")}
                testID="map-tools"
                onPress={() => setSheet("tools")}
              />
            )
          }
        >
          <MapDock card={hasCard && dock} onHeight={setDockHeight} />
        </GroundMap>
      </WithSidePanel>
      <Sheet open={sheet === "tools"} title={t("tools.title")} onClose={close}>
        <ToolRows onChoose={startTool} />
      </Sheet>
      <Sheet open={sheet === "more"} title={t("more")} onClose={close}>
        {more}
      </Sheet>
      {sheet === "coordinates" && <CoordinatesSheet onShow={locating.reveal} onClose={close} />}
      {gpx.overlay}
      {extensions.map(({ overlay }, index) => (
        <Fragment key={index}>{overlay}</Fragment>
      ))}
    </Screen>
  );
}
