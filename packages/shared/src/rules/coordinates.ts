import type { LatLon } from "../schemas/common";

export type CoordinateFault = "unreadable" | "out_of_range" | "grid_reference";
export type ParsedCoordinates = { point: LatLon } | { fault: CoordinateFault };

interface Angle {
  /** Degrees, then minutes and seconds if they were given. */
  parts: string[];
  hemisphere?: string | undefined;
}

const MAX_LENGTH = 2000;
const NUMBER = /[+-]?\d+(?:\.\d+)?/;
const TOKEN = new RegExp(`${NUMBER.source}°?|[NSEW]`, "g");
const PAIR = String.raw`(-?\d+\.\d+)(?:,|%2C)(?:\+|%20)?(-?\d+\.\d+)`;
/** The place in a link from a map app. Its pin comes first: the middle of its view can be far off. */
const IN_LINK = [
  String.raw`!3d(-?\d+\.\d+)!4d(-?\d+\.\d+)`,
  `[?&](?:q|query|coordinate)=${PAIR}`,
  `(?:^geo:|@|[?&]ll=)${PAIR}`,
].map((source) => new RegExp(source, "i"));
const LONGITUDE_NAMED_FIRST = /^\W*(?:lon|lng)/i;

/** Upper case with decimal points, English compass letters and spaces for all marks but "°". */
function normalise(text: string): string {
  const plain = text
    .toUpperCase()
    .replace(/[−–]/g, "-")
    .replace(/LAT(ITUDE?)?|LONG?(ITUDE?)?|LNG|WGS ?84/g, " ")
    .replace(/P/g, "N")
    .replace(/[ÖØOI]/g, "E")
    .replace(/V/g, "W");
  // A comma is decimal after a whole number. After a fraction it parts two numbers: "60.5,15.2".
  const pointed = plain.replace(/\d+(?:[.,]\d+)?/g, (number) => number.replace(",", "."));
  return pointed.replace(/\s*[°º˚]/g, "°").replace(/['’′´"”″,;:/()[\]=]/g, " ");
}

function splitAngles(tokens: string[]): [Angle, Angle] | null {
  const letters = tokens.filter((token) => !NUMBER.test(token));
  const numbers = tokens.filter((token) => NUMBER.test(token));
  if (letters.length !== 0 && letters.length !== 2) return null;
  const leads = letters.length > 0 && tokens[0] === letters[0];
  const secondDegrees = numbers.findIndex((number, index) => index > 0 && number.endsWith("°"));
  let cut = secondDegrees > 0 ? secondDegrees : numbers.length / 2;
  if (letters.length > 0)
    cut = leads ? tokens.lastIndexOf(letters[1]!) - 1 : tokens.indexOf(letters[0]!);
  if (!Number.isInteger(cut)) return null;
  const parts = numbers.map((number) => number.replace("°", ""));
  return [
    { parts: parts.slice(0, cut), hemisphere: letters[0] },
    { parts: parts.slice(cut), hemisphere: letters[1] },
  ];
}

function degreesOf({ parts, hemisphere }: Angle): number | null {
  const [degrees, ...fractions] = parts;
  if (degrees === undefined || fractions.length > 2) return null;
  if (parts.slice(0, -1).some((part) => part.includes("."))) return null;
  if (fractions.some((part) => part.startsWith("-") || Number(part) >= 60)) return null;
  if (degrees.startsWith("-") && (hemisphere === "N" || hemisphere === "E")) return null;
  const size = parts.reduce((sum, part, index) => sum + Math.abs(Number(part)) / 60 ** index, 0);
  return degrees.startsWith("-") || hemisphere === "S" || hemisphere === "W" ? -size : size;
}

const isLongitude = (angle: Angle): boolean => angle.hemisphere === "E" || angle.hemisphere === "W";

/**
 * Reads a position as people type or paste it: decimal degrees, degrees and minutes, or with
 * seconds; with a decimal point or comma; with signs or compass letters; or a map app's link.
 * Latitude comes first unless letters or labels say otherwise.
 */
export function parseCoordinates(typed: string): ParsedCoordinates {
  const unreadable = { fault: "unreadable" } as const;
  if (typed.length > MAX_LENGTH) return unreadable;
  const visible = typed.replace(/\p{Cf}/gu, "").trim();
  const link = IN_LINK.map((pattern) => pattern.exec(visible)).find(Boolean);
  const text = normalise(link ? `${link[1]} ${link[2]}` : visible);
  if (/(^|[^.\d])\d{5,}/.test(text)) return { fault: "grid_reference" };
  if (/[^\s°]/.test(text.replace(TOKEN, ""))) return unreadable;

  const angles = splitAngles(text.match(TOKEN) ?? []);
  if (!angles) return unreadable;
  const [first, second] = angles;
  if (first.hemisphere && isLongitude(first) === isLongitude(second)) return unreadable;
  const isSwapped = first.hemisphere ? isLongitude(first) : LONGITUDE_NAMED_FIRST.test(visible);
  const [lat, lon] = (isSwapped ? [second, first] : angles).map(degreesOf);
  if (lat == null || lon == null) return unreadable;
  if (Math.abs(lat) > 90 || Math.abs(lon) > 180) return { fault: "out_of_range" };
  return { point: { lat, lon } };
}

/** "61.12345° N, 14.54321° E": to about a metre, in a form that can be read out to a rescuer. */
export function formatCoordinates({ lat, lon }: LatLon): string {
  const angle = (degrees: number, letters: string): string =>
    `${Math.abs(degrees).toFixed(5)}° ${letters[degrees < 0 ? 1 : 0]}`;
  return `${angle(lat, "NS")}, ${angle(lon, "EW")}`;
}
