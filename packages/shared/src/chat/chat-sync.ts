import { getThreadHistory, listThreads, markThread } from "../api/chat";
import { CallFailure, type Client } from "../api/client";
import { Lane, type Backoff, type StepResult } from "../outbox/lane";
import type { Message, Receipt, ThreadSummary } from "../schemas/chat";
import {
  emptyLog,
  hasGap,
  trimmed,
  withMessages,
  withNewestPage,
  withReceipt,
  type ThreadLog,
} from "./thread-log";

export type ThreadLogs = Readonly<Record<string, ThreadLog>>;

export interface ChatSyncOptions {
  api: Client;
  userId: string;
  /** What the device kept from its last run. */
  logs?: ThreadLogs;
  onChange?: (logs: ThreadLogs) => void;
  /** Someone else's unread message has reached this device; after a gap, only the newest. */
  onNews?: (message: Message) => void;
  backoff?: Backoff;
}

export const PAGE_SIZE = 50;
/** A gap of more than this is closed by paging back, so catching up costs the same after any. */
const CATCH_UP_SIZE = 200;
/** Marks wait this long, so that a burst of messages costs one call. */
const MARK_DELAY_MS = 500;

/** Keeps a device's copy of its user's threads complete, and tells the server how far it has got. */
export class ChatSync {
  logs: ThreadLogs;
  private listIsStale = false;
  /** Threads to ask about: for the newest page afresh, or for what follows the held messages. */
  private readonly wanted = new Map<string, "afresh" | "since">();
  private readonly viewers = new Map<string, number>();
  private readonly fetching: Lane;
  private readonly marking: Lane;
  private markTimer: ReturnType<typeof setTimeout> | null = null;
  private stopped = false;

  constructor(private readonly options: ChatSyncOptions) {
    const { backoff = { firstMs: 1000, longestMs: 15_000 } } = options;
    this.logs = options.logs ?? {};
    this.fetching = new Lane(() => this.fetchNext(), backoff);
    this.marking = new Lane(() => this.markNext(), backoff);
  }

  /** After any time without the socket: finds out what was missed. */
  catchUp(): void {
    this.listIsStale = true;
    for (const threadId of this.viewers.keys()) this.want(threadId, "since");
    this.fetching.hurry();
    this.marking.hurry();
  }

  /** Loads a thread, and keeps all of it for as long as it is on screen. Returns the undo. */
  view(threadId: string): () => void {
    this.viewers.set(threadId, (this.viewers.get(threadId) ?? 0) + 1);
    this.want(threadId, "afresh");
    this.fetching.hurry();
    return () => {
      const left = (this.viewers.get(threadId) ?? 1) - 1;
      if (left) this.viewers.set(threadId, left);
      else this.viewers.delete(threadId);
      if (this.logs[threadId]) this.update(threadId, (log) => log);
    };
  }

  takeMessage(message: Message): void {
    this.update(message.threadId, (log) => withMessages(log, [message]));
    if (!hasGap(this.logOf(message.threadId))) return;
    this.want(message.threadId, "since");
    this.fetching.nudge();
  }

  takeSummary({ threadId, lastMessage, receivedSeq, readSeq }: ThreadSummary): void {
    const held = this.logs[threadId];
    this.update(threadId, (log) => ({
      ...withMessages(log, [lastMessage]),
      readSeq: Math.max(log.readSeq, readSeq),
      marked: { receivedSeq, readSeq },
    }));
    // A thread with nothing new is fetched when it is opened.
    const matters = held?.loaded || readSeq < lastMessage.seq;
    if (!matters || !hasGap(this.logOf(threadId))) return;
    this.want(threadId, "since");
    this.fetching.nudge();
  }

  takeReceipt(threadId: string, receipt: Receipt): void {
    if (this.logs[threadId]) this.update(threadId, (log) => withReceipt(log, receipt));
  }

  /** Read up to `seq`, here or on another device. */
  markRead(threadId: string, seq: number): void {
    const log = this.logs[threadId];
    if (log && seq > log.readSeq) this.update(threadId, () => ({ ...log, readSeq: seq }));
  }

