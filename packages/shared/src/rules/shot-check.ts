import { isOnArc } from "../geo/compass";
import { parcelsOf } from "../geo/rings";
import type { LatLon } from "../schemas/common";
import type { Outline } from "../schemas/geometry";
import { fixAgeMs, isStale } from "./fix-age";
import {
  BULLET_RANGE_M,
  DANGER_RANGE_M,
  distanceToOutlineM,
  gapToSectorM,
  type Located,
  SECTOR_HALF_ANGLE_DEG,
  sight,
  type Sightline,
} from "./shot-sector";

/** Past either of these, the user's own fix is too poor to rule anyone out. */
const POOR_ACCURACY_M = 50;
export const POOR_AGE_MS = 30_000;

/** How fast someone unseen is taken to move: a hunter at a jog, a dog on a chase. */
const UNSEEN_SPEED_MS = { user: 3, dog: 8 };

export interface TimedFix extends Located {
  /** Epoch milliseconds on the server's clock. */
  at: number;
}

export interface ShotScene {
  now: number;
  online: boolean;
  ceaseFire: boolean;
  own: TimedFix | null;
  bearingDeg: number;
  /** The bearing comes from a compass that is tilted or badly calibrated. */
  compassUnsure: boolean;
  /** Everyone else in the party, and every dog. Without a fix they cannot be placed. */
  subjects: { type: "user" | "dog"; name: string; fix: TimedFix | null }[];
  /** Out-of-bounds zones as they were drawn, before clipping. */
  zones: { name: string; outline: Outline }[];
  boundary: Outline | null;
  /** Stands that other hunters of the party have been given. */
  mannedStands: (LatLon & { name: string })[];
  /** The no-shoot sectors of the user's stand, each clockwise. `name` is the stand's. */
  noShoot: { name: string; fromDeg: number; toDeg: number }[];
}

export type DangerReason = "ceaseFire" | "hunter" | "dog" | "tooClose" | "zone" | "noShoot";
export type DoubtReason =
  | "noOwnFix"
  | "offline"
  | "poorOwnFix"
  | "compass"
  | "couldHaveReached"
  | "beyond"
  | "stand"
  | "zoneBeside"
  | "enclave"
  | "unplaced";

export interface Finding<Reason> {
  reason: Reason;
  name?: string;
  distanceM?: number;
}

/** There is no level for "safe": the app knows only of those who share a position. */
export interface ShotVerdict {
  level: "danger" | "cannotTell" | "noneKnown";
  /** A cease-fire, then people and dogs, nearest first, and then places. */
  dangers: Finding<DangerReason>[];
  doubts: Finding<DoubtReason>[];
}

type Findings = Omit<ShotVerdict, "level">;

export function checkShot(scene: ShotScene): ShotVerdict {
  const { own, now } = scene;
  const found: Findings = { dangers: [], doubts: [] };

  if (scene.ceaseFire) found.dangers.push({ reason: "ceaseFire" });
  if (!own) found.doubts.push({ reason: "noOwnFix" });
  if (!scene.online) found.doubts.push({ reason: "offline" });
  if (own && (own.accuracyM > POOR_ACCURACY_M || fixAgeMs(own.at, now) > POOR_AGE_MS)) {
    found.doubts.push({ reason: "poorOwnFix" });
  }
  if (scene.compassUnsure) found.doubts.push({ reason: "compass" });

  if (own) {
    const line = { ...own, bearingDeg: scene.bearingDeg };
    checkSubjects(line, scene, found);
    checkPlaces(line, scene, found);
  }
  for (const { name, fromDeg, toDeg } of scene.noShoot) {
    if (isOnArc(scene.bearingDeg, fromDeg, toDeg)) found.dangers.push({ reason: "noShoot", name });
  }
  for (const { name, fix } of scene.subjects) {
    if (!fix) found.doubts.push({ reason: "unplaced", name });
  }

  if (found.dangers.length > 0) return { level: "danger", ...found };
  return { level: found.doubts.length > 0 ? "cannotTell" : "noneKnown", ...found };
}

function checkSubjects(line: Sightline, { subjects, now }: ShotScene, found: Findings): void {
  const nearestFirst = subjects
    .flatMap(({ type, name, fix }) => (fix ? [{ type, name, fix, seen: sight(line, fix) }] : []))
    .sort((a, b) => a.seen.distanceM - b.seen.distanceM);

  for (const { type, name, fix, seen } of nearestFirst) {
    const { distanceM } = seen;
    const gapM = gapToSectorM(seen, DANGER_RANGE_M);
    const stale = isStale(fix.at, now);

    if (!stale && gapM === 0) {
      const ahead = type === "dog" ? "dog" : "hunter";
      found.dangers.push({
        reason: distanceM <= seen.errorM ? "tooClose" : ahead,
        name,
        distanceM,
      });
    } else if (stale && gapM <= (UNSEEN_SPEED_MS[type] * fixAgeMs(fix.at, now)) / 1000) {
      found.doubts.push({ reason: "couldHaveReached", name, distanceM });
    } else if (gapToSectorM(seen, BULLET_RANGE_M) === 0) {
      found.doubts.push({ reason: "beyond", name, distanceM });
    }
  }
}

function checkPlaces(line: Sightline, scene: ShotScene, found: Findings): void {
  const inSectorAt = (outline: Outline): number | null =>
    distanceToOutlineM(line, outline, SECTOR_HALF_ANGLE_DEG, DANGER_RANGE_M);

  for (const { name, lat, lon } of scene.mannedStands) {
    const seen = sight(line, { lat, lon, accuracyM: 0 });
    if (gapToSectorM(seen, DANGER_RANGE_M) === 0) {
      found.doubts.push({ reason: "stand", name, distanceM: seen.distanceM });
    }
  }

  for (const { name, outline } of scene.zones) {
    const crossedAt = distanceToOutlineM(line, outline, 0, BULLET_RANGE_M);
    if (crossedAt !== null) {
      found.dangers.push({ reason: "zone", name, distanceM: crossedAt });
      continue;
    }
    const distanceM = inSectorAt(outline);
    if (distanceM !== null) found.doubts.push({ reason: "zoneBeside", name, distanceM });
  }

  for (const enclave of enclavesOf(scene.boundary)) {
    const distanceM = inSectorAt(enclave);
    if (distanceM !== null) found.doubts.push({ reason: "enclave", distanceM });
  }
}

function enclavesOf(boundary: Outline | null): Outline[] {
  if (!boundary) return [];
  return parcelsOf(boundary).flatMap(([, ...holes]) =>
    holes.map((hole): Outline => ({ type: "Polygon", coordinates: [hole] })),
  );
}
