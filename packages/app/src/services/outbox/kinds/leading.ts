import {
  acknowledgeAlarms,
  answerRollCall,
  closeAlarms,
  raiseAlarm,
} from "@hgm/shared/api/leading";
import type { OutboxKind } from "@hgm/shared/outbox/item";
import type { AlarmInput, RollEntry } from "@hgm/shared/schemas/leading";
import { i18n } from "../../../i18n/i18n";
import { takeLeading, takeReceipt } from "../../../stores/leading";
import { errorCode } from "../../errors";
import type { QueueEntry } from "./queue-entry";

export type QueuedAlarm = AlarmInput & { huntId: string; ts: string };

export interface AlarmAnswer {
  huntId: string;
  userId: string;
  ids: string[];
}

/** An answer no longer matters once its hunt is over, so that refusal needs no one's eye. */
function unlessGone(error: unknown): void {
  if (!["not_found", "hunt_not_live"].includes(errorCode(error) ?? "")) throw error;
}

// Each reply is taken in before its item leaves the queue, so nothing flickers in between.

export const alarmKind: OutboxKind<QueuedAlarm> = {
  name: "alarm",
  urgent: true,
  send: ({ huntId, ...body }, { api }) =>
    api.call(raiseAlarm, { params: { id: huntId }, body }).then(takeLeading),
};

/** Urgent only so that it cannot overtake the call that it ends. */
export const helpOverKind: OutboxKind<AlarmAnswer> = {
  name: "help-over",
  urgent: true,
  send: ({ huntId, ids }, { api }) =>
    api
      .call(closeAlarms, { params: { id: huntId }, body: { ids } })
      .catch(unlessGone)
      .then(() => takeLeading({ closedIds: ids })),
};

export const acknowledgeKind: OutboxKind<AlarmAnswer> = {
  name: "acknowledge",
  send: ({ huntId, userId, ids }, { api }) =>
    api
      .call(acknowledgeAlarms, { params: { id: huntId }, body: { ids } })
      .catch(unlessGone)
      .then(() => takeReceipt({ alarmIds: ids, userId, acknowledged: true })),
};

export const rollKind: OutboxKind<RollEntry> = {
  name: "roll",
  send: ({ huntId, userId, ...body }, { api }) =>
    api
      .call(answerRollCall, { params: { id: huntId, userId }, body })
      .then((entry) => takeLeading({ roll: [entry] }), unlessGone),
};

const alarmEntry: QueueEntry<QueuedAlarm> = {
  kind: alarmKind,
  icon: "warning-outline",
  describe: ({ kind }) => ({ title: i18n.t(`leading:${kind}.name`) }),
};

const rollEntry: QueueEntry<RollEntry> = {
  kind: rollKind,
  icon: "list-outline",
  describe: ({ status }) => ({
    title: i18n.t("leading:roll.title"),
    detail: i18n.t(`leading:status.${status}`),
  }),
};

export const leadingEntries: QueueEntry[] = [
  alarmEntry,
  rollEntry,
  {
    kind: helpOverKind,
    icon: "medkit-outline",
    describe: () => ({ title: i18n.t("leading:help.end") }),
  },
  {
    kind: acknowledgeKind,
    icon: "checkmark-outline",
    describe: () => ({ title: i18n.t("leading:reach.acknowledged") }),
  },
];
