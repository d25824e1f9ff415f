import { getLayerStatus, listLayers } from "@hgm/shared/api/layers";
import { tileAt, tileKey } from "@hgm/shared/geo/tiles";
import sharp from "sharp";
import { beforeAll, beforeEach, describe, expect, it } from "vitest";
import { MAX_REPLY_BYTES } from "../../src/gateways/agencies/request";
import { MAX_PARALLEL_PER_AGENCY } from "../../src/gateways/agencies/throttle";
import { MAX_WAITING_PER_USER } from "../../src/services/layers/tiles";
import { pixelInTile, pixelsOf } from "../support/agencies/pixels";
import { LAYER_KEYS } from "../support/agencies/server";
import { newPerson, type Person } from "../support/people";
import { serverForFile } from "../support/server";

const { LAYER_KEY_FI, LAYER_KEY_SE } = LAYER_KEYS;
const server = serverForFile({ LAYER_KEY_FI, LAYER_KEY_SE, LAYER_REQUESTS_PER_SECOND: "1000" });
const picture = await sharp({
  create: { width: 256, height: 256, channels: 3, background: "green" },
})
  .png()
  .toBuffer();
const livingFor = (seconds: number) => () => ({
  body: picture,
  headers: { "cache-control": `max-age=${seconds}` },
});

let hunter: Person;
let unused = 0;
/** A tile in Finland that no other test has asked for. */
const newTile = (layer = "fi-topo") => `/tiles/${layer}/15/${18_500 + unused++}/9000`;
const get = (path: string) => hunter.fetch("GET", path);
const outcome = async (path: string) => {
  const reply = await get(path);
  return reply.ok ? reply.status : `${reply.status} ${(await reply.json()).error}`;
};

/** Holds up the agencies' replies until it is opened. */
function gate() {
  let open = () => {};
  const opened = new Promise<void>((resolve) => (open = resolve));
  server.agencies.intercept = () => opened.then(livingFor(600));
  return open;
}

beforeAll(async () => void (hunter = await newPerson(server)));
beforeEach(async () => {
  server.agencies.intercept = undefined;
  // Ends any rest that the test before has caused.
  server.clock.advance(30_000);
  await get(newTile());
  server.agencies.requests.length = 0;
});

