import { randomUUID } from "node:crypto";
import * as chat from "@hgm/shared/api/chat";
import { endHunt, setParticipation } from "@hgm/shared/api/hunts";
import { getMediaLink, uploadMedia } from "@hgm/shared/api/media";
import { acceptInvite, createInvite, removeMember } from "@hgm/shared/api/members";
import { listNotices } from "@hgm/shared/api/notices";
import { ChatSync } from "@hgm/shared/chat/chat-sync";
import { threadIdOf } from "@hgm/shared/chat/thread-id";
import { unreadCount } from "@hgm/shared/chat/thread-log";
import { eq } from "drizzle-orm";
import { beforeEach, describe, expect, onTestFinished, test } from "vitest";
import { users } from "../src/db/schema/accounts";
import { chatFeature } from "../src/features/chat";
import { fileKeyOf } from "../src/services/media/records";
import { jpegOf, wavOf } from "./support/media-files";
import { newGround, newLiveHunt, newPerson } from "./support/people";
import { serverForFile } from "./support/server";

const server = serverForFile();
let anna, bo, cia, atHome, ground, hunt, team;

beforeEach(async () => {
  [anna, bo, cia, atHome] = await Promise.all(
    ["Anna", "Bo", "Cia", "Dag"].map((name) => newPerson(server, name)),
  );
  ground = await newGround(anna, [bo, cia, atHome]);
  hunt = await newLiveHunt(anna, ground.id, [bo, cia]);
  team = threadIdOf({ type: "hunt", id: hunt.id }, anna.id);
});

const message = (text, more = {}) => ({
  id: randomUUID(),
  huntId: hunt.id,
  kind: "text",
  text,
  ...more,
});
const say = (person, text, more) => person.call(chat.postMessage, { body: message(text, more) });
const texts = (items) => items.map((item) => item.text);
const list = (person, query) =>
  person.call(chat.listHuntMessages, { params: { id: hunt.id }, query });
const history = (person, query, thread = team) =>
  person.call(chat.getThreadHistory, { params: { thread }, query });
const mark = (person, body) => person.call(chat.markThread, { params: { thread: team }, body });
const numbers = (count, from = 1) => Array.from({ length: count }, (_, n) => `${from + n}`);
async function sayMany(person, words) {
  const socket = await person.connect();
  return Promise.all(words.map((text) => socket.emitWithAck("message", message(text))));
}

describe("sending", () => {
  test("a burst from one socket is stored and heard in order", async () => {
    const listener = await bo.join(hunt.id);

    const acks = await sayMany(anna, numbers(50));

    expect(acks).toEqual(Array(50).fill({ ok: true }));
    await expect.poll(() => texts(listener.heard("message"))).toEqual(numbers(50));
    expect(texts((await list(cia)).items)).toEqual(numbers(50));
    expect(listener.heard("message")[0]).toMatchObject({
      huntId: hunt.id,
      groundId: ground.id,
      threadId: team,
      senderId: anna.id,
      senderName: "Anna",
    });
  });

  test("senders at the same moment get numbers without gaps", async () => {
    await Promise.all([anna, bo, cia].map((person) => sayMany(person, numbers(15))));
    const { items } = await history(anna);
    expect(items.map((item) => `${item.seq}`)).toEqual(numbers(45));
  });

  test("the same id twice is one message, and no one else's to reuse", async () => {
    const listener = await bo.connect();
    const body = message("once");
    const [first, again] = await Promise.all(
      [1, 2].map(() => anna.call(chat.postMessage, { body })),
    );
    await expect(bo.call(chat.postMessage, { body })).rejects.toMatchObject({ code: "id_taken" });

    expect(again).toEqual(first);
    expect((await say(anna, "next")).seq).toBe(2);
    await expect.poll(() => texts(listener.heard("message"))).toEqual(["once", "next"]);
  });

  test("what was queued during the hunt is taken after its end, with its own time", async () => {
    await anna.call(endHunt, { params: { id: hunt.id } });
    const writtenAt = new Date(Date.now() - 3_600_000).toISOString();
    expect(await say(bo, "late", { writtenAt })).toMatchObject({ writtenAt });
    const ahead = await say(bo, "ahead", { writtenAt: "2999-01-01T00:00:00Z" });
    expect(ahead.writtenAt).toBe(ahead.ts);
  });

  test("1,000 characters of any kind stay as written", async () => {
    for (const text of ["å".repeat(1000), "🦌".repeat(1000), "<b>'; drop table--\n%s {{x}}"])
      expect((await say(anna, text)).text).toBe(text);
  });

  test.each([
    ["text", { text: "a".repeat(1001) }],
    ["text", { text: "  " }],
    ["text", { text: "a\0" }],
    ["kind", { kind: "video" }],
    ["audioKey", { kind: "voice" }],
    ["huntId", { huntId: null }],
    ["point.lat", { point: { lat: 91, lon: 0 } }],
    ["recipientId", { recipientId: randomUUID() }],
  ])("a bad %s is named, and nothing is stored", async (field, change) => {
    const ack = await (await anna.connect()).emitWithAck("message", message("hi", change));
    expect(ack.details[0].field).toBe(field);
    expect((await list(anna)).total).toBe(0);
  });
});

