import { UNREAD_CAP } from "@hgm/shared/schemas/chat";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { makeStyles } from "../../theme/theme";
import { radius, space } from "../../theme/tokens";
import { Text } from "../ui/Text";

export function UnreadCount(props: {
  count: number;
  style?: StyleProp<ViewStyle>;
}): ReactElement | null {
  const { count, style } = props;
  const { t } = useTranslation("chat");
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View
      role="img"
      aria-label={t("unread", { count })}
      testID="unread"
      style={[styles.pill, style]}
    >
      <Text variant="caption" color="onAccent" maxFontSizeMultiplier={1.4}>
        {count >= UNREAD_CAP ? `${UNREAD_CAP - 1}+` : count}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  pill: {
    minWidth: space.xl,
    alignItems: "center",
    paddingHorizontal: space.xs + space.hair,
    paddingVertical: space.hair,
    borderRadius: radius.round,
    backgroundColor: colors.green,
    pointerEvents: "none",
  },
}));
