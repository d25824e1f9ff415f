/**
 * A hunter has one marker, and neither a phone left in the car nor the web tool at the cabin may
 * put it there. The device on which sharing was last chosen sends. Where another program switched
 * it on, a phone sends, and a browser leaves it to a device that plainly has it.
 */
import { distanceM } from "@hgm/shared/geo/measure";
import { isStale } from "@hgm/shared/rules/fix-age";
import type { Placed } from "@hgm/shared/rules/fix-quality";
import { isSharedElsewhere } from "@hgm/shared/rules/hunt-state";
import type { Participant } from "@hgm/shared/schemas/hunt";
import { Platform } from "react-native";
import { type LiveHunts, useLiveHunts } from "../../stores/live-hunts";
import { useParty } from "../../stores/party";
import { useSession } from "../../stores/session";

const ELSEWHERE_M = 500;

export function leavesItToAnother({ deviceId, sendsHere }: LiveHunts, own: Participant): boolean {
  if (own.deviceId) return isSharedElsewhere(own, deviceId);
  return Platform.OS === "web" && sendsHere[own.huntId] === false;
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
