import { type ReactElement, useMemo } from "react";
import { View } from "react-native";
import type { ShownReport } from "../../services/reports/use-shown-reports";
import { radius } from "../../theme/tokens";
import { GroundMap } from "../map/GroundMap";
import type { GroundOnMap } from "../map/use-ground-layers";
import { useReportsLayer } from "./use-reports-layer";

/** A small map of where one report was made. */
export function ReportMap({
  ground,
  report,
}: {
  ground: GroundOnMap;
  report: ShownReport;
}): ReactElement {
  const layer = useReportsLayer(useMemo(() => [report], [report]));
  const layers = useMemo(() => [layer], [layer]);
  return (
    <View style={{ height: 240, borderRadius: radius.card, overflow: "hidden" }}>
      <GroundMap
        ground={ground}
        layers={layers}
        initial={{ centre: report, zoom: 13.5 }}
        controls={false}
        chip={false}
      />
    </View>
  );
}
