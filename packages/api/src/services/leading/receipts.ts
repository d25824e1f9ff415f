import { alarmReceiptEvent } from "@hgm/shared/realtime/leading";
import { alarmOfNotice } from "@hgm/shared/rules/alarms";
import type { Notice } from "@hgm/shared/schemas/notice";
import { and, eq, inArray, isNull } from "drizzle-orm";
import { afterCommit, inTransaction, nowDate, type Context } from "../../context";
import { alarmReceipts, alarms } from "../../db/schema/leading";
import { emit } from "../../realtime/audience";
import { findHunt } from "../hunts/read";
import { keepWaiting, stopRaising } from "./alarm-notices";
import { latestHunt } from "./latest-hunt";
import { leadingStates, wholeParty } from "./state";

interface Heard {
  id: string;
  huntId: string;
}

const HEARD = { id: alarms.id, huntId: alarms.huntId };

async function recordReceipts(
  ctx: Context,
  userId: string,
  heard: Heard[],
  acknowledged: boolean,
): Promise<void> {
  if (heard.length === 0) return;
  const now = nowDate(ctx);
  const acknowledgedAt = acknowledged ? now : null;
  const insert = ctx.db
    .insert(alarmReceipts)
    .values(heard.map(({ id }) => ({ alarmId: id, userId, reachedAt: now, acknowledgedAt })));
  const added = await (
    acknowledged
      ? insert.onConflictDoUpdate({
          target: [alarmReceipts.alarmId, alarmReceipts.userId],
          set: { acknowledgedAt },
          setWhere: isNull(alarmReceipts.acknowledgedAt),
        })
      : insert.onConflictDoNothing()
  ).returning();
  if (added.length === 0) return;

  for (const huntId of new Set(heard.map((alarm) => alarm.huntId))) {
    const alarmIds = heard.filter((alarm) => alarm.huntId === huntId).map(({ id }) => id);
    leadingStates.forget(ctx, huntId);
    // Afterwards, when the hunt comes from the cache: a whole party answers at once.
    afterCommit(ctx, async (ctx) => {
      const hunt = await findHunt(ctx, huntId);
      if (hunt) emit(ctx, wholeParty(hunt), alarmReceiptEvent, { alarmIds, userId, acknowledged });
    });
  }
}

/** Alarms that are closed or unknown are passed over, since an answer may arrive hours late. */
export async function acknowledge(
  ctx: Context,
  userId: string,
  huntId: string,
  ids: string[],
): Promise<void> {
  const hunt = await latestHunt(ctx, userId, huntId);
  await inTransaction(ctx, async (ctx) => {
    const heard = await ctx.db
      .select(HEARD)
      .from(alarms)
      .where(
        and(
          inArray(alarms.id, ids),
          inArray(alarms.huntId, [huntId, hunt.id]),
          isNull(alarms.closedAt),
        ),
      );
    // Notices before receipts, the order in which `noteReached` comes to hold them.
    await stopRaising(
      ctx,
      [userId],
      heard.map(({ id }) => id),
    );
    await recordReceipts(ctx, userId, heard, true);
  });
}

/** A device that has raised an alarm's notice has been reached. */
export async function noteReached(ctx: Context, userId: string, seen: Notice[]): Promise<void> {
  for (const notice of seen) {
    const alarm = alarmOfNotice(notice);
    if (!alarm) continue;
    const heard = await ctx.db
      .select(HEARD)
      .from(alarms)
      .where(and(eq(alarms.id, alarm.id), isNull(alarms.closedAt)));
    if (heard.length > 0) await keepWaiting(ctx, [notice.id]);
    await recordReceipts(ctx, userId, heard, false);
  }
}
