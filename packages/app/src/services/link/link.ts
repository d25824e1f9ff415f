import { CallFailure } from "@hgm/shared/api/client";
import type { ClientEvent, ServerEvent } from "@hgm/shared/realtime/contract";
import { joinEvent, type JoinState, leaveEvent, type Room } from "@hgm/shared/realtime/hunt";
import type { Problem } from "@hgm/shared/schemas/common";
import type { Socket } from "socket.io-client";
import type { z } from "zod";
import { noteServerTime } from "../clock";

const ACK_WAIT_MS = 10_000;
const REJOIN_WAIT_MS = 3000;

export interface RoomListener {
  /** Called at each join and rejoin, before any later event, with the room's present state. */
  onState?: (state: JoinState) => void;
  /** The room is gone, or the user is no longer let in. */
  onRefused?: (failure: CallFailure) => void;
}

type Outcome<Ack> = { ack: Ack; failure?: undefined } | { failure: CallFailure };

const handlers = new Map<string, Set<(payload: unknown) => void>>();
const rooms = new Map<string, { room: Room; listeners: Set<RoomListener> }>();
let socket: Socket | undefined;

const keyOf = (room: Room): string => `${room.huntId}/${room.groundId}`;
const unanswered = (): CallFailure =>
  new CallFailure(0, { error: "network", message: "The server cannot be reached." });

/** An acknowledgement has no status, so it gets the one that tells whether to try again. */
function failureOf(problem: Problem & { status?: number }): CallFailure {
  const passing = /rate|too_many|internal|unavailable|storage/.test(problem.error);
  return new CallFailure(problem.status ?? (passing ? 503 : 400), problem);
}

/** Takes a callback, since a promise would let a later event overtake the answer. */
function request<Ack>(name: string, payload: unknown, done: (outcome: Outcome<Ack>) => void): void {
  if (!socket?.connected) return done({ failure: unanswered() });
  socket
    .timeout(ACK_WAIT_MS)
    .emit(name, payload, (lost: Error | null, ack: Ack & Partial<Problem>) => {
      if (lost) done({ failure: unanswered() });
      else done(ack.error ? { failure: failureOf(ack as Problem) } : { ack });
    });
}

function rejoin(room: Room): void {
  if (!socket?.connected || !rooms.has(keyOf(room))) return;
  const { id } = socket;
  const sentAt = Date.now();
  request<JoinState>(joinEvent.name, room, (outcome) => {
    const listeners = [...(rooms.get(keyOf(room))?.listeners ?? [])];
    if (!outcome.failure) {
      noteServerTime(outcome.ack.serverTime, sentAt, Date.now());
      for (const listener of listeners) listener.onState?.(outcome.ack);
    } else if (outcome.failure.passing) {
      // A new connection joins by itself.
      setTimeout(() => socket?.id === id && rejoin(room), REJOIN_WAIT_MS);
    } else {
      for (const listener of listeners) listener.onRefused?.(outcome.failure);
    }
  });
}

/** The app's one realtime link. Handlers and rooms outlast reconnections. */
export const link = {
  /** Returns the function that stops listening. */
  on<Payload>(event: ServerEvent<Payload>, handler: (payload: Payload) => void): () => void {
    const listening = handlers.get(event.name) ?? new Set();
    const hear = (payload: unknown): void => handler(payload as Payload);
    handlers.set(event.name, listening.add(hear));
    return () => void listening.delete(hear);
  },

  /** Resolves with the acknowledgement, or throws a `CallFailure`. Nothing waits while offline. */
  send<Payload extends z.ZodType, Ack>(
    event: ClientEvent<Payload, Ack>,
    payload: z.input<Payload>,
  ): Promise<Ack> {
    return new Promise((resolve, reject) =>
      request<Ack>(event.name, payload, (outcome) =>
        outcome.failure ? reject(outcome.failure) : resolve(outcome.ack),
      ),
    );
  },

  /** Sends without asking for an acknowledgement. Offline, it drops the event and returns false. */
  emit<Payload extends z.ZodType>(event: ClientEvent<Payload>, payload: z.input<Payload>): boolean {
    if (!socket?.connected) return false;
    socket.emit(event.name, payload);
    return true;
  },

  /** Stays in a room until the returned function is called. Every listener hears of every join. */
  join(room: Room, listener: RoomListener = {}): () => void {
    const key = keyOf(room);
    const entry = rooms.get(key) ?? { room, listeners: new Set() };
    const own = { ...listener };
    rooms.set(key, entry);
    entry.listeners.add(own);
    rejoin(room);
    return () => {
      if (!entry.listeners.delete(own) || entry.listeners.size > 0) return;
      rooms.delete(key);
      link.emit(leaveEvent, room);
    };
  },

  /** Asks for a room's state afresh. */
  rejoin,
};

export function isInHunt(): boolean {
  return [...rooms.values()].some(({ room }) => room.huntId);
}

/** Runs the link over a socket, or over none once signed out. */
export function attachSocket(next: Socket | undefined): void {
  socket = next;
  next?.on("connect", () => rooms.forEach(({ room }) => rejoin(room)));
  next?.onAny((name: string, payload: unknown) =>
    handlers.get(name)?.forEach((hear) => hear(payload)),
  );
}
