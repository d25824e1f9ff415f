import { partyOf } from "@hgm/shared/rules/hunt-state";
import type { Hunt } from "@hgm/shared/schemas/hunt";
import type { ReadingReceipt } from "@hgm/shared/schemas/trackers";
import type { WatchFeed, WatchSubject } from "@hgm/shared/schemas/watch";
import { nowDate, type Context } from "../../context";
import { requireTier } from "../billing/tiers";
import { readDogs } from "../dogs/dogs";
import { dogsOfHunt } from "../dogs/party";
import { findHunt, liveHuntIdsOf } from "../hunts/read";
import { leadingStates } from "../leading/state";
import { newestFixes } from "../positions/positions";
import { takeBatch } from "../trackers/intake";
import { thirdPartyTrackerOf, UNKNOWN_SERIAL } from "../trackers/third-party";
import { wearerOf } from "./watches";

/** Of several live hunts, the one that began last. */
async function currentHunt(ctx: Context, userId: string): Promise<Hunt | undefined> {
  const live = await Promise.all((await liveHuntIdsOf(ctx, userId)).map((id) => findHunt(ctx, id)));
  return live
    .flatMap((hunt) => hunt ?? [])
    .sort((a, b) => Date.parse(b.startedAt ?? "") - Date.parse(a.startedAt ?? ""))[0];
}

async function partySubjects(ctx: Context, hunt: Hunt): Promise<WatchSubject[]> {
  const fixes = new Map((await newestFixes(ctx, hunt.id)).map((fix) => [fix.subjectId, fix]));
  const place = (subject: Omit<WatchSubject, "fix">): WatchSubject => {
    const fix = fixes.get(subject.id);
    if (!fix) return { ...subject, fix: null };
    return {
      ...subject,
      state: fix.state,
      fix: { lat: fix.lat, lon: fix.lon, ts: new Date(fix.at).toISOString() },
    };
  };
  const dogs = await dogsOfHunt.get(ctx, hunt.id);
  return [
    ...partyOf(hunt).map(({ userId, displayName }) =>
      place({ id: userId, type: "user", name: displayName }),
    ),
    ...dogs.map(({ id, name, colour }) => place({ id, type: "dog", name, colour })),
  ];
}

export async function readFeed(ctx: Context, secret?: string): Promise<WatchFeed> {
  const userId = await wearerOf(ctx, secret);
  const hunt = await currentHunt(ctx, userId);
  // Outside a hunt the watch is for finding one's own dogs.
  const subjects = hunt
    ? await partySubjects(ctx, hunt)
    : (await readDogs(ctx, userId)).flatMap(({ id, name, colour, status }): WatchSubject[] =>
        status ? [{ id, type: "dog", name, colour, state: status.state, fix: status.fix }] : [],
      );
  const alarms = hunt ? (await leadingStates.get(ctx, hunt.id)).alarms : [];
  const ceaseFire = alarms.find(({ kind }) => kind === "ceaseFire");
  return {
    now: nowDate(ctx).toISOString(),
    hunt: hunt ? { id: hunt.id, title: hunt.title } : null,
    own: subjects.find(({ id }) => id === userId)?.fix ?? null,
    subjects: subjects.filter(({ id }) => id !== userId),
    ceaseFire: ceaseFire ? { since: ceaseFire.ts } : null,
  };
}

export async function relay(
  ctx: Context,
  secret: string | undefined,
  { trackerSerial, readings }: { trackerSerial: string; readings: unknown[] },
): Promise<ReadingReceipt> {
  const userId = await wearerOf(ctx, secret);
  await requireTier(ctx, userId, "thirdPartyTracker");
  const tracker = await thirdPartyTrackerOf(ctx, userId, trackerSerial);
  if (!tracker) throw UNKNOWN_SERIAL;
  return takeBatch(ctx, tracker, readings);
}
