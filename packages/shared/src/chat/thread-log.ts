import { UNREAD_CAP, type HistoryPage, type MarkInput, type Message } from "../schemas/chat";

/** What one device knows of one thread. */
export interface ThreadLog {
  threadId: string;
  /** By `seq`. Complete from the first one up to `syncedSeq`; beyond that there may be gaps. */
  messages: Message[];
  syncedSeq: number;
  hasOlder: boolean;
  /** Whether the server has been asked, so that no messages means an empty thread. */
  loaded: boolean;
  /** The last try to fetch it failed. More follow by themselves. */
  failing?: boolean;
  readSeq: number;
  /** What the server last heard from this user. */
  marked: MarkInput;
  /** Each other person's `receivedSeq`. */
  receipts: Record<string, number>;
}

export function emptyLog(threadId: string): ThreadLog {
  return {
    threadId,
    messages: [],
    syncedSeq: 0,
    hasOlder: false,
    loaded: false,
    readSeq: 0,
    marked: { receivedSeq: 0, readSeq: 0 },
    receipts: {},
  };
}

export function newestSeq(log: ThreadLog): number {
  return log.messages.at(-1)?.seq ?? 0;
}

export function hasGap(log: ThreadLog): boolean {
  return newestSeq(log) > log.syncedSeq;
}

/** Takes messages in any order, and any number of times. */
export function withMessages(log: ThreadLog, arrivals: readonly Message[]): ThreadLog {
  const byId = new Map([...log.messages, ...arrivals].map((message) => [message.id, message]));
  const messages = [...byId.values()].sort((a, b) => a.seq - b.seq);
  let { syncedSeq } = log;
  for (const message of messages) if (message.seq === syncedSeq + 1) syncedSeq = message.seq;
  return { ...log, messages, syncedSeq };
}

/**
 * Takes the newest page of what follows `after`. The server's word replaces what was held when it
 * was asked (`asked`), while messages that arrived during the call stay.
 */
export function withNewestPage(
  log: ThreadLog,
  page: HistoryPage,
  after: number,
  asked: ThreadLog,
): ThreadLog {
  const reachesBack = !page.nextCursor;
  const replaced = new Set(
    asked.messages.filter((held) => held.seq > after || !reachesBack).map((held) => held.id),
  );
  const syncedSeq = page.items.at(-1)?.seq ?? after;
  const oldestSeq = reachesBack ? 0 : (page.items[0]?.seq ?? 0);
  const base = {
    ...log,
    messages: log.messages.filter((held) => !replaced.has(held.id) && held.seq >= oldestSeq),
    syncedSeq,
    hasOlder: !reachesBack || (after > 0 && log.hasOlder),
    loaded: true,
    failing: false,
  };
  const merged = page.receipts.reduce(withReceipt, withMessages(base, page.items));
  return { ...merged, readSeq: Math.min(merged.readSeq, newestSeq(merged)) };
}

export function withReceipt(log: ThreadLog, receipt: HistoryPage["receipts"][number]): ThreadLog {
  const receivedSeq = Math.max(receipt.receivedSeq, log.receipts[receipt.userId] ?? 0);
  return { ...log, receipts: { ...log.receipts, [receipt.userId]: receivedSeq } };
}

/** Forgets all but the newest `count` messages, which can be paged in again. */
export function trimmed(log: ThreadLog, count: number): ThreadLog {
  if (log.messages.length <= count || hasGap(log)) return log;
  return { ...log, messages: log.messages.slice(-count), hasOlder: true };
}

export function unreadCount(log: ThreadLog, userId: string): number {
  const unread = log.messages.filter((message) => message.seq > log.readSeq);
  const own = unread.filter((message) => message.senderId === userId).length;
  // Messages that the device does not hold are counted by their numbers.
  const holdsAll = !hasGap(log) && (!log.hasOlder || unread.length < log.messages.length);
  return Math.min(UNREAD_CAP, (holdsAll ? unread.length : newestSeq(log) - log.readSeq) - own);
}

/** Whether a device of this user's has the message. */
export function hasReceived(
  receipts: ThreadLog["receipts"],
  userId: string,
  message: Message,
): boolean {
  return (receipts[userId] ?? 0) >= message.seq;
}
