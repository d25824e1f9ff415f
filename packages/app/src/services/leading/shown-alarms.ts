import type { OutboxItem, OutboxKind } from "@hgm/shared/outbox/item";
import { hasLapsed, type KnownAlarms, reachOf } from "@hgm/shared/rules/alarms";
import type { Alarm } from "@hgm/shared/schemas/leading";
import { useMemo } from "react";
import { useLeading } from "../../stores/leading";
import { useOutbox } from "../../stores/outbox";
import { useSession } from "../../stores/session";
import { serverNow } from "../clock";
import {
  acknowledgeKind,
  alarmKind,
  helpOverKind,
  type QueuedAlarm,
} from "../outbox/kinds/leading";

/** One call for help, or all of a hunt's cease-fires, which say the same. Oldest first. */
export type AlarmGroup = [Alarm, ...Alarm[]];

export interface ShownAlarms {
  /** Cease-fires first. */
  standing: AlarmGroup[];
  /** Those of them that the user has yet to acknowledge. */
  unanswered: AlarmGroup[];
  /** The user's own calls that the server does not have. */
  undelivered: OutboxItem<QueuedAlarm>[];
}

const NONE: ShownAlarms = { standing: [], unanswered: [], undelivered: [] };

export function queuedOf<Payload>(
  items: readonly OutboxItem[],
  kind: OutboxKind<Payload>,
): OutboxItem<Payload>[] {
  return items.filter((item) => item.kind === kind.name) as OutboxItem<Payload>[];
}

function grouped(alarms: Alarm[]): AlarmGroup[] {
  const groups = new Map<string, AlarmGroup>();
  for (const kind of ["ceaseFire", "help"]) {
    for (const alarm of alarms.filter((one) => one.kind === kind)) {
      const key = kind === "help" ? alarm.id : alarm.huntId;
      const earlier = groups.get(key);
      groups.set(key, earlier ? [...earlier, alarm] : [alarm]);
    }
  }
  return [...groups.values()];
}

/** What the user has said holds on their own device at once, although the server hears it later. */
function shownAlarms(known: KnownAlarms, items: readonly OutboxItem[], userId = ""): ShownAlarms {
  const ended = queuedOf(items, helpOverKind).flatMap(({ payload, refusal }) =>
    refusal ? [] : payload.ids,
  );
  const answered = queuedOf(items, acknowledgeKind).flatMap(({ payload }) => payload.ids);
  const settled = [...ended, ...known.closedIds, ...known.alarms.map(({ id }) => id)];
  const alarms = known.alarms.filter(
    (alarm) => !ended.includes(alarm.id) && !hasLapsed(alarm, serverNow()),
  );
  return {
    standing: grouped(alarms),
    unanswered: grouped(
      alarms.filter(
        (one) => !answered.includes(one.id) && reachOf([one], userId) !== "acknowledged",
      ),
    ),
    undelivered: queuedOf(items, alarmKind).filter(({ payload }) => !settled.includes(payload.id)),
  };
}

export function alarmsNow(): ShownAlarms {
  const userId = useSession.getState().session?.user.id;
  return shownAlarms(useLeading.getState(), useOutbox.getState().items, userId);
}

export function useAlarms(): ShownAlarms {
  const known = useLeading();
  const items = useOutbox((outbox) => outbox.items);
  const userId = useSession(({ session }) => session?.user.id);
  return useMemo(() => (userId ? shownAlarms(known, items, userId) : NONE), [known, items, userId]);
}
