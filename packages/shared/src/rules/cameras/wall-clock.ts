import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../time";

/**
 * A camera writes what its clock shows, with no zone: `2026-10-03T07:15:20`. Nothing here reads the
 * zone of the machine that runs it.
 */
export type WallTime = string;

/** Few cameras change to summer time by themselves: most keep the offset that they were set to. */
export const CLOCK_MODES = ["local", "winter", "summer"] as const;
export type ClockMode = (typeof CLOCK_MODES)[number];

export interface CameraClock {
  timeZone: string;
  clockMode: ClockMode;
}

const FIXED_OFFSET = /^(?:UTC)?([+-])(0\d|1[0-4]):([0-5]\d)$/i;
const formats = new Map<string, Intl.DateTimeFormat>();

function formatFor(timeZone: string): Intl.DateTimeFormat {
  const key = timeZone.toLowerCase();
  const format =
    formats.get(key) ??
    new Intl.DateTimeFormat("en-US", {
      timeZone,
      hourCycle: "h23",
      year: "numeric",
      month: "numeric",
      day: "numeric",
      hour: "numeric",
      minute: "numeric",
      second: "numeric",
    });
  formats.set(key, format);
  return format;
}

/** An IANA name such as `Europe/Oslo`, or a fixed offset such as `+01:00`. */
export function isTimeZone(timeZone: string): boolean {
  try {
    return FIXED_OFFSET.test(timeZone) || Boolean(formatFor(timeZone));
  } catch {
    return false;
  }
}

/** How far the zone's clocks are ahead of UTC at that moment. */
export function offsetMs(timeZone: string, at: number): number {
  const fixed = FIXED_OFFSET.exec(timeZone);
  if (fixed) {
    const size = Number(fixed[2]) * HOUR_MS + Number(fixed[3]) * MINUTE_MS;
    return fixed[1] === "-" ? -size : size;
  }
  const [month = 1, day, year = 0, hour, minute, second] = (
    formatFor(timeZone).format(at).match(/\d+/g) ?? []
  ).map(Number);
  return Date.UTC(year, month - 1, day, hour, minute, second) - Math.floor(at / 1000) * 1000;
}

/** What a correct clock in the zone shows at that moment. */
export function wallTimeAt(timeZone: string, at: number): WallTime {
  return new Date(at + offsetMs(timeZone, at)).toISOString().slice(0, 19);
}

/** Null unless year, month, day, hour, minute and second name a real moment from 1970 to 2199. */
export function wallTimeOf(parts: readonly (number | string | undefined)[]): WallTime | null {
  const [year = NaN, ...rest] = parts.map(Number);
  if (!(year >= 1970 && year < 2200)) return null;
  const [month, day, hour, minute, second] = rest.map((part) => String(part).padStart(2, "0"));
  const text = `${year}-${month}-${day}T${hour}:${minute}:${second}`;
  const parsed = Date.parse(`${text}Z`);
  return !Number.isNaN(parsed) && new Date(parsed).toISOString().startsWith(text) ? text : null;
}

/** The moment at which that clock showed `wall`. In autumn's repeated hour, the first of the two. */
export function instantOf(wall: WallTime, { timeZone, clockMode }: CameraClock): number {
  const asUtc = Date.parse(`${wall}Z`);
  if (clockMode !== "local") {
    const year = Number(wall.slice(0, 4));
    const seasons = [0, 6].map((month) => offsetMs(timeZone, Date.UTC(year, month, 15)));
    return asUtc - (clockMode === "winter" ? Math.min(...seasons) : Math.max(...seasons));
  }
  const before = offsetMs(timeZone, asUtc - DAY_MS);
  const after = offsetMs(timeZone, asUtc + DAY_MS);
  const fits = (offset: number) => offsetMs(timeZone, asUtc - offset) === offset;
  return asUtc - (before === after || fits(before) || !fits(after) ? before : after);
}
