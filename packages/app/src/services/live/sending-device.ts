/**
 * Sharing is a hunter's choice for a hunt, whatever the device. But the web tool left open at the
 * cabin must not put the hunter there, so a browser leaves the sending to a device that has it.
 */
import { distanceM } from "@hgm/shared/geo/measure";
import { isStale } from "@hgm/shared/rules/fix-age";
import type { Placed } from "@hgm/shared/rules/fix-quality";
import { Platform } from "react-native";
import { type LiveHunts, useLiveHunts } from "../../stores/live-hunts";
import { useParty } from "../../stores/party";
import { useSession } from "../../stores/session";

const ELSEWHERE_M = 500;

export function leavesItToAnother({ sendsHere }: LiveHunts, huntId: string): boolean {
  return Platform.OS === "web" && sendsHere[huntId] === false;
}

export function sendFromHere(huntId: string, here: boolean): void {
  useLiveHunts.setState(({ sendsHere }) => ({ sendsHere: { ...sendsHere, [huntId]: here } }));
}

/** A device that finds sharing already on takes it up, unless the hunter is plainly elsewhere. */
export function settleSendingDevice(own: Placed): void {
  const { huntId, fixes, now } = useParty.getState();
  if (!huntId || huntId in useLiveHunts.getState().sendsHere) return;
  const shown = fixes[useSession.getState().session?.user.id ?? ""];
  sendFromHere(huntId, !shown || isStale(shown.at, now) || distanceM(shown, own) < ELSEWHERE_M);
}
