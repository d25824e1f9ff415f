import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useTight } from "../../hooks/use-tight";
import { useConnection } from "../../stores/connection";
import { useTheme } from "../../theme/theme";
import { radius, space, target } from "../../theme/tokens";
import { Inline } from "../ui/Layout";
import { Tappable } from "../ui/Tappable";
import { Text } from "../ui/Text";

const DOTS = { online: "green", connecting: "faint", offline: "amber" } as const;

/** A dot and a word for the link to the server, and how much waits to be sent. */
export function ConnectionMark(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { state, pending } = useConnection();
  // The title needs the room more than good news does. Trouble is always spelled out.
  const isBrief = useTight() && state === "online";
  const word = t(`connection.${state}`);
  const dot = { width: space.sm, height: space.sm, borderRadius: radius.round };
  const mark = (
    <View
      role="status"
      testID="connection"
      aria-label={isBrief ? word : undefined}
      style={{ paddingHorizontal: space.md, alignItems: "flex-end" }}
    >
      <Inline gap="xs">
        <View style={[dot, { backgroundColor: colors[DOTS[state]] }]} />
        {!isBrief && (
          <Text
            variant="caption"
            color={state === "offline" ? "amber" : "faint"}
            maxFontSizeMultiplier={1.4}
          >
            {word}
          </Text>
        )}
      </Inline>
      {pending > 0 && (
        <Text variant="caption" color="amber" maxFontSizeMultiplier={1.4}>
          {t("connection.pending", { count: pending })}
        </Text>
      )}
    </View>
  );
  if (pending === 0) return mark;
  return (
    <Tappable
      testID="open-outbox"
      onPress={() => router.navigate("/outbox")}
      style={{ minHeight: target.normal, justifyContent: "center" }}
    >
      {mark}
    </Tappable>
  );
}
