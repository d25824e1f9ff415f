/**
 * The fix batch is most of what a server sends, and Socket.IO's queues and events cost as much as the
 * write itself. So it is framed once, and written straight to each connection that has nothing queued.
 */
import type { Writable } from "node:stream";
import type { Socket } from "socket.io";
import * as ws from "ws";
import { perServer, type Context } from "../context";
import { ioOf, socketsIn } from "./local-sockets";

/** The types leave out this export, which Socket.IO's own adapter frames with too. */
const { Sender } = ws as unknown as { Sender: { frame(data: Buffer, options: object): Buffer[] } };
const TEXT_FRAME = { opcode: 1, fin: true };
/** An Engine.IO message that holds a Socket.IO event of the main namespace. */
const EVENT_PREFIX = "42";

interface Listener {
  socket: Socket;
  /** Its `writeBuffer` holds what Engine.IO has yet to hand to the connection. */
  engine: { writeBuffer: unknown[] };
  /** Only for a client that began as a WebSocket. One that began by polling has moved on from its request. */
  connection?: Writable;
}

const listenersOf = perServer((ctx) => {
  const rooms = new Map<string, Listener[]>();
  const forget = (room: string): boolean => rooms.delete(room);
  ioOf(ctx).sockets.adapter.on("join-room", forget).on("leave-room", forget);
  return rooms;
});

function listenerOf(socket: Socket): Listener {
  return {
    socket,
    engine: socket.conn as unknown as Listener["engine"],
    connection:
      socket.handshake.query.transport === "websocket" ? socket.request.socket : undefined,
  };
}

/** Sends an event to this server's sockets in a room, in order with all else that they are sent. */
export function sendDirect(ctx: Context, room: string, name: string, payload: string): void {
  const rooms = listenersOf(ctx);
  const listeners = rooms.get(room) ?? socketsIn(ctx, room).map(listenerOf);
  if (listeners.length === 0) return;
  rooms.set(room, listeners);
  const text = Buffer.from(EVENT_PREFIX + JSON.stringify([name, payload]));
  const frame = Buffer.concat(Sender.frame(text, TEXT_FRAME));
  for (const { socket, engine, connection } of listeners) {
    if (connection?.writable && engine.writeBuffer.length === 0) connection.write(frame);
    else socket.emit(name, payload);
  }
}
