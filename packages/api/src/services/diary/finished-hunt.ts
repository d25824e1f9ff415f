import type { SubjectFix } from "@hgm/shared/schemas/fix";
import type { Hunt } from "@hgm/shared/schemas/hunt";
import { sql } from "drizzle-orm";
import type { Context } from "../../context";
import { wakeJob } from "../../jobs/job-runner";
import { Refusal } from "../../lib/refusal";
import { emitChanged } from "../../realtime/audience";
import { requireHunt, type HuntNeed } from "../access/hunt";
import { viewerIdsOf } from "../access/records";
import { flushFixes, storeFixes } from "../positions/fix-store";
import { packHunt, packTracksJob } from "./pack";

export async function announceEntry(ctx: Context, hunt: Hunt, paths: string[]): Promise<void> {
  emitChanged(ctx, { userIds: await viewerIdsOf(ctx, hunt) }, [
    `/hunts/${hunt.id}/diary`,
    ...paths,
  ]);
}

/** Opens a hunt's entry. An invitee who never answered and left no trace does not count as out. */
export async function enterInDiary(ctx: Context, hunt: Hunt): Promise<void> {
  await ctx.db.execute(sql`
    insert into diary_entries (hunt_id, attendee_ids)
    select ${hunt.id}, array(
      select user_id from participants as p
      where hunt_id = ${hunt.id} and (
        rsvp = 'yes' or user_id = ${hunt.leaderId}
        or (select true from position_fixes where hunt_id = p.hunt_id and subject_id = p.user_id limit 1)
        or exists (select from reports where hunt_id = p.hunt_id and user_id = p.user_id)))`);
  wakeJob(ctx, packTracksJob);
  await announceEntry(ctx, hunt, ["/diary"]);
}

/** For fixes that were taken during a hunt and have come after its end. Checks no rights. */
export async function addToTracks(ctx: Context, hunt: Hunt, fixes: SubjectFix[]): Promise<void> {
  if (fixes.length === 0) return;
  await storeFixes(ctx, hunt.id, fixes, true);
  wakeJob(ctx, packTracksJob);
  await announceEntry(ctx, hunt, [`/hunts/${hunt.id}/film`]);
}

export async function requireFinished(
  ctx: Context,
  userId: string,
  huntId: string,
  need: HuntNeed,
): Promise<Hunt> {
  const hunt = await requireHunt(ctx, userId, huntId, need);
  if (hunt.status === "finished") return hunt;
  throw new Refusal(409, "hunt_not_finished", "A hunt enters the diary when it has ended.");
}

/** A finished hunt whose tracks are whole, even if it ended a moment ago. */
export async function requireTracks(ctx: Context, userId: string, huntId: string): Promise<Hunt> {
  const hunt = await requireFinished(ctx, userId, huntId, "viewer");
  await flushFixes(ctx);
  await packHunt(ctx, huntId);
  return hunt;
}
