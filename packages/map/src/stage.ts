import type { LatLon } from "@hgm/shared/schemas/common";
import type { Camera, CameraTarget, MapDrag, MapHandle, MapViewProps, Viewport } from "./contract";
import { createFeed, type Feed } from "./feed";
import { hitsAt, markersAt } from "./hit-test";
import { cameraShowing, clampZoom, pointAt, projectorOf, viewportOf } from "./viewport";
import type { Pixel, Size } from "./viewport";

export interface CameraMove extends Camera {
  animate: boolean;
}

/** A finger on a draggable marker. If it lifts without having moved, that was a tap. */
export interface Grip {
  move(touch: Pixel): void;
  release(): void;
  cancel(): void;
}

/** All that a map does apart from drawing. A renderer reports to it and follows its camera. */
export interface Stage extends MapHandle {
  moves: Feed<CameraMove>;
  /** The view when it last came to rest. */
  rested: Feed<Viewport>;
  viewport(): Viewport;
  resize(size: Size): void;
  cameraMoved(camera: Camera): void;
  cameraRested(): void;
  userMoved(): void;
  tileFailed(id: string): void;
  tap(touch: Pixel): void;
  grip(touch: Pixel): Grip | null;
  hasMarkerAt(touch: Pixel): boolean;
}

export type RendererProps = Omit<MapViewProps, "ref"> & { stage: Stage };

export const MOVE_MS = 300;
const DRAG_SLOP_PX = 5;
const OPENING_ZOOM = 14;

export function createStage(firstSize: Size, props: () => MapViewProps): Stage {
  const showing = (target: CameraTarget, size: Size, zoom: number): Camera =>
    cameraShowing(target, size, props().padding ?? {}, zoom);
  let viewport = viewportOf(showing(props().initial, firstSize, OPENING_ZOOM), firstSize);
  const moves = createFeed<CameraMove>({ ...viewport, animate: false });
  const rested = createFeed(viewport);
  /** Where a move under way will end, so that a second order builds on the first. */
  let heading: Camera | null = null;

  function moveTo(camera: Camera, animate: boolean): void {
    heading = camera;
    if (!animate) viewport = viewportOf(camera, viewport);
    moves.set({ ...camera, animate });
  }

  function tap(touch: Pixel): void {
    const hits = hitsAt(props().layers, viewport, touch);
    const { metresPerPixel } = viewport;
    props().onPress?.({
      point: pointAt(viewport, touch),
      hit: hits[0] ?? null,
      hits,
      metresPerPixel,
    });
  }

  function grip(start: Pixel): Grip | null {
    const held = markersAt(props().layers, viewport, start).find(({ marker }) => marker.draggable);
    if (!held) return null;
    const origin = projectorOf(viewport)(held.marker);
    const { layerId, id } = held;
    const report = (phase: MapDrag["phase"], point: LatLon): void =>
      props().onDrag?.({ layerId, id, phase, point, metresPerPixel: viewport.metresPerPixel });
    let reached: LatLon | null = null;
    return {
      move({ x, y }) {
        const [right, down] = [x - start.x, y - start.y];
        if (!reached && Math.hypot(right, down) < DRAG_SLOP_PX) return;
        if (!reached) report("start", { lat: held.marker.lat, lon: held.marker.lon });
        // The marker keeps its offset from the finger, and so does not jump under it.
        reached = pointAt(viewport, { x: origin.x + right, y: origin.y + down });
        report("move", reached);
      },
      release: () => (reached ? report("end", reached) : tap(start)),
      cancel: () => void (reached && report("end", reached)),
    };
  }

  return {
    moves,
    rested,
    tap,
    grip,
    viewport: () => viewport,
    show(target, { animate = true } = {}) {
      moveTo(showing(target, viewport, (heading ?? viewport).zoom), animate);
    },
    zoomBy(levels) {
      const { centre, zoom } = heading ?? viewport;
      moveTo({ centre, zoom: clampZoom(zoom + levels) }, true);
    },
    restore: ({ centre, zoom }) => moveTo({ centre, zoom }, true),
    resize(size) {
      if (size.width === viewport.width && size.height === viewport.height) return;
      viewport = viewportOf(viewport, size);
      rested.set(viewport);
    },
    cameraMoved(camera) {
      viewport = viewportOf(camera, viewport);
    },
    cameraRested() {
      heading = null;
      const last = rested.get();
      const isSame = last.bounds.every((edge, index) => edge === viewport.bounds[index]);
      if (!isSame) rested.set(viewport);
    },
    userMoved() {
      heading = null;
      props().onUserMove?.();
    },
    tileFailed: (id) => props().onTileError?.(id),
    hasMarkerAt: (touch) => markersAt(props().layers, viewport, touch).length > 0,
  };
}
