import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { Colors } from "../../theme/colors";
import { radius, target } from "../../theme/tokens";
import { Icon, type IconName } from "./Icon";
import { Tappable, type TappableProps } from "./Tappable";

interface IconButtonProps extends Omit<TappableProps, "children"> {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  color?: keyof Colors;
}

/** A bare icon, for headers, rows and fields. */
export function IconButton({ icon, label, color, style, ...rest }: IconButtonProps): ReactElement {
  return (
    <Tappable {...rest} aria-label={label} style={[styles.button, style]}>
      <Icon name={icon} size={24} color={color} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: target.normal,
    height: target.normal,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
  },
});
