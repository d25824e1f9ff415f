import { wallTimeAt } from "@hgm/shared/rules/cameras/wall-clock";
import type { CameraMedia } from "@hgm/shared/schemas/camera-media";
import { uuid } from "@hgm/shared/schemas/common";
import { eq } from "drizzle-orm";
import type { Context } from "../../context";
import { cameraMedia, type CameraRow, cameras, type MediaRow } from "../../db/schema/cameras";
import { roleIn } from "../access/ground";
import { signedUrl } from "../media/signed-url";
import { filesOf, sharedFileOf } from "./files";

const KEY_PREFIX = "camera-";

export function thumbUrlOf(
  ctx: Context,
  media: Pick<MediaRow, "id" | "extension" | "state">,
): string | null {
  return media.state === "ready" ? signedUrl(ctx, filesOf(media).thumb) : null;
}

function viewUrlOf(ctx: Context, media: MediaRow): string | null {
  if (media.state === "ready") return signedUrl(ctx, filesOf(media).view);
  const showsAsItIs = media.kind === "image" || media.playable;
  return showsAsItIs ? signedUrl(ctx, sharedFileOf(media)) : null;
}

export function presentMedia(
  ctx: Context,
  media: MediaRow,
  { camera, isAdmin }: { camera: CameraRow; isAdmin: boolean },
): CameraMedia {
  const { id, cameraId, burstId, kind, fileName, contentType, bytes, width, height } = media;
  const { durationS, cameraTime, timeSource, timeLapse, temperatureC } = media;
  const { species, favourite, empty, state } = media;
  const corrected = media.correctionIds.length > 0;
  const localTime = wallTimeAt(camera.timeZone, +media.shownAt);
  const download = (key: string) => {
    const stem = `${camera.name} ${localTime.replace("T", " ").replaceAll(":", ".")}`;
    return signedUrl(ctx, key, { downloadAs: stem + key.slice(key.lastIndexOf(".")) });
  };
  return {
    ...{ id, cameraId, burstId, kind, fileName, contentType, bytes, width, height, durationS },
    ...{ cameraTime, timeSource, localTime, corrected, timeLapse, temperatureC },
    ...{ species, favourite, empty, state },
    key: KEY_PREFIX + id,
    takenAt: media.takenAt.toISOString(),
    receivedAt: media.receivedAt.toISOString(),
    doubt: corrected ? null : media.doubt,
    thumbUrl: thumbUrlOf(ctx, media),
    viewUrl: viewUrlOf(ctx, media),
    downloadUrl: download(sharedFileOf(media)),
    originalUrl: isAdmin && media.holdsPosition ? download(filesOf(media).original) : null,
  };
}

/** Lets `GET /media/:key` serve a picture's `key` to the members of its ground. */
export async function fileForKey(
  ctx: Context,
  userId: string,
  key: string,
): Promise<string | null> {
  const id = uuid.safeParse(key.slice(KEY_PREFIX.length)).data;
  if (!id || !key.startsWith(KEY_PREFIX)) return null;
  const [found] = await ctx.db
    .select({ media: cameraMedia, groundId: cameras.groundId })
    .from(cameraMedia)
    .innerJoin(cameras, eq(cameras.id, cameraMedia.cameraId))
    .where(eq(cameraMedia.id, id));
  return found && (await roleIn(ctx, userId, found.groundId)) ? sharedFileOf(found.media) : null;
}
