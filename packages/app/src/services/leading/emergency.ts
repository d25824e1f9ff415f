import { Linking, Platform } from "react-native";
import { toast } from "../../components/ui/toast";
import { i18n } from "../../i18n/i18n";

/** The same in all the Nordic countries and the EU, and mobile networks elsewhere pass it on. */
export const EMERGENCY_NUMBER = "112";

function open(url: string): void {
  Linking.openURL(url).catch(() => toast(i18n.t("leading:help.cannotOpen"), { tone: "amber" }));
}

export function dialEmergency(): void {
  open(`tel:${EMERGENCY_NUMBER}`);
}

/** The user picks the recipient, since the emergency number takes texts only in some countries. */
export function writeSms(body: string): void {
  open(`sms:${Platform.OS === "ios" ? "&" : "?"}body=${encodeURIComponent(body)}`);
}
