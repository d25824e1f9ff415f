import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { type Tone, toneColors } from "../../theme/colors";
import { useTheme } from "../../theme/theme";
import { radius, space } from "../../theme/tokens";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  testID?: string;
}

export function Badge({ label, tone = "neutral", icon, testID }: BadgeProps): ReactElement {
  const { ink, fill } = toneColors(useTheme().colors, tone);
  return (
    <View testID={testID} style={[styles.badge, { backgroundColor: fill }]}>
      {icon && <Icon name={icon} size={14} color={tone === "neutral" ? "secondary" : tone} />}
      <Text variant="caption" style={{ color: ink, flexShrink: 1 }}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    maxWidth: "100%",
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.round,
  },
});