  async loadOlder(threadId: string): Promise<void> {
    const { hasOlder, messages } = this.logOf(threadId);
    const cursor = messages[0]?.seq;
    if (!hasOlder) return;
    const page = await this.options.api.call(getThreadHistory, {
      params: { thread: threadId },
      query: { cursor, limit: PAGE_SIZE },
    });
    // A catch-up may have replaced the messages that this page joins onto.
    if (this.logOf(threadId).messages[0]?.seq !== cursor) return;
    this.update(threadId, (log) => ({
      ...withMessages(log, page.items),
      hasOlder: Boolean(page.nextCursor),
    }));
  }

  stop(): void {
    this.stopped = true;
    this.fetching.stop();
    this.marking.stop();
    if (this.markTimer) clearTimeout(this.markTimer);
  }

  private logOf(threadId: string): ThreadLog {
    return this.logs[threadId] ?? emptyLog(threadId);
  }

  private want(threadId: string, how: "afresh" | "since"): void {
    if (this.wanted.get(threadId) !== "afresh") this.wanted.set(threadId, how);
  }

  private async fetchNext(): Promise<StepResult> {
    const wanted = [...this.wanted];
    const next = wanted.find(([threadId]) => this.viewers.has(threadId)) ?? wanted[0];
    if (next) return this.fetchThread(...next);
    if (!this.listIsStale) return "idle";

    this.listIsStale = false;
    const before = this.logs;
    const list = await this.options.api
      .call(listThreads, { query: { limit: 500 } })
      .catch(() => null);
    if (!list) {
      this.listIsStale = true;
      return "later";
    }
    const listed = new Set(list.items.map((summary) => summary.threadId));
    for (const [threadId, log] of Object.entries(before)) {
      const isOver = !listed.has(threadId) && !this.viewers.has(threadId);
      if (isOver && this.logs[threadId] === log) this.forget(threadId);
    }
    for (const summary of list.items) this.takeSummary(summary);
    return "again";
  }

  private async fetchThread(threadId: string, how: "afresh" | "since"): Promise<StepResult> {
    this.wanted.delete(threadId);
    const asked = this.logOf(threadId);
    const after = how === "since" ? asked.syncedSeq : 0;
    try {
      const page = await this.options.api.call(getThreadHistory, {
        params: { thread: threadId },
        query: { after, limit: after ? CATCH_UP_SIZE : PAGE_SIZE },
      });
      this.update(threadId, (log) => withNewestPage(log, page, after, asked));
    } catch (error) {
      if (!isFinal(error)) {
        this.want(threadId, how);
        if (!asked.failing) this.update(threadId, (log) => ({ ...log, failing: true }));
        return "later";
      }
      this.forget(threadId);
    }
    return "again";
  }

  private async markNext(): Promise<StepResult> {
    const log = Object.values(this.logs).find(needsMark);
    if (!log) return "idle";
    const marked = { receivedSeq: log.syncedSeq, readSeq: log.readSeq };
    try {
      await this.options.api.call(markThread, { params: { thread: log.threadId }, body: marked });
      if (this.logs[log.threadId]) this.update(log.threadId, (now) => ({ ...now, marked }));
    } catch (error) {
      if (!isFinal(error)) return "later";
      this.forget(log.threadId);
    }
    return "again";
  }

  private update(threadId: string, change: (log: ThreadLog) => ThreadLog): void {
    if (this.stopped) return;
    const before = this.logOf(threadId);
    const changed = change(before);
    const log = this.viewers.has(threadId) ? changed : trimmed(changed, CATCH_UP_SIZE);
    this.logs = { ...this.logs, [threadId]: log };
    this.options.onChange?.(this.logs);

    const newest = log.messages.at(-1);
    const isNews = newest && newest.id !== before.messages.at(-1)?.id && newest.seq > log.readSeq;
    if (isNews && newest.senderId !== this.options.userId) this.options.onNews?.(newest);

    if (!needsMark(log)) return;
    this.markTimer ??= setTimeout(() => {
      this.markTimer = null;
      this.marking.nudge();
    }, MARK_DELAY_MS);
  }

  private forget(threadId: string): void {
    if (this.stopped) return;
    const { [threadId]: _forgotten, ...logs } = this.logs;
    this.logs = logs;
    this.options.onChange?.(logs);
  }
}

function needsMark({ syncedSeq, readSeq, marked }: ThreadLog): boolean {
  return syncedSeq > marked.receivedSeq || readSeq > marked.readSeq;
}

/** The user may no longer see the thread. */
function isFinal(error: unknown): boolean {
  return error instanceof CallFailure && !error.passing && error.status !== 401;
}
