import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../src/components/ui/EmptyState";
import { Screen } from "../src/components/ui/Screen";

export default function NotFoundRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t("appName")}>
      <EmptyState
        icon="trail-sign-outline"
        title={t("missing.title")}
        action={{ label: t("missing.action"), onPress: () => router.replace("/") }}
      />
    </Screen>
  );
}
