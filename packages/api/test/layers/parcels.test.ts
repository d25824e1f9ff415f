import { readFileSync } from "node:fs";
import { join } from "node:path";
import { findParcels } from "@hgm/shared/api/layers";
import { boundsOf, hectaresOf } from "@hgm/shared/geo/outline";
import fc from "fast-check";
import { beforeAll, beforeEach, describe, expect, it } from "vitest";
import { readParcels } from "../../src/services/parcels/readers";
import { LAYER_KEYS } from "../support/agencies/server";
import { newPerson, type Person } from "../support/people";
import { serverForFile } from "../support/server";

const server = serverForFile(LAYER_KEYS);
let hunter: Person;
beforeAll(async () => void (hunter = await newPerson(server)));
beforeEach(() => {
  server.agencies.intercept = undefined;
  server.agencies.requests.length = 0;
});

const at = async (lat: number, lon: number, radiusM = 0) =>
  (await hunter.call(findParcels, { query: { lat, lon, radiusM } })).items;

describe("the property at a point", () => {
  it.each([
    [
      56.2525,
      9.505,
      "11250a, ejerlav 950",
      "https://wfs.datafordeler.dk/MATRIKLEN2/MatGaeldendeOgForeloebigWFS/1.0.0/WFS?apikey=dk-secret-key&service=WFS&version=2.0.0&request=GetFeature&typeNames=mat:Jordstykke_Gaeldende&outputFormat=gml32&srsName=EPSG:4326&bbox=9.5049838,56.2524910,9.5050162,56.2525090,EPSG:4326&count=5000&startIndex=0",
    ],
    [
      61.0025,
      10.005,
      "0301-1000/12200",
      "https://api.kartverket.no/eiendom/v1/punkt/omrader?nord=61.0025000&ost=10.0050000&koordsys=4258&utkoordsys=4258&radius=1&maksTreff=20",
    ],
    [
      63.0025,
      26.005,
      "179-1-2600-2600",
      "https://avoin-paikkatieto.maanmittauslaitos.fi/kiinteisto-avoin/simple-features/v3/collections/PalstanSijaintitiedot/items?bbox=26.0049802,63.0024910,26.0050198,63.0025090&limit=100&api-key=fi-secret-key",
    ],
    [
      60.5025,
      15.005,
      "FALUN ÄLGBERGET 1500:12100",
      "https://api.lantmateriet.se/ogc-features/v1/fastighetsindelning/collections/registerenhetsomradesytor/items?bbox=15.0049817,60.5024910,15.0050183,60.5025090&limit=1000",
    ],
  ])("at %f, %f is %s", async (lat, lon, designation, request) => {
    const [parcel, ...others] = await at(lat, lon);
    expect(server.agencies.requests).toEqual([request]);
    expect([parcel!.designation, others]).toEqual([designation, []]);
    const expected = [lon - 0.005, lat - 0.0025, lon + 0.005, lat + 0.0025];
    expect(boundsOf(parcel!.outline)).toEqual(
      expected.map((degrees) => expect.closeTo(degrees, 6)),
    );
  });

  it("is only the one that holds the point, but with a radius its neighbours too", async () => {
    expect(await at(63.000004, 26.005)).toHaveLength(1);
    expect(await at(63.0001, 26.0001, 30)).toHaveLength(4);
  });

  it("comes from the country that has it when the neighbour is down", async () => {
    server.agencies.intercept = (address) =>
      address.includes(".se/") ? { status: 500 } : undefined;
    expect(await at(59.098, 11.272)).toMatchObject([{ country: "no" }]);
  });

  it("is asked for again after one 5xx", async () => {
    server.agencies.intercept = () =>
      server.agencies.requests.length === 1 ? { status: 502 } : undefined;
    expect(await at(56.3525, 9.505)).toHaveLength(1);
  });

  it("is a failure, and never 'no parcel', when the agency sends an error under HTTP 200", async () => {
    server.agencies.intercept = () => ({
      body: "<ows:ExceptionReport>dk-secret-key</ows:ExceptionReport>",
    });
    await expect(at(56.4525, 9.505)).rejects.toMatchObject({
      code: "layer_down",
      message: expect.not.stringContaining("secret"),
    });
  });

  it("takes only the query from a link to the next page, and stops at ten pages", async () => {
    const links = [{ rel: "next", href: "/elsewhere.fi/items?offset=7" }];
    server.agencies.intercept = () => ({ body: JSON.stringify({ features: [], links }) });
    await expect(at(64, 26)).rejects.toMatchObject({ code: "layer_down" });
    expect(server.agencies.requests).toHaveLength(10);
    expect(server.agencies.requests[9]).toMatch(
      /^https:\/\/avoin-paikkatieto.*api-key=fi-secret-key&offset=7$/,
    );
  });

  it.each([
    ["lat=48&lon=11", "not_mapped"],
    ["lat=91&lon=11", "invalid_input"],
    ["lat=61", "invalid_input"],
    ["lat=61&lon=10&radiusM=101", "invalid_input"],
  ])("refuses %s with %s", async (query, error) => {
    expect(await (await hunter.fetch("GET", `/parcels?${query}`)).json()).toMatchObject({ error });
  });
});

