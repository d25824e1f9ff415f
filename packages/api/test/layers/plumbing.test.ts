import { mkdtemp, readdir, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";
import { AgencyFault } from "../../src/gateways/agencies/fault";
import { fillUrl, lifetimeMs } from "../../src/gateways/agencies/request";
import {
  agencyCap,
  MAX_WAITING_PER_SERVICE,
  serviceThrottle,
} from "../../src/gateways/agencies/throttle";
import { openTileCache } from "../../src/gateways/tile-cache";
import { layerSettingsSchema } from "../../src/services/layers/settings";
import { setUpLayers } from "../../src/services/layers/setup";
import { parseEnv } from "../../src/settings";

describe("the disk cache", () => {
  let folder: string;
  beforeEach(async () => void (folder = await mkdtemp(join(tmpdir(), "tiles-"))));
  afterEach(() => rm(folder, { recursive: true }));
  const tile = { bytes: Buffer.alloc(4000, 7), expiresAt: 123 };
  const files = async () => (await readdir(folder)).sort();

  it("drops the least recently used tile, and shrinks to a lower limit at the next start", async () => {
    const cache = openTileCache(folder, 3 * 4096, expect.unreachable);
    for (const name of ["a", "b", "c"]) await cache.put(name, tile);
    await cache.get("a");
    await cache.put("d", tile);
    await expect.poll(files).toEqual(["a", "c", "d"]);

    const smaller = openTileCache(folder, 4096, expect.unreachable);
    await expect.poll(files).toHaveLength(1);
    expect(await smaller.get((await files())[0]!)).toEqual(tile);
  });

  it("keeps serving when the disk cannot be written", async () => {
    await writeFile(join(folder, "file"), "");
    const onError = vi.fn();
    const cache = openTileCache(join(folder, "file", "cache"), 1e6, onError);
    await cache.put("a", tile);
    expect(await cache.get("a")).toEqual(tile);
    expect(onError).toHaveBeenCalled();
  });
});

describe("the throttle", () => {
  it("rests twice as long each time that a service is still failing, up to 20 s", async () => {
    let now = 0;
    const { run } = serviceThrottle(agencyCap(1e6), () => now, vi.fn());
    const rests: number[] = [];
    while (rests.length < 6) {
      const fault = await run(() => Promise.reject(new AgencyFault("error", "it failed"))).catch(
        (error: AgencyFault) => error,
      );
      if (fault.reason === "held_back") rests.push(fault.retryAfterMs);
      now += fault.retryAfterMs;
    }
    expect(rests).toEqual([2000, 4000, 8000, 16_000, 20_000, 20_000]);
  });

  it("refuses at once when too many requests wait", async () => {
    const { run } = serviceThrottle(agencyCap(1e6), Date.now, vi.fn());
    const hanging = () => run(() => new Promise(() => {}));
    for (let count = 0; count < MAX_WAITING_PER_SERVICE + 5; count++) hanging().catch(() => {});
    await expect(hanging()).rejects.toMatchObject({ reason: "held_back" });
  });

  it("spaces requests out once a second's worth has gone", async () => {
    const run = agencyCap(100);
    const started = performance.now();
    await Promise.all(Array.from({ length: 130 }, () => run(async () => {})));
    expect(performance.now() - started).toBeGreaterThan(280);
  });
});

it.each([
  [{ "cache-control": "public, max-age=600", age: "100" }, 500_000],
  [{ "cache-control": "no-store, max-age=600" }, 0],
  [{ expires: new Date(9000).toUTCString() }, 9000],
  [{ expires: "never" }, 0],
  [{}, undefined],
])("reads the lifetime in %o", (headers, expected) => {
  expect(lifetimeMs(new Headers(headers as Record<string, string>), 0)).toBe(expected);
});

it("escapes a key in an address", () => {
  expect(fillUrl("http://a/{z}?k={key}&{other}", { z: 1, key: "a&b={z}" })).toBe(
    "http://a/1?k=a%26b%3D%7Bz%7D&{other}",
  );
});

describe("settings", () => {
  const layer = (id: string, env: Record<string, string>) =>
    setUpLayers(parseEnv(layerSettingsSchema, env)).layers.find((each) => each.id === id)!;

  it("widen a layer's terms to what the operator has been allowed", () => {
    const { terms } = layer("no-topo", { LAYER_TERMS_NO_TOPO: " Cache, download " });
    expect(terms).toEqual({ cache: 18, download: 18, print: 11 });
  });

  it("switch a layer off, and change its zooms", () => {
    const env = { LAYER_KEY_SE: "a:b", LAYERS_OFF: "se-topo", LAYER_ZOOMS_SE_BORDERS: "15-17" };
    expect(layer("se-topo", env).available).toBe(false);
    expect(layer("se-borders", env)).toMatchObject({ available: true, minZoom: 15, maxZoom: 17 });
  });

  it.each([
    ["LAYER_URL_NO_TOPO", "cache.example/{z}"],
    ["LAYER_URL_NO_TOPO", "https://api.mapbox.com/v4/{z}/{x}/{y}"],
    ["LAYER_URL_FI_TOPO", "https://user:word@tiles.example/{z}"],
    ["LAYER_KEY_SE", "only-a-user"],
    ["LAYER_ZOOMS_DK_TOPO", "18-12"],
    ["LAYER_TERMS_SE_TOPO", "everything"],
    ["LAYERS_OFF", "is-topo"],
  ])("refuse %s=%s by name", (name, value) => {
    expect(() => layer("no-topo", { [name]: value })).toThrow(name);
  });
});
