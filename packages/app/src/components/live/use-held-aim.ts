import { lowerAim, takeAim } from "@hgm/shared/realtime/aim";
import { AIM_RENEWAL_MS } from "@hgm/shared/schemas/aim";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useEffect, useRef } from "react";
import { serverNow } from "../../services/clock";
import { link } from "../../services/link/link";
import type { AimSetting } from "../../stores/live-view";
import { useOwnPosition } from "../../stores/own-position";
import { useParty } from "../../stores/party";

/** Dragging turns the aim on every frame; the party needs a few updates a second at most. */
const LEAST_GAP_MS = 500;
const AWAKE_TAG = "aim";

/** Shows a held aim to the party, as it turns and as the user moves, and withdraws it after. */
export function useHeldAim(
  huntId: string,
  { held, bearingDeg }: AimSetting,
  sharing: boolean,
): void {
  const own = useOwnPosition((position) => position.fix);
  const joined = useParty((party) => party.joined);
  const sentAt = useRef(-Infinity);
  // An aim gives away where the hunter stands, so it follows their choice to share.
  const shown = held && sharing;

  useEffect(() => {
    if (!shown || !own || !joined) return;
    const { lat, lon, accuracyM } = own;
    const send = (): void => {
      sentAt.current = performance.now();
      const ts = new Date(serverNow()).toISOString();
      link.emit(takeAim, { huntId, lat, lon, accuracyM, bearingDeg, ts });
      timer = setTimeout(send, AIM_RENEWAL_MS);
    };
    let timer = setTimeout(send, Math.max(0, sentAt.current + LEAST_GAP_MS - performance.now()));
    return () => clearTimeout(timer);
  }, [shown, own, joined, huntId, bearingDeg]);

  useEffect(
    () => (shown ? () => void link.emit(lowerAim, { huntId }) : undefined),
    [shown, huntId],
  );

  // A locked phone checks nothing. Browsers may refuse to stay awake.
  useEffect(() => {
    if (!held) return;
    const awake = activateKeepAwakeAsync(AWAKE_TAG);
    awake.catch(() => {});
    return () => void awake.then(() => deactivateKeepAwake(AWAKE_TAG)).catch(() => {});
  }, [held]);
}
