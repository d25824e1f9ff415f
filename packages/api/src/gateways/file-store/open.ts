import { join } from "node:path";
import { openDiskStore, SCRATCH_FOLDER } from "./disk";
import type { FileStore } from "./file-store";
import { openS3Store } from "./s3";

/** Files live in `folder`, or in the bucket when there is one; the folder then holds only scratch. */
export function openFileStore(folder: string, s3Url?: string): Promise<FileStore> {
  return s3Url ? openS3Store(s3Url, join(folder, SCRATCH_FOLDER)) : openDiskStore(folder);
}
