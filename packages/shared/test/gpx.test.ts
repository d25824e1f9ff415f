import fc from "fast-check";
import { expect, test } from "vitest";
import { readGpx } from "../src/gpx/read";
import { writeGpx } from "../src/gpx/write";

test("whatever is written reads back", () => {
  const degrees = (max) =>
    fc.integer({ min: -max * 1e7, max: max * 1e7 }).map((units) => units / 1e7);
  const word = fc.oneof(
    fc.string({ unit: "grapheme" }),
    fc.constantFrom("&amp;", "]]>", "<a>", "007", "true"),
  );
  const point = fc.record({ lat: degrees(90), lon: degrees(180) });
  fc.assert(
    fc.property(
      point,
      word,
      fc.array(fc.array(point, { minLength: 1 })),
      (place, name, segments) => {
        expect(
          readGpx(writeGpx({ waypoints: [{ ...place, name }], tracks: [{ segments }] })),
        ).toMatchObject({
          waypoints: [{ ...place, name: name.trim() || null }],
          tracks: [{ segments }],
        });
      },
    ),
    { seed: 7 },
  );
});

test("characters that XML cannot hold are left out", () => {
  expect(writeGpx({ waypoints: [{ lat: 1e-7, lon: 0, name: "a\u0001b\uD800" }] })).toMatch(
    /lat="0\.0000001\d*"[^]*<name>ab</,
  );
});
