import { setImmediate } from "node:timers/promises";
import { exportGpx, importGpx } from "@hgm/shared/api/gpx";
import { getGround } from "@hgm/shared/api/grounds";
import { writeGpx } from "@hgm/shared/gpx/write";
import fc from "fast-check";
import { expect, it } from "vitest";
import { pack, piecesOf, unpack } from "../src/lib/long-json";
import { sortPaced } from "../src/lib/paced";
import { CENTRE, newGround, newPerson } from "./support/people";
import { serverForFile } from "./support/server";

const server = serverForFile();

/** Small values in which any part may be repeated until it is long. */
const { value: values } = fc.letrec((tie) => ({
  value: fc.oneof(
    { maxDepth: 2 },
    fc.jsonValue({ maxDepth: 1 }),
    fc.constantFrom(undefined, new Date(0), "å".repeat(250_000)),
    fc.jsonValue({ maxDepth: 0 }).map((item) => Array(20_000).fill(item)),
    fc.array(tie("value"), { maxLength: 3 }),
    fc.dictionary(fc.string(), tie("value"), { maxKeys: 3 }),
  ),
}));

it("writes in pieces what JSON.stringify writes, and unpacks what it packed", async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(values, { maxLength: 4 }), async (list) => {
      const whole = JSON.stringify(list);
      expect([...piecesOf(list)].join("") === whole).toBe(true);
      expect(JSON.stringify(await unpack(await pack(list))) === whole).toBe(true);
    }),
    { seed: 1, numRuns: 40 },
  );
});

it("cuts even one long outline into short pieces", () => {
  const outline = { coordinates: [Array(50_000).fill([15.1234567, 60.1234567])] };
  const lengths = [...piecesOf({ areas: [outline] })].map((piece) => piece.length);
  expect(Math.max(...lengths)).toBeLessThan(200_000);
});

it("sorts as toSorted does, and lets others run meanwhile", async () => {
  const items = Array.from({ length: 5000 }, (_, id) => ({ id, rank: (id * 7919) % 100 }));
  const compare = (a: { rank: number }, b: { rank: number }) => a.rank - b.rank;
  const other = setImmediate("other");
  const sorting = sortPaced(items, compare);
  expect(await Promise.race([sorting, other])).toBe("other");
  expect(await sorting).toEqual(items.toSorted(compare));
});

it("takes in, lists and exports a long map whole and in order, compressed or not", async () => {
  const admin = await newPerson(server);
  const params = { id: (await newGround(admin)).id };
  const names = Array.from({ length: 4000 }, (_, index) => `Älgpass ${index}`);
  const waypoints = names.toReversed().map((name) => ({ ...CENTRE, name, note: '"ŧ" \\' }));
  const body = Buffer.from(writeGpx({ waypoints }));
  expect(await admin.call(importGpx, { params, body })).toMatchObject({ added: 4000 });

  const ground = await admin.call(getGround, { params });
  expect(ground.pins.map(({ name }) => name)).toEqual(names);
  expect(ground.pins[0]).toEqual({
    ...{ ...CENTRE, id: expect.any(String), groundId: params.id, kind: "stand" },
    ...{ name: names[0], note: '"ŧ" \\', noShootSectors: [] },
  });
  for (const encoding of ["gzip", "identity"]) {
    const headers = { authorization: `Bearer ${admin.accessToken}`, "accept-encoding": encoding };
    const reply = await fetch(`${server.url}/grounds/${params.id}`, { headers });
    expect(reply.headers.get("content-encoding") ?? "identity").toBe(encoding);
    expect(await reply.json()).toEqual(ground);
  }
  const exported = await admin.fetch("GET", exportGpx.path.replace(":id", params.id));
  expect((await exported.text()).match(/Älgpass \d+/g)).toEqual(names);
});
