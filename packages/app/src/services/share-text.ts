import { setStringAsync } from "expo-clipboard";
import { Platform, Share } from "react-native";
import { toast } from "../components/ui/toast";
import { i18n } from "../i18n/i18n";

export async function copyText(text: string): Promise<void> {
  if (await setStringAsync(text)) toast(i18n.t("copied"));
}

/** Opens the share sheet, or copies the text in a browser that has none. */
export async function shareText(message: string): Promise<void> {
  if (Platform.OS === "web" && !navigator.share) return copyText(message);
  // A browser rejects when the user closes its sheet.
  await Share.share({ message }).catch(() => {});
}
