import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import type { Colors } from "../../theme/colors";
import { useTheme } from "../../theme/theme";
import { radius, space, target } from "../../theme/tokens";
import { Icon, type IconName } from "./Icon";
import { Tappable, type TappableProps } from "./Tappable";
import { Text } from "./Text";

const LOOKS = {
  primary: { fill: "green", ink: "onAccent" },
  secondary: { fill: "muted", ink: "text" },
  ghost: { fill: undefined, ink: "green" },
  warning: { fill: "amber", ink: "onAccent" },
  danger: { fill: "red", ink: "onAccent" },
  dangerGhost: { fill: undefined, ink: "red" },
} satisfies Record<string, { fill: keyof Colors | undefined; ink: keyof Colors }>;

export interface ButtonProps extends Omit<TappableProps, "children"> {
  label: string;
  variant?: keyof typeof LOOKS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  /** Tall enough for gloves. */
  large?: boolean;
  /** Shares a line evenly with its neighbours. */
  grow?: boolean;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, variant = "primary", icon, busy, large, grow, style, onPress, ...rest } = props;
  const { colors } = useTheme();
  const { fill, ink } = LOOKS[variant];
  return (
    <Tappable
      {...rest}
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[
        styles.button,
        fill && { backgroundColor: colors[fill] },
        large && styles.large,
        grow && styles.grow,
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} size={20} color={ink} />
      )}
      <Text variant="strong" color={ink} center style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: target.normal,
    minWidth: target.normal,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.button,
  },
  large: { minHeight: target.glove },
  grow: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
});
