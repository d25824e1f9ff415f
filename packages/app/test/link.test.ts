import { fixEvent } from "@hgm/shared/realtime/hunt";
import { connectLink } from "../src/services/link/connect";
import { link } from "../src/services/link/link";
import { holdSession } from "../src/services/session/held-session";
import { useConnection } from "../src/stores/connection";
import { useSession } from "../src/stores/session";
import { answerCalls, MemorySocket, SERVER, SESSION } from "./support/backend";

let mockSocket: MemorySocket;
let mockHandshake: (give: (auth: object) => void) => void;
jest.mock("socket.io-client", () => ({
  io: (_: string, { auth }: { auth: typeof mockHandshake }) => {
    mockHandshake = auth;
    return mockSocket;
  },
}));

const ROOM = { huntId: "hunt" };
const FIX = { ...ROOM, lat: 60, lon: 11, accuracyM: 5, ts: "2027-10-05T07:00:00Z" };
const state = () => useConnection.getState().state;
const joins = () => mockSocket.sent.filter(({ name }) => name === "join");
const letIn = () => joins().at(-1)!.ack!({ ok: true, serverTime: Date.now() });
let undo: (() => void)[];

beforeEach(async () => {
  jest.useFakeTimers();
  await holdSession(SESSION);
  mockSocket = new MemorySocket();
  undo = [connectLink(SERVER)];
});
afterEach(() => undo.forEach((step) => step()));

it("joins again after a reconnection, and hands over the state before any later event", () => {
  const order: string[] = [];
  undo.push(
    link.join(ROOM, { onState: () => order.push("state") }),
    link.on({ name: "fix" }, () => order.push("fix")),
  );
  for (let round = 0; round < 2; round++) {
    mockSocket.accept();
    letIn();
    mockSocket.deliver("fix", "");
    mockSocket.disconnect("transport close");
  }
  expect(order).toEqual(["state", "fix", "state", "fix"]);
});

it("tries a join again while the server is busy, and gives up when it is refused", () => {
  const onRefused = jest.fn();
  mockSocket.accept();
  undo.push(link.join(ROOM, { onRefused }));
  joins()[0]!.ack!({ error: "unavailable", message: "" });
  jest.advanceTimersByTime(3000);
  expect(onRefused).not.toHaveBeenCalled();
  joins()[1]!.ack!({ error: "not_found", message: "" });
  expect(onRefused).toHaveBeenCalledWith(expect.objectContaining({ code: "not_found" }));
});

it("leaves a room only with its last listener", () => {
  mockSocket.accept();
  const [first, second] = [link.join(ROOM), link.join(ROOM)];
  first();
  expect(mockSocket.sent.at(-1)!.name).toBe("join");
  second();
  expect(mockSocket.sent.at(-1)).toEqual({ name: "leave", payload: ROOM });
});

it("queues nothing while offline", async () => {
  expect(link.emit(fixEvent, FIX)).toBe(false);
  await expect(link.send(fixEvent, FIX)).rejects.toMatchObject({ code: "network", passing: true });
  mockSocket.accept();
  expect(mockSocket.sent).toEqual([]);
});

it("in a hunt, calls a silent link dead within 15 s, but not one that answers", () => {
  undo.push(link.join(ROOM));
  mockSocket.accept();
  letIn();
  jest.advanceTimersByTime(9000);
  mockSocket.sent.at(-1)!.ack!({ ok: true });
  jest.advanceTimersByTime(9000);
  expect(state()).toBe("online");
  jest.advanceTimersByTime(6000);
  expect(state()).toBe("offline");
  expect(mockSocket.attempts).toBe(2);
});

it("renews an expired token at the handshake, and comes back when the server hangs up", async () => {
  answerCalls({ "POST /auth/refresh": { ...SESSION, accessToken: "access-2" } });
  const offered = () => new Promise((give) => mockHandshake(give));
  expect(await offered()).toEqual({ token: "access-1" });
  mockSocket.turnAway();
  await jest.advanceTimersByTimeAsync(10);
  expect(mockSocket.attempts).toBe(2);
  expect(await offered()).toEqual({ token: "access-2" });

  mockSocket.accept();
  mockSocket.disconnect("io server disconnect");
  await jest.advanceTimersByTimeAsync(2000);
  expect(mockSocket.attempts).toBe(3);
  expect(useSession.getState().session).not.toBeNull();
});
