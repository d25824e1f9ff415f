import fc from "fast-check";
import { expect, test } from "vitest";
import { parseThreadId, threadIdOf } from "../src/chat/thread-id";
import {
  emptyLog,
  hasGap,
  unreadCount,
  withMessages,
  withNewestPage,
} from "../src/chat/thread-log";

const message = (seq, senderId = "bo") => ({ id: `m${seq}`, seq, senderId });
const logOf = (...seqs) =>
  withMessages(
    emptyLog("t"),
    seqs.map((seq) => message(seq)),
  );
const seqsOf = (log) => log.messages.map(({ seq }) => seq);
const pageOf = (seqs, nextCursor?) => ({
  items: seqs.map((seq) => message(seq)),
  receipts: [],
  nextCursor,
});

test("both of a pair work out the same thread id, and it reads back", () => {
  const run = fc.property(fc.uuid(), fc.uniqueArray(fc.uuid(), { minLength: 2 }), (id, [a, b]) => {
    const place = { type: "hunt", id };
    expect(threadIdOf(place, a, b)).toBe(threadIdOf(place, b, a));
    expect(parseThreadId(threadIdOf(place, a, b))).toEqual({ place, pair: [a, b].sort() });
    expect(parseThreadId(threadIdOf(place, a, a))).toBeNull();
  });
  fc.assert(run, { seed: 1 });
});

test("messages in any order, with repeats, are never called complete past a gap", () => {
  const run = fc.property(fc.array(fc.integer({ min: 1, max: 8 }), { maxLength: 20 }), (seqs) => {
    const log = seqs.reduce((held, seq) => withMessages(held, [message(seq)]), emptyLog("t"));
    let complete = 0;
    while (seqs.includes(complete + 1)) complete++;
    expect(seqsOf(log)).toEqual([...new Set(seqs)].sort());
    expect(log.syncedSeq).toBe(complete);
  });
  fc.assert(run, { seed: 2, numRuns: 300 });
});

test("a page drops what the server no longer has, and keeps what arrived during the call", () => {
  const asked = logOf(1, 2, 3);
  const log = withNewestPage(withMessages(asked, [message(4)]), pageOf([1, 3]), 0, asked);
  expect([seqsOf(log), hasGap(log)]).toEqual([[1, 3, 4], false]);
});

test("a page that does not reach back leaves no hidden hole", () => {
  const asked = logOf(1, 2);
  const log = withNewestPage(asked, pageOf([8, 9], "8"), 2, asked);
  expect([seqsOf(log), log.hasOlder, unreadCount(log, "anna")]).toEqual([[8, 9], true, 9]);
});

test("after a restore from backup, the next message is unread again", () => {
  const asked = { ...logOf(1, 2, 3), readSeq: 3 };
  const log = withMessages(withNewestPage(asked, pageOf([1]), 0, asked), [message(2)]);
  expect(unreadCount(log, "anna")).toBe(1);
});

test("one's own messages are not unread", () => {
  expect(unreadCount(withMessages(logOf(1), [message(2, "anna")]), "anna")).toBe(1);
});
