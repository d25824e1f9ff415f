import { getGround } from "@hgm/shared/api/grounds";
import type { Hunt } from "@hgm/shared/schemas/hunt";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useOfflineStanding } from "../../services/layers/use-offline-standing";
import { useApi } from "../../services/queries";
import { ReadinessRow } from "../live/ReadinessRow";
import { DownloadSheet } from "./DownloadSheet";

/** The map's line in the checklist before a hunt. Showing it also stores the ground itself. */
export function MapReadiness({ hunt }: { hunt: Hunt }): ReactElement | null {
  const { t } = useTranslation("layers");
  const ground = useApi(getGround, { params: { id: hunt.groundId } }).data;
  const { state, text } = useOfflineStanding(ground);
  const [isOpen, setOpen] = useState(false);
  if (!ground) return null;
  return (
    <>
      <ReadinessRow
        testID="ready-map"
        ready={state === "done"}
        title={t("readiness")}
        subtitle={text}
        onPress={() => setOpen(true)}
      />
      {isOpen && <DownloadSheet ground={ground} onClose={() => setOpen(false)} />}
    </>
  );
}
