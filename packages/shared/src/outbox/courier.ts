import { CallFailure, type CallArgs, type Client } from "../api/client";
import type { Endpoint } from "../api/endpoint";
import { uploadMedia } from "../api/media";
import type { Problem } from "../schemas/common";
import type { OutboxFiles, OutboxItem, OutboxKind } from "./item";

/** An urgent call that hangs is given up early, since the next try may find a living link. */
const URGENT_TIMEOUT_MS = 6000;
const UPLOAD_BASE_TIMEOUT_MS = 30_000;
const SLOWEST_UPLOAD_BYTES_PER_MS = 1;

/** What follows a failed try: the same again later, or a stop until the user decides. */
export type Setback = { trouble: Problem } | { refusal: Problem };

/** An item that breaks the server this often in a row is set aside, so that the rest can go. */
const SERVER_FAULTS_BEFORE_REFUSAL = 6;

/** Makes the calls for one account's items, and judges their failures. */
export class Courier {
  private readonly abort = new AbortController();
  private readonly serverFaults = new Map<string, number>();

  constructor(
    private readonly api: Client,
    private readonly files: OutboxFiles,
  ) {}

  get stopped(): boolean {
    return this.abort.signal.aborted;
  }

  /** Ends the calls under way, and lets no new one start under whoever signs in next. */
  stop(): void {
    this.abort.abort();
  }

  async send(kind: OutboxKind, item: OutboxItem): Promise<void> {
    const limits = {
      signal: this.abort.signal,
      ...(kind.urgent && { timeout: URGENT_TIMEOUT_MS }),
    };
    const api: Client = {
      call: <E extends Endpoint>(endpoint: E, ...[args, options]: CallArgs<E>) =>
        this.api.call(endpoint, ...([args, { ...options, ...limits }] as CallArgs<E>)),
    };
    const keys = Object.entries(item.files).map(([name, file]) => [name, file.key] as const);
    await kind.send(item.payload, { api, fileKeys: Object.fromEntries(keys) });
  }

  /** Resolves to the file's media key. */
  async upload(ref: string): Promise<string> {
    const body = await this.files.read(ref);
    if (!body) {
      const message = "The file is no longer on this device.";
      throw new CallFailure(410, { error: "file_lost", message });
    }
    const size = body instanceof Uint8Array ? body.length : body.size;
    const timeout = UPLOAD_BASE_TIMEOUT_MS + size / SLOWEST_UPLOAD_BYTES_PER_MS;
    const options = { signal: this.abort.signal, timeout };
    return (await this.api.call(uploadMedia, { body }, options)).key;
  }

  judge(item: OutboxItem, error: unknown): Setback {
    if (!(error instanceof CallFailure)) {
      const message = error instanceof Error ? error.message : String(error);
      return { refusal: { error: "not_sent", message } };
    }
    const problem = { error: error.code, message: error.message, details: error.details };
    const isFault = error.status === 500 || error.code === "conflict";
    const faults = isFault ? (this.serverFaults.get(item.id) ?? 0) + 1 : 0;
    const breaksServer = faults >= SERVER_FAULTS_BEFORE_REFUSAL;
    if (faults && !breaksServer) this.serverFaults.set(item.id, faults);
    else this.serverFaults.delete(item.id);
    // A 401 is about the session, not the item, which waits for its account to sign in again.
    const mayPass = (error.passing || isFault || error.status === 401) && !breaksServer;
    return mayPass ? { trouble: problem } : { refusal: problem };
  }
}
