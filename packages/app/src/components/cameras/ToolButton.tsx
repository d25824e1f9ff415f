import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { Colors } from "../../theme/colors";
import { space, target } from "../../theme/tokens";
import { Icon, type IconName } from "../ui/Icon";
import { Tappable, type TappableProps } from "../ui/Tappable";
import { Text } from "../ui/Text";

interface ToolButtonProps extends Omit<TappableProps, "children"> {
  icon: IconName;
  label: string;
  color?: keyof Colors;
}

/** An icon over its name. Several share a bar, which wraps when the text is large. */
export function ToolButton({
  icon,
  label,
  color = "text",
  ...rest
}: ToolButtonProps): ReactElement {
  return (
    <Tappable {...rest} style={styles.tool}>
      <Icon name={icon} size={24} color={color} />
      <Text variant="caption" color={color} center>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tool: {
    flexGrow: 1,
    minWidth: target.glove,
    minHeight: target.glove,
    alignItems: "center",
    justifyContent: "center",
    gap: space.hair,
    paddingHorizontal: space.xs,
  },
});
