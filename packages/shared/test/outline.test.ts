import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { bearingDeg, distanceM, formatDistance, travel } from "../src/geo/measure";
import { boundsOf, centreOf, clipTo, contains, hectaresOf, outlineFault } from "../src/geo/outline";
import { parcelsOf, pointInside } from "../src/geo/rings";
import { type Outline, OUTLINE_LIMITS, outlineSchema } from "../src/schemas/geometry";

fc.configureGlobal({ seed: 7, numRuns: 100 });

/** Corners as x, y, x, y… in units of about 100 m. */
function ring(...numbers: number[]) {
  const corners = numbers.flatMap((x, i) =>
    i % 2 ? [] : [[15 + x / 512, 60 + numbers[i + 1]! / 1024]],
  );
  return [...corners, corners[0]!];
}
const box = (w, s, e, n) => ring(w, s, e, s, e, n, w, n);
const polygon = (...rings): Outline => ({ type: "Polygon", coordinates: rings });
const multi = (...parcels): Outline => ({ type: "MultiPolygon", coordinates: parcels });
const star = (radii: number[], x = 0) =>
  polygon(
    ring(
      ...radii.flatMap((r, i) => [
        x + r * Math.cos((2 * Math.PI * i) / radii.length),
        r * Math.sin((2 * Math.PI * i) / radii.length),
      ]),
    ),
  );
const radii = fc.array(fc.integer({ min: 1, max: 20 }), { minLength: 5, maxLength: 30 });

describe("outlineFault", () => {
  test.each([
    ["not_closed", polygon(box(0, 0, 4, 4).slice(0, -1))],
    ["too_few_corners", polygon(ring(0, 0, 4, 4, 4, 4))],
    ["too_few_corners", polygon([])],
    ["no_area", polygon(ring(0, 0, 2, 2, 4, 4))],
    ["self_intersection", polygon(ring(0, 0, 4, 4, 4, 0, 0, 4))],
    ["self_intersection", polygon(ring(0, 0, 2, 2, 4, 4, 4, 0, 2, 2, 0, 4))],
    ["self_intersection", polygon(ring(0, 0, 4, 0, 8, 0, 4, 0, 4, 4))],
    ["enclave_outside", polygon(box(0, 0, 4, 4), box(5, 5, 6, 6))],
    ["enclave_outside", polygon(box(0, 0, 4, 4), box(3, 1, 6, 2))],
    ["enclaves_overlap", polygon(box(0, 0, 9, 9), box(1, 1, 5, 5), box(2, 2, 3, 3))],
    ["parcels_overlap", multi([box(0, 0, 4, 4)], [box(3, 3, 6, 6)])],
    ["parcels_overlap", multi([box(0, 0, 4, 4)], [box(0, 0, 4, 4)])],
    ["parcels_overlap", multi([box(1, 1, 2, 2)], [box(0, 0, 4, 4)])],
    [
      "crosses_date_line",
      polygon([
        [179, 1],
        [-179, 1],
        [-179, 2],
        [179, 1],
      ]),
    ],
  ])("finds %s", (code, outline) => expect(outlineFault(outline)?.code).toBe(code));

  test.each([
    ["a repeated corner", polygon(ring(0, 0, 4, 0, 4, 0, 4, 4))],
    ["a corner on a straight edge", polygon(ring(0, 0, 2, 0, 4, 0, 4, 4))],
    ["parcels that share an edge", multi([box(0, 0, 4, 4)], [box(4, 1, 6, 3)])],
    ["an island in an enclave", multi([box(0, 0, 9, 9), box(2, 2, 7, 7)], [box(4, 4, 5, 5)])],
    ["20,000 corners", star(Array.from({ length: 20_000 }, (_, i) => 20 + Math.sin(i) / 50))],
  ])("accepts %s", (_, outline) => expect(outlineFault(outline)).toBeNull());

  test("says where the outline crosses itself", () => {
    expect(outlineFault(polygon(ring(0, 0, 4, 4, 4, 0, 0, 4)))?.at).toEqual({
      lon: 15 + 2 / 512,
      lat: 60 + 2 / 1024,
    });
  });

  test("gives up on thousands of spikes", () => {
    expect(
      outlineFault(star(Array.from({ length: 30_000 }, (_, i) => (i % 2 ? 50 : 0.1))))?.code,
    ).toBe("too_intricate");
  }, 60_000);
});

