import type { Badge } from "../contract";
import {
  BADGE,
  badgePath,
  badgeTextSize,
  frameOf,
  iconScale,
  LABEL,
  pointerPath,
} from "../marker-look";
import type { MapPalette } from "../palette";
import type { PlacedLabel } from "../scene";
import type { Pixel } from "../viewport";

type Context = CanvasRenderingContext2D;

export function fontOf(size: number): string {
  return `600 ${size}px -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif`;
}

function paintOutlined(context: Context, path: Path2D, { fill, rim }: Badge): void {
  context.lineJoin = "round";
  context.strokeStyle = BADGE.shadow;
  context.lineWidth = BADGE.rim + 1.5;
  context.stroke(path);
  context.fillStyle = fill;
  context.fill(path);
  context.strokeStyle = rim ?? BADGE.white;
  context.lineWidth = BADGE.rim;
  context.stroke(path);
}

function paintPicture(context: Context, badge: Badge, picture: HTMLImageElement): void {
  const scale = badge.size / Math.min(picture.naturalWidth, picture.naturalHeight);
  const [width, height] = [picture.naturalWidth * scale, picture.naturalHeight * scale];
  context.clip(new Path2D(badgePath({ ...badge, size: badge.size - BADGE.rim })));
  context.drawImage(picture, -width / 2, -height / 2, width, height);
}

export function paintBadge(
  canvas: HTMLCanvasElement,
  badge: Badge,
  ratio: number,
  picture?: HTMLImageElement,
): void {
  canvas.width = canvas.height = Math.ceil(frameOf(badge.size) * ratio);
  const context = canvas.getContext("2d")!;
  context.setTransform(ratio, 0, 0, ratio, canvas.width / 2, canvas.height / 2);
  paintOutlined(context, new Path2D(badgePath(badge)), badge);
  context.fillStyle = context.strokeStyle = badge.ink ?? BADGE.white;
  if (picture) {
    paintPicture(context, badge, picture);
  } else if (badge.text) {
    context.font = fontOf(badgeTextSize(badge));
    context.textAlign = "center";
    context.textBaseline = "middle";
    context.fillText(badge.text, 0, 1);
  } else if (badge.icon) {
    context.scale(iconScale(badge), iconScale(badge));
    context.translate(-12, -12);
    context.lineCap = "round";
    context.lineWidth = BADGE.iconLine;
    context.stroke(new Path2D(badge.icon));
  }
}

export function paintPointer(
  context: Context,
  { x, y }: Pixel,
  badge: Badge,
  heading: number,
): void {
  context.save();
  context.translate(x, y);
  context.rotate((heading * Math.PI) / 180);
  paintOutlined(context, new Path2D(pointerPath(badge.size)), badge);
  context.restore();
}

export function paintLabel(context: Context, label: PlacedLabel, colours: MapPalette): void {
  const { box, width, height, lines, marker } = label;
  const [left, top] = [Math.round(box.minX), Math.round(box.minY)];
  context.beginPath();
  context.roundRect(left, top, width, height, LABEL.radius);
  context.globalAlpha = marker.quiet ? LABEL.quietOpacity : 1;
  context.fillStyle = colours.labelFill;
  context.fill();
  context.globalAlpha = 1;
  if (!marker.quiet) {
    context.strokeStyle = colours.border;
    context.lineWidth = 1;
    context.stroke();
  }
  context.textAlign = "center";
  context.textBaseline = "middle";
  let y = top + LABEL.padY + 0.5;
  for (const line of lines) {
    const lineHeight = line.size * LABEL.lineHeight;
    context.font = fontOf(line.size);
    context.fillStyle = line.tint ?? colours[line.colour];
    context.fillText(line.text, left + width / 2, y + lineHeight / 2);
    y += lineHeight;
  }
}
