import { createContext, useContext } from "react";
import { StyleSheet, type TextProps } from "react-native";
import { SYSTEM_SCALES_TEXT, useTextScale } from "../../theme/text-scale";
import { textLimit } from "../../theme/tokens";

/** How far the text inside may grow. It is lower where text shares the screen with a map. */
export const TextLimit = createContext(textLimit.page);

type Sized = Pick<TextProps, "style" | "maxFontSizeMultiplier" | "allowFontScaling">;

/** The props that make a text or an input follow the user's text size, up to its limit. */
export function useTextSize({ style, maxFontSizeMultiplier, allowFontScaling }: Sized): Sized {
  const limit = Math.min(useContext(TextLimit), maxFontSizeMultiplier ?? Infinity);
  const scale = Math.min(useTextScale(), limit);
  if (SYSTEM_SCALES_TEXT || scale === 1 || allowFontScaling === false)
    return { style, maxFontSizeMultiplier: limit };
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  const enlarged = {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return { style: [style, enlarged] };
}