const samples = process.env.SAMPLES_DIR;
describe.skipIf(!samples)("recorded replies", () => {
  function replay(name: string) {
    server.agencies.intercept = () => ({ body: readFileSync(join(samples!, "services", name)) });
  }

  it("Oslo has the designation and the area in the land register", async () => {
    replay("no-eiendom-punkt-omrader.json");
    const [parcel] = await at(59.9297, 10.7151);
    expect(parcel).toMatchObject({ id: "no:291305462", designation: "0301-215/42" });
    expect(hectaresOf(parcel!.outline)).toBeCloseTo(0.43605, 2);
  });

  it.each([
    [56.16135, 10.20037, ["1924, ejerlav 2006351"]],
    [56.16097, 10.2046, ["1244a, ejerlav 2006351"]],
    [56.15984, 10.20255, ["1259h, ejerlav 2006351"]],
    [56.1605, 10.2015, []],
  ])("Aarhus at %f, %f is %j", async (lat, lon, expected) => {
    replay("dk-matriklen-wfs-jordstykke-trimmed.gml");
    expect((await at(lat, lon)).map(({ designation }) => designation)).toEqual(expected);
  });
});

describe("reading replies", () => {
  const read = (country: "dk" | "no" | "se", reply: string | object) =>
    readParcels({
      country,
      bytes: Buffer.from(typeof reply === "string" ? reply : JSON.stringify(reply)),
    });
  const ring = (side: string, list: string) =>
    `<gml:${side}><gml:LinearRing><gml:posList srsDimension="3">\n ${list} </gml:posList></gml:LinearRing></gml:${side}>`;
  const triangle = [
    [10, 56],
    [11, 56],
    [11, 57],
    [10, 56],
  ];
  const feature = (geometry: unknown, properties: object) => ({
    features: [{ geometry, properties }],
  });

  it("takes GML with several surfaces, enclaves, heights and unknown fields", () => {
    const outer = ring("exterior", "10 56 0 11 56 0 11 57 0 10 56 0");
    const inner = ring("interior", "10.6 56.1 0 10.9 56.1 0 10.9 56.4 0 10.6 56.1 0");
    const surfaces = [outer + inner, outer].map(
      (rings) => `<gml:surfaceMember><gml:Polygon>${rings}</gml:Polygon></gml:surfaceMember>`,
    );
    const page = read(
      "dk",
      `\uFEFF<wfs:FeatureCollection><wfs:member><mat:Jordstykke_Gaeldende gml:id="J.1"><mat:status>Gældende</mat:status><mat:matrikelnummer>1e3</mat:matrikelnummer><mat:ejerlavskode>007</mat:ejerlavskode><mat:geometri><gml:MultiSurface>${surfaces.join("")}</gml:MultiSurface></mat:geometri></mat:Jordstykke_Gaeldende></wfs:member></wfs:FeatureCollection>`,
    );
    expect(page!.parcels).toEqual([
      {
        id: "J.1",
        designation: "1e3, ejerlav 007",
        outline: { type: "MultiPolygon", coordinates: [[triangle, expect.any(Array)], [triangle]] },
      },
    ]);
  });

  it("takes an empty collection as no parcels", () => {
    expect(read("dk", `<wfs:FeatureCollection numberReturned="0"/>`)).toEqual({ parcels: [] });
  });

  it("leaves out Norway's volumes and properties that are only a point", () => {
    const polygon = { type: "Polygon", coordinates: [triangle] };
    expect(
      read("no", feature(polygon, { objekttype: "Anleggsprojeksjonsflate" }))!.parcels,
    ).toEqual([]);
    expect(
      read("no", feature({ type: "Point", coordinates: [10, 60] }, { objekttype: "Teig" }))!
        .parcels,
    ).toEqual([]);
  });

  it("refuses a reply in a national grid", () => {
    const coordinates = [triangle.map(([x, y]) => [y! * 120_000, x! * 50_000])];
    expect(
      read("se", feature({ type: "Polygon", coordinates }, { objektidentitet: "a" })),
    ).toBeUndefined();
  });

  it("finds no parcels in arbitrary text", () => {
    fc.assert(
      fc.property(
        fc.constantFrom("dk", "no", "se"),
        fc.oneof(fc.string(), fc.json()),
        (country, text) => read(country, text) === undefined,
      ),
      { seed: 5 },
    );
  });
});
