import type { Hunt } from "@hgm/shared/schemas/hunt";
import { useQuery } from "@tanstack/react-query";
import { isLowPowerModeEnabledAsync } from "expo-battery";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { checkLocationAccess } from "../../services/live/location-access";
import { batteryPct } from "../../services/live/own-fix";
import { useOwnPosition } from "../../stores/own-position";
import { RowGroup } from "../ui/Card";
import { Section } from "../ui/Section";
import { ReadinessRow } from "./ReadinessRow";
import { mendLocationAccess } from "./sharing-choices";
import { Slot } from "./Slot";

/** A day of GPS in the cold takes about this much. */
const ENOUGH_BATTERY_PCT = 60;

async function inspectDevice(): Promise<{ percent: number | undefined; saver: boolean }> {
  await checkLocationAccess();
  return { percent: await batteryPct(), saver: await isLowPowerModeEnabledAsync() };
}

export function ReadinessIfPlanned({ hunt }: { hunt: Hunt }): ReactElement | null {
  return hunt.status === "planned" ? <Readiness hunt={hunt} /> : null;
}

/** What is easy to put right at home, and hard in the forest. */
export function Readiness({ hunt }: { hunt: Hunt }): ReactElement {
  const { t } = useTranslation("live");
  const access = useOwnPosition((own) => own.access);
  const { data } = useQuery({ queryKey: ["device"], queryFn: inspectDevice, staleTime: 0 });
  const { percent, saver } = data ?? {};
  const charge = saver ? "saver" : (percent ?? 0) < ENOUGH_BATTERY_PCT ? "low" : "level";
  const location =
    access === "granted" || access === "coarse" || access === "off" ? access : "missing";
  return (
    <Section title={t("ready.title")} testID="readiness">
      <RowGroup divided={false}>
        <ReadinessRow
          first
          testID="ready-location"
          ready={access === "granted"}
          title={t("ready.location")}
          subtitle={t(`ready.${location}`)}
          onPress={access === "granted" ? undefined : mendLocationAccess}
        />
        {percent !== undefined && (
          <ReadinessRow
            testID="ready-battery"
            ready={charge === "level"}
            title={t("ready.battery")}
            subtitle={t(`ready.${charge}`, { percent })}
          />
        )}
        <Slot name="Readiness" props={{ hunt }} />
      </RowGroup>
    </Section>
  );
}
