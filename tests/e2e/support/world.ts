import { randomUUID } from "node:crypto";
import { signUp } from "@hgm/shared/api/auth";
import { type Client, createClient } from "@hgm/shared/api/client";
import { createGround } from "@hgm/shared/api/grounds";
import { createHunt, setParticipation, startHunt } from "@hgm/shared/api/hunts";
import { acceptInvite, createInvite } from "@hgm/shared/api/members";
import { listNotices, markNoticesSeen } from "@hgm/shared/api/notices";
import type { Session, User } from "@hgm/shared/schemas/account";
import type { LatLon } from "@hgm/shared/schemas/common";
import type { Outline } from "@hgm/shared/schemas/geometry";

const HOUR_MS = 3_600_000;
export const PASSWORD = "älg i sikte 42";

/** The middle of the default ground, in the forests of eastern Norway. */
export const CENTRE: LatLon = { lat: 60.9, lon: 11.7 };

export interface Person extends User {
  session: Session;
  /** Calls the API as this person. */
  call: Client["call"];
}

/** A square of about 2.2 km a side at Nordic latitudes. */
export function squareAround({ lat, lon }: LatLon): Outline {
  const corners = [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
    [-1, -1],
  ] as const;
  return {
    type: "Polygon",
    coordinates: [corners.map(([x, y]) => [lon + x * 0.02, lat + y * 0.01])],
  };
}

/** Keeps the notices that setting up a flow has caused from greeting its first screen. */
export async function clearNotices(person: Person) {
  const { items } = await person.call(listNotices, { query: { waiting: "true" } });
  await person.call(markNoticesSeen, { body: { ids: items.map(({ id }) => id) } });
}

/** Makes what a flow starts from, through the real API. */
export function createWorld(baseUrl: string) {
  async function person(displayName = "Anna Berg"): Promise<Person> {
    const email = `${randomUUID().slice(0, 8)}@example.com`;
    const body = { email, password: PASSWORD, displayName };
    const session = await createClient({ baseUrl }).call(signUp, { body });
    const { call } = createClient({ baseUrl, token: () => session.accessToken });
    return { ...session.user, session, call };
  }

  async function ground(
    admin: Person,
    options: { name?: string; members?: Person[]; boundary?: Outline } = {},
  ) {
    const { name = "Elgåsen", members = [], boundary = squareAround(CENTRE) } = options;
    const made = await admin.call(createGround, { body: { name, boundary } });
    for (const member of members) {
      const { code } = await admin.call(createInvite, { params: { id: made.id }, body: {} });
      await member.call(acceptInvite, { params: { code } });
    }
    return made;
  }

  /** A planned hunt whose invitees have not answered. */
  function hunt(
    leader: Person,
    groundId: string,
    options: { title?: string; party?: Person[]; startAt?: string; endAt?: string } = {},
  ) {
    const { title = "Opening drive", party = [], startAt = new Date().toISOString() } = options;
    const { endAt = new Date(Date.parse(startAt) + 8 * HOUR_MS).toISOString() } = options;
    const participants = party.map(({ id }) => ({ userId: id }));
    return leader.call(createHunt, { body: { groundId, title, startAt, endAt, participants } });
  }

  /** A live hunt on a new ground, where everyone has said yes and shares. The first name leads. */
  async function liveHunt<const Names extends [string, ...string[]]>(...names: Names) {
    const people = await Promise.all(names.map(person));
    const [leader, ...party] = people as [Person, ...Person[]];
    const place = await ground(leader, { members: party });
    const params = { id: (await hunt(leader, place.id, { party })).id };
    for (const one of people)
      await one.call(setParticipation, { params, body: { rsvp: "yes", sharing: true } });
    const started = await leader.call(startHunt, { params });
    await Promise.all(people.map(clearNotices));
    return { people: people as { [Index in keyof Names]: Person }, ground: place, hunt: started };
  }

  return { person, ground, hunt, liveHunt };
}

export type World = ReturnType<typeof createWorld>;
