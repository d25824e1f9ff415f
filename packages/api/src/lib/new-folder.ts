import { mkdir, readdir } from "node:fs/promises";
import { SetupError } from "./setup-error";

/** For what a command writes, which may be the only copy of something and is never written over. */
export async function requireNewFolder(folder: string): Promise<void> {
  await mkdir(folder, { recursive: true });
  if ((await readdir(folder)).length > 0)
    throw new SetupError(`${folder} is not empty. Name a new folder.`);
}
