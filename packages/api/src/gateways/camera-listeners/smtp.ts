import { once } from "node:events";
import type { AddressInfo, Socket } from "node:net";
import { CAMERA_LIMITS } from "@hgm/shared/schemas/cameras";
import { SMTPServer, type SMTPServerSession } from "smtp-server";
import { Refusal } from "../../lib/refusal";
import {
  IDLE_MS,
  type Listener,
  type ListenerOptions,
  limitConnections,
  type Sender,
  TRY_LATER,
} from "./listener";
import { endAtSilenceAfterDot } from "./smtp-mail-end";

/** Takes mail for cameras and nobody else. It has no means of sending, so it cannot relay. */
export async function listenForMail(
  options: ListenerOptions & { name: string },
): Promise<Listener> {
  const { reception, tls, onFault } = options;
  /** Whose mail the present transaction is. An envelope lasts for one mail. */
  const senders = new WeakMap<SMTPServerSession["envelope"], Sender>();
  const encrypted = new WeakMap<SMTPServerSession, Socket>();

  /** The one that the library reads the session's text from. */
  const socketOf = (session: SMTPServerSession) =>
    encrypted.get(session) ??
    [...sockets].find(
      ({ remoteAddress, remotePort }) =>
        remotePort === session.remotePort &&
        remoteAddress?.replace("::ffff:", "") === session.remoteAddress,
    );

  const replyTo = (error: unknown, finalCode: number) => {
    const final = error instanceof Refusal && error.status < 500 && error.status !== 429;
    if (!(error instanceof Refusal)) onFault(error);
    let responseCode = final ? (error.status === 413 ? 552 : finalCode) : 451;
    // A mail server that is told so keeps the mail for days, in which an admin can make room.
    if (final && error.code === "allowance_full") responseCode = 452;
    return Object.assign(new Error(final ? error.message : TRY_LATER), { responseCode });
  };

  async function addRecipient(address: string, session: SMTPServerSession): Promise<void> {
    // A camera that has logged in is known by that, and often writes to a dummy address.
    const sender: Sender = session.user || (await reception.findMailbox(address, session.secure));
    const earlier = senders.get(session.envelope);
    if (earlier && earlier.cameraId !== sender.cameraId) {
      throw new Refusal(429, "one_camera_a_mail", TRY_LATER);
    }
    const announced = session.envelope.mailFrom && session.envelope.mailFrom.args;
    if (announced && Number(announced.SIZE) > CAMERA_LIMITS.mailBytes) {
      await sender.refuseLargeMail();
    }
    senders.set(session.envelope, sender);
  }

  const server = new SMTPServer({
    ...tls,
    name: options.name,
    secure: options.implicitTls,
    // Without a certificate the library would offer TLS with a key that everybody has.
    disabledCommands: tls ? [] : ["STARTTLS"],
    authMethods: ["LOGIN", "PLAIN"],
    authOptional: true,
    // Decided for each camera, once it is known which one is calling.
    allowInsecureAuth: true,
    // The library refuses an announced size before it knows the camera, whose log would stay empty.
    size: CAMERA_LIMITS.mailBytes,
    hideSize: true,
    lenientAddressParsing: true,
    disableReverseLookup: true,
    maxRecipients: 10,
    socketTimeout: IDLE_MS,
    closeTimeout: 2000,
    onSecure(socket, session, done) {
      encrypted.set(session, socket);
      done();
    },
    onAuth({ username = "", password }, session, done) {
      reception
        .signIn({
          door: "smtp",
          login: username,
          password: password ?? "",
          encrypted: session.secure,
        })
        .then(
          (user) => done(null, { user }),
          (error) => done(replyTo(error, 535)),
        );
    },
    onRcptTo({ address }, session, done) {
      addRecipient(address, session).then(
        () => done(),
        (error) => done(replyTo(error, 550)),
      );
    },
    onData(message, session, done) {
      const socket = socketOf(session);
      if (socket) endAtSilenceAfterDot(socket, message);
      const sender = senders.get(session.envelope);
      (sender?.takeMail(message) ?? Promise.reject(new Error("Mail without a recipient"))).then(
        () => done(null, "Stored"),
        (error) => {
          // The reply waits for the end of the mail, so what is left of it has to be read.
          message.resume();
          done(replyTo(error, 554));
        },
      );
    },
  });

  const socketServer = server.listen(options.port, options.host);
  const sockets = limitConnections(socketServer);
  // Dropped links and failed handshakes are everyday events on a mobile network.
  server.on("error", () => undefined);
  await once(socketServer, "listening");
  return {
    port: (socketServer.address() as AddressInfo).port,
    close: () => new Promise((resolve) => server.close(() => resolve())),
  };
}
