import { randomInt } from "node:crypto";
import { fixBatchEvent, subjectGoneEvent } from "@hgm/shared/realtime/hunt";
import { isOpen, partyOf } from "@hgm/shared/rules/hunt-state";
import type { SubjectFix } from "@hgm/shared/schemas/fix";
import { inBackground, perServer, type Context } from "../../context";
import { gapTopic, type Topic } from "../../gateways/bus";
import { emission, huntRoom } from "../../realtime/audience";
import { sendDirect } from "../../realtime/direct-send";
import { sendHere, socketsIn } from "../../realtime/local-sockets";
import { findHunt } from "../hunts/read";
import { readRecentFixes } from "./fix-store";
import { HuntFeed } from "./hunt-feed";

export const fixesTopic: Topic<[huntId: string, fix: SubjectFix][]> = { name: "fixes" };

const SWEEP_EVERY_MS = 10 * 60_000;

interface Entry {
  feed: HuntFeed;
  /** Resolves once the feed agrees with the stored hunt. Updates take turns behind it. */
  ready: Promise<HuntFeed>;
  used: boolean;
}

const feedsOf = perServer((ctx) => {
  const entries = new Map<string, Entry>();
  ctx.bus.subscribe(fixesTopic, (fixes) => {
    for (const [huntId, fix] of fixes) entries.get(huntId)?.feed.show(fix);
  });
  // Fixes that other servers took while they could not be heard are in the database.
  ctx.bus.subscribe(gapTopic, () =>
    setImmediate(() => {
      for (const huntId of entries.keys())
        inBackground(ctx, "reloading a feed", refreshFeed(ctx, huntId, "all"));
    }),
  );
  const sweep = setInterval(() => {
    for (const [huntId, entry] of entries) {
      if (!entry.used && socketsIn(ctx, huntRoom(huntId)).length === 0) entries.delete(huntId);
      entry.used = false;
    }
  }, SWEEP_EVERY_MS).unref();
  ctx.onStop(() => clearInterval(sweep));
  return { entries, nextChannel: randomInt(32) };
});

async function subjectsOf(ctx: Context, huntId: string): Promise<string[]> {
  const hunt = await findHunt(ctx, huntId);
  if (!hunt || !isOpen(hunt.status)) return [];
  const dogs = await Promise.all(
    ctx.features.map((feature) => feature.huntDogs?.(ctx, huntId) ?? []),
  );
  return [...partyOf(hunt).map(({ userId }) => userId), ...dogs.flat()];
}

async function align(
  ctx: Context,
  huntId: string,
  feed: HuntFeed,
  reload: "new" | "all",
): Promise<HuntFeed> {
  const subjectIds = await subjectsOf(ctx, huntId);
  const known = feed.subjectIds;
  for (const subjectId of known.filter((id) => !subjectIds.includes(id))) {
    feed.remove(subjectId);
    if (subjectIds.length > 0)
      sendHere(ctx, emission({ huntId }, subjectGoneEvent, { huntId, subjectId }));
  }
  const unread = reload === "all" ? subjectIds : subjectIds.filter((id) => !known.includes(id));
  for (const subjectId of unread) feed.add(subjectId);
  if (unread.length > 0)
    for (const fix of await readRecentFixes(ctx, huntId, unread)) feed.show(fix);
  return feed;
}

/** This server's feed of a hunt, read from the database on first use. */
export function feedOf({ server: ctx }: Context, huntId: string): Promise<HuntFeed> {
  const feeds = feedsOf(ctx);
  let entry = feeds.entries.get(huntId);
  if (!entry) {
    const room = huntRoom(huntId);
    const feed = new HuntFeed(feeds.nextChannel++, ctx.clock, (batch) =>
      sendDirect(ctx, room, fixBatchEvent.name, batch),
    );
    entry = { feed, ready: align(ctx, huntId, feed, "all"), used: true };
    feeds.entries.set(huntId, entry);
    entry.ready.catch(() => feeds.entries.delete(huntId));
  }
  entry.used = true;
  return entry.ready;
}

/** Puts the hunt's present hunters and dogs on its map, if this server has one open. */
export async function refreshFeed(
  ctx: Context,
  huntId: string,
  reload: "new" | "all" = "new",
): Promise<void> {
  const entry = feedsOf(ctx).entries.get(huntId);
  if (!entry) return;
  const { feed, ready } = entry;
  const aligned = ready.then(() => align(ctx, huntId, feed, reload));
  // Positions keep flowing after a failure, as the feed was.
  entry.ready = aligned.catch(() => ready);
  await aligned;
}
