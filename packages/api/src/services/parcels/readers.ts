import type { Outline } from "@hgm/shared/schemas/geometry";
import type { Country } from "@hgm/shared/schemas/layers";
import type { Parcel } from "@hgm/shared/schemas/parcels";
import { XMLParser } from "fast-xml-parser";
import type { Position } from "geojson";
import { z } from "zod";

export type RawParcel = Pick<Parcel, "id" | "designation" | "outline">;

export interface ParcelPage {
  parcels: RawParcel[];
  /** The address of the following page. */
  next?: string;
}

const label = z.union([z.string(), z.number()]).transform(String);
/** Longitude first, in degrees. A reply in a national grid fails here and is never drawn. */
const position = z
  .tuple([z.number().min(-180).max(180), z.number().min(-90).max(90)], z.number())
  .transform(([lon, lat]): Position => [lon, lat]);
const rings = z.array(z.array(position).min(4)).min(1);
const outline: z.ZodType<Outline> = z.discriminatedUnion("type", [
  z.object({ type: z.literal("Polygon"), coordinates: rings }),
  z.object({ type: z.literal("MultiPolygon"), coordinates: z.array(rings).min(1) }),
]);

const collection = z.object({
  features: z.array(
    z.object({
      id: label.nullish(),
      geometry: z.looseObject({ type: z.string() }).nullish(),
      properties: z.record(z.string(), z.unknown()),
    }),
  ),
  links: z.array(z.object({ rel: z.string().optional(), href: z.string() })).optional(),
});

type Describe = (properties: Record<string, unknown>) => Omit<RawParcel, "outline"> | undefined;

function readGeoJson(text: string, describe: Describe): ParcelPage {
  const { features, links } = collection.parse(JSON.parse(text));
  const parcels = features.flatMap(({ id, geometry, properties }) => {
    // Some properties are registered as a mere point or line.
    const found = geometry?.type.endsWith("Polygon") && describe(properties);
    return found ? [{ ...found, id: id ?? found.id, outline: outline.parse(geometry) }] : [];
  });
  return { parcels, next: links?.find(({ rel }) => rel === "next")?.href };
}

const norwegian = z.object({ lokalid: label, kommunenummer: label, matrikkelnummertekst: label });
const describeNorwegian: Describe = (properties) => {
  // The others are volumes, such as a garage under someone else's land.
  if (properties.objekttype !== "Teig") return undefined;
  const { lokalid, kommunenummer, matrikkelnummertekst } = norwegian.parse(properties);
  return { id: lokalid, designation: `${kommunenummer}-${matrikkelnummertekst}` };
};

const finnish = z.object({ kiinteistotunnus: label, kiinteistotunnuksenEsitysmuoto: label });
const describeFinnish: Describe = (properties) => {
  const parcel = finnish.parse(properties);
  return { id: parcel.kiinteistotunnus, designation: parcel.kiinteistotunnuksenEsitysmuoto };
};

const swedish = z.object({
  objektidentitet: label,
  kommunnamn: label.nullish(),
  trakt: label.nullish(),
  etikett: label.nullish(),
});
const describeSwedish: Describe = (properties) => {
  const { objektidentitet, kommunnamn, trakt, etikett } = swedish.parse(properties);
  return {
    id: objektidentitet,
    designation: [kommunnamn, trakt, etikett].filter(Boolean).join(" "),
  };
};

const gml = new XMLParser({
  removeNSPrefix: true,
  ignoreAttributes: false,
  // Parcel "1e3" is not a thousand.
  parseTagValue: false,
  processEntities: false,
});

const textOf = (node: unknown) =>
  z
    .union([z.string(), z.object({ "#text": z.string() }).transform((it) => it["#text"])])
    .parse(node);

/** Every element of a name below a node, at any depth: GML wraps surfaces in many ways. */
function descendants(node: unknown, ...names: string[]): unknown[] {
  if (typeof node !== "object" || node === null) return [];
  return Object.entries(node).flatMap(([key, child]) =>
    names.includes(key) ? child : descendants(child, ...names),
  );
}

function gmlRing(side: unknown, dimensions: number): Position[] {
  const numbers = descendants(side, "posList").flatMap((list) =>
    textOf(list).split(/\s+/).map(Number),
  );
  return Array.from({ length: numbers.length / dimensions }, (_, index) =>
    numbers.slice(index * dimensions, index * dimensions + 2),
  );
}

function readDanish(text: string): ParcelPage {
  const [root] = descendants(gml.parse(text, true), "FeatureCollection");
  if (root === undefined) throw new Error("Not a feature collection");
  const parcels = descendants(root, "Jordstykke_Gaeldende").flatMap((parcel) => {
    const field = (name: string) => textOf(descendants(parcel, name)[0]);
    const geometry = descendants(parcel, "geometri");
    const dimensions = descendants(geometry, "@_srsDimension").includes("3") ? 3 : 2;
    const polygons = descendants(geometry, "Polygon", "PolygonPatch").map((polygon) =>
      descendants(polygon, "exterior", "interior").map((side) => gmlRing(side, dimensions)),
    );
    if (polygons.length === 0) return [];
    const shape =
      polygons.length === 1
        ? { type: "Polygon", coordinates: polygons[0] }
        : { type: "MultiPolygon", coordinates: polygons };
    const designation = `${field("matrikelnummer")}, ejerlav ${field("ejerlavskode")}`;
    return [{ id: field("@_id"), designation, outline: outline.parse(shape) }];
  });
  return { parcels };
}

const READERS: Record<Country, (text: string) => ParcelPage> = {
  dk: readDanish,
  no: (text) => readGeoJson(text, describeNorwegian),
  fi: (text) => readGeoJson(text, describeFinnish),
  se: (text) => readGeoJson(text, describeSwedish),
};

export interface ParcelReply {
  country: Country;
  bytes: Uint8Array;
}

/** Undefined for a reply that is not that country's list of parcels. */
export function readParcels({ country, bytes }: ParcelReply): ParcelPage | undefined {
  try {
    return READERS[country](new TextDecoder().decode(bytes));
  } catch {
    return undefined;
  }
}
