import fc from "fast-check";
import { expect, test } from "vitest";
import { draw, type Gesture, startDrawing } from "../src/drawing/machine";
import { outlineOfSketch } from "../src/drawing/sketch";
import { outlineFault } from "../src/geo/outline";

/** In units of 111 m at the equator, on a map where a unit is 111 px. */
const at = (x, y) => [x / 1000, y / 1000];
const tap = (x, y): Gesture => ({ type: "tap", at: at(x, y), metresPerPixel: 1 });
const after = (...gestures: Gesture[]) => gestures.reduce(draw, startDrawing(null));
const cornersAfter = (...gestures) => after(...gestures).sketch.loops.map((loop) => loop.corners);
const SQUARE = [tap(0, 0), tap(9, 0), tap(9, 9), tap(0, 9), tap(0.1, 0)];

test("the first corner closes a loop, but not one of two corners", () => {
  expect(after(...SQUARE).sketch).toMatchObject({
    isOpen: false,
    loops: [{ corners: { length: 4 } }],
  });
  expect(after(tap(0, 0), tap(9, 0), tap(0, 0)).sketch.isOpen).toBe(true);
});

test("a tap on an edge inserts a corner, and one elsewhere leaves a closed loop alone", () => {
  expect(cornersAfter(...SQUARE, tap(0.05, 4), tap(4, 4))).toEqual([
    [at(0, 0), at(9, 0), at(9, 9), at(0, 9), at(0.05, 4)],
  ]);
});

test("a whole drag is one step to undo", () => {
  const drag = (x, y): Gesture => ({ type: "drag", corner: { loop: 0, index: 2 }, at: at(x, y) });
  const dragged = after(...SQUARE, drag(10, 10), drag(12, 12), { type: "drop" });
  expect(dragged.sketch.loops[0]!.corners[2]).toEqual(at(12, 12));
  expect(draw(dragged, { type: "undo" }).sketch).toEqual(after(...SQUARE).sketch);
});

test("a nudge corrects a corner without a step of its own", () => {
  const nudge = (x): Gesture => ({ type: "nudge", from: at(x, 0), to: at(8, 1) });
  expect(cornersAfter(tap(0, 0), tap(9, 0), nudge(9), nudge(5))).toEqual([[at(0, 0), at(8, 1)]]);
  expect(cornersAfter(tap(0, 0), tap(9, 0), nudge(9), { type: "undo" })).toEqual([[at(0, 0)]]);
});

test("an enclave goes to the parcel round it, and a triangle goes with one of its corners", () => {
  const gestures: Gesture[] = [
    ...SQUARE,
    { type: "begin", role: "parcel" },
    tap(9, 0),
    tap(20, 0),
    tap(20, 9),
    tap(9, 9),
    { type: "close" },
    { type: "begin", role: "enclave" },
    tap(12, 2),
    tap(15, 2),
    tap(14, 5),
    { type: "close" },
  ];
  const outline = outlineOfSketch(after(...gestures).sketch)!;
  expect(outline.coordinates.map((parcel) => parcel.length)).toEqual([1, 2]);
  expect(outlineFault(outline)).toBeNull();
  expect(cornersAfter(...gestures, tap(14, 5), { type: "removeCorner" })).toHaveLength(2);
});

test("any gestures leave closed loops whole, and undo leads back to the start", () => {
  const small = fc.integer({ min: 0, max: 4 });
  const gesture = fc.oneof(
    { weight: 5, arbitrary: fc.tuple(small, small).map(([x, y]) => tap(x, y)) },
    fc.tuple(small, small).map(([loop, index]): Gesture => ({
      type: "drag",
      corner: { loop, index },
      at: at(index, loop),
    })),
    fc.constantFrom<Gesture>(
      { type: "begin", role: "parcel" },
      { type: "begin", role: "enclave" },
      { type: "place", at: at(7, 7) },
    ),
    {
      weight: 2,
      arbitrary: fc
        .constantFrom(...(["drop", "close", "removeCorner", "removeLoop", "undo"] as const))
        .map((type) => ({ type })),
    },
  );
  fc.assert(
    fc.property(fc.array(gesture, { minLength: 20, maxLength: 80 }), (gestures) => {
      const drawing = after(...gestures);
      const { loops, isOpen } = drawing.sketch;
      expect((isOpen ? loops.slice(0, -1) : loops).every((loop) => loop.corners.length >= 3)).toBe(
        true,
      );
      expect(drawing.earlier.reduce((now) => draw(now, { type: "undo" }), drawing).sketch).toEqual(
        startDrawing(null).sketch,
      );
    }),
    { seed: 7, numRuns: 300 },
  );
});
