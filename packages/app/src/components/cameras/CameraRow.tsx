import type { Camera } from "@hgm/shared/schemas/cameras";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useNow } from "../../hooks/use-now";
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
  return (
    <Row
      testID="camera-row"
      title={camera.name}
      subtitle={contactText(camera, useNow(60_000))}
      leading={<Thumb url={camera.latest?.thumbUrl} style={styles.thumb} />}
      onPress={onPress}
    >
      <CameraBadges camera={camera} />
    </Row>
  );
}

const styles = StyleSheet.create({ thumb: { width: 104 } });
