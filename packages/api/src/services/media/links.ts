import type { MediaLink } from "@hgm/shared/schemas/media";
import { eq } from "drizzle-orm";
import type { Context } from "../../context";
import { media } from "../../db/schema/media";
import { notFound } from "../../lib/refusal";
import { contentTypeOf } from "./content-types";
import { describeMedia, fileKeyOf } from "./records";
import { signedUrl } from "./signed-url";

export async function linkToMedia(ctx: Context, userId: string, key: string): Promise<MediaLink> {
  const [row] = await ctx.db.select().from(media).where(eq(media.key, key));
  if (row) {
    const allowed = row.attached ? await ownerAllows(ctx, userId, key) : row.uploaderId === userId;
    if (allowed) return { ...describeMedia(row), url: signedUrl(ctx, fileKeyOf(key)) };
  } else {
    for (const lookUp of ctx.features.flatMap((feature) => feature.mediaLookups ?? [])) {
      const fileKey = await lookUp(ctx, userId, key);
      if (fileKey) return { contentType: contentTypeOf(fileKey), url: signedUrl(ctx, fileKey) };
    }
  }
  throw notFound("file");
}

async function ownerAllows(ctx: Context, userId: string, key: string): Promise<boolean> {
  for (const owner of ctx.features.flatMap((feature) => feature.mediaOwners ?? [])) {
    if (await owner.mayView(ctx, userId, key)) return true;
  }
  return false;
}
