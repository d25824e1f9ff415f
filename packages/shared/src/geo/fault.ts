import type { Position } from "geojson";
import RBush from "rbush";
import type { LatLon } from "../schemas/common";
import type { Outline } from "../schemas/geometry";
import { visitContacts } from "./contacts";
import { toLatLon } from "./measure";
import { commonLand, isAllOf } from "./overlay";
import { areaM2, boundsAround, holds, parcelsOf, sameCorner, SLIVER_M2 } from "./rings";
import type { Parcel, Ring } from "./rings";

const MESSAGES = {
  not_closed: "The outline is not closed: its last corner must repeat the first",
  too_few_corners: "The outline needs at least 3 different corners",
  crosses_date_line: "The outline must not cross the 180th meridian: split it into two parcels",
  self_intersection: "The outline crosses itself",
  no_area: "The outline encloses no land",
  enclave_outside: "An enclave must lie inside its parcel",
  enclaves_overlap: "Two enclaves overlap",
  parcels_overlap: "Two parcels overlap",
  too_intricate: "The outline has too many long, narrow spikes to be checked",
} as const;

export type FaultCode = keyof typeof MESSAGES;

export interface OutlineFault {
  code: FaultCode;
  message: string;
  /** Where to look. */
  at?: LatLon;
}

/** Some land, with the numbers of its rings in the whole outline. */
interface Piece {
  parcel: Parcel;
  rings: number[];
}

/** For each ring, the other rings that it touches or crosses, and where. */
type Contacts = Map<number, Position>[];

function fault(code: FaultCode, at?: Position): OutlineFault {
  return { code, message: MESSAGES[code], ...(at && { at: toLatLon(at) }) };
}

function ringFault(ring: Ring): OutlineFault | null {
  const [first] = ring;
  const second = ring.find((corner) => !sameCorner(corner, first));
  const third = ring.find((corner) => !sameCorner(corner, first) && !sameCorner(corner, second));
  if (!third) return fault("too_few_corners", first);
  if (!sameCorner(first, ring[ring.length - 1])) return fault("not_closed", first);
  const jump = ring.find((corner, i) => i > 0 && Math.abs(corner[0]! - ring[i - 1]![0]!) > 180);
  return jump ? fault("crosses_date_line", jump) : null;
}

function contactOf(a: Piece, b: Piece, contacts: Contacts): Position | undefined {
  for (const ring of a.rings) {
    for (const [other, at] of contacts[ring]!) if (b.rings.includes(other)) return at;
  }
  return undefined;
}

const cornerOf = (piece: Piece): Position => piece.parcel[0]![0]!;

/** Pieces may share corners and edges. Those that never meet are either nested or apart. */
function overlapOf(a: Piece, b: Piece, contacts: Contacts): Position | undefined {
  const contact = contactOf(a, b, contacts);
  if (contact) return areaM2(commonLand([a.parcel], [b.parcel])) > SLIVER_M2 ? contact : undefined;
  if (holds([a.parcel], cornerOf(b))) return cornerOf(b);
  return holds([b.parcel], cornerOf(a)) ? cornerOf(a) : undefined;
}

function firstOverlap(pieces: Piece[], contacts: Contacts): Position | undefined {
  if (pieces.length < 2) return undefined;
  const boxes = pieces.map((piece, index) => {
    const [minX, minY, maxX, maxY] = boundsAround(piece.parcel[0]!);
    return { minX, minY, maxX, maxY, piece, index };
  });
  const tree = new RBush<(typeof boxes)[number]>().load(boxes);
  for (const box of boxes) {
    for (const other of tree.search(box)) {
      const at = other.index > box.index && overlapOf(box.piece, other.piece, contacts);
      if (at) return at;
    }
  }
  return undefined;
}

function enclaveFault({ parcel, rings }: Piece, contacts: Contacts): OutlineFault | null {
  const [outer, ...enclaves] = parcel.map((ring, i) => ({ parcel: [ring], rings: [rings[i]!] }));
  if (!outer) return fault("too_few_corners");
  for (const enclave of enclaves) {
    const contact = contactOf(enclave, outer, contacts);
    const isOutside = contact
      ? !isAllOf([enclave.parcel], commonLand([enclave.parcel], [outer.parcel]))
      : !holds([outer.parcel], cornerOf(enclave));
    if (isOutside) return fault("enclave_outside", contact ?? cornerOf(enclave));
  }
  const overlap = firstOverlap(enclaves, contacts);
  if (overlap) return fault("enclaves_overlap", overlap);
  return areaM2([parcel]) < SLIVER_M2 ? fault("no_area", cornerOf(outer)) : null;
}

/** The first reason why the outline is not a piece of land, or null if it is one. */
export function outlineFault(outline: Outline): OutlineFault | null {
  const parcels = parcelsOf(outline);
  const rings = parcels.flat();
  if (rings.length === 0) return fault("too_few_corners");
  for (const ring of rings) {
    const found = ringFault(ring);
    if (found) return found;
  }

  const contacts: Contacts = rings.map(() => new Map());
  const crossings: { ring: number; at: Position }[] = [];
  const finished = visitContacts(rings, (a, b, at) => {
    if (a === b) return crossings.push({ ring: a, at }) > 0;
    contacts[a]!.set(b, at);
    contacts[b]!.set(a, at);
    return false;
  });
  const [crossing] = crossings;
  // Three corners can only meet their own edges by lying in a line.
  if (crossing) {
    return fault(rings[crossing.ring]!.length > 4 ? "self_intersection" : "no_area", crossing.at);
  }
  if (!finished) return fault("too_intricate");

  let ringCount = 0;
  const pieces = parcels.map((parcel) => ({ parcel, rings: parcel.map(() => ringCount++) }));
  for (const piece of pieces) {
    const found = enclaveFault(piece, contacts);
    if (found) return found;
  }
  const overlap = firstOverlap(pieces, contacts);
  return overlap ? fault("parcels_overlap", overlap) : null;
}
