import { Component, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import { i18n } from "../../i18n/i18n";
import { useTheme } from "../../theme/theme";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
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

/** Keeps one screen's failure to that screen, so that the link and position sharing run on. */
export class CrashGuard extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <CrashScreen retry={() => this.setState({ crashed: false })}>
        <Button variant="ghost" label={i18n.t("back")} onPress={() => goBack()} />
      </CrashScreen>
    );
  }
}
