import type { ReactElement, ReactNode } from "react";
import { ScrollView } from "react-native";
import { useWide } from "../../theme/theme";
import { type Space, space } from "../../theme/tokens";
import { Inline } from "./Layout";

interface ChipRailProps {
  children: ReactNode;
  /** The padding around it, through which it scrolls out to the edges. */
  bleed?: Space;
}

/** A line of chips that scrolls sideways. On a wide screen it wraps, since a mouse cannot scroll it. */
export function ChipRail({ children, bleed = "lg" }: ChipRailProps): ReactElement {
  if (useWide()) return <Inline wrap>{children}</Inline>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0, marginHorizontal: -space[bleed] }}
      contentContainerStyle={{ gap: space.sm, paddingHorizontal: space[bleed] }}
    >
      {children}
    </ScrollView>
  );
}
