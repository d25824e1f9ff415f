import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import type { Colors } from "../../theme/colors";
import { useTheme } from "../../theme/theme";
import { textLimit, typeScale } from "../../theme/tokens";
import { useTextSize } from "./text-size";

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeScale;
  color?: keyof Colors;
  center?: boolean;
}

/** In a browser, a long word would push the text past the side of its column. */
const CONTAINED = { maxWidth: "100%" } as const;
const CENTRED = { textAlign: "center" } as const;

export function Text({ variant = "body", color, center, style, ...rest }: TextProps): ReactElement {
  const { colors } = useTheme();
  const ink = colors[color ?? (variant === "label" ? "faint" : "text")];
  const size = useTextSize({
    maxFontSizeMultiplier:
      variant === "title" || variant === "display" ? textLimit[variant] : undefined,
    ...rest,
    style: [typeScale[variant], { color: ink }, CONTAINED, center && CENTRED, style],
  });
  return <NativeText {...rest} {...size} />;
}
