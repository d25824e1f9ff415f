import type { UploadedMedia } from "@hgm/shared/schemas/media";
import type { media } from "../../db/schema/media";
import { contentTypeOf } from "./content-types";

/** Where the file of a media key lies in the file store. */
export function fileKeyOf(key: string): string {
  return `uploads/${key.slice(0, 2)}/${key}`;
}

export function describeMedia(row: typeof media.$inferInsert): UploadedMedia {
  const { key, kind, size, width = null, height = null, durationS = null } = row;
  return { key, kind, contentType: contentTypeOf(key), size, width, height, durationS };
}
