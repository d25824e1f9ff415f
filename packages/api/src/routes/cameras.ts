import * as api from "@hgm/shared/api/cameras";
import { DONE } from "@hgm/shared/schemas/common";
import { route, type Route } from "../http/route";
import { requireCamera } from "../services/access/camera";
import { activityOf } from "../services/cameras/activity";
import {
  camerasOf,
  createCamera,
  deleteCamera,
  renewSecrets,
  setupOf,
  updateCamera,
} from "../services/cameras/cameras";
import { applyCorrection, correctionsOf, revertCorrection } from "../services/cameras/corrections";
import { deliveriesOf } from "../services/cameras/delivery-log";
import { framesOfBurst, galleryOf, mediaOfCamera } from "../services/cameras/gallery";
import { takeUpload } from "../services/cameras/http-intake";
import { deleteSelected, markSelected } from "../services/cameras/marks";
import { markSeen } from "../services/cameras/news";
import { follow } from "../services/cameras/notices";
import { channelForToken } from "../services/cameras/reception";

export const cameraRoutes: Route[] = [
  route(api.listCameras, ({ ctx, userId, params }) => camerasOf(ctx, userId, params.id)),
  route(api.addCamera, ({ ctx, userId, params, body }) =>
    createCamera(ctx, userId, params.id, body),
  ),
  route(api.changeCamera, ({ ctx, userId, params, body }) =>
    updateCamera(ctx, userId, params.id, body),
  ),
  route(api.removeCamera, ({ ctx, userId, params }) =>
    deleteCamera(ctx, userId, params.id).then(() => DONE),
  ),
  route(api.getCameraSetup, ({ ctx, userId, params }) => setupOf(ctx, userId, params.id)),
  route(api.renewCameraSecrets, ({ ctx, userId, params }) => renewSecrets(ctx, userId, params.id)),
  route(api.setCameraNotices, ({ ctx, userId, params, body }) =>
    follow(ctx, userId, params.id, body.notify).then(() => DONE),
  ),

  route(api.ingestCameraFiles, async ({ ctx, bearer, params, query, upload }) =>
    takeUpload(ctx, await channelForToken(ctx, params.id, bearer), upload, query.fileName),
  ),
  route(api.uploadCardFiles, async ({ ctx, userId, params, query, upload }) => {
    const { camera } = await requireCamera(ctx, userId, params.id, "member");
    return takeUpload(ctx, { camera, door: "card" }, upload, query.fileName);
  }),
  route(api.listDeliveries, ({ ctx, userId, params }) => deliveriesOf(ctx, userId, params.id)),

  route(api.listCameraMedia, ({ ctx, userId, params, query }) =>
    mediaOfCamera(ctx, userId, params.id, query),
  ),
  route(api.listBursts, ({ ctx, userId, params, query }) =>
    galleryOf(ctx, userId, params.id, query),
  ),
  route(api.listBurstFrames, ({ ctx, userId, params }) =>
    framesOfBurst(ctx, userId, params.id, params.burstId),
  ),
  route(api.markCameraMedia, ({ ctx, userId, params, body }) =>
    markSelected(ctx, userId, params.id, body),
  ),
  route(api.deleteCameraMedia, ({ ctx, userId, params, body }) =>
    deleteSelected(ctx, userId, params.id, body),
  ),
  route(api.markGallerySeen, ({ ctx, userId, params, body }) =>
    markSeen(ctx, userId, params.id, body).then(() => DONE),
  ),
  route(api.getCameraActivity, ({ ctx, userId, params, query }) =>
    activityOf(ctx, userId, params.id, query),
  ),

  route(api.listCorrections, ({ ctx, userId, params }) => correctionsOf(ctx, userId, params.id)),
  route(api.correctClock, ({ ctx, userId, params, body }) =>
    applyCorrection(ctx, userId, params.id, body),
  ),
  route(api.undoCorrection, ({ ctx, userId, params }) =>
    revertCorrection(ctx, userId, params.id, params.correctionId).then(() => DONE),
  ),
];
