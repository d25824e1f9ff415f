import fc from "fast-check";
import { expect, test } from "vitest";
import { lightAt, sunDay } from "../src/rules/sun";

const TROMSO = { lat: 69.65, lon: 18.96 };
const NEW_YORK = { lat: 40.78858, lon: -73.9661 };
const minutesFrom = (time: Date | null, iso: string) =>
  Math.abs((time?.getTime() ?? NaN) - Date.parse(iso)) / 60_000;

test.each(["00:30", "12:00", "23:30"])("gives the local day's times when asked at %s", (time) => {
  const day = sunDay(NEW_YORK, new Date(`2026-02-06T${time}:00-05:00`));
  expect(minutesFrom(day.sunrise, "2026-02-06T07:00:00-05:00")).toBeLessThan(2);
  expect(minutesFrom(day.sunset, "2026-02-06T17:19:00-05:00")).toBeLessThan(2);
  expect(day.polar).toBeNull();
});

test("the polar night has twilight at noon and no sunrise", () => {
  const noon = new Date("2026-12-21T11:00:00Z");
  expect(sunDay(TROMSO, noon)).toMatchObject({ polar: "night", sunrise: null, sunset: null });
  expect(sunDay(TROMSO, noon).dawn).toBeInstanceOf(Date);
  expect(lightAt(TROMSO, noon)).toBe("twilight");
});

test("the midnight sun is day at midnight", () => {
  const midnight = new Date("2026-06-21T22:45:00Z");
  expect(sunDay(TROMSO, midnight).polar).toBe("day");
  expect(lightAt(TROMSO, midnight)).toBe("day");
});

test("the light changes at the day's own dawn and sunrise", () => {
  const { dawn, sunrise } = sunDay(NEW_YORK, new Date("2026-02-06T17:00:00Z"));
  const around = (time: Date | null) =>
    [-30_000, 30_000].map((ms) => lightAt(NEW_YORK, new Date(Number(time) + ms)));
  expect(around(dawn)).toEqual(["night", "twilight"]);
  expect(around(sunrise)).toEqual(["twilight", "day"]);
});

/** The Astronomical Almanac's short formula for the sun's true altitude, good to about 0.01°. */
function altitudeDeg({ lat, lon }, at: Date) {
  const RAD = Math.PI / 180;
  const [sin, cos] = [Math.sin, Math.cos].map((of) => (degrees: number) => of(degrees * RAD));
  const days = (at.getTime() - Date.UTC(2000, 0, 1, 12)) / 86_400_000;
  const anomaly = 357.529 + 0.98560028 * days;
  const ecliptic = 280.459 + 0.98564736 * days + 1.915 * sin(anomaly) + 0.02 * sin(2 * anomaly);
  const ascension = Math.atan2(cos(23.436) * sin(ecliptic), cos(ecliptic)) / RAD;
  const declination = Math.asin(sin(23.436) * sin(ecliptic)) / RAD;
  const hourAngle = 280.46062 + 360.98564737 * days + lon - ascension;
  return (
    Math.asin(sin(lat) * sin(declination) + cos(lat) * cos(declination) * cos(hourAngle)) / RAD
  );
}

test("the sun stands where each time says, all year from Denmark to Finnmark", () => {
  const place = fc.record({
    lat: fc.integer({ min: 54, max: 71 }),
    lon: fc.integer({ min: 4, max: 31 }),
  });
  fc.assert(
    fc.property(place, fc.nat(3650), (here, day) => {
      const { sunrise, sunset, dawn, dusk } = sunDay(here, new Date(Date.UTC(2026, 0, day, 11)));
      const altitudes = [
        [sunrise, -0.833],
        [sunset, -0.833],
        [dawn, -6],
        [dusk, -6],
      ] as const;
      for (const [time, wanted] of altitudes)
        if (time) expect(Math.abs(altitudeDeg(here, time) - wanted)).toBeLessThan(0.05);
    }),
    { seed: 7, numRuns: 500 },
  );
});
