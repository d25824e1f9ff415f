import { z } from "zod";

/** Photos are cut to this many pixels on their longer side, on the phone and again on the server. */
export const PHOTO_EDGE_PX = 1600;
export const VOICE_NOTE_MAX_S = 60;

export const MEDIA_KINDS = ["image", "audio", "pdf"] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

const MB = 1024 * 1024;
/** Audio leaves room for a minute of uncompressed stereo. */
export const MEDIA_MAX_BYTES: Record<MediaKind, number> = {
  image: 30 * MB,
  audio: 12 * MB,
  pdf: 30 * MB,
};

export const mediaKey = z
  .string()
  .regex(/^[0-9a-f-]{36}\.[a-z0-9]{3,4}$/, "Must be a key that POST /media returned");

export const uploadedMediaSchema = z.object({
  key: mediaKey,
  kind: z.enum(MEDIA_KINDS),
  contentType: z.string(),
  size: z.number(),
  width: z.number().nullable(),
  height: z.number().nullable(),
  durationS: z.number().nullable(),
});
export type UploadedMedia = z.infer<typeof uploadedMediaSchema>;

/** A camera's file has only the last two. */
export const mediaLinkSchema = uploadedMediaSchema
  .partial()
  .extend({ contentType: z.string(), url: z.string() });
export type MediaLink = z.infer<typeof mediaLinkSchema>;
