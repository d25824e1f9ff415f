import { Redis } from "ioredis";
import type { Context } from "../context";
import { SetupError } from "../lib/setup-error";

/** A Redis that hangs, or a cable that is pulled, closes no connection. */
const PING_EVERY_MS = 2000;
const SILENT_FOR_MS = 10_000;

export interface RedisLink {
  isUp(): boolean;
  send(line: string): void;
}

/** Passes lines of text between servers by Redis's pub/sub. A server hears its own too. */
export async function openRedisLink(
  ctx: Context,
  url: string,
  { hear, onReturn }: { hear(line: string): void; onReturn(): void },
): Promise<RedisLink> {
  // Channels ignore Redis's database numbers, so two installations are told apart by a shared key.
  const channel = `hunting-group-map:${ctx.keyFor("bus channel").toString("hex", 0, 8)}`;
  // What is said while Redis is away would be stale on its return, so nothing is queued.
  const sender = new Redis(url, {
    lazyConnect: true,
    enableOfflineQueue: false,
    autoResubscribe: false,
    autoResendUnfulfilledCommands: false,
    socketTimeout: SILENT_FOR_MS,
    retryStrategy: () => 500,
  });
  const receiver = sender.duplicate();
  const links = [sender, receiver];
  const isUp = (): boolean => links.every((link) => link.status === "ready");
  // These would report each attempt to reconnect, where the caller reports the outage.
  for (const link of links) link.on("error", () => {});
  const pings = setInterval(
    () => links.forEach((link) => link.ping().catch(() => {})),
    PING_EVERY_MS,
  );
  ctx.onStop(() => {
    clearInterval(pings);
    for (const link of links) link.disconnect();
  });

  receiver.on("message", (_channel, line) => hear(line));
  await Promise.all(links.map((link) => link.connect())).catch(() => {
    throw new SetupError("Redis cannot be reached at REDIS_URL.");
  });
  await receiver.subscribe(channel);
  for (const link of links)
    link.on("ready", () => isUp() && receiver.subscribe(channel).then(onReturn, () => {}));
  return { isUp, send: (line) => void sender.publish(channel, line).catch(() => {}) };
}
