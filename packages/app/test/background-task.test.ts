import type { LocationObject } from "expo-location";

const mockDevice = {
  keychain: new Map<string, string>(),
  storage: new Map<string, string>(),
  task: undefined as ((body: { data: unknown }) => Promise<void>) | undefined,
  options: undefined as Record<string, unknown> | undefined,
};

// The device outlives the app, so that each test can start the app anew as the system would.
jest.mock("expo-secure-store", () => ({
  getItemAsync: async (key: string) => mockDevice.keychain.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => void mockDevice.keychain.set(key, value),
  deleteItemAsync: async (key: string) => void mockDevice.keychain.delete(key),
}));
jest.mock("@react-native-async-storage/async-storage", () => ({
  getItem: async (key: string) => mockDevice.storage.get(key) ?? null,
  setItem: async (key: string, value: string) => void mockDevice.storage.set(key, value),
  removeItem: async (key: string) => void mockDevice.storage.delete(key),
  getAllKeys: async () => [...mockDevice.storage.keys()],
  multiGet: async (keys: string[]) => keys.map((key) => [key, mockDevice.storage.get(key)]),
}));
jest.mock("expo-task-manager", () => ({
  defineTask: (_name: string, task: typeof mockDevice.task) => (mockDevice.task = task),
}));
jest.mock("expo-location", () => ({
  Accuracy: { Highest: 5 },
  startLocationUpdatesAsync: async (_name: string, options: object) =>
    void (mockDevice.options = { ...options }),
  hasStartedLocationUpdatesAsync: async () => mockDevice.options !== undefined,
  stopLocationUpdatesAsync: async () => void (mockDevice.options = undefined),
}));
jest.mock("expo-battery", () => ({ getBatteryLevelAsync: async () => 0.42 }));
jest.mock("expo-crypto", () => ({ getRandomValues: require("node:crypto").randomFillSync }));

const HOUR_MS = 3_600_000;
const USER = { id: "anna", displayName: "Anna" };
type Reply = [status: number, body: object] | "no coverage";
interface Upload {
  url: string;
  token: string;
  deviceId?: string;
  fixes: { lat: number; ts: string; batteryPct: number }[];
}

let uploads: Upload[];
let reply: (upload: Upload) => Reply;
let serverAheadMs: number;
let liveOnServer: object[];

const taken = (notices: object[] = []): Reply => [200, { status: "live", notices }];
const refused = (status: number, error: string): Reply => [status, { error, message: error }];
const isRunning = () => mockDevice.options !== undefined;

function location(lat: number, agoMs = 0, accuracy = 8) {
  return { coords: { latitude: lat, longitude: 15, accuracy }, timestamp: Date.now() - agoMs };
}

function liveHunt(id: string, startedAgoMs: number) {
  const startedAt = new Date(Date.now() - startedAgoMs).toISOString();
  const participants = [{ userId: USER.id, rsvp: "yes", sharing: true }];
  return { id, status: "live", startedAt, participants };
}

function joinHunt(startedAgoMs = HOUR_MS) {
  const hunts = [liveHunt("hunt", startedAgoMs)];
  mockDevice.storage.set("live:hunts", JSON.stringify({ state: { hunts }, version: 0 }));
}

/** Loads the task's module alone, with no screen and nothing in memory. */
function startApp(appState = "background") {
  jest.resetModules();
  require("react-native").AppState.currentState = appState;
  require("axios").defaults.adapter = async (config: {
    url: string;
    data: string;
    headers: Record<string, string>;
  }) => {
    let answer: Reply = [200, { user: USER, accessToken: "renewed", refreshToken: "next" }];
    if (config.url === "/hunts") answer = [200, { items: liveOnServer }];
    if (config.url === "/notices") answer = [200, { items: [] }];
    if (config.url.endsWith("/fixes")) {
      uploads.push({
        url: config.url,
        token: config.headers.Authorization!,
        ...JSON.parse(config.data),
      });
      answer = reply(uploads.at(-1)!);
    }
    if (answer === "no coverage" || config.url.endsWith("/participation"))
      throw new Error("No route");
    const headers = { "x-server-time": String(Date.now() + serverAheadMs) };
    return { status: answer[0], data: answer[1], headers, config };
  };
  return require("../src/services/live/background") as typeof import("../src/services/live/background");
}

function listenForNotices() {
  const raised = jest.fn();
  require("../src/services/notices/push-gateway").pushGateway.onReceive(raised);
  return raised;
}

const deliver = (...locations: ReturnType<typeof location>[]) =>
  mockDevice.task!({ data: { locations: locations as LocationObject[] } });

beforeEach(async () => {
  jest.useFakeTimers({ advanceTimers: true });
  uploads = [];
  reply = () => taken();
  serverAheadMs = 0;
  liveOnServer = [];
  mockDevice.storage.clear();
  const session = {
    server: "http://127.0.0.1:9",
    user: USER,
    accessToken: "old",
    refreshToken: "r",
  };
  mockDevice.keychain.set("session", JSON.stringify(session));
  joinHunt();
  await startApp("active").startBackgroundSharing();
  startApp();
});
afterEach(() => jest.useRealTimers());

test("asks for a fix every 30 s, also from a hunter who sits still", () => {
  expect(mockDevice.options).toMatchObject({
    timeInterval: 30_000,
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    foregroundService: { notificationTitle: "Sharing your position" },
  });
});

