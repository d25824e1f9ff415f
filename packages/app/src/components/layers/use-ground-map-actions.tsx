import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { type OfflineGround, useOfflineStanding } from "../../services/layers/use-offline-standing";
import type { EditorAction } from "../editor/extensions/extension";
import { DownloadSheet } from "./DownloadSheet";
import { PrintSheet } from "./PrintSheet";

/** Download and print, as rows for a menu and the sheet that they open. */
export function useGroundMapActions(ground: OfflineGround | null): {
  actions: EditorAction[];
  sheet: ReactNode;
} {
  const { t } = useTranslation("layers");
  const [open, setOpen] = useState<"download" | "print">();
  const { state, text } = useOfflineStanding(ground);
  if (!ground) return { actions: [], sheet: null };

  const OpenSheet = open === "print" ? PrintSheet : DownloadSheet;
  return {
    sheet: open && <OpenSheet ground={ground} onClose={() => setOpen(undefined)} />,
    actions: [
      {
        title: t("download.title"),
        subtitle: text,
        icon: state === "done" ? "cloud-done-outline" : "cloud-download-outline",
        testID: "download-ground",
        onPress: () => setOpen("download"),
      },
      {
        title: t("print.title"),
        subtitle: t("print.subtitle"),
        icon: "print-outline",
        testID: "print-ground",
        onPress: () => setOpen("print"),
      },
    ],
  };
}
