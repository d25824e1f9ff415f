import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { errorCode, errorText } from "../../services/errors";
import { useTheme } from "../../theme/theme";
import { space } from "../../theme/tokens";
import { Banner } from "./Banner";
import { EmptyState } from "./EmptyState";

export function LoadingState(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      size="large"
      color={colors.green}
      aria-label={t("loading")}
      testID="loading"
      style={{ flexGrow: 1, padding: space.huge }}
    />
  );
}

export function FailedState(props: { error: unknown; onRetry?: () => void }): ReactElement {
  const { error, onRetry } = props;
  const { t } = useTranslation();
  return (
    <EmptyState
      testID="failed"
      icon={errorCode(error) === "network" ? "cloud-offline-outline" : "alert-circle-outline"}
      title={t("failed")}
      message={errorText(error)}
      action={onRetry && { label: t("retry"), variant: "secondary", onPress: () => onRetry() }}
    />
  );
}

/** A failed save, shown in place. Draws nothing without an error. */
export function ErrorBanner(props: { error: unknown; testID?: string }): ReactElement | null {
  const { error, testID = "error" } = props;
  return error ? <Banner tone="red" message={errorText(error)} testID={testID} /> : null;
}

interface LoadedProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** A query's data, or why there is none. Cached data outlasts a failure, but not a loss of access. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>): ReactNode {
  const { data, error, refetch } = query;
  if (data !== undefined && errorCode(error) !== "not_found") return children(data);
  return error ? <FailedState error={error} onRetry={refetch} /> : <LoadingState />;
}
