import { useWindowDimensions } from "react-native";

const SMALLEST_PHONE_PX = 320;

/** True when large text leaves a line less room than the smallest phone has at normal size. */
export function useTight(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < SMALLEST_PHONE_PX;
}
