import type { MapLayer, Viewport } from "@hgm/map/contract";
import { cornersLayer, handledCorners, sketchLayer } from "@hgm/map/layers/sketch";
import { draw, type Drawing, type Gesture, startDrawing } from "@hgm/shared/drawing/machine";
import { outlineOfSketch } from "@hgm/shared/drawing/sketch";
import { clipTo, type OutlineFault, outlineFault } from "@hgm/shared/geo/outline";
import { parcelsOf } from "@hgm/shared/geo/rings";
import type { Outline } from "@hgm/shared/schemas/geometry";
import type { Area, AreaKind, Ground } from "@hgm/shared/schemas/ground";
import { useCallback, useMemo, useState } from "react";
import { useScheme } from "../map/use-scheme";

export type OutlineTarget = "boundary" | AreaKind;
export type Fit = "inside" | "sticksOut" | "outside";

interface Subject {
  target: OutlineTarget;
  /** The area that is being reshaped. */
  area?: Area;
}

export interface OutlineTask extends Subject {
  drawing: Drawing;
  outline: Outline | null;
  fault: OutlineFault | null;
  /** How an area lies to the boundary. */
  fit: Fit;
  layers: MapLayer[];
  send(gesture: Gesture): void;
}

/** Clipping more corners than this after every tap would stall the map; the server still does it. */
const PREVIEW_CORNERS = 400;

function fitOf(shape: Outline, boundary: Outline): Fit {
  if (parcelsOf(shape).flat(2).length > PREVIEW_CORNERS) return "inside";
  const { geometry, clipped } = clipTo(shape, boundary);
  if (!geometry) return "outside";
  return clipped ? "sticksOut" : "inside";
}

/** The outline that is being drawn, if one is. A new ground starts with its boundary. */
export function useOutlineTask(
  ground: Ground | null,
  viewport: Viewport | null,
): { task: OutlineTask | null; start(subject: Subject): void; end(): void } {
  const scheme = useScheme();
  const [state, setState] = useState<(Subject & { drawing: Drawing }) | null>(() =>
    ground ? null : { target: "boundary", drawing: startDrawing(null) },
  );
  const send = useCallback(
    (gesture: Gesture) => setState((now) => now && { ...now, drawing: draw(now.drawing, gesture) }),
    [],
  );

  const drawing = state?.drawing;
  const sketch = drawing?.sketch;
  const boundary = state?.target === "boundary" ? undefined : ground?.boundary;
  const checked = useMemo(() => {
    const outline = sketch ? outlineOfSketch(sketch) : null;
    const fault = outline && outlineFault(outline);
    const fit = outline && !fault && boundary ? fitOf(outline, boundary) : "inside";
    return { outline, fault, fit };
  }, [sketch, boundary]);
  const { outline, fault } = checked;
  const lines = useMemo(
    () => sketch && sketchLayer(sketch, fault ? null : outline, scheme),
    [sketch, outline, fault, scheme],
  );
  const handled = useMemo(
    () => (sketch && viewport ? handledCorners(sketch, viewport) : []),
    [sketch, viewport],
  );
  // Halfway round a bent outline, the way back to the start often crosses it. That is no fault yet.
  const faultAt = sketch?.isOpen ? undefined : fault?.at;
  const layers = useMemo(
    () => (drawing && lines ? [lines, cornersLayer(drawing, handled, faultAt, scheme)] : []),
    [drawing, lines, handled, faultAt, scheme],
  );

  return {
    task: state && { ...state, ...checked, layers, send },
    start(subject) {
      const present =
        subject.target === "boundary" ? ground?.boundary : subject.area?.drawnGeometry;
      setState({ ...subject, drawing: startDrawing(present ?? null) });
    },
    end: () => setState(null),
  };
}
