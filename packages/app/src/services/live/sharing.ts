import type { OutboxItem } from "@hgm/shared/outbox/item";
import { autoEndAt } from "@hgm/shared/rules/hunt-state";
import type { Hunt } from "@hgm/shared/schemas/hunt";
import { useLiveHunts } from "../../stores/live-hunts";
import { useOutbox } from "../../stores/outbox";
import { useSession, useUser } from "../../stores/session";
import { serverNow } from "../clock";
import { type SharingChoice, sharingKind } from "../outbox/kinds/live";
import { leavesItToAnother } from "./sending-device";

/** A choice made offline holds at once, although the server hears of it later. */
export function isSharing(hunt: Hunt, userId: string, queued: readonly OutboxItem[]): boolean {
  const choice = queued
    .filter((item) => item.kind === sharingKind.name)
    .map((item) => item.payload as SharingChoice)
    .filter(({ huntId }) => huntId === hunt.id)
    .pop();
  return choice?.sharing ?? hunt.participants.some((one) => one.userId === userId && one.sharing);
}

export function useSharing(hunt: Hunt): boolean {
  const { id } = useUser();
  return useOutbox(({ items }) => isSharing(hunt, id, items));
}

/** A phone that hears nothing still knows that no hunt outlasts its automatic end. */
export function hasRunOut(hunt: Hunt): boolean {
  return hunt.startedAt !== null && serverNow() > autoEndAt(hunt.startedAt);
}

/** The hunts to which the user's position goes now. */
export function huntsSharedWith(): Hunt[] {
  const userId = useSession.getState().session?.user.id;
  const { items } = useOutbox.getState();
  const live = useLiveHunts.getState();
  if (!userId) return [];
  return live.hunts.filter(
    (hunt) =>
      !hasRunOut(hunt) && isSharing(hunt, userId, items) && !leavesItToAnother(live, hunt.id),
  );
}

export function useSentElsewhere(huntId: string): boolean {
  return useLiveHunts((live) => leavesItToAnother(live, huntId));
}
