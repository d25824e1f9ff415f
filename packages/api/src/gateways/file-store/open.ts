import { join } from "node:path";
import { rootCause } from "../../lib/explain-failure";
import { SetupError } from "../../lib/setup-error";
import { mediaFolder } from "../../paths";
import type { Settings } from "../../settings";
import { openDiskStore, SCRATCH_FOLDER } from "./disk";
import type { FileStore } from "./file-store";
import { openS3Store } from "./s3";

/** Files live in `folder`, or in the bucket when there is one; the folder then holds only scratch. */
export function openFileStore(folder: string, s3Url?: string): Promise<FileStore> {
  return s3Url ? openS3Store(s3Url, join(folder, SCRATCH_FOLDER)) : openDiskStore(folder);
}

export function openServerFiles({ DATA_DIR, S3_URL }: Settings): Promise<FileStore> {
  return openFileStore(mediaFolder(DATA_DIR), S3_URL).catch((error: unknown) => {
    const setting = S3_URL ? "S3_URL" : "DATA_DIR";
    throw new SetupError(
      `The files cannot be opened. Check ${setting}. (${rootCause(error).message})`,
    );
  });
}
