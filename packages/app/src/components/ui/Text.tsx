import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import type { Colors } from "../../theme/colors";
import { useTheme } from "../../theme/theme";
import { typeScale } from "../../theme/tokens";

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeScale;
  color?: keyof Colors;
  center?: boolean;
}

export function Text({ variant = "body", color, center, style, ...rest }: TextProps): ReactElement {
  const { colors } = useTheme();
  const ink = colors[color ?? (variant === "label" ? "faint" : "text")];
  return (
    <NativeText
      {...rest}
      style={[typeScale[variant], { color: ink }, center && { textAlign: "center" }, style]}
    />
  );
}
