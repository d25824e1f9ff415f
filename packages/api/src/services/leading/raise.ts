import { alarmEvent } from "@hgm/shared/realtime/leading";
import { HELP_LASTS_MS, toAlarmPosition, type KnownAlarms } from "@hgm/shared/rules/alarms";
import { isNowhere } from "@hgm/shared/rules/fix-quality";
import type { Hunt } from "@hgm/shared/schemas/hunt";
import {
  MAX_ALARMS_PER_HUNTER,
  type AlarmInput,
  type AlarmPosition,
} from "@hgm/shared/schemas/leading";
import { and, eq, or } from "drizzle-orm";
import type { Context } from "../../context";
import { alarms } from "../../db/schema/leading";
import { overLimit, Refusal } from "../../lib/refusal";
import { emit } from "../../realtime/audience";
import { HUNT_NOT_LIVE, participantIn, requireVoice } from "../access/hunt";
import { newestFixes } from "../positions/positions";
import { retractLifting, tellOfAlarm } from "./alarm-notices";
import { inLatestHunt, latestHunt } from "./latest-hunt";
import { leadingStates, toAlarm, wholeParty, type AlarmRow } from "./state";

const ID_TAKEN = new Refusal(409, "id_taken", "Another alarm has this id.");

/** Stores a cease-fire or a call for help, and sends it to the whole party. */
export async function takeAlarm(
  ctx: Context,
  userId: string,
  huntId: string,
  input: AlarmInput,
): Promise<KnownAlarms> {
  const position = input.kind === "help" ? await positionFor(ctx, userId, huntId, input) : null;
  const row = await inLatestHunt(ctx, userId, huntId, async (ctx, hunt) => {
    const own = await ctx.db
      .select()
      .from(alarms)
      .where(
        or(eq(alarms.id, input.id), and(eq(alarms.huntId, hunt.id), eq(alarms.callerId, userId))),
      );
    const first = own.find(({ id }) => id === input.id);
    if (first) {
      if (first.callerId !== userId || first.kind !== input.kind) throw ID_TAKEN;
      return first.huntId === hunt.id ? moveAlarm(ctx, hunt, first, position) : first;
    }
    // Counted by kind, so that no number of cease-fires uses up the call for help.
    if (own.filter(({ kind }) => kind === input.kind).length >= MAX_ALARMS_PER_HUNTER)
      throw overLimit(MAX_ALARMS_PER_HUNTER, "alarms of one kind by one hunter in a hunt");
    return addAlarm(ctx, requireVoice(hunt, userId), userId, { ...input, position });
  });
  return row.closedAt
    ? { alarms: [], closedIds: [row.id] }
    : { alarms: [toAlarm(row)], closedIds: [] };
}

/** What the phone sent or, where it had no fix, the last that the party saw of the caller. */
async function positionFor(
  ctx: Context,
  userId: string,
  huntId: string,
  { position }: AlarmInput,
): Promise<AlarmPosition | null> {
  if (position && !isNowhere(position))
    return { ...position, ts: new Date(notAfterNow(ctx, position.ts)).toISOString() };
  const { id } = await latestHunt(ctx, userId, huntId);
  const fix = (await newestFixes(ctx, id)).find(({ subjectId }) => subjectId === userId);
  return fix ? toAlarmPosition(fix) : null;
}

/** A wrong clock is no reason to turn down what a hunter says. */
export function notAfterNow(ctx: Context, ts: string | undefined): number {
  return Math.min(ts ? Date.parse(ts) : Infinity, ctx.clock.now());
}

async function addAlarm(
  ctx: Context,
  hunt: Hunt,
  callerId: string,
  { id, kind, ts, position }: AlarmInput,
): Promise<AlarmRow> {
  // Someone may lie hurt without coverage while the hunt ends.
  const isLateHelp =
    kind === "help" && hunt.endedAt && ctx.clock.now() - Date.parse(hunt.endedAt) < HELP_LASTS_MS;
  if (hunt.status !== "live" && !isLateHelp) throw HUNT_NOT_LIVE;

  // A clock that is days behind must not make a call lapse before it is heard.
  const calledAt = Math.max(notAfterNow(ctx, ts), ctx.clock.now() - HELP_LASTS_MS / 2);
  const callerName = participantIn(hunt, callerId)!.displayName;
  const [row] = await ctx.db
    .insert(alarms)
    .values({ id, huntId: hunt.id, kind, callerId, callerName, position, ts: new Date(calledAt) })
    .returning();
  if (kind === "ceaseFire") await retractLifting(ctx, hunt);
  announceAlarm(ctx, hunt, row!);
  await tellOfAlarm(ctx, hunt, toAlarm(row!));
  return row!;
}

/** A standing call for help follows its caller. */
async function moveAlarm(
  ctx: Context,
  hunt: Hunt,
  row: AlarmRow,
  position: AlarmPosition | null,
): Promise<AlarmRow> {
  if (row.closedAt || !position || position.ts <= (row.position?.ts ?? "")) return row;
  const change = { position, revision: row.revision + 1 };
  await ctx.db.update(alarms).set(change).where(eq(alarms.id, row.id));
  announceAlarm(ctx, hunt, { ...row, ...change });
  return { ...row, ...change };
}

export function announceAlarm(ctx: Context, hunt: Hunt, row: AlarmRow): void {
  leadingStates.forget(ctx, hunt.id);
  emit(ctx, wholeParty(hunt), alarmEvent, toAlarm(row));
}
