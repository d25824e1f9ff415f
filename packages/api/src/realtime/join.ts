import { joinEvent, leaveEvent, type JoinState, type Room } from "@hgm/shared/realtime/hunt";
import type { Socket } from "socket.io";
import type { Context } from "../context";
import { overLimit } from "../lib/refusal";
import { requireGround, roleIn } from "../services/access/ground";
import { requireHunt } from "../services/access/hunt";
import { isSessionOpen, type Caller } from "../services/accounts/sessions";
import { refreshHunt } from "../services/hunts/announce";
import { feedOf } from "../services/positions/feeds";
import { groundRoom, huntRoom } from "./audience";
import { onSocket, type SocketCall, type SocketHandler } from "./handler";
import { cutSocket, ioOf, joinWithState } from "./local-sockets";

const MAX_ROOMS_PER_SOCKET = 250;
/** Every socket is in its own room, its user's and its session's. */
const STANDING_ROOMS = 3;

const roomOf = ({ huntId, groundId }: Room): string =>
  huntId ? huntRoom(huntId) : groundRoom(groundId!);

function requireRoomFor({ rooms }: Socket, room: string): void {
  if (!rooms.has(room) && rooms.size - STANDING_ROOMS >= MAX_ROOMS_PER_SOCKET)
    throw overLimit(MAX_ROOMS_PER_SOCKET, "rooms for a socket");
}

function joinHunt({ ctx, socket, userId, acknowledge }: SocketCall, huntId: string): Promise<void> {
  const parts = ctx.features.flatMap((feature) => feature.huntState ?? []);
  const read = async () => {
    const before = await requireHunt(ctx, userId, huntId, "party");
    const state = await Promise.all(
      parts.map(async (part) => [part.name, await part.read(ctx, before, userId)] as const),
    );
    const feed = await feedOf(ctx, huntId);
    // Asked again, and last: the caller may have been removed while the rest was read.
    return {
      parts: Object.fromEntries(state),
      feed,
      hunt: await requireHunt(ctx, userId, huntId, "party"),
    };
  };
  return joinWithState(ctx, socket, huntRoom(huntId), read, ({ parts, feed, hunt }) => {
    // A socket that joins again must not be sent a batch between its old roster and its new one.
    void socket.leave(huntRoom(huntId));
    const serverTime = ctx.clock.now();
    acknowledge({ ...parts, serverTime, hunt, feed: feed.opening() } satisfies JoinState);
  });
}

function joinGround(
  { ctx, socket, userId, acknowledge }: SocketCall,
  groundId: string,
): Promise<void> {
  const read = () => requireGround(ctx, userId, groundId, "member");
  return joinWithState(ctx, socket, groundRoom(groundId), read, () =>
    acknowledge({ serverTime: ctx.clock.now() } satisfies JoinState),
  );
}

export const roomHandlers: SocketHandler[] = [
  onSocket(joinEvent, (call) => {
    const { huntId, groundId } = call.payload;
    requireRoomFor(call.socket, roomOf(call.payload));
    return huntId ? joinHunt(call, huntId) : joinGround(call, groundId!);
  }),
  onSocket(leaveEvent, ({ socket, payload }) => socket.leave(roomOf(payload))),
];

/** While other servers cannot be heard, asks the database whether each socket still has its rights. */
export async function recheckSockets(ctx: Context): Promise<void> {
  const huntIds = new Set<string>();
  for (const socket of ioOf(ctx).sockets.sockets.values()) {
    const { userId, sessionId } = socket.data as Caller;
    let allowed = await isSessionOpen(ctx, sessionId);
    for (const [kind, id] of [...socket.rooms].map((room) => room.split(":") as [string, string])) {
      if (kind === "hunt") huntIds.add(id);
      if (kind === "ground") allowed &&= !!(await roleIn(ctx, userId, id));
    }
    if (!allowed) cutSocket(socket);
  }
  for (const huntId of huntIds) await refreshHunt(ctx, huntId);
}
