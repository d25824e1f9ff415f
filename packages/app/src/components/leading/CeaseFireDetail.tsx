import { closeAlarms } from "@hgm/shared/api/leading";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type AlarmGroup, alarmsNow } from "../../services/leading/shown-alarms";
import { useApiMutation } from "../../services/queries";
import { takeLeading } from "../../stores/leading";
import { useUser } from "../../stores/session";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { confirm } from "../ui/confirm";
import { Column } from "../ui/Layout";
import { ErrorBanner } from "../ui/Loaded";
import { Text } from "../ui/Text";
import { toast } from "../ui/toast";
import { ALARM_ICONS } from "./alarm-lines";
import { CallLine } from "./CallLine";
import { ReachList } from "./ReachList";
import { useAlarmHunt } from "./use-alarm-hunt";

export function CeaseFireDetail({ alarms }: { alarms: AlarmGroup }): ReactElement {
  const { t } = useTranslation("leading");
  const { id: userId } = useUser();
  const { huntId } = alarms[0];
  const hunt = useAlarmHunt(huntId);
  // Never queued: the leader must know at once whether the party is told.
  const lift = useApiMutation(closeAlarms, {
    changes: [],
    onSuccess(_reply, { body }) {
      takeLeading({ closedIds: body.ids });
      const left = alarmsNow().standing.flat();
      if (left.some((one) => one.huntId === huntId && one.kind === "ceaseFire")) return;
      toast(t("ceaseFire.lifted"));
      if (left.length === 0) router.dismissTo("/hunt");
    },
  });

  async function askToLift(): Promise<void> {
    // Those on the screen now: one that is called while the question is open still stands.
    const ids = alarms.map(({ id }) => id);
    const question = {
      title: t("ceaseFire.liftAsk"),
      message: t("ceaseFire.liftMessage"),
      confirmLabel: t("ceaseFire.lift"),
    };
    if (await confirm(question)) lift.mutate({ params: { id: huntId }, body: { ids } });
  }

  return (
    <Column gap="lg" testID="ceaseFire-detail">
      <Banner solid tone="red" icon={ALARM_ICONS.ceaseFire}>
        <Text variant="title" color="onAccent">
          {t("ceaseFire.order")}
        </Text>
        {alarms.map((alarm) => (
          <CallLine key={alarm.id} alarm={alarm} />
        ))}
      </Banner>
      <ErrorBanner error={lift.error} />
      {hunt?.leaderId === userId ? (
        <Button
          large
          variant="secondary"
          label={t("ceaseFire.lift")}
          testID="lift"
          busy={lift.isPending}
          onPress={askToLift}
        />
      ) : (
        <Text>{t("ceaseFire.instruction")}</Text>
      )}
      {hunt && <ReachList hunt={hunt} alarms={alarms} />}
    </Column>
  );
}
