import type { ReactElement } from "react";
import { View, type ViewProps, type ViewStyle } from "react-native";
import { useTheme } from "../../theme/theme";
import { type Space, space } from "../../theme/tokens";

interface FlowProps extends ViewProps {
  gap?: Space;
  /** Takes the room that is left. */
  grow?: boolean;
  align?: ViewStyle["alignItems"];
  justify?: ViewStyle["justifyContent"];
}

/** Children one below the other. */
export function Column({
  gap = "md",
  grow,
  align,
  justify,
  style,
  ...rest
}: FlowProps): ReactElement {
  const flow = { gap: space[gap], alignItems: align, justifyContent: justify };
  return <View {...rest} style={[flow, grow && { flex: 1, minWidth: 0 }, style]} />;
}

/** Children side by side. */
export function Inline({ wrap, style, ...rest }: FlowProps & { wrap?: boolean }): ReactElement {
  const flow: ViewStyle = { flexDirection: "row", flexWrap: wrap ? "wrap" : "nowrap" };
  return <Column gap="sm" align="center" {...rest} style={[flow, style]} />;
}

export function Divider(): ReactElement {
  return <View style={{ height: 1, backgroundColor: useTheme().colors.divider }} />;
}
