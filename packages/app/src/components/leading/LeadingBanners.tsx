import { getGround } from "@hgm/shared/api/grounds";
import { isStale } from "@hgm/shared/rules/fix-age";
import { zonesAround } from "@hgm/shared/rules/zone-entry";
import type { Hunt } from "@hgm/shared/schemas/hunt";
import { router } from "expo-router";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { type AlarmGroup, useAlarms } from "../../services/leading/shown-alarms";
import { nameText } from "../../services/leading/wording";
import { useApi } from "../../services/queries";
import { useCurrentHunt, useLiveHunts } from "../../stores/live-hunts";
import { useOwnPosition } from "../../stores/own-position";
import { useParty } from "../../stores/party";
import { useUser } from "../../stores/session";
import { Strip } from "../ui/Strips";
import { Text } from "../ui/Text";
import { ALARM_ICONS, useReachLine } from "./alarm-lines";
import { CallLine } from "./CallLine";
import { EndingBanner } from "./EndingBanner";
import { Undelivered } from "./Undelivered";

const openAlarms = (): void => router.navigate("/alarms");

/** Under the header of every screen, the most urgent first. */
export function LeadingBanners(): ReactElement {
  const hunt = useCurrentHunt();
  const { standing, undelivered } = useAlarms();
  return (
    <>
      {standing.map((alarms) => (
        <AlarmBanner key={alarms[0].id} alarms={alarms} />
      ))}
      {undelivered.map((item) => (
        <Undelivered key={item.id} item={item} onOpen={openAlarms} />
      ))}
      {hunt && <ZoneBanner hunt={hunt} />}
      {hunt && <EndingBanner hunt={hunt} />}
    </>
  );
}

function AlarmBanner({ alarms }: { alarms: AlarmGroup }): ReactElement {
  const { t } = useTranslation("leading");
  const { id: userId } = useUser();
  const { kind, huntId, callerId, callerName } = alarms[0];
  const hunt = useLiveHunts(({ hunts }) => hunts.find(({ id }) => id === huntId));
  const reach = useReachLine(hunt, alarms);
  const isOwn = alarms.some((alarm) => alarm.callerId === userId);
  const helpTitle =
    callerId === userId ? t("help.yours") : t("help.needs", { name: nameText(callerName) });
  return (
    <Strip
      solid
      tone="red"
      icon={ALARM_ICONS[kind]}
      testID={`${kind}-banner`}
      title={kind === "help" ? helpTitle : t("ceaseFire.order")}
      action={{ label: t("open"), onPress: openAlarms, testID: `${kind}-open` }}
    >
      <CallLine alarm={alarms[0]} />
      {reach && (isOwn || hunt?.leaderId === userId) && (
        <Text variant="small" color="onAccent">
          {reach}
        </Text>
      )}
    </Strip>
  );
}

function ZoneBanner({ hunt }: { hunt: Hunt }): ReactElement | null {
  const { t } = useTranslation("leading");
  const areas = useApi(getGround, { params: { id: hunt.groundId } }).data?.areas;
  const fix = useOwnPosition((own) => own.fix);
  const stale = useParty(({ now }) => !fix || isStale(fix.at, now));
  const zones = useMemo(() => (areas && fix ? zonesAround(areas, fix) : []), [areas, fix]);
  if (stale || zones.length === 0) return null;
  return (
    <Strip
      solid
      tone="red"
      icon="ban"
      testID="zone-banner"
      title={t("zone.inside")}
      message={zones.map(({ name }) => name).join(", ")}
    />
  );
}
