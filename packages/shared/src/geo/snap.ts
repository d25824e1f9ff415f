import type { LatLon } from "../schemas/common";
import type { Outline } from "../schemas/geometry";
import { toLatLon } from "./measure";
import { METRES_PER_DEGREE, parcelsOf } from "./rings";

/** The nearest corner within reach, or else the nearest point on a line within reach. */
export function snapToLines(
  point: LatLon,
  outlines: readonly Outline[],
  reachM: number,
): LatLon | undefined {
  const squeeze = Math.cos((point.lat * Math.PI) / 180);
  const metresFromPoint = ({ lat, lon }: LatLon) => ({
    x: (lon - point.lon) * squeeze * METRES_PER_DEGREE,
    y: (lat - point.lat) * METRES_PER_DEGREE,
  });
  let corner: { at?: LatLon; away: number } = { away: reachM };
  let onLine = corner;

  for (const ring of outlines.flatMap((outline) => parcelsOf(outline).flat())) {
    for (let index = 1; index < ring.length; index++) {
      const [from, to] = [toLatLon(ring[index - 1]!), toLatLon(ring[index]!)];
      const [a, b] = [metresFromPoint(from), metresFromPoint(to)];
      const toCorner = Math.hypot(b.x, b.y);
      if (toCorner <= corner.away) corner = { at: to, away: toCorner };

      const [dx, dy] = [b.x - a.x, b.y - a.y];
      const share = Math.max(0, Math.min(1, -(a.x * dx + a.y * dy) / (dx * dx + dy * dy) || 0));
      const away = Math.hypot(a.x + share * dx, a.y + share * dy);
      if (away > onLine.away) continue;
      const lat = from.lat + share * (to.lat - from.lat);
      onLine = { at: { lat, lon: from.lon + share * (to.lon - from.lon) }, away };
    }
  }
  return corner.at ?? onLine.at;
}
