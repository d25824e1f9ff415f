import type { OutboxFiles } from "@hgm/shared/outbox/item";
import { Directory, File, Paths } from "expo-file-system";
import { newId } from "../new-id";

export interface KeptFiles extends OutboxFiles {
  /** Copies a picked or recorded file to where the system will not clear it, and gives its ref. */
  keep(uri: string): Promise<string>;
  /** An address at which the copy can be shown or played. Null when it is gone. */
  uriOf(ref: string): Promise<string | null>;
}

// A ref is only the file's name: iOS moves the app's folder at each update.
const folder = (): Directory => new Directory(Paths.document, "outbox");
const fileOf = (ref: string): File => new File(folder(), ref);

export const keptFiles: KeptFiles = {
  async keep(uri) {
    folder().create({ intermediates: true, idempotent: true });
    const source = new File(uri);
    const ref = newId() + source.extension;
    await source.copy(fileOf(ref));
    return ref;
  },

  async read(ref) {
    const file = fileOf(ref);
    return file.exists ? file.bytes() : null;
  },

  async uriOf(ref) {
    const file = fileOf(ref);
    return file.exists ? file.uri : null;
  },

  async remove(ref) {
    const file = fileOf(ref);
    if (file.exists) file.delete();
  },
};
