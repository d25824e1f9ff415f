import { randomInt } from "node:crypto";
import { once } from "node:events";
import { type AddressInfo, createServer, type Server, type Socket } from "node:net";
import { type SecureContext, TLSSocket } from "node:tls";
import { IDLE_MS } from "./listener";

export type PortRange = readonly [first: number, last: number];

/** A passive port that waits for one connection, from the address that asked for it. */
export interface DataPort {
  port: number;
  /** Rejects if the camera does not connect, or the port is closed first. */
  accept(tls: SecureContext | undefined): Promise<Socket>;
  close(): void;
}

async function listenWithin(server: Server, host: string, [first, last]: PortRange) {
  const size = last - first + 1;
  const start = randomInt(size);
  for (let tried = 0; ; tried++) {
    try {
      await once(server.listen(first + ((start + tried) % size), host), "listening");
      return;
    } catch (error) {
      if (tried + 1 >= size) throw error;
    }
  }
}

export async function openDataPort(control: Socket, range: PortRange): Promise<DataPort> {
  const server = createServer({ pauseOnConnect: true });
  const sockets: Socket[] = [];
  const watch = (socket: Socket) => {
    // Whoever reads it sees its errors; until then they must not end the process.
    socket.on("error", () => undefined);
    sockets.push(socket);
    return socket;
  };

  let settle: (socket: Socket | undefined) => void;
  const connected = new Promise<Socket | undefined>((resolve) => (settle = resolve));
  const close = () => {
    clearTimeout(giveUp);
    settle(undefined);
    server.close();
    for (const socket of sockets.reverse()) socket.destroy();
  };
  server.on("connection", (socket) => {
    if (socket.remoteAddress !== control.remoteAddress || sockets.length > 0) {
      socket.destroy();
      return;
    }
    server.close();
    settle(watch(socket));
  });

  await listenWithin(server, control.localAddress ?? "127.0.0.1", range);
  const giveUp = setTimeout(close, IDLE_MS);
  return {
    port: (server.address() as AddressInfo).port,
    close,
    async accept(secureContext) {
      const plain = await connected;
      clearTimeout(giveUp);
      if (!plain || plain.destroyed) throw new Error("No data connection");
      const socket = secureContext
        ? watch(new TLSSocket(plain, { isServer: true, secureContext }))
        : plain;
      return socket.setTimeout(IDLE_MS, () => socket.destroy(new Error("The transfer stalled")));
    },
  };
}
