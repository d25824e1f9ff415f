import fc from "fast-check";
import { expect, test } from "vitest";
import { angleBetween, compassPoint } from "../src/geo/compass";
import { bearingDeg, distanceM, travel } from "../src/geo/measure";
import { blockOver, boxAround, tileAt, tileBox, tileMercatorBox, tilesOf } from "../src/geo/tiles";

fc.configureGlobal({ seed: 7, numRuns: 300 });

const RAD = Math.PI / 180;
const between = (min: number, max: number) =>
  fc.integer({ min: min * 1e5, max: max * 1e5 }).map((units) => units / 1e5);
const place = fc.record({
  lat: between(-84, 84),
  lon: fc.oneof(between(-180, 180), fc.constantFrom(-179.999, 179.999)),
});

/** From the straight line through the globe, which shares no formula with the product. */
function arcM(...ends: { lat: number; lon: number }[]) {
  const [a, b] = ends.map(({ lat, lon }) => [
    Math.cos(lat * RAD) * Math.cos(lon * RAD),
    Math.cos(lat * RAD) * Math.sin(lon * RAD),
    Math.sin(lat * RAD),
  ]);
  return 2 * 6_371_008.8 * Math.asin(Math.hypot(...a.map((part, axis) => part - b[axis])) / 2);
}

test("distance and bearing lead back to a place, in the Arctic and across the date line", () => {
  fc.assert(
    fc.property(place, between(-360, 720), between(1, 20_000), (from, bearing, metres) => {
      const to = travel(from, bearing, metres);
      expect(Math.abs(to.lon)).toBeLessThanOrEqual(180);
      expect(arcM(from, to)).toBeCloseTo(metres, 2);
      expect(distanceM(from, to)).toBeCloseTo(metres, 2);
      expect(angleBetween(bearingDeg(from, to), bearing)).toBeLessThan(0.001);
    }),
  );
});

test("a compass point is the nearest of eight, also past north", () => {
  expect([-10, 22, 23, 180, 337, 338, 362].map(compassPoint).join(" ")).toBe("N N NE S NW N N");
});

test("a place's tile holds it, in degrees and in the metres that a map service is asked for", () => {
  fc.assert(
    fc.property(place, fc.nat(18), ({ lat, lon }, z) => {
      const tile = tileAt({ lat, lon }, z);
      const mercator = [lon * RAD, Math.log(Math.tan((45 + lat / 2) * RAD))].map(
        (angle) => angle * 6_378_137,
      );
      const beyond = ([west, south, east, north]: number[], [x, y]: number[]) =>
        Math.max(west - x, x - east, south - y, y - north);
      expect(beyond(tileBox(tile), [lon, lat])).toBeLessThan(1e-9);
      expect(beyond(tileMercatorBox(tile), mercator)).toBeLessThan(1e-3);
    }),
  );
});

test("the tiles over a box hold everything within its margin", () => {
  const nordic = fc.record({ lat: between(54, 81), lon: between(4, 32) });
  fc.assert(
    fc.property(nordic, between(0, 360), (centre, bearing) => {
      const tiles = tilesOf(blockOver(boxAround(centre, 1000), 14));
      expect(tiles).toContainEqual(tileAt(travel(centre, bearing, 995), 14));
    }),
  );
});
