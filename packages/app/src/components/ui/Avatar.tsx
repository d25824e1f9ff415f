import type { ReactElement } from "react";
import { View } from "react-native";
import { useTheme } from "../../theme/theme";
import { radius } from "../../theme/tokens";
import { Text } from "./Text";

/** A person's initials in a circle. */
export function Avatar({ name, size = 40 }: { name: string; size?: number }): ReactElement {
  const { colors } = useTheme();
  const words = name.trim().split(/\s+/).slice(0, 2);
  const initials = words.map((word) => Array.from(word)[0] ?? "").join("");
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radius.round,
        backgroundColor: colors.muted,
      }}
    >
      <Text
        variant="strong"
        color="secondary"
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.6 }}
      >
        {initials.toUpperCase()}
      </Text>
    </View>
  );
}
