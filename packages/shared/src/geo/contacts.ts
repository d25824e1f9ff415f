import type { Position } from "geojson";
import RBush, { type BBox } from "rbush";
import { type Ring, sameCorner } from "./rings";

export interface Edge extends BBox {
  from: Position;
  to: Position;
  /** The place of its ring among the rings given, and its own place and count within that ring. */
  ring: number;
  index: number;
  count: number;
}

/**
 * Real borders need a handful of comparisons for each edge. Only a shape made of thousands of long
 * spikes comes near this many, which is more than every pair among 5,000 edges.
 */
const MAX_COMPARISONS = 26_000_000;

function edgesOf(rings: Ring[]): Edge[] {
  return rings.flatMap((ring, ringIndex) => {
    const corners = ring.filter((corner, index) => !sameCorner(corner, ring[index - 1]));
    return corners.slice(1).map((to, index) => {
      const from = corners[index]!;
      return {
        minX: Math.min(from[0]!, to[0]!),
        minY: Math.min(from[1]!, to[1]!),
        maxX: Math.max(from[0]!, to[0]!),
        maxY: Math.max(from[1]!, to[1]!),
        from,
        to,
        ring: ringIndex,
        index,
        count: corners.length - 1,
      };
    });
  });
}

/** Positive when `point` is left of the edge, negative when right of it, and zero in line. */
function side({ from, to }: Edge, point: Position): number {
  return (
    (to[0]! - from[0]!) * (point[1]! - from[1]!) - (to[1]! - from[1]!) * (point[0]! - from[0]!)
  );
}

/** Where two edges with overlapping boxes cross or touch. */
function meeting(a: Edge, b: Edge): Position | null {
  const fromSide = side(a, b.from);
  const toSide = side(a, b.to);
  if (fromSide * toSide > 0 || side(b, a.from) * side(b, a.to) > 0) return null;
  const share = fromSide === toSide ? 0 : fromSide / (fromSide - toSide);
  return [0, 1].map((axis) => b.from[axis]! + share * (b.to[axis]! - b.from[axis]!));
}

/** Neighbours always share a corner, so they count only when the second runs back along the first. */
function doublingBack(first: Edge, second: Edge): Position | null {
  const along = (axis: number): number =>
    (first.to[axis]! - first.from[axis]!) * (second.to[axis]! - second.from[axis]!);
  return side(first, second.to) === 0 && along(0) + along(1) < 0 ? first.to : null;
}

function contact(a: Edge, b: Edge): Position | null {
  if (a.ring !== b.ring) return meeting(a, b);
  if (b.index === a.index + 1) return doublingBack(a, b);
  return a.index === 0 && b.index === a.count - 1 ? doublingBack(b, a) : meeting(a, b);
}

/**
 * Calls `visit` for each two edges that cross or touch, until it returns true.
 * Returns false if the rings are too intricate to finish.
 */
export function visitContacts(
  rings: Ring[],
  visit: (ringA: number, ringB: number, at: Position) => boolean,
): boolean {
  const edges = edgesOf(rings);
  const tree = new RBush<Edge>().load(edges);
  let comparisons = 0;
  for (const edge of edges) {
    const near = tree.search(edge);
    comparisons += near.length;
    if (comparisons > MAX_COMPARISONS) return false;
    for (const other of near) {
      const isLater = other.ring === edge.ring ? other.index > edge.index : other.ring > edge.ring;
      const at = isLater && contact(edge, other);
      if (at && visit(edge.ring, other.ring, at)) return true;
    }
  }
  return true;
}
