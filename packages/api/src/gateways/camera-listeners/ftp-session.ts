import type { Socket } from "node:net";
import { posix } from "node:path";
import { type SecureContext, TLSSocket } from "node:tls";
import { Refusal } from "../../lib/refusal";
import { type DataPort, openDataPort, type PortRange } from "./ftp-data-port";
import {
  IDLE_MS,
  type ListenerOptions,
  MAX_FAILED_LOGINS,
  type Sender,
  TRY_LATER,
} from "./listener";

export interface FtpOptions extends ListenerOptions {
  passivePorts: PortRange;
  /** The IPv4 address that cameras reach this server at, where NAT hides it. */
  publicIp?: string;
}

const MAX_WAITING_CHARS = 4096;
const MAX_COMMANDS_BEFORE_LOGIN = 30;

/** There are no folders or files to show or change, and cameras only need to hear that all is well. */
const FIXED_REPLIES = new Map(
  Object.entries({
    SYST: "215 UNIX Type: L8",
    NOOP: "200 OK",
    OPTS: "200 OK",
    TYPE: "200 OK",
    MODE: "200 OK",
    STRU: "200 OK",
    ALLO: "202 Not needed",
    PBSZ: "200 PBSZ=0",
    ABOR: "226 Nothing to abort",
    RNFR: "350 Go on",
    RNTO: "250 OK",
    SIZE: "550 No such file",
    MDTM: "550 No such file",
    RETR: "550 This server only takes uploads",
    DELE: "550 This server only takes uploads",
    RMD: "550 This server only takes uploads",
    PORT: "502 Use passive mode",
    EPRT: "502 Use passive mode",
  }),
);

/** One control connection of an upload-only FTP server (RFC 959, 2428 and 4217). */
export class FtpSession {
  private waiting = "";
  private busy = false;
  private login = "";
  private sender?: Sender;
  private commandsBeforeLogin = 0;
  private failedLogins = 0;
  private folder = "/";
  private dataPort?: DataPort;
  private encryptData: boolean;

  constructor(
    private socket: Socket,
    private readonly options: FtpOptions,
    private readonly tls: SecureContext | undefined,
  ) {
    this.encryptData = options.implicitTls;
    socket.on("error", () => undefined);
    socket.on("close", () => this.dataPort?.close());
  }

  start(): void {
    if (this.options.implicitTls) this.encrypt();
    else this.read();
    this.send("220 Ready for camera pictures");
  }

  private get encrypted(): boolean {
    return this.socket instanceof TLSSocket;
  }

  private send(reply: string): void {
    // A client that asks and never reads would otherwise fill the memory with replies.
    if (this.socket.writableLength > MAX_WAITING_CHARS) this.socket.destroy();
    else if (this.socket.writable) this.socket.write(`${reply}\r\n`);
  }

  private hangUp(reply: string): void {
    this.waiting = "";
    this.socket.removeAllListeners("data").end(`${reply}\r\n`, () => this.socket.destroy());
  }

  private read(): void {
    const { socket } = this;
    socket.setTimeout(IDLE_MS).on("timeout", () => {
      if (this.busy) socket.setTimeout(IDLE_MS);
      else socket.destroy();
    });
    socket.on("data", (chunk: Buffer) => {
      this.waiting += chunk.toString("latin1");
      if (this.waiting.length > MAX_WAITING_CHARS) this.hangUp("500 The command is too long");
      else if (!this.busy) void this.answerWaiting();
    });
  }

  private encrypt(): void {
    const plain = this.socket.removeAllListeners("data").setTimeout(0);
    // What was sent ahead of the handshake must not pass as encrypted.
    this.waiting = "";
    this.login = "";
    this.socket = new TLSSocket(plain, { isServer: true, secureContext: this.tls });
    this.socket.on("error", () => plain.destroy());
    this.read();
  }

  private async answerWaiting(): Promise<void> {
    this.busy = true;
    for (let end; !this.socket.destroyed && (end = this.waiting.indexOf("\n")) >= 0;) {
      const line = Buffer.from(this.waiting.slice(0, end), "latin1").toString().trim();
      this.waiting = this.waiting.slice(end + 1);
      const [word = ""] = line.split(" ", 1);
      if (!word) continue;
      const verb = word.toUpperCase();
      const reply = await this.answer(verb, line.slice(word.length).trim()).catch((error) =>
        this.replyToFailure(verb, error),
      );
      if (this.failedLogins >= MAX_FAILED_LOGINS || verb === "QUIT") this.hangUp(reply ?? "");
      else if (reply) this.send(reply);
    }
    this.busy = false;
  }

