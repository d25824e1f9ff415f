import type { Readable } from "node:stream";

export type FileContent = Uint8Array | AsyncIterable<Uint8Array>;

/** The first and the last byte wanted, both included, as in HTTP. */
export interface ByteRange {
  start: number;
  end: number;
}

export interface ListedFile {
  key: string;
  size: number;
}

/** Where every stored file lives: a folder, or an S3 bucket that several servers share. */
export interface FileStore {
  /** Resolves with the size once the file would survive a power cut. It appears whole or not at all. */
  put(key: string, content: FileContent): Promise<number>;
  /** The same for a scratch file, which is not copied and must not be used afterwards. */
  putScratchFile(key: string, path: string): Promise<number>;
  /** Null when there is no such file. A range must lie within the file. */
  open(key: string, range?: ByteRange): Promise<Readable | null>;
  sizeOf(key: string): Promise<number | null>;
  /** Removing a file that is not there succeeds. */
  remove(key: string): Promise<void>;
  /** Leaves out what has no key for a name, such as `lost+found` or `Thumbs.db`. */
  list(): AsyncIterable<ListedFile>;
  /** Lends a local path, for tools that need a real file, and deletes it afterwards. */
  withScratchFile<Result>(work: (path: string) => Promise<Result>): Promise<Result>;
}

/** Lower-case segments, such as `cameras/<uuid>.jpg`. None starts with a dot, so none can climb. */
const KEY_PATTERN = /^[a-z0-9][a-z0-9._-]*(\/[a-z0-9][a-z0-9._-]*)*$/;

export const isKey = (text: string): boolean => KEY_PATTERN.test(text);

export function checkedKey(key: string): string {
  if (!isKey(key)) throw new Error(`Not a file key: ${JSON.stringify(key)}`);
  return key;
}

export function errorCodeOf(error: unknown): unknown {
  return error instanceof Error && "code" in error ? error.code : undefined;
}
