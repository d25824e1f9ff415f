import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { chooseWind, scentCone } from "../src/rules/wind";
import type { Conditions, Forecast, WindReport } from "../src/schemas/weather";

const NOW = Date.parse("2026-10-10T08:10:00Z");
const HERE = { lat: 60, lon: 15 };
const ago = (minutes: number) => new Date(NOW - minutes * 60_000).toISOString();

const conditions = (ts: string, windFromDeg: number | null): Conditions => ({
  ts,
  temperatureC: 4,
  precipitationMm: 0,
  code: 3,
  windSpeedMs: 4,
  windGustMs: null,
  windFromDeg,
});
const forecast: Forecast = {
  fetchedAt: ago(5),
  current: conditions(ago(10), 270),
  hourly: [conditions(ago(-50), 280), conditions(ago(-110), 290)],
};
const report = (name: string, minutes: number, fromDeg: number, lat = 60): WindReport => ({
  id: `${name}${minutes}`,
  huntId: "hunt",
  userId: name,
  displayName: name,
  fromDeg,
  speedMs: 2,
  lat,
  lon: 15,
  ts: ago(minutes),
});

describe("the scent cone", () => {
  test("points downwind, 100 m for each m/s", () => {
    expect(scentCone({ fromDeg: 270, speedMs: 4 })).toEqual({ bearingDeg: 90, lengthM: 400 });
  });
  test("is at most 1 km", () => {
    expect(scentCone({ fromDeg: 180, speedMs: 25 })).toEqual({ bearingDeg: 0, lengthM: 1000 });
  });
  test("is opposite the wind from any direction, and never longer in a lighter one", () => {
    const speed = fc.double({ min: 0.3, max: 60, noNaN: true });
    fc.assert(
      fc.property(fc.nat(360), speed, speed, (fromDeg, ...speeds) => {
        const [light, strong] = speeds
          .sort((a, b) => a - b)
          .map((speedMs) => scentCone({ fromDeg, speedMs })!);
        expect(light.bearingDeg).toBe(fromDeg < 180 ? fromDeg + 180 : fromDeg - 180);
        expect(light.lengthM).toBeLessThanOrEqual(strong.lengthM);
      }),
      { seed: 7 },
    );
  });
  test("is not drawn in a calm", () => {
    expect(scentCone({ fromDeg: 0, speedMs: 0.2 })).toBeNull();
  });
});

describe("the wind that is shown", () => {
  const choose = (reports: WindReport[], known: Forecast | null = forecast, now = NOW) =>
    chooseWind({ forecast: known, reports }, HERE, now);

  test("is unknown without a forecast or a report of the last three hours", () => {
    expect(choose([report("Eva", 181, 10)], null)).toBeNull();
  });
  test("is a hunter's report for an hour, then the forecast if there is one", () => {
    expect(choose([report("Eva", 59, 10)])).toMatchObject({ fromDeg: 10, reporter: "Eva" });
    expect(choose([report("Eva", 61, 10)])).toMatchObject({ fromDeg: 270, source: "forecast" });
    expect(choose([report("Eva", 61, 10)], null)).toMatchObject({ fromDeg: 10 });
  });
  test("is the nearest of reports made at about the same time", () => {
    expect(choose([report("Far", 1, 10, 60.02), report("Near", 9, 20)])?.reporter).toBe("Near");
    expect(choose([report("Far", 1, 10, 60.02), report("Near", 40, 20)])?.reporter).toBe("Far");
  });
  test("is a hunter's correction, even if they have moved away", () => {
    expect(choose([report("Eva", 5, 10), report("Eva", 1, 20, 60.01)])?.fromDeg).toBe(20);
  });
  test("follows the forecast's hours while offline, and is unknown past their end", () => {
    expect(choose([], forecast, NOW + 2 * 3_600_000)?.fromDeg).toBe(290);
    expect(choose([], forecast, NOW + 3 * 3_600_000)).toBeNull();
  });
  test("is unknown when the forecast has a speed but no direction", () => {
    expect(choose([], { ...forecast, current: conditions(ago(10), null) })).toBeNull();
  });
});
