import { listLayers } from "@hgm/shared/api/layers";
import { beforeAll, describe, expect, it } from "vitest";
import { LAYER_KEYS } from "../support/agencies/server";
import { newPerson, type Person } from "../support/people";
import { serverForFile } from "../support/server";

const OWN =
  "kd_hoydelag,kd_arealdekkeflate,kd_hoydekurver,kd_vannflate,kd_elver,kd_vannkontur,kd_administrative_grenser,kd_veger,kd_jernbane,kd_bygninger,kd_stedsnavn";

/** The tiles of Aarhus, Oslo, Jyväskylä and Falun, worked out apart from the code under test. */
const REQUESTS = [
  [
    "dk-overview/9/270/159",
    "https://wms.datafordeler.dk/DKskaermkort/topo_skaermkort/1.0.0/wms?apikey=dk-secret-key&SERVICE=WMS&VERSION=1.3.0&REQUEST=GetMap&LAYERS=dtk_skaermkort&STYLES=&CRS=EPSG:3857&BBOX=1095801.2374962866,7514065.628545966,1174072.7544603087,7592337.145509986&WIDTH=256&HEIGHT=256&FORMAT=image/png",
  ],
  [
    "dk-topo/15/17313/10178",
    "https://wms.datafordeler.dk/DKtopokort/dtk_25/1.0.0/WMS?apikey=dk-secret-key&SERVICE=WMS&VERSION=1.3.0&REQUEST=GetMap&LAYERS=dtk25&STYLES=&CRS=EPSG:3857&BBOX=1136159.9884308614,7588668.168152299,1137382.9808834232,7589891.160604861&WIDTH=256&HEIGHT=256&FORMAT=image/png",
  ],
  [
    "dk-aerial/15/17313/10178",
    "https://wmts.datafordeler.dk/GeoDanmarkOrto/orto_foraar_webm/1.0.0/WMTS?apikey=dk-secret-key&SERVICE=WMTS&REQUEST=GetTile&VERSION=1.0.0&LAYER=orto_foraar_webm&STYLE=default&FORMAT=image/jpeg&TILEMATRIXSET=DFD_GoogleMapsCompatible&TILEMATRIX=15&TILEROW=10178&TILECOL=17313",
  ],
  [
    "dk-borders/15/17313/10178",
    "https://wms.datafordeler.dk/MATRIKLEN2/MatGaeldendeOgForeloebigWMS/1.0.0/WMS?apikey=dk-secret-key&SERVICE=WMS&VERSION=1.3.0&REQUEST=GetMap&LAYERS=MatrikelSkel_Gaeldende&STYLES=&CRS=EPSG:3857&BBOX=1136159.9884308614,7588668.168152299,1137382.9808834232,7589891.160604861&WIDTH=256&HEIGHT=256&FORMAT=image/png&TRANSPARENT=TRUE",
  ],
  [
    "no-basic/15/17362/9531",
    `https://wms.geonorge.no/skwms1/wms.topo?SERVICE=WMS&VERSION=1.3.0&REQUEST=GetMap&LAYERS=${OWN}&STYLES=&CRS=EPSG:3857&BBOX=1196086.618606437,8379944.284960443,1197309.6110590026,8381167.277413005&WIDTH=256&HEIGHT=256&FORMAT=image/png&TRANSPARENT=TRUE`,
  ],
  [
    "no-print/15/17362/9531",
    `https://wms.geonorge.no/skwms1/wms.topo?SERVICE=WMS&VERSION=1.3.0&REQUEST=GetMap&LAYERS=${OWN}&STYLES=&CRS=EPSG:3857&BBOX=1196086.618606437,8379944.284960443,1197309.6110590026,8381167.277413005&WIDTH=1024&HEIGHT=1024&FORMAT=image/png&TRANSPARENT=TRUE&MAP_RESOLUTION=300`,
  ],
  [
    "no-topo/15/17362/9531",
    "https://cache.kartverket.no/v1/wmts/1.0.0/topo/default/webmercator/15/9531/17362.png",
  ],
  [
    "no-topo/8/135/74",
    "https://cache.kartverket.no/v1/wmts/1.0.0/topo/default/webmercator/08/74/135.png",
  ],
  [
    "no-borders/15/17362/9531",
    "https://wms.geonorge.no/skwms1/wms.matrikkel?SERVICE=WMS&VERSION=1.3.0&REQUEST=GetMap&LAYERS=eiendomsgrense,eiendoms_id&STYLES=&CRS=EPSG:3857&BBOX=1196086.618606437,8379944.284960443,1197309.6110590026,8381167.277413005&WIDTH=256&HEIGHT=256&FORMAT=image/png&TRANSPARENT=TRUE",
  ],
  [
    "fi-topo/15/18727/9092",
    "https://avoin-karttakuva.maanmittauslaitos.fi/avoin/wmts/1.0.0/maastokartta/default/WGS84_Pseudo-Mercator/15/9092/18727.png?api-key=fi-secret-key",
  ],
  [
    "fi-aerial/15/18727/9092",
    "https://avoin-karttakuva.maanmittauslaitos.fi/avoin/wmts/1.0.0/ortokuva/default/WGS84_Pseudo-Mercator/15/9092/18727.jpg?api-key=fi-secret-key",
  ],
  [
    "fi-borders/15/18727/9092",
    "https://avoin-karttakuva.maanmittauslaitos.fi/avoin/wmts/1.0.0/kiinteistojaotus/default/WGS84_Pseudo-Mercator/15/9092/18727.png?api-key=fi-secret-key",
  ],
  [
    "fi-numbers/15/18727/9092",
    "https://avoin-karttakuva.maanmittauslaitos.fi/avoin/wmts/1.0.0/kiinteistotunnukset/default/WGS84_Pseudo-Mercator/15/9092/18727.png?api-key=fi-secret-key",
  ],
  [
    "se-topo/15/17807/9404",
    "https://maps.lantmateriet.se/topowebb/v1.1/wmts/1.0.0/topowebb/default/3857/15/9404/17807.png",
  ],
] as const;

