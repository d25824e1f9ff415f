import { formatCoordinates } from "@hgm/shared/rules/coordinates";
import { isStale } from "@hgm/shared/rules/fix-age";
import type { Alarm, AlarmPosition } from "@hgm/shared/schemas/leading";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useNow } from "../../hooks/use-now";
import { endHelp } from "../../services/leading/calls";
import { dialEmergency, EMERGENCY_NUMBER, writeSms } from "../../services/leading/emergency";
import { agoText, helpMessage, nameText } from "../../services/leading/wording";
import { useCurrentHunt } from "../../stores/live-hunts";
import { guideTo, PARTY_LAYER, showWayTo } from "../../stores/live-view";
import { useParty } from "../../stores/party";
import { useUser } from "../../stores/session";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { confirm } from "../ui/confirm";
import { Column, Inline } from "../ui/Layout";
import { ErrorBanner } from "../ui/Loaded";
import { Text } from "../ui/Text";
import { AGE_TICK_MS, ALARM_ICONS, type Call, useCallerPosition } from "./alarm-lines";
import { CallLine } from "./CallLine";
import { ReachList } from "./ReachList";
import { useAlarmHunt } from "./use-alarm-hunt";
import { HELP_LAYER } from "./use-help-layer";

/** All of it but the list of who has heard works without coverage. */
export function HelpDetail({ call, delivered }: { call: Call; delivered?: Alarm }): ReactElement {
  const { t } = useTranslation("leading");
  const { id: userId } = useUser();
  const hunt = useAlarmHunt(call.huntId);
  const position = useCallerPosition(call);
  const isOnMap = useCurrentHunt()?.id === call.huntId;
  const isOwn = call.callerId === userId;
  const name = nameText(call.callerName);
  const end = useMutation({ mutationFn: () => endHelp(call, userId) });

  async function askToEnd(): Promise<void> {
    const question = {
      title: t("help.endAsk"),
      message: t("help.endMessage", { name }),
      confirmLabel: t("help.end"),
    };
    if (await confirm(question)) end.mutate();
  }

  return (
    <Column gap="lg" testID="help-detail">
      {delivered && (
        <Banner solid tone="red" icon={ALARM_ICONS.help}>
          <Text variant="title" color="onAccent">
            {isOwn ? t("help.yours") : t("help.needs", { name })}
          </Text>
          <CallLine alarm={delivered} />
        </Banner>
      )}
      <Coordinates position={position} />
      <Button
        large
        variant="danger"
        icon="call"
        label={t("help.call", { number: EMERGENCY_NUMBER })}
        testID="call-emergency"
        onPress={dialEmergency}
      />
      <Inline wrap align="stretch">
        <Button
          large
          grow
          variant="secondary"
          icon="chatbox-outline"
          label={t("help.sms")}
          testID="send-sms"
          onPress={() => writeSms(helpMessage(name, position))}
        />
        {position && isOnMap && !isOwn && (
          <Button
            large
            grow
            variant="secondary"
            icon="navigate-outline"
            label={t("help.guide")}
            testID="guide-to-help"
            onPress={() => guideToCaller(call, position)}
          />
        )}
      </Inline>
      {hunt && delivered && <ReachList hunt={hunt} alarms={[delivered]} />}
      <ErrorBanner error={end.error} />
      {(isOwn || hunt?.leaderId === userId) && (
        <Button large variant="ghost" label={t("help.end")} testID="end-help" onPress={askToEnd} />
      )}
    </Column>
  );
}

/** To the hunter while their fixes arrive, since the guide then follows them, and else to the call. */
function guideToCaller({ id, callerId, callerName }: Call, point: AlarmPosition): void {
  const { fixes, now } = useParty.getState();
  const fix = fixes[callerId ?? ""];
  const target =
    fix && !isStale(fix.at, now)
      ? { layerId: PARTY_LAYER, id: fix.subjectId }
      : { layerId: HELP_LAYER, id };
  guideTo({ ...target, name: nameText(callerName), point });
  showWayTo(point);
  router.dismissTo("/hunt");
}

function Coordinates({ position }: { position: AlarmPosition | null }): ReactElement {
  const { t } = useTranslation("leading");
  const now = useNow(AGE_TICK_MS);
  if (!position)
    return <Banner tone="amber" title={t("help.noPosition")} message={t("help.describe")} />;
  const { accuracyM, ts } = position;
  return (
    <Card>
      <Text variant="label">{t("help.readAloud")}</Text>
      <Text variant="display" selectable maxFontSizeMultiplier={1.4} testID="coordinates">
        {formatCoordinates(position).replace(", ", "\n")}
      </Text>
      <Text variant="small" color={isStale(Date.parse(ts), now) ? "amber" : "faint"}>
        {t("help.fix", { accuracy: Math.round(accuracyM), age: agoText(ts, now) })}
      </Text>
    </Card>
  );
}
