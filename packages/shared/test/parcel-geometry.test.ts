import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { distanceM } from "../src/geo/measure";
import { withoutParcel, withParcel } from "../src/geo/merge";
import { contains, hectaresOf, outlineFault } from "../src/geo/outline";
import { parcelsOf } from "../src/geo/rings";
import { snapToLines } from "../src/geo/snap";
import type { Outline } from "../src/schemas/geometry";

/** Metres east and north of 60° N, 15° E. */
const at = (east: number, north: number) => ({
  lon: 15 + east / 55_597,
  lat: 60 + north / 111_195,
});
const ring = (...corners: number[][]) =>
  [...corners, corners[0]!].map(([east, north]) => [at(east!, north!).lon, at(east!, north!).lat]);
const plot = (west: number, south: number, east: number, north: number): Outline => ({
  type: "Polygon",
  coordinates: [ring([west, south], [east, south], [east, north], [west, north])],
});
const merged = (...parcels: Outline[]) => parcels.reduce<Outline | null>(withParcel, null)!;
const cornersOf = (outline: Outline) =>
  parcelsOf(outline).map((rings) => rings.map(({ length }) => length - 1));

describe("a boundary from parcels", () => {
  it.each([
    ["share a line", 100],
    ["leave a gap of 40 cm", 100.4],
    ["overlap by 40 cm", 99.6],
  ])("is one rectangle when two parcels %s", (_how, secondStarts) => {
    const boundary = merged(plot(0, 0, 100, 100), plot(secondStarts, 0, 200, 100));
    expect(cornersOf(boundary)).toEqual([[4]]);
    expect(hectaresOf(boundary)).toBeCloseTo(2, 3);
  });

  it("keeps a road between two parcels out", () => {
    expect(cornersOf(merged(plot(0, 0, 100, 100), plot(104, 0, 200, 100)))).toEqual([[4], [4]]);
  });

  it("keeps a neighbour's enclave, and an island inside it", () => {
    const holed = withoutParcel(plot(0, 0, 300, 300), plot(100, 100, 200, 200))!;
    const boundary = withParcel(holed, plot(140, 140, 160, 160))!;
    expect(cornersOf(boundary)).toEqual([[4, 4], [4]]);
    expect(contains(boundary, at(120, 120))).toBe(false);
    expect(contains(boundary, at(150, 150))).toBe(true);
  });

  it("leaves no strip when a parcel is taken out again, and nothing after the last", () => {
    const [first, second] = [plot(0, 0, 100, 100), plot(100.4, 0.3, 200, 99.7)];
    const rest = withoutParcel(plot(0, 0, 200.3, 100), second)!;
    expect(cornersOf(rest)).toEqual([[4]]);
    expect(withoutParcel(rest, first)).toBeNull();
  });

  it("is valid and holds just the chosen land, for any choice of roughly surveyed parcels", () => {
    const error = fc.oneof(fc.constant(0), fc.double({ min: -0.15, max: 0.15, noNaN: true }));
    const parcel = fc.record({
      cell: fc.integer({ min: 0, max: 15 }),
      errors: fc.array(error, { minLength: 8, maxLength: 8 }),
      clockwise: fc.boolean(),
    });
    const choice = fc.uniqueArray(parcel, { minLength: 1, maxLength: 16, selector: (p) => p.cell });
    fc.assert(
      fc.property(choice, fc.integer({ min: 0, max: 60 }), (chosen, skew) => {
        const place = (column: number, row: number) => [column * 100 + row * skew, row * 100];
        const outlines = chosen.map(({ cell, errors, clockwise }): Outline => {
          const corners = [0, 1, 2, 3].map((turn) =>
            place((cell % 4) + (turn % 3 ? 1 : 0), (cell >> 2) + (turn >> 1)).map(
              (metres, axis) => metres + errors[turn * 2 + axis]!,
            ),
          );
          return {
            type: "Polygon",
            coordinates: [ring(...(clockwise ? corners.reverse() : corners))],
          };
        });
        const boundary = merged(...outlines);
        expect(outlineFault(boundary)).toBeNull();
        expect(hectaresOf(boundary) / chosen.length).toBeCloseTo(1, 1);
        for (const each of parcelsOf(boundary).flat()) {
          expect(hectaresOf({ type: "Polygon", coordinates: [each] })).toBeGreaterThan(0.9);
        }
        for (let cell = 0; cell < 16; cell++) {
          const [east, north] = place((cell % 4) + 0.5, (cell >> 2) + 0.5);
          expect(contains(boundary, at(east!, north!))).toBe(chosen.some((p) => p.cell === cell));
        }
      }),
      { seed: 5, numRuns: 150 },
    );
  });
});

describe("snapping", () => {
  const lines = [plot(0, 0, 100, 100)];

  it.each([
    ["to the line beside it", at(50, 104), at(50, 100)],
    ["to a corner before a nearer line", at(94, 101), at(100, 100)],
  ])("moves a point %s", (_where, tapped, expected) => {
    expect(distanceM(snapToLines(tapped, lines, 10)!, expected)).toBeLessThan(0.01);
  });

  it("leaves a point that is out of reach", () => {
    expect(snapToLines(at(50, 50), lines, 10)).toBeUndefined();
  });
});
