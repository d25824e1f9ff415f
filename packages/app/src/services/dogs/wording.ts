import { fixAgeMs, isStale } from "@hgm/shared/rules/fix-age";
import type { Dog, DogStatus } from "@hgm/shared/schemas/dogs";
import { formatDuration } from "../../i18n/format";
import { i18n } from "../../i18n/i18n";

export function agoText(moment: string, now: number): string {
  return i18n.t("dogs:ago", { age: formatDuration(fixAgeMs(Date.parse(moment), now)) });
}

/** What a collar said minutes ago is no longer what the dog is doing. */
export function isOutOfDate(status: DogStatus, now: number): boolean {
  return isStale(Date.parse(status.readAt), now);
}

/** "Treed · 4 min", or "Last heard 2 h ago". */
export function statusText(status: DogStatus, now: number): string {
  if (isOutOfDate(status, now))
    return `${i18n.t("dogs:status.heard")} ${agoText(status.heardAt, now)}`;
  const lasted = formatDuration(fixAgeMs(Date.parse(status.stateSince), now));
  return `${i18n.t(`live:dogState.${status.state}`)} · ${lasted}`;
}

export function collarKindOf(dog: Dog): "phone" | "own" | "thirdParty" | null {
  return dog.phoneCollar ? "phone" : dog.trackerType;
}

export function summaryText(dog: Dog, now: number): string {
  if (!dog.trackerSerial) return i18n.t("dogs:status.noCollar");
  return dog.status ? statusText(dog.status, now) : i18n.t("dogs:status.notHeard");
}
