import { COUNTRIES, type Country, type NationalLayer } from "@hgm/shared/schemas/layers";
import { AGENCIES, LAYERS, PARCEL_URLS, settingName, SWEDISH_FILE } from "./catalogue";
import type { LayerEntry } from "./catalogue";
import { parcelsId, type LayerSettings } from "./settings";

/** One address at an agency. It holds the key, so it never leaves the server. */
export interface Service {
  id: string;
  country: Country;
  url: string;
  key: string;
  /** `user:password`, for HTTP Basic. */
  basic?: string;
  available: boolean;
}

export interface Layer extends NationalLayer {
  printCredit: string;
  source:
    | { from: "tiles"; service: Service }
    | { from: "parcels"; service: Service }
    | { from: "file"; path: string };
}

export interface LayerSetup {
  layers: Layer[];
  parcels: Service[];
}

function serviceOf(settings: LayerSettings, id: string, country: Country, url: string): Service {
  const { credential } = AGENCIES[country];
  const key = settings.keys[country] ?? "";
  return {
    id,
    country,
    url: settings.urls[settingName("URL", id)] ?? url,
    key,
    basic: credential === "basic" ? key : undefined,
    available: (credential === "none" || key !== "") && !settings.off.includes(id),
  };
}

function sourceOf(settings: LayerSettings, { id, country, url }: LayerEntry): Layer["source"] {
  if (id === "se-topo" && settings.swedishFile) return { from: "file", path: settings.swedishFile };
  const tiles = url ?? settings.urls[settingName("URL", id)];
  if (tiles) return { from: "tiles", service: serviceOf(settings, id, country, tiles) };
  const service = serviceOf(settings, parcelsId(country), country, PARCEL_URLS[country]);
  return { from: "parcels", service };
}

function layerOf(settings: LayerSettings, listed: LayerEntry): Layer {
  const source = sourceOf(settings, listed);
  const { url: _url, ...entry } = source.from === "file" ? { ...listed, ...SWEDISH_FILE } : listed;
  const zooms = settings.zooms[settingName("ZOOMS", entry.id)];
  const [minZoom, maxZoom] = zooms ?? [entry.minZoom, entry.maxZoom];
  const uses = settings.terms[settingName("TERMS", entry.id)];
  // Permission adds to what the catalogue allows at small scales; it does not take that away.
  const allowed = (use: keyof Layer["terms"]) =>
    uses?.includes("none") ? null : uses?.includes(use) ? maxZoom : entry.terms[use];
  return {
    ...entry,
    source,
    minZoom,
    maxZoom,
    terms: { cache: allowed("cache"), download: allowed("download"), print: allowed("print") },
    tileSize: entry.tileSize ?? 256,
    printCredit: entry.printCredit ?? entry.attribution,
    attributionUrl: AGENCIES[entry.country].site,
    bounds: AGENCIES[entry.country].bounds,
    available:
      (source.from === "file" || source.service.available) && !settings.off.includes(entry.id),
  };
}

/** The catalogue as this server's operator has set it up. */
export function setUpLayers(settings: LayerSettings): LayerSetup {
  return {
    layers: LAYERS.map((entry) => layerOf(settings, entry)),
    parcels: COUNTRIES.map((country) =>
      serviceOf(settings, parcelsId(country), country, PARCEL_URLS[country]),
    ),
  };
}