test("after a restart by the system it renews the token, sends, and raises waiting alerts", async () => {
  const alert = { id: "n1", kind: "aimed_at", urgency: "alert" };
  reply = ({ token }) =>
    token === "Bearer renewed" ? taken([alert]) : refused(401, "unauthorized");
  const raised = listenForNotices();

  await deliver(location(60));
  expect(uploads.at(-1)).toMatchObject({
    token: "Bearer renewed",
    fixes: [{ lat: 60, batteryPct: 42 }],
  });
  expect(raised).toHaveBeenCalledWith(alert);
  expect(isRunning()).toBe(true);
});

test("fixes that a dozing phone held back keep their own times, and bad ones are left out", async () => {
  await deliver(
    location(60.003, 60_000),
    location(60.001, 300_000),
    location(0, 200_000, -1),
    location(61, 150_000),
    location(60.002, 120_000),
  );
  const { fixes } = uploads[0]!;
  expect(fixes.map(({ lat }) => lat)).toEqual([60.001, 60.002, 60.003]);
  expect(fixes.map(({ ts }) => Math.round((Date.now() - Date.parse(ts)) / 60_000))).toEqual([
    5, 2, 1,
  ]);
});

test("a phone that is an hour behind dates its fixes by the server's clock, also after a restart", async () => {
  serverAheadMs = HOUR_MS;
  await deliver(location(60));
  startApp();
  await deliver(location(60));
  expect(Math.round((Date.parse(uploads[1]!.fixes[0]!.ts) - Date.now()) / 60_000)).toBe(60);
});

test("without coverage it keeps running, and queues nothing", async () => {
  reply = () => "no coverage";
  await deliver(location(60.001, 30_000));
  reply = () => taken();
  await deliver(location(60.002));
  expect(uploads[1]!.fixes).toMatchObject([{ lat: 60.002 }]);
  expect(isRunning()).toBe(true);
});

test.each(
  [refused(409, "hunt_not_live"), refused(409, "not_sharing"), refused(404, "not_found")].map(
    (one) => [one],
  ),
)("stops for good on hearing %j", async (refusal) => {
  reply = () => refusal;
  await deliver(location(60));
  expect(isRunning()).toBe(false);
  startApp();
  await deliver(location(60));
  expect(uploads).toHaveLength(1);
});

test.each([refused(409, "hunt_not_live"), refused(404, "not_found")].map((one) => [one]))(
  "tells the pocket that the hunt is over on hearing %j",
  async (refusal) => {
    reply = () => refusal;
    const raised = listenForNotices();
    await deliver(location(60));
    expect(raised.mock.calls).toMatchObject([[{ kind: "hunt_over", urgency: "alert" }]]);
  },
);

test("a phone left in the car stops, and says so, once the hunter shares from another", async () => {
  const hunt = liveHunt("hunt", HOUR_MS);
  liveOnServer = [{ ...hunt, participants: [{ ...hunt.participants[0], deviceId: "other" }] }];
  reply = ({ deviceId }) => (deviceId ? refused(409, "shared_elsewhere") : taken());
  const raised = listenForNotices();
  await deliver(location(60));
  expect(raised.mock.calls).toMatchObject([[{ kind: "sharing_moved", urgency: "alert" }]]);
  expect(isRunning()).toBe(false);
  startApp();
  await deliver(location(60));
  expect(uploads).toHaveLength(1);
});

test("follows the party into the hunt that continues an ended one", async () => {
  liveOnServer = [liveHunt("next", 0)];
  reply = ({ url }) => (url.includes("next") ? taken() : refused(409, "hunt_not_live"));
  const raised = listenForNotices();
  await deliver(location(60, 30_000));
  expect(raised).not.toHaveBeenCalled();
  startApp();
  await deliver(location(60));
  expect(uploads.map(({ url }) => url)).toEqual(["/hunts/hunt/fixes", "/hunts/next/fixes"]);
  expect(isRunning()).toBe(true);
});

test("stops at the hunt's automatic end and says so, even if the server still lists it", async () => {
  liveOnServer = [liveHunt("hunt", 12 * HOUR_MS + 1000)];
  joinHunt(12 * HOUR_MS + 1000);
  startApp();
  const raised = listenForNotices();
  await deliver(location(60));
  expect([uploads.length, isRunning()]).toEqual([0, false]);
  expect(raised.mock.calls).toMatchObject([[{ kind: "hunt_auto_ended", key: "auto-ended:hunt" }]]);
});

test("honours a choice to stop sharing that has yet to reach the server", async () => {
  const { sharingKind } = require("../src/services/outbox/kinds/live");
  await require("../src/services/outbox/outbox").enqueue(sharingKind, {
    huntId: "hunt",
    sharing: false,
  });
  startApp();
  await deliver(location(60));
  expect([uploads.length, isRunning()]).toEqual([0, false]);
});

test("a choice that the server has refused no longer holds", async () => {
  const item = { id: "1", kind: "sharing", order: 1, files: {}, refusal: { error: "internal" } };
  const payload = { huntId: "hunt", sharing: false };
  mockDevice.storage.set(
    "device:outbox/anna@http://127.0.0.1:9/1",
    JSON.stringify({ ...item, payload }),
  );
  await deliver(location(60));
  expect([uploads.length, isRunning()]).toEqual([1, true]);
});

test("stops once signed out", async () => {
  mockDevice.keychain.clear();
  await deliver(location(60));
  expect([uploads.length, isRunning()]).toEqual([0, false]);
});

test("leaves the fixes to the socket while the app is in front", async () => {
  startApp("active");
  await deliver(location(60));
  expect([uploads.length, isRunning()]).toEqual([0, true]);
});
