import type { Client } from "../api/client";
import type { Problem } from "../schemas/common";

export interface SendTools {
  /** Calls as the account that queued the item. */
  api: Client;
  /** The media key of each of the item's files, under the name it was queued with. */
  fileKeys: Record<string, string | undefined>;
}

/** One sort of thing that is written in the field. Its domain declares it. */
export interface OutboxKind<Payload = unknown> {
  /** Stored with each item, so it must never change. */
  name: string;
  /** Goes out at once on a lane of its own, whatever else is queued or under way. */
  urgent?: boolean;
  /** While an item's files upload, later items pass it, unless they have the same subject. */
  subject?(payload: Payload): string;
  /**
   * May run more than once for one item, so the payload carries an id by which the server knows a
   * repeat. A passing `CallFailure` is tried again; anything else thrown refuses the item.
   */
  send(payload: Payload, tools: SendTools): Promise<unknown>;
}

export interface QueuedFile {
  /** The device's own handle of the kept copy. */
  ref: string;
  /** Set once the server has the file. */
  key?: string;
}

export interface OutboxItem<Payload = unknown> {
  id: string;
  kind: string;
  /** Rises with each item, even if the device's clock is set back. */
  order: number;
  queuedAt: string;
  /** Must survive JSON. */
  payload: Payload;
  files: Record<string, QueuedFile>;
  /** Why the server will not take it. It waits to be edited, tried again or dropped. */
  refusal?: Problem;
  /** Why the last try failed, while more tries follow by themselves. */
  trouble?: Problem;
}

/** The part of AsyncStorage that the outbox uses. */
export interface OutboxStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** The device's lasting copies of queued files. */
export interface OutboxFiles {
  /** Null when the copy is gone. */
  read(ref: string): Promise<Uint8Array | Blob | null>;
  remove(ref: string): Promise<void>;
}

export function awaitsUpload(item: OutboxItem): boolean {
  return Object.values(item.files).some((file) => !file.key);
}
