import { boundsOf } from "@hgm/shared/geo/outline";
import type { Outline } from "@hgm/shared/schemas/geometry";
import type { Ground } from "@hgm/shared/schemas/ground";
import { type ReactElement, useMemo } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useTheme } from "../../theme/theme";
import { radius } from "../../theme/tokens";

/** More than this many corners or stands cannot be told apart in a sketch. */
const MOST_POINTS = 400;
const MARGIN = 0.12;

interface GroundSketchProps {
  ground: Pick<Ground, "boundary"> & Partial<Pick<Ground, "areas" | "pins">>;
  height: number;
  /** By default it fills its parent's width. */
  width?: number;
}

function thinned<Item>(items: Item[]): Item[] {
  const step = Math.ceil(items.length / MOST_POINTS);
  return items.filter((_, index) => index % step === 0);
}

function draw({ boundary, areas = [], pins = [] }: GroundSketchProps["ground"], height: number) {
  const [west, south, east, north] = boundsOf(boundary);
  const squeeze = Math.cos(((south + north) / 2) * (Math.PI / 180));
  const scale = (height * (1 - 2 * MARGIN)) / Math.max((east - west) * squeeze, north - south);
  const at = ([lon = 0, lat = 0]: number[]): string => {
    const x = (lon - (west + east) / 2) * squeeze * scale;
    const y = ((south + north) / 2 - lat) * scale;
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  };
  const pathOf = (outline: Outline): string =>
    (outline.type === "Polygon" ? outline.coordinates : outline.coordinates.flat())
      .map((ring) => `M${thinned(ring).map(at).join("L")}Z`)
      .join("");
  const areasOf = (kind: string): string =>
    areas
      .map((area) => (area.kind === kind && area.geometry ? pathOf(area.geometry) : ""))
      .join("");
  const stands = thinned(pins.filter((pin) => pin.kind === "stand"));
  return {
    boundary: pathOf(boundary),
    subareas: areasOf("subarea"),
    zones: areasOf("outOfBounds"),
    stands: stands.map(({ lat, lon }) => `M${at([lon, lat])}h0.01`).join(""),
  };
}

/** A ground's shape, by which its team knows it. It needs no map and no network. */
export function GroundSketch({ ground, height, width }: GroundSketchProps): ReactElement {
  const { colors } = useTheme();
  const paths = useMemo(() => draw(ground, height), [ground, height]);
  return (
    <View
      aria-hidden
      style={{ width, height, borderRadius: radius.button, backgroundColor: colors.muted }}
    >
      <Svg
        width="100%"
        height={height}
        viewBox={`${-height / 2} ${-height / 2} ${height} ${height}`}
        strokeLinejoin="round"
      >
        <Path
          d={paths.boundary}
          fillRule="evenodd"
          fill={colors.green}
          fillOpacity={0.16}
          stroke={colors.green}
          strokeWidth={2}
        />
        <Path d={paths.subareas} fill="none" stroke={colors.green} strokeDasharray="4 3" />
        <Path d={paths.zones} fill={colors.red} fillOpacity={0.25} stroke={colors.red} />
        <Path d={paths.stands} stroke={colors.secondary} strokeWidth={6} strokeLinecap="round" />
      </Svg>
    </View>
  );
}
