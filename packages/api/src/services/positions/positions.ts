import type { Page, PageQuery } from "@hgm/shared/schemas/common";
import type { FixInput, PositionFix, SubjectFix } from "@hgm/shared/schemas/fix";
import { DAY_MS } from "@hgm/shared/time";
import { perServer, type Context } from "../../context";
import { groupCommit } from "../../lib/group-commit";
import { pageOfAll } from "../../lib/paging";
import { Refusal } from "../../lib/refusal";
import { participantIn, requireHunt, requireLive } from "../access/hunt";
import { feedOf, fixesTopic } from "./feeds";
import { storeFixes } from "./fix-store";

const NOT_SHARING = new Refusal(409, "not_sharing", "Switch on sharing for this hunt first.");
/** A receiver's last known position can be days old, and says where someone lives. */
const OLDEST_FIX_MS = DAY_MS;
const FORWARD_WITHIN_MS = 50;

const forwarderOf = perServer((ctx) =>
  groupCommit<[string, SubjectFix]>(async (fixes) => ctx.bus.forward?.(fixesTopic.name, fixes)),
);

/**
 * Puts fixes of a live hunt's subjects on its map and into its track. Checks no rights. Resolves
 * once they are shown, with how many were good; `stored` resolves once those are on disk.
 */
export async function publishFixes(
  ctx: Context,
  huntId: string,
  fixes: SubjectFix[],
  hurry: boolean = false,
): Promise<{ accepted: number; stored: Promise<void> }> {
  const feed = await feedOf(ctx, huntId);
  const oldest = ctx.clock.now() - OLDEST_FIX_MS;
  const good: SubjectFix[] = [];
  for (const fix of fixes.length > 1 ? fixes.toSorted((a, b) => a.at - b.at) : fixes) {
    const taken = fix.at > oldest && feed.admit(fix);
    if (taken) good.push(taken);
  }
  if (ctx.bus.forward)
    void forwarderOf(ctx).add(
      good.map((fix) => [huntId, fix]),
      hurry ? 0 : FORWARD_WITHIN_MS,
    );
  return { accepted: good.length, stored: storeFixes(ctx, huntId, good, hurry) };
}

/** With `awaited`, resolves only once the fixes are on disk. Returns how many were good. */
export async function shareFixes(
  ctx: Context,
  userId: string,
  huntId: string,
  inputs: FixInput[],
  awaited: boolean,
): Promise<number> {
  const hunt = requireLive(await requireHunt(ctx, userId, huntId, "party"));
  if (!participantIn(hunt, userId)?.sharing) throw NOT_SHARING;
  const fixes = inputs.map(({ lat, lon, accuracyM, ts, batteryPct }): SubjectFix => ({
    subjectType: "user",
    subjectId: userId,
    lat,
    lon,
    accuracyM,
    at: Date.parse(ts),
    batteryPct: batteryPct ?? undefined,
    state: undefined,
  }));
  const { accepted, stored } = await publishFixes(ctx, huntId, fixes, awaited);
  if (awaited) await stored;
  return accepted;
}

/** Each subject's newest fix. Checks no rights, and is empty unless the hunt is live. */
export async function newestFixes(ctx: Context, huntId: string): Promise<SubjectFix[]> {
  return (await feedOf(ctx, huntId)).positions();
}

export async function positionsOf(
  ctx: Context,
  userId: string,
  huntId: string,
  query: PageQuery,
): Promise<Page<PositionFix>> {
  await requireHunt(ctx, userId, huntId, "party");
  return pageOfAll(
    query,
    (await newestFixes(ctx, huntId)).map(({ at, ...fix }) => ({
      huntId,
      ...fix,
      ts: new Date(at).toISOString(),
    })),
  );
}
