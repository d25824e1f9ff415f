import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useSentElsewhere, useSharing } from "../../services/live/sharing";
import { type AimSetting, changeAim, useLiveView } from "../../stores/live-view";
import { useOwnPosition } from "../../stores/own-position";
import { useParty } from "../../stores/party";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { IconButton } from "../ui/IconButton";
import { Inline } from "../ui/Layout";
import { Text } from "../ui/Text";
import { BearingField } from "./BearingField";
import { ShotBanner } from "./ShotBanner";
import type { PartyProps } from "./subjects";
import { useCompass } from "./use-compass";
import { useHeldAim } from "./use-held-aim";
import { useShotVerdict } from "./use-shot-verdict";
import { useWarningBuzz } from "./use-warning-buzz";

export function AimPanel({ aim, ...props }: PartyProps & { aim: AimSetting }): ReactElement {
  const { t } = useTranslation(["live", "common"]);
  const verdict = useShotVerdict(props, aim);
  const heading = useCompass();
  const located = useOwnPosition((own) => own.fix !== null);
  const seen = useParty((party) => party.joined && props.userId in party.aims);
  // Confirming fixes the bearing: the phone is put down when the rifle comes up.
  const steering = aim.source === "compass" && !aim.held ? heading : null;

  useEffect(() => {
    if (!steering) return;
    const { bearingDeg, quality } = steering;
    changeAim({ bearingDeg, compassUnsure: quality !== "good" });
  }, [steering]);
  useEffect(() => useLiveView.setState({ aimLevel: verdict.level }), [verdict.level]);
  const elsewhere = useSentElsewhere(props.hunt.id);
  useHeldAim(props.hunt.id, aim, useSharing(props.hunt) && !elsewhere);
  useWarningBuzz(aim.held ? verdict.dangers.map(({ reason, name }) => `${reason} ${name}`) : []);

  const setting = steering ? t(`aim.quality.${steering.quality}`) : located && t("aim.hint");
  const status = aim.held ? t(seen ? "aim.held" : "aim.heldAlone") : setting;
  const close = (): void => useLiveView.setState({ aim: null });

  return (
    <Card floating testID="aim-panel">
      <ShotBanner verdict={verdict} />
      <BearingField bearingDeg={aim.bearingDeg} />
      <Inline>
        <Text variant="small" color="faint" style={{ flex: 1 }} testID="aim-status">
          {[t("aim.advisory"), status].filter(Boolean).join(" ")}
        </Text>
        {heading && !steering && (
          <IconButton
            icon="compass-outline"
            label={t("aim.useCompass")}
            onPress={() => changeAim({ source: "compass", held: false })}
          />
        )}
      </Inline>
      {aim.held ? (
        <Button
          large
          variant="secondary"
          label={t("aim.lower")}
          testID="aim-lower"
          onPress={close}
        />
      ) : (
        <Inline align="stretch">
          <Button large variant="secondary" label={t("common:close")} onPress={close} />
          {/* Not the green of other main actions: here green would read as leave to shoot. */}
          <Button
            large
            grow
            variant="secondary"
            icon="locate"
            label={t("aim.confirm")}
            testID="aim-confirm"
            onPress={() => changeAim({ held: true })}
          />
        </Inline>
      )}
    </Card>
  );
}
