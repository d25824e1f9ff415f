import type { Badge, MapLayer, Viewport } from "../contract";
import { badgeKey, type LabelLine } from "../marker-look";
import type { MapPalette } from "../palette";
import { arrange, type Scene } from "../scene";
import { fontOf, paintBadge, paintLabel, paintPointer } from "./paint";

const MARGIN_PX = 60;
const MAX_REMEMBERED = 2000;

function remembered<Value>(cache: Map<string, Value>, key: string, make: () => Value): Value {
  let value = cache.get(key);
  if (value === undefined) {
    if (cache.size >= MAX_REMEMBERED) cache.clear();
    cache.set(key, (value = make()));
  }
  return value;
}

export type DrawMarkers = (
  layers: readonly MapLayer[],
  viewport: Viewport,
  colours: MapPalette,
) => void;

/** Markers have a canvas of their own, so that a new fix does not repaint the tiles and borders. */
export function markerPainter(canvas: HTMLCanvasElement, onPictureLoad: () => void): DrawMarkers {
  const context = canvas.getContext("2d")!;
  const badges = new Map<string, HTMLCanvasElement>();
  const widths = new Map<string, number>();
  const fontScale = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
  let scene: Scene | undefined;

  const widthOf = ({ text, size }: LabelLine): number =>
    remembered(widths, `${size} ${text}`, () => {
      context.font = fontOf(size);
      return context.measureText(text).width;
    });

  const imageOf = (badge: Badge, ratio: number): HTMLCanvasElement =>
    remembered(badges, `${ratio} ${badgeKey(badge)}`, () => {
      const image = document.createElement("canvas");
      paintBadge(image, badge, ratio);
      if (badge.picture) {
        const picture = new Image();
        picture.onload = () => {
          paintBadge(image, badge, ratio, picture);
          onPictureLoad();
        };
        picture.src = badge.picture;
      }
      return image;
    });

  return (layers, viewport, colours) => {
    const ratio = window.devicePixelRatio;
    const [width, height] = [
      Math.round(viewport.width * ratio),
      Math.round(viewport.height * ratio),
    ];
    if (canvas.width !== width || canvas.height !== height)
      Object.assign(canvas, { width, height });
    context.setTransform(ratio, 0, 0, ratio, 0, 0);
    context.clearRect(0, 0, viewport.width, viewport.height);
    scene = arrange(layers, viewport, { marginPx: MARGIN_PX, fontScale, widthOf, previous: scene });

    for (const placed of scene.markers) {
      const { badge, heading } = placed.marker;
      if (!badge) continue;
      if (heading !== undefined) paintPointer(context, placed, badge, heading);
      const image = imageOf(badge, ratio);
      const side = image.width / ratio;
      // On whole device pixels, where the badge stays sharp.
      const edge = (middle: number): number => Math.round((middle - side / 2) * ratio) / ratio;
      context.drawImage(image, edge(placed.x), edge(placed.y), side, side);
    }
    for (const label of scene.labels) paintLabel(context, label, colours);
  };
}
