import type { ReactElement } from "react";
import { SetupScreen } from "../../../../../src/components/cameras/manage/SetupScreen";
import { WithCamera } from "../../../../../src/components/cameras/manage/WithCamera";

export default function CameraSetupRoute(): ReactElement {
  return <WithCamera screen={SetupScreen} />;
}
