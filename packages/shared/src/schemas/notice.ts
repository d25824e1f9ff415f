import { z } from "zod";
import { uuid } from "./common";

/**
 * A push notice. The app words it in the user's language from `kind` and `params`; `title` and
 * `body` are the English wording, for a push service and for kinds that an older app lacks.
 */
export const noticeSchema = z.object({
  id: uuid,
  kind: z.string(),
  params: z.record(z.string(), z.union([z.string(), z.number()])),
  title: z.string(),
  body: z.string(),
  /** Names the occurrence: a user gets one notice for each key. */
  key: z.string().nullable(),
  /** An `alert` vibrates even during a hunt; a `quiet` notice never makes a sound. */
  urgency: z.enum(["alert", "normal", "quiet"]),
  createdAt: z.string(),
  seenAt: z.string().nullable(),
});
export type Notice = z.infer<typeof noticeSchema>;
