import { BARK_SENSITIVITIES } from "@hgm/shared/dogs/bark-counter";
import { isStale } from "@hgm/shared/rules/fix-age";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { useNow } from "../../hooks/use-now";
import { formatDuration } from "../../i18n/format";
import { setSensitivity, stopBeingCollar } from "../../services/collar/uplink";
import { distanceText } from "../../services/live/wording";
import { useCollar } from "../../stores/collar";
import { useOwnPosition } from "../../stores/own-position";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { confirm } from "../ui/confirm";
import { Inline } from "../ui/Layout";
import { Section } from "../ui/Section";
import { Segments } from "../ui/Segments";
import { StatTile } from "../ui/StatTile";
import { Text } from "../ui/Text";
import { TouchLock } from "./TouchLock";
import { useCollarSensors } from "./use-collar-sensors";

export function RunningCollar(): ReactElement {
  const { t } = useTranslation(["dogs", "common"]);
  const { waiting, sentAt, barks, listening, sensitivity } = useCollar();
  const fix = useOwnPosition((own) => own.fix);
  const { locating, retry } = useCollarSensors();
  const [locked, setLocked] = useState(false);
  const now = useNow();
  const again = { label: t("common:retry"), onPress: retry };
  // One reading is on its way at any time, and that is no backlog.
  const cutOff = waiting > 1;

  async function stop(): Promise<void> {
    const question = {
      title: t("collar.stop"),
      message: t("collar.stopHelp"),
      confirmLabel: t("collar.stop"),
    };
    if (await confirm({ ...question, danger: true })) await stopBeingCollar();
  }

  return (
    <>
      <Banner
        testID="collar-link"
        tone={cutOff ? "amber" : sentAt ? "green" : "neutral"}
        icon={cutOff ? "cloud-offline-outline" : "radio-outline"}
        title={t(
          cutOff ? "collar.cutOff" : sentAt ? "collar.running" : "common:connection.connecting",
        )}
        message={sentAt ? t("collar.sent", { age: formatDuration(now - sentAt) }) : undefined}
      />
      {locating === false && (
        <Banner tone="amber" message={t("collar.noLocation")} action={again} />
      )}
      {locating !== null && !listening && (
        <Banner tone="amber" message={t("collar.noMicrophone")} action={again} />
      )}
      <Inline wrap gap="sm" align="stretch">
        <StatTile
          value={fix && !isStale(fix.at, now) ? `±${distanceText(fix.accuracyM)}` : "–"}
          label="GPS"
        />
        <StatTile testID="collar-barks" value={listening ? barks : "–"} label={t("collar.barks")} />
        <StatTile testID="collar-waiting" value={waiting} label={t("collar.waiting")} />
      </Inline>
      <Section title={t("collar.sensitivity")}>
        <Segments
          label={t("collar.sensitivity")}
          options={BARK_SENSITIVITIES.map((value) => ({
            value,
            label: t(`collar.levels.${value}`),
          }))}
          value={sensitivity}
          onChange={setSensitivity}
        />
      </Section>
      <Text color="secondary">
        {t(Platform.OS === "web" ? "collar.adviceBrowser" : "collar.advice")}
      </Text>
      <Text variant="small" color="faint">
        {t("collar.privacy")}
      </Text>
      <Button large icon="lock-closed" label={t("collar.lock")} onPress={() => setLocked(true)} />
      <Button variant="dangerGhost" label={t("collar.stop")} onPress={stop} />
      {locked && <TouchLock onUnlock={() => setLocked(false)} />}
    </>
  );
}
