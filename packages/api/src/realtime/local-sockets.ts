import { Server, type Socket } from "socket.io";
import { perServer, type Context } from "../context";
import type { Emission } from "./audience";

/** No event comes near this: a message is 1,000 characters, and files go over HTTP. */
const MAX_FRAME_BYTES = 64 * 1024;

/** This server's own sockets. Services reach every server's through `emit`. */
export const ioOf = perServer(
  () =>
    new Server({ serveClient: false, maxHttpBufferSize: MAX_FRAME_BYTES, cors: { origin: "*" } }),
);

/** For each room, what has been sent to it since each of its joining sockets began to join. */
const joiningOf = perServer(() => new Map<string, Set<Emission[]>>());

export function socketsIn(ctx: Context, room: string): Socket[] {
  const { adapter, sockets } = ioOf(ctx).sockets;
  return [...(adapter.rooms.get(room) ?? [])].flatMap((id) => sockets.get(id) ?? []);
}

export function userOf(socket: Socket): string {
  return (socket.data as { userId: string }).userId;
}

export function sendHere(ctx: Context, sent: Emission): void {
  // Socket.IO takes an empty list of rooms to mean everyone.
  if (sent.rooms.length === 0) return;
  ioOf(ctx).to(sent.rooms).emit(sent.name, sent.payload);
  for (const room of sent.rooms)
    joiningOf(ctx)
      .get(room)
      ?.forEach((missed) => missed.push(sent));
}

/** Closes the transport, after what is queued on it. Unlike a disconnect, clients then retry. */
export function cutSocket(socket: Socket): void {
  for (const room of socket.rooms) void socket.leave(room);
  socket.conn.close();
}

/**
 * Reads a room's state, hands it over, and then replays what the room was sent meanwhile. So a
 * cease-fire called during a join is neither missed nor overwritten by an older state.
 */
export async function joinWithState<State>(
  ctx: Context,
  socket: Socket,
  room: string,
  read: () => Promise<State>,
  handOver: (state: State) => void,
): Promise<void> {
  const joining = joiningOf(ctx);
  const missed: Emission[] = [];
  joining.set(room, (joining.get(room) ?? new Set()).add(missed));
  try {
    const state = await read();
    if (!socket.connected || socket.conn.readyState !== "open") return;
    handOver(state);
    void socket.join(room);
    for (const { name, payload } of missed) socket.emit(name, payload);
  } finally {
    joining.get(room)?.delete(missed);
    if (joining.get(room)?.size === 0) joining.delete(room);
  }
}
