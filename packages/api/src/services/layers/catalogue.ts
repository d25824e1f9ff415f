import type { Bounds } from "@hgm/shared/geo/rings";
import type { LatLon } from "@hgm/shared/schemas/common";
import type { Country, NationalLayer, Terms } from "@hgm/shared/schemas/layers";

export interface Agency {
  name: string;
  site: string;
  bounds: Bounds;
  /** How `LAYER_KEY_<country>` is sent: as `{key}` in the address, or as HTTP Basic. */
  credential: "none" | "query" | "basic";
  keyHelp: string;
  /** A town where every layer has something to draw, for `check-layers`. */
  knownPlace: LatLon;
}

export const AGENCIES: Record<Country, Agency> = {
  dk: {
    name: "Klimadatastyrelsen",
    site: "https://datafordeler.dk/",
    bounds: [8.0, 54.46, 15.32, 57.83],
    credential: "query",
    keyHelp:
      "Create an IT-system and an API key in Datafordeler Administration. A key starts working after 15 minutes, expires after two years and may be tied to IP addresses.",
    knownPlace: { lat: 56.16135, lon: 10.20037 },
  },
  no: {
    name: "Kartverket",
    site: "https://www.kartverket.no/",
    bounds: [4.0, 57.7, 31.8, 71.4],
    credential: "none",
    keyHelp: "Kartverket needs no key, so look for a proxy or firewall in between.",
    knownPlace: { lat: 59.9297, lon: 10.7151 },
  },
  fi: {
    name: "Maanmittauslaitos",
    site: "https://www.maanmittauslaitos.fi/",
    bounds: [19.08, 59.44, 31.63, 70.1],
    credential: "query",
    keyHelp: "Create a free API key at https://omatili.maanmittauslaitos.fi.",
    knownPlace: { lat: 62.2426, lon: 25.7473 },
  },
  se: {
    name: "Lantmäteriet",
    site: "https://www.lantmateriet.se/",
    bounds: [10.6, 55.2, 24.3, 69.2],
    credential: "basic",
    keyHelp:
      "Give a Geotorget system account as user:password. Each product is ordered separately at https://geotorget.lantmateriet.se.",
    knownPlace: { lat: 60.6065, lon: 15.6355 },
  },
};

export interface LayerEntry extends Pick<
  NationalLayer,
  "id" | "country" | "kind" | "attribution" | "minZoom" | "maxZoom" | "tileBytes" | "terms"
> {
  /** Without one, the layer is drawn here from the country's parcels. */
  url?: string;
  /** 256 unless given. */
  tileSize?: number;
  /** The longer credit that a print must carry. `{date}` is the month of printing. */
  printCredit?: string;
}

const OPEN: Terms = { cache: 22, download: 22, print: 22 };
/** Until `LAYER_TERMS_<ID>` says what the operator's contract or approval allows. */
const BY_CONTRACT: Terms = { cache: null, download: null, print: null };

const wms = (layers: string, pixels = 256) =>
  `SERVICE=WMS&VERSION=1.3.0&REQUEST=GetMap&LAYERS=${layers}&STYLES=&CRS=EPSG:3857&BBOX={bbox}&WIDTH=${pixels}&HEIGHT=${pixels}&FORMAT=image/png`;
const finnishTiles = (layer: string, ending: string) =>
  `https://avoin-karttakuva.maanmittauslaitos.fi/avoin/wmts/1.0.0/${layer}/default/WGS84_Pseudo-Mercator/{z}/{y}/{x}.${ending}?api-key={key}`;

/** Kartverket's own data. The `fkb_*` layers belong to Geovekst and may not be copied. */
const KARTVERKET_OWN = [
  "kd_hoydelag",
  "kd_arealdekkeflate",
  "kd_hoydekurver",
  "kd_vannflate",
  "kd_elver",
  "kd_vannkontur",
  "kd_administrative_grenser",
  "kd_veger",
  "kd_jernbane",
  "kd_bygninger",
  "kd_stedsnavn",
].join(",");

