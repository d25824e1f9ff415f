import { LOW_BATTERY_PCT } from "@hgm/shared/dogs/interval";
import { isBarking } from "@hgm/shared/dogs/state";
import { isStale } from "@hgm/shared/rules/fix-age";
import type { DogStatus } from "@hgm/shared/schemas/dogs";
import type { DogState } from "@hgm/shared/schemas/fix";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useNow } from "../../hooks/use-now";
import { formatNumber } from "../../i18n/format";
import { agoText, isOutOfDate, statusText } from "../../services/dogs/wording";
import { Badge } from "../ui/Badge";
import type { IconName } from "../ui/Icon";
import { Column, Inline } from "../ui/Layout";
import { StatTile } from "../ui/StatTile";
import { Text } from "../ui/Text";

const STATE_ICONS: Record<DogState, IconName> = {
  moving: "footsteps",
  still: "pause",
  barking: "volume-high",
  treed: "megaphone",
};
const UNKNOWN = "–";
const KMH_PER_MPS = 3.6;

/** The dog's state, and what is wrong with its collar. */
export function DogBadges({ status }: { status: DogStatus }): ReactElement {
  const { t } = useTranslation("dogs");
  const now = useNow();
  const silent = isOutOfDate(status, now);
  const unplaced = !status.fix || isStale(Date.parse(status.fix.ts), now);
  return (
    <Inline wrap gap="sm" style={{ maxWidth: "100%" }}>
      <Badge
        testID="dog-state"
        label={statusText(status, now)}
        icon={silent ? "cloud-offline" : STATE_ICONS[status.state]}
        tone={silent ? "amber" : isBarking(status.state) ? "green" : "neutral"}
      />
      {unplaced && !silent && <Badge tone="amber" icon="locate" label={t("status.noFix")} />}
      {(status.batteryPct ?? 100) <= LOW_BATTERY_PCT && (
        <Badge tone="amber" icon="battery-dead" label={t("status.lowBattery")} />
      )}
    </Inline>
  );
}

/** Barks, speed and battery, and when the collar was last heard and last located. */
export function DogFigures({ status }: { status: DogStatus }): ReactElement {
  const { t } = useTranslation("dogs");
  const now = useNow();
  const { barksPerMinute, speedMps, batteryPct, fix } = status;
  const silent = isOutOfDate(status, now);
  return (
    <Column gap="sm">
      <Inline wrap gap="sm" align="stretch">
        <StatTile
          testID="dog-barks"
          value={silent ? UNKNOWN : (barksPerMinute ?? UNKNOWN)}
          label={t(barksPerMinute === null ? "status.noSensor" : "status.barks")}
        />
        <StatTile
          value={silent || speedMps === null ? UNKNOWN : formatNumber(speedMps * KMH_PER_MPS)}
          label={t("status.speed")}
        />
        <StatTile
          value={batteryPct === null ? UNKNOWN : `${batteryPct} %`}
          label={t("status.battery")}
        />
      </Inline>
      <Text variant="small" color="faint" testID="dog-ages">
        {`${t("status.heard")} ${agoText(status.heardAt, now)} · `}
        {fix ? `${t("status.located")} ${agoText(fix.ts, now)}` : t("status.notLocated")}
      </Text>
    </Column>
  );
}
