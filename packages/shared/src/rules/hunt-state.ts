import type { Hunt, HuntStatus, Participant } from "../schemas/hunt";
import { HOUR_MS } from "../time";

export const AUTO_END_AFTER_MS = 12 * HOUR_MS;
export const AUTO_END_WARNING_MS = 30 * 60_000;

export const HUNT_STEPS = {
  start: { from: "planned", to: "live" },
  end: { from: "live", to: "finished" },
  cancel: { from: "planned", to: "cancelled" },
} as const satisfies Record<string, { from: HuntStatus; to: HuntStatus }>;
export type HuntStep = keyof typeof HUNT_STEPS;

/** Planned or live: its plan and party can still change. */
export function isOpen(status: HuntStatus): boolean {
  return status === "planned" || status === "live";
}

export function autoEndAt(startedAt: string | Date): number {
  return new Date(startedAt).getTime() + AUTO_END_AFTER_MS;
}

/** Names that alert, so that the server's notice and a phone's own are known as the same. */
export function autoEndKey(huntId: string): string {
  return `auto-ended:${huntId}`;
}

/** Someone who has not answered may well be in the forest, so only a "no" leaves the party. */
export function isInParty(participant: Pick<Participant, "rsvp"> | null | undefined): boolean {
  return participant != null && participant.rsvp !== "no";
}

export function partyOf(hunt: Pick<Hunt, "participants">): Participant[] {
  return hunt.participants.filter(isInParty);
}

export function partyIdsOf(hunt: Hunt, exceptUserId?: string | null): string[] {
  return partyOf(hunt)
    .map(({ userId }) => userId)
    .filter((userId) => userId !== exceptUserId);
}

/** A hunter has one marker, so of their devices only the one where sharing was last chosen sends. */
export function isSharedElsewhere(
  participant: Pick<Participant, "sharing" | "deviceId"> | undefined,
  deviceId: string,
): boolean {
  return !!participant?.sharing && !!participant.deviceId && participant.deviceId !== deviceId;
}
