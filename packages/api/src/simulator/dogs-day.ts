import { bearingDeg, distanceM, travel } from "@hgm/shared/geo/measure";
import { LIVE_INTERVAL_S } from "@hgm/shared/dogs/interval";
import type { LatLon } from "@hgm/shared/schemas/common";

interface Scene {
  name: string;
  minutes: number;
  speedMps: number;
  barksPerMinute: number;
  /** The most that the dog turns between two readings. */
  turnDeg: number;
  covered: boolean;
}

const SEARCH = { speedMps: 2.6, barksPerMinute: 0, turnDeg: 45, covered: true };

/** An elkhound's morning. After it, the battery is flat. */
const SCENES = [
  { ...SEARCH, name: "search", minutes: 8 },
  { ...SEARCH, name: "chase", minutes: 4, speedMps: 4.5, barksPerMinute: 40, turnDeg: 16 },
  { ...SEARCH, name: "standing bay", minutes: 6, speedMps: 0, barksPerMinute: 70 },
  { ...SEARCH, name: "lost coverage", minutes: 4, covered: false },
  { ...SEARCH, name: "way back", minutes: 4, speedMps: 2, turnDeg: 20 },
  { ...SEARCH, name: "rest", minutes: 2, speedMps: 0 },
] as const satisfies Scene[];

export const DAY_MINUTES = SCENES.reduce((sum, scene) => sum + scene.minutes, 0);

export interface DayOptions {
  /** Where the dog is released, and the middle of where it runs. */
  from: LatLon;
  rangeM?: number;
  seed?: number;
  /** How many times the scenes are played. The battery lasts until the end of the last. */
  rounds?: number;
}

export interface Moment extends LatLon {
  /** Seconds since the release. */
  offsetS: number;
  scene: (typeof SCENES)[number]["name"];
  covered: boolean;
  accuracyM: number;
  batteryPct: number;
  barks: number;
}

/** Numbers from 0 up to 1 that repeat for a seed (the Park–Miller generator). */
export function seededRandom(seed: number): () => number {
  const modulus = 2_147_483_647;
  let state = ((Math.abs(Math.trunc(seed)) + 1) * 1_103_515) % modulus || 1;
  return () => (state = (state * 48_271) % modulus) / modulus;
}

/** What a collar would measure every five seconds of a dog's day, GPS jitter included. */
export function* dogsDay({
  from,
  rangeM = 900,
  seed = 1,
  rounds = 1,
}: DayOptions): Generator<Moment> {
  const random = seededRandom(seed);
  const dayS = rounds * DAY_MINUTES * 60;
  let place = from;
  let heading = random() * 360;
  let offsetS = 0;

  for (let round = 0; round < rounds; round++) {
    for (const scene of SCENES) {
      for (const end = offsetS + scene.minutes * 60; offsetS < end; offsetS += LIVE_INTERVAL_S) {
        heading += (random() * 2 - 1) * scene.turnDeg;
        const awayM = distanceM(from, place);
        if (awayM > rangeM || (scene.name === "way back" && awayM > rangeM / 4)) {
          const homeward = ((((bearingDeg(place, from) - heading) % 360) + 540) % 360) - 180;
          heading += homeward / 4;
        }
        place = travel(place, heading, scene.speedMps * LIVE_INTERVAL_S * (0.8 + 0.4 * random()));

        const accuracyM = Math.round(4 + random() * 6);
        const meanBarks = (scene.barksPerMinute * LIVE_INTERVAL_S) / 60;
        yield {
          ...travel(place, random() * 360, random() * accuracyM),
          offsetS,
          scene: scene.name,
          covered: scene.covered,
          accuracyM,
          batteryPct: Math.round(96 * (1 - (offsetS / dayS) ** 2)),
          barks: Math.round(meanBarks * (0.5 + random())),
        };
      }
    }
  }
}
