import { CallFailure, type Client } from "../api/client";
import { Courier } from "./courier";
import {
  awaitsUpload,
  type OutboxFiles,
  type OutboxItem,
  type OutboxKind,
  type OutboxStorage,
  type QueuedFile,
} from "./item";
import { Lane, type Backoff, type StepResult } from "./lane";
import { Shelf } from "./shelf";

export interface OutboxOptions {
  /** Names the account: the keys of its items in `storage` start with it, and no others do. */
  keyPrefix: string;
  /** Must call as that account until `stop`. */
  api: Client;
  storage: OutboxStorage;
  files: OutboxFiles;
  kinds: readonly OutboxKind[];
  onChange?: (items: readonly OutboxItem[]) => void;
  backoff?: Backoff;
}

/** The device's refs of an item's files, by name. */
export type FileRefs = Record<string, string>;

/** Far above a weekend without coverage. Urgent items are taken beyond it. */
export const OUTBOX_MAX_ITEMS = 2000;

const BACKOFF: Backoff = { firstMs: 1000, longestMs: 15_000 };
const URGENT_BACKOFF: Backoff = { firstMs: 250, longestMs: 2000 };

/**
 * Everything that one account writes in the field. An item is stored before it is shown, and leaves
 * only when the server has acknowledged it. Ordinary items go one at a time, in order. Urgent ones
 * have a lane of their own, and so have each kind's files, so that nothing waits behind a photo.
 */
export class Outbox {
  private readonly shelf: Shelf;
  private readonly courier: Courier;
  private readonly kinds: Map<string, OutboxKind>;
  private readonly lanes: Lane[];
  private readonly uploadedTwice = new Set<string>();

  static async open(options: OutboxOptions): Promise<Outbox> {
    const outbox = new Outbox(options);
    await outbox.shelf.load();
    outbox.nudge();
    return outbox;
  }

  private constructor(private readonly options: OutboxOptions) {
    const { backoff = BACKOFF, kinds } = options;
    this.shelf = new Shelf(options.storage, options.keyPrefix, (items) => {
      if (!this.courier.stopped) options.onChange?.(items);
    });
    this.courier = new Courier(options.api, options.files);
    this.kinds = new Map(kinds.map((kind) => [kind.name, kind]));
    this.lanes = [
      new Lane(() => this.sendNext(true), URGENT_BACKOFF),
      new Lane(() => this.sendNext(false), backoff),
      ...kinds.map((kind) => new Lane(() => this.uploadNext(kind), backoff)),
    ];
  }

  get items(): readonly OutboxItem[] {
    return this.shelf.items;
  }

  /** Resolves once the item is safe on the device, and rejects if it cannot be. */
  async add<Payload>(
    kind: OutboxKind<Payload>,
    payload: Payload,
    files: FileRefs = {},
  ): Promise<OutboxItem> {
    if (!this.kinds.has(kind.name)) throw new Error(`Unregistered outbox kind ${kind.name}`);
    if (this.items.length >= OUTBOX_MAX_ITEMS && !kind.urgent) {
      const message = `${OUTBOX_MAX_ITEMS} items are already waiting to be sent.`;
      throw new CallFailure(429, { error: "outbox_full", message });
    }
    const item = await this.shelf.add({ kind: kind.name, payload, files: notUploaded(files) });
    // A user who writes has often just found coverage.
    this.wake();
    return item;
  }

  /** Queues a refused item again, with the given changes. `files` replaces all of its files. */
  async resend(id: string, edit: { payload?: unknown; files?: FileRefs } = {}): Promise<void> {
    const before = this.shelf.find(id);
    // One that is merely pending may have arrived already, and an edit would be lost as a repeat.
    if (!before?.refusal) return;
    await this.shelf.change(id, () => ({
      payload: edit.payload ?? before.payload,
      files: edit.files ? notUploaded(edit.files) : before.files,
      refusal: undefined,
    }));
    if (edit.files) await this.removeFiles(before, Object.values(edit.files));
    this.wake();
  }

