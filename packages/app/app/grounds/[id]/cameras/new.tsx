import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { CameraForm } from "../../../../src/components/cameras/manage/CameraForm";

export default function NewCameraRoute(): ReactElement {
  return <CameraForm groundId={useLocalSearchParams<{ id: string }>().id} />;
}
