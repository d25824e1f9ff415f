import { XMLBuilder } from "fast-xml-parser";
import type { LatLon } from "../schemas/common";

export interface GpxPoint extends LatLon {
  /** An ISO 8601 time. */
  time?: string;
}

export interface GpxLabels {
  name?: string | null;
  note?: string | null;
  type?: string | null;
}

export interface GpxWaypoint extends GpxPoint, GpxLabels {}

export interface GpxTrack extends GpxLabels {
  /** Other programs draw no line from one segment to the next. */
  segments: readonly (readonly GpxPoint[])[];
}

export interface GpxContent {
  name?: string;
  waypoints?: readonly GpxWaypoint[];
  tracks?: readonly GpxTrack[];
}

const builder = new XMLBuilder({ ignoreAttributes: false, format: true, suppressEmptyNode: true });

/** XML 1.0 has no way to write most control characters or half a surrogate pair. */
const UNWRITABLE = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

function text(value: string | null | undefined): string | undefined {
  return value ? value.replace(UNWRITABLE, "") : undefined;
}

/** GPX has no exponents. */
function decimal(degrees: number): string {
  return degrees !== 0 && Math.abs(degrees) < 1e-6 ? degrees.toFixed(12) : String(degrees);
}

function point({ lat, lon, time }: GpxPoint): object {
  return { "@_lat": decimal(lat), "@_lon": decimal(lon), time };
}

/** In the order that the GPX schema demands. */
function labels({ name, note, type }: GpxLabels): object {
  return { name: text(name), desc: text(note), type: text(type) };
}

/** A GPX 1.1 document. */
export function writeGpx({ name, waypoints = [], tracks = [] }: GpxContent): string {
  return builder.build({
    "?xml": { "@_version": "1.0", "@_encoding": "UTF-8" },
    gpx: {
      "@_version": "1.1",
      "@_creator": "Hunting Group Map",
      "@_xmlns": "http://www.topografix.com/GPX/1/1",
      metadata: name ? { name: text(name) } : undefined,
      wpt: waypoints.map((waypoint) => ({ ...point(waypoint), ...labels(waypoint) })),
      trk: tracks.map((track) => ({
        ...labels(track),
        trkseg: track.segments.map((segment) => ({ trkpt: segment.map(point) })),
      })),
    },
  });
}
