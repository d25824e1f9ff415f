import fc from "fast-check";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { CallFailure } from "../src/api/client";
import { Outbox, OUTBOX_MAX_ITEMS } from "../src/outbox/outbox";
import { createDevice } from "./support/device";

const SAY = { method: "post", path: "/say", summary: "" };
const send = (payload, { api, fileKeys }) => api.call(SAY, { body: { ...payload, ...fileKeys } });
const text = { name: "text", subject: (payload) => payload.thread ?? payload.say, send };
const photo = { name: "photo", subject: (payload) => payload.thread ?? payload.say, send };
const alarm = { name: "alarm", urgent: true, send };

const failure = (status, error) => new CallFailure(status, { error, message: `Because ${error}` });
const never = () => new Promise(() => {});
const settle = () => vi.advanceTimersByTimeAsync(0);

let device, heard, onSay, onUpload;

function open(accountId = "anna") {
  const call = async (endpoint, { body }, { signal }) => {
    signal.throwIfAborted();
    if (endpoint.upload) return { key: await onUpload(body) };
    await onSay(body);
    heard.push({ ...body, as: accountId });
  };
  return Outbox.open({
    keyPrefix: `outbox/${accountId}/`,
    api: { call },
    ...device,
    kinds: [text, photo, alarm],
  });
}

const said = () => heard.map((body) => body.say);
const offline = () => Promise.reject(failure(0, "network"));
function keep(ref) {
  device.kept.set(ref, new Uint8Array([1]));
  return { file: ref };
}

beforeEach(() => {
  vi.useFakeTimers();
  device = createDevice();
  heard = [];
  onSay = () => {};
  onUpload = () => "key";
});
afterEach(() => vi.useRealTimers());

test("what was queued offline survives a restart and arrives in order", async () => {
  onSay = offline;
  const before = await open();
  await Promise.all(["one", "two"].map((say) => before.add(text, { say })));
  vi.setSystemTime(Date.now() - 3_600_000);
  await before.add(text, { say: "three" });
  await before.stop();

  onSay = () => {};
  await (await open()).flush();

  expect(said()).toEqual(["one", "two", "three"]);
  expect(device.entries.size).toBe(0);
});

test("sending resumes unaided after a minute of failing requests", async () => {
  onSay = offline;
  const outbox = await open();
  await outbox.add(text, { say: "one" });
  await vi.advanceTimersByTimeAsync(60_000);
  expect(outbox.items[0].trouble.error).toBe("network");

  onSay = () => {};
  await vi.advanceTimersByTimeAsync(15_000);

  expect(said()).toEqual(["one"]);
});

test("a try that fails after the link came back is repeated at once", async () => {
  let fail;
  onSay = () => new Promise((_, reject) => (fail = reject));
  const outbox = await open();
  await outbox.add(text, { say: "one" });
  await settle();

  onSay = () => {};
  outbox.wake();
  fail(failure(0, "network"));
  await settle();

  expect(said()).toEqual(["one"]);
});

test("a refused item says why, blocks nothing, and can be edited or dropped", async () => {
  onSay = ({ say }) => say.startsWith("bad") && Promise.reject(failure(400, "invalid_input"));
  const outbox = await open();
  const first = await outbox.add(text, { say: "bad 1", thread: "team" });
  const second = await outbox.add(photo, { say: "bad 2" }, keep("a"));
  await outbox.add(text, { say: "good", thread: "team" });
  await outbox.flush();
  expect(said()).toEqual(["good"]);
  expect(outbox.items.map((item) => item.refusal.message)).toEqual(
    Array(2).fill("Because invalid_input"),
  );

  await outbox.resend(first.id, { payload: { say: "mended" } });
  await outbox.drop(second.id);
  await outbox.flush();

  expect(said()).toEqual(["good", "mended"]);
  expect([device.entries.size, device.kept.size]).toEqual([0, 0]);
});

test("a slow photo delays neither text nor another kind's file, only its own subject", async () => {
  let finish;
  onUpload = vi.fn(() => "voice-key");
  onUpload.mockImplementationOnce(() => new Promise((resolve) => (finish = resolve)));
  const outbox = await open();
  await outbox.add(photo, { say: "photo", thread: "report" }, keep("a"));
  await outbox.add(text, { say: "correction", thread: "report" });
  await outbox.add(text, { say: "voice", thread: "team" }, keep("b"));
  await outbox.add(text, { say: "text", thread: "team" });
  await settle();
  expect(said()).toEqual(["voice", "text"]);

  finish("photo-key");
  await outbox.flush();

  expect(said()).toEqual(["voice", "text", "photo", "correction"]);
  expect(heard[2].file).toBe("photo-key");
  expect(device.kept.size).toBe(0);
});

