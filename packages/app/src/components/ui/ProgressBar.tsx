import type { ReactElement } from "react";
import { View } from "react-native";
import { useTheme } from "../../theme/theme";
import { radius, space } from "../../theme/tokens";

interface ProgressBarProps {
  /** From 0 to 1. */
  value: number;
  label: string;
  tone?: "green" | "amber" | "red";
  testID?: string;
}

export function ProgressBar({
  value,
  label,
  tone = "green",
  testID,
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percent = Math.round(100 * Math.min(1, Math.max(0, value || 0)));
  const bar = { height: space.sm, borderRadius: radius.round };
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      testID={testID}
      style={[bar, { backgroundColor: colors.divider }]}
    >
      <View style={[bar, { width: `${percent}%`, backgroundColor: colors[tone] }]} />
    </View>
  );
}
