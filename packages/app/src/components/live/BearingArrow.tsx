import type { ReactElement } from "react";
import { View } from "react-native";
import type { Colors } from "../../theme/colors";
import { Icon } from "../ui/Icon";

interface BearingArrowProps {
  /** Clockwise from the top of the screen. */
  degrees: number;
  size?: number;
  color?: keyof Colors;
}

export function BearingArrow({ degrees, size = 18, color }: BearingArrowProps): ReactElement {
  return (
    <View style={{ transform: [{ rotate: `${Math.round(degrees)}deg` }] }}>
      <Icon name="arrow-up" size={size} color={color} />
    </View>
  );
}
