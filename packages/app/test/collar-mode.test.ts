const mockDevice = {
  keychain: new Map<string, string>(),
  storage: new Map<string, string>(),
  task: undefined as ((body: { data: unknown }) => Promise<void>) | undefined,
  running: false,
};

// The device outlives the app, so that a test can start the app anew as the system would.
jest.mock("../src/services/session/vault", () => ({
  vault: {
    read: async (key: string) => mockDevice.keychain.get(key) ?? null,
    write: async (key: string, value: string) => void mockDevice.keychain.set(key, value),
    erase: async (key: string) => void mockDevice.keychain.delete(key),
  },
}));
jest.mock("@react-native-async-storage/async-storage", () => {
  const { storage } = mockDevice;
  return {
    getItem: async (key: string) => storage.get(key) ?? null,
    setItem: async (key: string, value: string) => void storage.set(key, value),
    getAllKeys: async () => Array.from(storage.keys()),
    multiGet: async (keys: string[]) => keys.map((key) => [key, storage.get(key)]),
    multiRemove: async (keys: string[]) => keys.forEach((key) => storage.delete(key)),
  };
});
jest.mock("../src/services/live/background", () => ({ askBackgroundAccess: async () => {} }));
jest.mock("expo-task-manager", () => ({
  defineTask: (_name: string, task: typeof mockDevice.task) => (mockDevice.task = task),
}));
jest.mock("expo-location", () => ({
  Accuracy: {},
  ActivityType: {},
  startLocationUpdatesAsync: async () => void (mockDevice.running = true),
  hasStartedLocationUpdatesAsync: async () => mockDevice.running,
  stopLocationUpdatesAsync: async () => void (mockDevice.running = false),
}));
jest.mock("expo-battery", () => ({ getBatteryLevelAsync: async () => 0.42 }));

let calls: { token: string; readings: { ts: string; lat?: number; barks: number | null }[] }[];
let answer: { status: number; data: object } | "no coverage";

function startApp() {
  jest.resetModules();
  require("axios").defaults.adapter = async (config: {
    url: string;
    data: string;
    headers: Record<string, string>;
  }) => {
    if (config.url.endsWith("/claim")) return { status: 200, data: { secret: "s3" }, headers: {} };
    if (answer === "no coverage") throw new Error("No route");
    calls.push({ token: config.headers.Authorization, ...JSON.parse(config.data) });
    return { ...answer, headers: {} };
  };
  return {
    ...require("../src/services/collar/positions"),
    ...require("../src/services/collar/uplink"),
    ...require("../src/services/collar/reporter"),
  };
}

async function runFor(fixes: number) {
  for (let fix = 0; fix < fixes; fix++) {
    jest.setSystemTime(Date.now() + 5000);
    const location = {
      coords: { latitude: 61, longitude: 15, accuracy: 6 },
      timestamp: Date.now(),
    };
    await mockDevice.task!({ data: { locations: [location] } });
  }
}

const every = (intervalS: number) => ({ status: 200, data: { intervalS } });
let app: ReturnType<typeof startApp>;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate"] });
  calls = [];
  answer = every(5);
  mockDevice.keychain.clear();
  app = startApp();
  await app.isCollar();
  await app.pairAsCollar("http://127.0.0.1:9", "ACDE3467");
  await app.startCollarPositions();
});
afterEach(() => jest.useRealTimers());

test("keeps to the interval that the server asks for", async () => {
  answer = every(60);
  await runFor(25);
  expect(calls).toHaveLength(3);
  expect(calls[0]).toMatchObject({ token: "Bearer s3", readings: [{ lat: 61, batteryPct: 42 }] });
});

test("buffers without coverage and through a restart, and then sends the newest first", async () => {
  answer = "no coverage";
  await runFor(40);
  startApp();
  answer = every(5);
  await runFor(1);

  const times = calls.flatMap(({ readings }) => readings.map(({ ts }) => ts));
  expect(calls.map(({ readings }) => readings.length)).toEqual([24, 17]);
  expect(times).toEqual([...new Set(times)].sort().reverse());
  expect(times[0]).toBe(new Date().toISOString());
  expect([...mockDevice.storage.keys()].filter((key) => key.includes("collar"))).toEqual([]);
});

test("sends generated barks without a fix, and no count from a muted microphone", async () => {
  const hear = app.countBarks("normal");
  const sound = (level: number) => hear(new Float32Array(3200).fill(level), 16_000);
  [0.001, 0.5, 0.001, 0.001, 0.5, 0.001].forEach(sound);
  await app.reportIfSilent();
  sound(0);
  await runFor(1);
  expect(calls.map(({ readings }) => [readings[0]!.lat, readings[0]!.barks])).toEqual([
    [undefined, 2],
    [61, null],
  ]);
});

test("stops and forgets its secret once the handler has unpaired it", async () => {
  answer = { status: 401, data: { error: "unauthorized", message: "" } };
  await runFor(1);
  expect([mockDevice.running, mockDevice.keychain.size]).toEqual([false, 0]);
});

export {};
