import { create } from "qrcode";
import { type ReactElement, useMemo } from "react";
import { View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";
import { useTheme } from "../../theme/theme";

/** The blank margin that scanners need, in modules. */
const QUIET = 4;

interface QrCodeProps {
  value: string;
  label: string;
  size?: number;
  testID?: string;
}

export function QrCode({ value, label, size = 200, testID }: QrCodeProps): ReactElement {
  const { colors } = useTheme();
  const { side, path } = useMemo(() => {
    const { modules } = create(value);
    const squares = Array.from(modules.data, (dark, index) => {
      const x = QUIET + (index % modules.size);
      const y = QUIET + Math.floor(index / modules.size);
      return dark ? `M${x} ${y}h1v1h-1z` : "";
    });
    return { side: modules.size + 2 * QUIET, path: squares.join("") };
  }, [value]);
  return (
    <View accessible role="img" aria-label={label} testID={testID} style={{ alignSelf: "center" }}>
      <Svg width={size} height={size} viewBox={`0 0 ${side} ${side}`}>
        <Rect width={side} height={side} rx={1} fill={colors.white} />
        <Path d={path} fill={colors.black} />
      </Svg>
    </View>
  );
}
