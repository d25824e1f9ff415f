import type { AlarmKind } from "@hgm/shared/schemas/leading";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { callAlarm } from "../../services/leading/calls";
import { dialEmergency, EMERGENCY_NUMBER } from "../../services/leading/emergency";
import { alarmsNow } from "../../services/leading/shown-alarms";
import { closeLeadingSheet } from "../../stores/leading-sheet";
import { useUser } from "../../stores/session";
import { makeStyles } from "../../theme/theme";
import { radius, space } from "../../theme/tokens";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { Icon } from "../ui/Icon";
import { Column } from "../ui/Layout";
import { Sheet } from "../ui/Sheet";
import { Tappable } from "../ui/Tappable";
import { Text } from "../ui/Text";
import { ALARM_ICONS } from "./alarm-lines";

/** A second tap only shows the call that stands. A second cease-fire is a new one: it has a new cause. */
function isCalling(huntId: string, userId: string): boolean {
  const { standing, undelivered } = alarmsNow();
  const own = standing.flat().filter(({ callerId }) => callerId === userId);
  const waiting = undelivered.filter(({ refusal }) => !refusal).map(({ payload }) => payload);
  return [...own, ...waiting].some((call) => call.kind === "help" && call.huntId === huntId);
}

/** Opening it is the only confirmation: the next tap goes out. */
export function AlarmSheet({ huntId }: { huntId: string }): ReactElement {
  const { t } = useTranslation("leading");
  const styles = useStyles();
  const { id: userId } = useUser();
  const call = useMutation({
    async mutationFn(kind: AlarmKind) {
      if (kind === "ceaseFire" || !isCalling(huntId, userId)) await callAlarm(huntId, kind);
      closeLeadingSheet();
      if (kind === "help") router.navigate("/alarms");
    },
  });
  return (
    <Sheet title={t("alarm")} onClose={closeLeadingSheet} testID="alarm-sheet">
      {call.error && (
        <Banner
          solid
          tone="amber"
          title={t("undelivered.title")}
          message={t("undelivered.advice")}
        />
      )}
      {(["ceaseFire", "help"] as const).map((kind) => {
        const ink = kind === "ceaseFire" ? "onAccent" : "red";
        return (
          <Tappable
            key={kind}
            testID={`call-${kind}`}
            onPress={() => !call.isPending && call.mutate(kind)}
            style={[styles.call, kind === "ceaseFire" && styles.filled]}
          >
            <Icon name={ALARM_ICONS[kind]} size={40} color={ink} />
            <Column gap="hair" grow>
              <Text variant="title" color={ink}>
                {t(`${kind}.action`)}
              </Text>
              <Text variant="small" color={kind === "ceaseFire" ? ink : "text"}>
                {t(`${kind}.explain`)}
              </Text>
            </Column>
          </Tappable>
        );
      })}
      <Button
        large
        variant="secondary"
        icon="call-outline"
        label={t("help.call", { number: EMERGENCY_NUMBER })}
        onPress={dialEmergency}
      />
    </Sheet>
  );
}

const useStyles = makeStyles((colors) => ({
  call: {
    minHeight: 104,
    flexDirection: "row",
    alignItems: "center",
    gap: space.lg,
    padding: space.lg,
    borderWidth: 2,
    borderColor: colors.red,
    borderRadius: radius.floating,
    backgroundColor: colors.redSoft,
  },
  filled: { backgroundColor: colors.red },
}));
