import { distanceM, travel } from "@hgm/shared/geo/measure";
import { expect, test, vi } from "vitest";
import type { MapLayer, MapViewProps, Marker } from "../src/contract";
import { arrange } from "../src/scene";
import { createStage } from "../src/stage";
import { pointAt, projectorOf } from "../src/viewport";

const CENTRE = { lat: 61, lon: 12 };
const MIDDLE = { x: 200, y: 400 };
const badge = { shape: "circle", size: 30, fill: "#000" } as const;

function stageWith(layers: MapLayer[], more: Partial<MapViewProps> = {}) {
  const props = {
    layers,
    initial: { centre: CENTRE, zoom: 14 },
    onPress: vi.fn(),
    onDrag: vi.fn(),
    ...more,
  };
  return { ...props, stage: createStage({ width: 400, height: 800 }, () => props as MapViewProps) };
}

test("the scale is true, and bounds are fitted clear of the padding", () => {
  const { stage } = stageWith([], { padding: { bottom: 500 } });
  const view = stage.viewport();
  const across = distanceM(pointAt(view, MIDDLE), pointAt(view, { ...MIDDLE, x: 300 }));
  expect(across / (100 * view.metresPerPixel)).toBeCloseTo(1, 2);

  stage.show({ bounds: [11.9, 60.9, 12, 61] }, { animate: false });
  const project = projectorOf(stage.viewport());
  expect(project({ lat: 61, lon: 12 }).y).toBeCloseTo(28);
  expect(project({ lat: 60.9, lon: 12 }).y).toBeCloseTo(300 - 28);
});

test("a frame keeps its own margins, and shrinks them where they would take over half", () => {
  const { stage } = stageWith([]);
  const edges = (margin: { left: number; right: number }) => {
    stage.show({ bounds: [11.9, 61, 12, 61], margin }, { animate: false });
    return [11.9, 12].map((lon) => Math.round(projectorOf(stage.viewport())({ lat: 61, lon }).x));
  };
  expect(edges({ left: 20, right: 100 })).toEqual([20, 300]);
  expect(edges({ left: 100, right: 300 })).toEqual([50, 250]);
});

test("a tap finds the nearest marker before the shapes, and passes through passive layers", () => {
  const geometry = {
    type: "Polygon",
    coordinates: [
      [
        [11, 60],
        [13, 60],
        [12, 62],
        [11, 60],
      ],
    ],
  };
  const shapes = [{ type: "Feature", id: "land", properties: {}, geometry }];
  const markers = [
    { id: "near", ...travel(CENTRE, 0, 10) },
    { id: "next", ...travel(CENTRE, 0, 40) },
    { id: "far", ...travel(CENTRE, 0, 200) },
  ];
  const { stage, onPress } = stageWith([
    { id: "a", content: { shapes, markers } },
    { id: "b", passive: true, content: { markers } },
  ] as MapLayer[]);
  stage.tap(MIDDLE);
  expect(vi.mocked(onPress).mock.calls[0]![0].hits).toEqual(
    ["near", "next", "land"].map((id) => ({ layerId: "a", id })),
  );
});

test("a dragged marker keeps its offset from the finger, and a still finger taps", () => {
  const { stage, onDrag, onPress } = stageWith([
    { id: "a", content: { markers: [{ id: "m", ...CENTRE, draggable: true }] } },
  ]);
  expect(stage.grip({ x: 100, y: 400 })).toBeNull();
  stage.grip(MIDDLE)!.release();
  expect(onPress).toHaveBeenCalledOnce();

  const grip = stage.grip({ x: 210, y: 400 })!;
  grip.move({ x: 260, y: 400 });
  grip.release();
  const drags = vi.mocked(onDrag).mock.calls.map(([drag]) => drag);
  expect(drags.map(({ phase }) => phase)).toEqual(["start", "move", "end"]);
  expect(projectorOf(stage.viewport())(drags[2]!.point).x).toBeCloseTo(250);
});

test("labels never overlap, and crowding drops no hunter's badge", () => {
  const crowd = (count: number, more: Partial<Marker>): Marker[] =>
    Array.from({ length: count }, (_, i) => ({
      id: `${i}`,
      ...travel(CENTRE, i * 137.5, Math.sqrt(i) * 40),
      badge,
      label: `Name ${i}`,
      ...more,
    }));
  const hunters = crowd(50, { detail: "5 s" });
  hunters[49]!.priority = 9;
  const layers = [
    { id: "stands", content: { markers: crowd(5000, { quiet: true }) } },
    { id: "party", content: { markers: hunters } },
  ];
  const { markers, labels } = arrange(layers, stageWith([]).stage.viewport(), {
    marginPx: 0,
    fontScale: 1,
    widthOf: ({ text }) => text.length * 8,
  });
  expect(markers.filter(({ key }) => key.startsWith("party"))).toHaveLength(50);
  expect(labels[0]!.key).toBe("party/49");
  expect(labels.length).toBeGreaterThan(10);
  for (const [index, { box: a }] of labels.entries()) {
    for (const { box: b } of labels.slice(index + 1)) {
      expect(a.maxX < b.minX || b.maxX < a.minX || a.maxY < b.minY || b.maxY < a.minY).toBe(true);
    }
  }
});

test("a label at the screen's edge moves to a side where it is whole", () => {
  const view = stageWith([]).stage.viewport();
  const marker = { id: "dog", ...pointAt(view, { x: 380, y: 400 }), badge, label: "Tass · stale" };
  const options = { marginPx: 0, fontScale: 1, widthOf: () => 120 };
  const { labels } = arrange([{ id: "party", content: { markers: [marker] } }], view, options);
  expect(labels[0]!.side).toEqual([-1, 0]);
  expect(labels[0]!.box.maxX).toBeLessThan(400);
});

test("a hunter's name takes a side where it covers no stand", () => {
  const view = stageWith([]).stage.viewport();
  const stand = { id: "4", ...pointAt(view, { x: 230, y: 430 }), badge, quiet: true };
  const hunter = { id: "bo", ...CENTRE, badge, label: "Bo Lund" };
  const options = { marginPx: 0, fontScale: 1, widthOf: () => 80 };
  const { labels } = arrange([{ id: "all", content: { markers: [stand, hunter] } }], view, options);
  expect(labels.map(({ side }) => side)).toEqual([[0, -1]]);
});
