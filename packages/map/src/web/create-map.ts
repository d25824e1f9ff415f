import { toLatLon, toPosition } from "@hgm/shared/geo/measure";
import { HALF_WORLD_M } from "@hgm/shared/geo/tiles";
import { defaults } from "ol/interaction/defaults.js";
import Pointer from "ol/interaction/Pointer.js";
import OlMap from "ol/Map.js";
import type MapBrowserEvent from "ol/MapBrowserEvent.js";
import { fromLonLat, toLonLat } from "ol/proj.js";
import View from "ol/View.js";
import type { Camera } from "../contract";
import { type Grip, MOVE_MS, type Stage } from "../stage";
import { MAX_ZOOM, MIN_ZOOM, type Pixel } from "../viewport";

/** OpenLayers counts zoom by tiles of 256 px, and Mapbox by 512. */
export const olZoom = (zoom: number): number => zoom + 1;

const viewOptions = ({ centre, zoom }: Camera): { center: number[]; zoom: number } => ({
  center: fromLonLat(toPosition(centre)),
  zoom: olZoom(zoom),
});

const touchOf = ({ pixel: [x = 0, y = 0] }: MapBrowserEvent): Pixel => ({ x, y });

function markerDragging(stage: Stage): Pointer {
  let grip: Grip | null = null;
  return new Pointer({
    handleDownEvent: (event) => (grip = stage.grip(touchOf(event))) !== null,
    handleDragEvent: (event) => grip?.move(touchOf(event)),
    handleUpEvent() {
      // OpenLayers itself sends the click that follows a press without a move.
      grip?.cancel();
      grip = null;
      return false;
    },
  });
}

/** An OpenLayers map that reports its gestures to the stage and follows the stage's camera. */
export function createMap(
  target: HTMLElement,
  stage: Stage,
  isDrawing: () => boolean,
): { map: OlMap; dispose: () => void } {
  const view = new View({
    ...viewOptions(stage.moves.get()),
    minZoom: olZoom(MIN_ZOOM),
    maxZoom: olZoom(MAX_ZOOM),
    enableRotation: false,
    extent: [-HALF_WORLD_M, -HALF_WORLD_M, HALF_WORLD_M, HALF_WORLD_M],
  });
  const dragging = markerDragging(stage);
  const interactions = defaults({ altShiftDragRotate: false, pinchRotate: false }).extend([
    dragging,
  ]);
  const map = new OlMap({ target, view, interactions, controls: [], moveTolerance: 5 });

  const readCamera = (): void =>
    stage.cameraMoved({
      centre: toLatLon(toLonLat(view.getCenter()!)),
      zoom: view.getZoom()! - olZoom(0),
    });
  map.on("postrender", readCamera);
  map.on("moveend", () => {
    readCamera();
    stage.cameraRested();
  });
  map.on("click", (event) => stage.tap(touchOf(event)));
  // Returning false keeps the event from the interaction that zooms.
  map.on("dblclick", () => !isDrawing());
  map.on("pointerdrag", () => void (view.getInteracting() && stage.userMoved()));
  map.on("pointermove", (event) => {
    if (event.dragging) return;
    const plain = isDrawing() ? "crosshair" : "";
    target.style.cursor = stage.hasMarkerAt(touchOf(event)) ? "pointer" : plain;
  });

  const stopFollowing = stage.moves.subscribe(() => {
    const move = stage.moves.get();
    view.cancelAnimations();
    view.animate({ ...viewOptions(move), duration: move.animate ? MOVE_MS : 0 });
  });
  return {
    map,
    dispose() {
      stopFollowing();
      map.dispose();
    },
  };
}
