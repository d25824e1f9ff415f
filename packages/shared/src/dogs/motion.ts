import { degreesEast, distanceM } from "../geo/measure";
import { METRES_PER_DEGREE } from "../geo/rings";
import type { Placed } from "../rules/fix-quality";
import type { LatLon } from "../schemas/common";

/**
 * Whether a dog stays in one place. Stopping and starting are judged by different tests, and the
 * room between the two is what keeps GPS jitter from flipping the answer: a dog has stopped when
 * half a minute of fixes shows no drift, and has started when it is out of the circle around there.
 */
export interface Motion {
  /** The fixes of the last half minute, and at least two. */
  recent: Placed[];
  /** Where the dog stands, as the mean of `weight` fixes, or null while it moves. */
  rest: (LatLon & { weight: number }) | null;
  since: number;
  /** The fix before this one already spoke for a change. */
  doubted: boolean;
}

const WINDOW_MS = 30_000;
const MIN_SPACING_MS = 2_000;
/** A baying dog circles its game, so "one place" is wider than GPS error alone. */
const PLACE_RADIUS_M = 30;
const STILL_DRIFT_MPS = 0.5;
/** The resting place follows new fixes this slowly, so that no dog can walk off with it. */
const MAX_REST_WEIGHT = 24;
const SPEED_SPAN_MS = 10_000;

export function startMotion(fix: Placed): Motion {
  const rest = { lat: fix.lat, lon: fix.lon, weight: 3 };
  return { recent: [fix], rest, since: fix.at, doubted: false };
}

export function advanceMotion(motion: Motion, fix: Placed): Motion {
  const previous = motion.recent[motion.recent.length - 1] ?? fix;
  const gapMs = fix.at - previous.at;
  if (gapMs < MIN_SPACING_MS) return motion;

  const kept = motion.recent.filter((old) => old === previous || fix.at - old.at <= WINDOW_MS);
  const recent = [...kept, fix];
  const radiusM = placeRadius(fix);
  // Two fixes in a row must agree, unless they come so seldom that waiting would mislead.
  const confirmed = motion.doubted || gapMs >= WINDOW_MS;

  if (motion.rest) {
    const awayM = distanceM(motion.rest, fix);
    if (awayM <= radiusM)
      return { ...motion, recent, rest: pull(motion.rest, fix), doubted: false };
    if (!confirmed && awayM < 3 * radiusM) return { ...motion, recent, doubted: true };
    return { recent, rest: null, since: fix.at, doubted: false };
  }

  const centre = restingPlace(recent, radiusM);
  if (!centre || !confirmed) return { ...motion, recent, doubted: centre !== null };
  const since = Math.max(motion.since, (kept[0] ?? fix).at);
  return { recent, rest: { ...centre, weight: recent.length }, since, doubted: false };
}

/** Over the last ten seconds or so, which evens out jitter and still follows a turn. */
export function speedOf({ recent, rest }: Motion): number {
  const last = recent[recent.length - 1];
  if (rest || !last) return 0;
  const earlier = recent.slice(0, -1);
  const from = earlier.find(({ at }) => last.at - at <= SPEED_SPAN_MS) ?? earlier.pop();
  return from ? distanceM(from, last) / ((last.at - from.at) / 1000) : 0;
}

function placeRadius({ accuracyM }: Placed): number {
  return Math.max(PLACE_RADIUS_M, 2.5 * accuracyM);
}

function pull(rest: NonNullable<Motion["rest"]>, fix: LatLon): Motion["rest"] {
  const weight = Math.min(MAX_REST_WEIGHT, rest.weight + 1);
  return {
    lat: rest.lat + (fix.lat - rest.lat) / weight,
    lon: rest.lon + degreesEast(rest.lon, fix.lon) / weight,
    weight,
  };
}

/** The fixes' centre, if they all lie near it and their least-squares drift is a standstill. */
function restingPlace(fixes: Placed[], radiusM: number): LatLon | null {
  const [origin] = fixes;
  const last = fixes[fixes.length - 1];
  if (!origin || !last || last.at - origin.at < WINDOW_MS / 2) return null;

  const mean = (value: (fix: Placed) => number): number =>
    fixes.reduce((sum, fix) => sum + value(fix), 0) / fixes.length;
  const centre = {
    lat: mean(({ lat }) => lat),
    lon: origin.lon + mean((fix) => degreesEast(origin.lon, fix.lon)),
  };
  const middle = origin.at + mean(({ at }) => at - origin.at);
  const eastScale = METRES_PER_DEGREE * Math.cos((centre.lat * Math.PI) / 180);

  let east = 0;
  let north = 0;
  let spread = 0;
  for (const fix of fixes) {
    const x = degreesEast(centre.lon, fix.lon) * eastScale;
    const y = (fix.lat - centre.lat) * METRES_PER_DEGREE;
    if (Math.hypot(x, y) > radiusM) return null;
    const seconds = (fix.at - middle) / 1000;
    east += x * seconds;
    north += y * seconds;
    spread += seconds * seconds;
  }
  return Math.hypot(east, north) / spread < STILL_DRIFT_MPS ? centre : null;
}
