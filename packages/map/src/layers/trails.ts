import { toPosition } from "@hgm/shared/geo/measure";
import { STALE_AFTER_MS } from "@hgm/shared/rules/fix-age";
import type { SubjectFix } from "@hgm/shared/schemas/fix";
import type { Feature, Position } from "geojson";
import type { ShapeStyle } from "../contract";
import type { MapPalette } from "../palette";

/** Across a `gap` the collar was not heard, so the straight line is not the dog's path. */
type Stretch = "running" | "barking" | "gap";

const ROUND = { "line-cap": "round", "line-join": "round" };
const is = (stretch: Stretch): unknown[] => ["==", ["get", "stretch"], stretch];

export function trailStyles(palette: MapPalette): ShapeStyle[] {
  const colour = ["get", "colour"];
  return [
    {
      type: "line",
      filter: is("barking"),
      layout: ROUND,
      paint: { "line-color": colour, "line-width": 11, "line-opacity": 0.45 },
    },
    {
      type: "line",
      filter: is("running"),
      layout: ROUND,
      paint: { "line-color": palette.casing, "line-width": 4.5, "line-opacity": 0.8 },
    },
    {
      type: "line",
      filter: ["!=", ["get", "stretch"], "gap"],
      layout: ROUND,
      paint: { "line-color": colour, "line-width": 2.5 },
    },
    {
      type: "line",
      filter: is("gap"),
      paint: { "line-color": colour, "line-width": 1.5, "line-dasharray": [2, 3] },
    },
  ];
}

/** One dog's trail, as a feature for each kind of stretch that it has. */
export function trailShapes(trail: readonly SubjectFix[], colour: string): Feature[] {
  const lines = new Map<Stretch, Position[][]>();
  let line: Position[] = [];
  let current: Stretch | undefined;
  trail.forEach((fix, index) => {
    const before = trail[index - 1];
    if (!before) return;
    const stretch = stretchBetween(before, fix);
    if (stretch !== current) {
      current = stretch;
      line = [toPosition(before)];
      lines.set(stretch, [...(lines.get(stretch) ?? []), line]);
    }
    line.push(toPosition(fix));
  });
  return Array.from(lines, ([stretch, coordinates]) => ({
    type: "Feature",
    properties: { stretch, colour },
    geometry: { type: "MultiLineString", coordinates },
  }));
}

function stretchBetween(before: SubjectFix, fix: SubjectFix): Stretch {
  if (fix.at - before.at > STALE_AFTER_MS) return "gap";
  return fix.state === "barking" || fix.state === "treed" ? "barking" : "running";
}
