import { turnEvent } from "@hgm/shared/realtime/turn";
import type { Socket } from "socket.io";
import { perServer, type Context } from "../context";
import { rateLimit } from "../lib/rate-limit";
import { onSocket } from "./handler";

/** More than this is a crowd. Poor coverage alone brings back fewer, even on a full server. */
const usualArrivals = rateLimit({ burst: 200, perSecond: 50 });
/** Time for a whole crowd to get its positions first. */
const FIRST_TURN_MS = 30_000;
const TURN_MS = 6;
const LONGEST_WAIT_MS = 90_000;

const queueOf = perServer(() => ({ lastAt: -Infinity, turns: new WeakMap<Socket, number>() }));

function nextTurn(ctx: Context, now: number): number {
  const queue = queueOf(ctx);
  const isQueuing = queue.lastAt > now;
  if (!isQueuing && usualArrivals.allows(ctx, "all")) return now;
  const at = isQueuing ? queue.lastAt + TURN_MS : now + FIRST_TURN_MS;
  return (queue.lastAt = Math.min(at, now + LONGEST_WAIT_MS));
}

/** A socket has one turn however often it asks. */
export const turnHandler = onSocket(turnEvent, ({ ctx, socket }) => {
  const [{ turns }, now] = [queueOf(ctx), ctx.clock.now()];
  const at = turns.get(socket) ?? nextTurn(ctx, now);
  turns.set(socket, at);
  return { waitMs: Math.max(0, at - now) };
});
