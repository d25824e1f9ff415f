import type { ClientEvent, StatePart } from "@hgm/shared/realtime/contract";
import type { Hunt } from "@hgm/shared/schemas/hunt";
import type { Socket } from "socket.io";
import { z } from "zod";
import type { Context } from "../context";

export interface SocketCall<Payload = unknown> {
  ctx: Context;
  userId: string;
  payload: Payload;
  socket: Socket;
  /** Whether the client asked for an acknowledgement. */
  awaited: boolean;
  /** Acknowledges in this very tick, for a handler that must do so before what it sends next. */
  acknowledge(fields: object): void;
}

export interface SocketHandler {
  event: ClientEvent;
  /** Without an acknowledgement to give, it is handled on the next beat, with others of its kind. */
  unhurried?: true;
  handle(call: SocketCall): unknown;
}

/** Binds a client's event to its service. The fields that it returns join `ok` in the acknowledgement. */
export function onSocket<Schema extends z.ZodType, Ack>(
  event: ClientEvent<Schema, Ack>,
  handle: (call: SocketCall<z.output<Schema>>) => Promise<Ack | void> | Ack | void,
): SocketHandler {
  const compiled = { name: event.name, payload: z.compile(event.payload) };
  return { event: compiled as ClientEvent, handle: handle as SocketHandler["handle"] };
}

export interface HuntStatePart {
  name: string;
  read(ctx: Context, hunt: Hunt, userId: string): unknown;
}

/** Thousands join at once after a restart, so read through a `sharedCache` keyed by hunt. */
export function statePart<Value>(
  part: StatePart<Value>,
  read: (ctx: Context, hunt: Hunt, userId: string) => Promise<Value> | Value,
): HuntStatePart {
  return { name: part.name, read };
}
