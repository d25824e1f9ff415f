import { randomUUID } from "node:crypto";
import { mkdir, readdir, rm, stat } from "node:fs/promises";
import { join } from "node:path";
import type { FileStore } from "./file-store";

/** A younger file may belong to an operator's command that runs beside the server. */
const ABANDONED_AFTER_MS = 60 * 60 * 1000;

/** Prepares a folder for files in the making, and clears what a crash left there. */
export async function openScratch(folder: string): Promise<FileStore["withScratchFile"]> {
  await mkdir(folder, { recursive: true });
  for (const name of await readdir(folder)) {
    const path = join(folder, name);
    const found = await stat(path).catch(() => null);
    if (found && Date.now() - found.mtimeMs > ABANDONED_AFTER_MS) await rm(path, { force: true });
  }

  return async (work) => {
    const path = join(folder, randomUUID());
    try {
      return await work(path);
    } finally {
      await rm(path, { force: true });
    }
  };
}
