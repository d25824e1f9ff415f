import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { GroundMapScreen } from "../../../src/components/editor/GroundMapScreen";

export default function GroundMapRoute(): ReactElement {
  return <GroundMapScreen groundId={useLocalSearchParams<{ id: string }>().id} />;
}
