import { useWindowDimensions } from "react-native";

/** The text size that the user has chosen, where 1 is normal. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}

/** A phone enlarges text by itself. */
export const SYSTEM_SCALES_TEXT: boolean = true;
