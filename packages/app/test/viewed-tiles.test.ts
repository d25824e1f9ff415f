import { mapboxLoader } from "../src/services/layers/live-tiles.web";
import { throughViewedTiles } from "../src/services/layers/viewed-tiles.web";

const DAY_MS = 86_400_000;
const kept = new Map<string, Response>();
const cache = {
  match: async (path: string) => kept.get(path)?.clone(),
  put: async (path: string, reply: Response) => void kept.set(path, reply),
  delete: async (path: string) => kept.delete(path),
  keys: async () => [...kept.keys()],
};
const offline = () => Promise.reject(new Error("offline"));
const daysLater = (days: number) => jest.setSystemTime(Date.now() + days * DAY_MS);

beforeEach(() => {
  jest.useFakeTimers();
  kept.clear();
  Object.assign(globalThis, { caches: { open: async () => cache } });
});
afterEach(() => void jest.useRealTimers());

test("a Mapbox tile is fetched without our token, and kept in the browser for 30 days at most", async () => {
  const url = "https://mapbox.example/tiles/1/2/3?access_token=pk.a";
  const fetched = jest.spyOn(globalThis, "fetch").mockResolvedValue(new Response("tile"));
  await mapboxLoader!(1, 2, 3, url);
  expect(fetched.mock.calls).toEqual([[url, { signal: expect.anything() }]]);

  fetched.mockImplementation(offline);
  daysLater(29);
  expect(await (await mapboxLoader!(1, 2, 3, url))!.text()).toBe("tile");
  daysLater(2);
  await expect(mapboxLoader!(1, 2, 3, url)).rejects.toThrow("offline");
  expect(kept.size).toBe(0);
});

test("the oldest tiles give way once the store is full", async () => {
  const tile = async () => ({
    blob: await new Response("tile").blob(),
    freshMs: DAY_MS,
    keptMs: DAY_MS,
  });
  for (let index = 0; index < 2700; index++) await throughViewedTiles(`/${index}`, tile);
  expect([kept.has("/0"), kept.has("/2699")]).toEqual([false, true]);
  expect(kept.size).toBeLessThanOrEqual(2600);
});
