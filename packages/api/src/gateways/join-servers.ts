import { randomUUID } from "node:crypto";
import type { Context } from "../context";
import { gapTopic } from "./bus";
import { openDatabaseLink } from "./database-link";
import { openRedisLink } from "./redis-link";

const DOUBT_EVERY_MS = 5000;

/** `number` counts a server's messages that go both ways, and is 0 for one that goes one way. */
type Envelope = [from: string, name: string, payload: unknown, number: number];

/**
 * Joins this server's bus to the other servers'. A message goes both through Redis and, a moment
 * later, through the database, and the first to arrive counts. So a cease-fire crosses without
 * anyone having to notice that Redis is gone. `bulkTopic` is too much to send twice.
 */
export async function joinServers(ctx: Context, url: string, bulkTopic: string): Promise<void> {
  const self = randomUUID();
  const lastHeard = new Map<string, number>();
  let lastSent = 0;

  function hear(line: string): void {
    if (line.startsWith(`["${self}"`)) return;
    const [from, name, payload, number] = JSON.parse(line) as Envelope;
    if (number) {
      if (number <= (lastHeard.get(from) ?? 0)) return;
      lastHeard.set(from, number);
    }
    ctx.bus.deliver({ name }, payload);
  }

  const sendByDatabase = await openDatabaseLink(ctx, hear);
  const redis = await openRedisLink(ctx, url, {
    hear,
    onReturn() {
      ctx.log.info("Redis is back");
      ctx.bus.publish(gapTopic, { healed: true });
    },
  });
  ctx.bus.forward = (name, payload) => {
    const isBulk = name === bulkTopic;
    const line = JSON.stringify([self, name, payload, isBulk ? 0 : ++lastSent] satisfies Envelope);
    redis.send(line);
    if (!isBulk || !redis.isUp()) sendByDatabase(line);
  };

  // Servers that still have Redis send their bulk there alone.
  const doubt = setInterval(() => {
    if (redis.isUp()) return;
    ctx.log.warn("Redis cannot be reached");
    ctx.bus.deliver(gapTopic, { healed: false });
  }, DOUBT_EVERY_MS);
  ctx.onStop(() => clearInterval(doubt));
}
