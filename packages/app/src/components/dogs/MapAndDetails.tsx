import type { ReactElement, ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useWide } from "../../theme/theme";
import { page } from "../ui/Screen";
import { WithSidePanel } from "../ui/SidePanel";

const MAP_SHARE = 0.38;

/** A map over its details on a phone, and beside them on a wide screen. */
export function MapAndDetails({
  map,
  children,
}: {
  map: ReactNode;
  children: ReactNode;
}): ReactElement {
  const { height } = useWindowDimensions();
  if (useWide() && map) return <WithSidePanel panel={children}>{map}</WithSidePanel>;
  return (
    <>
      {map ? <View style={{ height: height * MAP_SHARE }}>{map}</View> : null}
      <ScrollView tabIndex={0} contentContainerStyle={page.column}>
        {children}
      </ScrollView>
    </>
  );
}
