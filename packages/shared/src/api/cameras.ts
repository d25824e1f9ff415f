import { z } from "zod";
import {
  activityQuery,
  activitySchema,
  burstSchema,
  cameraMediaSchema,
  correctionInputSchema,
  correctionSchema,
  galleryQuery,
  marksSchema,
  selectionSchema,
} from "../schemas/camera-media";
import {
  cameraChangeSchema,
  cameraInputSchema,
  cameraListSchema,
  cameraSchema,
  cameraSecretsSchema,
  cameraSetupSchema,
  deliverySchema,
  receiptSchema,
} from "../schemas/cameras";
import { doneSchema, instant, pageOf, pageQuery, uuid } from "../schemas/common";
import { endpoint } from "./endpoint";

const fileNameQuery = z.object({ fileName: z.string().max(1000).optional() });
const countSchema = z.object({ count: z.number() });

export const listCameras = endpoint({
  method: "get",
  path: "/grounds/:id/cameras",
  summary: "A ground's cameras, with their status, latest picture and unseen count",
  reply: cameraListSchema,
});

export const addCamera = endpoint({
  method: "post",
  path: "/grounds/:id/cameras",
  summary: "Add a camera. Its secrets are in this reply only",
  body: cameraInputSchema,
  reply: cameraSchema.extend(cameraSecretsSchema.shape),
  status: 201,
});

export const changeCamera = endpoint({
  method: "patch",
  path: "/cameras/:id",
  summary: "Rename, place or set up a camera. A new zone applies to pictures from now on",
  body: cameraChangeSchema,
  reply: cameraSchema,
});

export const removeCamera = endpoint({
  method: "delete",
  path: "/cameras/:id",
  summary: "Remove a camera with all its pictures",
  reply: doneSchema,
});

export const getCameraSetup = endpoint({
  method: "get",
  path: "/cameras/:id/setup",
  summary: "The addresses, ports and login to type into a camera",
  reply: cameraSetupSchema,
});

export const renewCameraSecrets = endpoint({
  method: "post",
  path: "/cameras/:id/credentials",
  summary: "Replace a camera's token, password and mail address",
  reply: cameraSecretsSchema,
});

export const ingestCameraFiles = endpoint({
  method: "post",
  path: "/cameras/:id/ingest",
  summary: "A file's bytes or a multipart form of files, with the camera's ingest token as bearer",
  auth: "device",
  query: fileNameQuery,
  upload: true,
  reply: pageOf(receiptSchema),
  status: 201,
});

export const uploadCardFiles = endpoint({
  method: "post",
  path: "/cameras/:id/card",
  summary: "A file's bytes or a multipart form of files from the camera's memory card",
  query: fileNameQuery,
  upload: true,
  reply: pageOf(receiptSchema),
  status: 201,
});

export const listDeliveries = endpoint({
  method: "get",
  path: "/cameras/:id/deliveries",
  summary: "A camera's latest deliveries and the reasons for refusals, newest first",
  reply: pageOf(deliverySchema),
});

export const listCameraMedia = endpoint({
  method: "get",
  path: "/cameras/:id/media",
  summary: "A camera's pictures and videos, newest first",
  query: pageQuery,
  reply: pageOf(cameraMediaSchema),
});

export const listBursts = endpoint({
  method: "get",
  path: "/grounds/:id/gallery",
  summary: "The bursts of a ground's cameras, newest first",
  query: galleryQuery,
  reply: pageOf(burstSchema),
});

export const listBurstFrames = endpoint({
  method: "get",
  path: "/grounds/:id/gallery/:burstId",
  summary: "The frames of a burst, in the order that they were taken",
  reply: pageOf(cameraMediaSchema),
});

export const markCameraMedia = endpoint({
  method: "post",
  path: "/grounds/:id/gallery/marks",
  summary: "Favourite, tag with a species or hide as empty. Marks left out keep their values",
  body: selectionSchema.safeExtend(marksSchema.shape),
  reply: countSchema,
});

export const deleteCameraMedia = endpoint({
  method: "post",
  path: "/grounds/:id/gallery/deletions",
  summary: "Delete pictures and videos for good",
  body: selectionSchema,
  reply: countSchema,
});

export const markGallerySeen = endpoint({
  method: "post",
  path: "/grounds/:id/gallery/seen",
  summary: "The caller has seen what arrived up to a moment, on one camera or on all",
  body: z.object({ cameraId: uuid.optional(), upTo: instant }),
  reply: doneSchema,
});

export const setCameraNotices = endpoint({
  method: "put",
  path: "/grounds/:id/cameras/notices",
  summary: "Choose whether to be told of new pictures",
  body: z.object({ notify: z.boolean() }),
  reply: doneSchema,
});

export const getCameraActivity = endpoint({
  method: "get",
  path: "/grounds/:id/cameras/activity",
  summary: "Visits by hour of the day, for each camera and species",
  query: activityQuery,
  reply: activitySchema,
});

export const listCorrections = endpoint({
  method: "get",
  path: "/cameras/:id/corrections",
  summary: "The clock corrections in force, newest first",
  reply: pageOf(correctionSchema),
});

export const correctClock = endpoint({
  method: "post",
  path: "/cameras/:id/corrections",
  summary: "Say when one picture was really taken, and move a range of pictures with it",
  body: correctionInputSchema,
  reply: correctionSchema,
  status: 201,
});

export const undoCorrection = endpoint({
  method: "delete",
  path: "/cameras/:id/corrections/:correctionId",
  summary: "Undo a clock correction",
  reply: doneSchema,
});
