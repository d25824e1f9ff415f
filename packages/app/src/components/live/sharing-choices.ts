import { openSettings } from "expo-linking";
import { Platform } from "react-native";
import { i18n } from "../../i18n/i18n";
import { serverNow } from "../../services/clock";
import { errorText } from "../../services/errors";
import { askBackgroundAccess } from "../../services/live/background";
import { askLocationAccess } from "../../services/live/location-access";
import { sendFromHere } from "../../services/live/sending-device";
import { sharingKind } from "../../services/outbox/kinds/live";
import { enqueue } from "../../services/outbox/outbox";
import { useBackgroundSharing } from "../../stores/background-sharing";
import { useLiveHunts } from "../../stores/live-hunts";
import { confirm } from "../ui/confirm";
import { toast } from "../ui/toast";

export async function chooseSharing(huntId: string, sharing: boolean): Promise<void> {
  sendFromHere(huntId, sharing);
  const device = {
    id: useLiveHunts.getState().deviceId,
    chosenAt: new Date(serverNow()).toISOString(),
  };
  await enqueue(sharingKind, { huntId, sharing, device }).catch((error: unknown) =>
    toast(errorText(error), { tone: "amber" }),
  );
}

/** The first time it is turned on, the user is warned about the battery. */
export async function chooseBackgroundSharing(wanted: boolean): Promise<void> {
  const { warned } = useBackgroundSharing.getState();
  const enabled =
    wanted &&
    (warned ||
      (await confirm({
        title: i18n.t("live:background.dialogTitle"),
        message: i18n.t("live:background.dialogMessage"),
        confirmLabel: i18n.t("live:background.turnOn"),
        cancelLabel: i18n.t("live:background.notNow"),
      })));
  useBackgroundSharing.setState({ enabled, warned: warned || enabled, failed: false });
  if (enabled && (await askLocationAccess()) === "granted") await askBackgroundAccess();
}

/** Asks for location, and where the system will not ask again, leads to where it is set. */
export async function mendLocationAccess(): Promise<void> {
  if ((await askLocationAccess()) === "granted") return;
  if (Platform.OS === "web") toast(i18n.t("live:banner.browserHint"), { tone: "neutral" });
  else await openSettings();
}
