import { randomUUID } from "node:crypto";
import type { IncomingMessage } from "node:http";
import { MEDIA_MAX_BYTES, type UploadedMedia } from "@hgm/shared/schemas/media";
import { and, eq, sum } from "drizzle-orm";
import { nowDate, type Context } from "../../context";
import { media } from "../../db/schema/media";
import { Refusal } from "../../lib/refusal";
import { spoolBody } from "../../lib/spool";
import { describeMedia, fileKeyOf } from "./records";
import { recognise, tooLarge } from "./recognise";

const MAX_UPLOAD_BYTES = Math.max(...Object.values(MEDIA_MAX_BYTES));
/** How much one user may have uploaded that belongs to nothing yet. */
export const MAX_UNATTACHED_BYTES = 500 * 2 ** 20;

/** Resolves once the file and its row would both survive a power cut. */
export async function storeUpload(
  ctx: Context,
  userId: string,
  request: IncomingMessage,
): Promise<UploadedMedia> {
  await checkAllowance(ctx, userId);

  return ctx.files.withScratchFile(async (path) => {
    const size = await spoolBody(request, path, MAX_UPLOAD_BYTES, tooLarge);
    const { extension, converted, ...facts } = await recognise(path, size);
    const row = {
      ...facts,
      key: `${randomUUID()}.${extension}`,
      uploaderId: userId,
      size: converted?.length ?? size,
      touchedAt: nowDate(ctx),
    };
    // The row goes first: whatever a crash then leaves behind, the sweep knows of it.
    await ctx.db.insert(media).values(row);
    try {
      const key = fileKeyOf(row.key);
      await (converted ? ctx.files.put(key, converted) : ctx.files.putScratchFile(key, path));
    } catch (error) {
      await ctx.db.delete(media).where(eq(media.key, row.key));
      throw error;
    }
    return describeMedia(row);
  });
}

async function checkAllowance(ctx: Context, userId: string): Promise<void> {
  const [waiting] = await ctx.db
    .select({ bytes: sum(media.size).mapWith(Number) })
    .from(media)
    .where(and(eq(media.uploaderId, userId), eq(media.attached, false)));
  if ((waiting?.bytes ?? 0) < MAX_UNATTACHED_BYTES) return;
  const message = `You have ${MAX_UNATTACHED_BYTES / 2 ** 20} MB of uploads that belong to nothing. They are cleared within a day.`;
  throw new Refusal(409, "too_many_uploads", message);
}
