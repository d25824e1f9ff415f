import { readFileSync } from "node:fs";
import type { Coverage } from "@hgm/shared/schemas/layers";
import { LRUCache } from "lru-cache";
import { createAgencyClient, type AgencyClient } from "../../gateways/agencies/client";
import type { AgencyClientOptions } from "../../gateways/agencies/client";
import { singleFlight } from "../../gateways/agencies/single-flight";
import { roughLength } from "../../lib/long-json";
import { COVERAGE_FILE } from "../../paths";
import type { ParcelPage, ParcelReply, RawParcel } from "../parcels/readers";
import type { TileInFile } from "./geopackage";
import type { LayerSettings } from "./settings";
import { setUpLayers, type LayerSetup } from "./setup";

/** Long enough for a download to draw all its tiles from one request, and for a second tap. */
const PARCELS_KEPT_MS = 10 * 60_000;
/** Counted as JSON: about 300,000 corners. */
const PARCEL_CHARACTERS_KEPT = 11_000_000;

/** Work that would hold up live positions, which a server therefore does in workers. */
export interface HeavyWork {
  readParcels(reply: ParcelReply): Promise<ParcelPage | undefined>;
  readFileTile(wanted: TileInFile): Promise<Uint8Array | undefined>;
}

/** The way to the mapping agencies, as the operator has set it up. */
export interface Gateway extends LayerSetup, HeavyWork {
  agencies: AgencyClient;
  coverage: Coverage;
  now(): number;
  /** Shares one fetch between callers, and remembers it for a few minutes. */
  recentParcels(key: string, fetch: () => Promise<RawParcel[]>): Promise<RawParcel[]>;
}

export function createGateway(
  settings: LayerSettings,
  tools: HeavyWork & Pick<AgencyClientOptions, "now" | "onRest">,
): Gateway {
  const once = singleFlight<RawParcel[]>();
  const kept = new LRUCache<string, RawParcel[]>({
    ttl: PARCELS_KEPT_MS,
    maxSize: PARCEL_CHARACTERS_KEPT,
    // An empty answer takes room too.
    sizeCalculation: (parcels) => 2000 + roughLength(parcels, PARCEL_CHARACTERS_KEPT),
  });
  return {
    ...tools,
    ...setUpLayers(settings),
    coverage: JSON.parse(readFileSync(COVERAGE_FILE, "utf8")) as Coverage,
    agencies: createAgencyClient({ ...settings, ...tools }),
    recentParcels: (key, fetch) =>
      once(key, async () => {
        const parcels = kept.get(key) ?? (await fetch());
        kept.set(key, parcels, { noUpdateTTL: true });
        return parcels;
      }),
  };
}
