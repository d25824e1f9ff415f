import { ICONS } from "@hgm/map/icons";
import { PALETTES } from "@hgm/map/palette";
import type { AreaKind, PinKind } from "@hgm/shared/schemas/ground";
import type { ReactElement } from "react";
import Svg, { Path, Rect } from "react-native-svg";
import { useTheme } from "../../theme/theme";

const PLOT = "M5 9l11-5 12 7-3 16-17 1z";

/** How a kind of object looks on the map, so that lists and cards double as its key. */
export function ObjectIcon({ kind }: { kind: PinKind | AreaKind | "boundary" }): ReactElement {
  const colour = PALETTES[useTheme().dark ? "dark" : "light"][kind];
  const { white } = useTheme().colors;
  return (
    <Svg
      width={32}
      height={32}
      viewBox="0 0 32 32"
      aria-hidden
      strokeLinejoin="round"
      strokeLinecap="round"
    >
      {kind === "stand" || kind === "pin" ? (
        <>
          <Rect width={32} height={32} rx={kind === "stand" ? 8 : 16} fill={colour} />
          <Path
            d={kind === "stand" ? ICONS.stand : ICONS.flag}
            transform="translate(6 6) scale(0.83)"
            fill="none"
            stroke={white}
            strokeWidth={2}
          />
        </>
      ) : (
        <Path
          d={PLOT}
          fill={colour}
          fillOpacity={kind === "outOfBounds" ? 0.3 : 0.1}
          stroke={colour}
          strokeWidth={2}
          strokeDasharray={kind === "subarea" ? "4 4" : undefined}
        />
      )}
    </Svg>
  );
}
