import type { Tile } from "@hgm/shared/geo/tiles";
import type { PrintOptions } from "@hgm/shared/schemas/layers";
import pLimit from "p-limit";
import { nowDate, perServer, type Context } from "../../context";
import { AgencyFault } from "../../gateways/agencies/fault";
import { inWorker } from "../../lib/in-worker";
import { pack } from "../../lib/long-json";
import { Refusal } from "../../lib/refusal";
import type printGround from "../../workers/print.worker";
import { gatewayOf } from "../layers/layers";
import type { Layer } from "../layers/setup";
import { obtainTile } from "../layers/tiles";
import { chooseBackground } from "./background";
import { layOutSheet, type PrintedGround } from "./sheet";

/** A print holds its tiles and its canvas in memory, so only a few are made at once. */
const PRINTS_AT_A_TIME = 2;
const MAX_WAITING_PRINTS = 60;
/** Few enough that hunters who are looking at the same map get their turn in between. */
const TILES_AT_A_TIME = 5;
/** Within the minute after which proxies give up. What is fetched by then stays cached. */
const FETCH_DEADLINE_MS = 45_000;

const queuesOf = perServer(() => ({ prints: pLimit(PRINTS_AT_A_TIME), drawing: pLimit(1) }));

export interface Print {
  pdf: Uint8Array<ArrayBuffer>;
  missingTiles: number;
}

async function fetchLayers(
  ctx: Context,
  userId: string,
  layers: { layer: Layer; tiles: Tile[] }[],
) {
  const deadline = AbortSignal.timeout(FETCH_DEADLINE_MS);
  async function bytesOf(layer: Layer, tile: Tile) {
    try {
      if (deadline.aborted) return undefined;
      // A copy of its own, which can be handed over to the worker.
      return new Uint8Array((await obtainTile(ctx, userId, layer, tile)).bytes);
    } catch (error) {
      if (!(error instanceof AgencyFault)) throw error;
    }
  }
  return Promise.all(
    layers.map(async ({ layer, tiles }) => {
      const limit = pLimit(TILES_AT_A_TIME);
      const found = await Promise.all(tiles.map((tile) => limit(bytesOf, layer, tile)));
      return {
        layer,
        fetched: tiles.flatMap((tile, at) => (found[at] ? [{ tile, bytes: found[at] }] : [])),
        missing: tiles.filter((_tile, at) => !found[at]),
      };
    }),
  );
}

async function makePrint(
  ctx: Context,
  userId: string,
  ground: PrintedGround,
  options: PrintOptions,
): Promise<Print> {
  const gateway = gatewayOf(ctx);
  const sheet = await layOutSheet(ground, options.paper);
  const background = chooseBackground(sheet, gateway.layers, gateway.coverage, options.borders);
  const layers = await fetchLayers(ctx, userId, background.layers);

  const date = nowDate(ctx).toISOString().slice(0, 10);
  const month = `${date.slice(5, 7)}/${date.slice(0, 4)}`;
  const credits = layers
    .filter(({ fetched }) => fetched.length > 0)
    .map(({ layer }) => layer.printCredit.replace("{date}", month));
  const missing = layers.flatMap((layer) => layer.missing);
  const [boundary, areas, pins] = [
    await pack([ground.boundary]),
    await pack(ground.areas),
    await pack(ground.pins),
  ];
  const tiles = layers.map(({ fetched }) => fetched);
  const job = {
    ground: { name: ground.name, hectares: ground.hectares, boundary, areas, pins },
    sheet,
    date,
    missing,
    language: options.language,
    layers: tiles,
    unmapped: background.unmapped,
    bordersLeftOut: background.bordersLeftOut,
    credits: [...new Set(credits)],
  };
  const bulk = [...areas.runs, ...pins.runs, ...tiles.flat().map(({ bytes }) => bytes)];
  const pdf = await queuesOf(ctx).drawing(() =>
    inWorker<typeof printGround>(ctx, "print", job, bulk),
  );
  return { pdf, missingTiles: missing.length };
}

/** A ground as a PDF, over the national map where its terms allow and otherwise on a grid. */
export async function print(
  ctx: Context,
  userId: string,
  ground: PrintedGround,
  options: PrintOptions,
): Promise<Print> {
  const { prints } = queuesOf(ctx);
  if (prints.pendingCount >= MAX_WAITING_PRINTS) {
    throw new Refusal(503, "print_busy", "Many maps are being printed. Try again in a minute.");
  }
  return prints(() => makePrint(ctx, userId, ground, options));
}
