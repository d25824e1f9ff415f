import { execFileSync, spawnSync } from "node:child_process";
import { createArea, createPin } from "@hgm/shared/api/grounds";
import { travel } from "@hgm/shared/geo/measure";
import { boxAround } from "@hgm/shared/geo/tiles";
import type { LatLon } from "@hgm/shared/schemas/common";
import sharp from "sharp";
import { beforeAll, beforeEach, describe, expect, it } from "vitest";
import { isMark, pixelsOf } from "../support/agencies/pixels";
import { LAYER_KEYS } from "../support/agencies/server";
import { box, newGround, newPerson, type Person } from "../support/people";
import { serverForFile } from "../support/server";

const server = serverForFile({ ...LAYER_KEYS, LAYER_REQUESTS_PER_SECOND: "1000" });
let admin: Person;
beforeAll(async () => void (admin = await newPerson(server)));
beforeEach(() => {
  server.clock.advance(30_000);
  server.agencies.intercept = undefined;
  server.agencies.requests.length = 0;
});

const groundAt = (middle: LatLon, radiusM = 1500) =>
  newGround(admin, [], box(...boxAround(middle, radiusM)));
const addStand = (id: string, name: string, place: LatLon) =>
  admin.call(createPin, { params: { id }, body: { kind: "stand", name, ...place } });

async function print(id: string, query = "paper=A4") {
  const reply = await admin.fetch("GET", `/grounds/${id}/print?${query}`);
  expect(reply.headers.get("content-type")).toBe("application/pdf");
  const input = Buffer.from(await reply.arrayBuffer());
  const run = (tool: string, ...args: string[]) =>
    execFileSync(tool, args, { input, maxBuffer: 1e9 });
  return {
    missing: Number(reply.headers.get("x-missing-tiles")),
    text: run("pdftotext", "-", "-").toString().replace(/\s+/g, " "),
    info: run("pdfinfo", "-").toString(),
    images: run("pdfimages", "-list", "-").toString().trim().split("\n").slice(2),
    render: () => pixelsOf(run("pdftoppm", "-r", "300", "-jpeg", "-jpegopt", "quality=98", "-")),
  };
}

/** On the WGS 84 ellipsoid, to hold the sheet to true metres and not to our own sphere. */
function eastOf({ lat, lon }: LatLon, metres: number) {
  const radians = (lat * Math.PI) / 180;
  const parallel =
    (6_378_137 * Math.cos(radians)) / Math.sqrt(1 - 0.00669438 * Math.sin(radians) ** 2);
  return { lat, lon: lon + ((metres / parallel) * 180) / Math.PI };
}

const hasPoppler = !spawnSync("pdftoppm", ["-v"]).error;