describe("who reads what", () => {
  test("a one-to-one message reaches those two, and not the admin", async () => {
    const sockets = await Promise.all([anna, bo, cia].map((person) => person.join(hunt.id)));
    const { threadId } = await say(bo, "secret", { recipientId: cia.id });
    await say(bo, "all");

    const heard = () => sockets.map((socket) => texts(socket.heard("message")));
    await expect.poll(heard).toEqual([["all"], ["secret", "all"], ["secret", "all"]]);
    expect(await list(anna)).toMatchObject({ total: 1, items: [{ text: "all" }] });
    expect(texts((await list(cia)).items)).toEqual(["secret", "all"]);
    expect((await anna.call(chat.listThreads)).items).toHaveLength(1);
    await expect(history(anna, {}, threadId)).rejects.toMatchObject({ status: 404 });
  });

  test("a hunt's chat is its party's, and a ground's is its members'", async () => {
    const guest = await newPerson(server);
    const invite = { params: { id: ground.id }, body: { huntId: hunt.id } };
    await guest.call(acceptInvite, { params: await anna.call(createInvite, invite) });
    await cia.call(setParticipation, { params: { id: hunt.id }, body: { rsvp: "no" } });
    await say(guest, "in the hunt");
    await say(anna, "on the ground", { huntId: null, groundId: ground.id });

    const seenBy = async (person) =>
      texts((await person.call(chat.listThreads)).items.map((thread) => thread.lastMessage));
    expect(await Promise.all([anna, guest, cia, atHome].map(seenBy))).toEqual([
      ["on the ground", "in the hunt"],
      ["in the hunt"],
      ["on the ground"],
      ["on the ground"],
    ]);
    await expect(list(atHome)).rejects.toMatchObject({ status: 404 });
    await expect(say(anna, "hi", { recipientId: atHome.id })).rejects.toMatchObject({
      code: "recipient_unknown",
    });
    await expect(say(guest, "hi", { huntId: null, groundId: ground.id })).rejects.toMatchObject({
      status: 404,
    });
  });

  test("someone who is removed hears nothing more", async () => {
    await anna.call(removeMember, { params: { id: ground.id, userId: bo.id } });
    const [gone, stays] = [await bo.connect(), await cia.connect()];
    await say(anna, "hunt");
    await say(anna, "ground", { huntId: null, groundId: ground.id });
    await expect.poll(() => stays.heard("message")).toHaveLength(2);
    await gone.emitWithAck("leave", { groundId: ground.id });
    expect(gone.heard("message")).toEqual([]);
    await expect(history(bo)).rejects.toMatchObject({ status: 404 });
  });
});

describe("voice notes", () => {
  const voice = (key, more) => ({ kind: "voice", audioKey: key, durationS: 1, ...more });

  test("get their measured length, and a URL only for the thread's readers", async () => {
    const { key } = await bo.call(uploadMedia, { body: wavOf(2.5) });
    const link = (person) => person.call(getMediaLink, { params: { key } });
    await expect(link(cia)).rejects.toMatchObject({ status: 404 });

    expect((await say(bo, null, voice(key, { recipientId: cia.id }))).durationS).toBe(2.5);

    expect((await fetch((await link(cia)).url)).status).toBe(200);
    await expect(link(anna)).rejects.toMatchObject({ status: 404 });
    await expect(say(anna, null, voice(key))).rejects.toMatchObject({ code: "media_not_found" });
  });

  test("must be sound", async () => {
    const { key } = await bo.call(uploadMedia, { body: await jpegOf() });
    await expect(say(bo, null, voice(key))).rejects.toMatchObject({ code: "wrong_file_kind" });
  });

  test("outlast the sweep, and go with their sender's account", async () => {
    const { key } = await bo.call(uploadMedia, { body: wavOf(1) });
    await say(anna, "stays");
    await say(bo, null, voice(key));
    server.clock.advance(3_600_000);
    await server.runJob("media-sweep");
    expect(await server.ctx.files.sizeOf(fileKeyOf(key))).toBe(8044);
    expect((await (await bo.fetch("GET", "/me/export")).json()).messages).toHaveLength(1);

    await chatFeature.eraseUser(server.ctx, bo.id);
    await server.ctx.db.delete(users).where(eq(users.id, bo.id));
    await server.runJob("media-sweep");

    expect(await server.ctx.files.sizeOf(fileKeyOf(key))).toBeNull();
    expect(await history(anna)).toMatchObject({ total: 1, items: [{ text: "stays" }] });
    expect((await anna.call(chat.listThreads)).items[0].lastMessage.text).toBe("stays");
  });
});

