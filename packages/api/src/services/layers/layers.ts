import type { Page, PageQuery } from "@hgm/shared/schemas/common";
import { layerSchema, type NationalLayer } from "@hgm/shared/schemas/layers";
import { featureSettings, perServer, type Context } from "../../context";
import { AgencyFault } from "../../gateways/agencies/fault";
import { inWorker } from "../../lib/in-worker";
import { unpack } from "../../lib/long-json";
import { pageOfAll } from "../../lib/paging";
import { Refusal } from "../../lib/refusal";
import type readPage from "../../workers/parcels.worker";
import { createGateway } from "./gateway";
import type { readFileTile } from "./geopackage";
import { layerSettingsSchema } from "./settings";

export const layerSettings = featureSettings(layerSettingsSchema);

export const gatewayOf = perServer((ctx) =>
  createGateway(layerSettings(ctx), {
    now: () => ctx.clock.now(),
    onRest: (service, { message }) =>
      ctx.log.warn({ service, cause: message }, "A map service is failing; try check-layers"),
    async readParcels(reply) {
      const page = await inWorker<typeof readPage>(ctx, "parcels", reply);
      return page && { ...page, parcels: await unpack(page.parcels) };
    },
    readFileTile: (wanted) => inWorker<typeof readFileTile>(ctx, "geopackage", wanted),
  }),
);

export function describeLayers(ctx: Context, query: PageQuery): Page<NationalLayer> {
  // The schema lets only its own fields through, and so no address or key.
  const items = gatewayOf(ctx).layers.map((layer) => layerSchema.parse(layer));
  return pageOfAll(query, items);
}

export function notSetUp(id: string): Refusal {
  const message = `${id} is not set up on this server. Its operator can add the agency's key.`;
  return new Refusal(404, "layer_not_set_up", message);
}

/** Words an agency's failure for the caller. Any other error is passed on. */
export function refuseFault(id: string, error: unknown): never {
  if (!(error instanceof AgencyFault)) throw error;
  if (error.reason === "absent") throw new Refusal(404, "not_mapped", `${id} has nothing there.`);
  const status = error.reason === "held_back" ? 503 : error.reason === "timeout" ? 504 : 502;
  throw new Refusal(status, "layer_down", `${id} is not being delivered: ${error.message}.`);
}
