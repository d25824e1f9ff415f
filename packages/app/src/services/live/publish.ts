import { fixEvent } from "@hgm/shared/realtime/hunt";
import { FOREGROUND_INTERVAL_MS } from "@hgm/shared/rules/fix-age";
import { useOwnPosition } from "../../stores/own-position";
import { link } from "../link/link";
import { batteryPct, fixInput } from "./own-fix";
import { settleSendingDevice } from "./sending-device";
import { huntsSharedWith, isAgreedOn } from "./sharing";

/** A receiver's 5 s are never exact, and a fix just short of them must not wait for the next. */
const LEAST_GAP_MS = FOREGROUND_INTERVAL_MS - 500;

/**
 * Sends the user's fixes over the socket until the returned function is called, starting with the
 * present one. Each goes under the time it was taken, so an old one never passes for new.
 */
export function publishOwnFixes(): () => void {
  let sentAt = -Infinity;

  async function publish(): Promise<void> {
    const { fix } = useOwnPosition.getState();
    if (!fix || Math.abs(fix.at - sentAt) < LEAST_GAP_MS) return;
    sentAt = fix.at;
    settleSendingDevice(fix);
    const input = fixInput(fix, await batteryPct());
    // These name no device, so the server could not tell them from those of the one that counts.
    for (const hunt of huntsSharedWith().filter(isAgreedOn))
      link.emit(fixEvent, { huntId: hunt.id, ...input });
  }

  void publish();
  return useOwnPosition.subscribe(publish);
}
