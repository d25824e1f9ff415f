import { travel } from "../geo/measure";
import { contains } from "../geo/outline";
import type { Placed } from "../rules/fix-quality";
import type { DogAlert } from "../schemas/dogs";
import type { Outline } from "../schemas/geometry";
import { LOW_BATTERY_PCT } from "./interval";
import { isBarking, type DogMemory } from "./state";

/** The land of the hunt that a dog is in. Zones are as they were drawn. */
export interface Land {
  huntId: string;
  boundary: Outline;
  zones: { id: string; name: string; outline: Outline }[];
}

/** The occurrences that the handler has been told of and that have not ended yet. */
export interface Told {
  barking?: boolean;
  treed?: boolean;
  lowBattery?: boolean;
  /** Set once the dog has been on this hunt's ground; one that is still in the car has not left it. */
  ground?: { huntId: string; left: boolean };
  zoneIds?: string[];
}

export interface RaisedAlert {
  kind: DogAlert;
  zone?: { id: string; name: string };
}

/** A reading older than this comes from the collar's buffer, and alerts no one. */
const NEWS_MS = 90_000;
/** A dog that draws breath for less than this is still at the same bark. */
const BARK_PAUSE_MS = 60_000;
const CHARGED_PCT = LOW_BATTERY_PCT + 10;
/** A dog must be this far back over a line before crossing it again is news. */
const LINE_MARGIN_M = 25;
const MAX_LINE_ACCURACY_M = 100;

/** What the handler must be told now, and what they have then been told. */
export function raiseAlerts(
  before: Told,
  dog: DogMemory,
  land: Land | null,
  now: number,
): { told: Told; alerts: RaisedAlert[] } {
  const told = { ...before };
  const alerts: RaisedAlert[] = [];
  const isNews = now - dog.at <= NEWS_MS;
  const follow = (kind: "barking" | "treed" | "lowBattery", holds: boolean, over: boolean) => {
    if (holds && isNews && !told[kind]) {
      alerts.push({ kind });
      told[kind] = true;
    } else if (over) delete told[kind];
  };

  const fellSilent = dog.at - (dog.voice.lastBarkAt ?? -Infinity) >= BARK_PAUSE_MS;
  follow("barking", isBarking(dog.state), fellSilent);
  follow("treed", dog.state === "treed", fellSilent || dog.motion?.rest === null);
  const battery = dog.batteryPct ?? 100;
  follow("lowBattery", battery <= LOW_BATTERY_PCT, battery >= CHARGED_PCT);

  const fix = dog.gate.newest;
  if (!land) {
    delete told.ground;
    delete told.zoneIds;
  } else if (fix && now - fix.at <= NEWS_MS && fix.accuracyM <= MAX_LINE_ACCURACY_M) {
    alerts.push(...crossBoundary(told, fix, land), ...enterZones(told, fix, land));
  }
  return { told, alerts };
}

function crossBoundary(told: Told, fix: Placed, { huntId, boundary }: Land): RaisedAlert[] {
  const known = told.ground?.huntId === huntId ? told.ground : undefined;
  const inside = contains(boundary, fix);
  if (inside && (!known?.left || isWellOnSide(true, boundary, fix))) {
    told.ground = { huntId, left: false };
  } else if (!inside && known && !known.left) {
    told.ground = { huntId, left: true };
    return [{ kind: "leftGround" }];
  }
  return [];
}

function enterZones(told: Told, fix: Placed, land: Land): RaisedAlert[] {
  const wasIn = (id: string): boolean => told.zoneIds?.includes(id) ?? false;
  const zones = land.zones.filter(
    ({ id, outline }) =>
      contains(outline, fix) || (wasIn(id) && !isWellOnSide(false, outline, fix)),
  );
  const entered = zones.filter(({ id }) => !wasIn(id));
  told.zoneIds = zones.map(({ id }) => id);
  return entered.map(({ id, name }) => ({ kind: "outOfBounds", zone: { id, name } }));
}

/** Whether a ring around the fix lies wholly inside the outline, or wholly outside. */
function isWellOnSide(inside: boolean, outline: Outline, fix: Placed): boolean {
  const marginM = LINE_MARGIN_M + fix.accuracyM;
  return [0, 45, 90, 135, 180, 225, 270, 315].every(
    (bearing) => contains(outline, travel(fix, bearing, marginM)) === inside,
  );
}
