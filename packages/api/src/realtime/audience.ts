import { changedEvent, type ServerEvent } from "@hgm/shared/realtime/contract";
import { afterCommit, type Context } from "../context";
import type { Topic } from "../gateways/bus";

/** Each socket that matches any field gets one copy. */
export interface Audience {
  /** Those of the party who have joined this hunt. */
  huntId?: string;
  /** The members who have joined this ground. */
  groundId?: string;
  /** Every socket of these users. */
  userIds?: readonly string[];
}

export const huntRoom = (id: string): string => `hunt:${id}`;
export const groundRoom = (id: string): string => `ground:${id}`;
export const userRoom = (id: string): string => `user:${id}`;
export const sessionRoom = (id: string): string => `session:${id}`;

export interface Emission {
  rooms: string[];
  name: string;
  payload: unknown;
}

export const emissionTopic: Topic<Emission> = { name: "emit" };
/** Closes the sockets in a room. Clients come back by themselves, and get what is still theirs. */
export const cutTopic: Topic<string> = { name: "cut" };

export function emission<Payload>(
  { huntId, groundId, userIds = [] }: Audience,
  { name }: ServerEvent<Payload>,
  payload: Payload,
): Emission {
  const rooms = userIds.map(userRoom);
  if (huntId) rooms.push(huntRoom(huntId));
  if (groundId) rooms.push(groundRoom(groundId));
  return { rooms, name, payload };
}

/** Sends to an audience on every server, once the open transaction has committed. */
export function emit<Payload>(
  ctx: Context,
  audience: Audience,
  event: ServerEvent<Payload>,
  payload: Payload,
): void {
  afterCommit(ctx, (ctx) => ctx.bus.publish(emissionTopic, emission(audience, event, payload)));
}

/** Makes clients fetch again what they hold of these REST paths. See `changedEvent`. */
export function emitChanged(ctx: Context, audience: Audience, paths: string[]): void {
  emit(ctx, audience, changedEvent, { paths });
}

export function cutSockets(ctx: Context, room: string): void {
  afterCommit(ctx, (ctx) => ctx.bus.publish(cutTopic, room));
}
