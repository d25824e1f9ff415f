import { mediaLinkSchema, uploadedMediaSchema } from "../schemas/media";
import { endpoint } from "./endpoint";

export const uploadMedia = endpoint({
  method: "post",
  path: "/media",
  summary: "Store a photo, a voice note or a PDF, recognised by its content",
  upload: true,
  reply: uploadedMediaSchema,
  status: 201,
});

export const getMediaLink = endpoint({
  method: "get",
  path: "/media/:key",
  summary: "A signed, short-lived URL, for those who may see what the file belongs to",
  reply: mediaLinkSchema,
});

export const downloadFile = endpoint({
  method: "get",
  path: "/files/:token",
  summary: "The file behind a signed URL, whole or by Range",
  auth: "none",
  download: "application/octet-stream",
});
