import { toPosition, travel } from "@hgm/shared/geo/measure";
import { isSought, tallyOf, type Tally } from "@hgm/shared/rules/reports";
import type { Report } from "@hgm/shared/schemas/reports";
import type { Feature } from "geojson";
import type { LayerContent, MapLayer, Marker, Scheme } from "../contract";
import { ICONS } from "../icons";
import { PALETTES } from "../palette";

export const REPORTS_LAYER = "reports";
/** The line shows a direction, and says nothing of how far the animal ran. */
const FLIGHT_LINE_M = 250;

/** None is red, which on the live map means danger. */
export const TALLY_LOOKS: Record<Tally, { fill: string; icon: string }> = {
  killed: { fill: "#15803d", icon: ICONS.crosshair },
  wounded: { fill: "#b45309", icon: ICONS.alert },
  missed: { fill: "#64748b", icon: ICONS.cross },
  seen: { fill: "#0369a1", icon: ICONS.eye },
  tracked: { fill: "#4338ca", icon: ICONS.hoof },
};

export interface ReportOnMap {
  report: Pick<Report, "id" | "type" | "lat" | "lon" | "outcome" | "headingDeg" | "searchResult">;
  label: string;
  detail?: string;
  highlighted?: boolean;
}

function reportMarker({ report, label, detail, highlighted }: ReportOnMap): Marker {
  const urgent = highlighted || isSought(report);
  return {
    id: report.id,
    lat: report.lat,
    lon: report.lon,
    badge: {
      shape: "diamond",
      size: highlighted ? 44 : urgent ? 38 : 32,
      ...TALLY_LOOKS[tallyOf(report)],
    },
    heading: report.headingDeg ?? undefined,
    label,
    detail,
    quiet: !urgent,
    priority: urgent ? 75 : 40,
  };
}

function flightLines({ report }: ReportOnMap): Feature[] {
  if (!isSought(report) || report.headingDeg == null) return [];
  const ends = [report, travel(report, report.headingDeg, FLIGHT_LINE_M)];
  return [
    {
      type: "Feature",
      properties: {},
      geometry: { type: "LineString", coordinates: ends.map(toPosition) },
    },
  ];
}

const flightStyles = (scheme: Scheme): MapLayer["styles"] => [
  {
    type: "line",
    paint: { "line-color": PALETTES[scheme].caution, "line-width": 3, "line-dasharray": [2, 1.5] },
  },
];
const STYLES = { light: flightStyles("light"), dark: flightStyles("dark") };

export function reportsLayer(reports: readonly ReportOnMap[], scheme: Scheme): MapLayer {
  const content: LayerContent = {
    markers: reports.map(reportMarker),
    shapes: reports.flatMap(flightLines),
  };
  return { id: REPORTS_LAYER, styles: STYLES[scheme], content };
}
