import { compassPoint } from "@hgm/shared/geo/compass";
import { bearingDeg, distanceM, formatDistance } from "@hgm/shared/geo/measure";
import { fixAgeMs, isStale } from "@hgm/shared/rules/fix-age";
import type { DangerReason, DoubtReason, Finding } from "@hgm/shared/rules/shot-check";
import type { LatLon } from "@hgm/shared/schemas/common";
import type { SubjectFix } from "@hgm/shared/schemas/fix";
import { currentLocale, formatDuration } from "../../i18n/format";
import { i18n } from "../../i18n/i18n";

/** Ages move in steps of this, since fifty labels that tick each second cannot be read. */
export const AGE_STEP_MS = 10_000;

export function steppedAgeMs(takenAt: number, now: number): number {
  return Math.floor(fixAgeMs(takenAt, now) / AGE_STEP_MS) * AGE_STEP_MS;
}

/** Wording is the dearest part of an update, and most fixes say the same few things. */
const fixTexts = new Map<string, string>();
const MOST_KEPT = 500;

/** "now", "Barking · 20 s" or "stale · 3 min". A stale dog's last state is no longer news. */
export function fixText({ at, state }: Pick<SubjectFix, "at" | "state">, now: number): string {
  const ageMs = steppedAgeMs(at, now);
  const stale = isStale(at, now);
  const key = `${i18n.language} ${state} ${stale} ${ageMs}`;
  const known = fixTexts.get(key);
  if (known) return known;

  const age = ageMs === 0 ? i18n.t("live:fix.now") : formatDuration(ageMs);
  const news = stale ? i18n.t("live:fix.stale") : state && i18n.t(`live:dogState.${state}`);
  const text = news ? `${news} · ${age}` : age;
  if (fixTexts.size >= MOST_KEPT) fixTexts.clear();
  fixTexts.set(key, text);
  return text;
}

export function distanceText(metres: number): string {
  return formatDistance(metres, currentLocale());
}

export function directionText(degrees: number): string {
  return i18n.t(`live:compass.${compassPoint(degrees)}`);
}

/** "850 m NE" */
export function wayText(from: LatLon, to: LatLon): string {
  return `${distanceText(distanceM(from, to))} ${directionText(bearingDeg(from, to))}`;
}

const MOST_NAMED = 3;

/** The first few findings in words, with all who cannot be placed in one line. */
export function findingLines(findings: Finding<DangerReason | DoubtReason>[]): string[] {
  const lines = findings
    .filter(({ reason }) => reason !== "unplaced")
    .map(({ reason, name = "", distanceM: metres = 0 }) =>
      i18n.t(`live:finding.${reason}`, { name, distance: distanceText(metres) }),
    );
  const unplaced = findings.filter(({ reason }) => reason === "unplaced");
  if (unplaced.length > 0) {
    const names = abridge(unplaced.map(({ name }) => name ?? "")).join(", ");
    lines.push(i18n.t("live:finding.unplaced", { name: names }));
  }
  return abridge(lines);
}

function abridge(items: string[]): string[] {
  const rest = items.length - MOST_NAMED;
  return rest > 0 ? [...items.slice(0, MOST_NAMED), i18n.t("live:finding.more", { rest })] : items;
}
