import { tileBox, tileKey, tileMercatorBox, widenBox, type Tile } from "@hgm/shared/geo/tiles";
import { countriesIn } from "@hgm/shared/rules/layers";
import { COUNTRIES } from "@hgm/shared/schemas/layers";
import { DAY_MS } from "@hgm/shared/time";
import { AgencyFault } from "../../gateways/agencies/fault";
import { fillUrl, lifetimeMs } from "../../gateways/agencies/request";
import { fetchParcels } from "../parcels/fetch";
import { drawBorders } from "./drawn-borders";
import type { Gateway } from "./gateway";
import { decodeTile, withoutWhite } from "./images";
import type { Layer, Service } from "./setup";

/** Where an agency names no lifetime. Borders are updated daily; maps a few times a year. */
const usualLifetime = (layer: Layer) => (layer.kind === "borders" ? DAY_MS : 5 * DAY_MS);
/** Parcels are fetched for tiles of this zoom, and the closer tiles are drawn from the same. */
const PARCEL_ZOOM = 14;

export interface SourceTile {
  bytes: Buffer;
  lifetimeMs: number;
}

/**
 * Finland and Denmark paint the land beyond their frontier opaque white, which would hide the
 * Swedish map below. Norway's tiles are clear abroad already.
 */
function liesOverNeighbour(gateway: Gateway, layer: Layer, tile: Tile): boolean {
  if (layer.kind !== "topo" || layer.country === "no") return false;
  const below = gateway.layers.filter(
    ({ kind, country, available }) =>
      kind === "topo" && available && COUNTRIES.indexOf(country) < COUNTRIES.indexOf(layer.country),
  );
  const countries = countriesIn(gateway.coverage, tileBox(tile));
  return below.some(({ country }) => countries.includes(country));
}

async function fromAgency(gateway: Gateway, layer: Layer, service: Service, tile: Tile) {
  const url = fillUrl(service.url, {
    ...tile,
    zz: String(tile.z).padStart(2, "0"),
    bbox: tileMercatorBox(tile).join(","),
    key: service.key,
  });
  const { bytes, headers, pixels } = await gateway.agencies.get(service, url, async (reply) => ({
    ...reply,
    pixels: await decodeTile(reply.bytes),
  }));
  const cleared = liesOverNeighbour(gateway, layer, tile) && (await withoutWhite(pixels));
  return {
    bytes: cleared || bytes,
    lifetimeMs: lifetimeMs(headers, gateway.now()) ?? usualLifetime(layer),
  };
}

async function fromParcels(gateway: Gateway, service: Service, tile: Tile): Promise<Buffer> {
  const up = Math.max(0, tile.z - PARCEL_ZOOM);
  const parent = { z: tile.z - up, x: tile.x >> up, y: tile.y >> up };
  const parcels = await gateway.recentParcels(`${service.id}/${tileKey(parent)}`, () =>
    fetchParcels(gateway, service, widenBox(tileBox(parent), 10)),
  );
  return drawBorders(
    tile,
    parcels.map(({ outline }) => outline),
  );
}

async function fromFile(gateway: Gateway, path: string, tile: Tile): Promise<Buffer> {
  const stored = await gateway.readFileTile({ path, tile }).catch(() => {
    throw new AgencyFault("unreachable", "its file on the server cannot be read");
  });
  if (!stored) throw new AgencyFault("absent", "its file on the server does not cover that place");
  const bytes = Buffer.from(stored);
  await decodeTile(bytes);
  return bytes;
}

/** A tile from where its layer comes, past the cache. Throws an `AgencyFault`. */
export async function fetchTile(gateway: Gateway, layer: Layer, tile: Tile): Promise<SourceTile> {
  const { source } = layer;
  if (source.from === "tiles") return fromAgency(gateway, layer, source.service, tile);
  const bytes =
    source.from === "file"
      ? await fromFile(gateway, source.path, tile)
      : await fromParcels(gateway, source.service, tile);
  return { bytes, lifetimeMs: usualLifetime(layer) };
}
