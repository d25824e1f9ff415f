import type { OutboxItem } from "@hgm/shared/outbox/item";
import { autoEndAt } from "@hgm/shared/rules/hunt-state";
import type { Hunt } from "@hgm/shared/schemas/hunt";
import { type LiveHunts, useLiveHunts } from "../../stores/live-hunts";
import { useOutbox } from "../../stores/outbox";
import { useSession, useUser } from "../../stores/session";
import { serverNow } from "../clock";
import { type SharingChoice, sharingKind } from "../outbox/kinds/live";
import { leavesItToAnother } from "./sending-device";

type Sharing = "off" | "here" | "elsewhere";

/** A choice made offline holds at once, although the server hears of it later. */
export function sharingIn(
  hunt: Hunt,
  userId: string,
  live: LiveHunts,
  queued: readonly OutboxItem[],
): Sharing {
  const choice = queued
    .filter((item) => item.kind === sharingKind.name && !item.refusal)
    .map((item) => item.payload as SharingChoice)
    .filter(({ huntId }) => huntId === hunt.id)
    .pop();
  if (choice) return choice.sharing ? "here" : "off";
  const own = hunt.participants.find((one) => one.userId === userId);
  if (!own?.sharing) return "off";
  return leavesItToAnother(live, own) ? "elsewhere" : "here";
}

function useSharingIs(wanted: Sharing, hunt: Hunt): boolean {
  const { id } = useUser();
  const live = useLiveHunts();
  return useOutbox(({ items }) => sharingIn(hunt, id, live, items) === wanted);
}

/** From this device or another. */
export function useSharing(hunt: Hunt): boolean {
  return !useSharingIs("off", hunt);
}

export function useSentElsewhere(hunt: Hunt): boolean {
  return useSharingIs("elsewhere", hunt);
}

/** A phone that hears nothing still knows that no hunt outlasts its automatic end. */
export function hasRunOut(hunt: Hunt): boolean {
  return hunt.startedAt !== null && serverNow() > autoEndAt(hunt.startedAt);
}

function sendsHere(hunt: Hunt, queued: readonly OutboxItem[]): boolean {
  const userId = useSession.getState().session?.user.id;
  return !!userId && sharingIn(hunt, userId, useLiveHunts.getState(), queued) === "here";
}

/** The hunts to which this device sends its position now. */
export function huntsSharedWith(): Hunt[] {
  const { items } = useOutbox.getState();
  return useLiveHunts.getState().hunts.filter((hunt) => !hasRunOut(hunt) && sendsHere(hunt, items));
}

/** Whether the server, as last heard, takes this device's fixes. A choice may still be queued. */
export function isAgreedOn(hunt: Hunt): boolean {
  return sendsHere(hunt, []);
}
