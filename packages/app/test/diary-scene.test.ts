import { distanceM, travel } from "@hgm/shared/geo/measure";
import type { Bounds } from "@hgm/shared/geo/rings";
import type { LatLon } from "@hgm/shared/schemas/common";
import type { DiaryEntry } from "@hgm/shared/schemas/diary";
import { sceneOf } from "../src/services/diary/scene";

const STAND = { lat: 60.9, lon: 11.7 };
const ring = [
  [11.6, 60.8],
  [11.8, 60.8],
  [11.8, 61],
  [11.6, 60.8],
];
const ground = { boundary: { type: "Polygon", coordinates: [ring] } };

function sizeOfScene(...events: LatLon[]) {
  const scene = sceneOf({ ground, events } as DiaryEntry, []) as { bounds: Bounds };
  const [west, south, east, north] = scene.bounds;
  const corner = { lat: south, lon: west };
  return [
    { ...corner, lon: east },
    { ...corner, lat: north },
  ].map((other) => Math.round(distanceM(corner, other) / 100) / 10);
}

it("shows the land around a hunt that never left its stand", () => {
  expect(sizeOfScene(STAND, travel(STAND, 90, 10))).toEqual([1.2, 1.2]);
});

it("shows all of a long hunt", () => {
  expect(sizeOfScene(STAND, travel(STAND, 0, 4000))).toEqual([1.2, 4]);
});
