import { distanceM } from "@hgm/shared/geo/measure";
import type { Bounds } from "@hgm/shared/geo/rings";
import { AgencyFault } from "../../gateways/agencies/fault";
import { fillUrl } from "../../gateways/agencies/request";
import type { Gateway } from "../layers/gateway";
import type { Service } from "../layers/setup";
import type { ParcelPage, RawParcel } from "./readers";

const MAX_PAGES = 10;

function firstPage(service: Service, [west, south, east, north]: Bounds): string {
  const middle = { lat: (south + north) / 2, lon: (west + east) / 2 };
  const degrees = Object.entries({ west, south, east, north, ...middle });
  return fillUrl(service.url, {
    ...Object.fromEntries(degrees.map(([name, value]) => [name, value.toFixed(7)])),
    radius: Math.max(1, Math.round(distanceM(middle, { ...middle, lat: north }))),
    key: service.key,
  });
}

/** Only the link's query is taken, so that no reply can send us, or the key, to another address. */
function followingPage(first: string, link: string): string {
  const url = new URL(first);
  for (const [name, value] of URL.parse(link, first)?.searchParams ?? []) {
    url.searchParams.set(name, value);
  }
  return url.href;
}

async function fetchPage(gateway: Gateway, service: Service, url: string): Promise<ParcelPage> {
  const attempt = () =>
    gateway.agencies.get(service, url, async ({ bytes }) => {
      const page = await gateway.readParcels({ country: service.country, bytes });
      if (page) return page;
      throw new AgencyFault("bad_reply", "its reply is not a list of parcels in degrees");
    });
  // Denmark's service gives an occasional 5xx that succeeds at once when asked again.
  return attempt().catch((error: unknown) => {
    if (error instanceof AgencyFault && error.reason === "error") return attempt();
    throw error;
  });
}

/** All the parcels that an agency has in a small box. Part of them would be a false map. */
export async function fetchParcels(
  gateway: Gateway,
  service: Service,
  box: Bounds,
): Promise<RawParcel[]> {
  const first = firstPage(service, box);
  const pages = [await fetchPage(gateway, service, first)];
  for (let link = pages[0]!.next; link; link = pages.at(-1)!.next) {
    if (pages.length === MAX_PAGES) {
      throw new AgencyFault("bad_reply", `its reply goes on beyond ${MAX_PAGES} pages`);
    }
    pages.push(await fetchPage(gateway, service, followingPage(first, link)));
  }
  return pages.flatMap(({ parcels }) => parcels);
}
