export const lightPalette = {
  page: "#ffffff",
  surface: "#ffffff",
  muted: "#f1f5f9",
  text: "#0f172a",
  secondary: "#334155",
  faint: "#475569",
  divider: "#e2e8f0",
  inputBorder: "#64748b",
  green: "#15803d",
  amber: "#b45309",
  red: "#b91c1c",
  greenSoft: "#f0fdf4",
  amberSoft: "#fffbeb",
  redSoft: "#fef2f2",
  /** Text and icons on a green, amber or red fill. */
  onAccent: "#ffffff",
  scrim: "rgba(15, 23, 42, 0.45)",
  /** The same in both themes: QR codes, and the ground behind pictures and video. */
  white: "#ffffff",
  black: "#000000",
};

export type Colors = typeof lightPalette;

export const darkPalette: Colors = {
  ...lightPalette,
  page: "#0a0a0a",
  surface: "#171717",
  muted: "#262626",
  text: "#f5f5f5",
  secondary: "#cbd5e1",
  faint: "#94a3b8",
  divider: "#2a2a2a",
  inputBorder: "#94a3b8",
  green: "#22c55e",
  amber: "#f59e0b",
  red: "#f87171",
  greenSoft: "#0c2616",
  amberSoft: "#2b1d05",
  redSoft: "#2f1111",
  onAccent: "#0a0a0a",
  scrim: "rgba(0, 0, 0, 0.65)",
};

export type Tone = "neutral" | "green" | "amber" | "red";

/** A tone's ink, and the soft fill on which that ink is readable. */
export function toneColors(colors: Colors, tone: Tone): { ink: string; fill: string } {
  if (tone === "neutral") return { ink: colors.secondary, fill: colors.muted };
  return { ink: colors[tone], fill: colors[`${tone}Soft`] };
}
