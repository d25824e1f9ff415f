import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { CamerasScreen } from "../../../../src/components/cameras/CamerasScreen";

export default function CamerasRoute(): ReactElement {
  const { id, camera } = useLocalSearchParams<{ id: string; camera?: string }>();
  return <CamerasScreen key={camera} groundId={id} cameraId={camera} />;
}
