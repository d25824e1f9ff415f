import type { MediaRow } from "../../db/schema/cameras";

type Named = Pick<MediaRow, "id" | "extension">;

const isVideo = ({ extension }: Named) => ["mp4", "mov", "avi"].includes(extension);

/** Where a picture's files are stored. No part of a key comes from the camera. */
export function filesOf(media: Named): Record<"original" | "clean" | "view" | "thumb", string> {
  const stem = `cameras/${media.id.slice(0, 2)}/${media.id}`;
  return {
    original: `${stem}.${media.extension}`,
    /** Full size, without GPS tags. Made only for an original that has some. */
    clean: `${stem}-clean.${isVideo(media) ? media.extension : "jpg"}`,
    view: `${stem}-view.${isVideo(media) ? "mp4" : "jpg"}`,
    thumb: `${stem}-thumb.webp`,
  };
}

/** The full-size file that any member may take away. */
export function sharedFileOf(media: Named & Pick<MediaRow, "holdsPosition">): string {
  return filesOf(media)[media.holdsPosition ? "clean" : "original"];
}
