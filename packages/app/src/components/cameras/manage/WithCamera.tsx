import type { Camera } from "@hgm/shared/schemas/cameras";
import { useLocalSearchParams } from "expo-router";
import type { ComponentType, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { galleryHref } from "../../../services/cameras/paths";
import { useCameras } from "../../../services/cameras/use-cameras";
import { errorCode } from "../../../services/errors";
import { FailedState, Loaded, LoadingState } from "../../ui/Loaded";
import { Screen } from "../../ui/Screen";

export interface CameraScreenProps {
  groundId: string;
  camera: Camera;
}

/** Shows a screen for the camera that the address names, or why there is none. */
export function WithCamera({
  screen: Content,
}: {
  screen: ComponentType<CameraScreenProps>;
}): ReactElement {
  const { t } = useTranslation(["cameras", "common"]);
  const { id, cameraId } = useLocalSearchParams<{ id: string; cameraId: string }>();
  const query = useCameras(id);
  const camera = query.data?.items.find((one) => one.id === cameraId);
  if (camera && errorCode(query.error) !== "not_found")
    return <Content groundId={id} camera={camera} />;
  return (
    <Screen title={t("title")} back={galleryHref(id)}>
      <Loaded query={query}>
        {() =>
          query.isFetching ? <LoadingState /> : <FailedState error={t("common:errors.not_found")} />
        }
      </Loaded>
    </Screen>
  );
}