describe("history", () => {
  test("is paged back in a thread, and forward in a hunt", async () => {
    await sayMany(anna, numbers(25));

    const newest = await history(bo, { limit: 20 });
    const oldest = await history(bo, { limit: 20, cursor: newest.nextCursor });
    expect([texts(oldest.items), texts(newest.items)]).toEqual([numbers(5), numbers(20, 6)]);
    expect([oldest.nextCursor, oldest.total]).toEqual([undefined, 25]);
    expect(texts((await history(bo, { after: 23 })).items)).toEqual(["24", "25"]);

    const first = await list(bo, { limit: 20 });
    const second = await list(bo, { limit: 20, cursor: first.nextCursor });
    expect(texts([...first.items, ...second.items])).toEqual(numbers(25));
    expect(second.nextCursor).toBeUndefined();
    await expect(list(bo, { cursor: "x" })).rejects.toMatchObject({ status: 400 });
  });

  test("the unread count looks behind any number of the reader's own messages, and stops at 100", async () => {
    const unread = async (person) => (await person.call(chat.listThreads)).items[0].unread;
    await sayMany(anna, numbers(3));
    await sayMany(bo, numbers(210));
    expect([await unread(bo), await unread(cia)]).toEqual([3, 100]);
  });

  test("marks count the unread, tell the sender, and move neither back nor ahead", async () => {
    const [sender, bystander] = [await anna.connect(), await cia.connect()];
    await sayMany(anna, numbers(3));
    await say(bo, "own");
    const unread = async () => (await bo.call(chat.listThreads)).items[0].unread;
    expect(await unread()).toBe(3);

    await mark(bo, { receivedSeq: 999, readSeq: 2 });
    await mark(bo, { receivedSeq: 1, readSeq: 1 });

    expect(await unread()).toBe(1);
    const receipt = { userId: bo.id, receivedSeq: 4 };
    expect((await history(anna)).receipts).toEqual([receipt]);
    await expect.poll(() => sender.heard("message:received")).toMatchObject([receipt]);
    expect(bystander.heard("message:received")).toEqual([]);
  });
});

describe("a device", () => {
  function deviceOf(person, logs?) {
    const news = [];
    const onNews = (one) => news.push(one.text);
    const sync = new ChatSync({ api: person, userId: person.id, logs, onNews });
    onTestFinished(() => sync.stop());
    return { sync, news, held: () => texts(sync.logs[team]?.messages ?? []) };
  }

  test("closes a gap by itself, and only then says that it has received", async () => {
    const { sync, held } = deviceOf(bo);
    await sayMany(anna, numbers(4));
    const { items } = await history(anna);

    for (const at of [0, 3, 0]) sync.takeMessage(items[at]);

    await expect.poll(held).toEqual(numbers(4));
    await expect.poll(async () => (await history(anna)).receipts[0]?.receivedSeq).toBe(4);
    expect(unreadCount(sync.logs[team], bo.id)).toBe(4);
  });

  test("catches up after a long absence, and pages back to the start", async () => {
    const before = deviceOf(bo);
    before.sync.takeMessage(await say(anna, "1"));
    before.sync.stop();
    await sayMany(anna, numbers(259, 2));

    const { sync, news, held } = deviceOf(bo, JSON.parse(JSON.stringify(before.sync.logs)));
    sync.catchUp();
    await expect.poll(held).toEqual(numbers(200, 61));
    expect([news, unreadCount(sync.logs[team], bo.id)]).toEqual([["260"], 100]);

    sync.view(team);
    await expect.poll(held).toHaveLength(50);
    while (sync.logs[team].hasOlder) await sync.loadOlder(team);
    expect(held()).toEqual(numbers(260));
  });

  test("forgets a thread that its user may no longer read", async () => {
    const { sync } = deviceOf(bo);
    sync.takeMessage(await say(anna, "1"));
    await anna.call(removeMember, { params: { id: ground.id, userId: bo.id } });
    sync.catchUp();
    await expect.poll(() => sync.logs).toEqual({});
  });
});

test("those whose app has not taken a message get one quiet notice for each thread", async () => {
  const waiting = async (person) =>
    (await person.call(listNotices, { query: { waiting: "true" } })).items
      .filter(({ kind }) => kind.startsWith("chat_"))
      .map(({ kind, urgency }) => `${kind} ${urgency}`)
      .sort();
  await say(anna, "Moose");
  await mark(cia, { receivedSeq: 1, readSeq: 0 });
  await say(anna, "Towards you", { recipientId: bo.id });
  await say(anna, "Now", { recipientId: bo.id });

  await expect
    .poll(() => waiting(bo), { timeout: 20_000 })
    .toEqual(["chat_direct quiet", "chat_team quiet"]);
  for (const person of [anna, cia, atHome]) expect(await waiting(person)).toEqual([]);

  await mark(bo, { receivedSeq: 1, readSeq: 0 });
  expect(await waiting(bo)).toEqual(["chat_direct quiet"]);
});
