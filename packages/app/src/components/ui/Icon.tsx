import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { Colors } from "../../theme/colors";
import { useTheme } from "../../theme/theme";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: keyof Colors;
}

/** Decoration only: the text beside it, or the control around it, carries the name. */
export function Icon({ name, size = 22, color = "secondary" }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={{ width: size, height: size, justifyContent: "center" }}>
      <Ionicons name={name} size={size} color={colors[color]} />
    </View>
  );
}
