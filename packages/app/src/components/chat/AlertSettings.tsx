import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { buzz } from "../../services/chat/announce";
import { useChatAlerts } from "../../stores/chat";
import { RowGroup } from "../ui/Card";
import { SwitchRow } from "../ui/SwitchRow";
import { Text } from "../ui/Text";

export function AlertSettings(): ReactElement {
  const { t } = useTranslation("chat");
  const { sound, vibrate } = useChatAlerts();
  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="pulse-outline"
          title={t("alerts.vibrate")}
          testID="alert-vibrate"
          value={vibrate}
          onChange={(on) => {
            useChatAlerts.setState({ vibrate: on });
            if (on) buzz();
          }}
        />
        {/* No sample of the sound: the switch may be touched by mistake on a stand. */}
        <SwitchRow
          icon="volume-medium-outline"
          title={t("alerts.sound")}
          testID="alert-sound"
          value={sound}
          onChange={(on) => useChatAlerts.setState({ sound: on })}
        />
      </RowGroup>
      <Text variant="small" color="faint">
        {t("alerts.hint")}
      </Text>
    </>
  );
}
