import fc from "fast-check";
import { expect, test } from "vitest";
import { isOnArc } from "../src/geo/compass";
import { formatCoordinates, parseCoordinates } from "../src/rules/coordinates";
import { formatSectors, parseSectors } from "../src/rules/typed-sectors";

const near = (lat, lon) => ({
  point: { lat: expect.closeTo(lat, 4), lon: expect.closeTo(lon, 4) },
});

test.each([
  "60.5, 15.25",
  "60.5,15.25",
  " 60,5 15,25 ",
  "60,5, 15,25",
  "60,5;15,25",
  "60,5,15,25",
  "60.5N 15.25E",
  "n60.5 e15.25",
  "15.25° Ø 60.5° N",
  "60,5 N 15,25 Ö",
  "N 60° 30.000' E 015° 15.000'",
  "60°30′00″N 15°15′0.0″E",
  "60 30 15 15",
  "60.5 15,25",
  "Lat: 60.5 Long: 15.25",
  "geo:60.5,15.25;u=10",
  "https://maps.example/@60.5,15.25,14z",
  "https://maps.example/place/Myren/@60.52,15.31,12z/data=!4m4!3m3!8m2!3d60.5!4d15.25",
  "https://maps.example/?ll=60.52,15.31&q=60.5,+15.25",
  "geo:0.0,0.0?q=60.5,15.25(Stand)",
  "Lon: 15.25, Lat: 60.5",
  "lng=15,25 lat=60,5",
  "P 60° 30′ I 15° 15′",
  "60°30′00″ 15.25°",
  "60.5 ° 15 ° 15 ′",
  "\u202A60.5, 15.25\u202C",
])("reads %s", (typed) => expect(parseCoordinates(typed)).toEqual(near(60.5, 15.25)));

test("degree signs tell where the longitude begins", () => {
  expect(parseCoordinates("60°30′36″ 15°")).toEqual(near(60.51, 15));
});

test("south and west are negative, also within a degree of zero", () => {
  expect(parseCoordinates("−0° 30' -0° 15'")).toEqual(near(-0.5, -0.25));
  expect(parseCoordinates("0.5 S 0.25 V")).toEqual(near(-0.5, -0.25));
});

test.each([
  ["", "unreadable"],
  ["60.5", "unreadable"],
  ["60,5", "unreadable"],
  ["60.5 N 15 S", "unreadable"],
  ["-60 N 15 E", "unreadable"],
  ["60 61 15 10", "unreadable"],
  ["Elverum", "unreadable"],
  ["95.1, 15", "out_of_range"],
  ["N 6707915 E 513731", "grid_reference"],
  ["33V 513731 6707915", "grid_reference"],
])("refuses %j as %s", (typed, fault) => expect(parseCoordinates(typed)).toEqual({ fault }));

test("what is formatted reads back, and no text gives an impossible point", () => {
  const degrees = (max) => fc.double({ min: -max, max, noNaN: true });
  fc.assert(
    fc.property(
      degrees(90),
      degrees(180),
      fc.stringMatching(/^[-\d.,NSEW °']{0,20}$/),
      (lat, lon, text) => {
        expect(parseCoordinates(formatCoordinates({ lat, lon }))).toEqual(near(lat, lon));
        const parsed = parseCoordinates(text);
        expect("fault" in parsed || Math.abs(parsed.point.lat) <= 90).toBe(true);
      },
    ),
    { seed: 7 },
  );
});

test("sectors are read as typed, and never guessed at", () => {
  const sectors = [
    { fromDeg: 40, toDeg: 95 },
    { fromDeg: 330, toDeg: 20 },
  ];
  for (const typed of [formatSectors(sectors), " 040 - 95;330-20 ", "40º−95º 330‑20"])
    expect(parseSectors(typed)).toEqual(sectors);
  expect(parseSectors("")).toEqual([]);
  for (const typed of ["40", "10-20,5", "10-10", "40-400", "10-20030-40", "north"])
    expect(parseSectors(typed)).toBeNull();
});

test("a sector that is shown and saved again frees no direction, and gains under 2°", () => {
  const bearing = fc.oneof(
    fc.constantFrom(0, 0.4, 40, 40.2, 40.6, 359.5, 360),
    fc.integer({ min: 0, max: 1440 }).map((quarters) => quarters / 4),
  );
  fc.assert(
    fc.property(bearing, bearing, (fromDeg, toDeg) => {
      const [saved] = parseSectors(formatSectors([{ fromDeg, toDeg }]))!;
      const barred = (from, to) =>
        Array.from({ length: 1440 }, (_, quarters) => quarters / 4).filter((aim) =>
          isOnArc(aim, from, to),
        );
      const [before, after] = [barred(fromDeg, toDeg), new Set(barred(saved.fromDeg, saved.toDeg))];
      expect(before.filter((aim) => !after.has(aim))).toEqual([]);
      expect(after.size - before.length).toBeLessThan(8);
    }),
    { seed: 7, numRuns: 500 },
  );
});
