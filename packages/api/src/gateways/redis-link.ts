import { randomUUID } from "node:crypto";
import { Redis } from "ioredis";
import type { Context } from "../context";
import { SetupError } from "../lib/setup-error";
import { gapTopic } from "./bus";

const DOUBT_EVERY_MS = 5000;

/** Joins this server's bus to the other servers' through Redis. */
export async function linkThroughRedis(ctx: Context, url: string): Promise<void> {
  const self = randomUUID();
  // Channels ignore Redis's database numbers, so two installations are told apart by a shared key.
  const channel = `hunting-group-map:${ctx.keyFor("bus channel").toString("hex", 0, 8)}`;
  // What is said while Redis is away would be stale on its return, so nothing is queued.
  const sender = new Redis(url, {
    lazyConnect: true,
    enableOfflineQueue: false,
    autoResubscribe: false,
    retryStrategy: () => 500,
  });
  const receiver = sender.duplicate();
  const links = [sender, receiver];
  const isUp = (): boolean => links.every((link) => link.status === "ready");
  // The timer below reports an outage once, where these would report each attempt.
  for (const link of links) link.on("error", () => {});
  ctx.onStop(async () => {
    await sender.ping().catch(() => {});
    for (const link of links) link.disconnect();
  });

  receiver.on("message", (_channel, text) => {
    const [from, name, payload] = JSON.parse(text) as [string, string, unknown];
    if (from !== self) ctx.bus.deliver({ name }, payload);
  });
  await Promise.all(links.map((link) => link.connect())).catch(() => {
    throw new SetupError("Redis cannot be reached at REDIS_URL.");
  });
  await receiver.subscribe(channel);
  ctx.bus.forward = (name, payload) => {
    sender.publish(channel, JSON.stringify([self, name, payload])).catch(() => {});
  };

  const heal = async (): Promise<void> => {
    if (!isUp()) return;
    await receiver.subscribe(channel);
    ctx.log.info("Redis is back");
    ctx.bus.publish(gapTopic, { healed: true });
  };
  for (const link of links) link.on("ready", () => heal().catch(() => {}));
  const doubt = setInterval(() => {
    if (isUp()) return;
    ctx.log.warn("Redis cannot be reached");
    ctx.bus.deliver(gapTopic, { healed: false });
  }, DOUBT_EVERY_MS);
  ctx.onStop(() => clearInterval(doubt));
}
