import { getGround } from "@hgm/shared/api/grounds";
import type { Ground } from "@hgm/shared/schemas/ground";
import type { Notice } from "@hgm/shared/schemas/notice";
import { lazyPart } from "../components/ui/lazy-part";
import { i18n } from "../i18n/i18n";
import { cameraHref, galleryHref } from "../services/cameras/paths";
import { queryKeyOf } from "../services/queries";
import { queryClient } from "../services/query-client";
import { clearCameraStores } from "../stores/cameras";
import type { AppFeature } from "./feature";

const cameraIn = (params: Notice["params"]) => ({
  id: String(params.cameraId),
  groundId: String(params.groundId),
});

export const camerasFeature: AppFeature = {
  GroundSection: lazyPart(
    async () => (await import("../components/cameras/CamerasCard")).CamerasCard,
  ),
  huntLinks({ groundId }) {
    // A hunt's screens have loaded its ground, which tells a member from a guest.
    const ground = queryClient.getQueryData<Ground>(
      queryKeyOf(getGround, { params: { id: groundId } }),
    );
    if (!ground || ground.role === "guest") return [];
    return [
      { title: i18n.t("cameras:title"), icon: "camera-outline", href: galleryHref(groundId) },
    ];
  },
  notices: {
    camera_pictures: (params) => ({
      title: String(params.name),
      body: i18n.t("cameras:notice.pictures"),
      href: galleryHref(cameraIn(params).groundId, cameraIn(params).id),
    }),
    camera_silent: (params) => ({
      title: i18n.t("cameras:silent.title", { name: params.name }),
      body: i18n.t("cameras:silent.advice"),
      href: cameraHref(cameraIn(params)),
    }),
  },
  clear: clearCameraStores,
};
