import type { OutboxKind } from "@hgm/shared/outbox/item";
import { improvesOn, toAlarmPosition } from "@hgm/shared/rules/alarms";
import type { Placed } from "@hgm/shared/rules/fix-quality";
import type { Participant } from "@hgm/shared/schemas/hunt";
import type { Alarm, AlarmKind, RollStatus } from "@hgm/shared/schemas/leading";
import { noteOwnCall, takeReceipt, useOwnCall } from "../../stores/leading";
import { useOutbox } from "../../stores/outbox";
import { useOwnPosition } from "../../stores/own-position";
import { api } from "../api";
import { serverNow } from "../clock";
import { newId } from "../new-id";
import { acknowledgeKind, alarmKind, helpOverKind, rollKind } from "../outbox/kinds/leading";
import { enqueue } from "../outbox/outbox";
import { alarmsNow, queuedOf } from "./shown-alarms";

const nowText = (): string => new Date(serverNow()).toISOString();

/** A device too full to queue a call can still make it. Rejects if neither works. */
async function dispatch<Payload>(kind: OutboxKind<Payload>, payload: Payload): Promise<void> {
  await enqueue(kind, payload).catch(() => kind.send(payload, { api, fileKeys: {} }));
}

export function callAlarm(huntId: string, kind: AlarmKind): Promise<void> {
  const { fix } = useOwnPosition.getState();
  const position = kind === "help" && fix ? toAlarmPosition(fix) : null;
  const id = newId();
  if (kind === "help") noteOwnCall(id);
  return dispatch(alarmKind, { id, huntId, kind, position, ts: nowText() });
}

/** Never rejects: whatever fails, the alarm must give the screen back. */
export async function acknowledge(alarms: readonly Alarm[], userId: string): Promise<void> {
  const ids = alarms.map(({ id }) => id);
  await dispatch(acknowledgeKind, { huntId: alarms[0]!.huntId, userId, ids }).catch(() =>
    takeReceipt({ alarmIds: ids, userId, acknowledged: true }),
  );
}

export function endHelp(call: Pick<Alarm, "id" | "huntId">, userId: string): Promise<void> {
  return dispatch(helpOverKind, { huntId: call.huntId, userId, ids: [call.id] });
}

export function sayStatus(hunter: Participant, status: RollStatus): Promise<void> {
  const { huntId, userId, standId } = hunter;
  return dispatch(rollKind, { huntId, userId, standId, status, ts: nowText() });
}

let movingHelp = false;

/**
 * Keeps a call for help at where its caller is, whether or not they share. Only the device that
 * called does so: another of theirs would lead the helpers to the car or the cabin.
 */
export async function moveOwnHelp(fix: Placed): Promise<void> {
  // One at a time, or an hour without coverage would queue hundreds.
  const queued = queuedOf(useOutbox.getState().items, alarmKind);
  if (movingHelp || queued.some(({ refusal }) => !refusal)) return;
  const { helpId } = useOwnCall.getState();
  const help = alarmsNow()
    .standing.flat()
    .find((one) => one.id === helpId && improvesOn(one.position, fix));
  if (!help || queued.some(({ payload }) => payload.id === help.id)) return;
  const { id, huntId, kind, ts } = help;
  movingHelp = true;
  await Promise.allSettled([
    dispatch(alarmKind, { id, huntId, kind, ts, position: toAlarmPosition(fix) }),
  ]);
  movingHelp = false;
}
