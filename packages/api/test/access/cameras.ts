import * as api from "@hgm/shared/api/cameras";
import { ADMINS, call, DEVICES, MEMBERS, type Scene } from "../support/access-table";
import { newCamera, picture, secondsAgo, ZONE } from "../support/cameras";

const onGround = ({ ground }: Scene) => ({ params: { id: ground.id } });

async function stocked({ server, admin, ground }: Scene) {
  const camera = await newCamera(server, admin, ground.id);
  await camera.send(await picture(secondsAgo(60)));
  const media = (await camera.media())[0]!;
  const correction = { mediaId: media.id, actualTime: secondsAgo(600), scope: "burst" } as const;
  return { params: { id: camera.id }, media, correction };
}

const onCamera = async (scene: Scene) => ({ params: (await stocked(scene)).params });
const withFile = async (scene: Scene) => ({ ...(await onCamera(scene)), body: await picture() });
const onPicture = async (scene: Scene) => ({
  ...onGround(scene),
  body: { mediaIds: [(await stocked(scene)).media.id], favourite: true },
});

export const rows = [
  call(api.listCameras, MEMBERS, onGround),
  call(api.addCamera, ADMINS, (scene) => ({
    ...onGround(scene),
    body: { name: "North", timeZone: ZONE },
  })),
  call(api.changeCamera, ADMINS, async (scene) => ({
    ...(await onCamera(scene)),
    body: { name: "South" },
  })),
  call(api.removeCamera, ADMINS, onCamera),
  call(api.getCameraSetup, ADMINS, onCamera),
  call(api.renewCameraSecrets, ADMINS, onCamera),
  call(api.ingestCameraFiles, DEVICES, withFile),
  call(api.uploadCardFiles, MEMBERS, withFile),
  call(api.listDeliveries, MEMBERS, onCamera),
  call(api.listCameraMedia, MEMBERS, onCamera),
  call(api.listBursts, MEMBERS, onGround),
  call(api.listBurstFrames, MEMBERS, async (scene) => ({
    params: { id: scene.ground.id, burstId: (await stocked(scene)).media.burstId },
  })),
  call(api.markCameraMedia, MEMBERS, onPicture),
  call(api.deleteCameraMedia, ADMINS, onPicture),
  call(api.markGallerySeen, MEMBERS, (scene) => ({
    ...onGround(scene),
    body: { upTo: new Date().toISOString() },
  })),
  call(api.setCameraNotices, MEMBERS, (scene) => ({ ...onGround(scene), body: { notify: true } })),
  call(api.getCameraActivity, MEMBERS, onGround),
  call(api.listCorrections, MEMBERS, onCamera),
  call(api.correctClock, ADMINS, async (scene) => {
    const { params, correction } = await stocked(scene);
    return { params, body: correction };
  }),
  call(api.undoCorrection, ADMINS, async (scene) => {
    const { params, correction } = await stocked(scene);
    const { id } = await scene.admin.call(api.correctClock, { params, body: correction });
    return { params: { ...params, correctionId: id } };
  }),
];
