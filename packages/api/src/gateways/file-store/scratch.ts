import { randomUUID } from "node:crypto";
import { mkdir, readdir, rm, stat, writeFile } from "node:fs/promises";
import { join } from "node:path";
import type { FileStore } from "./file-store";

/** A younger file may belong to an operator's command that runs beside the server. */
const ABANDONED_AFTER_MS = 60 * 60 * 1000;

/** Prepares a folder for files in the making, and keeps it clear of what a crash left there. */
export async function openScratch(folder: string): Promise<FileStore["withScratchFile"]> {
  let sweptAt = 0;
  async function sweep() {
    sweptAt = Date.now();
    await mkdir(folder, { recursive: true });
    for (const name of await readdir(folder)) {
      const path = join(folder, name);
      const found = await stat(path).catch(() => null);
      if (found && sweptAt - found.mtimeMs > ABANDONED_AFTER_MS) await rm(path, { force: true });
    }
  }
  await sweep();

  return async (work) => {
    // A server is back within seconds of a crash, when what that left is still too young to go.
    if (Date.now() - sweptAt > ABANDONED_AFTER_MS) await sweep();
    const path = join(folder, randomUUID());
    try {
      return await work(path);
    } finally {
      await rm(path, { force: true });
    }
  };
}

export function throughScratch(
  withScratchFile: FileStore["withScratchFile"],
  putScratchFile: FileStore["putScratchFile"],
): FileStore["put"] {
  return (key, content) =>
    withScratchFile(async (scratch) => {
      await writeFile(scratch, content);
      return putScratchFile(key, scratch);
    });
}
