import type { ReactElement } from "react";
import { CameraForm } from "../../../../../src/components/cameras/manage/CameraForm";
import { WithCamera } from "../../../../../src/components/cameras/manage/WithCamera";

export default function EditCameraRoute(): ReactElement {
  return <WithCamera screen={CameraForm} />;
}
