// What each agency accepts, written from its documentation and not from our catalogue.
// The Finnish and Swedish parcel replies and all error bodies are invented.
import { gridParcels, R, type Picture } from "./world";

export const KEYS = { dk: "dk-secret-key", fi: "fi-secret-key", se: "se-user:se-secret-word" };

export interface Reply {
  status?: number;
  type?: string;
  headers?: Record<string, string>;
  body?: string | Buffer;
}
export type Answer = Reply | (Picture & Pick<Reply, "headers">);

/** Like real map servers, it reports errors under HTTP 200, and repeats the caller's address. */
const exception = (url: URL): Reply => ({
  type: "text/xml",
  body: `<ServiceExceptionReport><ServiceException>${url.search}</ServiceException></ServiceExceptionReport>`,
});
const json = (value: unknown): Reply => ({ type: "application/json", body: JSON.stringify(value) });
const has = (url: URL, wanted: Record<string, string>) =>
  Object.entries(wanted).every(([name, value]) => url.searchParams.get(name) === value);

function wmts([z, row, column]: unknown[], maxZoom: number, look: Picture["look"]): Answer {
  const [zoom, y, x] = [Number(z), Number(row), Number(column)];
  if (!(zoom <= maxZoom && x < 2 ** zoom && y < 2 ** zoom)) return { status: 400 };
  const side = (2 * R) / 2 ** zoom;
  const box = [-R + x * side, R - (y + 1) * side, -R + (x + 1) * side, R - y * side];
  return { box, pixels: 256, look };
}

function wms(url: URL, layers: RegExp, look: Picture["look"], finestScale = 0): Answer {
  const query = url.searchParams;
  const box = (query.get("BBOX") ?? "").split(",").map(Number);
  const pixels = Number(query.get("WIDTH"));
  const common = { SERVICE: "WMS", VERSION: "1.3.0", REQUEST: "GetMap", STYLES: "" };
  const valid =
    has(url, { ...common, CRS: "EPSG:3857", FORMAT: "image/png", HEIGHT: String(pixels) }) &&
    layers.test(query.get("LAYERS") ?? "") &&
    box.length === 4 &&
    box[2]! > box[0]! &&
    box[3]! > box[1]! &&
    (look !== "borders" || has(url, { TRANSPARENT: "TRUE" }));
  if (!valid) return exception(url);
  const dpi = Number(query.get("MAP_RESOLUTION") ?? 90.7);
  const scale = (((box[2]! - box[0]!) / pixels) * dpi) / 0.0254;
  const outOfScale = scale < finestScale || (look === "borders" && scale > 40_000);
  return { box, pixels, look: outOfScale ? "clear" : look };
}

const feature = (ring: number[][], properties: object, id?: string) => ({
  type: "Feature",
  id,
  geometry: { type: "Polygon", coordinates: [ring] },
  properties,
});

function danishParcels(url: URL): Reply {
  const box = (url.searchParams.get("bbox") ?? "").split(",");
  const wanted = { typeNames: "mat:Jordstykke_Gaeldende", outputFormat: "gml32", version: "2.0.0" };
  if (!has(url, { ...wanted, srsName: "EPSG:4326" }) || box[4] !== "EPSG:4326") {
    return exception(url);
  }
  const members = gridParcels(box.map(Number)).map(
    ({ column, row, ring }) =>
      `<wfs:member><mat:Jordstykke_Gaeldende gml:id="Jordstykke_Gaeldende.${column}${row}"><mat:matrikelnummer>${row}a</mat:matrikelnummer><mat:ejerlavskode>${column}</mat:ejerlavskode><mat:geometri><gml:Polygon srsDimension="2"><gml:exterior><gml:LinearRing><gml:posList>${ring.flat().join(" ")}</gml:posList></gml:LinearRing></gml:exterior></gml:Polygon></mat:geometri></mat:Jordstykke_Gaeldende></wfs:member>`,
  );
  const body = `<wfs:FeatureCollection>${members.join("")}</wfs:FeatureCollection>`;
  return { type: "application/gml+xml", body };
}

function norwegianParcels(url: URL): Reply {
  const [lat, lon, radius] = ["nord", "ost", "radius"].map((name) =>
    Number(url.searchParams.get(name)),
  ) as [number, number, number];
  const valid = lat > 57 && lon < 32 && Number.isInteger(radius) && radius > 0;
  if (!valid || !has(url, { koordsys: "4258", utkoordsys: "4258" })) return { status: 400 };
  const reach = radius / 111_000;
  const parcels = gridParcels([lon - 2 * reach, lat - reach, lon + 2 * reach, lat + reach]);
  const features = parcels.map(({ column, row, ring }) =>
    feature(ring, {
      objekttype: "Teig",
      kommunenummer: "0301",
      matrikkelnummertekst: `${column}/${row}`,
      lokalid: column * 100_000 + row,
    }),
  );
  return json({ type: "FeatureCollection", features });
}

