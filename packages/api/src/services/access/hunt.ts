import { isInParty, isOpen } from "@hgm/shared/rules/hunt-state";
import type { Hunt, Participant } from "@hgm/shared/schemas/hunt";
import type { Context } from "../../context";
import { notFound, Refusal } from "../../lib/refusal";
import { findHunt } from "../hunts/read";
import { roleIn } from "./ground";

/**
 * - `viewer`: the ground's members and the hunt's participants, who see its plan, events and totals.
 * - `party`: participants who have not declined. Only they see positions, tracks and its chat.
 * - `organiser`: its leader, or an admin of the ground.
 * - `leader`: its leader alone.
 */
export type HuntNeed = "viewer" | "party" | "organiser" | "leader";

export const HUNT_NOT_LIVE = new Refusal(409, "hunt_not_live", "The hunt is not live.");
const LEADER_ONLY = new Refusal(403, "leader_only", "Only the hunt's leader can do this.");
const READ_ONLY = new Refusal(
  403,
  "read_only",
  "You are no longer on this ground, so you can only read its hunts.",
);

const indexes = new WeakMap<Participant[], Map<string, Participant>>();

/** By an index, since every fix asks. */
export function participantIn({ participants }: Hunt, userId: string): Participant | undefined {
  let index = indexes.get(participants);
  if (!index)
    indexes.set(participants, (index = new Map(participants.map((one) => [one.userId, one]))));
  return index.get(userId);
}

/** The hunt, if the caller is to it what is needed. It costs no query once it has been read. */
export async function requireHunt(
  ctx: Context,
  userId: string,
  huntId: string,
  need: HuntNeed,
): Promise<Hunt> {
  const hunt = await findHunt(ctx, huntId);
  if (!hunt) throw notFound("hunt");
  const participant = participantIn(hunt, userId);
  if (need === "party") {
    if (isInParty(participant)) return hunt;
    throw notFound("hunt");
  }
  const role = await roleIn(ctx, userId, hunt.groundId);
  if (!role && !participant) throw notFound("hunt");
  if (need === "viewer") return hunt;
  if (hunt.leaderId === userId || (need === "organiser" && role === "admin"))
    return requireVoice(hunt, userId);
  throw LEADER_ONLY;
}

/** For whatever can be added to a hunt that is over: not by someone who has since left its ground. */
export function requireVoice(hunt: Hunt, userId: string): Hunt {
  if (participantIn(hunt, userId)?.dismissedAt) throw READ_ONLY;
  return hunt;
}

export function requireLive(hunt: Hunt): Hunt {
  if (hunt.status !== "live") throw HUNT_NOT_LIVE;
  return hunt;
}

export function requireOpen(hunt: Hunt): Hunt {
  if (!isOpen(hunt.status))
    throw new Refusal(
      409,
      "hunt_over",
      `The hunt is ${hunt.status}, and can no longer be changed.`,
    );
  return hunt;
}
