import type { Server as HttpServer } from "node:http";
import type { Socket } from "socket.io";
import { inBackground, type Context } from "../context";
import { gapTopic } from "../gateways/bus";
import { nextBeat } from "../lib/beat";
import { explainFailure } from "../lib/explain-failure";
import { rateLimit, TOO_FAST } from "../lib/rate-limit";
import { parseInput, Refusal } from "../lib/refusal";
import { identify, type Caller } from "../services/accounts/sessions";
import { cutTopic, emissionTopic, sessionRoom, userRoom } from "./audience";
import type { SocketHandler } from "./handler";
import { recheckSockets } from "./join";
import { cutSocket, ioOf, sendHere, socketsIn, userOf } from "./local-sockets";

const MAX_SOCKETS_PER_USER = 64;
const eventsByUser = rateLimit({ burst: 1000, perSecond: 100 });
const connectionsByUser = rateLimit({ burst: 200, perSecond: 5 });
/** Refusing costs time too, so a client that keeps on past its limit is disconnected. */
const refusalsByUser = rateLimit({ burst: 1000, perSecond: 10 });

/** `status` is what the same refusal has over HTTP, and tells a client whether to try again. */
const refusalAck = ({ problem, status }: Refusal): object => ({ ...problem, status });

async function runHandler(
  ctx: Context,
  socket: Socket,
  handler: SocketHandler,
  args: unknown[],
): Promise<void> {
  const userId = userOf(socket);
  let reply =
    typeof args.at(-1) === "function" ? (args.pop() as (reply: object) => void) : undefined;
  const acknowledge = (fields: unknown): void => {
    reply?.({ ok: true, ...(fields as object) });
    reply = undefined;
  };
  if (!eventsByUser.allows(ctx, userId)) {
    return refusalsByUser.allows(ctx, userId)
      ? reply?.(refusalAck(TOO_FAST))
      : void socket.disconnect(true);
  }
  if (handler.unhurried && !reply) await nextBeat();
  try {
    const payload = parseInput(handler.event.payload, args[0]);
    acknowledge(
      await handler.handle({ ctx, userId, payload, socket, awaited: !!reply, acknowledge }),
    );
  } catch (error) {
    const refusal = explainFailure(ctx, error, `socket ${handler.event.name}`);
    reply?.(refusalAck(refusal));
  }
}

async function admit(ctx: Context, socket: Socket): Promise<Caller> {
  const { token } = socket.handshake.auth as { token?: unknown };
  const caller = await identify(ctx, typeof token === "string" ? token : undefined);
  connectionsByUser.take(ctx, caller.userId);
  // The oldest gives way, since it is the likeliest to be dead without the server knowing.
  const open = socketsIn(ctx, userRoom(caller.userId));
  if (open.length >= MAX_SOCKETS_PER_USER) open[0]!.disconnect(true);
  return caller;
}

/** Returns a function that closes every socket in a way that makes its client reconnect. */
export function attachSockets(ctx: Context, http: HttpServer): () => void {
  const io = ioOf(ctx).attach(http);
  const handlers = new Map(
    ctx.features
      .flatMap((feature) => feature.sockets ?? [])
      .map((handler) => [handler.event.name, handler]),
  );
  const unknownEvent = refusalAck(new Refusal(404, "unknown_event", "There is no such event."));

  io.use((socket, next) => {
    admit(ctx, socket).then(
      (caller) => {
        socket.data = caller;
        next();
      },
      (error: unknown) => {
        const { problem } = explainFailure(ctx, error, "socket handshake");
        next(Object.assign(new Error(problem.error), { data: problem }));
      },
    );
  });

  io.on("connection", (socket) => {
    const { userId, sessionId } = socket.data as Caller;
    void socket.join([userRoom(userId), sessionRoom(sessionId)]);
    socket.onAny((name: string, ...args: unknown[]) => {
      const handler = handlers.get(name);
      const reply = args.at(-1);
      if (handler) void runHandler(ctx, socket, handler, args);
      else if (!refusalsByUser.allows(ctx, userId)) socket.disconnect(true);
      else if (typeof reply === "function") reply(unknownEvent);
    });
    // Socket.IO emits a client's event named "error" as Node's own, which throws without a listener.
    socket.on("error", () => {});
  });

  const cutAll = (): void => io.sockets.sockets.forEach(cutSocket);
  ctx.bus.subscribe(emissionTopic, (sent) => sendHere(ctx, sent));
  ctx.bus.subscribe(cutTopic, (room) => socketsIn(ctx, room).forEach(cutSocket));
  // Caches are cleared by the same message, so wait for their turn.
  ctx.bus.subscribe(gapTopic, ({ healed }) =>
    setImmediate(() =>
      healed ? cutAll() : inBackground(ctx, "rechecking sockets", recheckSockets(ctx)),
    ),
  );
  return () => io.engine.close();
}
