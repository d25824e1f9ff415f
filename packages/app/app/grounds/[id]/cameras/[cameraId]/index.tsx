import type { ReactElement } from "react";
import { CameraScreen } from "../../../../../src/components/cameras/manage/CameraScreen";
import { WithCamera } from "../../../../../src/components/cameras/manage/WithCamera";

export default function CameraRoute(): ReactElement {
  return <WithCamera screen={CameraScreen} />;
}
