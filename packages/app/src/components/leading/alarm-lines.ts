import { type Reach, reachOf, toAlarmPosition } from "@hgm/shared/rules/alarms";
import { partyOf } from "@hgm/shared/rules/hunt-state";
import type { Hunt, Participant } from "@hgm/shared/schemas/hunt";
import type { Alarm, AlarmKind, AlarmPosition } from "@hgm/shared/schemas/leading";
import { useTranslation } from "react-i18next";
import { useNow } from "../../hooks/use-now";
import { agoText, nameText } from "../../services/leading/wording";
import { wayText } from "../../services/live/wording";
import { useOwnPosition } from "../../stores/own-position";
import { useParty } from "../../stores/party";
import { useUser } from "../../stores/session";
import type { IconName } from "../ui/Icon";

export const AGE_TICK_MS = 5000;

export const ALARM_ICONS: Record<AlarmKind, IconName> = { ceaseFire: "hand-left", help: "medkit" };

export type Call = Pick<Alarm, "id" | "huntId" | "callerId" | "callerName" | "ts" | "position">;

/** Where the caller was last known to be: by the call, or by a later fix. */
export function useCallerPosition({ callerId, position }: Call): AlarmPosition | null {
  const { id } = useUser();
  const own = useOwnPosition(({ fix }) => (callerId === id ? fix : null));
  const shared = useParty(({ fixes }) => fixes[callerId ?? ""]);
  const fix = own ?? shared;
  return fix && (!position || fix.at > Date.parse(position.ts)) ? toAlarmPosition(fix) : position;
}

/** "Bo · 3 min ago" for a cease-fire, and "850 m NE · 3 min ago" for help. */
export function useCallLine(alarm: Alarm): string {
  const { t } = useTranslation("leading");
  const isOwn = useUser().id === alarm.callerId;
  const age = agoText(alarm.ts, useNow(AGE_TICK_MS));
  const own = useOwnPosition(({ fix }) => fix);
  const position = useCallerPosition(alarm);
  if (alarm.kind === "ceaseFire") return `${nameText(alarm.callerName)} · ${age}`;
  const way = position ? own && !isOwn && wayText(own, position) : t("help.noPosition");
  return way ? `${way} · ${age}` : age;
}

/** The party by how far the alarms have come with them. A call for help leaves out its caller. */
export function byReach(hunt: Hunt, alarms: readonly Alarm[]): Record<Reach, Participant[]> {
  const reach: Record<Reach, Participant[]> = { unreached: [], reached: [], acknowledged: [] };
  for (const hunter of partyOf(hunt)) {
    const isCaller = alarms.some((one) => one.kind === "help" && one.callerId === hunter.userId);
    if (!isCaller) reach[reachOf(alarms, hunter.userId)].push(hunter);
  }
  return reach;
}

/** "2 of 5 acknowledged · 1 not reached" */
export function useReachLine(hunt: Hunt | undefined, alarms: readonly Alarm[]): string | undefined {
  const { t } = useTranslation("leading");
  if (!hunt) return undefined;
  const { unreached, reached, acknowledged } = byReach(hunt, alarms);
  const total = unreached.length + reached.length + acknowledged.length;
  const answered = t("reach.count", { answered: acknowledged.length, total });
  return unreached.length > 0
    ? `${answered} · ${t("reach.missing", { missing: unreached.length })}`
    : answered;
}
