/** Users, grounds and hunts, made through the API of any running server. */
import { randomUUID } from "node:crypto";
import { signUp } from "@hgm/shared/api/auth";
import { createClient } from "@hgm/shared/api/client";
import { createGround } from "@hgm/shared/api/grounds";
import { createHunt, setParticipation, startHunt } from "@hgm/shared/api/hunts";
import { acceptInvite, createInvite } from "@hgm/shared/api/members";
import { listNotices, markNoticesSeen } from "@hgm/shared/api/notices";
import { travel } from "@hgm/shared/geo/measure";
import { newRoster, readFixBatch } from "@hgm/shared/realtime/fix-batch";
import type { Session } from "@hgm/shared/schemas/account";
import type { SubjectFix } from "@hgm/shared/schemas/fix";
import type { Outline } from "@hgm/shared/schemas/geometry";
import { HOUR_MS } from "@hgm/shared/time";
import { io, type Socket } from "socket.io-client";

interface Reachable {
  url: string;
}

export const PASSWORD = "moose at the mire";
/** In the forests of Dalarna. */
export const CENTRE = { lat: 60.5, lon: 15 };

export function box(west: number, south: number, east: number, north: number): Outline {
  return {
    type: "Polygon",
    coordinates: [
      [
        [west, south],
        [east, south],
        [east, north],
        [west, north],
        [west, south],
      ],
    ],
  };
}

/** About 4.4 km on each side, around CENTRE. */
export const BOUNDARY = box(14.96, 60.48, 15.04, 60.52);

const openSockets = new Map<string, Socket[]>();

export function closePeople({ url }: Reachable) {
  for (const socket of openSockets.get(url) ?? []) socket.close();
  openSockets.delete(url);
}

export function personOf({ url }: Reachable, session: Session) {
  const token = session.accessToken;
  return {
    ...session,
    ...session.user,
    /** The typed client. A refusal rejects with a CallFailure, which has `status` and `code`. */
    call: createClient({ baseUrl: url, token: () => token }).call,
    /** A plain request, for what the typed client would not send. Objects go as JSON. */
    fetch(method: string, path: string, body?: unknown, headers: Record<string, string> = {}) {
      const isRaw =
        body === undefined ||
        typeof body === "string" ||
        body instanceof Uint8Array ||
        body instanceof FormData;
      return fetch(url + path, {
        method,
        headers: { authorization: `Bearer ${token}`, ...headers },
        body: (isRaw ? body : JSON.stringify(body)) as RequestInit["body"],
      });
    },
    /** A connected socket. `heard(name)` lists the payloads of that event so far. */
    async connect(options: Parameters<typeof io>[1] = {}) {
      const socket = io(url, {
        auth: { token },
        transports: ["websocket"],
        forceNew: true,
        reconnection: false,
        ...options,
      });
      openSockets.set(url, [...(openSockets.get(url) ?? []), socket]);
      const events: [string, unknown][] = [];
      socket.onAny((name, payload) => events.push([name, payload]));
      await new Promise((resolve, reject) =>
        socket.once("connect", () => resolve(null)).once("connect_error", reject),
      );
      const heard = <Payload = Record<string, unknown>>(name: string) =>
        events.filter(([sent]) => sent === name).map(([, payload]) => payload as Payload);
      return Object.assign(socket, { heard });
    },
    /** A socket in a hunt's room, with the join's `state` and every fix that it has been sent. */
    async join(huntId: string) {
      const socket = await this.connect();
      const roster = newRoster();
      const fixes: SubjectFix[] = [];
      const read = (batch: string) => fixes.push(...(readFixBatch(roster, batch)?.fixes ?? []));
      const state = await new Promise<Record<string, unknown>>((resolve, reject) => {
        socket.emit("join", { huntId }, (ack: Record<string, unknown>) => {
          if (!ack.ok) return reject(Object.assign(new Error(String(ack.message)), ack));
          read(ack.feed as string);
          socket.on("fix", read);
          resolve(ack);
        });
      });
      return Object.assign(socket, { state, fixes });
    },
  };
}

export type Person = ReturnType<typeof personOf>;

export async function newPerson(server: Reachable, displayName = "Hunter") {
  const body = { email: `${randomUUID().slice(-12)}@example.org`, password: PASSWORD, displayName };
  return personOf(server, await createClient({ baseUrl: server.url }).call(signUp, { body }));
}

export function newHunters(server: Reachable, count: number) {
  return Promise.all(
    Array.from({ length: count }, (_, index) => newPerson(server, `Hunter ${index + 1}`)),
  ) as Promise<[Person, ...Person[]]>;
}

/** Keeps the notices that setting up has caused from greeting the first screen. */
export async function clearNotices(person: Person) {
  const { items } = await person.call(listNotices, { query: { waiting: "true" } });
  await person.call(markNoticesSeen, { body: { ids: items.map(({ id }) => id) } });
}

export async function newGround(
  admin: Person,
  members: Person[] = [],
  boundary: Outline = BOUNDARY,
  name = "Storskogen",
) {
  const ground = await admin.call(createGround, { body: { name, boundary } });
  if (members.length > 0) {
    const { code } = await admin.call(createInvite, {
      params: { id: ground.id },
      body: { maxUses: members.length },
    });
    for (const member of members) await member.call(acceptInvite, { params: { code } });
  }
  return ground;
}

export interface HuntPlan {
  title?: string;
  startAt?: string;
  endAt?: string;
}

/** Eight hours from an hour ago, unless the plan says otherwise. The invitees have not answered. */
export function newPlannedHunt(
  leader: Person,
  groundId: string,
  invitees: Person[] = [],
  plan: HuntPlan = {},
) {
  const { title = "Morning drive", startAt = new Date(Date.now() - HOUR_MS).toISOString() } = plan;
  const { endAt = new Date(Date.parse(startAt) + 8 * HOUR_MS).toISOString() } = plan;
  const participants = invitees.map(({ id }) => ({ userId: id }));
  return leader.call(createHunt, { body: { groundId, title, startAt, endAt, participants } });
}

/** Started, with everyone sharing. */
export async function newLiveHunt(
  leader: Person,
  groundId: string,
  invitees: Person[] = [],
  plan: HuntPlan = {},
) {
  const params = { id: (await newPlannedHunt(leader, groundId, invitees, plan)).id };
  for (const person of [leader, ...invitees])
    await person.call(setParticipation, { params, body: { rsvp: "yes", sharing: true } });
  return leader.call(startHunt, { params });
}

/** Anna is admin and leader, Bertil a member in her live hunt, and Sixten knows nothing of either. */
export async function newTeam(server: Reachable) {
  const [admin, member, stranger] = (await Promise.all(
    ["Anna", "Bertil", "Sixten"].map((name) => newPerson(server, name)),
  )) as [Person, Person, Person];
  const ground = await newGround(admin, [member]);
  return { admin, member, stranger, ground, hunt: await newLiveHunt(admin, ground.id, [member]) };
}

export type Team = Awaited<ReturnType<typeof newTeam>>;

/** A fix this far east of CENTRE, taken this long ago. */
export function fixAt(eastM = 0, agoMs = 0) {
  return {
    ...travel(CENTRE, 90, eastM),
    accuracyM: 5,
    ts: new Date(Date.now() - agoMs).toISOString(),
  };
}
