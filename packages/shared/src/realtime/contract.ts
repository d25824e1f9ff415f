import type { z } from "zod";

/** A Socket.IO event that clients send. `Ack` is what its acknowledgement holds beside `ok`. */
export interface ClientEvent<Payload extends z.ZodType = z.ZodType, Ack = object> {
  name: string;
  payload: Payload;
  ack?: Ack;
}

/** A Socket.IO event that the server sends. */
export interface ServerEvent<Payload> {
  name: string;
  payload?: Payload;
}

/** A field of the acknowledgement of `join {huntId}`, by which one feature hands over its state. */
export interface StatePart<Value> {
  name: string;
  value?: Value;
}

export function readPart<Value>(state: object, part: StatePart<Value>): Value | undefined {
  return (state as Record<string, Value | undefined>)[part.name];
}

/**
 * Whatever a client has cached under these REST paths, or below them, is out of date. A path that
 * ends in `?` means that path alone, with any query.
 */
export const changedEvent: ServerEvent<{ paths: string[] }> = { name: "changed" };
