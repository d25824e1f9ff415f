import { useWindowDimensions } from "react-native";
import { useTextScale } from "../theme/text-scale";

const ROOMY_LINE_PX = 340;

/** True on the smallest phones, and where large text leaves a line as little room as they have. */
export function useTight(): boolean {
  return useWindowDimensions().width / useTextScale() < ROOMY_LINE_PX;
}