describe.skipIf(!hasPoppler)("a printed ground, read with Poppler", () => {
  it.each([
    ["56° N", { lat: 56, lon: 9.2 }, "Klimadatastyrelsen"],
    ["69° N", { lat: 69, lon: 27 }, "National Land Survey of Finland"],
  ])(
    "has a scale bar that is true within one per cent at %s",
    async (_latitude, middle, credit) => {
      const [west, east] = [eastOf(middle, -1000), eastOf(middle, 1000)];
      server.agencies.marks = [west];
      const ground = await groundAt(middle);
      await addStand(ground.id, "East", east);
      const { text, render, images } = await print(ground.id);
      expect(text).toContain(credit);
      expect(images[0]).toMatch(/jpeg .* 300 +300 /);

      // From the agency's mark to our stand is 2 km, so the map and the ground must agree too.
      const page = await render();
      const mapBottom = page.height - 500;
      const mark = page.find(isMark, mapBottom);
      const stand = page.find(
        (r, g, b) => Math.abs(r - 120) + Math.abs(g - 53) + Math.abs(b - 15) < 25,
        mapBottom,
      );
      expect(Math.abs(stand.y - mark.y)).toBeLessThan(3);
      const pixelsPerMetre = (stand.x - mark.x) / 2000;

      // The bar's unbroken top edge is the longest dark line between the map and the legend.
      let bar = 0;
      for (let y = mapBottom + 20; y < mapBottom + 100; y++) {
        for (let x = 0, run = 0; x < page.width; x++) {
          run = page.at(x, y)[1] < 128 ? run + 1 : 0;
          bar = Math.max(bar, run);
        }
      }
      expect(text).toMatch(/\b1 km\b/);
      expect(Math.abs(bar / (1000 * pixelsPerMetre) - 1)).toBeLessThan(0.01);
      expect(text).toContain("1:20,000");
      expect(Math.abs((bar / 300) * 0.0254 * 20_000 - 1000)).toBeLessThan(10);
    },
  );

  it("is A3 on request, with names as they were typed, a legend and a grid where there is no map", async () => {
    const middle = { lat: 47, lon: 11 };
    const ground = await groundAt(middle);
    const names = ["Čáhppesŧuoŋ", "(1) \\ <b>&", "Älgpasset"];
    for (const [index, name] of names.entries())
      await addStand(ground.id, name, travel(middle, 0, 300 * (index + 1)));
    await addStand(ground.id, "Far away", { lat: 40, lon: 11 });
    const geometry = box(...boxAround(middle, 200));
    await admin.call(createArea, {
      params: { id: ground.id },
      body: { kind: "outOfBounds", name: "Farm", geometry },
    });

    const { text, info, images } = await print(ground.id, "paper=a3");
    expect(info).toMatch(/Pages: +1\n[^]*\(A3\)/);
    for (const expected of [
      ...names,
      "Storskogen",
      "Farm",
      "Out of bounds",
      "Grid squares",
      "outside the sheet: 1",
    ]) {
      expect(text).toContain(expected);
    }
    expect([images, server.agencies.requests]).toEqual([[], []]);
  });

  it("takes Norway's map from Kartverket's own layers, never from the tiles that may not be copied", async () => {
    const { text, missing } = await print(
      (await groundAt({ lat: 61, lon: 10 }, 800)).id,
      "borders=true&language=nb",
    );
    expect([missing, text]).toEqual([0, expect.stringMatching(/veiledende.*© Kartverket/)]);
    const services = new Set(server.agencies.requests.map((address) => address.split("?")[0]));
    expect([...services].sort()).toEqual([
      "https://wms.geonorge.no/skwms1/wms.matrikkel",
      "https://wms.geonorge.no/skwms1/wms.topo",
    ]);
  });

  it("keeps Sweden's paid map out until the contract is known, and says so", async () => {
    const { text, images } = await print((await groundAt({ lat: 60.5, lon: 15 })).id);
    expect(text).toMatch(/No map may be printed.*Sweden/);
    expect([images, server.agencies.requests]).toEqual([[], []]);
  });

  it.each([
    ["colour", 3, 26.5],
    ["grey", 1, 27],
    ["grey with alpha", 2, 27.5],
  ] as const)("takes tiles in %s, of any size", async (_kind, channels, lon) => {
    const tile = sharp(Buffer.alloc(16 * channels, channels === 2 ? Buffer.of(90, 255) : 90), {
      raw: { width: 4, height: 4, channels },
    });
    const body = await tile
      .toColourspace(channels === 3 ? "srgb" : "b-w")
      .png()
      .toBuffer();
    server.agencies.intercept = () => ({ body });
    const page = await (await print((await groundAt({ lat: 65, lon }, 300)).id)).render();
    for (const value of page.at(page.width / 2, page.height / 2).slice(0, 3)) {
      expect(Math.abs(value - 90)).toBeLessThan(4);
    }
  });

  it("reports a missing tile, and fetches only that one the next time", async () => {
    const { id } = await groundAt({ lat: 63, lon: 26 }, 400);
    server.agencies.intercept = (address) =>
      address === server.agencies.requests[3] ? { status: 500 } : undefined;
    expect(await print(id)).toMatchObject({
      missing: 1,
      text: expect.stringContaining("Map tiles missing: 1"),
    });
    server.agencies.intercept = undefined;
    server.agencies.requests.length = 0;
    expect(await print(id)).toMatchObject({
      missing: 0,
      text: expect.not.stringContaining("missing"),
    });
    expect(server.agencies.requests).toHaveLength(1);
  });

  it("is still made, on a grid, while the agency is down", async () => {
    server.agencies.intercept = () => ({ status: 503 });
    const { text, missing } = await print((await groundAt({ lat: 64, lon: 26 })).id);
    expect(text).toContain(`Map tiles missing: ${missing}.`);
    expect(text).toContain("Grid squares");
  });

  it.each([
    ["a garden", box(...boxAround({ lat: 0, lon: 0 }, 3))],
    ["half a continent", box(-120, -60, 0, 50)],
    ["the Pole", box(170, 88, 180, 90)],
  ])("fits %s on one page", async (_what, boundary) => {
    expect((await print((await newGround(admin, [], boundary)).id)).info).toMatch(/Pages: +1\n/);
  });
});

it("names the field when the paper is unknown", async () => {
  const reply = await admin.fetch("GET", `/grounds/${(await newGround(admin)).id}/print?paper=A5`);
  expect([reply.status, (await reply.json()).details[0].field]).toEqual([400, "paper"]);
});