test("an urgent item passes a call that hangs, and a full queue", async () => {
  onSay = ({ say }) => say !== "cease fire" && never();
  const outbox = await open();
  for (let n = 0; n < OUTBOX_MAX_ITEMS; n++) await outbox.add(text, { say: `${n}` });
  await expect(outbox.add(text, { say: "more" })).rejects.toMatchObject({ code: "outbox_full" });

  await outbox.add(alarm, { say: "cease fire" });
  await settle();

  expect(said()).toEqual(["cease fire"]);
});

test("the queue outlives a forced sign-out and is never sent as someone else", async () => {
  onSay = () => Promise.reject(failure(401, "unauthorized"));
  const annas = await open("anna");
  await annas.add(text, { say: "mine" });
  await annas.flush();
  await annas.stop();

  onSay = () => {};
  const bos = await open("bo");
  await bos.flush();
  await vi.advanceTimersByTimeAsync(60_000);
  expect([heard, bos.items]).toEqual([[], []]);

  await (await open("anna")).flush();
  expect(heard).toEqual([{ say: "mine", as: "anna" }]);
});

test("an item that the device cannot store is not accepted", async () => {
  const outbox = await open();
  vi.spyOn(device.storage, "setItem").mockRejectedValueOnce(new Error("disk full"));

  await expect(outbox.add(text, { say: "one" })).rejects.toThrow("disk full");
  await outbox.add(text, { say: "two" });
  await outbox.flush();

  expect(said()).toEqual(["two"]);
});

test("a damaged entry does not stop the others", async () => {
  device.entries.set("outbox/anna/1", '{"id":');
  const outbox = await open();
  await outbox.add(text, { say: "one" });
  await outbox.flush();
  expect(said()).toEqual(["one"]);
});

test("a file is uploaded once across restarts, and again if the server swept it", async () => {
  onUpload = vi.fn().mockReturnValueOnce("old").mockReturnValueOnce("new");
  onSay = offline;
  const before = await open();
  await before.add(photo, { say: "photo" }, keep("a"));
  await before.flush();
  await before.stop();
  const after = await open();
  await after.flush();
  expect(onUpload).toHaveBeenCalledTimes(1);

  onSay = ({ file }) => file === "old" && Promise.reject(failure(400, "media_not_found"));
  await after.flush();

  expect(heard).toMatchObject([{ file: "new" }]);
});

test("a full server or a lost file sets the item aside and frees its thread", async () => {
  onUpload = () => Promise.reject(failure(507, "storage_full"));
  const outbox = await open();
  const voice = await outbox.add(text, { say: "voice", thread: "team" }, keep("a"));
  await outbox.add(text, { say: "lost", thread: "team" }, { file: "gone" });
  await outbox.add(text, { say: "text", thread: "team" });
  await outbox.flush();
  expect(said()).toEqual(["text"]);
  expect(outbox.items.map((item) => item.refusal.error)).toEqual(["storage_full", "file_lost"]);

  onUpload = () => "key";
  await outbox.resend(voice.id);
  await outbox.flush();

  expect(said()).toEqual(["text", "voice"]);
});

test("an item that keeps breaking the server is set aside, but an outage refuses nothing", async () => {
  onSay = () => Promise.reject(failure(503, "unavailable"));
  const outbox = await open();
  await outbox.add(text, { say: "poison" });
  await outbox.add(text, { say: "next" });
  await vi.advanceTimersByTimeAsync(600_000);
  expect(outbox.items.filter((item) => item.refusal)).toEqual([]);

  onSay = ({ say }) => say === "poison" && Promise.reject(failure(500, "internal"));
  await vi.advanceTimersByTimeAsync(120_000);

  expect(said()).toEqual(["next"]);
  expect(outbox.items[0].refusal.error).toBe("internal");
});

test("any mix of outages, lost answers and restarts delivers everything in order", async () => {
  const step = fc.constantFrom("add", "add", "down", "up", "deaf", "restart", "wait");
  const run = fc.asyncProperty(fc.array(step, { maxLength: 60, size: "max" }), async (steps) => {
    device = createDevice();
    const stored = new Set();
    const links = {
      up: ({ say }) => stored.add(say),
      down: offline,
      deaf: ({ say }) => stored.add(say) && offline(),
    };
    const queued = [];
    onSay = links.up;
    let outbox = await open();
    for (const name of steps) {
      if (name === "add") await outbox.add(text, { say: `${queued.push(`${queued.length + 1}`)}` });
      else if (name === "wait") await vi.advanceTimersByTimeAsync(3000);
      else if (name === "restart") outbox = await outbox.stop().then(() => open());
      else onSay = links[name];
    }
    onSay = links.up;
    await outbox.flush();
    expect([...stored]).toEqual(queued);
    expect(device.entries.size).toBe(0);
  });
  await fc.assert(run, { seed: 4, numRuns: 200 });
});
