import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { type Tone, toneColors } from "../../theme/colors";
import { useTheme } from "../../theme/theme";
import { lifted, radius, space, target } from "../../theme/tokens";
import { Icon, type IconName } from "./Icon";
import { IconButton } from "./IconButton";
import { Column } from "./Layout";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

const ICONS: Record<Tone, IconName> = {
  neutral: "information-circle-outline",
  green: "checkmark-circle-outline",
  amber: "warning-outline",
  red: "alert-circle-outline",
};

export interface BannerProps {
  message?: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** Filled with the tone, for what must be seen at a glance. */
  solid?: boolean;
  /** Lifted, for use over a map. */
  floating?: boolean;
  action?: { label: string; onPress: () => void; testID?: string };
  onDismiss?: () => void;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Banner(props: BannerProps): ReactElement {
  const { message, title, tone = "neutral", icon, solid, floating, action, onDismiss } = props;
  const { t } = useTranslation();
  const { ink, fill } = toneColors(useTheme().colors, tone);
  const accent = solid ? "onAccent" : tone === "neutral" ? "secondary" : tone;
  const words = solid ? "onAccent" : "text";
  const look = {
    backgroundColor: solid ? ink : fill,
    borderColor: tone === "neutral" && !floating ? fill : ink,
  };
  return (
    <View
      role={tone === "red" ? "alert" : "status"}
      aria-live={tone === "red" ? "assertive" : "polite"}
      testID={props.testID}
      style={[styles.banner, look, floating && lifted, props.style]}
    >
      <Icon name={icon ?? ICONS[tone]} color={accent} />
      <Column gap="hair" grow style={styles.words}>
        {title ? (
          <Text variant="strong" color={words}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="small" color={words}>
            {message}
          </Text>
        ) : null}
        {props.children}
      </Column>
      {action && (
        <Tappable onPress={action.onPress} testID={action.testID} style={styles.action}>
          <Text variant="small" color={accent} center style={styles.actionLabel}>
            {action.label}
          </Text>
        </Tappable>
      )}
      {onDismiss && (
        <IconButton
          icon="close"
          label={t("close")}
          color={accent}
          onPress={onDismiss}
          style={styles.close}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: target.normal,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  words: { paddingVertical: space.sm },
  action: {
    minHeight: target.normal,
    minWidth: target.normal,
    maxWidth: "40%",
    justifyContent: "center",
  },
  actionLabel: { fontWeight: "700", textDecorationLine: "underline" },
  close: { marginRight: -space.md },
});
