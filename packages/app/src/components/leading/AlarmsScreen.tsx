import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAlarms } from "../../services/leading/shown-alarms";
import { useConnection } from "../../stores/connection";
import { useUser } from "../../stores/session";
import { AimedAtAlert } from "../live/AimedAtAlert";
import { HuntOverBanner } from "../live/HuntOverBanner";
import { Banner } from "../ui/Banner";
import { EmptyState } from "../ui/EmptyState";
import { Column } from "../ui/Layout";
import { Screen } from "../ui/Screen";
import { CeaseFireDetail } from "./CeaseFireDetail";
import { HelpDetail } from "./HelpDetail";
import { Undelivered } from "./Undelivered";

/** A screen of its own and not a part of the map, since a call for help outlasts its hunt. */
export function AlarmsScreen(): ReactElement {
  const { t } = useTranslation("leading");
  const { id: callerId, displayName: callerName } = useUser();
  const { standing, undelivered } = useAlarms();
  const offline = useConnection(({ state }) => state === "offline");
  const ofKind = (kind: string): typeof standing => standing.filter(([one]) => one.kind === kind);
  return (
    <Screen title={t("alarms.title")} testID="alarms" banners="none">
      <AimedAtAlert />
      <HuntOverBanner />
      {offline && undelivered.length === 0 && <Banner tone="amber" message={t("alarms.offline")} />}
      <Column gap="big">
        {undelivered.map((item) => (
          <Column key={item.id}>
            <Undelivered item={item} />
            {item.payload.kind === "help" && (
              <HelpDetail
                call={{
                  ...item.payload,
                  position: item.payload.position ?? null,
                  callerId,
                  callerName,
                }}
              />
            )}
          </Column>
        ))}
        {ofKind("help").map(([alarm]) => (
          <HelpDetail key={alarm.id} call={alarm} delivered={alarm} />
        ))}
        {ofKind("ceaseFire").map((alarms) => (
          <CeaseFireDetail key={alarms[0].huntId} alarms={alarms} />
        ))}
      </Column>
      {standing.length + undelivered.length === 0 && (
        <EmptyState
          icon="notifications-off-outline"
          title={t("alarms.none")}
          testID="no-alarms"
          action={{ label: t("alarms.toMap"), onPress: () => router.dismissTo("/hunt") }}
        />
      )}
    </Screen>
  );
}
