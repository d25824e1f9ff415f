import { createStore, del, get, set } from "idb-keyval";
import { newId } from "../new-id";
import type { KeptFiles } from "./kept-files";

// IndexedDB, since localStorage holds only a few megabytes of text.
const store = createStore("outbox", "files");
const objectUrls = new Map<string, string>();

async function read(ref: string): Promise<Blob | null> {
  const kept = await get<{ bytes: ArrayBuffer; type: string }>(ref, store);
  return kept ? new Blob([kept.bytes], { type: kept.type }) : null;
}

export const keptFiles: KeptFiles = {
  read,

  async keep(uri) {
    const blob = await (await fetch(uri)).blob();
    const ref = newId();
    // Safari's private windows store bytes, but no Blob.
    await set(ref, { bytes: await blob.arrayBuffer(), type: blob.type }, store);
    return ref;
  },

  async uriOf(ref) {
    const blob = objectUrls.has(ref) ? null : await read(ref);
    if (blob) objectUrls.set(ref, URL.createObjectURL(blob));
    return objectUrls.get(ref) ?? null;
  },

  async remove(ref) {
    URL.revokeObjectURL(objectUrls.get(ref) ?? "");
    objectUrls.delete(ref);
    await del(ref, store);
  },
};
