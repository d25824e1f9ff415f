import type { MediaKind, UploadedMedia } from "@hgm/shared/schemas/media";
import { and, eq } from "drizzle-orm";
import { nowDate, type Context } from "../../context";
import { media } from "../../db/schema/media";
import { badField } from "../../lib/refusal";
import { describeMedia } from "./records";

const KIND_NAMES: Record<MediaKind, string> = {
  image: "a photo",
  audio: "a voice note",
  pdf: "a PDF",
};

export interface Attachment {
  key: string;
  /** Only its uploader can attach a file, so knowing a key gives no one a way to see it. */
  userId: string;
  kinds: readonly MediaKind[];
  /** The input field that a refusal names. */
  field: string;
}

/**
 * Call it when a row is about to refer to an upload, in the same transaction where there is one.
 * From then on the feature's `mediaOwners` decide who sees the file, and it goes with the row.
 */
export async function attachMedia(ctx: Context, attachment: Attachment): Promise<UploadedMedia> {
  const { key, userId, kinds, field } = attachment;
  const own = and(eq(media.key, key), eq(media.uploaderId, userId));
  const [row] = await ctx.db.select().from(media).where(own);
  if (!row) throw badField(field, "Is not a file that you have uploaded", "media_not_found");
  if (!kinds.includes(row.kind)) {
    const wanted = kinds.map((kind) => KIND_NAMES[kind]).join(" or ");
    throw badField(field, `Is ${KIND_NAMES[row.kind]}, and not ${wanted}`, "wrong_file_kind");
  }
  await ctx.db
    .update(media)
    .set({ attached: true, touchedAt: nowDate(ctx) })
    .where(own);
  return describeMedia(row);
}

/** For an optional `photoKey`. */
export async function attachPhoto(
  ctx: Context,
  userId: string,
  key?: string | null,
): Promise<void> {
  if (key) await attachMedia(ctx, { key, userId, kinds: ["image"], field: "photoKey" });
}
