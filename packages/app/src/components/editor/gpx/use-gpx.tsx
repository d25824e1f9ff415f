import { exportGpx } from "@hgm/shared/api/gpx";
import type { Ground } from "@hgm/shared/schemas/ground";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { api } from "../../../services/api";
import { errorText } from "../../../services/errors";
import { type PickedFile, pickFiles } from "../../../services/files/pick-files";
import { saveFile } from "../../../services/files/save-file";
import { toast } from "../../ui/toast";
import type { EditorAction } from "../extensions/extension";
import { GpxImportSheet } from "./GpxImportSheet";

/** The map menu's rows for GPX files, and the sheet that an import opens. */
export function useGpx(
  ground: Ground | null,
  onImported: () => void,
): { actions: EditorAction[]; overlay: ReactNode } {
  const { t } = useTranslation("map");
  const [file, setFile] = useState<PickedFile>();
  if (!ground || ground.role === "guest") return { actions: [], overlay: null };
  const { id, name, pins, role } = ground;

  // Any type: phones know no media type for GPX, and would grey the file out.
  async function choose(): Promise<void> {
    const [picked] = await pickFiles();
    if (picked) setFile(picked);
  }

  async function exportStands(): Promise<void> {
    if (!pins.some(({ kind }) => kind === "stand"))
      return toast(t("gpx.noStands"), { tone: "amber" });
    await saveFile(
      `${name}.gpx`,
      exportGpx.download,
      await api.call(exportGpx, { params: { id } }),
    );
  }

  const row = (action: "import" | "export", run: () => Promise<void>): EditorAction => ({
    title: t(`gpx.${action}`),
    subtitle: t(`gpx.${action}Hint`),
    icon: action === "import" ? "enter-outline" : "share-outline",
    testID: `gpx-${action}`,
    onPress: () => void run().catch((error: unknown) => toast(errorText(error), { tone: "red" })),
  });
  return {
    actions: [...(role === "admin" ? [row("import", choose)] : []), row("export", exportStands)],
    overlay: file && (
      <GpxImportSheet
        key={file.uri}
        groundId={id}
        file={file}
        onChooseAnother={choose}
        onImported={onImported}
        onClose={() => setFile(undefined)}
      />
    ),
  };
}
