import { CAMERA_LIMITS, type RefusalReason } from "@hgm/shared/schemas/cameras";
import { Refusal } from "../../lib/refusal";

const megabytes = (bytes: number) => `${bytes / 1024 / 1024} MB`;
const { imageBytes, videoBytes, mailBytes, imagePixels, wholeImagePixels } = CAMERA_LIMITS;

const REFUSALS = {
  cut_off: [400, "The file was cut off before its end. Send it again."],
  not_media: [415, "The file is not a JPEG, PNG or WebP picture, or an MP4, MOV or AVI video."],
  damaged: [422, "The file is damaged and cannot be read."],
  too_many_pixels: [
    413,
    `A picture may have ${imagePixels / 1e6} megapixels (${wholeImagePixels / 1e6} if progressive or WebP), and a video 4K.`,
  ],
  video_too_long: [413, `A video may be ${CAMERA_LIMITS.videoSeconds / 60} minutes long.`],
  media_too_large: [
    413,
    `A picture may be ${megabytes(imageBytes)}, and a video ${megabytes(videoBytes)}.`,
  ],
  mail_too_large: [413, `A mail may be ${megabytes(mailBytes)}.`],
  too_many_files: [413, `One delivery may hold ${CAMERA_LIMITS.filesPerDelivery} files.`],
  allowance_full: [413, "The ground's storage for camera pictures is full. Nothing was deleted."],
  unencrypted: [403, "This camera must use TLS, unless an admin allows it to send unencrypted."],
  camera_login: [401, "Wrong login or password."],
} as const satisfies Record<RefusalReason, [number, string]>;

/** A refusal that goes into the camera's delivery log. */
export class DeliveryRefusal extends Refusal {
  constructor(readonly reason: RefusalReason) {
    super(REFUSALS[reason][0], reason, REFUSALS[reason][1]);
  }
}

export const cutOff = (): DeliveryRefusal => new DeliveryRefusal("cut_off");
