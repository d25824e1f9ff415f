import type { Position } from "geojson";
import { sameCorner } from "../geo/rings";
import type { Outline } from "../schemas/geometry";
import { BLANK_SKETCH, MIN_CORNERS, nearestTo, openLoopOf, sketchOf } from "./sketch";
import type { CornerRef, LoopRole, Sketch } from "./sketch";

export interface Drawing {
  sketch: Sketch;
  selected: CornerRef | null;
  /** A corner under the finger. The sketch changes only when it is let go. */
  held: (CornerRef & { at: Position }) | null;
  /** What undo goes back to, oldest first. */
  earlier: readonly Sketch[];
}

export type Gesture =
  /** `snapped` is where a new corner goes, if not exactly where the tap fell. */
  | { type: "tap"; at: Position; metresPerPixel: number; snapped?: Position }
  /** A corner from typed coordinates or the user's own position. */
  | { type: "place"; at: Position }
  | { type: "drag"; corner: CornerRef; at: Position }
  | { type: "drop" }
  /** Corrects the corner that is exactly at `from`, as part of the step that put it there. */
  | { type: "nudge"; from: Position; to: Position }
  | { type: "close" }
  | { type: "begin"; role: LoopRole }
  | { type: "removeCorner" }
  | { type: "removeLoop" }
  | { type: "replace"; outline: Outline | null }
  | { type: "undo" };

const CORNER_REACH_PX = 20;
const EDGE_REACH_PX = 12;
const UNDO_STEPS = 200;

export function startDrawing(outline: Outline | null): Drawing {
  return { sketch: sketchOf(outline), selected: null, held: null, earlier: [] };
}

function changed(drawing: Drawing, sketch: Sketch, selected: CornerRef | null = null): Drawing {
  const earlier = [...drawing.earlier.slice(1 - UNDO_STEPS), drawing.sketch];
  return { sketch, selected, held: null, earlier };
}

function spliced(sketch: Sketch, at: CornerRef, removed: number, ...added: Position[]): Sketch {
  const loops = sketch.loops.map((loop, number) => {
    if (number !== at.loop) return loop;
    const corners = [...loop.corners];
    corners.splice(at.index, removed, ...added);
    return { ...loop, corners };
  });
  return { ...sketch, loops };
}

function append(drawing: Drawing, at: Position): Drawing {
  const corners = openLoopOf(drawing.sketch)?.corners;
  if (!corners || sameCorner(corners[corners.length - 1], at)) return drawing;
  if (sameCorner(corners[0], at)) return close(drawing);
  const end = { loop: drawing.sketch.loops.length - 1, index: corners.length };
  return changed(drawing, spliced(drawing.sketch, end, 0, at));
}

export function canClose({ sketch }: Drawing): boolean {
  return (openLoopOf(sketch)?.corners.length ?? 0) >= MIN_CORNERS;
}

function close(drawing: Drawing): Drawing {
  return canClose(drawing) ? changed(drawing, { ...drawing.sketch, isOpen: false }) : drawing;
}

function tap(drawing: Drawing, gesture: Extract<Gesture, { type: "tap" }>): Drawing {
  const { sketch, selected } = drawing;
  const { corner, edge } = nearestTo(sketch, gesture.at);
  const newCorner = gesture.snapped ?? gesture.at;
  if (corner && corner.gapM <= CORNER_REACH_PX * gesture.metresPerPixel) {
    const { loop, index } = corner;
    if (index === 0 && canClose(drawing)) return close(drawing);
    const wasSelected = selected?.loop === loop && selected.index === index;
    return { ...drawing, selected: wasSelected ? null : { loop, index } };
  }
  if (edge && edge.gapM <= EDGE_REACH_PX * gesture.metresPerPixel) {
    return changed(
      drawing,
      spliced(sketch, { loop: edge.loop, index: edge.index + 1 }, 0, newCorner),
    );
  }
  return sketch.isOpen ? append(drawing, newCorner) : { ...drawing, selected: null };
}

function removeLoop(drawing: Drawing, number: number): Drawing {
  const { loops, isOpen } = drawing.sketch;
  const rest = loops.filter((_, other) => other !== number);
  if (!rest.some((loop) => loop.role === "parcel")) return changed(drawing, BLANK_SKETCH);
  return changed(drawing, { loops: rest, isOpen: isOpen && number < rest.length });
}

function removeCorner(drawing: Drawing, corner: CornerRef): Drawing {
  const { loops, isOpen } = drawing.sketch;
  const isLoopOpen = isOpen && corner.loop === loops.length - 1;
  return !isLoopOpen && loops[corner.loop]!.corners.length <= MIN_CORNERS
    ? removeLoop(drawing, corner.loop)
    : changed(drawing, spliced(drawing.sketch, corner, 1));
}

function nudged(sketch: Sketch, from: Position, to: Position): Sketch {
  const { corner } = nearestTo(sketch, from);
  return corner?.gapM === 0 ? spliced(sketch, corner, 1, to) : sketch;
}

/** The one place where an outline is edited, whatever the screen and the gesture. */
export function draw(drawing: Drawing, gesture: Gesture): Drawing {
  const { sketch, selected, held, earlier } = drawing;
  switch (gesture.type) {
    case "tap":
      return tap(drawing, gesture);
    case "place":
      return selected
        ? changed(drawing, spliced(sketch, selected, 1, gesture.at))
        : append(drawing, gesture.at);
    case "drag":
      return sketch.loops[gesture.corner.loop]?.corners[gesture.corner.index]
        ? { ...drawing, held: { ...gesture.corner, at: gesture.at } }
        : drawing;
    case "drop":
      return held ? changed(drawing, spliced(sketch, held, 1, held.at)) : drawing;
    case "nudge":
      return { ...drawing, sketch: nudged(sketch, gesture.from, gesture.to) };
    case "close":
      return close(drawing);
    case "begin": {
      if (sketch.isOpen) return drawing;
      const loops = [...sketch.loops, { role: gesture.role, corners: [] }];
      return changed(drawing, { loops, isOpen: true });
    }
    case "removeCorner":
      return selected ? removeCorner(drawing, selected) : drawing;
    case "removeLoop":
      return selected ? removeLoop(drawing, selected.loop) : drawing;
    case "replace":
      return changed(drawing, sketchOf(gesture.outline));
    case "undo": {
      const last = earlier[earlier.length - 1];
      return last
        ? { sketch: last, selected: null, held: null, earlier: earlier.slice(0, -1) }
        : drawing;
    }
  }
}
