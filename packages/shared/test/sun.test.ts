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
