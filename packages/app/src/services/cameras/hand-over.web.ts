import { safeFileName } from "../files/file-name";
import { saveFile } from "../files/save-file";

/** Shares the file itself, since its address would soon expire, or saves it where that cannot be. */
export async function shareMedia(url: string, name: string): Promise<void> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`The file answered ${response.status}`);
  const blob = await response.blob();
  const files = [new File([blob], safeFileName(name), { type: blob.type })];
  const save = async () => saveFile(name, blob.type, await blob.arrayBuffer());
  if (!navigator.canShare?.({ files })) return save();
  await navigator
    .share({ files })
    .catch((error: Error) => (error.name === "AbortError" ? undefined : save()));
}

/** The server sends it as an attachment, so the browser streams it to disk. */
export async function downloadMedia(url: string, name: string): Promise<void> {
  Object.assign(document.createElement("a"), { href: url, download: safeFileName(name) }).click();
}
