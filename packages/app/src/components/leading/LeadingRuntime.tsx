import { getLeadingState } from "@hgm/shared/api/leading";
import { readPart } from "@hgm/shared/realtime/contract";
import {
  alarmEvent,
  alarmReceiptEvent,
  alarmsClosedEvent,
  leadingPart,
  rollEvent,
} from "@hgm/shared/realtime/leading";
import type { Hunt } from "@hgm/shared/schemas/hunt";
import { type ReactElement, useEffect } from "react";
import { errorCode } from "../../services/errors";
import { buzzAlarm } from "../../services/leading/buzz";
import { moveOwnHelp } from "../../services/leading/calls";
import { useAlarms } from "../../services/leading/shown-alarms";
import { forgetZoneVisits, warnOfZones } from "../../services/leading/zones";
import { useLinkEvent, useRoom } from "../../services/link/hooks";
import { useApi } from "../../services/queries";
import { forgetAlarmsOf, takeLeading, takeReceipt, useLeading } from "../../stores/leading";
import { useCurrentHunt, useLiveHunts } from "../../stores/live-hunts";
import { useOwnPosition } from "../../stores/own-position";

const BUZZ_AGAIN_MS = 10_000;

/** Follows the alarms of all the user's hunts, whichever screen is open. */
export function LeadingRuntime(): ReactElement {
  const current = useCurrentHunt();
  const hunts = useLiveHunts((live) => live.hunts);
  const alarms = useLeading((known) => known.alarms);
  const huntIds = new Set([...hunts.map(({ id }) => id), ...alarms.map(({ huntId }) => huntId)]);

  useLinkEvent(alarmEvent, (alarm) => takeLeading({ alarms: [alarm] }));
  useLinkEvent(alarmsClosedEvent, takeLeading);
  useLinkEvent(alarmReceiptEvent, takeReceipt);
  useLinkEvent(rollEvent, (entry) => takeLeading({ roll: [entry] }));
  useBuzzUntilAnswered();

  return (
    <>
      {current && <OnMap key={current.id} hunt={current} />}
      {[...huntIds].map((id) => id !== current?.id && <OffMap key={id} huntId={id} />)}
    </>
  );
}

function useBuzzUntilAnswered(): void {
  const unanswered = useAlarms()
    .unanswered.flat()
    .map(({ id }) => id)
    .join();
  useEffect(() => {
    if (!unanswered) return;
    buzzAlarm();
    const timer = setInterval(buzzAlarm, BUZZ_AGAIN_MS);
    return () => clearInterval(timer);
  }, [unanswered]);
}

function OnMap({ hunt }: { hunt: Hunt }): null {
  useRoom(
    { huntId: hunt.id },
    { onState: (state) => takeLeading(readPart(state, leadingPart) ?? {}) },
  );
  useEffect(
    () =>
      useOwnPosition.subscribe(({ fix }, before) => {
        if (fix && fix !== before.fix)
          void Promise.allSettled([warnOfZones(hunt, fix), moveOwnHelp(fix)]);
      }),
    [hunt],
  );
  useEffect(
    () => () => {
      if (useLiveHunts.getState().hunts.length === 0) forgetZoneVisits();
    },
    [],
  );
  return null;
}

/** A second hunt, or a finished one in which a call still stands. Each reconnection asks anew. */
function OffMap({ huntId }: { huntId: string }): null {
  const { data, error } = useApi(getLeadingState, { params: { id: huntId } }, { staleTime: 0 });
  useEffect(() => data && takeLeading(data), [data]);
  useEffect(() => {
    if (errorCode(error) === "not_found") forgetAlarmsOf(huntId);
  }, [error, huntId]);
  return null;
}
