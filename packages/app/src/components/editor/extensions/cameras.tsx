import { CAMERAS_LAYER, camerasLayer } from "@hgm/map/layers/cameras";
import { isSilent } from "@hgm/shared/rules/cameras/status-report";
import type { Camera } from "@hgm/shared/schemas/cameras";
import { router } from "expo-router";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useNow } from "../../../hooks/use-now";
import { galleryHref } from "../../../services/cameras/paths";
import { unseenText, useCameras } from "../../../services/cameras/use-cameras";
import { onOwnServer } from "../../../services/media/links";
import { CameraRow } from "../../cameras/CameraRow";
import { Card } from "../../ui/Card";
import type { EditorExtension, EditorState } from "./extension";

export function useCamerasExtension({ ground, draft }: EditorState): EditorExtension {
  const { t } = useTranslation("cameras");
  const now = useNow(10 * 60_000);
  const isMember = ground !== null && ground.role !== "guest";
  const cameras = useCameras(ground?.id ?? "", isMember).data?.items;
  const [chosenId, setChosenId] = useState<string>();

  const layers = useMemo(() => {
    function detailOf(camera: Camera): string | undefined {
      const count = camera.unseenCount;
      if (isSilent(camera, now)) return t("silent.badge");
      return count > 0 ? t("unseen", { count, shown: unseenText(count) }) : undefined;
    }
    const placed = (cameras ?? []).map((camera) => ({
      ...camera,
      picture: camera.latest?.thumbUrl ? onOwnServer(camera.latest.thumbUrl) : undefined,
      detail: detailOf(camera),
    }));
    return [camerasLayer(placed)];
  }, [cameras, now, t]);

  if (!isMember) return {};
  const chosen = cameras?.find(({ id }) => id === chosenId);
  return {
    layers,
    onPress({ hit }) {
      const id = !draft && hit?.layerId === CAMERAS_LAYER ? hit.id : undefined;
      setChosenId(id);
      return id !== undefined;
    },
    card: chosen && (
      <Card floating testID="camera-card" style={{ padding: 0 }}>
        <CameraRow camera={chosen} onPress={() => router.push(galleryHref(ground.id, chosen.id))} />
      </Card>
    ),
    actions:
      ground.role === "admin"
        ? [
            {
              title: t("add"),
              icon: "camera-outline",
              onPress: () => router.push(`/grounds/${ground.id}/cameras/new`),
            },
          ]
        : [],
  };
}
