import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { LAYERS, PARCEL_URLS, settingName } from "../../../src/services/layers/catalogue";
import { answer, KEYS, type Reply } from "./services";
import { paint, type Scenery } from "./world";

/** Sends every map and parcel service to `origin`, in place of its agency. */
export function layerUrlSettings(origin: string): Record<string, string> {
  const services = [
    ...LAYERS,
    ...Object.entries(PARCEL_URLS).map(([country, url]) => ({ id: `${country}-parcels`, url })),
  ];
  return Object.fromEntries(
    services.flatMap(({ id, url }) =>
      url ? [[settingName("URL", id), url.replace("https:/", origin)]] : [],
    ),
  );
}

export const LAYER_KEYS = { LAYER_KEY_DK: KEYS.dk, LAYER_KEY_FI: KEYS.fi, LAYER_KEY_SE: KEYS.se };

export interface Agencies extends Scenery {
  /** Every `LAYER_URL_*`. Add `LAYER_KEYS` for the countries that need a key. */
  env: Record<string, string>;
  /** Each request so far, as the address that the agency would have seen. */
  requests: string[];
  /** May answer in the service's place, or hold it up. */
  intercept?: (address: string) => Promise<Reply | void> | Reply | void;
  close(): Promise<void>;
}

/** All four mapping agencies, on loopback. */
export async function startAgencies(): Promise<Agencies> {
  const server = createServer(async (request, response) => {
    const url = new URL(request.url!, `http://${request.headers.host}`);
    const address = `https:/${request.url}`;
    agencies.requests.push(address);
    const found =
      (await agencies.intercept?.(address)) ?? answer(url, request.headers.authorization);
    const reply: Reply =
      "box" in found
        ? {
            type: found.look === "photo" ? "image/jpeg" : "image/png",
            headers: found.headers,
            body: await paint(found, new URL(address).host, agencies),
          }
        : found;
    const headers = { "content-type": reply.type ?? "text/plain", ...reply.headers };
    response.writeHead(reply.status ?? 200, headers).end(reply.body);
  });
  await once(server.listen(0, "127.0.0.1").unref(), "listening");
  const agencies: Agencies = {
    env: layerUrlSettings(`http://127.0.0.1:${(server.address() as AddressInfo).port}`),
    requests: [],
    marks: [],
    async close() {
      server.closeAllConnections();
      await new Promise((closed) => server.close(closed));
    },
  };
  return agencies;
}