  private replyToFailure(verb: string, error: unknown): string {
    if (!(error instanceof Refusal)) this.options.onFault(error);
    if (!(error instanceof Refusal) || error.status === 429) return `451 ${TRY_LATER}`;
    if (verb === "PASS") {
      this.failedLogins++;
      return `530 ${error.message}`;
    }
    const code = error.code === "cut_off" ? 426 : error.status === 413 ? 552 : 550;
    return `${code} ${error.message}`;
  }

  private async answer(verb: string, argument: string): Promise<string | undefined> {
    if (!this.sender && ++this.commandsBeforeLogin > MAX_COMMANDS_BEFORE_LOGIN) {
      this.hangUp("421 Log in first");
      return undefined;
    }
    switch (verb) {
      case "QUIT":
        return "221 Goodbye";
      case "FEAT": {
        const features = [
          "EPSV",
          "PASV",
          "UTF8",
          ...(this.tls ? ["AUTH TLS", "PBSZ", "PROT"] : []),
        ];
        return ["211-Features", ...features.map((name) => ` ${name}`), "211 End"].join("\r\n");
      }
      case "AUTH":
        if (!this.tls) return "502 This server has no certificate";
        if (this.encrypted || this.sender) return "503 Too late to start TLS";
        if (!/^(TLS|SSL)/i.test(argument)) return "504 Use AUTH TLS";
        this.send("234 Start TLS");
        this.encrypt();
        // The older AUTH SSL covers the data too, without a PROT.
        this.encryptData = /^(SSL|TLS-P)/i.test(argument);
        return undefined;
      case "PROT":
        if (!this.encrypted) return "503 Start TLS first";
        this.encryptData = argument.toUpperCase() === "P";
        return "200 OK";
      case "USER":
        this.login = argument;
        return "331 Password, please";
      case "PASS": {
        const { login, encrypted } = this;
        const attempt = { door: "ftp", login, password: argument, encrypted } as const;
        this.sender = await this.options.reception.signIn(attempt);
        return "230 Logged in";
      }
    }
    const fixed = FIXED_REPLIES.get(verb);
    if (fixed) return fixed;
    return this.sender ? this.answerCamera(this.sender, verb, argument) : "530 Log in first";
  }

  private async answerCamera(sender: Sender, verb: string, argument: string): Promise<string> {
    // Any folder is accepted and only remembered for PWD. No stored path comes from a camera.
    const folderAt = (path: string) => posix.resolve(this.folder, path).replace(/["\p{Cc}]/gu, "");
    switch (verb) {
      case "PWD":
      case "XPWD":
        return `257 "${this.folder}"`;
      case "CWD":
      case "CDUP":
        this.folder = folderAt(verb === "CWD" ? argument : "..").slice(0, 500);
        return "250 OK";
      case "MKD":
      case "XMKD":
        return `257 "${folderAt(argument).slice(0, 500)}"`;
      case "REST":
        return Number(argument) === 0 ? "350 Go on" : "554 Send the whole file again";
      case "PASV":
      case "EPSV":
        return this.goPassive(verb, argument);
      case "LIST":
      case "NLST":
      case "MLSD":
        return this.transfer(
          (data) => new Promise((resolve) => data.on("close", resolve).resume().end()),
        );
      case "STOR":
      case "STOU":
      case "APPE":
        return this.transfer((data) => sender.takeFile(argument, data, this.encryptData));
      default:
        return "502 Not supported";
    }
  }

  private async goPassive(verb: string, argument: string): Promise<string> {
    if (argument.toUpperCase() === "ALL") return "200 OK";
    const ip = this.options.publicIp ?? this.socket.localAddress?.replace("::ffff:", "") ?? "";
    if (verb === "PASV" && ip.includes(":")) return "425 Use EPSV on IPv6";
    this.dataPort?.close();
    this.dataPort = await openDataPort(this.socket, this.options.passivePorts);
    if (this.socket.destroyed) this.dataPort.close();
    const { port } = this.dataPort;
    if (verb === "EPSV") return `229 Entering Extended Passive Mode (|||${port}|)`;
    return `227 Entering Passive Mode (${ip.replaceAll(".", ",")},${port >> 8},${port & 255})`;
  }

  private async transfer(use: (data: Socket) => Promise<unknown>): Promise<string> {
    const { dataPort } = this;
    if (!dataPort) return "425 Use PASV first";
    // A camera may hang up as soon as it has sent the file, which must not end the transfer.
    this.dataPort = undefined;
    this.send("150 Go on");
    try {
      const data = await dataPort.accept(this.encryptData ? this.tls : undefined).catch(() => null);
      if (!data) return "425 No data connection";
      await use(data);
      return "226 Done";
    } finally {
      dataPort.close();
    }
  }
}
