import type { FileStore } from "../../gateways/file-store/file-store";

export async function countFiles(store: FileStore): Promise<number> {
  let count = 0;
  for await (const _file of store.list()) count++;
  return count;
}

const COPIES_AT_ONCE = 8;

/** Copies the files that `to` lacks. A stored file never changes under its key. */
export async function copyFiles(from: FileStore, to: FileStore): Promise<void> {
  const files = from.list()[Symbol.asyncIterator]();
  const copyRest = async (): Promise<void> => {
    for await (const { key, size } of { [Symbol.asyncIterator]: () => files }) {
      const content = (await to.sizeOf(key)) !== size && (await from.open(key));
      if (content) await to.put(key, content);
    }
  };
  await Promise.all(Array.from({ length: COPIES_AT_ONCE }, copyRest));
}
