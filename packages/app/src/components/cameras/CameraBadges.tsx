import { isSilent, LOW_BATTERY_PCT } from "@hgm/shared/rules/cameras/status-report";
import type { Camera } from "@hgm/shared/schemas/cameras";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useNow } from "../../hooks/use-now";
import { formatDuration, formatNumber } from "../../i18n/format";
import { i18n } from "../../i18n/i18n";
import { unseenText } from "../../services/cameras/use-cameras";
import { Badge } from "../ui/Badge";
import { Inline } from "../ui/Layout";

export function contactText({ lastContactAt }: Camera, now: number): string {
  if (!lastContactAt) return i18n.t("cameras:status.never");
  return i18n.t("cameras:status.heard", { age: formatDuration(now - Date.parse(lastContactAt)) });
}

function batteryText({ batteryPct, batteryV }: Camera): string | null {
  if (batteryPct !== null) return `${formatNumber(batteryPct)} %`;
  return batteryV === null ? null : `${formatNumber(batteryV, 1)} V`;
}

/** Only what the camera has reported is shown. */
export function CameraBadges({ camera }: { camera: Camera }): ReactElement {
  const { t } = useTranslation("cameras");
  const now = useNow(60_000);
  const battery = batteryText(camera);
  const isLow = (camera.batteryPct ?? 100) <= LOW_BATTERY_PCT;
  return (
    <Inline wrap gap="xs">
      {camera.unseenCount > 0 && (
        <Badge
          tone="green"
          label={t("unseen", { count: camera.unseenCount, shown: unseenText(camera.unseenCount) })}
        />
      )}
      {isSilent(camera, now) && (
        <Badge tone="amber" icon="warning-outline" label={t("silent.badge")} />
      )}
      {battery && (
        <Badge
          tone={isLow ? "amber" : "neutral"}
          icon={isLow ? "battery-dead-outline" : "battery-half-outline"}
          label={`${t("status.battery")} ${battery}`}
        />
      )}
      {camera.signalPct !== null && (
        <Badge
          icon="cellular-outline"
          label={`${t("status.signal")} ${formatNumber(camera.signalPct)} %`}
        />
      )}
    </Inline>
  );
}
