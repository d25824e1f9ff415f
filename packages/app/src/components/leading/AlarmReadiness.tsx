import { useQuery } from "@tanstack/react-query";
import { getPermissionsAsync } from "expo-notifications";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { systemNotices } from "../../services/notices/system-notices";
import { ReadinessRow } from "../live/ReadinessRow";

export function AlarmReadiness(): ReactElement | null {
  const { t } = useTranslation("leading");
  // Read again on coming back from the system's settings.
  const { data, refetch } = useQuery({
    queryKey: ["notification permission"],
    queryFn: () => getPermissionsAsync(),
    staleTime: 0,
  });
  if (!data) return null;

  async function allow(): Promise<void> {
    await (data?.canAskAgain ? systemNotices.ask() : Linking.openSettings());
    await refetch();
  }

  return (
    <ReadinessRow
      ready={data.granted}
      title={t("ready.title")}
      subtitle={t(data.granted ? "ready.allowed" : "ready.blocked")}
      onPress={data.granted ? undefined : allow}
    />
  );
}
