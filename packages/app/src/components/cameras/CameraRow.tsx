import type { Camera } from "@hgm/shared/schemas/cameras";
import type { ReactElement } from "react";
import { useNow } from "../../hooks/use-now";
import { useTight } from "../../hooks/use-tight";
import { Row } from "../ui/Row";
import { CameraBadges, contactText } from "./CameraBadges";
import { Thumb } from "./Thumb";

export function CameraRow({
  camera,
  onPress,
}: {
  camera: Camera;
  onPress?: () => void;
}): ReactElement {
  const width = useTight() ? 56 : 104;
  return (
    <Row
      testID="camera-row"
      title={camera.name}
      subtitle={contactText(camera, useNow(60_000))}
      leading={<Thumb url={camera.latest?.thumbUrl} style={{ width }} />}
      onPress={onPress}
    >
      <CameraBadges camera={camera} />
    </Row>
  );
}
