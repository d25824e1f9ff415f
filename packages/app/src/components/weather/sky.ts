import type { IconName } from "../ui/Icon";

/** Each sky with the last WMO weather code that means it, its icon by day, and that by night. */
const SKIES = [
  [1, "clear", "sunny-outline", "moon-outline"],
  [2, "partly", "partly-sunny-outline", "cloudy-night-outline"],
  [3, "cloudy", "cloud-outline"],
  [48, "fog", "reorder-four-outline"],
  [67, "rain", "rainy-outline"],
  [77, "snow", "snow-outline"],
  [82, "rain", "rainy-outline"],
  [86, "snow", "snow-outline"],
  [99, "thunder", "thunderstorm-outline"],
] as const;

export interface Sky {
  name: (typeof SKIES)[number][1];
  icon: IconName;
}

export function skyOf(code: number | null, isLight: boolean): Sky | null {
  const sky = code === null ? undefined : SKIES.find(([last]) => code <= last);
  if (!sky) return null;
  const [, name, byDay, byNight = byDay] = sky;
  return { name, icon: isLight ? byDay : byNight };
}
