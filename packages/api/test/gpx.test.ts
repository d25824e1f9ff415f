import { readFileSync } from "node:fs";
import { join } from "node:path";
import { exportGpx, importGpx, previewGpx } from "@hgm/shared/api/gpx";
import { getGround } from "@hgm/shared/api/grounds";
import { writeGpx } from "@hgm/shared/gpx/write";
import { GPX_MAX_BYTES } from "@hgm/shared/schemas/gpx";
import { describe, expect, test } from "vitest";
import { box, CENTRE, newGround, newPerson } from "./support/people";
import { serverForFile } from "./support/server";

const server = serverForFile();

async function emptyGround(boundary?) {
  const admin = await newPerson(server);
  const params = { id: (await newGround(admin, [], boundary)).id };
  const bytesOf = (file) => (typeof file === "string" ? Buffer.from(file) : file);
  return {
    send: (file, query = {}) => admin.call(importGpx, { params, query, body: bytesOf(file) }),
    preview: (file) => admin.call(previewGpx, { params, body: bytesOf(file) }),
    read: () => admin.call(getGround, { params }),
    export: async () => Buffer.from(await admin.call(exportGpx, { params })).toString(),
  };
}

const gpx = (inner, head = "") => `${head}<gpx version="1.1">${inner}</gpx>`;
const MIRE = gpx('<wpt lat="60.5" lon="15"><name>Älgmyren</name></wpt>');
const square = (lat, lon, size) => [
  [
    [0, 0],
    [0, 1],
    [1, 1],
    [1, 0],
    [0, 0],
  ].map(([y, x]) => ({ lat: lat + y! * size, lon: lon + x! * size })),
];

test("a file sent twice, at once or as pins, and the ground's own export add nothing twice", async () => {
  const ground = await emptyGround();
  const file = writeGpx({
    waypoints: [
      { ...CENTRE, name: "01", note: "A & <B>" },
      { ...CENTRE, name: "1E3" },
      { lat: 60.51, lon: 15 },
    ],
  });
  const [first, second] = await Promise.all([ground.send(file), ground.send(file)]);
  expect(first.added + second.added).toBe(3);
  expect(await ground.send(file, { as: "pin" })).toMatchObject({
    added: 0,
    skipped: 0,
    duplicates: 3,
  });
  await ground.send(MIRE, { as: "pin" });

  const exported = await ground.export();
  expect(exported.match(/<wpt /g)).toHaveLength(3);
  expect(await ground.send(exported)).toMatchObject({ added: 0, duplicates: 3 });
  const copy = await emptyGround();
  await copy.send(exported);
  const stands = (await copy.read()).pins.map(({ kind, name, note }) => [name, kind, note]);
  expect(stands.sort()).toEqual([
    ["#3", "stand", null],
    ["01", "stand", "A & <B>"],
    ["1E3", "stand", null],
  ]);
});

test.each([
  ["a BOM", Buffer.from(`\uFEFF${MIRE}`)],
  ["UTF-16", Buffer.from(`\uFEFF${MIRE}`, "utf16le")],
  ["Latin-1", Buffer.from(`<?xml version="1.0" encoding="ISO-8859-1"?>${MIRE}`, "latin1")],
  ["a blank first line", `\r\n<?xml version="1.0"?>${MIRE}`],
  ["a decomposed letter", MIRE.normalize("NFD")],
  ["a numbered character", MIRE.replace("Ä", "&#196;")],
  ["CDATA", MIRE.replace("Älgmyren", "\n <![CDATA[Älgmyren]]> ")],
  ["prefixes", MIRE.replace(/<(\/?)/g, "<$1g:")],
  ["a decimal comma", MIRE.replace("60.5", " 60,5 ")],
  [
    "a route, and names in extensions",
    MIRE.replace("<name>", "<extensions><name>No</name></extensions><name>").replace(
      "</gpx>",
      '<rte><rtept lat="1" lon="1"/></rte></gpx>',
    ),
  ],
])("a file with %s reads as the plain one", async (_, file) => {
  const ground = await emptyGround();
  expect(await ground.send(file)).toMatchObject({ added: 1, skipped: 0 });
  expect((await ground.read()).pins).toMatchObject([{ name: "Älgmyren", ...CENTRE }]);
});