const FINNISH_BORDERS = {
  country: "fi",
  kind: "borders",
  maxZoom: 18,
  attribution: "Kiinteistötiedot © Maanmittauslaitos ja kunnat",
  terms: OPEN,
} as const;

/** Within a country, in drawing order from the bottom. */
export const LAYERS: readonly LayerEntry[] = [
  {
    id: "dk-overview",
    country: "dk",
    kind: "topo",
    url: `https://wms.datafordeler.dk/DKskaermkort/topo_skaermkort/1.0.0/wms?apikey={key}&${wms("dtk_skaermkort")}`,
    minZoom: 0,
    maxZoom: 11,
    tileBytes: 50_000,
    attribution: "© Klimadatastyrelsen (CC BY 4.0)",
    terms: OPEN,
  },
  {
    id: "dk-topo",
    country: "dk",
    kind: "topo",
    url: `https://wms.datafordeler.dk/DKtopokort/dtk_25/1.0.0/WMS?apikey={key}&${wms("dtk25")}`,
    minZoom: 12,
    maxZoom: 18,
    tileBytes: 100_000,
    attribution: "© Klimadatastyrelsen (CC BY 4.0)",
    terms: OPEN,
  },
  {
    id: "dk-aerial",
    country: "dk",
    kind: "aerial",
    url: "https://wmts.datafordeler.dk/GeoDanmarkOrto/orto_foraar_webm/1.0.0/WMTS?apikey={key}&SERVICE=WMTS&REQUEST=GetTile&VERSION=1.0.0&LAYER=orto_foraar_webm&STYLE=default&FORMAT=image/jpeg&TILEMATRIXSET=DFD_GoogleMapsCompatible&TILEMATRIX={z}&TILEROW={y}&TILECOL={x}",
    minZoom: 6,
    maxZoom: 18,
    tileBytes: 20_000,
    attribution: "© GeoDanmark / Klimadatastyrelsen (CC BY 4.0)",
    terms: OPEN,
  },
  {
    id: "dk-borders",
    country: "dk",
    kind: "borders",
    url: `https://wms.datafordeler.dk/MATRIKLEN2/MatGaeldendeOgForeloebigWMS/1.0.0/WMS?apikey={key}&${wms("MatrikelSkel_Gaeldende")}&TRANSPARENT=TRUE`,
    minZoom: 14,
    maxZoom: 19,
    tileBytes: 5_000,
    attribution: "© Geodatastyrelsen (CC BY 4.0)",
    terms: OPEN,
  },
  {
    id: "no-basic",
    country: "no",
    kind: "substitute",
    url: `https://wms.geonorge.no/skwms1/wms.topo?${wms(KARTVERKET_OWN)}&TRANSPARENT=TRUE`,
    // These layers stop drawing at 1:12,000, which lies between zooms 15 and 16.
    minZoom: 12,
    maxZoom: 15,
    tileBytes: 40_000,
    attribution: "© Kartverket",
    terms: { ...OPEN, print: null },
  },
  {
    id: "no-print",
    country: "no",
    kind: "substitute",
    url: `https://wms.geonorge.no/skwms1/wms.topo?${wms(KARTVERKET_OWN, 1024)}&TRANSPARENT=TRUE&MAP_RESOLUTION=300`,
    // Large tiles cut fewer names. At 300 dpi, zoom 15 is 1:14,000.
    tileSize: 1024,
    minZoom: 6,
    maxZoom: 15,
    tileBytes: 400_000,
    attribution: "© Kartverket",
    terms: { ...OPEN, download: null },
  },
  {
    id: "no-topo",
    country: "no",
    kind: "topo",
    url: "https://cache.kartverket.no/v1/wmts/1.0.0/topo/default/webmercator/{zz}/{y}/{x}.png",
    minZoom: 0,
    maxZoom: 18,
    tileBytes: 45_000,
    attribution: "© Kartverket",
    // From zoom 12 the tiles hold Geovekst's data, which may be shown but not copied.
    terms: { cache: 11, download: 11, print: 11 },
  },
  {
    id: "no-borders",
    country: "no",
    kind: "borders",
    url: `https://wms.geonorge.no/skwms1/wms.matrikkel?${wms("eiendomsgrense,eiendoms_id")}&TRANSPARENT=TRUE`,
    minZoom: 14,
    maxZoom: 20,
    tileBytes: 5_000,
    attribution: "© Kartverket",
    terms: OPEN,
  },
  {
    id: "fi-topo",
    country: "fi",
    kind: "topo",
    url: finnishTiles("maastokartta", "png"),
    minZoom: 0,
    maxZoom: 16,
    tileBytes: 45_000,
    attribution: "© Maanmittauslaitos",
    printCredit:
      "Contains data from the National Land Survey of Finland Topographic Database {date} (© Maanmittauslaitos, CC BY 4.0)",
    terms: OPEN,
  },
  {
    id: "fi-aerial",
    country: "fi",
    kind: "aerial",
    url: finnishTiles("ortokuva", "jpg"),
    minZoom: 6,
    maxZoom: 16,
    tileBytes: 20_000,
    attribution: "© Maanmittauslaitos",
    terms: OPEN,
  },
  {
    ...FINNISH_BORDERS,
    id: "fi-borders",
    url: finnishTiles("kiinteistojaotus", "png"),
    minZoom: 14,
    tileBytes: 4_000,
  },
  {
    ...FINNISH_BORDERS,
    id: "fi-numbers",
    url: finnishTiles("kiinteistotunnukset", "png"),
    minZoom: 15,
    tileBytes: 3_000,
  },
  {
    id: "se-topo",
    country: "se",
    kind: "topo",
    url: "https://maps.lantmateriet.se/topowebb/v1.1/wmts/1.0.0/topowebb/default/3857/{z}/{y}/{x}.png",
    minZoom: 0,
    maxZoom: 17,
    tileBytes: 30_000,
    attribution: "Topografisk webbkarta © Lantmäteriet",
    terms: BY_CONTRACT,
  },
  {
    id: "se-borders",
    country: "se",
    kind: "borders",
    minZoom: 14,
    maxZoom: 19,
    tileBytes: 4_000,
    attribution: "Drawn from Fastighetsindelning Direkt © Lantmäteriet, CC BY 4.0",
    terms: BY_CONTRACT,
  },
];