const server = serverForFile(LAYER_KEYS);
let hunter: Person;
beforeAll(async () => void (hunter = await newPerson(server)));

describe("what the agencies are asked", () => {
  it.each(REQUESTS)("%s", async (tile, expected) => {
    server.agencies.requests.length = 0;
    const reply = await hunter.fetch("GET", `/tiles/${tile}`);
    expect(server.agencies.requests).toEqual([expected]);
    expect(reply.status).toBe(200);
    expect(reply.headers.get("content-type")).toBe(
      tile.includes("aerial") ? "image/jpeg" : "image/png",
    );
  });

  it("se-borders, whose neighbouring tiles are drawn from the same parcels", async () => {
    server.agencies.requests.length = 0;
    for (const tile of ["15/17807/9404", "15/17806/9404", "14/8903/4702"]) {
      expect((await hunter.fetch("GET", `/tiles/se-borders/${tile}`)).status).toBe(200);
    }
    const first =
      "https://api.lantmateriet.se/ogc-features/v1/fastighetsindelning/collections/registerenhetsomradesytor/items?bbox=15.6223754,60.5976664,15.6447145,60.6086317&limit=1000";
    expect(server.agencies.requests[0]).toBe(first);
    expect(server.agencies.requests.slice(1).map(decodeURIComponent)).toEqual([
      `${first}&offset=6`,
    ]);
  });

  it("is shown above for every layer in the list, which holds no address or key", async () => {
    const { items } = await hunter.call(listLayers);
    const shown = new Set([...REQUESTS.map(([tile]) => tile.split("/")[0]), "se-borders"]);
    expect(new Set(items.map(({ id }) => id))).toEqual(shown);
    expect(
      items.every(({ available, attribution }) => available && attribution.includes("©")),
    ).toBe(true);
    expect(JSON.stringify(items)).not.toMatch(/secret|127\.0\.0\.1/);
  });
});
