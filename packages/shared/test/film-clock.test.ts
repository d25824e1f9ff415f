import fc from "fast-check";
import { expect, test } from "vitest";
import {
  advance,
  atTime,
  FILM_SPEEDS,
  isOver,
  startOf,
  usualSpeed,
} from "../src/tracks/film-clock";

test("at any speed the film stops at every event in turn, also at two of the same time, and ends", () => {
  const times = fc.array(fc.constantFrom(0, 1, 7000, 7000, 41_000, 60_000), { maxLength: 8 });
  fc.assert(
    fc.property(times, fc.constantFrom(...FILM_SPEEDS), (moments, speed) => {
      const reel = { from: 0, to: 60_000, moments: moments.sort((a, b) => a - b) };
      const stops = new Map<number, number>();
      for (
        let clock = startOf(reel);
        !isOver(reel, clock);
        clock = advance(reel, clock, 100, speed)
      ) {
        if (clock.holdMs > 0) stops.set(clock.shown, clock.time);
      }
      expect([...stops.values()]).toEqual(reel.moments);
    }),
    { seed: 10 },
  );
});

test("scrubbing stays within the hunt and shows the events so far", () => {
  const reel = { from: 1000, to: 9000, moments: [2000, 5000] };
  expect([0, 2000, 99_000].map((time) => atTime(reel, time))).toMatchObject([
    { time: 1000, shown: 0 },
    { time: 2000, shown: 1 },
    { time: 9000, shown: 2 },
  ]);
});

test("a hunt of any length plays in about two minutes at most", () => {
  const speeds = [0.01, 1, 12].map((hours) =>
    usualSpeed({ from: 0, to: hours * 3_600_000, moments: [] }),
  );
  expect(speeds).toEqual([1, 30, 600]);
});
