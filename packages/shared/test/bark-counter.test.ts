import fc from "fast-check";
import { describe, expect, it } from "vitest";
import {
  createBarkCounter,
  LEVEL_INTERVAL_MS,
  type BarkSensitivity,
} from "../src/dogs/bark-counter";
import { noise } from "./support/dog-walk";

/** Every sound here is generated, as an amplitude over time. None is a recording of a dog. */
type Sound = (ms: number) => number;

const amplitude = (db: number) => 10 ** (db / 20);

function barks(count: number, everyMs: number, seed: number, peakDb = -6): Sound {
  const { uniform } = noise(seed);
  const all = Array.from({ length: count }, (_, index) => ({
    at: 500 + index * everyMs + uniform() * everyMs * 0.15,
    peak: amplitude(peakDb - uniform() * 4),
    decayMs: 40 + uniform() * 30,
  }));
  return (ms) =>
    all.reduce((sum, { at, peak, decayMs }) => {
      const age = ms - at;
      return (
        sum +
        (age < 0 ? 0 : peak * Math.min(1, age / 20) * Math.exp(-Math.max(0, age - 80) / decayMs))
      );
    }, 0);
}

/** Gusts that swell over seconds, with a fast flutter on top. */
function wind(meanDb: number, seed: number): Sound {
  const { uniform, normal } = noise(seed);
  const phase = uniform() * 6;
  return (ms) =>
    amplitude(meanDb + 9 * Math.sin(ms / 900 + phase) + 3 * Math.sin(ms / 310) + 1.5 * normal());
}

function count(
  sounds: Sound[],
  seconds: number,
  sensitivity?: BarkSensitivity,
  stepMs = LEVEL_INTERVAL_MS,
) {
  const counter = createBarkCounter(sensitivity);
  let heard = 0;
  for (let ms = 0; ms < seconds * 1000; ms += stepMs) {
    const level = 20 * Math.log10(Math.hypot(1e-8, ...sounds.map((sound) => sound(ms))));
    if (counter.hear(Math.min(0, level), ms)) heard++;
  }
  return heard;
}

const SEEDED = { seed: 6, numRuns: 25 };

describe("the bark counter, on generated sound", () => {
  it("counts each bark, from a slow bay to 120 a minute", () => {
    fc.assert(
      fc.property(fc.integer(), fc.integer({ min: 500, max: 2000 }), (seed, everyMs) => {
        expect(count([barks(20, everyMs, seed)], 42)).toBe(20);
      }),
      SEEDED,
    );
  });

  it("counts them in wind, and on a phone that reports its level half as often", () => {
    fc.assert(
      fc.property(fc.integer(), (seed) => {
        // A strong gust can drown a bark, but never adds one.
        expect(count([barks(30, 900, seed), wind(-38, seed)], 30)).toBeOneOf([28, 29, 30]);
        expect(count([barks(30, 900, seed)], 30, "normal", 100)).toBe(30);
      }),
      SEEDED,
    );
  });

  it("counts nothing in silence, or in a gale as loud as a bark", () => {
    expect(count([], 60)).toBe(0);
    fc.assert(
      fc.property(fc.integer(), fc.integer({ min: -45, max: -14 }), (seed, meanDb) => {
        expect(count([wind(meanDb, seed)], 60)).toBe(0);
      }),
      SEEDED,
    );
  });

  it("takes an engine that starts and stops for no bark", () => {
    expect(count([(ms) => (ms > 1000 && ms < 6000 ? amplitude(-8) : 0)], 10)).toBe(0);
  });

  it("hears a quiet dog only at high sensitivity", () => {
    expect(count([barks(10, 1000, 1, -23)], 12)).toBe(0);
    expect(count([barks(10, 1000, 1, -23)], 12, "high")).toBe(10);
  });
});