test("waypoints without valid coordinates are counted", async () => {
  const places = [
    'lat="" lon=""',
    'lat="91" lon="0"',
    'lat="0x10" lon="1"',
    'lat="NaN" lon="1"',
    'lon="1"',
    "",
    'lat="0" lon="0"',
  ];
  const file = gpx(places.map((place) => `<wpt ${place}/>`).join(""));
  expect(await (await emptyGround()).send(file)).toMatchObject({ added: 1, skipped: 6 });
});

test("a file that cannot be read is refused with its cause, and changes nothing", async () => {
  const ground = await emptyGround();
  const refusals = [
    ["", "not_gpx"],
    ["name;lat;lon", "not_gpx"],
    ["<kml><gpx/></kml>", "not_gpx"],
    [MIRE.slice(0, -3), "gpx_damaged"],
    [gpx("<trk>".repeat(500) + "</trk>".repeat(500)), "gpx_damaged"],
    [Buffer.from(MIRE, "latin1"), "gpx_encoding"],
    [gpx('<wpt lat="1" lon="1"/>'.repeat(50_001)), "limit_reached"],
    [Buffer.alloc(GPX_MAX_BYTES + 1), "too_large"],
  ] as const;
  for (const [file, code] of refusals)
    await expect(ground.send(file)).rejects.toMatchObject({ code });
  await expect(ground.send(MIRE, { boundary: "replace" })).rejects.toMatchObject({ status: 400 });
  expect((await ground.read()).pins).toEqual([]);
});

test("a zone with an unreadable corner is skipped, and not brought in smaller", async () => {
  const ground = await emptyGround();
  const zone = writeGpx({ tracks: [{ type: "forbidden_area", segments: square(60.5, 15, 0.01) }] });
  expect(await ground.send(zone.replace('"60.51"', '"6O.51"'), { as: "types" })).toMatchObject({
    areas: { added: 0, skipped: 1 },
  });
  expect(await ground.send(zone, { as: "types" })).toMatchObject({ areas: { added: 1 } });
});

test("typed tracks become areas only when asked, and faulty ones are counted", async () => {
  const ground = await emptyGround();
  const tracks = [
    { type: "forbidden_area", name: "Farm", segments: square(60.51, 15.03, 0.02) },
    { type: "sub_area", name: "Far away", segments: square(10, 10, 0.01) },
    { type: "sub_area", name: "A line", segments: [[CENTRE, { lat: 60.51, lon: 15 }]] },
    { name: "A walk", segments: square(60.5, 15, 0.01) },
  ];
  const file = writeGpx({ tracks });
  expect((await ground.send(file)).areas).toEqual({ added: 0, clipped: 0, skipped: 0 });
  expect((await ground.send(file, { as: "types" })).areas).toEqual({
    added: 1,
    clipped: 1,
    skipped: 2,
  });
  expect(await ground.send(file, { as: "types" })).toMatchObject({
    duplicates: 1,
    areas: { added: 0 },
  });
});

describe.skipIf(!process.env.SAMPLES_DIR)("files from other programs", () => {
  const sample = (name) => readFileSync(join(process.env.SAMPLES_DIR!, "gpx", name));

  test("each gives its waypoints", async () => {
    const expected: Record<string, { valid: number; skipped: number; first: object | null }> =
      JSON.parse(sample("expected.json").toString());
    for (const [name, { valid, skipped, first }] of Object.entries(expected)) {
      const ground = await emptyGround();
      expect(await ground.send(sample(name)), name).toMatchObject({ added: valid, skipped });
      if (first)
        expect((await ground.read()).pins, name).toContainEqual(expect.objectContaining(first));
    }
  });

  test("a hunting app's export comes in as what it is", async () => {
    const ground = await emptyGround(box(15, 60.5, 15.01, 60.51));
    const file = sample("invented-typed-export.gpx");
    expect((await ground.preview(file)).typed).toEqual({
      stands: 3,
      pins: 3,
      subareas: 1,
      zones: 1,
    });
    expect(await ground.send(file, { as: "types", boundary: "replace" })).toMatchObject({
      added: 6,
      areas: { added: 2, clipped: 1 },
    });
    expect((await ground.read()).boundary).toEqual(box(15, 60.5, 15.06, 60.525));
  });
});