describe("the tile gateway", () => {
  it("says which layers lack a key", async () => {
    const { items } = await hunter.call(listLayers);
    const lacking = items.filter(({ available }) => !available).map(({ country }) => country);
    expect(new Set(lacking)).toEqual(new Set(["dk"]));
  });

  it.each([
    ["/tiles/dk-topo/15/17313/10156", "404 layer_not_set_up"],
    ["/tiles/mapbox/15/17313/10156", "404 not_found"],
    ["/tiles/no-borders/13/4340/2382", "404 outside_zooms"],
    ["/tiles/no-topo/19/277803/152500", "404 outside_zooms"],
    ["/tiles/no-topo/15/100/100", "404 not_mapped"],
    ["/tiles/no-topo/2/4/1", "400 invalid_input"],
    ["/tiles/no-topo/15/-1/9531", "400 invalid_input"],
    ["/tiles/no-topo/15/1.5/9531", "400 invalid_input"],
    ["/tiles/no-topo/z/x/y", "400 invalid_input"],
    ["/tiles/no-topo/12/2170/1191?purpose=download", "403 terms_forbid"],
    ["/tiles/se-topo/12/2225/1175?purpose=download", "403 terms_forbid"],
  ])("answers %s with %s, and asks no agency", async (path, expected) => {
    expect(await outcome(path)).toBe(expected);
    expect(server.agencies.requests).toEqual([]);
  });

  it("serves nobody who is not signed in, even from its cache", async () => {
    const path = newTile();
    await get(path);
    expect((await fetch(server.url + path)).status).toBe(401);
  });

  it("asks once for simultaneous callers, and not again after a restart", async () => {
    const path = newTile();
    const replies = await Promise.all(Array.from({ length: 20 }, () => outcome(path)));
    expect(replies).toEqual(Array(20).fill(200));
    await server.restart();
    await expect.poll(() => outcome(path)).toBe(200);
    expect(server.agencies.requests).toHaveLength(1);
  });

  it.each([
    [
      "an error as XML under HTTP 200",
      { type: "image/png", body: `<Error>${LAYER_KEY_FI}</Error>` },
    ],
    [
      "an SVG",
      {
        type: "image/svg+xml",
        body: `<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>`,
      },
    ],
    ["nothing", { type: "image/png", body: "" }],
    ["half a picture", { type: "image/png", body: picture.subarray(0, picture.length / 2) }],
    ["too many bytes", { body: Buffer.concat([picture, Buffer.alloc(MAX_REPLY_BYTES)]) }],
    ["a refusal of the key", { status: 401, body: LAYER_KEY_FI }],
    ["a redirect", { status: 302, headers: { location: "/elsewhere.fi/tile.png" } }],
  ])("neither passes on nor keeps %s", async (_what, reply) => {
    const path = newTile();
    server.agencies.intercept = () => reply;
    const refused = await get(path);
    expect(refused.status).toBe(502);
    expect(await refused.text()).not.toContain(LAYER_KEY_FI);
    expect(server.agencies.requests).toHaveLength(1);
    server.agencies.intercept = undefined;
    expect(await outcome(path)).toBe(200);
  });

  it("leaves a failing service alone, says so, and tries again within 30 s", async () => {
    const status = () =>
      hunter.call(getLayerStatus, {
        params: { layerId: "fi-topo" },
        query: { z: 15, x: 18_500, y: 9000 },
      });
    server.agencies.intercept = () => ({ status: 503, headers: { "retry-after": "3600" } });
    expect(await outcome(newTile())).toBe("502 layer_down");
    expect(await outcome(newTile())).toBe("503 layer_down");
    expect(await status()).toEqual({ up: false });
    expect(server.agencies.requests).toHaveLength(1);

    server.agencies.intercept = undefined;
    expect(await outcome(newTile("fi-borders"))).toBe(200);
    server.clock.advance(25_000);
    expect(await outcome(newTile())).toBe(200);
    expect(await status()).toEqual({ up: true });
  });

  it.each([
    ["an open map", "/tiles/fi-topo/15/18400/9000", 200],
    ["Norway's overview", "/tiles/no-topo/11/1085/595", 200],
    [
      "Norway's detail, which must not outlive its lifetime",
      "/tiles/no-topo/12/2170/1191",
      "502 layer_down",
    ],
  ])(
    "has the right answer for an expired tile of %s while the agency is down",
    async (_what, path, expected) => {
      server.agencies.intercept = livingFor(60);
      expect((await get(path)).headers.get("cache-control")).toMatch(/^private, max-age=[1-6]?\d$/);
      server.agencies.intercept = () => ({ status: 500 });
      server.clock.advance(61_000);
      expect(await outcome(path)).toBe(expected);
      expect(server.agencies.requests).toHaveLength(2);
    },
  );

  it("gives the expired tile rather than wait for an agency that hangs", async () => {
    const path = newTile();
    server.agencies.intercept = livingFor(1);
    await get(path);
    server.clock.advance(2000);
    const open = gate();
    expect(await outcome(path)).toBe(200);
    open();
  });

  it("caps the requests to an agency, and one user's share of the queue", async () => {
    const open = gate();
    const layers = ["fi-topo", "fi-borders", "fi-numbers"];
    const asked = Array.from({ length: MAX_WAITING_PER_USER + 1 }, (_, index) =>
      outcome(newTile(layers[index % 3])),
    );
    expect(await Promise.race(asked)).toBe("429 rate_limited");
    await expect.poll(() => server.agencies.requests.length).toBe(MAX_PARALLEL_PER_AGENCY);
    open();
    expect((await Promise.all(asked)).filter((it) => it === 200)).toHaveLength(
      MAX_WAITING_PER_USER,
    );
  });

  it("clears Finland's white margin where Sweden's map lies below, and only there", async () => {
    server.agencies.abroad = (_host, lon) => lon < 24.14 || lon > 26;
    const alphaAt = async (lat: number, lon: number) => {
      const reply = await get(`/tiles/fi-topo/${tileKey(tileAt({ lat, lon }, 12))}`);
      return (await pixelsOf(await reply.arrayBuffer())).at(...pixelInTile({ lat, lon }, 12))[3];
    };
    expect(await alphaAt(65.84, 24.13)).toBe(0);
    expect(await alphaAt(65.84, 24.15)).toBe(255);
    expect(await alphaAt(63, 27)).toBe(255);
  });

  it("draws Swedish borders where the parcels have them", async () => {
    const corner = { lat: 60.605, lon: 15.63 };
    const reply = await get(`/tiles/se-borders/${tileKey(tileAt(corner, 15))}`);
    const { at } = await pixelsOf(await reply.arrayBuffer());
    const [x, y] = pixelInTile(corner, 15);
    const [inX, inY] = [x + (x < 128 ? 12 : -12), y + (y < 128 ? 12 : -12)];
    expect(Math.min(at(x, inY)[3], at(inX, y)[3])).toBeGreaterThan(180);
    expect(at(inX, inY)[3]).toBe(0);
  });

  it("gives up on an agency that never answers", async () => {
    await server.restart({ LAYER_TIMEOUT_S: "0.2" });
    const open = gate();
    await expect.poll(() => outcome(newTile())).toBe("504 layer_down");
    open();
  });
});
