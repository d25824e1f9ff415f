import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { formatBytes } from "../../i18n/format";
import { tileStore } from "../../services/layers/tile-store";
import { useMapDownloads } from "../../stores/map-downloads";
import { Column } from "../ui/Layout";
import { ProgressBar } from "../ui/ProgressBar";
import { Text } from "../ui/Text";

/** What the downloaded maps take, beside the room that is left. Warns if `needed` will not fit. */
export function StorageMeter({ needed = 0 }: { needed?: number }): ReactElement | null {
  const { t } = useTranslation("layers");
  const used = useMapDownloads((all) =>
    Object.values(all).reduce((sum, { bytes }) => sum + bytes, 0),
  );
  const [free, setFree] = useState<number>();
  const usedMegabytes = Math.round(used / 1e6);
  useEffect(() => void tileStore.freeBytes().then(setFree), [usedMegabytes]);
  if (free === undefined || !Number.isFinite(free)) return null;

  const fits = needed <= free;
  const words = t("storage.meter", { used: formatBytes(used), free: formatBytes(free) });
  return (
    <Column gap="xs" testID="storage-meter">
      <Text variant="label" color="faint">
        {t("storage.device")}
      </Text>
      <ProgressBar
        value={used / (used + free || 1)}
        tone={fits ? "green" : "amber"}
        label={t("storage.device")}
      />
      <Text variant="small" color={fits ? "faint" : "amber"}>
        {fits ? words : `${t("storage.tight")} ${words}`}
      </Text>
    </Column>
  );
}
