import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { safeFileName } from "./file-name";

/** Writes a file to the cache, and returns its URI. For printing, or for handing to another app. */
export function cacheFile(name: string, content: ArrayBuffer | string): string {
  const file = new File(Paths.cache, "shared", safeFileName(name));
  file.create({ intermediates: true, overwrite: true });
  file.write(typeof content === "string" ? content : new Uint8Array(content));
  return file.uri;
}

/** Hands the user a file: through the share sheet on a phone, and as a download on the web. */
export async function saveFile(
  name: string,
  mimeType: string,
  content: ArrayBuffer | string,
): Promise<void> {
  await shareAsync(cacheFile(name, content), { mimeType, dialogTitle: name });
}

export function clearSavedFiles(): void {
  const folder = new Directory(Paths.cache, "shared");
  if (folder.exists) folder.delete();
}
