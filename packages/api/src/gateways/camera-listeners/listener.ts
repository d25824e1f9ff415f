import type { Server, Socket } from "node:net";
import type { Readable } from "node:stream";
import type { SecureContextOptions } from "node:tls";

/** A camera that has proved who it is. Each call resolves once what it took is safely stored. */
export interface Sender {
  cameraId: string;
  takeFile(name: string, content: Readable, encrypted: boolean): Promise<void>;
  takeMail(message: Readable): Promise<void>;
  /** The camera announced a mail over the limit. Logs that, and rejects. */
  refuseLargeMail(): Promise<never>;
}

/**
 * All that a listener knows of the product. A `Refusal` is final and its message is for the sender;
 * any other error means "try again later".
 */
export interface Reception {
  signIn(attempt: {
    door: "smtp" | "ftp";
    login: string;
    password: string;
    encrypted: boolean;
  }): Promise<Sender>;
  /** For mail that a maker's cloud or a mail provider passes on, with no login of ours. */
  findMailbox(address: string, encrypted: boolean): Promise<Sender>;
}

export interface ListenerOptions {
  host: string;
  port: number;
  reception: Reception;
  tls?: SecureContextOptions;
  /** TLS from the first byte, instead of on request. */
  implicitTls: boolean;
  onFault(error: unknown): void;
}

export interface Listener {
  port: number;
  close(): Promise<void>;
}

/** Cameras on one bar of signal stall for long, and then go on. */
export const IDLE_MS = 120_000;
export const MAX_FAILED_LOGINS = 3;
export const TRY_LATER = "The server could not store this just now. Try again later.";

const MAX_CONNECTIONS = 500;
/** A mobile network puts many cameras behind one address, but one client must not take every place. */
export const MAX_CONNECTIONS_PER_ADDRESS = 50;

/** Limits a server's connections, and returns the set of those that are open. */
export function limitConnections(server: Server): ReadonlySet<Socket> {
  const open = new Set<Socket>();
  server.maxConnections = MAX_CONNECTIONS;
  server.on("connection", (socket) => {
    const alike = [...open].filter(({ remoteAddress }) => remoteAddress === socket.remoteAddress);
    if (alike.length >= MAX_CONNECTIONS_PER_ADDRESS) socket.destroy();
    else open.add(socket.on("close", () => open.delete(socket)));
  });
  return open;
}
