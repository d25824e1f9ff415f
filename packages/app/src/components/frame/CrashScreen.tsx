import type { ErrorBoundaryProps } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import { useTheme } from "../../theme/theme";
import { EmptyState } from "../ui/EmptyState";

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  // In a browser the usual cause is a part of the app that failed to load, which only a reload mends.
  const again = Platform.OS === "web" ? () => window.location.reload() : retry;
  return (
    <View style={{ flex: 1, backgroundColor: useTheme().colors.page }}>
      <EmptyState
        testID="crash"
        icon="alert-circle-outline"
        title={t("crash.title")}
        message={t("crash.message")}
        action={{ label: t("retry"), onPress: again }}
      />
    </View>
  );
}
