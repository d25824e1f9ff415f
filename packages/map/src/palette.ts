import type { Scheme } from "./contract";

const LIGHT = {
  land: "#eef1e8",
  water: "#cfe2ee",
  border: "#a8b2a0",
  grid: "#dde3d4",
  /** Drawn under lines, so that they read on any base map. */
  casing: "#ffffff",
  labelFill: "#ffffff",
  labelText: "#0f172a",
  labelDetail: "#475569",
  boundary: "#15803d",
  subarea: "#7c3aed",
  outOfBounds: "#b91c1c",
  stand: "#78350f",
  pin: "#475569",
  draft: "#1d4ed8",
  own: "#1d4ed8",
  stale: "#64748b",
  caution: "#b45309",
  danger: "#b91c1c",
};

export type MapPalette = typeof LIGHT;

const DARK: MapPalette = {
  ...LIGHT,
  land: "#252d26",
  water: "#14222e",
  border: "#566259",
  grid: "#2f3830",
  casing: "#0a0a0a",
  labelFill: "#171717",
  labelText: "#f5f5f5",
  labelDetail: "#cbd5e1",
  boundary: "#22c55e",
  subarea: "#a78bfa",
  outOfBounds: "#f87171",
  stand: "#92400e",
  draft: "#60a5fa",
  own: "#2563eb",
  caution: "#f59e0b",
  danger: "#f87171",
};

export const PALETTES: Record<Scheme, MapPalette> = { light: LIGHT, dark: DARK };
