import type { FileStore } from "../../gateways/file-store/file-store";

export async function measureFiles(store: FileStore): Promise<{ files: number; bytes: number }> {
  let [files, bytes] = [0, 0];
  for await (const { size } of store.list()) [files, bytes] = [files + 1, bytes + size];
  return { files, bytes };
}

const COPIES_AT_ONCE = 8;

/** Copies the files that `to` lacks. A stored file never changes under its key. */
export async function copyFiles(from: FileStore, to: FileStore): Promise<void> {
  const files = from.list()[Symbol.asyncIterator]();
  const copyRest = async (): Promise<void> => {
    for await (const { key, size } of { [Symbol.asyncIterator]: () => files }) {
      const content = (await to.sizeOf(key)) !== size && (await from.open(key));
      if (content) await to.put(key, content).finally(() => content.destroy());
    }
  };
  const copiers = Array.from({ length: COPIES_AT_ONCE }, copyRest);
  // A failure ends the list for all of them. It is reported once none is writing.
  await Promise.allSettled(copiers);
  await Promise.all(copiers);
}
