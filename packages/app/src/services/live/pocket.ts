import { listHunts, uploadFixes } from "@hgm/shared/api/hunts";
import { listNotices } from "@hgm/shared/api/notices";
import { BACKGROUND_INTERVAL_MS } from "@hgm/shared/rules/fix-age";
import type { Placed } from "@hgm/shared/rules/fix-quality";
import { autoEndKey } from "@hgm/shared/rules/hunt-state";
import type { FixInput } from "@hgm/shared/schemas/fix";
import type { Hunt } from "@hgm/shared/schemas/hunt";
import type { LocationObject } from "expo-location";
import { dropHunt, takeHunts, useLiveHunts } from "../../stores/live-hunts";
import { api } from "../api";
import { errorCode } from "../errors";
import { deliverNotices, deliverOwnAlert } from "../notices/push-gateway";
import { flushOutbox, loadOutbox } from "../outbox/outbox";
import { currentSession } from "../session/held-session";
import { batteryPct, fixInput, takeLocations } from "./own-fix";
import { POCKET_LISTENERS } from "./pocket-hook";
import { hasRunOut, huntsSharedWith, isAgreedOn } from "./sharing";

const sendsTo = (hunt: Hunt): boolean => huntsSharedWith().some(({ id }) => id === hunt.id);

/**
 * Sends fixes taken in the background, over HTTP, and raises the alerts in the reply. It needs no
 * screen: the system may have started the app for this alone. False once there is no one to send to.
 */
export async function sendFromPocket(locations: readonly LocationObject[]): Promise<boolean> {
  if (!(await currentSession())) return false;
  if (!useLiveHunts.persist.hasHydrated()) await useLiveHunts.persist.rehydrate();
  await loadOutbox();
  if (useLiveHunts.getState().hunts.some(hasRunOut)) await tellOfRunningOut();

  const fixes = thin(takeLocations(locations));
  const newest = fixes.at(-1);
  const battery = await batteryPct();
  const inputs = fixes.map((fix) => fixInput(fix, battery));
  await Promise.allSettled([
    flushOutbox(),
    ...huntsSharedWith().flatMap((hunt) => [
      upload(hunt, inputs),
      ...(newest ? POCKET_LISTENERS.map((listen) => listen(hunt, newest)) : []),
    ]),
  ]);
  return huntsSharedWith().length > 0;
}

/** This task now stops, perhaps without coverage or before the server has ended the hunt. */
async function tellOfRunningOut(): Promise<void> {
  await catchUp().catch(() => {});
  for (const { id: huntId, title } of useLiveHunts.getState().hunts.filter(hasRunOut))
    await deliverOwnAlert("hunt_auto_ended", { huntId, title }, autoEndKey(huntId));
}

/** iOS hands over a fix for each second. The newest always stays. */
function thin(fixes: Placed[]): Placed[] {
  return fixes.reduceRight<Placed[]>((kept, fix) => {
    const gapMs = (kept[0]?.at ?? Infinity) - fix.at;
    return gapMs >= BACKGROUND_INTERVAL_MS / 2 ? [fix, ...kept] : kept;
  }, []);
}

/** Fixes that cannot be sent are dropped, never queued: the next is 30 s away. */
async function upload(hunt: Hunt, fixes: FixInput[]): Promise<void> {
  try {
    const body = { fixes, deviceId: useLiveHunts.getState().deviceId };
    const receipt = await api.call(uploadFixes, { params: { id: hunt.id }, body });
    await deliverNotices(receipt.notices);
  } catch (error) {
    const code = errorCode(error);
    const isOver = code === "not_found" || code === "hunt_not_live";
    // A fix can overtake the choice to share. A list asked for now might undo that choice's reply.
    const isSwitched = (code === "not_sharing" || code === "shared_elsewhere") && isAgreedOn(hunt);
    if (!isOver && !isSwitched) return;
    const wasSending = sendsTo(hunt);
    if (code === "not_found") dropHunt(hunt.id);
    // If this fails too, the hunt is kept, and the next fix's refusal asks again.
    else await catchUp();
    // With its fixes this phone loses its alerts too, which its owner must know.
    const about = { huntId: hunt.id, title: hunt.title };
    if (!wasSending || sendsTo(hunt)) return;
    if (code === "shared_elsewhere") await deliverOwnAlert("sharing_moved", about);
    else if (isOver && huntsSharedWith().length === 0) await deliverOwnAlert("hunt_over", about);
  }
}

/** Learns how things stand now: the leader may have continued the hunt in a new one. */
async function catchUp(): Promise<void> {
  takeHunts((await api.call(listHunts, { query: { status: "live" } })).items);
  await deliverNotices((await api.call(listNotices, { query: { waiting: "true" } })).items);
}
