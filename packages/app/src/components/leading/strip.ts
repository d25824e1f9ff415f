import type { ViewStyle } from "react-native";

/** For a banner under the header. The gap parts two of one colour. */
export const EDGE_TO_EDGE: ViewStyle = { borderRadius: 0, borderWidth: 0, marginBottom: 1 };
