import { randomUUID } from "node:crypto";
import { setTimeout } from "node:timers/promises";
import { listHuntMessages } from "@hgm/shared/api/chat";
import { CallFailure, createClient } from "@hgm/shared/api/client";
import { getMediaLink } from "@hgm/shared/api/media";
import { listReports } from "@hgm/shared/api/reports";
import { ChatSync } from "@hgm/shared/chat/chat-sync";
import { threadIdOf } from "@hgm/shared/chat/thread-id";
import { messageKind } from "@hgm/shared/outbox/message-kind";
import { Outbox } from "@hgm/shared/outbox/outbox";
import * as reportKinds from "@hgm/shared/outbox/report-kinds";
import { expect, onTestFinished, test } from "vitest";
import { startWire } from "../../../tests/e2e/support/proxy";
import { createDevice } from "../../shared/test/support/device";
import { seededRandom } from "../src/simulator/dogs-day";
import { jpegOf, wavOf } from "./support/media-files";
import { newTeam } from "./support/people";
import { reportOf } from "./support/records";
import { spawnServer } from "./support/server-process";

const SEED = Number(process.env.FAULT_SEED ?? 2027);
const ITEMS = 1000;
const KILL_EVERY = 200;
const BACKOFF = { firstMs: 10, longestMs: 100 };
const PATIENCE = { timeout: 120_000, interval: 10 };

const message = messageKind();
const KINDS = [message, ...Object.values(reportKinds)];

/** A phone whose app can die at any moment, on a link that can be cut or lose an answer. */
async function phoneOf(server, person, random) {
  const device = createDevice();
  const wire = await startWire(server.url);
  const client = createClient({ baseUrl: wire.url, token: () => person.accessToken });
  const lostAnswer = new CallFailure(0, { error: "network", message: "The answer was lost." });
  let life = 0;

  function launch() {
    const own = ++life;
    // A dead app writes nothing more, whatever it was in the middle of.
    const whileAlive = (methods) =>
      Object.fromEntries(
        Object.entries(methods).map(([name, method]) => [
          name,
          async (...args) => (own === life ? method(...args) : new Promise(() => {})),
        ]),
      );
    async function call(...args) {
      const reply = await client.call(...args);
      if (random() < 0.05) throw lostAnswer;
      return reply;
    }
    return Outbox.open({
      keyPrefix: `${person.id}/`,
      api: whileAlive({ call }),
      storage: whileAlive(device.storage),
      files: whileAlive(device.files),
      kinds: KINDS,
      backoff: BACKOFF,
    });
  }

  const phone = {
    ...device,
    wire,
    outbox: await launch(),
    /** What the hunter wrote, in order. */
    written: [],
    async restartApp() {
      phone.outbox = await launch();
    },
    keep(bytes) {
      const ref = randomUUID();
      device.kept.set(ref, bytes);
      return ref;
    },
  };
  onTestFinished(() => {
    life++;
    wire.close();
  });
  return phone;
}

/** A companion who follows the chat as the app does, and notes the order of what is announced. */
async function watcherOf(person, huntId) {
  const sync = new ChatSync({ api: person, userId: person.id, backoff: BACKOFF });
  const socket = await person.connect({ reconnection: true, reconnectionDelayMax: 200 });
  const announced = new Set();
  function rejoin() {
    socket.emit("join", { huntId });
    sync.catchUp();
  }
  socket.on("connect", rejoin);
  // A report that was made while the socket was away may first be heard of by its later correction.
  socket.on("event", ({ id, revision }) => revision === 1 && announced.add(id));
  socket.on("message", (sent) => {
    announced.add(sent.id);
    sync.takeMessage(sent);
  });
  rejoin();
  onTestFinished(() => sync.stop());
  return { sync, announced };
}

async function everyPage(person, endpoint, id, cursor?) {
  const page = await person.call(endpoint, { params: { id }, query: { limit: 500, cursor } });
  const rest = page.nextCursor ? await everyPage(person, endpoint, id, page.nextCursor) : [];
  return [...page.items, ...rest];
}

