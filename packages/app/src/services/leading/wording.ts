import { formatCoordinates } from "@hgm/shared/rules/coordinates";
import type { AlarmPosition } from "@hgm/shared/schemas/leading";
import { formatDuration, formatTime } from "../../i18n/format";
import { i18n } from "../../i18n/i18n";
import { steppedAgeMs } from "../live/wording";

/** "just now" or "3 min ago" */
export function agoText(ts: string, now: number): string {
  const ageMs = steppedAgeMs(Date.parse(ts), now);
  return ageMs === 0
    ? i18n.t("leading:now")
    : i18n.t("leading:ago", { age: formatDuration(ageMs) });
}

/** An alarm outlasts its caller's account. */
export function nameText(name: string | number | undefined): string {
  return name ? String(name) : i18n.t("leading:someone");
}

/** A text message that says it all to someone who does not have the app. */
export function helpMessage(name: string, position: AlarmPosition | null): string {
  if (!position) return i18n.t("leading:help.smsNoPosition", { name });
  return i18n.t("leading:help.smsBody", {
    name,
    coordinates: formatCoordinates(position),
    accuracy: Math.round(position.accuracyM),
    time: formatTime(position.ts),
  });
}
