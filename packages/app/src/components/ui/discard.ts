import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useCallback, useEffect, useRef } from "react";
import { Platform } from "react-native";
import { i18n } from "../../i18n/i18n";
import { confirm } from "./confirm";

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: i18n.t("discard.title"),
    message: i18n.t("discard.message"),
    confirmLabel: i18n.t("discard.confirm"),
    cancelLabel: i18n.t("discard.keep"),
    danger: true,
  });
}

/** Asks before a screen with unsaved work is left. Call the result once saved, before leaving. */
export function useDiscardGuard(dirty: boolean): () => void {
  const navigation = useNavigation();
  const saved = useRef(false);

  usePreventRemove(dirty, async ({ data }) => {
    if (saved.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!dirty || Platform.OS !== "web") return;
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener("beforeunload", ask);
    return () => window.removeEventListener("beforeunload", ask);
  }, [dirty]);

  return useCallback(() => {
    saved.current = true;
  }, []);
}