  async drop(id: string): Promise<void> {
    const item = this.shelf.find(id);
    if (!item) return;
    await this.shelf.remove(id);
    await this.removeFiles(item);
    this.nudge();
  }

  /** Tries at once, as when the link is back. */
  wake(): void {
    for (const lane of this.lanes) lane.hurry();
  }

  /** For background tasks: tries at once, and resolves when all is sent or the link has failed. */
  async flush(): Promise<void> {
    await this.shelf.settled();
    this.wake();
    while (this.lanes.some((lane) => lane.busy)) {
      await Promise.all(this.lanes.map((lane) => lane.busy));
    }
  }

  /** Sends nothing more. The items stay on the device for the account's next session. */
  async stop(): Promise<void> {
    this.courier.stop();
    for (const lane of this.lanes) lane.stop();
    await this.shelf.settled();
  }

  private nudge(): void {
    for (const lane of this.lanes) lane.nudge();
  }

  private async sendNext(urgent: boolean): Promise<StepResult> {
    const heldSubjects = new Set<string>();
    for (const item of this.items) {
      const kind = this.kinds.get(item.kind);
      if (!kind || item.refusal || Boolean(kind.urgent) !== urgent) continue;
      const subject = kind.subject?.(item.payload) ?? item.id;
      if (awaitsUpload(item)) heldSubjects.add(subject);
      if (heldSubjects.has(subject)) continue;

      try {
        await this.courier.send(kind, item);
      } catch (error) {
        return this.recordFailure(item, error);
      }
      await this.drop(item.id);
      return "again";
    }
    return "idle";
  }

  private async uploadNext(kind: OutboxKind): Promise<StepResult> {
    const item = this.items.find((it) => it.kind === kind.name && !it.refusal && awaitsUpload(it));
    if (!item) return "idle";
    for (const [name, file] of Object.entries(item.files)) {
      if (file.key) continue;
      let key: string;
      try {
        key = await this.courier.upload(file.ref);
      } catch (error) {
        return this.recordFailure(item, error);
      }
      await this.shelf.change(item.id, ({ files }) => ({
        files: { ...files, [name]: { ...file, key } },
        trouble: undefined,
      }));
    }
    this.nudge();
    return "again";
  }

  private async recordFailure(item: OutboxItem, error: unknown): Promise<StepResult> {
    if (this.courier.stopped) return "idle";
    const setback = this.courier.judge(item, error);
    const problem = "refusal" in setback ? setback.refusal : setback.trouble;

    if (problem.error === "media_not_found" && !this.uploadedTwice.has(item.id)) {
      // The server sweeps uploads that wait too long for their item. The device still has them.
      this.uploadedTwice.add(item.id);
      const refs = Object.entries(item.files).map(([name, file]) => [name, file.ref] as const);
      await this.shelf.change(item.id, () => ({ files: notUploaded(Object.fromEntries(refs)) }));
    } else if ("refusal" in setback || (problem.error === "storage_full" && awaitsUpload(item))) {
      // A file that has no room would otherwise hold up the text behind it.
      await this.shelf.change(item.id, () => ({ refusal: problem, trouble: undefined }));
    } else {
      if (item.trouble?.error !== problem.error) await this.shelf.change(item.id, () => setback);
      return "later";
    }
    this.nudge();
    return "again";
  }

  private async removeFiles(item: OutboxItem, except: string[] = []): Promise<void> {
    const refs = Object.values(item.files).map((file) => file.ref);
    const unused = refs.filter((ref) => !except.includes(ref));
    await Promise.allSettled(unused.map((ref) => this.options.files.remove(ref)));
  }
}

function notUploaded(refs: FileRefs): Record<string, QueuedFile> {
  return Object.fromEntries(Object.entries(refs).map(([name, ref]) => [name, { ref }]));
}
