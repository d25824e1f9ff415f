import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { safeFileName } from "../files/file-name";

/** Opens the share sheet with the file itself: its address would soon expire. */
export async function shareMedia(url: string, name: string): Promise<void> {
  const folder = new Directory(Paths.cache, "shared");
  folder.create({ intermediates: true, idempotent: true });
  const target = new File(folder, safeFileName(name));
  const file = await File.downloadFileAsync(url, target, { idempotent: true });
  await shareAsync(file.uri, { dialogTitle: name });
}

/** On a phone, saving to Photos or Files is a choice in the share sheet. */
export const downloadMedia = shareMedia;