/** What differs when `se-topo` is read from the free GeoPackage and not the paid service. */
export const SWEDISH_FILE: Partial<LayerEntry> = {
  attribution: "Topografisk webbkarta Nedladdning, raster © Lantmäteriet, CC BY 4.0",
  terms: OPEN,
};

/** Where each country's parcels are looked up. Their ids are `<country>-parcels`. */
export const PARCEL_URLS: Record<Country, string> = {
  dk: "https://wfs.datafordeler.dk/MATRIKLEN2/MatGaeldendeOgForeloebigWFS/1.0.0/WFS?apikey={key}&service=WFS&version=2.0.0&request=GetFeature&typeNames=mat:Jordstykke_Gaeldende&outputFormat=gml32&srsName=EPSG:4326&bbox={west},{south},{east},{north},EPSG:4326&count=5000&startIndex=0",
  no: "https://api.kartverket.no/eiendom/v1/punkt/omrader?nord={lat}&ost={lon}&koordsys=4258&utkoordsys=4258&radius={radius}&maksTreff=20",
  fi: "https://avoin-paikkatieto.maanmittauslaitos.fi/kiinteisto-avoin/simple-features/v3/collections/PalstanSijaintitiedot/items?bbox={west},{south},{east},{north}&limit=100&api-key={key}",
  se: "https://api.lantmateriet.se/ogc-features/v1/fastighetsindelning/collections/registerenhetsomradesytor/items?bbox={west},{south},{east},{north}&limit=1000",
};

/** `settingName("URL", "no-topo")` is `LAYER_URL_NO_TOPO`. */
export function settingName(what: "URL" | "KEY" | "TERMS" | "ZOOMS", id: string): string {
  return `LAYER_${what}_${id.toUpperCase().replaceAll("-", "_")}`;
}
