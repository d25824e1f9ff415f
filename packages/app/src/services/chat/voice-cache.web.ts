import { mediaUrl } from "../media/links";

const MOST_KEPT = 100;
const objectUrls = new Map<string, string>();

function forget(mediaKey: string): void {
  URL.revokeObjectURL(objectUrls.get(mediaKey) ?? "");
  objectUrls.delete(mediaKey);
}

export async function cachedVoice(mediaKey: string): Promise<string> {
  const known = objectUrls.get(mediaKey);
  if (known) return known;
  const reply = await fetch(await mediaUrl(mediaKey));
  if (!reply.ok) throw new Error(`A voice note answered ${reply.status}`);
  const uri = URL.createObjectURL(await reply.blob());
  objectUrls.set(mediaKey, uri);
  [...objectUrls.keys()].slice(0, -MOST_KEPT).forEach(forget);
  return uri;
}

export function clearVoiceCache(): void {
  [...objectUrls.keys()].forEach(forget);
}
