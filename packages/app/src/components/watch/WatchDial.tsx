import { DOG_COLOUR_HEX } from "@hgm/shared/dogs/colours";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Svg, { Circle, G, Rect, Text } from "react-native-svg";
import { directionText, distanceText } from "../../services/live/wording";
import type { Sighting } from "../../services/watch/sightings";
import { useTheme } from "../../theme/theme";

const RADIUS = 76;
const MARK = 9;
const RANGES_M = [250, 500, 1000, 2000, 5000];
const LETTERING = { textAnchor: "middle", fontFamily: "sans-serif", fontWeight: "700" } as const;

/** North is up and the wearer is in the middle. Hunters are round, dogs square, and stale ones hollow. */
export function WatchDial({
  sightings,
  size,
}: {
  sightings: Sighting[];
  size: number;
}): ReactElement {
  const { t } = useTranslation("watch");
  const { colors } = useTheme();
  const furthest = Math.max(0, ...sightings.map(({ way }) => way?.metres ?? 0));
  const range = RANGES_M.find((metres) => metres >= furthest) ?? Math.max(...RANGES_M);

  return (
    <Svg
      width={size}
      height={size}
      viewBox="-100 -100 200 200"
      role="img"
      aria-label={t("dial", { range: distanceText(range) })}
    >
      {[RADIUS / 2, RADIUS].map((r) => (
        <Circle key={r} r={r} fill="none" stroke={colors.inputBorder} strokeWidth={0.75} />
      ))}
      <Text {...LETTERING} y={-85} fontSize={13} fill={colors.text}>
        {directionText(0)}
      </Text>
      <Text {...LETTERING} y={94} fontSize={11} fill={colors.faint}>
        {distanceText(range)}
      </Text>
      <Circle r={3.5} fill={colors.text} />
      {[...sightings].reverse().map(({ id, name, colour, stale, way }) => {
        if (!way) return null;
        const out = RADIUS * Math.min(1, way.metres / range);
        const angle = (way.bearing * Math.PI) / 180;
        const ink = stale ? colors.faint : colour ? colors.white : colors.onAccent;
        const fill = stale ? colors.page : colour ? DOG_COLOUR_HEX[colour] : colors.green;
        return (
          <G key={id} transform={`translate(${out * Math.sin(angle)} ${-out * Math.cos(angle)})`}>
            <Rect
              x={-MARK}
              y={-MARK}
              width={2 * MARK}
              height={2 * MARK}
              rx={colour ? 3 : MARK}
              fill={fill}
              stroke={stale ? colors.faint : colors.page}
              strokeDasharray={stale ? "3 2" : undefined}
            />
            <Text {...LETTERING} y={4} fontSize={11} fill={ink}>
              {[...name][0]?.toUpperCase()}
            </Text>
          </G>
        );
      })}
    </Svg>
  );
}
