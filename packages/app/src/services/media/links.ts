import { getMediaLink, uploadMedia } from "@hgm/shared/api/media";
import { api, serverUrl } from "../api";
import { readFile } from "../files/read-file";

/** A signed URL at the address that this device knows the server by, whatever it calls itself. */
export function onOwnServer(signedUrl: string): string {
  return serverUrl() + signedUrl.slice(signedUrl.indexOf("/files/"));
}

/** A fresh URL for a media key. It lasts at least ten minutes. */
export async function mediaUrl(key: string): Promise<string> {
  return onOwnServer((await api.call(getMediaLink, { params: { key } })).url);
}

/** Uploads at once, for forms that need the server anyway. In the field, use the outbox. */
export async function uploadFile(uri: string): Promise<string> {
  return (await api.call(uploadMedia, { body: await readFile(uri) })).key;
}