test("1,000 messages and reports outlive link cuts, app restarts and kill -9", async () => {
  const server = await spawnServer();
  onTestFinished(() => server.stop());
  const { admin, member, hunt } = await newTeam(server);
  const threadId = threadIdOf({ type: "hunt", id: hunt.id }, admin.id);
  const random = seededRandom(SEED);
  const phones = [
    await phoneOf(server, admin, seededRandom(SEED + 1)),
    await phoneOf(server, member, seededRandom(SEED + 2)),
  ];
  const watcher = await watcherOf(admin, hunt.id);
  watcher.sync.view(threadId);
  const [voice, photo] = [wavOf(0.5), await jpegOf()];

  async function writeMessage(phone, n) {
    const isVoice = random() < 0.04;
    const words = isVoice ? { kind: "voice" } : { kind: "text", text: `${n}` };
    const writtenAt = new Date().toISOString();
    const payload = { id: randomUUID(), huntId: hunt.id, threadId, writtenAt, ...words };
    await phone.outbox.add(message, payload, isVoice ? { audio: phone.keep(voice) } : {});
    phone.written.push({ id: payload.id, isMessage: true, isVoice });
  }

  async function writeReport(phone) {
    const report = reportOf({ count: 1 });
    const address = { huntId: hunt.id, eventId: report.id };
    await phone.outbox.add(reportKinds.newReportKind, { huntId: hunt.id, report });
    const hasPhoto = random() < 0.15;
    if (hasPhoto) {
      await phone.outbox.add(reportKinds.reportPhotoKind, address, { photo: phone.keep(photo) });
    }
    const counts = random() < 0.2 ? [2, 3] : [];
    for (const count of counts) {
      await phone.outbox.add(reportKinds.reportChangeKind, { ...address, change: { count } });
    }
    phone.written.push({ id: report.id, hasPhoto, count: counts.at(-1) ?? 1 });
  }

  const faults = { cuts: 0, restarts: 0, kills: 0 };
  let serverBack = Promise.resolve();
  for (let n = 1; n <= ITEMS; n++) {
    const phone = phones[Math.floor(random() * phones.length)];
    await (random() < 0.7 ? writeMessage(phone, n) : writeReport(phone));
    // Lets the calls get under way, so that each fault strikes at a different point in one.
    await setTimeout(random() * 6);

    const fate = random();
    if (fate < 0.04) {
      faults.cuts++;
      phone.wire.cut();
    } else if (fate < 0.08) {
      faults.restarts++;
      await phone.restartApp();
    } else if (fate < 0.3) {
      phone.wire.mend();
    }

    if (n % KILL_EVERY === KILL_EVERY / 2) {
      // Strikes in the middle of a backlog, once the server is demonstrably working through it.
      await serverBack;
      for (const { wire } of phones) wire.mend();
      const waiting = () => phones.reduce((sum, { entries }) => sum + entries.size, 0);
      const half = Math.floor(waiting() / 2);
      await expect.poll(waiting, PATIENCE).toBeLessThanOrEqual(half);
      faults.kills++;
      await server.kill("SIGKILL");
      serverBack = server.start();
    }
  }
  await serverBack;
  for (const { wire } of phones) wire.mend();
  await expect.poll(() => phones.flatMap(({ outbox }) => outbox.items), PATIENCE).toHaveLength(0);
  expect(Math.min(faults.cuts, faults.restarts, faults.kills * 4)).toBeGreaterThanOrEqual(20);

  const messages = await everyPage(admin, listHuntMessages, hunt.id);
  const reports = await everyPage(admin, listReports, hunt.id);
  expect(messages.length + reports.length).toBe(ITEMS);
  expect(messages.map(({ seq }) => seq)).toEqual(messages.map((_, at) => at + 1));

  const idsOf = (items) => items.map(({ id }) => id);
  for (const [at, { id: userId }] of [admin, member].entries()) {
    const { written, entries } = phones[at];
    const said = written.filter((item) => item.isMessage);
    expect(idsOf(messages.filter((one) => one.senderId === userId))).toEqual(idsOf(said));
    expect(entries.size).toBe(0);

    const stored = reports.filter((one) => one.userId === userId);
    expect(
      stored.map(({ id, count, photoKey }) => ({ id, count, hasPhoto: Boolean(photoKey) })),
    ).toEqual(expect.arrayContaining(written.filter((item) => !item.isMessage)));

    // Reports may pass a voice note that is uploading, so their order is checked among themselves.
    const reported = idsOf(written.filter((item) => !item.isMessage));
    const heard = [...watcher.announced].filter((id) => reported.includes(id));
    expect(heard.length).toBeGreaterThan(0);
    expect(heard).toEqual(reported.filter((id) => watcher.announced.has(id)));
  }

  for (const key of [...messages, ...reports].flatMap(
    (one) => one.audioKey ?? one.photoKey ?? [],
  )) {
    const { url, size } = await member.call(getMediaLink, { params: { key } });
    expect((await (await fetch(url)).arrayBuffer()).byteLength).toBe(size);
  }

  const log = () => watcher.sync.logs[threadId];
  await expect.poll(() => log().syncedSeq, PATIENCE).toBe(messages.length);
  while (log().hasOlder) await watcher.sync.loadOlder(threadId);
  expect(idsOf(log().messages)).toEqual(idsOf(messages));
}, 400_000);
