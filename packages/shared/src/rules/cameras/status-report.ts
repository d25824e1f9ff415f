import { HOUR_MS } from "../../time";

/** What a camera tells about itself. Each make reports a different part of it. */
export interface CameraReport {
  batteryPct?: number;
  batteryV?: number;
  signalPct?: number;
  temperatureC?: number;
  cardFreePct?: number;
}

export const LOW_BATTERY_PCT = 20;
/** Reports are a few hundred characters long; a long mail is read only this far. */
export const REPORT_CHARS = 8000;

const NUMBER = String.raw`(-?\d{1,7}(?:[.,]\d{1,3})?)`;
const field = (keys: string, value: string) =>
  new RegExp(String.raw`(?:^|[^a-z])(?:${keys})[ \t]{0,8}[:=：][ \t]{0,8}${value}`, "i");

const BATTERY = field("battery(?: level)?|batt?|bp", `${NUMBER} ?(%|v)`);
const CSQ = field("csq", String.raw`(\d{1,2})(?!\d)`);
const SIGNAL = field("signal(?: strength)?", `${NUMBER} ?%`);
const TEMPERATURE = field("temp(?:erature)?", `${NUMBER} ?°? ?(℃|℉|c|f)`);
const CARD = field("sd", `${NUMBER} ?([mg])b? ?/ ?${NUMBER} ?([mg])`);

const RANGES: Record<keyof CameraReport, [min: number, max: number, decimals: number]> = {
  batteryPct: [0, 100, 0],
  batteryV: [1, 30, 2],
  signalPct: [0, 100, 0],
  temperatureC: [-60, 80, 0],
  cardFreePct: [0, 100, 0],
};

/** Rounds the values, and leaves out those that are absent or absurd. */
export function plausibleReport(report: CameraReport): CameraReport {
  const kept = Object.entries(RANGES).flatMap(([key, [min, max, decimals]]) => {
    const value = report[key as keyof CameraReport] ?? NaN;
    return value >= min && value <= max ? [[key, Number(value.toFixed(decimals)) + 0]] : [];
  });
  return Object.fromEntries(kept);
}

const numberOf = (text = "") => Number.parseFloat(text.replace(",", "."));
const megabytes = (text = "", unit = "") => numberOf(text) * (/g/i.test(unit) ? 1024 : 1);

/** Reads a daily report, a mail's text or an EXIF comment. */
export function readReport(fullText: string): CameraReport {
  const text = fullText.slice(0, REPORT_CHARS);
  const [, charge, chargeUnit] = BATTERY.exec(text) ?? [];
  const [, degrees, scale = ""] = TEMPERATURE.exec(text) ?? [];
  const [, free, freeUnit, size, sizeUnit] = CARD.exec(text) ?? [];
  const celsius = /[f℉]/i.test(scale) ? (numberOf(degrees) - 32) / 1.8 : numberOf(degrees);
  // A modem's CSQ runs from 0 to 31, and 99 means that it does not know.
  const csq = numberOf(CSQ.exec(text)?.[1]);
  return plausibleReport({
    [chargeUnit === "%" ? "batteryPct" : "batteryV"]: numberOf(charge),
    signalPct: csq <= 31 ? (csq / 31) * 100 : numberOf(SIGNAL.exec(text)?.[1]),
    temperatureC: celsius,
    cardFreePct: (megabytes(free, freeUnit) / megabytes(size, sizeUnit)) * 100,
  });
}

/** A camera that has never sent anything by itself is not silent: its card may be carried home. */
export function isSilent(
  camera: { lastContactAt: string | null; silentAfterH: number | null },
  now: number,
): boolean {
  if (camera.lastContactAt === null || camera.silentAfterH === null) return false;
  return now - Date.parse(camera.lastContactAt) > camera.silentAfterH * HOUR_MS;
}
