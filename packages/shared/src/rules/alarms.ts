import { distanceM } from "../geo/measure";
import type { AlarmReceipt } from "../realtime/leading";
import type { Notice } from "../schemas/notice";
import type { Alarm, AlarmKind, AlarmPosition } from "../schemas/leading";
import { HOUR_MS } from "../time";
import type { Placed } from "./fix-quality";

/** A call for help outlasts its hunt, and is taken after the end, but not for ever. */
export const HELP_LASTS_MS = 48 * HOUR_MS;

export const ALARM_NOTICES = { ceaseFire: "cease_fire", help: "help" } as const;
export const CLOSING_NOTICES = { ceaseFire: "cease_fire_lifted", help: "help_over" } as const;

/** All that a device has heard of alarms. */
export interface KnownAlarms {
  alarms: Alarm[];
  closedIds: string[];
}

export const NO_ALARMS: KnownAlarms = { alarms: [], closedIds: [] };

const union = (a: readonly string[], b: readonly string[]): string[] => [...new Set([...a, ...b])];

/**
 * News comes by socket, by reply and by notice, in any order. So knowledge only grows: an alarm is
 * never lost to an older list that lacks it, and a closed one never comes back.
 */
export function mergeAlarms(known: KnownAlarms, news: Partial<KnownAlarms>): KnownAlarms {
  const closedIds = union(known.closedIds, news.closedIds ?? []);
  const byId = new Map(known.alarms.map((alarm) => [alarm.id, alarm]));
  for (const alarm of news.alarms ?? []) {
    const held = byId.get(alarm.id) ?? alarm;
    byId.set(alarm.id, {
      ...(alarm.revision >= held.revision ? alarm : held),
      reachedIds: union(held.reachedIds, alarm.reachedIds),
      acknowledgedIds: union(held.acknowledgedIds, alarm.acknowledgedIds),
    });
  }
  for (const id of closedIds) byId.delete(id);
  const alarms = [...byId.values()].sort((a, b) => (a.ts + a.id < b.ts + b.id ? -1 : 1));
  return { alarms, closedIds };
}

export function withReceipt(known: KnownAlarms, receipt: AlarmReceipt): KnownAlarms {
  const { alarmIds, userId, acknowledged } = receipt;
  const alarms = known.alarms
    .filter(({ id }) => alarmIds.includes(id))
    .map((alarm) => ({
      ...alarm,
      reachedIds: [userId],
      acknowledgedIds: acknowledged ? [userId] : [],
    }));
  return mergeAlarms(known, { alarms });
}

export function hasLapsed(alarm: Pick<Alarm, "kind" | "ts">, now: number): boolean {
  return alarm.kind === "help" && now - Date.parse(alarm.ts) > HELP_LASTS_MS;
}

export type Reach = "unreached" | "reached" | "acknowledged";

/** How far alarms that say the same have come with one hunter. Whoever called one knows of it. */
export function reachOf(alarms: readonly Alarm[], userId: string): Reach {
  if (alarms.some((one) => one.callerId === userId || one.acknowledgedIds.includes(userId)))
    return "acknowledged";
  return alarms.some((one) => one.reachedIds.includes(userId)) ? "reached" : "unreached";
}

/** A notice carries its whole alarm, since a phone in a pocket may get nothing else. */
export function alarmParams(alarm: Alarm): Notice["params"] {
  const { id, huntId, callerId, callerName, ts, revision, position } = alarm;
  const { ts: fixTs, ...place } = position ?? {};
  return {
    alarmId: id,
    huntId,
    name: callerName,
    ts,
    revision,
    ...(callerId && { callerId }),
    ...(fixTs && { ...place, fixTs }),
  };
}

function kindOf(names: Record<AlarmKind, string>, notice: Notice): AlarmKind | undefined {
  return (["ceaseFire", "help"] as const).find((kind) => names[kind] === notice.kind);
}

export function alarmOfNotice(notice: Notice): Alarm | undefined {
  const kind = kindOf(ALARM_NOTICES, notice);
  if (!kind) return undefined;
  const { alarmId, huntId, callerId, name, ts, revision, lat, lon, accuracyM, fixTs } =
    notice.params;
  return {
    id: String(alarmId),
    huntId: String(huntId),
    kind,
    callerId: callerId ? String(callerId) : null,
    callerName: String(name),
    ts: String(ts),
    revision: Number(revision),
    position: fixTs
      ? { lat: Number(lat), lon: Number(lon), accuracyM: Number(accuracyM), ts: String(fixTs) }
      : null,
    reachedIds: [],
    acknowledgedIds: [],
  };
}

export function closedIdsOfNotice(notice: Notice): string[] {
  return kindOf(CLOSING_NOTICES, notice) ? String(notice.params.alarmIds).split(",") : [];
}

const WORTH_SENDING_M = 25;

/** Whether a fix tells those who are on their way anything that the call's position does not. */
export function improvesOn(sent: AlarmPosition | null, fix: Placed): boolean {
  if (!sent) return true;
  if (fix.at <= Date.parse(sent.ts)) return false;
  return (
    distanceM(sent, fix) > Math.max(WORTH_SENDING_M, fix.accuracyM) ||
    sent.accuracyM - fix.accuracyM > WORTH_SENDING_M
  );
}

export function toAlarmPosition({ lat, lon, accuracyM, at }: Placed): AlarmPosition {
  return { lat, lon, accuracyM, ts: new Date(at).toISOString() };
}
