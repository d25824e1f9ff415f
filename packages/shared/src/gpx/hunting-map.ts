import { toPosition } from "../geo/measure";
import { outlineFault } from "../geo/outline";
import { outlineOf, type Parcel, sameCorner } from "../geo/rings";
import { type LatLon, nameText, noteText } from "../schemas/common";
import { type Outline, outlineSchema } from "../schemas/geometry";
import type { AreaKind, PinKind } from "../schemas/ground";
import type { FileTrack, GpxFile } from "./read";
import type { GpxLabels } from "./write";

interface Labelled {
  name: string;
  note: string | null;
}

export interface FilePin extends LatLon, Labelled {
  /** What the waypoint's type says that it is. */
  kind: PinKind;
}

export interface FileArea extends Labelled {
  kind: AreaKind;
  geometry: Outline;
}

/** A GPX file in this product's terms. */
export interface HuntingMap {
  pins: FilePin[];
  skipped: number;
  areas: FileArea[];
  /** Tracks that are typed as areas but lack a corner or enclose no land. */
  faultyAreas: number;
  boundary: Outline | null;
  /** Whether reading it by its types would give anything but stands. */
  hasTypes: boolean;
}

// The types that WeHunt writes, and our own `stand`.
const STAND_TYPES = new Set(["stand", "pass", "tower"]);
const AREA_TYPES = new Map<string, AreaKind>([
  ["sub_area", "subarea"],
  ["forbidden_area", "outOfBounds"],
]);
const BOUNDARY_TYPE = "huntarea_border";

const typeOf = ({ type }: GpxLabels): string => type?.toLowerCase() ?? "";

/** Cut to the length that a field allows, and never through a character. */
function fitted(text: string, most: number): string {
  return text
    .replaceAll("\0", "")
    .slice(0, most)
    .replace(/[\uD800-\uDBFF]$/, "")
    .trim();
}

/** One without a name is called by its place in the file. */
function labelsOf({ name, note }: GpxLabels, index: number): Labelled {
  return {
    name:
      fitted((name ?? "").replace(/\s+/g, " ").normalize(), nameText.maxLength!) || `#${index + 1}`,
    note: fitted((note ?? "").replace(/\r\n?/g, "\n"), noteText.maxLength!) || null,
  };
}

function landOf(tracks: FileTrack[]): Outline | null {
  // Without one of its corners, a zone would leave out land where no one may shoot.
  if (tracks.some(({ skipped }) => skipped > 0)) return null;
  const parcels = tracks
    .flatMap(({ segments }) => segments.filter((segment) => segment.length > 0))
    .map((segment): Parcel => {
      const ring = segment.map(toPosition);
      return [sameCorner(ring[0], ring[ring.length - 1]) ? ring : [...ring, ring[0]!]];
    });
  const outline = outlineOf(parcels);
  return outline && outlineSchema.safeParse(outline).success && !outlineFault(outline)
    ? outline
    : null;
}

export function huntingMapOf({ waypoints, skipped, tracks }: GpxFile): HuntingMap {
  const pins = waypoints.map((waypoint, index): FilePin => {
    const kind = STAND_TYPES.has(typeOf(waypoint)) ? "stand" : "pin";
    return { kind, lat: waypoint.lat, lon: waypoint.lon, ...labelsOf(waypoint, index) };
  });

  const areaTracks = tracks.filter((track) => AREA_TYPES.has(typeOf(track)));
  const areas = areaTracks.flatMap((track, index) => {
    const geometry = landOf([track]);
    return geometry
      ? [{ kind: AREA_TYPES.get(typeOf(track))!, geometry, ...labelsOf(track, index) }]
      : [];
  });
  const borders = tracks.filter((track) => typeOf(track) === BOUNDARY_TYPE);
  const boundary = landOf(borders);

  const stands = pins.filter(({ kind }) => kind === "stand").length;
  return {
    pins,
    skipped,
    areas,
    faultyAreas: areaTracks.length - areas.length + (borders.length > 0 && !boundary ? 1 : 0),
    boundary,
    hasTypes: areaTracks.length + borders.length > 0 || (stands > 0 && stands < pins.length),
  };
}
