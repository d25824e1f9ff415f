import type { Badge, Marker } from "./contract";

/** The measures that both renderers draw markers by, in px. */
export const BADGE = {
  rim: 2,
  white: "#ffffff",
  shadow: "rgba(15,23,42,0.45)",
  iconLine: 2,
} as const;
export const LABEL = {
  padX: 6,
  padY: 2,
  radius: 6,
  lineHeight: 1.2,
  maxLetters: 24,
  quietOpacity: 0.85,
} as const;

/** The side of the square that holds a badge with its shadow, and with a pointer. */
export const frameOf = (size: number): number => size + 4;
export const pointerFrameOf = (size: number): number => size + 24;

/** The badge's shape as an SVG path round 0,0. */
export function badgePath({ shape, size }: Badge): string {
  const r = (size - BADGE.rim) / 2;
  if (shape === "circle") return `M${-r} 0a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0z`;
  if (shape === "diamond") return `M0 ${-r}L${r} 0L0 ${r}L${-r} 0z`;
  const s = r * 0.55;
  return `M${-s} ${-r}H${s}Q${r} ${-r} ${r} ${-s}V${s}Q${r} ${r} ${s} ${r}H${-s}Q${-r} ${r} ${-r} ${s}V${-s}Q${-r} ${-r} ${-s} ${-r}z`;
}

/** A tip that points north from behind a badge. */
export function pointerPath(size: number): string {
  const r = size / 2;
  return `M0 ${-r - 9}L${r * 0.6} ${-r * 0.6}H${-r * 0.6}z`;
}

/** How much the 24 px grid of an icon is scaled. */
export function iconScale({ shape, size }: Badge): number {
  return (size * (shape === "diamond" ? 0.46 : 0.62)) / 24;
}

export function badgeTextSize({ size, text = "" }: Badge): number {
  return Math.round(size * (text.length > 2 ? 0.33 : 0.42));
}

export function badgeKey({ shape, size, fill, ink, rim, icon, text, picture }: Badge): string {
  return [shape, size, fill, ink, rim, icon, text, picture].join("|");
}

export interface LabelLine {
  text: string;
  size: number;
  colour: "labelText" | "labelDetail";
  /** Replaces the palette's colour. */
  tint?: string | undefined;
}

function shortened(text: string): string {
  if (text.length <= LABEL.maxLetters) return text;
  return `${[...text].slice(0, LABEL.maxLetters - 1).join("")}…`;
}

export function labelLines(marker: Marker, fontScale: number): LabelLine[] {
  const scaled = (size: number): number => Math.round(size * Math.min(fontScale, 1.5));
  const lines: LabelLine[] = [];
  if (marker.label) {
    const size = scaled(marker.quiet ? 12 : 14);
    lines.push({ text: shortened(marker.label), size, colour: "labelText" });
  }
  if (marker.detail) {
    const text = shortened(marker.detail);
    lines.push({ text, size: scaled(12), colour: "labelDetail", tint: marker.detailColour });
  }
  return lines;
}
