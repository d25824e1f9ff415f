import { safeFileName } from "./file-name";

/** Long enough for the browser to have started the download or opened the file. */
const KEEP_MS = 60_000;

export function cacheFile(_name: string, content: ArrayBuffer | string, type?: string): string {
  const url = URL.createObjectURL(new Blob([content], { type }));
  setTimeout(() => URL.revokeObjectURL(url), KEEP_MS);
  return url;
}

export async function saveFile(
  name: string,
  mimeType: string,
  content: ArrayBuffer | string,
): Promise<void> {
  const anchor = document.createElement("a");
  anchor.href = cacheFile(name, content, mimeType);
  anchor.download = safeFileName(name);
  anchor.click();
}

/** Downloads are the user's own files, out of the app's reach. */
export function clearSavedFiles(): void {}
