import { partyIdsOf } from "@hgm/shared/rules/hunt-state";
import type { Hunt } from "@hgm/shared/schemas/hunt";
import type { Alarm, LeadingState, RollEntry } from "@hgm/shared/schemas/leading";
import { eq, inArray } from "drizzle-orm";
import { alarmReceipts, alarms, rollEntries } from "../../db/schema/leading";
import { sharedCache } from "../../lib/shared-cache";
import type { Audience } from "../../realtime/audience";

export type AlarmRow = typeof alarms.$inferSelect;
type ReceiptRow = typeof alarmReceipts.$inferSelect;

export function toAlarm({ closedAt, ts, ...row }: AlarmRow, receipts: ReceiptRow[] = []): Alarm {
  const own = receipts.filter(({ alarmId }) => alarmId === row.id);
  return {
    ...row,
    ts: ts.toISOString(),
    reachedIds: own.map(({ userId }) => userId),
    acknowledgedIds: own.filter((one) => one.acknowledgedAt).map(({ userId }) => userId),
  };
}

export function toRollEntry(row: typeof rollEntries.$inferSelect): RollEntry {
  return { ...row, ts: row.ts.toISOString() };
}

/** Whatever changes a hunt's alarms, receipts or roll call must `forget` it here. */
export const leadingStates = sharedCache("leading", async (ctx, huntId): Promise<LeadingState> => {
  const { db } = ctx;
  const rows = await db.select().from(alarms).where(eq(alarms.huntId, huntId)).orderBy(alarms.ts);
  const standing = rows.filter(({ closedAt }) => !closedAt);
  const ids = standing.map(({ id }) => id);
  const receipts = ids.length
    ? await db.select().from(alarmReceipts).where(inArray(alarmReceipts.alarmId, ids))
    : [];
  const roll = await db.select().from(rollEntries).where(eq(rollEntries.huntId, huntId));
  return {
    alarms: standing.map((row) => toAlarm(row, receipts)),
    closedIds: rows.filter(({ closedAt }) => closedAt).map(({ id }) => id),
    roll: roll.map(toRollEntry),
  };
});

/** Every device of the party, also one that has another hunt on its map. */
export function wholeParty(hunt: Hunt): Audience {
  return { huntId: hunt.id, userIds: partyIdsOf(hunt) };
}
