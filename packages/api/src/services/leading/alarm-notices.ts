import {
  ALARM_NOTICES,
  alarmParams,
  CLOSING_NOTICES,
  HELP_LASTS_MS,
} from "@hgm/shared/rules/alarms";
import { formatCoordinates } from "@hgm/shared/rules/coordinates";
import { partyIdsOf } from "@hgm/shared/rules/hunt-state";
import type { Hunt } from "@hgm/shared/schemas/hunt";
import type { Alarm } from "@hgm/shared/schemas/leading";
import { HOUR_MS } from "@hgm/shared/time";
import { and, eq, gt, inArray } from "drizzle-orm";
import { nowDate, type Context } from "../../context";
import { notices } from "../../db/schema/notices";
import { notify, retractNotices } from "../notices/notices";
import type { AlarmRow } from "./state";

const CLOSING_WAITS_MS = HOUR_MS;

export const alarmKey = (id: string): string => `alarm:${id}`;
export const closingKey = (id: string): string => `alarm-closed:${id}`;

export async function tellOfAlarm(ctx: Context, hunt: Hunt, alarm: Alarm): Promise<void> {
  const { kind, callerName: name, position } = alarm;
  const wording =
    kind === "ceaseFire"
      ? { title: "Cease fire", body: `Called by ${name}. Do not shoot until the leader lifts it.` }
      : {
          title: `${name} needs help`,
          body: position ? formatCoordinates(position) : "Their position is not known.",
          staleAt: new Date(Date.parse(alarm.ts) + HELP_LASTS_MS),
        };
  await notify(ctx, partyIdsOf(hunt, alarm.callerId), {
    ...wording,
    kind: ALARM_NOTICES[kind],
    key: alarmKey(alarm.id),
    params: alarmParams(alarm),
    urgency: "alert",
  });
}

/** `closed` is one call for help, or the last cease-fires that stood. */
export async function tellOfClosing(
  ctx: Context,
  hunt: Hunt,
  closerId: string,
  closed: AlarmRow[],
): Promise<void> {
  const { id, kind, callerName: name } = closed[0]!;
  await notify(ctx, partyIdsOf(hunt, closerId), {
    kind: CLOSING_NOTICES[kind],
    key: closingKey(id),
    title: kind === "help" ? `${name} no longer needs help` : "The cease-fire is lifted",
    body: hunt.title,
    params: { huntId: hunt.id, name, alarmIds: closed.map((one) => one.id).join(",") },
    urgency: "alert",
    staleAt: new Date(ctx.clock.now() + CLOSING_WAITS_MS),
  });
}

export async function stopRaising(ctx: Context, userIds: string[], ids: string[]): Promise<void> {
  for (const id of ids) await retractNotices(ctx, userIds, alarmKey(id));
}

/** A phone that was away must not be told "lifted" while a newer cease-fire stands. */
export async function retractLifting(ctx: Context, hunt: Hunt): Promise<void> {
  const userIds = partyIdsOf(hunt);
  const waiting = await ctx.db
    .selectDistinct({ key: notices.key })
    .from(notices)
    .where(
      and(
        inArray(notices.userId, userIds),
        gt(notices.createdAt, new Date(ctx.clock.now() - CLOSING_WAITS_MS)),
        gt(notices.staleAt, nowDate(ctx)),
        eq(notices.kind, CLOSING_NOTICES.ceaseFire),
      ),
    );
  for (const { key } of waiting) await retractNotices(ctx, userIds, key!);
}

/** An alarm's notice waits until its user answers, so that a pocket vibrates with each fix. */
export async function keepWaiting(ctx: Context, noticeIds: string[]): Promise<void> {
  await ctx.db.update(notices).set({ seenAt: null }).where(inArray(notices.id, noticeIds));
}
