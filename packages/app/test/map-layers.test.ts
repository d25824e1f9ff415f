import { CallFailure } from "@hgm/shared/api/client";
import { blockOver, boxAround } from "@hgm/shared/geo/tiles";
import { planDownload } from "@hgm/shared/rules/map-download";
import type { NationalLayer } from "@hgm/shared/schemas/layers";
import { waitFor } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { NativeModules } from "react-native";
import { api } from "../src/services/api";
import * as downloads from "../src/services/layers/downloads";
import { signTileRequests } from "../src/services/layers/live-tiles";
import { rastersOf } from "../src/services/layers/rasters";
import { tileStore } from "../src/services/layers/tile-store";
import { useMapDownloads } from "../src/stores/map-downloads";

const GROUND = boxAround({ lat: 61, lon: 10 }, 300);
const cells = blockOver([4, 57, 32, 72], 5);
const nowhere = { top: 0, rows: [] };
const everywhere = { top: cells.top, rows: Array(8).fill([[cells.left, cells.right]]) };
const layer = (
  id: string,
  kind: NationalLayer["kind"],
  minZoom: number,
  maxZoom: number,
  upTo: number,
): NationalLayer => ({
  id,
  kind,
  minZoom,
  maxZoom,
  country: "no",
  available: true,
  attribution: "©",
  attributionUrl: "",
  tileSize: 256,
  tileBytes: 1000,
  bounds: [4, 57, 32, 72],
  terms: { cache: upTo, download: upTo, print: upTo },
});
const catalogue = {
  coverage: { zoom: 5, countries: { se: nowhere, dk: nowhere, fi: nowhere, no: everywhere } },
  layers: [
    layer("no-basic", "substitute", 12, 15, 22),
    layer("no-topo", "topo", 0, 18, 11),
    layer("no-borders", "borders", 14, 20, 22),
  ],
};
const plan = planDownload(catalogue.layers, catalogue.coverage, GROUND, false);
const PNG = new Uint8Array([0x89, 0x50, 0x4e, 0x47]);

const start = () =>
  downloads.startDownload({ groundId: "g1", name: "Myra", plan, withAerial: false });
const download = () => useMapDownloads.getState().g1!;
const rasters = (isReached: boolean) =>
  rastersOf({
    catalogue,
    server: "https://hunt.example",
    countries: ["no"],
    kinds: ["topo", "borders"],
    downloads: [download()],
    reaches: () => isReached,
    attempt: 0,
  });

/** Answers tile calls in the server's place, and lists those that it has answered with a tile. */
function serve(answer: (layerId: string, count: number) => Uint8Array | Error = () => PNG) {
  const served: string[] = [];
  jest.spyOn(api, "call").mockImplementation(async (_endpoint, ...[args]) => {
    const params = (args as unknown as { params: Record<string, string> }).params;
    const reply = answer(params.layerId!, served.length);
    if (reply instanceof Error) throw reply;
    served.push(Object.values(params).join("/"));
    return reply.slice().buffer;
  });
  return served;
}

beforeEach(() => void jest.useFakeTimers());
afterEach(async () => {
  await downloads.deleteAllDownloads();
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test("our token goes with our own tiles, and to no other address", () => {
  const added = (NativeModules.RNMBXModule.addCustomHeaderWithOptions = jest.fn());
  signTileRequests({ server: "https://hunt.example:8443", accessToken: "secret" });
  const [name, value, { urlRegexp }] = added.mock.calls[0];
  expect([name, value]).toEqual(["Authorization", "Bearer secret"]);

  const own = "https://hunt.example:8443/tiles/no-topo/1/2/3";
  // Android asks for a match of the whole address.
  expect(new RegExp(urlRegexp).exec(own)?.[0]).toBe(own);
  for (const other of [
    `https://api.mapbox.com/v4/tiles/?from=${own}`,
    "https://hunt-example:8443/tiles/a",
    "https://hunt.example:8443/media/a",
  ]) {
    expect(other).not.toMatch(new RegExp(urlRegexp));
  }
});

test("a download lies where the map's file sources look for it, until it is deleted", async () => {
  serve();
  await start();
  expect(download()).toMatchObject({ state: "done", done: plan.tiles, bytes: plan.tiles * 4 });

  const { z, left, top } = plan.parts.at(-1)!.blocks[0]!;
  const template = rasters(false).at(-1)!.tiles;
  const file = new File(
    template.replace("{z}", `${z}`).replace("{x}", `${left}`).replace("{y}", `${top}`),
  );
  expect([file.uri.slice(0, 7), file.exists]).toEqual(["file://", true]);
  await downloads.deleteDownload("g1");
  expect([file.exists, download()]).toEqual([false, undefined]);
});

test("the plainer map covers the detailed one only while that cannot be fetched", async () => {
  serve();
  await start();
  const order = (isReached: boolean) =>
    rasters(isReached).map(({ id }) => id.replace(/-whole.*/, " stored").replace(/-0$/, ""));
  expect(order(true)).toEqual(["no-topo stored", "no-topo", "no-borders", "no-borders stored"]);
  expect(order(false)).toEqual([
    "no-topo stored",
    "no-topo",
    "no-basic stored",
    "no-borders",
    "no-borders stored",
  ]);
});

test.each([
  ["a dead link", new CallFailure(0, { error: "network", message: "" })],
  ["a hotspot's page", new TextEncoder().encode("<html>")],
])("after %s a download goes on by itself, and keeps only whole tiles", async (_what, failure) => {
  serve((_layer, count) => (count < 10 ? PNG : failure));
  const ended = start();
  await waitFor(() => expect(download()).toMatchObject({ state: "waiting", done: 10 }));

  const rest = serve();
  await jest.advanceTimersByTimeAsync(downloads.RETRY_MS);
  await ended;
  expect([download().state, rest.length]).toEqual(["done", plan.tiles - 10]);
});

test("one agency service that is down does not hold back the other layers", async () => {
  const served = serve((id) =>
    id === "no-basic" ? new CallFailure(502, { error: "layer_down", message: "" }) : PNG,
  );
  void start();
  await waitFor(() => expect(download().state).toBe("waiting"));
  expect(served.at(-1)).toMatch(/^no-borders\/16/);
  await downloads.pauseDownload("g1");
  expect(download().state).toBe("paused");
});

test("tiles that the agency lacks are counted, and a full device is told apart", async () => {
  serve((id) =>
    id === "no-topo" ? new CallFailure(404, { error: "not_mapped", message: "" }) : PNG,
  );
  await start();
  expect(download().state).toBe("done");
  expect(download().absent).toBeGreaterThanOrEqual(4);

  serve();
  jest.spyOn(tileStore, "write").mockRejectedValue(new Error("No space left on device"));
  await start();
  expect(download().state).toBe("full");
});
