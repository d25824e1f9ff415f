import { uploadCardFiles } from "@hgm/shared/api/cameras";
import { CallFailure } from "@hgm/shared/api/client";
import { pathOf } from "@hgm/shared/api/endpoint";
import type { Receipt } from "@hgm/shared/schemas/cameras";
import { problemSchema } from "@hgm/shared/schemas/common";
import { File, Paths } from "expo-file-system";
import { accessToken, renewAccessToken, serverUrl } from "../api";
import type { PickedFile } from "../files/pick-files";

export interface Sending {
  signal: AbortSignal;
  onProgress: (bytesSent: number) => void;
}

/** Streams from disk: a camera's video does not fit in a phone's memory. */
export async function sendCardFile(
  cameraId: string,
  { uri, name }: PickedFile,
  { signal, onProgress }: Sending,
): Promise<Receipt[]> {
  const url = `${serverUrl()}${pathOf(uploadCardFiles, { id: cameraId })}?fileName=${encodeURIComponent(name)}`;
  const post = (token: string | null) =>
    new File(uri)
      .upload(url, {
        httpMethod: "POST",
        headers: { Authorization: `Bearer ${token}`, "Content-Type": "application/octet-stream" },
        sessionType: "foreground",
        signal,
        onProgress: ({ bytesSent }) => onProgress(bytesSent),
      })
      .then(({ status, body }) => ({ status, reply: JSON.parse(body) as unknown }))
      .catch(() => {
        throw new CallFailure(0, { error: "network", message: "The server cannot be reached." });
      });

  const token = await accessToken();
  let { status, reply } = await post(token);
  if (status === 401) ({ status, reply } = await post(await renewAccessToken(token)));
  if (status >= 300) throw new CallFailure(status, problemSchema.parse(reply));
  return uploadCardFiles.reply.parse(reply).items;
}

/** The picker copies each file to the cache. The card's own files are never touched. */
export function releaseCardFile({ uri }: PickedFile): void {
  const file = new File(uri);
  if (uri.startsWith(Paths.cache.uri) && file.exists) file.delete();
}
