import { boxAround, tileAt } from "@hgm/shared/geo/tiles";
import { AgencyFault } from "../../gateways/agencies/fault";
import { fetchParcels } from "../parcels/fetch";
import { readParcels } from "../parcels/readers";
import { AGENCIES, settingName } from "./catalogue";
import { createGateway, type Gateway } from "./gateway";
import { anyFileTile, readFileTile } from "./geopackage";
import { decodeTile, isBlank } from "./images";
import type { LayerSettings } from "./settings";
import type { Layer, Service } from "./setup";
import { fetchTile } from "./tile-sources";

export interface Finding {
  id: string;
  state: "ok" | "off" | "FAILED";
  detail: string;
}

type Verdict = Omit<Finding, "id">;

/** Further out, a tile around one town is too little of the country to judge by. */
const FIRST_USEFUL_ZOOM = 8;

const failed = (detail: string): Verdict => ({ state: "FAILED", detail });

function remedy({ reason }: AgencyFault, { id, country, url }: Service): string {
  const address = settingName("URL", id);
  if (reason === "refused") {
    const { credential, keyHelp } = AGENCIES[country];
    const check = credential === "none" ? "" : `Check ${settingName("KEY", country)}. `;
    return `${check}${keyHelp} To do without it, add ${id} to LAYERS_OFF.`;
  }
  if (reason === "unreachable" || reason === "timeout") {
    return `Check that this machine can reach ${new URL(url).host}, or set ${address}.`;
  }
  return `If this lasts, the service has moved or renamed its layer: set ${address}.`;
}

async function tried(service: Service, attempt: () => Promise<Verdict>): Promise<Verdict> {
  try {
    return await attempt();
  } catch (error) {
    if (!(error instanceof AgencyFault)) throw error;
    return failed(`${error.message}. ${remedy(error, service)}`);
  }
}

/** Asks at both ends of the layer's zooms: beyond its true range, an agency sends blank tiles. */
async function checkTiles(gateway: Gateway, layer: Layer): Promise<Verdict> {
  const { id, country, minZoom, maxZoom, kind } = layer;
  const first = Math.min(maxZoom, Math.max(minZoom, FIRST_USEFUL_ZOOM));
  const fetchAt = async (z: number) =>
    (await fetchTile(gateway, layer, tileAt(AGENCIES[country].knownPlace, z))).bytes;
  const blankAt = async (z: number) => isBlank(await decodeTile(await fetchAt(z)));
  const narrow = `Narrow ${settingName("ZOOMS", id)}, now ${minZoom}-${maxZoom}`;

  if (await blankAt(first)) {
    return failed(
      `its tile at zoom ${first} is blank. ${narrow}, or check the layer's name in ${settingName("URL", id)}.`,
    );
  }
  try {
    // Only a WMS map says so by blank tiles; another tile this close may lie within one field.
    if ((await blankAt(maxZoom)) && kind === "substitute") {
      return failed(`its tile at zoom ${maxZoom} is blank. ${narrow}.`);
    }
  } catch (error) {
    if (!(error instanceof AgencyFault)) throw error;
    return failed(`it works at zoom ${first}, but at ${maxZoom} ${error.message}. ${narrow}.`);
  }
  return { state: "ok", detail: `tiles at zooms ${first} and ${maxZoom}` };
}

async function checkFile(path: string): Promise<Verdict> {
  try {
    const tile = anyFileTile(path);
    await decodeTile(readFileTile({ path, tile }) ?? new Uint8Array());
    return { state: "ok", detail: `read from ${path}, down to zoom ${tile.z}` };
  } catch (error) {
    return failed(
      `${(error as Error).message}. LAYER_FILE_SE_TOPO must name topowebb-3857.gpkg or an extract of it.`,
    );
  }
}

async function checkParcels(gateway: Gateway, service: Service): Promise<Verdict> {
  const box = boxAround(AGENCIES[service.country].knownPlace, 50);
  const [first] = await fetchParcels(gateway, service, box);
  return first
    ? { state: "ok", detail: `found ${first.designation}` }
    : failed(
        `it found no parcel in a town. Check the order of the axes in ${settingName("URL", service.id)}.`,
      );
}

function whyOff(settings: LayerSettings, { id, country }: Layer | Service): Verdict {
  if (country === "no" || settings.keys[country] || settings.off.includes(id)) {
    return { state: "off", detail: "switched off by LAYERS_OFF" };
  }
  const file = id === "se-topo" ? ", or LAYER_FILE_SE_TOPO for the free file" : "";
  const detail = `set ${settingName("KEY", country)}${file}. ${AGENCIES[country].keyHelp}`;
  return { state: "off", detail };
}

/** Tries every service that is set up, past the cache, and says what to do about each failure. */
export async function checkLayers(settings: LayerSettings): Promise<Finding[]> {
  const gateway = createGateway(settings, {
    now: Date.now,
    onRest: () => {},
    readParcels: async (reply) => readParcels(reply),
    readFileTile: async (wanted) => readFileTile(wanted),
  });
  function check(item: Layer | Service): Promise<Verdict> | Verdict {
    if (!item.available) return whyOff(settings, item);
    if (!("source" in item)) return tried(item, () => checkParcels(gateway, item));
    if (item.source.from === "file") return checkFile(item.source.path);
    return tried(item.source.service, () => checkTiles(gateway, item));
  }
  const items = [...gateway.layers, ...gateway.parcels].sort((a, b) => a.id.localeCompare(b.id));
  return Promise.all(items.map(async (item) => ({ id: item.id, ...(await check(item)) })));
}
