/** Where people talk: in a hunt, or on a ground between hunts. */
export interface ChatPlace {
  type: "hunt" | "ground";
  id: string;
}

export interface ThreadAddress {
  place: ChatPlace;
  /** The two of a one-to-one thread; null for the team's. */
  pair: [string, string] | null;
}

const ID = "[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}";
const THREAD_ID = new RegExp(`^(hunt|ground)_(${ID})(?:_(${ID})_(${ID}))?$`);

/** Anyone can work out a thread's id, so a first message can be written offline. */
export function threadIdOf(place: ChatPlace, userId: string, peerId?: string | null): string {
  return [place.type, place.id, ...(peerId ? [userId, peerId].sort() : [])].join("_");
}

export function parseThreadId(threadId: string): ThreadAddress | null {
  const [, type, id, first, second] = THREAD_ID.exec(threadId) ?? [];
  if (!id) return null;
  const place: ChatPlace = { type: type === "hunt" ? "hunt" : "ground", id };
  if (!first || !second) return { place, pair: null };
  return first < second ? { place, pair: [first, second] } : null;
}

/** A hunt's messages may name its ground too. */
export function placeOf(ids: { huntId?: string | null; groundId?: string | null }): ChatPlace {
  return ids.huntId ? { type: "hunt", id: ids.huntId } : { type: "ground", id: ids.groundId ?? "" };
}

export function idsOf(place: ChatPlace): { huntId: string } | { groundId: string } {
  return place.type === "hunt" ? { huntId: place.id } : { groundId: place.id };
}
