import type { LatLon } from "@hgm/shared/schemas/common";
import type { Outline } from "@hgm/shared/schemas/geometry";
import {
  box,
  clearNotices,
  type HuntPlan,
  newGround,
  newLiveHunt,
  newPerson,
  newPlannedHunt,
  PASSWORD,
  type Person,
} from "../../../packages/api/test/support/people";

export { clearNotices, PASSWORD, type Person };

/** The middle of the default ground: in Norway, whose map layers need no key. */
export const CENTRE: LatLon = { lat: 60.9, lon: 11.7 };

/** A square of about 2.2 km a side at Nordic latitudes. */
export function squareAround({ lat, lon }: LatLon): Outline {
  return box(lon - 0.02, lat - 0.01, lon + 0.02, lat + 0.01);
}

const openingDrive = (): HuntPlan => ({
  title: "Opening drive",
  startAt: new Date().toISOString(),
});

/** Makes what a flow starts from, with the names and the place that flows expect. */
export function createWorld(server: { url: string }) {
  const person = (displayName = "Anna Berg") => newPerson(server, displayName);

  function ground(
    admin: Person,
    options: { name?: string; members?: Person[]; boundary?: Outline } = {},
  ) {
    const { name = "Elgåsen", members, boundary = squareAround(CENTRE) } = options;
    return newGround(admin, members, boundary, name);
  }

  /** A planned hunt whose invitees have not answered. */
  function hunt(leader: Person, groundId: string, options: HuntPlan & { party?: Person[] } = {}) {
    return newPlannedHunt(leader, groundId, options.party, { ...openingDrive(), ...options });
  }

  /** A live hunt on a new ground, where everyone has said yes and shares. The first name leads. */
  async function liveHunt<const Names extends [string, ...string[]]>(...names: Names) {
    const people = await Promise.all(names.map(person));
    const [leader, ...party] = people as [Person, ...Person[]];
    const place = await ground(leader, { members: party });
    const started = await newLiveHunt(leader, place.id, party, openingDrive());
    await Promise.all(people.map(clearNotices));
    return { people: people as { [Index in keyof Names]: Person }, ground: place, hunt: started };
  }

  return { person, ground, hunt, liveHunt };
}

export type World = ReturnType<typeof createWorld>;
