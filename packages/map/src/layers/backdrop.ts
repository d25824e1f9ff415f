import type { Feature, MultiPolygon, Polygon, Position } from "geojson";
import { feature } from "topojson-client";
import world from "world-atlas/countries-110m.json";
import type { MapLayer, Scheme, Viewport } from "../contract";
import type { Feed } from "../feed";
import { PALETTES } from "../palette";
import { boundsWithMargin } from "../viewport";
import { kindIs, shape } from "./kinds";

/** The coasts are kilometres out, so they fade before they could put a ground in the sea. */
const COASTS_UNTIL_ZOOM = 8;
const FADING = [
  "interpolate",
  ["linear"],
  ["zoom"],
  COASTS_UNTIL_ZOOM - 2,
  1,
  COASTS_UNTIL_ZOOM,
  0,
];

/** Keeps a ring that crosses the 180th meridian in one piece on a flat map. */
function unwrapped(ring: Position[]): Position[] {
  const crosses = ring.some((corner, i) => i > 0 && Math.abs(corner[0]! - ring[i - 1]![0]!) > 180);
  return crosses ? ring.map(([lon = 0, lat = 0]) => [lon < 0 ? lon + 360 : lon, lat]) : ring;
}

function worldShapes(): Feature[] {
  const topology = world as unknown as Parameters<typeof feature>[0];
  const countries = feature(topology, topology.objects.countries!);
  const land = ("features" in countries ? countries.features : [])
    .map(({ geometry }) => geometry as Polygon | MultiPolygon)
    .flatMap((country) =>
      country.type === "Polygon" ? [country.coordinates] : country.coordinates,
    )
    // Antarctica reaches the pole, which this projection cannot show.
    .filter(([outer]) => outer![0]![1]! > -60)
    .map((rings) => shape("land", { type: "Polygon", coordinates: rings.map(unwrapped) }));
  // prettier-ignore
  const sea = [[-180, -85], [180, -85], [180, 85], [-180, 85], [-180, -85]];
  return [shape("sea", { type: "Polygon", coordinates: [sea] }), ...land];
}

/** Faint lines, by which the eye can tell that an empty map moves. */
function gridShape(viewport: Viewport): Feature {
  const [west, south, east, north] = boundsWithMargin(viewport, viewport.height);
  const lonStep = 2 ** (6 - Math.round(viewport.zoom));
  const latStep = lonStep * 2 ** Math.round(Math.log2(Math.cos((south * Math.PI) / 180)));
  const lines: Position[][] = [];
  for (let lon = Math.ceil(west / lonStep) * lonStep; lon < east; lon += lonStep) {
    lines.push([[lon, south], [lon, north]]); // prettier-ignore
  }
  for (let lat = Math.ceil(south / latStep) * latStep; lat < north; lat += latStep) {
    lines.push([[west, lat], [east, lat]]); // prettier-ignore
  }
  return shape("grid", { type: "MultiLineString", coordinates: lines });
}

/** What lies under everything where there is no base map: the world's outline, then a grid. */
export function backdropLayer(scheme: Scheme, rested: Feed<Viewport>): MapLayer {
  const colours = PALETTES[scheme];
  let outline: Feature[] | undefined;
  let last: { viewport: Viewport; content: { shapes: Feature[] } } | undefined;

  function get(): { shapes: Feature[] } {
    const viewport = rested.get();
    if (last?.viewport !== viewport) {
      const isFar = viewport.zoom < COASTS_UNTIL_ZOOM;
      last = {
        viewport,
        content: { shapes: isFar ? (outline ??= worldShapes()) : [gridShape(viewport)] },
      };
    }
    return last.content;
  }

  return {
    id: "backdrop",
    passive: true,
    content: { get, subscribe: rested.subscribe },
    styles: [
      {
        type: "fill",
        filter: kindIs("sea"),
        paint: { "fill-color": colours.water, "fill-opacity": FADING },
      },
      { type: "fill", filter: kindIs("land"), paint: { "fill-color": colours.land } },
      {
        type: "line",
        filter: kindIs("land"),
        paint: { "line-color": colours.border, "line-opacity": FADING },
      },
      { type: "line", filter: kindIs("grid"), paint: { "line-color": colours.grid } },
    ],
  };
}