/** OGC API Features. Pages are short, so that a client that does not follow `next` is caught. */
function ogcItems(url: URL, describe: (column: number, row: number) => object): Reply {
  const box = (url.searchParams.get("bbox") ?? "").split(",").map(Number);
  if (!(box.length === 4 && box[0]! < 32 && box[1]! > 55)) return { status: 400 };
  const offset = Number(url.searchParams.get("offset"));
  const parcels = gridParcels(box);
  const next = new URL(url);
  next.searchParams.set("offset", String(offset + 6));
  next.searchParams.delete("api-key");
  return json({
    type: "FeatureCollection",
    features: parcels
      .slice(offset, offset + 6)
      .map(({ column, row, ring }) => feature(ring, describe(column, row), `${column}.${row}`)),
    links: offset + 6 < parcels.length ? [{ rel: "next", href: next.href }] : [],
  });
}

function denmark(url: URL, address: string): Answer | undefined {
  if (!has(url, { apikey: KEYS.dk })) return { status: 401, body: "DAF-AUTH-0005" };
  switch (address) {
    case "wms.datafordeler.dk/DKtopokort/dtk_25/1.0.0/WMS":
      return wms(url, /^dtk25$/, "map");
    case "wms.datafordeler.dk/DKskaermkort/topo_skaermkort/1.0.0/wms":
      return wms(url, /^dtk_skaermkort$/, "map");
    case "wms.datafordeler.dk/MATRIKLEN2/MatGaeldendeOgForeloebigWMS/1.0.0/WMS":
      return wms(url, /^MatrikelSkel_Gaeldende$/, "borders");
    case "wfs.datafordeler.dk/MATRIKLEN2/MatGaeldendeOgForeloebigWFS/1.0.0/WFS":
      return danishParcels(url);
    case "wmts.datafordeler.dk/GeoDanmarkOrto/orto_foraar_webm/1.0.0/WMTS": {
      const wanted = { LAYER: "orto_foraar_webm", TILEMATRIXSET: "DFD_GoogleMapsCompatible" };
      if (!has(url, { ...wanted, FORMAT: "image/jpeg" })) return exception(url);
      const tile = ["TILEMATRIX", "TILEROW", "TILECOL"].map((name) => url.searchParams.get(name));
      return { ...wmts(tile, 18, "photo"), headers: { "cache-control": "max-age=172800" } };
    }
  }
}

function norway(url: URL, address: string): Answer | undefined {
  const tile =
    /^cache.kartverket.no\/v1\/wmts\/1.0.0\/topo\/default\/webmercator\/(\d\d)\/(\d+)\/(\d+).png$/.exec(
      address,
    );
  if (tile) {
    return { ...wmts(tile.slice(1), 18, "map"), headers: { "cache-control": "max-age=432000" } };
  }
  switch (address) {
    case "wms.geonorge.no/skwms1/wms.matrikkel":
      return wms(url, /^eiendomsgrense,eiendoms_id$/, "borders");
    case "wms.geonorge.no/skwms1/wms.topo":
      return wms(url, /^kd_\w+(,kd_\w+)*$/, "map", 12_000);
    case "api.kartverket.no/eiendom/v1/punkt/omrader":
      return norwegianParcels(url);
  }
}

function finland(url: URL, address: string): Answer | undefined {
  if (!has(url, { "api-key": KEYS.fi })) return { status: 401 };
  const [, layer, z, y, x, ending] =
    /^avoin-karttakuva.+\/avoin\/wmts\/1.0.0\/(\w+)\/default\/WGS84_Pseudo-Mercator\/([1-9]?\d)\/(\d+)\/(\d+)\.(\w+)$/.exec(
      address,
    ) ?? [];
  switch (`${layer}.${ending}`) {
    case "maastokartta.png":
      return wmts([z, y, x], 16, "map");
    case "ortokuva.jpg":
      return wmts([z, y, x], 16, "photo");
    case "kiinteistojaotus.png":
    case "kiinteistotunnukset.png":
      return wmts([z, y, x], 18, "borders");
  }
  if (/^avoin-paikkatieto.+\/v3\/collections\/PalstanSijaintitiedot\/items$/.test(address)) {
    return ogcItems(url, (column, row) => ({
      kiinteistotunnus: `179${String(row).padStart(7, "0")}${column}`,
      kiinteistotunnuksenEsitysmuoto: `179-${Math.floor(row / 10_000)}-${row % 10_000}-${column}`,
    }));
  }
}

function sweden(url: URL, address: string, authorization?: string): Answer | undefined {
  if (authorization !== `Basic ${btoa(KEYS.se)}`) return { status: 401 };
  const tile =
    /^maps.+\/topowebb\/v1.1\/wmts\/1.0.0\/topowebb\/default\/3857\/([1-9]?\d)\/(\d+)\/(\d+).png$/.exec(
      address,
    );
  if (tile) return wmts(tile.slice(1), 17, "map");
  if (/^api.+\/fastighetsindelning\/collections\/registerenhetsomradesytor\/items$/.test(address)) {
    return ogcItems(url, (column, row) => ({
      objektidentitet: `${column}-${row}`,
      kommunnamn: "FALUN",
      trakt: "ÄLGBERGET",
      etikett: `${column}:${row}`,
    }));
  }
}

/** `url` is on loopback, with the agency's host as the first part of its path. */
export function answer(url: URL, authorization?: string): Answer {
  const address = url.pathname.slice(1);
  const country = address.split("/")[0]!.slice(-2);
  // Only Sweden takes credentials in a header; anywhere else it would be one of ours, leaked.
  if (authorization && country !== "se") return { status: 400 };
  const agency = { dk: denmark, no: norway, fi: finland, se: sweden }[country];
  return agency?.(url, address, authorization) ?? { status: 404 };
}
