import { once } from "node:events";
import { type AddressInfo, createServer, type Socket } from "node:net";
import { createSecureContext } from "node:tls";
import { type FtpOptions, FtpSession } from "./ftp-session";
import { type Listener, MAX_CONNECTIONS } from "./listener";

export async function listenForFtp(options: FtpOptions): Promise<Listener> {
  // TLS 1.3 sends tickets after the handshake. A camera that uploads and closes without reading
  // them resets the connection, and the end of its picture is lost.
  const tls = options.tls && createSecureContext({ ...options.tls, maxVersion: "TLSv1.2" });
  const sockets = new Set<Socket>();
  const server = createServer({ noDelay: true }, (socket) => {
    sockets.add(socket.on("close", () => sockets.delete(socket)));
    new FtpSession(socket, options, tls).start();
  });
  server.maxConnections = MAX_CONNECTIONS;
  await once(server.listen(options.port, options.host), "listening");
  server.on("error", options.onFault);
  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      const closed = once(server.close(), "close");
      for (const socket of sockets) socket.destroy();
      await closed;
    },
  };
}
