/**
 * Node accepts one connection for each turn of its event loop, and serving those before it makes the turn
 * long. A crowd would then get in at a hundred a second. So all who wait are accepted first, which is
 * quick, and are then served in groups, whose queries are shared. Reading calls give way meanwhile.
 */
import type { RequestListener, Server } from "node:http";
import type { Socket } from "node:net";

const GROUP = 50;
/** Connections that never stop coming must not keep the accepted ones waiting. */
const LONGEST_PAUSE_MS = 250;

export function serveInGroups(http: Server, answer: RequestListener): void {
  const listeners = http.listeners("connection");
  const sockets: Socket[] = [];
  const reads: Parameters<RequestListener>[] = [];
  let moreMayCome = false;
  let servedAt = 0;
  const isIdle = (): boolean => sockets.length + reads.length === 0;

  function serve(): void {
    if (!moreMayCome || performance.now() - servedAt > LONGEST_PAUSE_MS) {
      for (const socket of sockets.splice(0, GROUP))
        if (!socket.destroyed) for (const listener of listeners) listener.call(http, socket);
      for (const read of reads.splice(0, GROUP)) answer(...read);
      servedAt = performance.now();
    }
    moreMayCome = false;
    if (!isIdle()) setImmediate(serve);
  }

  http.removeAllListeners("connection").on("connection", (socket: Socket) => {
    // Until it is served, nothing else hears of a reset.
    socket.on("error", () => {});
    if (isIdle()) {
      servedAt = performance.now();
      setImmediate(serve);
    }
    moreMayCome = true;
    sockets.push(socket);
  });
  http.on("request", (request, response) => {
    if (request.method === "GET" && !isIdle()) reads.push([request, response]);
    else answer(request, response);
  });
}
