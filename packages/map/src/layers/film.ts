import { TRAIL_MS, type SubjectType } from "@hgm/shared/schemas/fix";
import { poseAt, trailOf } from "@hgm/shared/tracks/playback";
import type { TimedPoint } from "@hgm/shared/tracks/stretches";
import type { Feature } from "geojson";
import type { LayerContent, Marker, ShapeStyle } from "../contract";
import type { MapPalette } from "../palette";
import { partyMarker } from "./party";

/** A hunter or dog in a finished hunt. */
export interface Actor {
  subjectType: SubjectType;
  subjectId: string;
  name: string;
  colour: string;
  stretches: TimedPoint[][];
}

export const TRACK_STYLES: ShapeStyle[] = [
  {
    type: "line",
    layout: { "line-cap": "round", "line-join": "round" },
    paint: {
      "line-color": ["get", "colour"],
      "line-width": ["get", "width"],
      "line-opacity": ["get", "opacity"],
    },
  },
];

/** The hunters' blaze orange is too pale for a thin line among a topographic map's contours. */
const HUNTER_LINE = "#ea580c";

const LINES = {
  trail: { width: 3, opacity: 0.85 },
  whole: { width: 2.5, opacity: 0.9 },
  chosen: { width: 4, opacity: 1 },
  faded: { width: 1.5, opacity: 0.2 },
};

function lineOf(
  { stretches, colour, subjectType }: Actor,
  from: number,
  to: number,
  line: keyof typeof LINES,
): Feature[] {
  const coordinates = trailOf(stretches, from, to);
  if (coordinates.length === 0) return [];
  return [
    {
      type: "Feature",
      properties: { colour: subjectType === "dog" ? colour : HUNTER_LINE, ...LINES[line] },
      geometry: { type: "MultiLineString", coordinates },
    },
  ];
}

/** Every track from end to end, with one of them picked out if asked. */
export function wholeTracks(actors: readonly Actor[], chosenId?: string): LayerContent {
  const lineFor = (actor: Actor) =>
    !chosenId ? "whole" : actor.subjectId === chosenId ? "chosen" : "faded";
  return { shapes: actors.flatMap((actor) => lineOf(actor, 0, Infinity, lineFor(actor))) };
}

export function trailsAt(actors: readonly Actor[], time: number): Feature[] {
  return actors.flatMap((actor) => lineOf(actor, time - TRAIL_MS, time, "trail"));
}

/** Everyone who has been heard from by `time`. In a gap they wait, grey, under `lostText`. */
export function actorsAt(
  actors: readonly Actor[],
  time: number,
  palette: MapPalette,
  lostText: string,
): Marker[] {
  return actors.flatMap(({ subjectType, subjectId, name, colour, stretches }) => {
    const pose = poseAt(stretches, time);
    if (!pose) return [];
    const fix = { ...pose, subjectType, subjectId, accuracyM: 0 };
    return partyMarker(
      { fix, name, colour, detail: pose.lost ? lostText : "", stale: pose.lost, selected: false },
      palette,
    );
  });
}
