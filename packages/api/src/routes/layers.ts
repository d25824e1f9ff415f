import * as calls from "@hgm/shared/api/layers";
import { MISSING_TILES_HEADER, tileSchema } from "@hgm/shared/schemas/layers";
import { fileReply } from "../http/replies";
import { route } from "../http/route";
import { rateLimit } from "../lib/rate-limit";
import { parseInput } from "../lib/refusal";
import { readGround } from "../services/grounds/grounds";
import { imageTypeOf } from "../services/layers/images";
import { describeLayers, gatewayOf } from "../services/layers/layers";
import { serviceWorkerScript } from "../services/layers/service-worker";
import { layerIsUp, tileFor } from "../services/layers/tiles";
import { parcelsAt } from "../services/parcels/lookup";
import { print } from "../services/print/print";

/** The burst holds the largest download, and keeps it from using up the user's other calls. */
const tileRate = rateLimit({ burst: 15_000, perSecond: 300 });
const parcelRate = rateLimit({ burst: 100, perSecond: 3 });
const printRate = rateLimit({ burst: 50, perSecond: 0.1 });

export const layerRoutes = [
  route(calls.listLayers, ({ ctx, query }) => describeLayers(ctx, query)),
  route(calls.getCoverage, ({ ctx }) => gatewayOf(ctx).coverage),
  route(calls.getLayerStatus, async ({ ctx, userId, params, query }) => ({
    up: await layerIsUp(ctx, userId, params.layerId, query),
  })),
  route(
    calls.getTile,
    async ({ ctx, userId, params, query }) => {
      const wanted = { layerId: params.layerId, tile: parseInput(tileSchema, params), ...query };
      const { bytes, expiresAt } = await tileFor(ctx, userId, wanted);
      const seconds = Math.max(0, Math.floor((expiresAt - ctx.clock.now()) / 1000));
      const headers = {
        "Content-Type": imageTypeOf(bytes) ?? "image/png",
        "Cache-Control": `private, max-age=${seconds}`,
      };
      return new Response(bytes as Buffer<ArrayBuffer>, { headers });
    },
    { rate: tileRate },
  ),
  route(calls.findParcels, ({ ctx, query }) => parcelsAt(ctx, query), { rate: parcelRate }),
  route(
    calls.printGround,
    async ({ ctx, userId, params, query }) => {
      const ground = await readGround(ctx, userId, params.id);
      const { pdf, missingTiles } = await print(ctx, userId, ground, query);
      const reply = fileReply(pdf, "application/pdf", `${ground.name}.pdf`);
      reply.headers.set(MISSING_TILES_HEADER, String(missingTiles));
      return reply;
    },
    { rate: printRate },
  ),
  route(calls.getServiceWorker, async () => {
    const headers = { "Content-Type": "text/javascript", "Cache-Control": "no-cache" };
    return new Response(await serviceWorkerScript(), { headers });
  }),
];
