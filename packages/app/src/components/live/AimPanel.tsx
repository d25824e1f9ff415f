import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useSentElsewhere, useSharing } from "../../services/live/sharing";
import { type AimSetting, changeAim, stopAiming, useLiveView } from "../../stores/live-view";
import { useOwnPosition } from "../../stores/own-position";
import { useParty } from "../../stores/party";
import { makeStyles } from "../../theme/theme";
import { space } from "../../theme/tokens";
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
  const { t } = useTranslation("live");
  const styles = useStyles();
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
  const elsewhere = useSentElsewhere(props.hunt);
  useHeldAim(props.hunt.id, aim, useSharing(props.hunt) && !elsewhere);
  useWarningBuzz(aim.held ? verdict.dangers.map(({ reason, name }) => `${reason} ${name}`) : []);

  const setting = steering ? t(`aim.quality.${steering.quality}`) : located && t("aim.hint");
  const status = aim.held ? t(seen ? "aim.held" : "aim.heldAlone") : setting;

  return (
    <Card floating testID="aim-panel">
      <ShotBanner verdict={verdict} />
      <Inline wrap>
        <BearingField bearingDeg={aim.bearingDeg} />
        {/* Not the green of other main actions: here green would read as leave to shoot. */}
        <Button
          large
          grow
          variant="secondary"
          label={t(aim.held ? "aim.lower" : "aim.confirm")}
          testID={aim.held ? "aim-lower" : "aim-confirm"}
          onPress={aim.held ? stopAiming : () => changeAim({ held: true })}
          style={styles.main}
        />
      </Inline>
      <Inline>
        <Text variant="small" color="faint" style={styles.status} testID="aim-status">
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
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  main: { paddingHorizontal: space.sm, borderWidth: 2, borderColor: colors.text },
  status: { flex: 1 },
}));
