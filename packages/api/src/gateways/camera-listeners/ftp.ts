import { once } from "node:events";
import { type AddressInfo, createServer } from "node:net";
import { createSecureContext } from "node:tls";
import { type FtpOptions, FtpSession } from "./ftp-session";
import { limitConnections, type Listener } from "./listener";

export async function listenForFtp(options: FtpOptions): Promise<Listener> {
  // TLS 1.3 sends tickets after the handshake. A camera that uploads and closes without reading
  // them resets the connection, and the end of its picture is lost.
  const tls = options.tls && createSecureContext({ ...options.tls, maxVersion: "TLSv1.2" });
  const server = createServer({ noDelay: true }, (socket) =>
    new FtpSession(socket, options, tls).start(),
  );
  const sockets = limitConnections(server);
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
