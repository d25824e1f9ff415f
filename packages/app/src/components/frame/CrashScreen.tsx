import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import { useTheme } from "../../theme/theme";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { Guard } from "../ui/Guard";
import { goBack } from "../ui/Header";

export function CrashScreen({
  retry,
  children,
}: {
  retry: () => unknown;
  children?: ReactNode;
}): ReactElement {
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
      >
        {children}
      </EmptyState>
    </View>
  );
}

/** Keeps one screen's failure to that screen. */
export function CrashGuard({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <Guard
      instead={(retry) => (
        <CrashScreen retry={retry}>
          <Button variant="ghost" label={t("back")} onPress={() => goBack()} />
        </CrashScreen>
      )}
    >
      {children}
    </Guard>
  );
}
