import { XMLParser, XMLValidator } from "fast-xml-parser";
import type { LatLon } from "../schemas/common";
import type { GpxTrack, GpxWaypoint } from "./write";

export interface FileTrack extends GpxTrack {
  /** Points without valid coordinates. */
  skipped: number;
}

export interface GpxFile {
  waypoints: GpxWaypoint[];
  /** Waypoints without valid coordinates. */
  skipped: number;
  tracks: FileTrack[];
}

export interface GpxFault {
  code: "not_gpx" | "gpx_damaged" | "gpx_encoding";
  message: string;
}

/** An element's attributes as `@_name`, its text as `#text`, and its children as arrays. */
type Element = Record<string, unknown>;

const WANTED = new Set(["gpx", "wpt", "trk", "trkseg", "trkpt", "name", "desc", "cmt", "type"]);
const GPX_ROOT = /<(?:[\w.-]{1,64}:)?gpx[\s>/]/;
const DECIMAL = /^[+-]?(?:\d+(?:[.,]\d*)?|[.,]\d+)(?:e[+-]?\d+)?$/i;

const parser = new XMLParser({
  ignoreAttributes: (name) => name !== "lat" && name !== "lon",
  removeNSPrefix: true,
  // Stands called 01 and 1E3 keep their names.
  parseTagValue: false,
  trimValues: false,
  // Also what makes it read numbered characters, such as &#228;.
  htmlEntities: true,
  alwaysCreateTextNode: true,
  jPath: false,
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
  // Heights, times and makers' extensions are most of a long track, and need not be kept.
  updateTag: (name) => WANTED.has(name),
});

function childrenOf(element: Element, name: string): Element[] {
  return (element[name] as Element[] | undefined) ?? [];
}

function textOf(element: Element, name: string): string | null {
  return String(childrenOf(element, name)[0]?.["#text"] ?? "").trim() || null;
}

function degreesOf(attribute: unknown, limit: number): number | null {
  const text = String(attribute).trim().replace("−", "-");
  const degrees = DECIMAL.test(text) ? Number(text.replace(",", ".")) : NaN;
  return Math.abs(degrees) <= limit ? degrees : null;
}

function pointOf(element: Element): LatLon | null {
  const [lat, lon] = [degreesOf(element["@_lat"], 90), degreesOf(element["@_lon"], 180)];
  return lat === null || lon === null ? null : { lat, lon };
}

function labelsOf(element: Element): Pick<GpxWaypoint, "name" | "note" | "type"> {
  const note = textOf(element, "desc") ?? textOf(element, "cmt");
  return { name: textOf(element, "name"), note, type: textOf(element, "type") };
}

function trackOf(track: Element): FileTrack {
  const segments = childrenOf(track, "trkseg").map((segment) =>
    childrenOf(segment, "trkpt").map(pointOf),
  );
  return {
    ...labelsOf(track),
    segments: segments.map((points) => points.filter((point) => point !== null)),
    skipped: segments.flat().filter((point) => point === null).length,
  };
}

const NOT_GPX: GpxFault = {
  code: "not_gpx",
  message: "This is not a GPX file: it has no <gpx> root element",
};

function damaged(cause: string): { fault: GpxFault } {
  return {
    fault: {
      code: "gpx_damaged",
      message: `The GPX file is damaged or cut short: ${cause.slice(0, 200)}`,
    },
  };
}

/** Reads GPX 1.0 and 1.1. Route points are not waypoints. */
export function readGpx(file: string): GpxFile | { fault: GpxFault } {
  const xml = file.trim();
  if (!xml.startsWith("<") || !GPX_ROOT.test(xml)) return { fault: NOT_GPX };
  // The parser alone would pass off half of a file as all of it.
  const verdict = XMLValidator.validate(xml);
  if (verdict !== true) return damaged(`line ${verdict.err.line}: ${verdict.err.msg}`);
  let roots: Element[];
  try {
    roots = childrenOf(parser.parse(xml) as Element, "gpx");
  } catch (error) {
    return damaged((error as Error).message);
  }
  if (roots.length === 0) return { fault: NOT_GPX };

  const entries = roots.flatMap((root) => childrenOf(root, "wpt"));
  const waypoints = entries.flatMap((entry) => {
    const point = pointOf(entry);
    return point ? [{ ...point, ...labelsOf(entry) }] : [];
  });
  const tracks = roots.flatMap((root) => childrenOf(root, "trk")).map(trackOf);
  return { waypoints, skipped: entries.length - waypoints.length, tracks };
}
