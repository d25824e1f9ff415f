/** Lets an operator's command run inside the server that has the embedded database open. */
import { randomBytes, timingSafeEqual } from "node:crypto";
import { once } from "node:events";
import { readFile, rm, writeFile } from "node:fs/promises";
import { createServer, request, type IncomingMessage } from "node:http";
import type { AddressInfo } from "node:net";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { json } from "node:stream/consumers";
import type { Context } from "../context";
import { rootCause } from "../lib/explain-failure";
import { SetupError } from "../lib/setup-error";
import type { CommandCall } from "./command";

type Order = Omit<CommandCall, "print"> & { usage: string };
type Address = { port: number; secret: string };
type Line = { print: string } | { failed: string } | { done: true };

/** Whoever may read the data folder may give orders, and no one else. */
const addressFile = (dataDir: string): string => join(dataDir, "control.json");

export async function openControl(ctx: Context): Promise<void> {
  const secret = Buffer.from(randomBytes(32).toString("hex"));
  const commands = ctx.features.flatMap((feature) => feature.commands ?? []);
  const server = createServer(async (incoming, response) => {
    const given = Buffer.from(incoming.headers.authorization ?? "");
    if (given.length !== secret.length || !timingSafeEqual(given, secret))
      return void response.writeHead(401).end();
    response.flushHeaders();
    const say = (line: Line): void => void response.write(`${JSON.stringify(line)}\n`);
    try {
      const order = (await json(incoming)) as Order;
      const command = commands.find(({ usage }) => usage === order.usage);
      if (!command || !("run" in command))
        throw new SetupError("The running server is of another version. Restart it.");
      await command.run(ctx, { ...order, print: (print) => say({ print }) });
      say({ done: true });
    } catch (error) {
      say({ failed: rootCause(error).message });
    }
    response.end();
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const { port } = server.address() as AddressInfo;
  const file = addressFile(ctx.settings.DATA_DIR);
  await writeFile(file, JSON.stringify({ port, secret: secret.toString() } satisfies Address), {
    mode: 0o600,
  });
  ctx.onStop(async () => {
    server.close();
    await rm(file, { force: true });
  });
}

async function sendOrder(dataDir: string, order: Order): Promise<IncomingMessage> {
  const { port, secret } = JSON.parse(await readFile(addressFile(dataDir), "utf8")) as Address;
  const headers = { authorization: secret };
  const sending = request({ host: "127.0.0.1", port, method: "POST", headers, agent: false });
  const [response] = await once(sending.end(JSON.stringify(order)), "response");
  return response as IncomingMessage;
}

export async function runInServer(
  dataDir: string,
  usage: string,
  { print, ...call }: CommandCall,
): Promise<void> {
  const response = await sendOrder(dataDir, { ...call, usage }).catch(() => {
    throw new SetupError(
      `${dataDir} is in use by another command, or a server that is starting or stopping. Try again shortly.`,
    );
  });
  try {
    for await (const text of createInterface(response)) {
      const line = JSON.parse(text) as Line;
      if ("done" in line) return;
      if ("failed" in line) throw new SetupError(line.failed);
      print(line.print);
    }
  } catch (error) {
    if (!response.errored) throw error;
  }
  throw new SetupError("The server stopped before the command was done.");
}
