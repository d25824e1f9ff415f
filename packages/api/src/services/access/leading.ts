import type { Hunt } from "@hgm/shared/schemas/hunt";
import type { Alarm } from "@hgm/shared/schemas/leading";
import { Refusal } from "../../lib/refusal";
import { requireVoice } from "./hunt";

const leaderOnly = (message: string): Refusal => new Refusal(403, "leader_only", message);

export function requireAlarmCloser(
  hunt: Hunt,
  userId: string,
  { kind, callerId }: Pick<Alarm, "kind" | "callerId">,
): void {
  if (kind === "help" && callerId === userId) return;
  if (requireVoice(hunt, userId).leaderId === userId) return;
  throw leaderOnly("Only the leader can lift a cease-fire, or end another's call for help.");
}

/** The leader may answer for someone who has checked out by radio, or whose phone is dead. */
export function requireRollCaller(hunt: Hunt, userId: string, hunterId: string): void {
  if (userId !== hunterId && hunt.leaderId !== userId)
    throw leaderOnly("Only the leader can answer the roll call for someone else.");
}
