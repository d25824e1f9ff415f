import { mkdir, open, opendir, rename, rm, stat } from "node:fs/promises";
import { dirname, join, resolve } from "node:path";
import { checkedKey, errorCodeOf, isKey, type FileStore, type ListedFile } from "./file-store";
import { openScratch, throughScratch } from "./scratch";

/** Inside the store, so that a finished file is renamed into place. No key starts with a dot. */
export const SCRATCH_FOLDER = ".scratch";

export async function openDiskStore(folder: string): Promise<FileStore> {
  const root = resolve(folder);
  const withScratchFile = await openScratch(join(root, SCRATCH_FOLDER));
  const pathOf = (key: string): string => join(root, checkedKey(key));

  async function putScratchFile(key: string, scratch: string): Promise<number> {
    const target = pathOf(key);
    const [{ size }] = await Promise.all([
      stat(scratch),
      sync(scratch),
      mkdir(dirname(target), { recursive: true }),
    ]);
    await rename(scratch, target);
    // A new name is only on disk once the folders that lead to it are.
    const folders = key.split("/").map((_, depth, names) => join(root, ...names.slice(0, depth)));
    await Promise.all(folders.map(sync));
    return size;
  }

  return {
    withScratchFile,
    putScratchFile,
    put: throughScratch(withScratchFile, putScratchFile),

    async open(key, range) {
      const file = await open(pathOf(key)).catch(nullIfMissing);
      return file?.createReadStream(range) ?? null;
    },

    async sizeOf(key) {
      return (await stat(pathOf(key)).catch(nullIfMissing))?.size ?? null;
    },

    async remove(key) {
      await rm(pathOf(key), { force: true });
    },

    list: () => walk(root, ""),
  };
}

async function sync(path: string): Promise<void> {
  // Windows cannot open a folder to sync it, and syncs only handles that may write.
  const onWindows = process.platform === "win32";
  if (onWindows && (await stat(path)).isDirectory()) return;
  const handle = await open(path, onWindows ? "r+" : "r");
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

async function* walk(root: string, prefix: string): AsyncGenerator<ListedFile> {
  for await (const entry of await opendir(join(root, prefix))) {
    if (!isKey(entry.name)) continue;
    const key = prefix + entry.name;
    if (entry.isDirectory()) {
      yield* walk(root, `${key}/`);
    } else {
      const found = await stat(join(root, key)).catch(nullIfMissing);
      if (found) yield { key, size: found.size };
    }
  }
}

function nullIfMissing(error: unknown): null {
  if (errorCodeOf(error) === "ENOENT") return null;
  throw error;
}
