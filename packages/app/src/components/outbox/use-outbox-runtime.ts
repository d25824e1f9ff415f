import { router } from "expo-router";
import { useEffect } from "react";
import { AppState } from "react-native";
import { i18n } from "../../i18n/i18n";
import { flushOutbox } from "../../services/outbox/outbox";
import { useOnline } from "../../stores/connection";
import { useOutbox } from "../../stores/outbox";
import { toast } from "../ui/toast";

/** Sends whenever there is new hope of getting through, and speaks up when something is refused. */
export function useOutboxRuntime(): void {
  const online = useOnline();

  useEffect(() => {
    void flushOutbox();
  }, [online]);

  useEffect(() => {
    const watch = AppState.addEventListener("change", () => void flushOutbox());
    return () => watch.remove();
  }, []);

  useEffect(
    () =>
      useOutbox.subscribe(({ items }, before) => {
        const isNew = (id: string) => !before.items.some((was) => was.id === id && was.refusal);
        if (!items.some((item) => item.refusal && isNew(item.id))) return;
        toast(i18n.t("chat:outbox.refusedNotice"), {
          tone: "amber",
          action: { label: i18n.t("chat:outbox.see"), onPress: () => router.push("/outbox") },
        });
      }),
    [],
  );
}