describe("clipTo", () => {
  const boundary = polygon(box(0, 0, 10, 10), box(4, 4, 6, 6));

  test("leaves alone a shape inside or along the edge", () => {
    for (const shape of [polygon(box(1, 1, 2, 2)), polygon(box(0, 0, 4, 10)), boundary]) {
      expect(clipTo(shape, boundary)).toEqual({ geometry: shape, clipped: false });
    }
  });

  test("cuts, splits or empties a shape that leaves the land", () => {
    expect(boundsOf(clipTo(polygon(box(8, 8, 12, 12)), boundary).geometry!)).toEqual(
      boundsOf(polygon(box(8, 8, 10, 10))),
    );
    expect(parcelsOf(clipTo(polygon(box(3, 4.5, 7, 5.5)), boundary).geometry!)).toHaveLength(2);
    expect(clipTo(polygon(box(10, 0, 12, 2)), boundary)).toEqual({ geometry: null, clipped: true });
  });

  test("keeps exactly the land that both hold", () => {
    const spot = fc.tuple(
      fc.double({ min: -20, max: 20, noNaN: true }),
      fc.double({ min: -20, max: 20, noNaN: true }),
    );
    fc.assert(
      fc.property(radii, radii, fc.integer({ min: 0, max: 25 }), spot, (a, b, shift, [x, y]) => {
        const [shape, edge] = [star(a, shift + 0.37), star(b)];
        const { geometry } = clipTo(shape, edge);
        const point = { lon: 15 + (x + 0.013) / 512, lat: 60 + (y + 0.017) / 1024 };
        expect(geometry !== null && contains(geometry, point)).toBe(
          contains(shape, point) && contains(edge, point),
        );
        if (geometry) expect(clipTo(geometry, edge).clipped).toBe(false);
      }),
    );
  });
});

test("a name's place is on the land, not in an enclave", () => {
  const parcel = [box(0, 0, 10, 10), box(2, 2, 7, 7)];
  const [lon, lat] = pointInside(parcel);
  expect(contains(polygon(...parcel), { lon: lon!, lat: lat! })).toBe(true);
  expect(hectaresOf(polygon(...parcel)) / hectaresOf(polygon(parcel[0]))).toBeCloseTo(0.75, 3);
});

test("the centre of a ground that is split at the date line lies by its land", () => {
  const parcel = (west, east) => [
    [
      [west, 65],
      [east, 65],
      [east, 66],
      [west, 66],
      [west, 65],
    ],
  ];
  expect(centreOf(multi(parcel(179.5, 180), parcel(-180, -179)))).toEqual({
    lat: 65.5,
    lon: -179.75,
  });
});

test("the schema drops heights, and refuses bad corners and too many", () => {
  const plain = polygon(box(0, 0, 1, 1));
  expect(outlineSchema.parse(polygon(box(0, 0, 1, 1).map((corner) => [...corner, 312])))).toEqual(
    plain,
  );
  expect(outlineSchema.safeParse(polygon([[15, 91]])).error?.message).toContain(
    "[longitude, latitude]",
  );
  const half = Array(OUTLINE_LIMITS.corners / 2 + 2).fill([15, 60]);
  expect(outlineSchema.safeParse(polygon(half, half)).error?.message).toContain("At most");
});

test("distances are metres below 1 km and km with one decimal from there", () => {
  expect([0, 999.4, 999.6, 1250].map((metres) => formatDistance(metres))).toEqual([
    "0 m",
    "999 m",
    "1.0 km",
    "1.3 km",
  ]);
  expect(formatDistance(1200, "sv")).toBe("1,2 km");
  expect(distanceM({ lat: 60, lon: 15 }, { lat: 61, lon: 15 })).toBeCloseTo(111_195, 0);
  const from = { lat: 65, lon: 179.999 };
  expect(travel(from, 90, 800).lon).toBeLessThan(-179);
  expect(bearingDeg(from, travel(from, 300, 800))).toBeCloseTo(300);
});
