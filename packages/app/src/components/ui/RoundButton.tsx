import type { ReactElement } from "react";
import { View } from "react-native";
import type { Tone } from "../../theme/colors";
import { makeStyles, useTheme } from "../../theme/theme";
import { lifted, radius, space, target } from "../../theme/tokens";
import { Icon, type IconName } from "./Icon";
import { Tappable, type TappableProps } from "./Tappable";
import { Text } from "./Text";

interface RoundButtonProps extends Omit<TappableProps, "children"> {
  icon: IconName;
  label: string;
  /** 56 px with its label shown, for gloves. Otherwise 48 px, and only screen readers get it. */
  large?: boolean;
  /** Anything but neutral fills the button. */
  tone?: Tone;
  /** Unread things behind the button. */
  count?: number;
}

/** A button that floats over a map. */
export function RoundButton(props: RoundButtonProps): ReactElement {
  const { icon, label, large, tone = "neutral", count, style, ...rest } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const size = large ? target.glove : target.normal;
  const shownCount = count && count > 99 ? "99+" : count;
  const filled = tone !== "neutral";
  return (
    <Tappable
      aria-label={count ? `${shownCount} ${label}` : label}
      {...rest}
      style={[styles.button, style]}
    >
      <View
        style={[
          styles.disc,
          { width: size, height: size },
          filled && { backgroundColor: colors[tone] },
        ]}
      >
        <Icon name={icon} size={large ? 26 : 22} color={filled ? "onAccent" : "text"} />
        {count ? (
          <View style={styles.count}>
            <Text variant="caption" color="onAccent" maxFontSizeMultiplier={1.3}>
              {shownCount}
            </Text>
          </View>
        ) : null}
      </View>
      {large && (
        <View style={styles.label}>
          <Text variant="caption" center maxFontSizeMultiplier={1.4}>
            {label}
          </Text>
        </View>
      )}
    </Tappable>
  );
}

const useStyles = makeStyles((colors) => ({
  button: { alignItems: "center", gap: space.xs },
  disc: {
    ...lifted,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    backgroundColor: colors.surface,
  },
  count: {
    position: "absolute",
    top: -space.xs,
    right: -space.xs,
    minWidth: 22,
    alignItems: "center",
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.green,
  },
  label: {
    paddingHorizontal: space.xs + space.hair,
    paddingVertical: 1,
    borderRadius: radius.button,
    backgroundColor: colors.surface,
  },
}));
