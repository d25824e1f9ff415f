import { Directory, File, Paths } from "expo-file-system";
import { mediaUrl } from "../media/links";
import { newId } from "../new-id";

const folder = (): Directory => new Directory(Paths.cache, "voice-notes");

/** A voice note's address on this device, which fetches it only once. */
export async function cachedVoice(mediaKey: string): Promise<string> {
  const file = new File(folder(), mediaKey);
  if (file.exists) return file.uri;
  folder().create({ intermediates: true, idempotent: true });
  // On Android a broken download leaves its part behind, which must not pass for the note.
  const part = await File.downloadFileAsync(await mediaUrl(mediaKey), new File(folder(), newId()));
  await part.move(file, { overwrite: true });
  return file.uri;
}

export function clearVoiceCache(): void {
  if (folder().exists) folder().delete();
}
