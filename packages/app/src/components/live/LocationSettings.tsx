import type { Hunt } from "@hgm/shared/schemas/hunt";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { useSharing } from "../../services/live/sharing";
import { useBackgroundSharing } from "../../stores/background-sharing";
import { RowGroup } from "../ui/Card";
import { Section } from "../ui/Section";
import { SwitchRow } from "../ui/SwitchRow";
import { chooseBackgroundSharing, chooseSharing } from "./sharing-choices";

export function SharingSwitch({ hunt }: { hunt: Hunt }): ReactElement {
  const { t } = useTranslation("live");
  const sharing = useSharing(hunt);
  return (
    <SwitchRow
      testID="sharing"
      icon="location-outline"
      title={t("sharing.title")}
      subtitle={t(sharing ? "sharing.on" : "sharing.off")}
      value={sharing}
      onChange={(value) => void chooseSharing(hunt.id, value)}
    />
  );
}

export function BackgroundSwitch(): ReactElement {
  const { t } = useTranslation("live");
  const enabled = useBackgroundSharing((setting) => setting.enabled === true);
  const caveat = Platform.OS === "web" ? ` ${t("background.web")}` : "";
  return (
    <SwitchRow
      testID="background-sharing"
      icon="battery-half-outline"
      title={t("background.title")}
      subtitle={t("background.warning") + caveat}
      value={enabled}
      onChange={(value) => void chooseBackgroundSharing(value)}
    />
  );
}

export function LocationSettings(): ReactElement {
  const { t } = useTranslation("live");
  return (
    <Section title={t("background.section")}>
      <RowGroup>
        <BackgroundSwitch />
      </RowGroup>
    </Section>
  );
}
