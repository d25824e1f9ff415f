import type { Hunt, Invitee } from "@hgm/shared/schemas/hunt";
import type { Member } from "@hgm/shared/schemas/member";

export interface Candidate {
  userId: string;
  displayName: string;
  invited: boolean;
  /** Invited, and has said no. */
  declined: boolean;
  standId: string | null;
}

/** Only what the leader has changed, so that a guest who joins meanwhile is not struck off. */
export type PartyChanges = Record<string, Partial<Pick<Candidate, "invited" | "standId">>>;

/** Everyone who can be on the hunt, as the plan stands with the changes. The leader comes first. */
export function candidatesOf(
  members: Member[],
  hunt: Hunt | undefined,
  leaderId: string,
  changes: PartyChanges,
): Candidate[] {
  const planned = new Map(hunt?.participants.map((one) => [one.userId, one]));
  const people = new Map(
    [...members, ...planned.values()].map((one) => [one.userId, one.displayName]),
  );
  return [...people]
    .map(([userId, displayName]) => ({
      userId,
      displayName,
      invited: planned.has(userId) || userId === leaderId,
      declined: planned.get(userId)?.rsvp === "no",
      standId: planned.get(userId)?.standId ?? null,
      ...changes[userId],
    }))
    .sort((a, b) => Number(b.userId === leaderId) - Number(a.userId === leaderId));
}

export function inviteesOf(candidates: Candidate[]): Invitee[] {
  return candidates
    .filter(({ invited }) => invited)
    .map(({ userId, standId }) => ({ userId, standId }));
}
